import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { OAuth2Client } from "google-auth-library";
import { decodeJwt, jwtVerify, UnsecuredJWT } from "jose";
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  it,
  vi,
} from "vitest";

import { createGooglePlay } from "@/server/purchases/google-play";
import { issuePass, passHolderOf } from "@/server/purchases/pass";
import { storesFromSettings } from "@/server/purchases/stores";
import { sendJson, serveOnLoopback } from "@/test/support/loopback";
import { startTestServer } from "@/test/support/server";
import { createStoreAuthority } from "@/test/support/store-authority";

const BOUGHT = {
  transactionId: "2000000111",
  originalTransactionId: "2000000100",
  appAccountToken: "7e3fb20b-4cdb-47cc-936d-99d65f608138",
  bundleId: "test.zemu",
  productId: "zemu.pro",
  environment: "Production",
  signedDate: Date.now(),
};
const apiKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
const folder = mkdtempSync(path.join(tmpdir(), "zemu-stores-"));

let server, storeApi, apple, appleSettings;
/** What the loopback store answers next, and what it was last asked. */
let storeReply, storeRequest;

function saved(name, content) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

const verify = (store, token, productId = "zemu.pro") =>
  server.api.purchases.verify({ store, productId, token });
const refused = { code: "purchaseRefused" };

async function appleHolds(transaction) {
  storeReply = [200, { signedTransactionInfo: await apple.sign(transaction) }];
}

beforeAll(async () => {
  apple = await createStoreAuthority();
  storeApi = await serveOnLoopback((request, response) => {
    storeRequest = request;
    sendJson(response, ...storeReply);
  });
  appleSettings = {
    APP_STORE_BUNDLE_ID: BOUGHT.bundleId,
    APP_STORE_APP_ID: "1",
    APP_STORE_ROOT_FILE: saved("root.pem", apple.root),
    APP_STORE_KEY_FILE: saved(
      "key.p8",
      apiKey.privateKey.export({ type: "pkcs8", format: "pem" }),
    ),
    APP_STORE_KEY_ID: "KEY",
    APP_STORE_ISSUER_ID: "issuer",
    APP_STORE_API_URL: storeApi.url,
    APP_STORE_SANDBOX_API_URL: storeApi.url,
    APP_STORE_ONLINE_CHECKS: "false",
  };
  // A client that already holds its token never calls Google for one.
  const auth = new OAuth2Client({
    credentials: { access_token: "google-token" },
  });
  const googlePlay = createGooglePlay({
    auth,
    apiUrl: storeApi.url,
    packageName: "test.zemu",
    acceptsTestPurchases: false,
  });
  server = await startTestServer({
    deps: {
      stores: {
        ...storesFromSettings(appleSettings),
        "google-play": googlePlay,
      },
    },
  });
});

afterEach(() => vi.useRealTimers());

afterAll(async () => {
  await Promise.all([server.stop(), storeApi.stop()]);
  rmSync(folder, { recursive: true });
});

