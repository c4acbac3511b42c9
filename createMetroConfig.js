const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration of projectRoot: the phone, watch or dev root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Every root bundles files from outside itself: src/, modules/ and the hoisted node_modules.
  config.watchFolders = [__dirname];
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
