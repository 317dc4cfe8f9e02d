import { webcrypto } from "node:crypto";

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from "@peculiar/x509";
import { CompactSign } from "jose";

const ES256 = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DAY_MS = 86_400_000;

/** Apple marks its intermediate and its signing certificate with these extensions. */
const marker = (oid) => new Extension(oid, false, new Uint8Array([5, 0]));
const INTERMEDIATE = marker("1.2.840.113635.100.6.2.1");
const SIGNER = marker("1.2.840.113635.100.6.11.1");

async function issue(name, extensions, issuer = undefined) {
  const keys = await webcrypto.subtle.generateKey(ES256, true, [
    "sign",
    "verify",
  ]);
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + DAY_MS),
      signingAlgorithm: ES256,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      extensions,
    },
    webcrypto,
  );
  return { keys, certificate };
}

/** A fresh chain of three certificates in the App Store's shape, which signs transactions. */
export async function createStoreAuthority() {
  const isAuthority = new BasicConstraintsExtension(true, undefined, true);
  const root = await issue("Test root", [isAuthority]);
  const intermediate = await issue(
    "Test intermediate",
    [isAuthority, INTERMEDIATE],
    root,
  );
  const signer = await issue("Test signer", [SIGNER], intermediate);
  const x5c = [signer, intermediate, root].map(({ certificate }) =>
    certificate.toString("base64"),
  );

  return {
    root: root.certificate.toString("pem"),
    x5c,
    sign: (transaction, header = {}) =>
      new CompactSign(Buffer.from(JSON.stringify(transaction)))
        .setProtectedHeader({ alg: "ES256", x5c, ...header })
        .sign(signer.keys.privateKey),
  };
}
