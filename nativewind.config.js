const path = require("node:path");

module.exports = {
  input: path.join(__dirname, "src/global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  // NativeWind's default of 14 would draw every rem-based size smaller on a phone.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
