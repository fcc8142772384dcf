const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const { RAFTERS_API_URL, RAFTERS_SENTRY_DSN } = process.env;
const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  watchFolders: ['../node_modules', '../contracts'].map(directory => path.resolve(__dirname, directory)),
  // Babel inlines these variables, so a cached transform is valid only for the same values.
  cacheVersion: `${RAFTERS_API_URL} ${RAFTERS_SENTRY_DSN}`,
  transformer: {
    // Metro calls this before it builds each bundle, which is when `dev` is first known.
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev && !RAFTERS_API_URL?.startsWith('https://'))
        throw new Error(
          `RAFTERS_API_URL must be an https:// URL in a release build, received ${RAFTERS_API_URL}`,
        );
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});

module.exports = withSentryConfig(
  withNativeWind(config, {
    input: './src/theme/tailwind.css',
    configPath: './tailwind.config.ts',
    inlineRem: 16,
  }),
);
