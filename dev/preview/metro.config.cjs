const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'contracts', 'mobile', 'test'].map(directory =>
    path.resolve(__dirname, '../..', directory),
  ),
  // With one worker, Metro transforms in this process and stalls the API.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  reporter: { update() {} },
  // React Native's start-up modules need the native runtime.
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
});
