import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { keylessSigner } from '../../../../packages/dgii/src/testing/signers';
import { DgiiClient } from './index';

/** Signs in against a server that misbehaves in a way that the simulator does not. */
async function signInAgainst(listener: RequestListener, options = {}) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const url = `http://127.0.0.1:${server.address().port}`;
  const issuer = { key: 'shop', rnc: '199999012', environment: 'ecf', signer: keylessSigner } as const;
  return new DgiiClient({ ecf: url, fc: url }, options).signIn(issuer);
}

test('a redirect is not followed', async () => {
  const redirect = vi.fn((_, response) => response.writeHead(302, { location: '/elsewhere' }).end());
  await expect(signInAgainst(redirect)).rejects.toMatchObject({ kind: 'unexpected', message: 'HTTP 302' });
  expect(redirect).toHaveBeenCalledOnce();
});

test('a huge reply is cut off', async () => {
  await expect(signInAgainst((_, response) => response.write('x'.repeat(2_000_000)))).rejects.toThrow('too large');
});

test('a reply that never ends times out', async () => {
  const attempt = signInAgainst((_, response) => response.write('<'), { timeoutMs: 100 });
  await expect(attempt).rejects.toMatchObject({ kind: 'unreachable', message: 'No reply in 0.1 s' });
});

test('a dropped connection is named by its code, by which the screens know an outage', async () => {
  const attempt = signInAgainst(({ socket }) => socket.destroy());
  await expect(attempt).rejects.toMatchObject({ kind: 'unreachable', message: 'socket hang up (ECONNRESET)' });
});

test.each(['<ECF><a>1</a></ECF>', '<!DOCTYPE SemillaModel [<!ENTITY a "b">]><SemillaModel>&a;</SemillaModel>', ''])(
  'the key does not sign %j in place of a seed',
  async (body) => {
    const answer = vi.fn((_, response) => response.end(body));
    await expect(signInAgainst(answer)).rejects.toMatchObject({ kind: 'unexpected' });
    expect(answer).toHaveBeenCalledOnce();
  },
);
