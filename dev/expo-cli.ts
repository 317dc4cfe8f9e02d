export const EXPO_CLI = require.resolve("expo/bin/cli");

/** With these, Expo's CLI sends no telemetry and downloads nothing. */
export const EXPO_ENV = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
