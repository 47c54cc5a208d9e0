import { createHash, createPrivateKey, sign } from 'node:crypto';
import type { Signer } from '@pos/dgii';

/** Keep the signer between sales: parsing its key costs as much as a signature. */
export function createSigner({ privateKeyPem, certificate }: { privateKeyPem: string; certificate: string }): Signer {
  const key = createPrivateKey(privateKeyPem);
  return {
    certificate,
    sign: async (data) => sign('sha256', data, key),
    sha256: async (data) => createHash('sha256').update(data).digest(),
  };
}
