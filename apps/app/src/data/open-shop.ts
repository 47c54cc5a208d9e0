import type { Session } from '@pos/core';
import { type OpenSocket, openShop, type Replica, readReplica, type Shop, type Store } from '@pos/sync';
import { connection } from '@/platform/connection';
import { newId } from '@/platform/ids';
import { keyVault } from '@/platform/key-vault';
import { preferences } from '@/platform/preferences';
import { openStore } from '@/platform/storage';
import { checkPinOffline } from './pins';
import { api, useSessionStore } from './session';
import { lockKey, ownerKey, readLock } from './stored';

let store: Promise<Store> | undefined;

export function deviceStore(): Promise<Store> {
  store ??= openStore().catch((error: unknown) => {
    store = undefined;
    throw error;
  });
  return store;
}

let ahead: Promise<Replica | undefined> | undefined;

/** Has the store fetch the last shop's cache while the first screen is set up. A failure shows when the shop opens. */
export function readShopAhead(): void {
  const { session, businessId } = useSessionStore.getState();
  if (!session || !businessId) return;
  ahead = deviceStore()
    .then((opened) => readReplica(opened, { businessId, userId: session.user.id }))
    .catch(() => undefined);
}

const openSocket: OpenSocket = (path, listener) => {
  const socket = connection.createSocket(connection.serverUrl().replace(/^http/, 'ws') + path);
  socket.onmessage = (event) => listener.onMessage(String(event.data));
  socket.onclose = (event) => listener.onClose(event.code);
  return socket;
};

export async function openShopOnDevice(businessId: string, user: Pick<Session['user'], 'id' | 'name'>): Promise<Shop> {
  const alreadyRead = await ahead;
  ahead = undefined;
  return openShop({
    ...{ businessId, user, api, newId, openSocket, alreadyRead },
    store: await deviceStore(),
    tabs: connection.tabs,
    checkPinOffline: (pin) => checkPinOffline(ownerKey(businessId, user.id), pin),
    vault: keyVault,
    isLocked: () => readLock(preferences, lockKey(ownerKey(businessId, user.id))),
    onError: console.error,
  });
}
