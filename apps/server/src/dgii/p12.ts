import { createPrivateKey, pbkdf2Sync, X509Certificate } from 'node:crypto';
import { cleanText, type FieldErrorCode } from '@pos/core';
import forge from 'node-forge';

export interface OpenedCertificate {
  privateKeyPem: string;
  /** DER, in Base64. */
  certificate: string;
  holderName: string;
  /** The holder's cédula, RNC or passport. The holder is a person, so it is seldom the business's RNC. */
  holderId: string | null;
  issuerName: string;
  validFrom: Date;
  expiresAt: Date;
}

const nativePbkdf2 = (
  password: string,
  salt: string,
  rounds: number,
  size: number,
  md: { algorithm: string },
): string => pbkdf2Sync(password, Buffer.from(salt, 'binary'), rounds, size, md.algorithm).toString('binary');

/** forge refuses a file that asks for over a million rounds, before running any of them. */
function readBags(file: Uint8Array, password: string): forge.pkcs12.Bag[] {
  // forge's own PBKDF2 is slow, and takes the password as Latin-1 where files use UTF-8, so "ñ" opens no AES file.
  const { pbkdf2 } = forge.pkcs5;
  Object.assign(forge.pkcs5, { pbkdf2: nativePbkdf2 });
  try {
    const p12 = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(Buffer.from(file).toString('binary')), password);
    return p12.safeContents.flatMap((contents) => contents.safeBags);
  } finally {
    Object.assign(forge.pkcs5, { pbkdf2 });
  }
}

function certificateOf(bag: forge.pkcs12.Bag): X509Certificate {
  // forge leaves undecoded a certificate whose algorithms it does not know.
  const asn1 = bag.cert ? forge.pki.certificateToAsn1(bag.cert) : bag.asn1;
  return new X509Certificate(Buffer.from(forge.asn1.toDer(asn1).getBytes(), 'binary'));
}

/** The first of these attributes that a distinguished name has. */
function attributeOf(name: object, ...attributes: string[]): string | null {
  const values = new Map<string, string | string[]>(Object.entries(name));
  const [value] = attributes.flatMap((attribute) => values.get(attribute) ?? []);
  return value ? cleanText(value) : null;
}

function describeCertificate(certificate: X509Certificate): Omit<OpenedCertificate, 'privateKeyPem'> {
  // Read through Node, since forge garbles accents.
  const { subject, issuer } = certificate.toLegacyObject();
  return {
    certificate: certificate.raw.toString('base64'),
    holderName: attributeOf(subject, 'CN', 'O') ?? '',
    holderId: attributeOf(subject, 'serialNumber')?.replace(/^(IDC|PAS|TIN|VAT)[A-Z]{2}-/, '') ?? null,
    issuerName: attributeOf(issuer, 'CN', 'O') ?? '',
    validFrom: new Date(certificate.validFrom),
    expiresAt: new Date(certificate.validTo),
  };
}

/** Finds the RSA key in a .p12 file and the certificate that belongs to it. The caller judges the dates. */
export function openP12(file: Uint8Array, password: string): OpenedCertificate | { problem: FieldErrorCode } {
  try {
    const bags = readBags(file, password);
    const certificates = bags.filter((bag) => bag.type === forge.pki.oids.certBag).map(certificateOf);
    for (const { key } of bags) {
      if (!key) continue;
      const privateKeyPem = forge.pki.privateKeyToPem(key);
      const privateKey = createPrivateKey(privateKeyPem);
      const match = certificates.find((certificate) => certificate.checkPrivateKey(privateKey));
      if (match) return { privateKeyPem, ...describeCertificate(match) };
    }
    return { problem: 'certificate_no_key' };
  } catch (error) {
    // forge tells its errors apart only by their text.
    const wrongPassword = /(invalid|wrong) password|failed to decrypt/i.test(String(error));
    return { problem: wrongPassword ? 'certificate_password' : 'certificate_unreadable' };
  }
}
