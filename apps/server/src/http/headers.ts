import helmet from '@fastify/helmet';
import type { FastifyInstance, FastifyReply } from 'fastify';

const APP_POLICY = {
  defaultSrc: ["'self'"],
  // The barcode decoder is WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // react-native-web writes its style sheet from script.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** A customer's receipt page, or a supplier's XML opened in a tab, runs no script and fetches nothing. */
const DATA_POLICY =
  "default-src 'none';style-src 'unsafe-inline';img-src data:;base-uri 'none';form-action 'none';frame-ancestors 'none'";

const BROWSER_FEATURES = 'camera=(self), serial=(self), microphone=(), geolocation=(), payment=()';

export async function addSecurityHeaders(app: FastifyInstance, publicUrl: string | null): Promise<void> {
  await app.register(helmet, {
    // Only once the operator has named an HTTPS address: a shop's own network is often plain HTTP.
    hsts: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    contentSecurityPolicy: { useDefaults: false, directives: APP_POLICY },
  });
  app.addHook('onRequest', async (_request, reply) => void reply.header('permissions-policy', BROWSER_FEATURES));
}

/** For every answer that is not one of the web app's files. */
export function markAsData(reply: FastifyReply): void {
  reply.headers({ 'cache-control': 'no-store', 'content-security-policy': DATA_POLICY });
}
