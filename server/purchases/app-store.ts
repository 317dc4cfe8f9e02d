import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import { PRO_PRODUCT_ID } from "@/lib/pro/entitlement";

import { STORE_TIME_OUT_MS, type VerifyPurchase } from "./store";

interface Site {
  /** In Apple's other environments the library checks no signature. */
  environment: Environment.PRODUCTION | Environment.SANDBOX;
  apiUrl: string;
}

interface AppStoreOptions {
  sites: Site[];
  rootCertificates: Buffer[];
  /** Asks Apple whether a certificate has been revoked. */
  onlineChecks: boolean;
  bundleId: string;
  appId: number;
  apiKey: { pem: string; id: string; issuerId: string };
}

/** Apple's client, with an address that is a setting and a time limit. */
function createApiClient(
  { apiKey, bundleId }: AppStoreOptions,
  { environment, apiUrl }: Site,
) {
  class Client extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      _query: unknown,
      method: string,
      _body: unknown,
      headers: Record<string, string>,
    ) {
      const signal = AbortSignal.timeout(STORE_TIME_OUT_MS);
      // The library names node-fetch's Response, and uses only what Node's own has too.
      return (await fetch(new URL(path, apiUrl), {
        method,
        headers,
        signal,
      })) as never;
    }
  }
  return new Client(
    apiKey.pem,
    apiKey.id,
    apiKey.issuerId,
    bundleId,
    environment,
  );
}

function grantsPro({
  productId,
  revocationDate,
  expiresDate = Infinity,
}: JWSTransactionDecodedPayload): boolean {
  return (
    productId === PRO_PRODUCT_ID &&
    revocationDate === undefined &&
    expiresDate > Date.now()
  );
}

function isDenial(error: unknown): boolean {
  if (error instanceof APIException)
    return error.apiError === APIError.TRANSACTION_ID_NOT_FOUND;
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

function verifierOf(options: AppStoreOptions, site: Site): VerifyPurchase {
  const { rootCertificates, onlineChecks, bundleId, appId } = options;
  const signatures = new SignedDataVerifier(
    rootCertificates,
    onlineChecks,
    site.environment,
    bundleId,
    appId,
  );
  const api = createApiClient(options, site);

  return async (token) => {
    try {
      const shown = await signatures.verifyAndDecodeTransaction(token);
      if (!grantsPro(shown) || !shown.transactionId) return null;
      // A copy that was signed before a refund still looks good, so Apple is asked for today's.
      const { signedTransactionInfo = "" } = await api.getTransactionInfo(
        shown.transactionId,
      );
      const current = await signatures.verifyAndDecodeTransaction(
        signedTransactionInfo,
      );
      return grantsPro(current)
        ? (current.originalTransactionId ?? null)
        : null;
    } catch (error) {
      if (isDenial(error)) return null;
      throw error;
    }
  };
}

/** Verifies a StoreKit signed transaction: its chain, bundle, environment, product and revocation. */
export function createAppStore(options: AppStoreOptions): VerifyPurchase {
  const verifiers = options.sites.map((site) => verifierOf(options, site));
  return async (token) => {
    const ids = await Promise.all(verifiers.map((verify) => verify(token)));
    return ids.find((id) => id !== null) ?? null;
  };
}
