const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const release = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);
// The app's source lies above this folder.
config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
config.resolver.resolverMainFields = release.resolver.resolverMainFields;

module.exports = config;
