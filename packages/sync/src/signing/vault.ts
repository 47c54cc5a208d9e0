import type { Signer } from '@pos/dgii';

export type SigningKey = Omit<Signer, 'certificate'>;

/** Where the platform keeps RSA keys. None can be read back. */
export interface KeyVault {
  /** Takes PKCS #8. Throws `Refused` where the device might not keep what it signs. */
  keep(id: string, privateKey: Uint8Array): Promise<void>;
  open(id: string): Promise<SigningKey | undefined>;
  forget(id: string): Promise<void>;
}
