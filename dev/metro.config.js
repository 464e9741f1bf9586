const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies above this folder.
config.watchFolders = ['src', 'schemas', 'modules', 'node_modules'].map((folder) =>
  path.join(__dirname, '..', folder),
);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.state[\\/]/];

module.exports = config;
