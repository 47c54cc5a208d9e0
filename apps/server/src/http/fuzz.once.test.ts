import { randomUUID } from 'node:crypto';
import { commands, dayOf, queries } from '@pos/core';
import { SignJWT } from 'jose';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { createDice } from '../../../../simulation/world';
import { createUser, grantRole, hashSecret, startSession } from '../features/accounts';
import { DEMO_PASSWORD, DEMO_PIN } from '../features/demo';
import { createClient, createTestShop, freeTextSale, startTestServer } from '../testing';
import { createInputs } from '../testing/fuzz/inputs';
import { createMemory } from '../testing/fuzz/memory';
import { readOperations, requestOf } from '../testing/fuzz/operations';
import { watchWrites } from '../testing/fuzz/writes';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
const PLAUSIBLE_TRIES = 4;
const SPOILED_TRIES = 5;
/** Where a refused try is meant to be counted. */
const countersOf = ({ code }) => ['failed_attempts', ...(code === 'wrong_code' ? ['sign_in_codes'] : [])];

let time = Date.parse('2027-03-15T15:00:00Z');
const server = await startTestServer({
  engine: process.env.FUZZ_ENGINE,
  demo: true,
  idle: true,
  clock: () => new Date(time),
});
afterAll(() => server.close());
const [{ id: businessId, rnc }] = await server.sql('select id, rnc from businesses');
const operations = await readOperations(server.url);
const writtenTables = await watchWrites(server);

const dice = createDice(SEED);
const memory = createMemory();
const today = dayOf(server.now());
const known = {
  pin: () => DEMO_PIN,
  password: () => DEMO_PASSWORD,
  taxId: () => '131880681',
  rnc: () => rnc,
  phone: () => '809-555-0100',
  month: () => today.slice(0, 7),
  code: () => '12345678',
  email: () => dice.pick(['cashier@demo.test', `persona${dice.below(1000)}@example.com`]),
  from: () => dice.pick(memory.recall('documentId'))[0],
  ...Object.fromEntries(['preview', 'skip', 'round'].map((flag) => [flag, () => String(dice.chance(0.5))])),
  ncf: () => `${dice.pick(['B01', 'B01', 'B04'])}${String(1 + dice.below(1e7)).padStart(8, '0')}`,
};
const inputs = createInputs(dice, memory, { today, known });

const passwordHash = await hashSecret(DEMO_PASSWORD);
/** On a phone, which may push what it completed offline. The fuzz can sign one out or demote it, so there are many. */
async function newAdministrator() {
  const { db, key } = server.running.services;
  const { sessionId, userId } = await db.transaction(async (tx) => {
    const id = await createUser(tx, { name: 'Prueba', email: `${dice.id()}@shop.test`, passwordHash }, server.now());
    await grantRole(tx, businessId, id, 'admin');
    return startSession(tx, id, { id: randomUUID(), name: 'Teléfono', kind: 'phone' }, server.now());
  });
  const claims = new SignJWT().setProtectedHeader({ alg: 'HS256' }).setJti(sessionId).setSubject(userId);
  const token = await claims.sign(key.derive('sessions'));
  await createClient(server.url, token, businessId).call(commands.setPin, { pin: DEMO_PIN });
  await writtenTables();
  return token;
}
let token = await newAdministrator();

/** The demo has received nothing from a supplier. */
async function fillInbox() {
  const supplier = await (await createTestShop(server)).authorize();
  for (let count = 0; count < 2 + ROUNDS; count++) {
    const sale = freeTextSale({ ecfType: 'E31', buyer: { taxId: rnc, name: 'La tienda' } });
    await supplier.admin.call(commands.issueInvoice, sale);
    const file = await supplier.admin.call(queries.getDocumentXml, { id: sale.id });
    await createClient(server.url, token, businessId).call(queries.uploadReceived, { file });
  }
  await server.running.outbox.flush();
  await server.running.courier.flush();
  await writtenTables();
}
await fillInbox();

let requests = 0;
let faults = [];
beforeEach(() => {
  faults = [];
});

/** Sends one request, and adds to `faults` what is wrong with its outcome. */
async function send({ method, path, body }, headers = { authorization: `Bearer ${token}` }) {
  requests++;
  time += 1000;
  const type = body === undefined ? {} : { 'content-type': 'application/json' };
  const reply = await fetch(server.url + path, { method, body, headers: { ...type, ...headers } });
  const answer = await (reply.headers.get('content-type')?.includes('json') ? reply.json() : reply.text());
  const written = (await writtenTables()).filter((table) => !countersOf(answer).includes(table));
  const fault = (what) =>
    faults.push(
      `${what}\n  ${method} ${path.slice(0, 300)} ${String(body)
        .replace(/(.)\1{20,}/g, '$1…')
        .slice(0, 700)}`,
    );
  const wasRefused = !reply.ok || answer.results?.every(({ outcome }) => outcome === 'refused');
  if (reply.status >= 500 || server.errors.length > 0)
    fault(`${reply.status} ${server.errors.splice(0).join().slice(0, 700)}`);
  if (wasRefused && written.length > 0) fault(`${reply.status} ${answer.code} changed ${written}`);
  return { status: reply.status, answer, fault };
}

const accepted = new Map([['issueInvoice', [freeTextSale()]]]);
const answerSchemas = new Map(operations.map(({ name, answer }) => [name, answer && z.fromJSONSchema(answer)]));

