const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: release } = getConfig(path.dirname(__dirname), {
  isPublicConfig: true,
});

// Its own name and ids let the dev client sit beside a store build on one phone.
module.exports = {
  ...release,
  name: `${release.name} Dev`,
  scheme: `${release.scheme}-dev`,
  ios: {
    ...release.ios,
    bundleIdentifier: `${release.ios.bundleIdentifier}.dev`,
  },
  android: { ...release.android, package: `${release.android.package}.dev` },
  experiments: { ...release.experiments, typedRoutes: false },
};
