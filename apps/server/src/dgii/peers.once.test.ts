import { once } from 'node:events';
import { afterEach, expect, test } from 'vitest';
import { startPeer } from '../testing/receiving';
import { mayConnect, peerUrl } from './addresses';
import { Peers } from './peers';

// Other addresses meet only pure functions. Whatever connects is given a loopback server of this file's.
const PUBLIC = ['93.184.216.34', '2606:2800:220:1::1', '::ffff:93.184.216.34'];
const LOOPBACK = ['127.0.0.1', '127.8.8.8', '::1', '::ffff:127.0.0.1'];
const PRIVATE = `0.0.0.0 10.0.0.5 172.16.0.1 192.168.1.1 169.254.0.1 100.64.0.1 198.18.0.1 224.0.0.1 255.255.255.255
  :: fe80::1 fd00::1 fec0::1 ff02::1 ::ffff:10.0.0.5 64:ff9b::a00:5 2002:a00:5:: tienda`.split(/\s+/);

test('a live server reaches only public addresses, and a simulated one only its own machine', () => {
  const all = [...PUBLIC, ...LOOPBACK, ...PRIVATE];
  expect(all.filter((address) => mayConnect('internet', address))).toEqual(PUBLIC);
  expect(all.filter((address) => mayConnect('loopback', address))).toEqual(LOOPBACK);
});

test.each([
  ['https://tienda.example/a/', 'https://tienda.example/a/fe/recepcion/api/ecf'],
  ['tienda.example', 'https://tienda.example/fe/recepcion/api/ecf'],
  ['https://tienda.example/a/FE/Recepcion/api/ecf', 'https://tienda.example/a/fe/recepcion/api/ecf'],
  ['http://tienda.example', undefined],
  ['file:///tmp/a', undefined],
  ['https://ana:clave@tienda.example', undefined],
  ['https://10.0.0.5', undefined],
  ['https://2130706433', undefined],
  ['https://[::ffff:7f00:1]', undefined],
  ['https://', undefined],
])('the listed address %s is called at %s', (base, url) => {
  expect(peerUrl('internet', base, '/fe/recepcion/api/ecf')?.href).toBe(url);
});

const started = [];
const peerThat = async (handle) => started[started.push(await startPeer(handle)) - 1];
afterEach(() => {
  for (const peer of started.splice(0)) peer.close();
});
const resolve = async () => [{ address: '127.0.0.1', family: 4 }];

test('a name that resolves to a private address is never connected to', async () => {
  const peer = await peerThat((_request, response) => response.end('hola'));
  let connections = 0;
  peer.server.on('connection', () => connections++);
  const live = new Peers('internet', { resolve });
  for (const base of [`https://tienda.test:${peer.port}`, `https://127.0.0.1:${peer.port}`, peer.url]) {
    await expect(live.send(base, '/a')).rejects.toMatchObject({ kind: 'unsafe' });
  }
  const simulated = new Peers('loopback', { resolve });
  expect(await simulated.send(`http://tienda.test:${peer.port}`, '/a')).toEqual({ status: 200, text: 'hola' });
  expect(connections).toBe(1);
});

test('a redirect is not followed', async () => {
  const elsewhere = await peerThat((_request, response) => response.end());
  const peer = await peerThat((_request, response) => response.writeHead(307, { location: elsewhere.url }).end());
  expect((await new Peers('loopback', { resolve }).send(peer.url, '/a')).status).toBe(307);
  expect(elsewhere.asked).toEqual([]);
});

test('a reply is bounded in size and time, and closing cuts it off', async () => {
  const large = await peerThat((_request, response) => response.end('x'.repeat(100_000)));
  const endless = await peerThat((_request, response) => response.write('x'));
  const peers = new Peers('loopback', { resolve });
  await expect(peers.send(large.url, '/a')).rejects.toThrow('too large');
  const cut = peers.send(endless.url, '/a');
  await once(endless.server, 'request');
  peers.close();
  await expect(cut).rejects.toMatchObject({ kind: 'unreachable' });
  const hasty = new Peers('loopback', { resolve, timeoutMs: 50 });
  await expect(hasty.send(endless.url, '/a')).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a buyer cannot have anything but a seed signed', async () => {
  const peer = await peerThat((_request, response) => response.end('<ECF><Encabezado>1</Encabezado></ECF>'));
  await expect(new Peers('loopback', { resolve }).signIn(peer.url, {})).rejects.toMatchObject({ kind: 'unreachable' });
  expect(peer.asked).toEqual(['/fe/autenticacion/api/semilla']);
});
