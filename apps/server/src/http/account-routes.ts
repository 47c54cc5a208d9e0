import { accountEndpoints, type OutputOf, type ParsedInputOf, routeOf } from '@pos/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  answerInvitation,
  changePassword,
  describeSession,
  endSession,
  endSessions,
  findSetUpTaxpayer,
  isSetUpPending,
  type LiveSession,
  loadSession,
  renameUser,
  sendCode,
  setUp,
  signedInDevices,
  signIn,
  signInWithCode,
} from '../features/accounts';
import { parseInput } from '../requests/handlers';
import type { Services } from '../services';
import type { Credentials } from './credentials';
import { limited, senderOf } from './rate-limits';

type Endpoints = typeof accountEndpoints;
interface Context<Access> {
  reply: FastifyReply;
  sender: string;
  session: Access extends 'signedIn' ? LiveSession : undefined;
}
type AccountHandlers = {
  [Name in keyof Endpoints]: (
    input: ParsedInputOf<Endpoints[Name]>,
    context: Context<Endpoints[Name]['access']>,
  ) => Promise<OutputOf<Endpoints[Name]>>;
};

/** Anyone can call these, so they take little. */
const BODY_LIMIT_BYTES = 16 * 1024;
/** Signing in has limits of its own, which tell a shop's devices from strangers. */
const LIMITED_BY_SENDER: (keyof Endpoints)[] = ['setUp', 'findSetUpTaxpayer'];

const nothing = (): Record<string, never> => ({});

export function addAccountRoutes(app: FastifyInstance, services: Services, credentials: Credentials): void {
  const { db, now } = services;
  const handlers: AccountHandlers = {
    getSetUp: async () => ({ pending: await db.transaction(isSetUpPending) }),
    setUp: async (input, { reply }) => credentials.grant(reply, await setUp(services, input), input.device),
    findSetUpTaxpayer: async ({ token, taxId }) => ({ taxpayer: await findSetUpTaxpayer(services, token, taxId) }),
    signIn: async (input, { reply, sender }) =>
      credentials.grant(reply, await signIn(services, input, sender), input.device),
    sendCode: (input, { sender }) => sendCode(services, input, sender),
    signInWithCode: async (input, { reply, sender }) =>
      credentials.grant(reply, await signInWithCode(services, input, sender), input.device),
    getSession: (_input, { session }) => describeSession(services, session),
    async signOut(_input, { reply, session }) {
      await endSession(services, session.id);
      credentials.clear(reply);
      return {};
    },
    changeName: ({ name }, { session }) => db.transaction((tx) => renameUser(tx, session.user_id, name)).then(nothing),
    changePassword: (input, { session }) => changePassword(services, session, input).then(nothing),
    answerInvitation: (input, { session }) =>
      db.transaction((tx) => answerInvitation(tx, session.user_id, input, now())).then(nothing),
    async listOwnDevices(_input, { session }) {
      const asker = { userId: session.user_id, deviceId: session.device_id };
      return { items: await db.snapshot((tx) => signedInDevices(tx, asker, now())) };
    },
    signOutDevice: ({ id }, { session }) =>
      db.transaction((tx) => endSessions(tx, session.user_id, { onDevice: id })).then(nothing),
  };

  async function sessionOf(request: FastifyRequest): Promise<LiveSession> {
    const sessionId = await credentials.sessionOf(request);
    return db.snapshot((tx) => loadSession(tx, sessionId, now()));
  }

  function add<Name extends keyof Endpoints>(name: Name): void {
    const endpoint = accountEndpoints[name];
    app.route({
      method: endpoint.method,
      url: routeOf(endpoint),
      bodyLimit: BODY_LIMIT_BYTES,
      onRequest: LIMITED_BY_SENDER.includes(name) ? limited(app, 'set-up') : [],
      async handler(request, reply) {
        const session = endpoint.access === 'signedIn' ? await sessionOf(request) : undefined;
        const context = { reply, sender: senderOf(request), session } as Context<Endpoints[Name]['access']>;
        return handlers[name](parseInput(endpoint, request.body ?? {}), context);
      },
    });
  }
  for (const name of Object.keys(accountEndpoints)) add(name as keyof Endpoints);
}
