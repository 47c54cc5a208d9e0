import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Service, TakeFault } from '../faults';
import { ENVIRONMENTS, type Environment } from '../ledger';
import type { State } from '../state';
import { type Answer, htmlPage, plainText, type RawAnswer, render } from './answer';
import { NO_UPLOAD, readUpload, type Upload } from './upload';

export const HOST_PATHS = { ecf: '/ecf-host', fc: '/fc-host' };

interface Request {
  state: State;
  environment: Environment;
  /** The environment as the address spelled it. */
  environmentText: string;
  acceptsJson: boolean;
  upload: Upload;
  /** A query parameter by its lower-case name; empty when absent. */
  query(name: string): string;
}

export interface Call extends Request {
  fault: TakeFault;
}

export interface Endpoint {
  service: Service;
  host: keyof typeof HOST_PATHS;
  method: 'GET' | 'POST';
  path: string;
  isPublic?: true;
  absentFrom?: Environment;
  /** The issuer that the request is about, for faults limited to one. */
  issuer?(request: Request): string | undefined;
  handle(call: Call): Answer | 'drop';
}

type HttpRequest = FastifyRequest<{ Params: { environment: string } }>;

export function mount(app: FastifyInstance, state: State, endpoint: Endpoint): void {
  app.route<{ Params: { environment: string } }>({
    method: endpoint.method,
    url: `${HOST_PATHS[endpoint.host]}/:environment/${endpoint.path}`,
    handler: async (request, reply) => {
      const answer = await exchange(state, endpoint, request);
      if (answer !== 'drop') return reply.code(answer.status).type(`${answer.type}; charset=utf-8`).send(answer.body);
      reply.hijack();
      request.socket.destroy();
    },
  });
}

async function exchange(state: State, endpoint: Endpoint, http: HttpRequest): Promise<RawAnswer | 'drop'> {
  const environmentText = http.params.environment;
  const environment = ENVIRONMENTS.find((name) => name === environmentText.toLowerCase());
  if (!environment || environment === endpoint.absentFrom) return htmlPage(404, 'Not Found');

  const upload = endpoint.method === 'POST' ? await readUpload(http) : NO_UPLOAD;
  if (!upload) return plainText(400, 'Se espera multipart/form-data con una sola parte: el archivo xml, text/xml.');
  if (endpoint.host === 'fc' && endpoint.method === 'POST' && !http.headers['content-length']) {
    return htmlPage(411, 'Length Required');
  }

  const parameters = new Map(
    [...new URL(http.url, 'http://simulator').searchParams].map(([name, value]) => [name.toLowerCase(), value]),
  );
  const request: Request = {
    state,
    environment,
    environmentText,
    upload,
    acceptsJson: http.headers.accept?.includes('application/json') ?? false,
    query: (name) => parameters.get(name) ?? '',
  };
  const fault = state.faults.forRequest(endpoint.service, endpoint.issuer?.(request));

  await pause(fault('lateArrivalMs'), state);
  const answer = decide(endpoint, { ...request, fault }, http.headers.authorization);
  const rendered = answer === 'drop' ? answer : render(answer, request.acceptsJson, fault);
  await pause(fault('delayMs'), state);
  return rendered;
}

function decide(endpoint: Endpoint, call: Call, authorization: string | undefined): Answer | 'drop' {
  const down = call.fault('down');
  if (down) return down === 'drop' ? down : htmlPage(503, 'Service Unavailable');
  if (!endpoint.isPublic && !isSignedIn(call, authorization)) return plainText(401, '');
  if (endpoint.method === 'POST' && call.fault('signerNotDelegated')) {
    const body = JSON.stringify('El firmante no está delegado para este RNC.');
    return { status: 400, type: 'application/json', body };
  }
  return endpoint.handle(call);
}

function isSignedIn({ state, environment, fault }: Call, authorization: string | undefined): boolean {
  const token = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '';
  if (fault('tokenExpired')) state.tokens.delete(token);
  const grant = state.tokens.get(token);
  return grant?.environment === environment && state.now() < grant.expiresAt;
}

async function pause(durationMs: number | undefined, { closing }: State): Promise<void> {
  if (durationMs) await sleep(durationMs, undefined, { signal: closing });
}
