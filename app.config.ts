import path from "node:path";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const BRAND_BLUE = "#2563EB";
const image = (name: string) => path.join(__dirname, "assets/images", name);

const config: ExpoConfig = {
  name: "择木",
  slug: "zemu",
  scheme: "zemu",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: image("icon.png"),
  ios: { bundleIdentifier: "app.zemu", supportsTablet: true },
  android: {
    package: "app.zemu",
    adaptiveIcon: {
      foregroundImage: image("mark.png"),
      monochromeImage: image("mark.png"),
      backgroundColor: BRAND_BLUE,
    },
  },
  web: {
    bundler: "metro",
    output: "single",
    lang: "zh-CN",
    favicon: image("icon.png"),
  },
  plugins: [
    "expo-router",
    "expo-sqlite",
    "expo-localization",
    [
      "expo-splash-screen",
      {
        image: image("mark.png"),
        imageWidth: 200,
        backgroundColor: BRAND_BLUE,
      },
    ],
    "expo-build-properties",
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
