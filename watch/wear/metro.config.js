const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'modules', 'node_modules'].map((folder) => join(__dirname, '../..', folder));

// The phone's modules are shared, and those that the watch never calls should never run.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
