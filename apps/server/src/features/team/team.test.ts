import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { accountEndpoints, commands, push, queries, SOCKET_ACCESS_ENDED, socketPath, TEAM_LIMITS } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  codeMailedTo,
  createClient,
  createTestShop,
  freeTextSale,
  PASSWORD,
  PIN,
  startTestServer,
} from '../../testing';
import { grantRole } from '../accounts';

const server = await startTestServer({ manualOutbox: true, publicUrl: 'https://tienda.example.com' });
afterAll(() => server.close());
const stranger = createClient(server.url);
const { answerInvitation, getSession, sendCode, signIn, signInWithCode } = accountEndpoints;
const { inviteMember, changeMember, cancelInvitation, revokeDevice } = commands;

const newEmail = () => `${randomUUID().slice(0, 8)}@nuevo.test`;
const as = ({ token }, shop) => createClient(server.url, token, shop?.id);
const invite = (shop, email, role = 'cashier') =>
  codeMailedTo(server, email, () => shop.admin.call(inviteMember, { name: 'Yolanda', email, role }));
const memberOf = async (shop, email) =>
  (await shop.admin.call(queries.listMembers)).items.find((member) => member.email === email);
const join = (shop, person, role) =>
  server.running.services.db.transaction((tx) => grantRole(tx, shop.id, person.userId, role));
/** Oldest first. */
const trailOf = async (shop, filters) =>
  (await shop.admin.call(queries.listAuditEvents, filters)).items
    .reverse()
    .map(({ authorName, action, subject, detail, before, after, via }) =>
      [authorName, action, subject, detail, before, after, via].map((part) => part ?? '-').join('|'),
    );

/** Gives a promise of the code with which the socket closes. */
async function listen(shop, { token }) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + socketPath(shop.id), {
    headers: { authorization: `Bearer ${token}` },
  });
  await once(socket, 'message');
  return { closed: once(socket, 'close').then(([code]) => code) };
}

