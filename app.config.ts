import path from "node:path";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

/** Each upload to a store needs a higher one. */
const BUILD = 1;

// Its own name and ids let the dev client sit beside a store build on one phone.
const isDevClient = process.env.APP_VARIANT === "dev";
const { name, scheme, id } = isDevClient
  ? { name: "择木 Dev", scheme: "zemu-dev", id: "app.zemu.dev" }
  : { name: "择木", scheme: "zemu", id: "app.zemu" };

const BRAND_BLUE = "#2563EB";
const image = (file: string) => path.join(__dirname, "assets/images", file);

/** Libraries and Expo's template declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name,
  slug: "zemu",
  scheme,
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: image("icon.png"),
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    buildNumber: String(BUILD),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" needs this, and can end an app that lacks it.
      NSPhotoLibraryAddUsageDescription:
        "用于把你分享的志愿报告图片保存到相册。",
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: id,
    versionCode: BUILD,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map(
      (permission) => `android.permission.${permission}`,
    ),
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
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevClient }],
    "expo-sqlite",
    // Without Chinese here, iOS draws its own menus and share sheet in English.
    ["expo-localization", { supportedLocales: { ios: ["zh-Hans", "en"] } }],
    // Android 12's device transfer ignores allowBackup. This plugin's rules leave out all files and the token.
    [
      "expo-secure-store",
      { configureAndroidBackup: true, faceIDPermission: false },
    ],
    path.join(__dirname, "plugins/without-ios-backup.ts"),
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
