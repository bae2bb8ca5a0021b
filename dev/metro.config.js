const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require("../metro-transform-options");
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/].*/].flat();

module.exports = withNativeWind(config, require("../nativewind.config"));
