import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { commands, push, socketPath } from '@pos/core';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { createTestShop, freeTextSale, startTestServer } from '../testing';

const webRoot = mkdtempSync(join(tmpdir(), 'pos-web-'));
const BUNDLE = `entry-${'a'.repeat(32)}.js`;
writeFileSync(join(webRoot, 'index.html'), '<title>app</title>');
writeFileSync(join(webRoot, BUNDLE), '');
const server = await startTestServer({ webRoot });
afterAll(() => server.close().finally(() => rmSync(webRoot, { recursive: true })));
const shop = await createTestShop(server);

test.each([
  ['broken JSON', '{"lines": ', 'application/json', 'malformed_request'],
  ['a form', 'a=1', 'text/plain', 'malformed_request'],
  ['a list', '[]', 'application/json', 'invalid_input'],
  ['deep nesting', `{"lines":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 'application/json', 'invalid_input'],
  ['over 2 MiB', JSON.stringify({ note: 'x'.repeat(2 * 1024 * 1024) }), 'application/json', 'too_large'],
])('a body of %s gets a problem with a stable code', async (_name, body, type, code) => {
  const headers = { authorization: `Bearer ${shop.admin.token}`, 'content-type': type };
  const reply = await fetch(`${server.url}/api/businesses/${shop.id}/invoices/${randomUUID()}`, {
    method: 'PUT',
    headers,
    body,
  });
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
  expect(await reply.json()).toMatchObject({ code, status: reply.status });
});

test('an invoice takes 1,000 lines and no more', async () => {
  const line = { description: 'Clavo', qty: '1', unitPrice: '1', tax: 'exempt' };
  const of = (count) =>
    freeTextSale({ lines: Array(count).fill(line), payments: [{ method: 'card', amount: String(count) }] });
  expect((await shop.admin.call(commands.issueInvoice, of(1000))).lines).toHaveLength(1000);
  expect(await shop.admin.refusal(commands.issueInvoice, of(1001))).toMatchObject({
    errors: [{ field: 'lines', code: 'too_many' }],
  });
});

test('a list far past any limit is refused unread, and so is a push too deep to keep', async () => {
  expect(
    await shop.admin.refusal(commands.issueInvoice, freeTextSale({ lines: Array(900_000).fill(0) })),
  ).toMatchObject({
    errors: [{ field: 'lines', code: 'too_many' }],
  });
  const input = JSON.parse(`{"lines":${'['.repeat(50)}${']'.repeat(50)}}`);
  expect(
    await shop.admin.refusal(push, { commands: [{ id: randomUUID(), name: 'issueInvoice', input }] }),
  ).toMatchObject({
    errors: [{ field: 'commands', code: 'invalid' }],
  });
});

test('a session has 20 sockets at most, which take no data, and none from a page of another site', async () => {
  const { token } = shop.seller;
  const open = (headers = { authorization: `Bearer ${token}` }) =>
    new WebSocket(server.url + socketPath(shop.id), { headers });
  const closeCode = async (socket) => (await once(socket, 'close'))[0];
  expect(await closeCode(open({ cookie: `session=${token}`, origin: 'http://127.0.0.1:1' }))).toBe(4401);
  const sockets = Array.from({ length: 20 }, () => open());
  await Promise.all(sockets.map((socket) => once(socket, 'message')));
  expect(await closeCode(open())).toBe(1013);
  const codes = sockets.map(closeCode);
  for (const [index, socket] of sockets.entries()) socket.send(index === 0 ? 'x'.repeat(1025) : 'hola');
  expect(await Promise.all(codes)).toEqual([1009, ...Array(19).fill(1003)]);
  const again = open();
  await once(again, 'message');
  again.close();
});

test('only the app may run a script, and only its own', async () => {
  const policyOf = async (path) => (await fetch(server.url + path)).headers.get('content-security-policy').split(';');
  expect(await policyOf('/')).toContain("script-src 'self' 'wasm-unsafe-eval'");
  for (const path of ['/api/session', `/r/${shop.id}/${randomUUID()}`]) {
    const policy = await policyOf(path);
    expect(policy).toContain("default-src 'none'");
    expect(policy.join()).not.toContain('script-src');
  }
});

test('any page of the app gets its shell, never cached; an unknown API route or file is a 404', async () => {
  const get = (path) => fetch(server.url + path);
  for (const path of ['/', '/documents/1?sold=1']) {
    const page = await get(path);
    expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
      200,
      '<title>app</title>',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  }
  expect((await get(`/${BUNDLE}`)).headers.get('cache-control')).toContain('immutable');
  for (const path of ['/api/nothing', '/missing.js'])
    expect(await (await get(path)).json()).toMatchObject({ code: 'not_found' });
  expect(await (await get('/healthz')).json()).toEqual({ status: 'ok' });
});

test('stopping answers the request in progress, and waits for no connection that a browser leaves open', async () => {
  const open = () => connect(Number(new URL(server.url).port), '127.0.0.1').setEncoding('utf8');
  const [unused, busy] = [open(), open()];
  const body = JSON.stringify({ name: 'Cemento' });
  const head = [
    `PUT /api/businesses/${shop.id}/categories/${randomUUID()} HTTP/1.1`,
    'Host: localhost',
    `Authorization: Bearer ${shop.admin.token}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Expect: 100-continue',
  ];
  busy.write(`${head.join('\r\n')}\r\n\r\n`);
  await once(busy, 'data');
  const closed = [unused, busy].map((socket) => once(socket.resume(), 'close'));
  const stopped = server.stop();
  busy.write(body);
  expect((await once(busy, 'data'))[0]).toMatch(/^HTTP\/1.1 200/);
  await Promise.all([stopped, ...closed]);
  await server.start();
});
