const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require("./metro-transform-options");

module.exports = withNativeWind(config, require("./nativewind.config"));
