import { request } from 'node:http';

/** Expo's fetch is native code. This one is Node's HTTP, and tells what is under way and what was refused. */
export function connectToRealServers() {
  const network = { pending: 0, refused: [] };
  global.fetch = (url, { method, headers, body }) => {
    network.pending++;
    return new Promise((resolve, reject) => {
      const outgoing = request(url, { method, headers, agent: false }, async (reply) => {
        const { statusCode: status } = reply;
        const content = Buffer.concat(await reply.toArray());
        if (status >= 400) network.refused.push(`${method} ${url}: ${content}`);
        resolve(new Response(content.length > 0 ? content : null, { status, headers: reply.headers }));
      });
      outgoing.on('error', reject).end(body);
    }).finally(() => network.pending--);
  };
  return network;
}