describe('an invitation', () => {
  test('lets a new person in with its code, which the administrator never sees', async () => {
    const [shop, email] = [await createTestShop(server), newEmail()];
    const { code, text } = await invite(shop, email);
    expect(text).toContain('Ferretería Prueba SRL le invita a usar Mostrador con el rol de cajero');
    expect(text).toContain(`https://tienda.example.com/sign-in?invited=${encodeURIComponent(email)}`);
    await expect
      .poll(() => memberOf(shop, email))
      .toEqual({
        ...{ id: expect.any(String), name: 'Yolanda', email, role: 'cashier' },
        ...{ status: 'invited', hasPin: false, invitationMail: 'saved' },
      });
    expect(await stranger.refusal(signIn, { email, password: PASSWORD })).toMatchObject({ code: 'no_password' });

    const cashier = as(await stranger.call(signInWithCode, { email, code }), shop);
    expect(await cashier.call(getSession)).toMatchObject({
      user: { name: 'Yolanda', hasPassword: false },
      businesses: [{ id: shop.id, role: 'cashier' }],
      invitations: [],
    });
    expect(await shop.openShift(cashier)).toMatchObject({ status: 'open' });
    expect(await stranger.refusal(signInWithCode, { email, code })).toMatchObject({ code: 'wrong_code' });
    expect(await shop.admin.refusal(inviteMember, { name: 'Y', email, role: 'admin' })).toMatchObject({
      errors: [{ field: 'email', code: 'already_member' }],
    });
  });

  test('tells nothing of an existing account, and gives it no access, until it says yes', async () => {
    const [shop, { seller, cashier }] = [await createTestShop(server), await createTestShop(server)];
    const { code } = await invite(shop, seller.email, 'accountant');
    expect(await memberOf(shop, seller.email)).toMatchObject({ name: 'Yolanda', status: 'invited' });
    expect((await shop.admin.call(queries.listDevices)).items.map(({ userId }) => userId)).not.toContain(seller.userId);
    expect(await shop.admin.refusal(changeMember, { id: seller.userId, active: true })).toMatchObject({
      code: 'invitation_unanswered',
    });
    expect(await as(seller, shop).refusal(queries.getBusiness)).toMatchObject({ status: 403 });
    await stranger.call(signInWithCode, { email: seller.email, code });
    await as(seller, shop).call(queries.getBusiness);
    await stranger.call(signIn, { email: seller.email, password: PASSWORD });
    expect(await memberOf(shop, seller.email)).toMatchObject({ name: 'Ventas', role: 'accountant', status: 'active' });

    const answer = (accept) => ({ businessId: shop.id, accept });
    await invite(shop, cashier.email);
    expect((await cashier.call(getSession)).invitations).toMatchObject([{ id: shop.id, role: 'cashier' }]);
    await cashier.call(answerInvitation, answer(false));
    expect(await cashier.refusal(answerInvitation, answer(true))).toMatchObject({ code: 'invitation_gone' });
    await invite(shop, cashier.email);
    await cashier.call(answerInvitation, answer(true));
    await shop.admin.call(changeMember, { id: cashier.userId, active: false });
    expect(await cashier.refusal(answerInvitation, answer(true))).toMatchObject({ code: 'invitation_gone' });
  });

  test('is replaced by sending it again, outlasts its code, and leaves nothing when withdrawn', async () => {
    const [shop, email, mistyped] = [await createTestShop(server), newEmail(), newEmail()];
    const [first, second] = [await invite(shop, email), await invite(shop, email, 'seller')];
    expect(await stranger.refusal(signInWithCode, { email, code: first.code })).toMatchObject({ code: 'wrong_code' });
    server.advance(24 * 3_600_000);
    expect(await stranger.refusal(signInWithCode, { email, code: second.code })).toMatchObject({ code: 'wrong_code' });
    expect(await memberOf(shop, email)).toMatchObject({ status: 'invited', invitationMail: null });
    const { code } = await codeMailedTo(server, email, () => stranger.call(sendCode, { email }));
    expect(await as(await stranger.call(signInWithCode, { email, code })).call(getSession)).toMatchObject({
      businesses: [],
      invitations: [{ id: shop.id, role: 'seller' }],
    });

    const withdrawn = await invite(shop, mistyped);
    await shop.admin.call(cancelInvitation, { id: (await memberOf(shop, mistyped)).id });
    expect(await stranger.refusal(signInWithCode, { email: mistyped, code: withdrawn.code })).toMatchObject({
      code: 'unknown_email',
    });
    expect(await shop.admin.refusal(cancelInvitation, { id: shop.seller.userId })).toMatchObject({ status: 409 });
  });

  test('gives a new person the name that the business they join gave, and not that of one they ignored', async () => {
    const [shop, ignored, email] = [await createTestShop(server), await createTestShop(server), newEmail()];
    await codeMailedTo(server, email, () =>
      ignored.admin.call(inviteMember, { name: 'La de Juan', email, role: 'seller' }),
    );
    const person = as(await stranger.call(signInWithCode, { email, code: (await invite(shop, email)).code }));
    expect(await memberOf(shop, email)).toMatchObject({ name: 'Yolanda', status: 'active' });
    await person.call(answerInvitation, { businessId: ignored.id, accept: true });
    expect((await person.call(getSession)).user.name).toBe('Yolanda');
  });

  test("brings new tries at an account's code, so all businesses together can send it only a few an hour", async () => {
    const [one, another] = [await createTestShop(server), await createTestShop(server)];
    const input = { name: 'Yolanda', email: newEmail(), role: 'seller' };
    for (let sent = 0; sent < TEAM_LIMITS.invitationsToOneAddressAnHour; sent++) await invite(one, input.email);
    expect(await another.admin.refusal(inviteMember, input)).toMatchObject({ code: 'invited_too_often', minutes: 60 });
    server.advance(3_600_000);
    await invite(another, input.email);
  });

  test('is no way to send mail without end', async () => {
    const shop = await createTestShop(server);
    await server.sql(
      `insert into audit_events (business_id, at, topic, action, subject, search_key)
       select $1, $2, 'team', 'invited', '', '' from generate_series(2, $3::int)`,
      [shop.id, server.now(), TEAM_LIMITS.invitationsADay],
    );
    await invite(shop, newEmail());
    expect(await shop.admin.refusal(inviteMember, { name: 'Y', email: newEmail(), role: 'seller' })).toMatchObject({
      code: 'too_many_invitations',
    });
    server.advance(86_400_000);
    await invite(shop, newEmail());
  });
});

