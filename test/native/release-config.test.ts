import { execFileSync } from "node:child_process";
import fs from "node:fs";

import { beforeAll, expect, test } from "vitest";

import { EXPO_CLI, EXPO_ENV } from "@/dev/expo-cli";

let config, manifest, infoPlist;

beforeAll(() => {
  config = JSON.parse(
    execFileSync(
      process.execPath,
      [EXPO_CLI, "config", "--type", "introspect", "--json"],
      {
        env: { ...process.env, ...EXPO_ENV },
        encoding: "utf8",
      },
    ),
  );
  const { android, ios } = config._internal.modResults;
  ({ manifest } = android.manifest);
  ({ infoPlist } = ios);
});

/** Gradle merges these into the app's manifest. */
function permissionsOfLibraries() {
  return fs
    .readdirSync("node_modules")
    .flatMap((name) =>
      name.startsWith("@")
        ? fs
            .readdirSync(`node_modules/${name}`)
            .map((inner) => `${name}/${inner}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs
        .readFileSync(file, "utf8")
        .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

test("Android asks only for the permissions that the privacy policy names", () => {
  const asked = new Set(permissionsOfLibraries());
  for (const { $: entry } of manifest["uses-permission"]) {
    if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
    else asked.add(entry["android:name"]);
  }

  expect([...asked].sort()).toEqual(
    ["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE", "WAKE_LOCK"].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test("iOS asks only to add photos, and needs HTTPS", () => {
  expect(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
  ).toEqual([
    "NSPhotoLibraryAddUsageDescription",
    "NSLocalNetworkUsageDescription",
  ]);
  // The dev client strips its own text from a release build.
  expect(infoPlist.NSLocalNetworkUsageDescription).toContain(
    "Expo Dev Launcher",
  );
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("Android backs up nothing, and transfers neither files nor the token", () => {
  const [{ $: application }] = manifest.application;
  expect(application["android:allowBackup"]).toBe("false");

  const rules = fs.readFileSync(
    `node_modules/expo-secure-store/android/src/main/res/${application["android:dataExtractionRules"].slice(1)}.xml`,
    "utf8",
  );
  const [transfer] = rules.match(/<device-transfer>.*<\/device-transfer>/s);
  expect(transfer.match(/<(include|exclude) [^>]*>/g)).toEqual([
    '<include domain="sharedpref" path="."/>',
    '<exclude domain="sharedpref" path="SecureStore"/>',
  ]);
});

test("iOS excludes the folders that the database and MMKV use", () => {
  const plugin = fs.readFileSync(
    config.plugins.find((name) => String(name).includes("without-ios-backup")),
    "utf8",
  );
  for (const source of [
    "expo-sqlite/ios/SQLiteModule.swift",
    "react-native-mmkv/ios/HybridMMKVPlatformContext.swift",
  ]) {
    const [, folder] = fs
      .readFileSync(`node_modules/${source}`, "utf8")
      .match(/document\w+\??\.appendingPathComponent\(("\w+")/);
    expect(plugin).toContain(folder);
  }
});
