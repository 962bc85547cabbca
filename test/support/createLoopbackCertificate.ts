import { generateKeyPairSync } from 'node:crypto';

import { KJUR } from 'jsrsasign';

/** Returns a P-256 key and a self-signed TLS certificate for 127.0.0.1, both as PEM. */
export function createLoopbackCertificate() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    publicKeyEncoding: { type: 'spki', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: '/CN=Loopback' },
    subject: { str: '/CN=Loopback' },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [{ extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] }],
    sigalg: 'SHA256withECDSA',
    cakey: privateKey,
  }).getPEM();
  return { privateKey, certificate };
}