describe('a member', () => {
  test('who is deactivated is cut off at once, socket included, from this business only', async () => {
    const [shop, other] = [await createTestShop(server), await createTestShop(server)];
    const { cashier } = shop;
    await join(other, cashier, 'seller');
    const { closed } = await listen(shop, cashier);
    await shop.admin.call(changeMember, { id: cashier.userId, active: false });
    expect(await closed).toBe(SOCKET_ACCESS_ENDED);
    for (const [endpoint, input] of [[queries.pull], [push, { commands: [] }], [commands.setPin, { pin: PIN }]])
      expect(await cashier.refusal(endpoint, input)).toMatchObject({ code: 'forbidden', permission: 'member' });
    expect((await cashier.call(getSession)).businesses).toMatchObject([{ id: other.id }]);

    await shop.admin.call(changeMember, { id: cashier.userId, active: true, role: 'accountant' });
    expect(await cashier.call(queries.pull)).toMatchObject({ role: 'accountant' });
    expect((await trailOf(shop, { topic: 'team', search: 'caja uno' })).slice(1)).toEqual([
      `Administración|deactivated|Caja uno|${cashier.email}|-|-|changeMember`,
      `Administración|role|Caja uno|${cashier.email}|cashier|accountant|changeMember`,
      `Administración|reactivated|Caja uno|${cashier.email}|-|-|changeMember`,
    ]);
    for (const command of [changeMember, commands.resetPin, cancelInvitation])
      expect(await other.admin.refusal(command, { id: shop.seller.userId })).toMatchObject({ code: 'not_found' });
  });

  test('who is the last administrator stays, even when two remove each other at once', async () => {
    const shop = await createTestShop(server);
    const { admin, seller } = shop;
    await invite(shop, newEmail(), 'admin');
    for (const change of [{ active: false }, { role: 'seller' }])
      expect(await admin.refusal(changeMember, { id: admin.userId, ...change })).toMatchObject({ code: 'last_admin' });
    await admin.call(changeMember, { id: seller.userId, role: 'admin' });
    const replies = await Promise.all([
      admin.send(changeMember, { id: seller.userId, active: false }),
      seller.send(changeMember, { id: admin.userId, active: false }),
    ]);
    expect(replies.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test('whose PIN is reset chooses a new one with no password and no lock', async () => {
    const shop = await createTestShop(server);
    const { cashier } = shop;
    await shop.setPin();
    await shop.setPin(shop.admin);
    await Promise.all(Array.from({ length: 5 }, () => cashier.refusal(commands.checkPin, { pin: '0000' })));
    expect(await shop.admin.call(commands.resetPin, { id: cashier.userId })).toMatchObject({ hasPin: false });
    expect(await cashier.refusal(commands.checkPin, { pin: PIN })).toMatchObject({ code: 'pin_not_set' });
    await cashier.call(commands.setPin, { pin: '1357' });
    await cashier.call(commands.checkPin, { pin: '1357' });
    await shop.admin.call(commands.checkPin, { pin: PIN });
  });
});

describe('a device', () => {
  test("that an administrator revokes loses that business for everyone on it, and keeps the person's others", async () => {
    const [shop, other, id] = [await createTestShop(server), await createTestShop(server), randomUUID()];
    await join(other, shop.seller, 'seller');
    const [cashier, seller] = [await shop.cashier.onPhone(id), await shop.seller.onPhone(id)];
    const onIt = async () => (await shop.admin.call(queries.listDevices)).items.filter(({ kind }) => kind === 'phone');
    expect((await onIt()).map(({ userName }) => userName).sort()).toEqual(['Caja uno', 'Ventas']);
    const lost = { id: (await onIt())[0].id, userId: shop.cashier.userId };
    expect(await other.admin.refusal(revokeDevice, lost)).toMatchObject({ code: 'not_found' });

    const { closed } = await listen(shop, seller);
    await shop.admin.call(revokeDevice, lost);
    expect(await closed).toBe(SOCKET_ACCESS_ENDED);
    expect(await cashier.refusal(getSession)).toMatchObject({ code: 'unauthenticated' });
    expect(await seller.refusal(queries.pull)).toMatchObject({ permission: 'member' });
    expect((await seller.call(getSession)).businesses).toMatchObject([{ id: other.id }]);
    expect(await onIt()).toEqual([]);
    await shop.seller.call(queries.getBusiness);
    await (await shop.cashier.onPhone(id)).call(queries.getBusiness);

    const program = (await shop.admin.call(queries.listDevices)).items.find(({ current }) => current);
    await shop.admin.call(revokeDevice, { id: program.id, userId: shop.accountant.userId });
    expect(await shop.accountant.refusal(getSession)).toMatchObject({ status: 401 });
    await shop.cashier.call(queries.getBusiness);
  });

  test('is listed under an id that spends none of its codes and signs nobody in as being on it', async () => {
    const [shop, id] = [await createTestShop(server), randomUUID()];
    const { email, userId } = shop.seller;
    const device = { id, name: 'Teléfono', kind: 'phone' };
    await shop.seller.onPhone(id);
    const listed = (await shop.admin.call(queries.listDevices)).items.find(({ kind }) => kind === 'phone');
    const { code } = await codeMailedTo(server, email, () => stranger.call(sendCode, { email, device }));
    expect(await stranger.refusal(signInWithCode, { email, code, device: { ...device, id: listed.id } })).toMatchObject(
      {
        code: 'wrong_code',
      },
    );
    await stranger.call(signInWithCode, { email, code, device });
    const elsewhere = await shop.admin.onPhone(listed.id);
    const sale = { id: randomUUID(), name: 'issueInvoice', input: freeTextSale() };
    expect(await elsewhere.refusal(push, { commands: [sale], authorId: userId })).toMatchObject({
      code: 'author_not_on_device',
    });
  });

  test("of one's own can be signed out from another", async () => {
    const [shop, id] = [await createTestShop(server), randomUUID()];
    const [phone, colleague] = [await shop.cashier.onPhone(id), await shop.seller.onPhone(id)];
    const { items } = await phone.call(accountEndpoints.listOwnDevices);
    expect(items).toMatchObject([
      { id, kind: 'phone', current: true },
      { kind: 'program', current: false },
    ]);
    expect(items[0].lastSeenAt).toBe(items[0].signedInAt);
    const { closed } = await listen(shop, phone);
    await shop.cashier.call(accountEndpoints.signOutDevice, { id });
    expect(await closed).toBe(SOCKET_ACCESS_ENDED);
    expect(await phone.refusal(getSession)).toMatchObject({ status: 401 });
    await colleague.call(getSession);
  });
});

test('a new business is made once, starts empty, and has only its founder', async () => {
  const shop = await createTestShop(server);
  await shop.addProduct();
  const input = { id: randomUUID(), business: { rnc: '101000007', legalName: 'Colmado Luna SRL', address: 'Calle 2' } };
  const { businessId } = await shop.admin.call(commands.addBusiness, input);
  expect(await shop.admin.call(commands.addBusiness, input)).toEqual({ businessId });
  expect(await shop.admin.refusal(commands.addBusiness, { ...input, id: randomUUID() })).toMatchObject({
    errors: [{ field: 'business.rnc', code: 'business_exists' }],
  });
  const founder = as(shop.admin, { id: businessId });
  expect((await founder.call(queries.pull)).changes).toMatchObject({ products: [], customers: [], sequences: [] });
  expect((await founder.call(queries.listMembers)).items).toMatchObject([{ id: shop.admin.userId, role: 'admin' }]);
  expect((await founder.call(queries.listAuditEvents)).items).toMatchObject([{ action: 'joined' }]);
});

describe('the audit trail', () => {
  test('has every way of changing a price or the stock, and no sale', async () => {
    const shop = await createTestShop(server);
    const { admin, seller, register } = shop;
    const categoryId = (await admin.call(commands.saveCategory, { id: randomUUID(), name: 'Obra' })).id;
    const form = { id: randomUUID(), name: 'Cemento', sku: 'C1', categoryId, tracksStock: true };
    await shop.addProduct({ ...form, stock: 10 });
    await shop.addProduct(form);
    await shop.addProduct({ ...form, price: '500', tax: '16' });
    await admin.call(commands.repriceCategory, { id: randomUUID(), categoryId, direction: 'up', percent: '10' });
    await admin.call(queries.importProducts, {
      file: Buffer.from('sku,nombre,precio,existencia\nC1,Cemento,600.50,12.5'),
    });
    const customer = { id: randomUUID(), name: 'Pérez' };
    for (const price of ['420', '420', '400', undefined]) {
      await seller.call(commands.saveCustomer, {
        ...customer,
        agreedPrices: price ? [{ productId: form.id, price }] : [],
      });
    }
    expect(await trailOf(shop, { topic: 'prices' })).toEqual([
      'Administración|price|Cemento|-|450.00|500.00|saveProduct',
      'Administración|tax|Cemento|-|18|16|saveProduct',
      'Administración|price|Cemento|-|500.00|550.00|repriceCategory',
      'Administración|price|Cemento|-|550.00|600.50|import',
      'Ventas|agreed_price|Cemento|Pérez|-|420.00|saveCustomer',
      'Ventas|agreed_price|Cemento|Pérez|420.00|400.00|saveCustomer',
      'Ventas|agreed_price|Cemento|Pérez|400.00|-|saveCustomer',
    ]);
    expect(await trailOf(shop, { authorId: seller.userId, search: 'perez cemento' })).toHaveLength(3);

    const entry = (qty) => ({
      id: randomUUID(),
      warehouseId: register.warehouseId,
      lines: [{ productId: form.id, qty }],
    });
    const yard = await admin.call(commands.saveWarehouse, { id: randomUUID(), name: 'Patio' });
    await admin.call(commands.adjustStock, { ...entry('0.5'), direction: 'out', reason: 'damaged' });
    await admin.call(commands.transferStock, { ...entry('2'), toWarehouseId: yard.id });
    const lines = [{ productId: form.id, qty: '1', unitPrice: '100', tax: '18' }];
    await admin.call(commands.issueInvoice, freeTextSale({ lines, payments: [{ method: 'card', amount: '118' }] }));
    await admin.call(commands.applyCount, entry('7'));
    expect(await trailOf(shop, { topic: 'stock' })).toEqual(
      [
        'Almacén principal|0|10|saveProduct',
        'Almacén principal|10|12.5|import',
        'Almacén principal|12.5|12|adjustStock',
        'Almacén principal|12|10|transferStock',
        'Patio|0|2|transferStock',
        'Almacén principal|9|7|applyCount',
      ].map((rest) => `Administración|stock|Cemento|${rest}`),
    );
  });

  test('has ranges and certificates, by the clock of the server, and cannot be altered even by the owner', async () => {
    const range = { id: randomUUID(), ecfType: 'E32' };
    const shop = await (await createTestShop(server)).authorize([range]);
    await shop.seller.call(commands.issueInvoice, freeTextSale());
    await shop.addRange({ ...range, next: undefined });
    const before = server.now().toISOString();
    await shop.addRange({ ...range, next: 50, expiresOn: '2048-01-31' });
    expect(await trailOf(shop, { topic: 'fiscal' })).toEqual([
      expect.stringMatching(/^Administración\|certificate\|.+\|-\|2048-12-31\|saveCertificate$/),
      'Administración|range|E32|-|-|1–100000|saveSequence',
      'Administración|authorization|Ferretería Prueba SRL|-|-|-|recordAuthorization',
      'Administración|range|E32|-|2–100000|50–100000|saveSequence',
      'Administración|range_expiry|E32|50–100000|-|2048-01-31|saveSequence',
    ]);
    const [{ at }] = (await shop.admin.call(queries.listAuditEvents)).items;
    expect(at >= before && at <= server.now().toISOString()).toBe(true);
    for (const statement of [`update audit_events set after = ''`, 'delete from audit_events', 'truncate audit_events'])
      await expect(server.sql(statement)).rejects.toThrow('permanent');
  });
});
