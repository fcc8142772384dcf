const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../node_modules', '../contracts'].map(directory => path.resolve(__dirname, directory)),
  // Babel inlines this variable, so a cached transform is valid only for the same value.
  cacheVersion: String(process.env.RAFTERS_API_URL),
});

module.exports = withNativeWind(config, {
  input: './src/theme/tailwind.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
