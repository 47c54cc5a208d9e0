import { createPrivateKey, pbkdf2Sync, X509Certificate } from 'node:crypto';
import { cleanText, type FieldErrorCode } from '@pos/core';
import { type Pbkdf2, readP12 } from '@pos/dgii/p12';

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

const nativePbkdf2: Pbkdf2 = (password, salt, rounds, size, hash) => pbkdf2Sync(password, salt, rounds, size, hash);

/** The first of these attributes that a distinguished name has. */
function attributeOf(name: object, ...attributes: string[]): string | null {
  const values = new Map<string, string | string[]>(Object.entries(name));
  const [value] = attributes.flatMap((attribute) => values.get(attribute) ?? []);
  return value ? cleanText(value) : null;
}

export function describeCertificate(certificate: X509Certificate): Omit<OpenedCertificate, 'privateKeyPem'> {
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

/** The caller judges the dates. */
export function openP12(file: Uint8Array, password: string): OpenedCertificate | { problem: FieldErrorCode } {
  const read = readP12(file, password, nativePbkdf2);
  if ('problem' in read) return read;
  try {
    const key = createPrivateKey({ key: Buffer.from(read.privateKey), format: 'der', type: 'pkcs8' });
    const certificate = new X509Certificate(Buffer.from(read.certificate, 'base64'));
    if (!certificate.checkPrivateKey(key)) return { problem: 'certificate_no_key' };
    return { privateKeyPem: String(key.export({ type: 'pkcs1', format: 'pem' })), ...describeCertificate(certificate) };
  } catch {
    return { problem: 'certificate_unreadable' };
  }
}
