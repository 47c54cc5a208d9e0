import forge from 'node-forge';
import { toBinary, toBytes } from './binary';

/** RSASSA-PKCS1-v1_5 with SHA-256 and a PKCS #8 key, for a platform that has no RSA of its own. */
export function signWithRsa(
  privateKey: Uint8Array,
  data: Uint8Array,
  randomBytes: (count: number) => Uint8Array,
): Uint8Array {
  // For blinding. Without Web Crypto, forge would seed itself from Math.random.
  Object.assign(forge.random, { seedFileSync: (count: number) => toBinary(randomBytes(count)) });
  const key = forge.pki.privateKeyFromAsn1(forge.asn1.fromDer(toBinary(privateKey)));
  return toBytes(key.sign(forge.md.sha256.create().update(toBinary(data))));
}
