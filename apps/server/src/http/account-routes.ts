import { accountEndpoints, type OutputOf, type ParsedInputOf, routeOf } from '@pos/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { describeSession, endSession, findSetUpTaxpayer, isSetUpPending, setUp, signIn } from '../features/accounts';
import { parseInput } from '../requests/handlers';
import type { Services } from '../services';
import type { Credentials } from './credentials';

type Endpoints = typeof accountEndpoints;
type AccountHandlers = {
  [Name in keyof Endpoints]: (
    input: ParsedInputOf<Endpoints[Name]>,
    request: FastifyRequest,
    reply: FastifyReply,
  ) => Promise<OutputOf<Endpoints[Name]>>;
};

/** Anyone can call these, so they take little. */
const BODY_LIMIT_BYTES = 16 * 1024;

export function addAccountRoutes(app: FastifyInstance, services: Services, credentials: Credentials): void {
  const handlers: AccountHandlers = {
    getSetUp: async () => ({ pending: await services.db.transaction(isSetUpPending) }),
    setUp: async (input, _request, reply) => credentials.grant(reply, await setUp(services, input), input.device),
    findSetUpTaxpayer: async ({ token, taxId }) => ({ taxpayer: await findSetUpTaxpayer(services, token, taxId) }),
    signIn: async (input, { ip }, reply) => credentials.grant(reply, await signIn(services, input, ip), input.device),
    getSession: async (_input, request) => describeSession(services, await credentials.sessionOf(request)),
    async signOut(_input, request, reply) {
      await endSession(services, await credentials.sessionOf(request));
      credentials.clear(reply);
      return {};
    },
  };

  function add<Name extends keyof Endpoints>(name: Name): void {
    const endpoint = accountEndpoints[name];
    app.route({
      method: endpoint.method,
      url: routeOf(endpoint),
      bodyLimit: BODY_LIMIT_BYTES,
      handler: (request, reply) => handlers[name](parseInput(endpoint, request.body ?? {}), request, reply),
    });
  }
  for (const name of Object.keys(accountEndpoints)) add(name as keyof Endpoints);
}
