import { Readable } from 'node:stream';
import {
  type BusinessEndpoint,
  type Command,
  type CommandName,
  commands,
  field,
  fieldRefusal,
  push,
  type QueryName,
  queries,
  Refused,
  routeOf,
  SOCKET_ACCESS_ENDED,
  socketPath,
} from '@pos/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ChangeFeed } from '../db/change-feed';
import { handlers } from '../features/registry';
import { createSocketHub, pushCommands } from '../features/sync';
import { type Caller, enterBusiness } from '../requests/actor';
import type { File } from '../requests/handlers';
import { runCommand } from '../requests/run-command';
import { runQuery } from '../requests/run-query';
import type { Services } from '../services';
import type { Credentials } from './credentials';
import { checkJsonSize } from './json-limits';

type Run = (caller: Caller, input: object, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** The path's fields win over the same ones in the body. */
function inputOf(request: FastifyRequest): object {
  const { businessId: _, ...params } = request.params as Record<string, string>;
  const rest = (request.method === 'GET' || request.method === 'HEAD' ? request.query : request.body) ?? {};
  if (typeof rest !== 'object' || Array.isArray(rest)) throw new Refused(fieldRefusal('body', 'invalid'));
  checkJsonSize(rest);
  return { ...rest, ...params };
}

function idempotencyKeyOf({ headers }: FastifyRequest): string | undefined {
  const key = field.id.optional().safeParse(headers['idempotency-key']);
  if (!key.success) throw new Refused(fieldRefusal('Idempotency-Key', 'invalid'));
  return key.data;
}

export function addBusinessRoutes(
  app: FastifyInstance,
  services: Services,
  credentials: Credentials,
  feed: ChangeFeed,
): void {
  async function callerOf(request: FastifyRequest): Promise<Caller> {
    const sessionId = await credentials.sessionOf(request);
    const businessId = field.id.safeParse((request.params as { businessId: string }).businessId).data;
    if (!businessId) throw new Refused({ code: 'not_found' });
    return { sessionId, businessId };
  }

  /** Takes the body as it comes, whatever type it claims: programs label a spreadsheet in many ways. */
  function addUpload(endpoint: BusinessEndpoint, bodyLimit: number, run: Run): void {
    app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
      scope.route({
        method: endpoint.method,
        url: routeOf(endpoint),
        bodyLimit,
        async onRequest(request) {
          const caller = await callerOf(request);
          await services.db.snapshot((tx) => enterBusiness(tx, caller, endpoint.permission, services.now()));
          if (request.headers['content-type']?.startsWith('multipart/')) {
            throw new Refused({ code: 'malformed_request', reason: 'Send the file itself as the body, not a form' });
          }
        },
        handler: async (request, reply) =>
          run(await callerOf(request), { ...(request.query as object), file: request.body }, request, reply),
      });
    });
  }

  function add(endpoint: BusinessEndpoint, run: Run): void {
    if (endpoint.maxFileBytes) {
      addUpload(endpoint, endpoint.maxFileBytes, run);
      return;
    }
    const callers = new WeakMap<FastifyRequest, Caller>();
    app.route({
      method: endpoint.method,
      url: routeOf(endpoint),
      // Before the body is read, so that a stranger cannot make the server parse one.
      onRequest: async (request) => void callers.set(request, await callerOf(request)),
      handler: (request, reply) => run(callers.get(request) as Caller, inputOf(request), request, reply),
    });
  }

  function addCommand<Name extends CommandName>(name: Name): void {
    const command: Command = commands[name];
    add(command, async (caller, input, request) => {
      const id = command.createsOnce ? undefined : idempotencyKeyOf(request);
      return (await runCommand(services, caller, { name, handler: handlers.commands[name], input, id })).result;
    });
  }

  function addQuery<Name extends QueryName>(name: Name): void {
    const { output } = queries[name];
    add(queries[name], async (caller, input, _request, reply) => {
      const answer = await runQuery(services, caller, { name, handler: handlers.queries[name], input });
      if (typeof output !== 'string') return answer;
      const file = answer as File;
      const plainName = file.name.replace(/[^\w.-]/g, '_');
      reply.type(output).header('content-disposition', `attachment; filename="${plainName}"`);
      const { content } = file;
      if (typeof content === 'string' || content instanceof Uint8Array) return Buffer.from(content);
      return Readable.from(content, { objectMode: false });
    });
  }

  for (const name of Object.keys(commands)) addCommand(name as CommandName);
  for (const name of Object.keys(queries)) addQuery(name as QueryName);
  add(push, (caller, input) => pushCommands(services, handlers.commands, caller, input));

  const attach = createSocketHub(services, feed);
  app.get(socketPath(':businessId'), { websocket: true }, async (socket, request) => {
    // A browser cannot read the status of a refused upgrade, so the refusal is a close code.
    const caller = await callerOf(request).catch(() => socket.close(SOCKET_ACCESS_ENDED));
    if (caller && socket.readyState === socket.OPEN) attach(socket, caller);
  });
}
