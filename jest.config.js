/** Packages that ship code which Node cannot run as it is. */
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/.cache"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/native/support/hermes.ts",
    "<rootDir>/test/native/support/native-modules.ts",
  ],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/native/support/styles.ts",
    // The entry that Metro takes. Its worklets do not survive the CommonJS build.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^@/(.*)$": "<rootDir>/$1",
  },
  transform: {
    // As in the app's bundle, our own components go through the React Compiler.
    "^(?!.*/node_modules/).*\\.tsx?$": [
      "babel-jest",
      {
        caller: {
          name: "metro",
          bundler: "jest",
          platform,
          supportsReactCompiler: true,
        },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: 1,
  // With an empty cache, the first test also waits for the whole app to be compiled.
  testTimeout: 300_000,
};
