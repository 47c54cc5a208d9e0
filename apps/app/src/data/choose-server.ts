import { accountEndpoints } from '@pos/core';
import { createApi } from '@pos/sync';
import { create } from 'zustand';
import { connection } from '@/platform/connection';
import { refreshSession } from './session';

const ANSWER_WITHIN_MS = 8000;

/** Empty until a phone has been told. */
export const useServerUrl = create<string>(() => connection.serverUrl());

/** Throws `Unreachable`, and changes nothing, unless one of our servers answers there. */
export async function chooseServer(origin: string): Promise<void> {
  const anonymous = createApi({ baseUrl: origin, fetch: (url, init) => fetch(url, init) });
  await anonymous.call(accountEndpoints.getSetUp, {}, { timeoutMs: ANSWER_WITHIN_MS });
  if (origin === connection.serverUrl()) return;
  // One server's token is never shown to another. The queue stays, and is sent once its author signs in again.
  await connection.setToken(null);
  connection.setServerUrl?.(origin);
  useServerUrl.setState(origin, true);
  await refreshSession();
}
