import { sha256 } from '@noble/hashes/sha2.js';
import type { KeyVault } from '@pos/sync';
import { base64 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

/** Never in a backup, and not readable while the phone is locked. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const nameOf = (id: string): string => `signing-key.${id}`;

/** Expo has no RSA, so the key rests in the keychain or keystore and is read for each signature. */
export const keyVault: KeyVault = {
  keep: (id, privateKey) => setItemAsync(nameOf(id), base64.encode(privateKey), OPTIONS),
  async open(id) {
    const stored = await getItemAsync(nameOf(id), OPTIONS);
    if (!stored) return undefined;
    const { signWithRsa } = await import('@pos/dgii/rsa');
    const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
    return {
      sign: async (data) => signWithRsa(base64.decode(stored), data, randomBytes),
      sha256: async (data) => sha256(data),
    };
  },
  forget: (id) => deleteItemAsync(nameOf(id), OPTIONS),
};
