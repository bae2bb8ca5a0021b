const { expo } = require("../app.json");

module.exports = {
  name: expo.name,
  slug: "koridor-dev",
  version: expo.version,
  scheme: expo.scheme,
  platforms: [...expo.platforms, "web"],
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
};
