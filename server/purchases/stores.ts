import { readFileSync } from "node:fs";

import { Environment as AppleEnvironment } from "@apple/app-store-server-library";
import { JWT } from "google-auth-library";
import { z } from "zod";

import { type Environment, parseSettings } from "@/server/settings";

import { createAppStore } from "./app-store";
import { createGooglePlay } from "./google-play";
import type { Stores, VerifyPurchase } from "./store";

const fileContent = z.string().transform((file, context) => {
  try {
    return readFileSync(file);
  } catch {
    context.addIssue({ code: "custom", message: "The file cannot be read" });
    return z.NEVER;
  }
});

const sharedSettings = z.object({
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

const appStoreSettings = sharedSettings.extend({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int(),
  APP_STORE_ROOT_FILE: fileContent,
  APP_STORE_KEY_FILE: fileContent,
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_API_URL: z.url().default("https://api.storekit.apple.com"),
  APP_STORE_SANDBOX_API_URL: z
    .url()
    .default("https://api.storekit-sandbox.apple.com"),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
});

const googlePlaySettings = sharedSettings.extend({
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_ACCOUNT: z.email(),
  GOOGLE_PLAY_KEY_FILE: fileContent,
  GOOGLE_PLAY_API_URL: z
    .url()
    .default("https://androidpublisher.googleapis.com"),
});

function appStoreFrom(env: Environment): VerifyPurchase {
  const settings = parseSettings(appStoreSettings, env);
  const production = {
    environment: AppleEnvironment.PRODUCTION,
    apiUrl: settings.APP_STORE_API_URL,
  } as const;
  const sandbox = {
    environment: AppleEnvironment.SANDBOX,
    apiUrl: settings.APP_STORE_SANDBOX_API_URL,
  } as const;
  return createAppStore({
    sites: settings.ACCEPT_TEST_PURCHASES
      ? [production, sandbox]
      : [production],
    rootCertificates: [settings.APP_STORE_ROOT_FILE],
    onlineChecks: settings.APP_STORE_ONLINE_CHECKS,
    bundleId: settings.APP_STORE_BUNDLE_ID,
    appId: settings.APP_STORE_APP_ID,
    apiKey: {
      pem: settings.APP_STORE_KEY_FILE.toString(),
      id: settings.APP_STORE_KEY_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
    },
  });
}

function googlePlayFrom(env: Environment): VerifyPurchase {
  const settings = parseSettings(googlePlaySettings, env);
  return createGooglePlay({
    auth: new JWT({
      email: settings.GOOGLE_PLAY_ACCOUNT,
      key: settings.GOOGLE_PLAY_KEY_FILE.toString(),
      scopes: "https://www.googleapis.com/auth/androidpublisher",
    }),
    apiUrl: settings.GOOGLE_PLAY_API_URL,
    packageName: settings.GOOGLE_PLAY_PACKAGE,
    acceptsTestPurchases: settings.ACCEPT_TEST_PURCHASES,
  });
}

/** A store is on once any of its settings is given, and then needs them all. */
export function storesFromSettings(env: Environment): Stores {
  const isGiven = (prefix: string) =>
    Object.entries(env).some(
      ([name, value]) => name.startsWith(prefix) && value?.trim(),
    );
  return {
    "app-store": isGiven("APP_STORE_") ? appStoreFrom(env) : undefined,
    "google-play": isGiven("GOOGLE_PLAY_") ? googlePlayFrom(env) : undefined,
  };
}
