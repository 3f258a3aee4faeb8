const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app's source lies above this folder.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = require("../metro.config.cjs").transformer.getTransformOptions;

module.exports = config;
