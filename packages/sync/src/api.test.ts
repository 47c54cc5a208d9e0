import { accountEndpoints, commands, queries, Refused, toProblem } from '@pos/core';
import { expect, test, vi } from 'vitest';
import { createApi } from './index';
import { FakeClock } from './testing/fake-clock';

const reply = (body: string, type: string, status = 200) =>
  new Response(body, { status, headers: { 'content-type': type } });
const answering = (response: Response) => createApi({ baseUrl: '', fetch: async () => response });

test('a command carries its token, its key and its body', async () => {
  const category = { id: 'c', name: 'Pinturas', active: true };
  const fetch = vi.fn(async () => Response.json(category));
  const api = createApi({ baseUrl: 'http://shop.test/', fetch, token: () => 'secret' });
  expect(await api.call(commands.saveCategory, category, { businessId: 'b', idempotencyKey: 'k' })).toEqual(category);
  expect(fetch.mock.calls[0]).toMatchObject([
    'http://shop.test/api/businesses/b/categories/c',
    { headers: { authorization: 'Bearer secret', 'idempotency-key': 'k' }, body: '{"name":"Pinturas","active":true}' },
  ]);
});

test("a file comes as bytes, but never a Wi-Fi portal's page", async () => {
  const download = (type) => answering(reply('%PDF', type)).call(queries.getDocumentPdf, { id: 'd' });
  expect(await download('application/pdf')).toEqual(new TextEncoder().encode('%PDF'));
  await expect(download('text/html')).rejects.toMatchObject({ reason: 'not_the_api' });
});

test.each([
  [toProblem({ code: 'wrong_pin', triesLeft: 2 }), { code: 'wrong_pin', triesLeft: 2 }],
  [{ code: 'from_the_future', status: 422, detail: 'No' }, { detail: 'No' }],
])('a refusal keeps its facts', async (problem, expected) => {
  const api = answering(reply(JSON.stringify(problem), 'application/problem+json; charset=utf-8', 422));
  const error = await api.call(accountEndpoints.getSession, {}).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refused);
  expect(error.problem).toMatchObject(expected);
});

test.each([
  ['not_the_api', reply('<html>', 'text/html')],
  ['not_the_api', reply('<html>', 'text/html', 401)],
  ['not_the_api', reply('{"portal":true}', 'application/json')],
  ['server_error', reply('', 'text/plain', 502)],
  ['storage_full', reply('{"code":"storage_full","detail":""}', 'application/problem+json', 507)],
])('a reply that is not an answer is unreachable: %s', async (reason, response) => {
  await expect(answering(response).call(accountEndpoints.getSession, {})).rejects.toMatchObject({ reason });
});

test('a request that hangs is given up and aborted', async () => {
  const clock = new FakeClock();
  const fetch = vi.fn(() => new Promise(() => undefined));
  const call = createApi({ baseUrl: '', fetch, clock }).call(accountEndpoints.getSession, {}, { timeoutMs: 500 });
  await Promise.all([expect(call).rejects.toMatchObject({ reason: 'timeout' }), clock.advance(500)]);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});
