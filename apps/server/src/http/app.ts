import cookie from '@fastify/cookie';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import { MAX_BODY_BYTES } from '@pos/core';
import fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { ChangeFeed } from '../db/change-feed';
import type { Services } from '../services';
import { addAccountRoutes } from './account-routes';
import { addBusinessRoutes } from './business-routes';
import { createCredentials } from './credentials';
import { addSecurityHeaders, markAsData } from './headers';
import { describeApi } from './openapi';
import { refusalOf, sendProblem } from './problems';
import { addPublicRoutes } from './public-routes';
import { addRateLimits } from './rate-limits';
import { addReceiverRoutes, foldReceiverUrl } from './receiver-routes';
import { addRequestLog } from './request-log';

const REQUEST_TIMEOUT_MS = 120_000;

export interface TlsIdentity {
  cert: Buffer;
  key: Buffer;
}

export interface AppOptions {
  /** The exported web app. */
  webRoot?: string | undefined;
  /** Without it, the server speaks plain HTTP. */
  tls?: TlsIdentity | undefined;
  /** Addresses and networks, separated by commas, whose X-Forwarded-For is believed. By default, nobody's. */
  trustedProxies?: string | undefined;
  /** Without it, requests are not logged. */
  log?: Logger | undefined;
}

/** Files with a hash in their name never change; the rest must be checked each time. */
const cacheRule = (path: string): string =>
  /[.-][0-9a-f]{32}\./.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** `routes` lists every route but the web app's files, as "METHOD /path". */
export async function createApp(
  services: Services,
  feed: ChangeFeed,
  { webRoot, tls, log, trustedProxies }: AppOptions,
): Promise<{ app: FastifyInstance; routes: string[] }> {
  const app = fastify({
    ...(tls && { https: tls }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    rewriteUrl: ({ url = '/' }) => foldReceiverUrl(url),
    frameworkErrors: (error, _request, reply) =>
      sendProblem(reply, { code: 'malformed_request', reason: error.message }),
  });
  app.removeContentTypeParser('text/plain');
  await app.register(cookie);
  await addSecurityHeaders(app, services.publicUrl);
  if (log) addRequestLog(app, log);
  await app.register(websocket, { options: { maxPayload: 1024 } });
  if (webRoot) {
    await app.register(staticFiles, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => reply.header('cache-control', cacheRule(path)),
    });
  }
  app.setErrorHandler((error: FastifyError, request, reply) =>
    sendProblem(reply, refusalOf(error, services, `${request.method} ${request.routeOptions.url}`)),
  );
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !request.url.startsWith('/api/') && !/\.\w+$/.test(request.url.split('?')[0] ?? '');
    return webRoot && isPage ? reply.sendFile('index.html') : sendProblem(reply, { code: 'not_found' });
  });

  const routes: string[] = [];
  await app.register(async (api) => {
    api.addHook('onRoute', ({ method, url }) => void (method !== 'HEAD' && routes.push(`${method} ${url}`)));
    api.addHook('onRequest', async (_request, reply) => markAsData(reply));
    api.get('/healthz', async () => {
      await services.db.transaction((tx) => sql`select`.execute(tx));
      return { status: 'ok' };
    });
    let description: object | undefined;
    api.get('/api/openapi.json', async () => (description ??= describeApi()));
    const credentials = await createCredentials(services.key);
    await addRateLimits(api, services);
    addPublicRoutes(api, services);
    await api.register((scope) => addReceiverRoutes(scope, services));
    addAccountRoutes(api, services, credentials);
    addBusinessRoutes(api, services, credentials, feed);
  });
  return { app, routes };
}
