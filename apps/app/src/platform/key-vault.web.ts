import { Refused } from '@pos/core';
import type { KeyVault } from '@pos/sync';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

interface Schema extends DBSchema {
  keys: { key: string; value: CryptoKey };
}

const RSA = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

let database: Promise<IDBPDatabase<Schema>> | undefined;

async function keys(mode: 'readonly' | 'readwrite') {
  database ??= openDB<Schema>('signing-keys', 1, { upgrade: (created) => void created.createObjectStore('keys') });
  return (await database).transaction('keys', mode as 'readwrite', { durability: 'strict' });
}

/** The browser's own RSA. A key is stored as non-extractable, so no script can read it, this one included. */
export const keyVault: KeyVault = {
  async keep(id, privateKey) {
    if (!crypto.subtle) throw new Refused({ code: 'signing_needs_https' });
    if (!(await navigator.storage?.persist())) throw new Refused({ code: 'storage_not_persistent' });
    const key = await crypto.subtle.importKey('pkcs8', new Uint8Array(privateKey), RSA, false, ['sign']);
    const { store, done } = await keys('readwrite');
    await Promise.all([store.put(key, id), done]);
  },
  async open(id) {
    const key = await (await keys('readonly')).store.get(id);
    return (
      key && {
        sign: async (data) => new Uint8Array(await crypto.subtle.sign(RSA, key, new Uint8Array(data))),
        sha256: async (data) => new Uint8Array(await crypto.subtle.digest(RSA.hash, new Uint8Array(data))),
      }
    );
  },
  async forget(id) {
    const { store, done } = await keys('readwrite');
    await Promise.all([store.delete(id), done]);
  },
};