/** Gives the refusal, if there is one. */
async function attempt(operation, input) {
  const request = requestOf(operation, input, businessId);
  const { status, answer, fault } = await send(operation.takesFile ? { ...request, body: inputs.oddFile() } : request);
  if (answer.code === 'unauthenticated' || answer.code === 'forbidden') token = await newAdministrator();
  if (status !== 200) return answer;
  accepted.set(operation.name, [...(accepted.get(operation.name) ?? []), input]);
  if (!operation.answer) return undefined;
  const mismatch = answerSchemas.get(operation.name).safeParse(answer).error;
  if (mismatch) fault(`The answer is not as described: ${z.prettifyError(mismatch)}`);
  memory.note(answer, operation.subject);
  return undefined;
}

/** A push reaches the same handler by another road, and keeps what it cannot apply. */
async function attemptPushed({ name }, input) {
  const envelope = { id: input.id ?? dice.id(), name, input, completedOfflineAt: server.now().toISOString() };
  const path = `/api/businesses/${businessId}/sync/commands`;
  await send({ method: 'POST', path, body: JSON.stringify({ commands: [envelope] }) });
}

async function fuzz(operation) {
  const fresh = () => inputs.plausible(operation, dice.pick([0, 0, 0.2, 0.5]));
  let base = fresh();
  for (let tries = 0; tries < (operation.takesFile ? 1 : PLAUSIBLE_TRIES); tries++) {
    const refusal = await attempt(operation, base);
    if (!refusal) break;
    base = refusal.errors ? inputs.repaired(operation, base, refusal.errors) : fresh();
  }
  const makesFile = !operation.answer || operation.takesFile;
  const fields = Object.keys(operation.input.properties).length;
  for (let tries = 0; tries < Math.min(makesFile ? 1 : SPOILED_TRIES, 2 * fields); tries++) {
    const spoiled = () => inputs.spoiled(operation, dice.pick(accepted.get(operation.name) ?? [base]));
    await attempt(operation, spoiled());
    if (commands[operation.name]?.worksOffline) await attemptPushed(operation, spoiled());
  }
}

test(`no operation fails, or changes anything when it refuses (seed ${SEED})`, {
  timeout: ROUNDS * 300_000,
}, async () => {
  const lists = operations.filter(({ method, path, answer }) => method === 'GET' && answer && !path.includes('{id}'));
  for (const operation of lists) await attempt(operation, inputs.plausible(operation, 0));
  for (let round = 0; round < ROUNDS; round++) {
    const shuffled = operations.map((operation) => [dice.next(), operation]).sort(([a], [b]) => a - b);
    for (const [, operation] of shuffled) await fuzz(operation);
  }
  await server.running.outbox.flush();
  console.log(`Seed ${SEED}: ${requests} requests; ${accepted.size} of ${operations.length} operations accepted one`);
  expect(faults).toEqual([]);
  expect(accepted.size, 'operations that accepted a request').toBeGreaterThan(operations.length * 0.4);
});

test('nor does a route outside the description', async () => {
  await writtenTables();
  const described = operations.map(({ method, path }) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`);
  const others = server.running.routes.filter((route) => !described.includes(route));
  const types = ['application/json', 'message/rfc822', 'multipart/form-data; boundary=x', 'multipart/form-data', ';'];
  for (const [method, pattern] of others.map((route) => route.split(' '))) {
    for (const type of Array(ROUNDS).fill(types).flat()) {
      const path = pattern.replace(/:(\w+)/g, (_, name) => {
        const right = { businessId, environment: 'ecf' }[name] ?? dice.id();
        return dice.chance(0.75) ? right : encodeURIComponent(inputs.oddText().toWellFormed());
      });
      const part = `--x\r\nContent-Disposition: form-data; name="xml"; filename="${inputs.oddText()}"\r\n\r\n`;
      const body = method === 'GET' ? undefined : `${part}${inputs.oddFile()}${dice.pick(['\r\n--x--', ''])}`;
      await send({ method, path, body }, { 'content-type': type });
    }
  }
  expect(faults).toEqual([]);
});

test("no operation takes the session's cookie from a page of another site", async () => {
  const cookie = `session=${await newAdministrator()}`;
  const foreign = [{ 'sec-fetch-site': 'same-site' }, { origin: 'http://127.0.0.1:1' }, { origin: 'null' }];
  for (const operation of operations.filter(({ isPublic }) => !isPublic)) {
    const request = requestOf(operation, inputs.plausible(operation, 0), businessId);
    const { answer, fault } = await send(request, { cookie, ...dice.pick(foreign) });
    if (answer.code !== 'cross_site_request') fault(`Answered ${answer.code}`);
  }
  expect(faults).toEqual([]);
  expect((await send({ method: 'GET', path: '/api/session' }, { cookie, origin: server.url })).status).toBe(200);
});

test('every list that a request can hold has a stated limit', () => {
  const unlimited = (schema, path) => [
    ...(schema.type === 'array' && schema.maxItems === undefined ? [path] : []),
    ...Object.entries(schema).flatMap(([key, part]) =>
      part && typeof part === 'object' ? unlimited(part, `${path}.${key}`) : [],
    ),
  ];
  expect(operations.flatMap(({ name, input }) => unlimited(input, name))).toEqual([]);
});
