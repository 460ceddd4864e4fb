const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration of `projectRoot`: the repository root or `dev/`. */
const createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('xlsx');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    // NativeWind's default on a phone is 14, which would make it differ from the browser.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};

module.exports = { createMetroConfig };
