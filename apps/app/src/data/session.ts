import {
  accountEndpoints,
  type Device,
  type InputOf,
  Refused,
  type Session,
  session as sessionSchema,
} from '@pos/core';
import { type Api, createApi } from '@pos/sync';
import { z } from 'zod';
import { create } from 'zustand';
import { connection } from '@/platform/connection';
import { newId } from '@/platform/ids';
import { preferences } from '@/platform/preferences';
import { lockKey, ownerKey, readStored, tryToStore } from './stored';

/** After this, the sign-in screen says that the server is slow and tries again. */
const SLOW_SERVER_MS = 10_000;

export const api: Api = {
  call: (...request) =>
    createApi({
      baseUrl: connection.serverUrl(),
      fetch: (url, init) => fetch(url, init),
      token: connection.token,
    }).call(...request),
};

const remembered = z.object({ session: sessionSchema.nullable(), businessId: z.string().nullable() });

interface SessionState extends z.output<typeof remembered> {
  /** False until the server has answered or failed, unless a session was remembered. */
  isKnown: boolean;
}

const stored = readStored(preferences, 'session', remembered);

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  businessId: null,
  ...stored,
  isKnown: Boolean(stored?.session),
}));

function remember(session: Session | null, wanted = useSessionStore.getState().businessId): void {
  const businesses = session?.businesses ?? [];
  const business = businesses.length === 1 ? businesses[0] : businesses.find(({ id }) => id === wanted);
  const state = { session, businessId: business?.id ?? null };
  useSessionStore.setState({ ...state, isKnown: true });
  tryToStore(preferences, 'session', state);
}

/** Without an answer the remembered session stands, so that the till opens offline. */
export async function refreshSession(): Promise<void> {
  try {
    remember(await api.call(accountEndpoints.getSession, {}, { timeoutMs: SLOW_SERVER_MS }));
  } catch (error) {
    if (error instanceof Refused && error.problem.code === 'unauthenticated') remember(null);
    else useSessionStore.setState({ isKnown: true });
  }
}

export const chooseBusiness = (id: string): void => remember(useSessionStore.getState().session, id);
export const leaveBusiness = (): void => remember(useSessionStore.getState().session, null);

function thisDevice(): Device {
  const id = preferences.get('device') ?? newId();
  preferences.set('device', id);
  return { id, name: connection.deviceName, kind: connection.deviceKind };
}

async function enter({ token }: { token: string | null }): Promise<void> {
  await connection.setToken(token);
  const session = await api.call(accountEndpoints.getSession, {});
  // The password opens a locked till too, or a forgotten PIN could never be replaced.
  for (const { id } of session.businesses) tryToStore(preferences, lockKey(ownerKey(id, session.user.id)), false);
  remember(session, null);
}

export async function signIn(input: InputOf<typeof accountEndpoints.signIn>): Promise<void> {
  await enter(
    await api.call(accountEndpoints.signIn, { ...input, device: thisDevice() }, { timeoutMs: SLOW_SERVER_MS }),
  );
}

export async function setUp(input: InputOf<typeof accountEndpoints.setUp>): Promise<void> {
  await enter(await api.call(accountEndpoints.setUp, { ...input, device: thisDevice() }));
}

/** Needs the server: only it can end a browser's session. The queue stays on the device. */
export async function signOut(): Promise<void> {
  await api.call(accountEndpoints.signOut, {}).catch((error: unknown) => {
    if (!(error instanceof Refused)) throw error;
  });
  await connection.setToken(null);
  remember(null);
}
