import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;
const CHECK_MS = 20;

/**
 * Returns a function that stops the server once it has answered what it is working on. Fastify alone would also wait
 * for connections that browsers open ahead and never use, and for those kept alive after a last answer.
 */
export function closerOf(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  const unanswered = new Set<ServerResponse>();
  app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
  app.server.on('request', (_request, response) =>
    unanswered.add(response.once('close', () => unanswered.delete(response))),
  );
  return async () => {
    const deadline = performance.now() + GRACE_MS;
    const timer = setInterval(() => {
      if (unanswered.size === 0 || performance.now() > deadline) for (const socket of sockets) socket.destroy();
    }, CHECK_MS);
    await app.close().finally(() => clearInterval(timer));
  };
}
