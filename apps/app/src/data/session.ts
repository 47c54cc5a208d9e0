import {
  type AccountEndpoint,
  accountEndpoints,
  type Device,
  type InputOf,
  type OutputOf,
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
import { lockKey, ownerKey, pinKey, readStored, tryToStore } from './stored';

/** After this, the sign-in screen says that the server is slow and tries again. */
const SLOW_SERVER_MS = 10_000;
/** The server answers only once the mail server has. */
const MAIL_MS = 45_000;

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

/** A single business needs no choosing, but losing one never moves a person into another unasked. */
function remember(session: Session | null, wanted = useSessionStore.getState().businessId): void {
  const businesses = session?.businesses ?? [];
  const isOnlyChoice = !wanted && businesses.length === 1 && session?.invitations.length === 0;
  const business = isOnlyChoice ? businesses[0] : businesses.find(({ id }) => id === wanted);
  const state = { session, businessId: business?.id ?? null };
  useSessionStore.setState({ ...state, isKnown: true });
  tryToStore(preferences, 'session', state);
}

/** Counts questions to the server, so that a late answer does not undo a later one, or a sign-out. */
const turns = { asked: 0, answered: 0 };

function accept(turn: number, session: Session | null, wanted?: string | null): void {
  if (turn < turns.answered) return;
  turns.answered = turn;
  // A PIN that an administrator has reset must not go on working offline.
  for (const { id, hasPin } of session?.businesses ?? []) {
    if (session && !hasPin) tryToStore(preferences, pinKey(ownerKey(id, session.user.id)), null);
  }
  remember(session, wanted);
}

async function fetchSession(timeoutMs?: number): Promise<Session> {
  return sessionSchema.parse(await api.call(accountEndpoints.getSession, {}, { timeoutMs }));
}

/** Without an answer the remembered session stands, so that the till opens offline. */
export async function refreshSession(): Promise<void> {
  const turn = ++turns.asked;
  try {
    accept(turn, await fetchSession(SLOW_SERVER_MS));
  } catch (error) {
    if (error instanceof Refused && error.problem.code === 'unauthenticated') accept(turn, null);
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

async function enter({ token }: { token: string | null }, businessId: string | null = null): Promise<void> {
  await connection.setToken(token);
  const session = await fetchSession();
  // Signing in opens a locked till too, or a forgotten PIN could never be replaced.
  for (const { id } of session.businesses) tryToStore(preferences, lockKey(ownerKey(id, session.user.id)), false);
  accept(++turns.asked, session, businessId);
}

export async function signIn(input: InputOf<typeof accountEndpoints.signIn>): Promise<void> {
  await enter(
    await api.call(accountEndpoints.signIn, { ...input, device: thisDevice() }, { timeoutMs: SLOW_SERVER_MS }),
  );
}

export const sendCode = (email: string): Promise<OutputOf<typeof accountEndpoints.sendCode>> =>
  api.call(accountEndpoints.sendCode, { email, device: thisDevice() }, { timeoutMs: MAIL_MS });

/** `businessId` is where someone who is already signed in goes on working. */
export async function signInWithCode(
  input: InputOf<typeof accountEndpoints.signInWithCode>,
  businessId?: string,
): Promise<void> {
  await enter(await api.call(accountEndpoints.signInWithCode, { ...input, device: thisDevice() }), businessId);
}

/** Calls the API as the person on screen, whoever has signed in on another tab since. */
export async function callAccount<E extends AccountEndpoint>(endpoint: E, input: InputOf<E>): Promise<OutputOf<E>> {
  try {
    return await api.call(endpoint, input, { userId: useSessionStore.getState().session?.user.id });
  } catch (error) {
    if (error instanceof Refused && error.problem.code === 'unauthenticated') void refreshSession();
    throw error;
  }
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
  accept(++turns.asked, null);
}
