import type { FieldErrorCode } from '@pos/core';
import { base64 } from '@scure/base';
import forge from 'node-forge';
import { toBinary, toBytes } from './binary';

const { asn1, pki, util } = forge;

/** The platform's, since forge's own is slow. The password is taken as UTF-8, and `hash` is a name like `sha256`. */
export type Pbkdf2 = (password: string, salt: Uint8Array, rounds: number, size: number, hash: string) => Uint8Array;

export interface KeyAndCertificate {
  /** PKCS #8. */
  privateKey: Uint8Array;
  /** DER, in Base64. */
  certificate: string;
}

/** forge refuses a file that asks for over a million rounds, before running any of them. */
function readBags(file: Uint8Array, password: string, derive: Pbkdf2): forge.pkcs12.Bag[] {
  // forge's own takes the password as Latin-1 where files use UTF-8, so "ñ" would open no AES file.
  const { pbkdf2 } = forge.pkcs5;
  Object.assign(forge.pkcs5, {
    pbkdf2: (given: string, salt: string, rounds: number, size: number, md: { algorithm: string }): string =>
      toBinary(derive(given, toBytes(salt), rounds, size, md.algorithm)),
  });
  try {
    const p12 = forge.pkcs12.pkcs12FromAsn1(asn1.fromDer(toBinary(file)), password);
    return p12.safeContents.flatMap((contents) => contents.safeBags);
  } finally {
    Object.assign(forge.pkcs5, { pbkdf2 });
  }
}

/** forge leaves undecoded a certificate whose algorithms it does not know. */
const derOf = (bag: forge.pkcs12.Bag): string =>
  asn1.toDer(bag.cert ? pki.certificateToAsn1(bag.cert) : bag.asn1).getBytes();

/** Finds the RSA key in a .p12 file and the certificate that belongs to it. */
export function readP12(
  file: Uint8Array,
  password: string,
  pbkdf2: Pbkdf2,
): KeyAndCertificate | { problem: FieldErrorCode } {
  try {
    const bags = readBags(file, password, pbkdf2);
    const certificates = bags.filter((bag) => bag.type === pki.oids.certBag).map(derOf);
    for (const { key } of bags) {
      if (!key) continue;
      const modulus = util.hexToBytes(key.n.toString(16));
      const match = certificates.find((der) => der.includes(modulus));
      if (!match) continue;
      const privateKey = asn1.toDer(pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(key))).getBytes();
      return { privateKey: toBytes(privateKey), certificate: base64.encode(toBytes(match)) };
    }
    return { problem: 'certificate_no_key' };
  } catch (error) {
    // forge tells its errors apart only by their text.
    const wrongPassword = /(invalid|wrong) password|failed to decrypt/i.test(String(error));
    return { problem: wrongPassword ? 'certificate_password' : 'certificate_unreadable' };
  }
}
