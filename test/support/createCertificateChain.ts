import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KEYUTIL, KJUR } from 'jsrsasign';

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createMarkerExtension(oid) {
  return { extname: oid, extn: '0500' };
}

/** Without `issuer`, the certificate is self-signed. */
function createCertificate(name, extensions, issuer = null) {
  const { publicKey, privateKey } = generateKeys();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: KEYUTIL.getKey(publicKey),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: KEYUTIL.getKey(issuer?.privateKey ?? privateKey),
  }).getPEM();
  return { name, privateKey, base64: new X509Certificate(pem).raw.toString('base64') };
}

function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns a new root certificate, and a function that signs payloads under it as the App Store does. */
export function createCertificateChain() {
  const root = createCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [CA_EXTENSION, createMarkerExtension(APPLE_INTERMEDIATE_OID)],
    root,
  );
  const leaf = createCertificate(
    'Test Leaf',
    [createMarkerExtension(APPLE_LEAF_OID)],
    intermediate,
  );
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  return {
    rootCertificate: root.base64,
    signPayload(payload) {
      const signedData = `${encodeJson(header)}.${encodeJson(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
      return `${signedData}.${sign('sha256', Buffer.from(signedData), key).toString('base64url')}`;
    },
  };
}
