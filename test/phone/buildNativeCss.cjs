const { execFileSync } = require('node:child_process');

/** Runs Tailwind as NativeWind's Metro plugin does. Jest's workers inherit the result through the environment. */
module.exports = function buildNativeCss() {
  process.env.NATIVE_CSS = execFileSync('npx', ['tailwindcss', '--input', 'src/theme/tailwind.css'], {
    cwd: 'mobile',
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
