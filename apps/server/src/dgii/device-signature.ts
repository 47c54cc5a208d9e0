import { createHash, verify, X509Certificate } from 'node:crypto';
import { readSignature, type Signer } from '@pos/dgii';

interface DeviceSignature {
  certificate: X509Certificate;
  /**
   * Builds the document again around the device's signature. A device runs the same code, so the very same text must
   * come out, and nothing in its XML needs parsing.
   */
  check(build: (signer: Signer) => Promise<string>): Promise<'signature' | 'content' | null>;
}

function parseCertificate(base64: string): X509Certificate | undefined {
  try {
    return new X509Certificate(Buffer.from(base64, 'base64'));
  } catch {
    return undefined;
  }
}

/** Of XML that our own app signed. Undefined without a signature and an RSA certificate. */
export function readDeviceSignature(xml: string): DeviceSignature | undefined {
  const parts = readSignature(xml);
  const certificate = parts && parseCertificate(parts.certificate);
  if (!parts || certificate?.publicKey.asymmetricKeyType !== 'rsa') return undefined;
  const value = Buffer.from(parts.value, 'base64');
  return {
    certificate,
    async check(build) {
      let verifies = false;
      const rebuilt = await build({
        certificate: certificate.raw.toString('base64'),
        sha256: async (data) => createHash('sha256').update(data).digest(),
        async sign(data) {
          verifies = verify('sha256', data, certificate.publicKey, value);
          return value;
        },
      });
      if (rebuilt !== xml) return 'content';
      return verifies ? null : 'signature';
    },
  };
}
