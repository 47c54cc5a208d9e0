import multipart from '@fastify/multipart';
import { MAX_ECF_BYTES, RECEIVER_ROOT, Refused, receptionUrls } from '@pos/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  findReceiver,
  grantToken,
  isPassValid,
  makeSeed,
  type Receiver,
  receiveApproval,
  receiveEcf,
  type Upload,
} from '../features/receiving';
import type { Services } from '../services';
import { limited, senderOf } from './rate-limits';
import { createTurns } from './turns';

const FILES_WAITING = 10;
const FORM_OVERHEAD_BYTES = 4096;
const XML = 'application/xml; charset=utf-8';

interface AtReceiver {
  Params: { businessId: string; environment: string };
}

/** DGII requires these paths to ignore case, and callers join them to the base with a slash too many. */
export function foldReceiverUrl(url: string): string {
  const folded = url.toLowerCase();
  return folded.startsWith(RECEIVER_ROOT) ? folded.replace(/\/+/g, '/').replace(/\/$/, '') : url;
}

async function uploadOf(request: FastifyRequest): Promise<Upload> {
  try {
    for await (const part of request.parts()) {
      const bytes = part.type === 'file' ? await part.toBuffer() : Buffer.from(String(part.value));
      if (part.fieldname.toLowerCase() === 'xml') return { name: (part.type === 'file' && part.filename) || '', bytes };
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
  }
  throw new Refused({ code: 'malformed_request', reason: 'Send multipart/form-data with a file named xml' });
}

/** The services that DGII requires of every electronic issuer. They take no account: see docs/reference/ecf.md. */
export async function addReceiverRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const routes = receptionUrls('', ':businessId', ':environment');
  app.removeAllContentTypeParsers();
  await app.register(multipart, { limits: { fileSize: MAX_ECF_BYTES, fieldSize: MAX_ECF_BYTES, parts: 2 } });
  app.addHook('onRequest', limited(app, 'reception', { code: 'receiver_busy' }));
  app.addHook('preParsing', async ({ headers }) => {
    if (Number(headers['content-length']) > MAX_ECF_BYTES + FORM_OVERHEAD_BYTES)
      throw new Refused({ code: 'too_large' });
  });

  /** Any certificate earns a token, so demanding one would keep nobody out. One that is sent must be good. */
  async function admit({ params, headers }: FastifyRequest<AtReceiver>): Promise<Receiver> {
    const receiver = await findReceiver(services, params);
    const token = /^Bearer +(\S+)/i.exec(headers.authorization ?? '')?.[1];
    if (token && !(await isPassValid(services, receiver, 'token', token)))
      throw new Refused({ code: 'unauthenticated' });
    return receiver;
  }

  const inTurn = createTurns(FILES_WAITING);
  async function withUpload<Result>(
    request: FastifyRequest,
    receiver: Receiver,
    work: (services: Services, receiver: Receiver, upload: Upload) => Promise<Result>,
  ): Promise<Result> {
    const upload = await uploadOf(request);
    return inTurn(senderOf(request), () => work(services, receiver, upload));
  }

  app.post<AtReceiver>(routes.reception, async (request, reply) => {
    const acknowledgement = await withUpload(request, await admit(request), receiveEcf);
    return reply.type(XML).send(acknowledgement);
  });
  app.post<AtReceiver>(routes.approval, async (request, reply) => {
    await withUpload(request, await admit(request), receiveApproval);
    return reply.send();
  });
  app.get<AtReceiver>(routes.seed, async ({ params }, reply) => {
    const seed = await makeSeed(services, await findReceiver(services, params));
    return reply.type(XML).send(seed);
  });
  app.post<AtReceiver>(routes.token, async (request, reply) => {
    const grant = await withUpload(request, await findReceiver(services, request.params), grantToken);
    const { accept = '' } = request.headers;
    if (!accept.includes('xml') || accept.includes('json')) return grant;
    const fields = Object.entries(grant).map(([name, value]) => `<${name}>${value}</${name}>`);
    return reply.type(XML).send(`<RespuestaAutenticacion>${fields.join('')}</RespuestaAutenticacion>`);
  });
}
