const config = require('../createMetroConfig')(__dirname);

// Serves CanvasKit, on which the cartoon shaders run in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
