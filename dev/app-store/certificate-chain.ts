// @peculiar/x509 requires this polyfill to be imported first.
import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple's verifier requires these extensions to exist, and ignores their value.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  subject: string;
  privateKey: CryptoKey;
}

async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return { subject, privateKey, der: Buffer.from(certificate.rawData) };
}

export type CertificateChain = Awaited<ReturnType<typeof createCertificateChain>>;

/** A new root, intermediate and leaf with the structure of Apple's. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Stand-in Root', [authority]);
  const intermediate = await issueCertificate(
    'CN=Stand-in Intermediate',
    [authority, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Stand-in App Store',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
