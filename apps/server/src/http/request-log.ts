import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/**
 * Logs refusals, and at the debug level every request. A route is named by its pattern: the address itself can hold
 * a receipt's link, a set-up token or a search.
 */
export function addRequestLog(app: FastifyInstance, log: Logger): void {
  app.addHook('onResponse', async ({ method, routeOptions, params, ip }, { statusCode: status, elapsedTime }) => {
    const business = (params as { businessId?: string } | undefined)?.businessId?.slice(0, 36);
    const entry = { method, route: routeOptions.url, status, ms: Math.round(elapsedTime), ip, business };
    log[status < 400 ? 'debug' : 'info'](entry, 'request');
  });
}