describe("the App Store", () => {
  it("gives a pass that names no buyer for a transaction that Apple confirms", async () => {
    await appleHolds(BOUGHT);
    const { pass } = await verify("app-store", await apple.sign(BOUGHT));

    expect(Object.keys(decodeJwt(pass))).toEqual(["sub", "exp"]);
    expect(decodeJwt(pass).sub).not.toMatch(/2000000|7e3fb20b/);
    expect(storeRequest.url).toBe("/inApps/v1/transactions/2000000111");
    const { payload } = await jwtVerify(
      storeRequest.headers.authorization.slice("Bearer ".length),
      apiKey.publicKey,
    );
    expect(payload).toMatchObject({ iss: "issuer", bid: BOUGHT.bundleId });
  });

  it.each([
    ["another app's", { bundleId: "test.other" }],
    ["another product's", { productId: "zemu.sticker" }],
    ["a sandbox", { environment: "Sandbox" }],
    ["an Xcode", { environment: "Xcode" }],
    ["a refunded", { revocationDate: Date.now() }],
    ["an expired", { expiresDate: Date.now() - 1 }],
  ])("refuses %s transaction", async (_name, change) => {
    await appleHolds(BOUGHT);
    await expect(
      verify("app-store", await apple.sign({ ...BOUGHT, ...change })),
    ).rejects.toMatchObject(refused);
  });

  it("refuses a copy that was kept from before a refund", async () => {
    await appleHolds({ ...BOUGHT, revocationDate: Date.now() });
    await expect(
      verify("app-store", await apple.sign(BOUGHT)),
    ).rejects.toMatchObject(refused);
  });

  it("refuses a self-signed, re-signed, unsigned or made-up transaction", async () => {
    await appleHolds(BOUGHT);
    const stranger = await createStoreAuthority();
    for (const token of [
      await stranger.sign(BOUGHT),
      await stranger.sign(BOUGHT, { x5c: apple.x5c }),
      await stranger.sign(BOUGHT, {
        x5c: [stranger.x5c[0], ...apple.x5c.slice(1)],
      }),
      new UnsecuredJWT(BOUGHT).encode(),
      "dev-receipt:7e3fb20b",
    ])
      await expect(verify("app-store", token)).rejects.toMatchObject(refused);
  });

  it("tells an unknown transaction from an outage", async () => {
    storeReply = [404, { errorCode: 4040010 }];
    await expect(
      verify("app-store", await apple.sign(BOUGHT)),
    ).rejects.toMatchObject(refused);
    storeReply = [500, {}];
    await expect(
      verify("app-store", await apple.sign(BOUGHT)),
    ).rejects.toMatchObject({ code: "needsNetwork" });
  });

  it("takes a sandbox transaction when told to", async () => {
    const sandbox = { ...BOUGHT, environment: "Sandbox" };
    await appleHolds(sandbox);
    const stores = storesFromSettings({
      ...appleSettings,
      ACCEPT_TEST_PURCHASES: "true",
    });
    expect(await stores["app-store"](await apple.sign(sandbox))).toBe(
      BOUGHT.originalTransactionId,
    );
  });
});

describe("Google Play", () => {
  it("gives a pass for a token that Google confirms", async () => {
    storeReply = [
      200,
      { purchaseState: 0, refundableQuantity: 1, orderId: "GPA.1" },
    ];
    await expect(verify("google-play", "abc.DEF-1")).resolves.toMatchObject({
      expiresInSeconds: 900,
    });
    expect(storeRequest.url).toBe(
      "/androidpublisher/v3/applications/test.zemu/purchases/products/zemu.pro/tokens/abc.DEF-1",
    );
    expect(storeRequest.headers.authorization).toBe("Bearer google-token");
  });

  it.each([
    ["cancelled", 200, { purchaseState: 1 }],
    ["pending", 200, { purchaseState: 2 }],
    ["refunded", 200, { purchaseState: 0, refundableQuantity: 0 }],
    ["a tester's", 200, { purchaseState: 0, purchaseType: 0 }],
    ["unknown", 400, { error: { code: 400 } }],
  ])("refuses a purchase that is %s", async (_name, ...reply) => {
    storeReply = reply;
    await expect(verify("google-play", "abc")).rejects.toMatchObject(refused);
  });

  it("refuses another product, and a token that is not one", async () => {
    storeReply = [200, { purchaseState: 0 }];
    await expect(
      verify("google-play", "abc", "zemu.sticker"),
    ).rejects.toMatchObject(refused);
    await expect(verify("google-play", "../abc")).rejects.toMatchObject({
      code: "invalid",
    });
  });

  it("does not take an outage for a refusal", async () => {
    storeReply = [503, {}];
    await expect(verify("google-play", "abc")).rejects.toMatchObject({
      code: "needsNetwork",
    });
  });
});

it("needs all of a store's settings or none", () => {
  expect(storesFromSettings({ APP_STORE_KEY_ID: " " })).toEqual({});
  expect(() =>
    storesFromSettings({ GOOGLE_PLAY_PACKAGE: "test.zemu" }),
  ).toThrow("GOOGLE_PLAY_KEY_FILE");
  expect(() =>
    storesFromSettings({
      ...appleSettings,
      APP_STORE_ROOT_FILE: path.join(folder, "none"),
    }),
  ).toThrow("cannot be read");
});

it("honours a pass for 15 minutes, and only under its own secret", async () => {
  const { pass } = await issuePass("secret", "purchase");
  const request = { headers: { authorization: `Bearer ${pass}` } };
  expect(await passHolderOf("secret", request)).toBe(decodeJwt(pass).sub);
  expect(await passHolderOf("another secret", request)).toBeUndefined();
  vi.setSystemTime(Date.now() + 901_000);
  expect(await passHolderOf("secret", request)).toBeUndefined();
});
