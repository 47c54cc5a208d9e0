import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { accountEndpoints, CODE_RULES, commands, publicPathOf, queries, receptionUrls } from '@pos/core';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { trustedProxies } from '../../cli/settings';
import { REQUESTS_A_MINUTE } from '../../http/rate-limits';
import { startServer } from '../../server';
import { codeMailedTo, createClient, createTestShop, freeTextSale, PASSWORD, startTestServer } from '../../testing';
import { MAX_KNOWN_DEVICES, SIGN_IN_LIMITS } from './sign-in';

const server = await startTestServer({ manualOutbox: true, trustedProxies: 'loopback' });
/** On PostgreSQL, a second server on the same database, which must count with the first. */
const twin = server.settings.databaseUrl ? await startServer(server.settings) : undefined;
afterAll(() => Promise.resolve(twin?.close()).then(server.close));
const urls = [server.url, (twin ?? server).url];
const { changeName, changePassword, getSession, sendCode, signIn, signInWithCode } = accountEndpoints;

let visitors = 0;
/** Someone at an address of their own, who reaches the servers in turn through the proxy. */
function visitor(address = `203.0.113.${++visitors}`) {
  let turn = 0;
  const headers = { 'x-forwarded-for': address };
  const client = () => createClient(urls[turn++ % 2]);
  return {
    address,
    call: (endpoint, input) => client().call(endpoint, input, headers),
    refusal: async (endpoint, input) => (await client().refusal(endpoint, input, headers)).code,
    fetch: (path, method) => fetch(urls[turn++ % 2] + path, { method, headers }),
  };
}
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const newDevice = () => ({ id: randomUUID(), name: 'Teléfono', kind: 'phone' });
const ask = async (who, input) => (await codeMailedTo(server, input.email, () => who.call(sendCode, input))).code;
const otherThan = (code) => (code === '0000 0000' ? '11111111' : '00000000');

const shop = await createTestShop(server);

describe('a code', () => {
  test('works once, for ten minutes, and only until the next is asked for', async () => {
    const [{ email }, who] = [await shop.addMember('seller'), visitor()];
    expect(await who.refusal(sendCode, { email: 'nadie@shop.test' })).toBe('unknown_email');
    const [replaced, code] = [await ask(who, { email }), await ask(who, { email })];
    expect(await who.refusal(signInWithCode, { email, code: replaced })).toBe('wrong_code');
    expect(await who.refusal(signInWithCode, { email: shop.admin.email, code })).toBe('wrong_code');
    const replies = await times(4, (turn) => createClient(urls[turn % 2]).send(signInWithCode, { email, code }));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
    const late = await ask(who, { email });
    expect(statSync(join(server.settings.dataDir, 'outbox')).mode & 0o077).toBe(0);
    server.advance(CODE_RULES.signInMinutes * 60_000);
    expect(await who.refusal(signInWithCode, { email, code: late })).toBe('wrong_code');
  });

  test('is spent by five misses on its own device, and by none elsewhere', async () => {
    const [{ email }, who, stranger] = [await shop.addMember('seller'), visitor(), visitor()];
    const own = { email, device: newDevice() };
    const miss = (code, count) => times(count, () => who.refusal(signInWithCode, { ...own, code: otherThan(code) }));
    const code = await ask(who, own);
    await ask(stranger, { email });
    await times(10, () => stranger.refusal(signInWithCode, { email, code }));
    await miss(code, CODE_RULES.tries - 1);
    await who.call(signInWithCode, { ...own, code });
    const next = await ask(who, own);
    await miss(next, CODE_RULES.tries);
    expect(await who.refusal(signInWithCode, { ...own, code: next })).toBe('wrong_code');
  });

  test("cannot be asked for without end, though strangers never use up a known device's", async () => {
    const [person, device] = [await shop.addMember('seller'), newDevice()];
    const { email } = person;
    await person.onPhone(device.id);
    const { codes, strangersCodes } = SIGN_IN_LIMITS;
    for (let sent = 0; sent < strangersCodes.tries; sent += codes.tries) {
      const stranger = visitor();
      await times(codes.tries, () => stranger.call(sendCode, { email, device: newDevice() }));
      expect(await stranger.refusal(sendCode, { email })).toBe('too_many_codes');
    }
    expect(await visitor().refusal(sendCode, { email })).toBe('too_many_codes');
    expect(await visitor().call(sendCode, { email, device })).toEqual({ delivery: 'saved' });

    await server.sql(
      `insert into devices (user_id, id, name, kind, enrolled_at)
       select $1, gen_random_uuid(), '', 'phone', $2 from generate_series(1, $3::int)`,
      [person.userId, new Date(server.now().getTime() + 1000), MAX_KNOWN_DEVICES],
    );
    expect(await visitor().refusal(sendCode, { email, device })).toBe('too_many_codes');
  });

  test('that the mail server does not take is reported, to the person or to who invited them', async () => {
    const send = vi.spyOn(server.running.services.mailer, 'send').mockResolvedValue('undeliverable');
    const twinSend = twin && vi.spyOn(twin.services.mailer, 'send').mockResolvedValue('undeliverable');
    onTestFinished(() => void [send.mockRestore(), twinSend?.mockRestore()]);
    expect(await visitor().refusal(sendCode, { email: shop.seller.email })).toBe('code_not_sent');
    await shop.admin.call(commands.inviteMember, { name: 'Ana', email: 'ana@ninguno.test', role: 'seller' });
    const mails = async () => (await shop.admin.call(queries.listMembers)).items.map((each) => each.invitationMail);
    await expect.poll(mails).toContain('undeliverable');
    expect(send.mock.calls.length + (twinSend?.mock.calls.length ?? 0)).toBe(2);
  });
});

