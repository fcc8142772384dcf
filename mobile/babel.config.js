module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    ['transform-inline-environment-variables', { include: ['RAFTERS_API_URL', 'RAFTERS_SENTRY_DSN'] }],
  ],
};
