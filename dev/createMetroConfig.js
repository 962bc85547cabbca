const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

/** A dev entry is its own Expo project, so Metro must also watch the repository root. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(projectDirectory, '../..')];
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
};
