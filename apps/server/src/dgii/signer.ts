import { createPrivateKey, hash, sign } from 'node:crypto';
import { promisify } from 'node:util';
import type { Signer } from '@pos/dgii';

export interface ServerSigner extends Signer {
  /** The same key in Node's thread pool, for work that nobody waits for. A sale could queue there behind passwords. */
  inBackground: Signer;
}

const signInPool = promisify(sign);

/** Keep the signer between sales: parsing its key costs as much as a signature. */
export function createSigner({
  privateKeyPem,
  certificate,
}: {
  privateKeyPem: string;
  certificate: string;
}): ServerSigner {
  const key = createPrivateKey(privateKeyPem);
  const signer: Signer = {
    certificate,
    sign: async (data) => sign('sha256', data, key),
    sha256: async (data) => hash('sha256', data, 'buffer'),
  };
  return { ...signer, inBackground: { ...signer, sign: (data) => signInPool('sha256', data, key) } };
}
