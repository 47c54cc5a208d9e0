import { randomUUID } from 'node:crypto';
import { accountEndpoints, commands, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createClient, createTestShop, PASSWORD, PIN, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());
const stranger = createClient(server.url);
const { setUp, getSetUp, signIn, getSession, signOut } = accountEndpoints;

test('the set-up link makes one account with an empty business that can sell at once, and then is spent', async () => {
  const token = new URL(server.running.setUpUrl).searchParams.get('token');
  const business = { rnc: '1-01-00000-7', legalName: 'Ferretería Sol SRL', address: 'Calle 1' };
  const input = { token, name: 'Dueña', email: ' Duena@Sol.test ', password: PASSWORD, business };
  expect(await stranger.call(getSetUp)).toEqual({ pending: true });
  expect(await stranger.refusal(setUp, { ...input, token: 'guess' })).toMatchObject({ code: 'setup_link_invalid' });
  expect(await stranger.refusal(setUp, { ...input, business: { ...business, rnc: '101000001' } })).toMatchObject({
    errors: [{ field: 'business.rnc', code: 'tax_id_check_digit' }],
  });

  const replies = await Promise.all([
    stranger.send(setUp, input),
    stranger.send(setUp, { ...input, email: 'b@sol.test' }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect(await stranger.call(getSetUp)).toEqual({ pending: false });

  const owner = (await replies.find(({ ok }) => ok).json()).token;
  const { businesses } = await createClient(server.url, owner).call(getSession);
  expect(businesses).toEqual([{ id: expect.any(String), name: 'Ferretería Sol SRL', role: 'admin', hasPin: false }]);
  const { changes } = await createClient(server.url, owner, businesses[0].id).call(queries.pull);
  expect(changes).toMatchObject({
    business: [{ rnc: '101000007', certStatus: 'none', pricesIncludeTax: false }],
    warehouses: [{ active: true }],
    registers: [{ name: 'Caja 1' }],
    products: [],
    customers: [],
    sequences: [],
  });
});

describe('signing in', () => {
  test('names an unknown e-mail and a wrong password', async () => {
    const { admin } = await createTestShop(server);
    expect(await stranger.refusal(signIn, { email: 'nobody@shop.test', password: PASSWORD })).toMatchObject({
      status: 401,
      detail: 'No business account for this e-mail',
    });
    expect(await stranger.refusal(signIn, { email: admin.email, password: 'no' })).toMatchObject({
      code: 'wrong_password',
    });
    expect(await stranger.call(signIn, { email: admin.email.toUpperCase(), password: PASSWORD })).toEqual({
      token: expect.any(String),
    });
  });

  test("stops guesses for a minute, whatever address they claim, but not the owner's own device", async () => {
    const { admin, seller } = await createTestShop(server);
    const deviceId = randomUUID();
    await admin.onPhone(deviceId);
    const guess = (_, index) =>
      stranger.refusal(signIn, { email: admin.email, password: 'no' }, { 'x-forwarded-for': `203.0.113.${index}` });
    await Promise.all(Array.from({ length: 20 }, guess));
    await admin.onPhone(deviceId);
    expect(await stranger.refusal(signIn, { email: admin.email, password: PASSWORD })).toMatchObject({
      code: 'rate_limited',
    });
    await stranger.call(signIn, { email: seller.email, password: PASSWORD });
    server.advance(61_000);
    await stranger.call(signIn, { email: admin.email, password: PASSWORD });
  });

  test("a browser's token is only in an HttpOnly cookie, which no other site can use", async () => {
    const { admin, seller, id } = await createTestShop(server);
    const device = { id: randomUUID(), name: 'Mostrador', kind: 'browser' };
    const reply = await stranger.send(signIn, { email: admin.email, password: PASSWORD, device });
    expect(await reply.json()).toEqual({ token: null });
    expect(reply.headers.get('set-cookie')).toMatch(/HttpOnly.*SameSite=Strict/);
    const overHttps = await stranger.send(
      signIn,
      { email: admin.email, password: PASSWORD, device },
      { origin: 'https://tienda.example.com' },
    );
    expect([reply, overHttps].map(({ headers }) => headers.get('set-cookie').includes('Secure'))).toEqual([
      false,
      true,
    ]);
    const cookie = reply.headers.get('set-cookie').split(';')[0];
    const browser = createClient(server.url, undefined, id);
    await browser.call(queries.getBusiness, {}, { cookie, origin: server.url, 'x-expected-user': admin.userId });
    for (const foreign of [{ origin: 'http://127.0.0.1:1' }, { 'sec-fetch-site': 'same-site' }]) {
      expect(await browser.refusal(queries.getBusiness, {}, { cookie, ...foreign })).toMatchObject({
        code: 'cross_site_request',
      });
    }
    const otherTab = { cookie, 'x-expected-user': seller.userId };
    expect(await browser.refusal(queries.getBusiness, {}, otherTab)).toMatchObject({ code: 'unauthenticated' });
  });

  test('a session ends on signing out, with an altered token, and after 90 days unused', async () => {
    const { admin, seller, cashier } = await createTestShop(server);
    await admin.call(signOut);
    expect(await admin.refusal(queries.getBusiness)).toMatchObject({ status: 401 });
    const [head, , signature] = seller.token.split('.');
    const forged = createClient(server.url, [head, cashier.token.split('.')[1], signature].join('.'));
    expect(await forged.refusal(getSession)).toMatchObject({ status: 401 });
    server.advance(60 * 86_400_000);
    await seller.call(getSession);
    server.advance(31 * 86_400_000);
    await seller.call(queries.getBusiness);
    expect(await cashier.refusal(queries.getBusiness)).toMatchObject({ status: 401 });
  });
});

describe('a PIN', () => {
  const open = (shop, pin) => ({ id: randomUUID(), registerId: shop.register.id, openingCash: '0', pin });

  test('must be chosen first, is stored hashed, and is in no receipt', async () => {
    const shop = await createTestShop(server);
    expect(await shop.cashier.refusal(commands.openShift, open(shop, PIN))).toMatchObject({ code: 'pin_not_set' });
    await shop.setPin();
    expect(await shop.cashier.refusal(commands.openShift, open(shop))).toMatchObject({
      errors: [{ field: 'pin', code: 'required' }],
    });
    const shift = open(shop, PIN);
    const opened = await shop.cashier.call(commands.openShift, shift);
    expect(await shop.cashier.call(commands.openShift, { ...shift, pin: undefined })).toEqual(opened);
    const stored = await server.sql(
      'select pin_hash from memberships where business_id = $1 and pin_hash is not null',
      [shop.id],
    );
    expect(stored).toEqual([{ pin_hash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  test('locks after five misses, until time passes or the password replaces it', async () => {
    const shop = await createTestShop(server);
    await shop.setPin();
    const miss = () => shop.cashier.refusal(commands.openShift, open(shop, '0000'));
    expect(await miss()).toMatchObject({ code: 'wrong_pin', triesLeft: 4 });
    await Promise.all([miss(), miss(), miss(), miss()]);
    expect(await shop.cashier.refusal(commands.openShift, open(shop, PIN))).toMatchObject({
      code: 'pin_locked',
      minutes: 15,
    });
    server.advance(15 * 60_000);
    expect(await miss()).toMatchObject({ code: 'wrong_pin', triesLeft: 4 });
    await Promise.all([miss(), miss(), miss(), miss()]);

    for (const [password, code] of [
      [undefined, 'required'],
      ['no', 'wrong_password'],
    ]) {
      expect(await shop.cashier.refusal(commands.setPin, { pin: '1357', password })).toMatchObject({
        errors: [{ field: 'password', code }],
      });
    }
    await shop.cashier.call(commands.setPin, { pin: '1357', password: PASSWORD });
    expect(await shop.cashier.call(commands.openShift, open(shop, '1357'))).toMatchObject({ status: 'open' });
  });
});
