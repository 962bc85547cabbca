const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** A dev entry is its own Expo project, so Metro must also watch the repository root. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(projectDirectory, '../..')];
  return config;
};
