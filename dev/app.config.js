const path = require("node:path");

const { getConfig } = require("expo/config");

process.env.APP_VARIANT = "dev";
const { exp } = getConfig(path.dirname(__dirname), { isPublicConfig: true });

module.exports = {
  ...exp,
  experiments: { ...exp.experiments, typedRoutes: false },
};
