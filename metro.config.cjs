const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Expo's own import transform makes a getter of every export, which adds 0.3 MB of bytecode.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without "module", the CommonJS build of @hookform/resolvers brings in a second copy of react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];
module.exports = config;