test('a password is changed with the old one, or reset with a code, and either signs the other devices out', async () => {
  const [person, who] = [await shop.addMember('seller'), visitor()];
  const [{ email }, phone] = [person, await person.onPhone()];
  const pending = await ask(who, { email });
  expect(await person.refusal(changePassword, { password: 'no', newPassword: 'the-second-one' })).toMatchObject({
    errors: [{ field: 'password', code: 'wrong_password' }],
  });
  await person.call(changePassword, { password: PASSWORD, newPassword: 'the-second-one' });
  await person.call(getSession);
  expect(await phone.refusal(getSession)).toMatchObject({ status: 401 });
  expect(await who.refusal(signInWithCode, { email, code: pending })).toBe('wrong_code');
  await who.call(signIn, { email, password: 'the-second-one' });

  const code = await ask(who, { email });
  expect(await who.refusal(signInWithCode, { email, code, newPassword: 'short' })).toBe('invalid_input');
  const { token } = await who.call(signInWithCode, { email, code, newPassword: 'the-third-one' });
  await createClient(server.url, token).call(getSession);
  expect(await person.refusal(getSession)).toMatchObject({ status: 401 });
  expect(await who.refusal(signIn, { email, password: 'the-second-one' })).toBe('wrong_password');
  await who.call(signIn, { email, password: 'the-third-one' });
});

test('a person corrects their own name, and earlier documents keep the one that they had', async () => {
  const person = await shop.addMember('seller');
  const before = await person.call(commands.issueInvoice, freeTextSale());
  expect(await person.refusal(changeName, { name: ' ' })).toMatchObject({ errors: [{ field: 'name' }] });
  await person.call(changeName, { name: ' Ana María Peña ' });
  expect((await person.call(getSession)).user.name).toBe('Ana María Peña');
  expect((await shop.admin.call(getSession)).user.name).not.toBe('Ana María Peña');
  expect((await person.call(commands.issueInvoice, freeTextSale())).sellerName).toBe('Ana María Peña');
  expect((await person.call(queries.getDocument, { id: before.id })).sellerName).toBe(before.sellerName);
});

describe("a stranger's flood", () => {
  test('of sign-ins stops for every address alike, but not for other senders or for a known device at its own', async () => {
    const [stranger, device] = [visitor(), newDevice()];
    const right = { email: shop.admin.email, password: PASSWORD };
    await shop.admin.onPhone(device.id);
    const { tries } = SIGN_IN_LIMITS.misses;
    const guess = (index) => stranger.refusal(signIn, { ...right, email: `${index}@shop.test`, device: newDevice() });
    const answers = await times(tries + 5, guess);
    expect(answers.filter((code) => code === 'unknown_email')).toHaveLength(tries);
    expect(await stranger.refusal(signIn, right)).toBe('rate_limited');
    expect(await stranger.refusal(sendCode, { email: right.email })).toBe('rate_limited');
    // The proxy appends the true address to whatever the caller claims.
    expect(await visitor(`198.51.100.1, ${stranger.address}`).refusal(signIn, right)).toBe('rate_limited');
    await stranger.call(signIn, { ...right, device });
    await visitor().call(signIn, right);
    server.advance(60_000);
    await stranger.call(signIn, right);
  });

  test.each([
    ['receipt links', publicPathOf(randomUUID(), 'none'), 'GET'],
    ['bounces', '/mail/bounces', 'POST'],
    ['reception', receptionUrls('', 'nobody', 'ecf').seed, 'GET'],
  ])('at %s is refused for a minute, to that site only', async (_name, path, method) => {
    const stranger = visitor('2001:db8:1::1');
    const replies = await times(REQUESTS_A_MINUTE + 3, () => stranger.fetch(path, method));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused.map(({ headers }) => Number(headers.get('retry-after')) > 0)).toEqual([true, true, true]);
    expect((await visitor('2001:db8:1::2').fetch(path, method)).status).toBe(429);
    expect((await visitor('2001:db8:2::1').fetch(path, method)).status).not.toBe(429);
    await stranger.call(signIn, { email: shop.admin.email, password: PASSWORD });
    server.advance(60_000);
    expect((await stranger.fetch(path, method)).status).not.toBe(429);
  });
});

test('trusting every proxy, or one that is not an address, is refused', () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  const read = (text) => vi.stubEnv('POS_TRUSTED_PROXIES', text) && trustedProxies();
  expect(['', 'loopback, 10.0.0.0/8,::1'].map(read)).toEqual([undefined, 'loopback, 10.0.0.0/8,::1']);
  for (const text of ['true', '1', '0.0.0.0/0', '::/0', '10.0.0.0/33', 'caddy', 'loopback,'])
    expect(() => read(text)).toThrow('POS_TRUSTED_PROXIES');
});
