import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, commands, dayOf, expectedInShift, push, queries } from '@pos/core';
import PostalMime from 'postal-mime';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { pdfText } from '../../../../../testing/pdf';
import { lacks } from '../../../../../testing/prerequisites';
import { accountOf, createTestShop, freeTextSale, startTestServer } from '../../testing';

const DAY_MS = 86_400_000;
const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
afterEach(async () => {
  const astray = await server.sql(`
    select p.name from parties p left join account_entries e on e.party_id = p.id group by p.business_id, p.id
    having p.balance_cents <> coalesce(sum(e.amount_cents), 0) or p.balance_cents <> coalesce(sum(e.open_cents), 0)`);
  expect(astray).toEqual([]);
});

const today = () => dayOf(server.now());
const fieldError = (field, code) => ({ code: 'invalid_input', errors: [{ field, code }] });

async function setUp() {
  const shop = await createTestShop(server);
  const { admin, accountant } = shop;
  const reversal = (payment, more = {}) => ({ id: randomUUID(), paymentId: payment.id, reason: 'Error', ...more });
  return {
    shop,
    account: accountOf(shop, await shop.addCustomer()),
    reversal,
    reverse: (payment, more = {}) => accountant.call(commands.reversePayment, reversal(payment, more)),
    balanceOf: async ({ id }) => (await admin.call(queries.getDocument, { id })).balance,
    expectedIn: async ({ id }) => expectedInShift(await admin.call(queries.getShift, { id })),
  };
}

describe('a payment', () => {
  test('of 1,770 settles invoices of 1,180 and 590, and each shows its own part', async () => {
    const { shop, account, balanceOf } = await setUp();
    const invoices = [await account.sell('1180'), await account.sell('590')];
    const payment = await account.pay('1770', { reference: 'BHD 4471' });
    expect(payment).toMatchObject({ number: 'RI-000001', day: today(), advance: '0.00', balanceAfter: '0.00' });
    for (const invoice of invoices) {
      expect(await balanceOf(invoice)).toBe('0.00');
      const { items } = await shop.seller.call(queries.listSettlements, { id: invoice.id });
      expect(items).toMatchObject([{ recordId: payment.id, label: 'RI-000001', part: invoice.total }]);
    }
    expect((await shop.accountant.call(queries.listPayments, { search: 'bhd' })).items).toMatchObject([
      { id: payment.id },
    ]);
  });

  test('goes to the oldest documents, or to those chosen, and the rest is an advance', async () => {
    const { account } = await setUp();
    const [first, second, third] = [await account.sell('100'), await account.sell('200'), await account.sell('300')];
    expect((await account.pay('150')).parts).toMatchObject([
      { entryId: first.id, amount: '100.00', left: '0.00' },
      { entryId: second.id, amount: '50.00', left: '150.00' },
    ]);
    const chosen = await account.pay('325.50', { allocations: [{ entryId: third.id, amount: '300' }] });
    expect(chosen).toMatchObject({ number: 'RI-000002', advance: '25.50', balanceAfter: '124.50' });
    expect(await account.read()).toMatchObject({
      ageing: { current: '150.00', credit: '25.50', balance: '124.50' },
      charges: [{ id: second.id, open: '150.00' }],
      credits: [{ id: chosen.id, open: '-25.50' }],
    });
  });

  test('of 113,000 with 5,000 withheld settles an invoice of 118,000', async () => {
    const { shop, account, balanceOf } = await setUp();
    const invoice = await account.sell('118000');
    const allocations = [{ entryId: invoice.id, amount: '113000', isrWithheld: '5000' }];
    const payment = await account.pay('113000', { allocations });
    expect(payment).toMatchObject({ amount: '113000.00', withheld: '5000.00', balanceAfter: '0.00' });
    expect(await balanceOf(invoice)).toBe('0.00');
    expect((await shop.accountant.call(queries.listSettlements, { id: invoice.id })).items).toMatchObject([
      { kind: 'payment', recordId: payment.id, part: '113000.00' },
      { kind: 'withholding', recordId: payment.id, part: '5000.00' },
    ]);
  });

  test("withholds no more ITBIS than the document's, over all payments that stand", async () => {
    const { shop, account, reverse } = await setUp();
    const invoice = await account.sell('1180');
    const withholding = (itbisWithheld) => ({ allocations: [{ entryId: invoice.id, amount: '0', itbisWithheld }] });
    const first = await account.pay('0', { method: 'cash', ...withholding('100') });
    expect(
      await shop.accountant.refusal(commands.recordPayment, account.payment('0', withholding('80.01'))),
    ).toMatchObject(fieldError('allocations.0.itbisWithheld', 'over_itbis'));
    await reverse(first);
    expect((await account.pay('0', withholding('180'))).balanceAfter).toBe('1000.00');
  });

  test('that is wrong names its field, changes nothing and uses no number', async () => {
    const { shop, account } = await setUp();
    const other = await accountOf(shop, await shop.addCustomer({ name: 'Otro' })).sell('50');
    const { id: entryId } = await account.sell('100');
    const cases = [
      ['0', {}, 'amount', 'not_positive'],
      ['10', { day: addDays(today(), 1) }, 'day', 'after_today'],
      ['10', { partyId: randomUUID() }, 'partyId', 'not_found'],
      ['10', { allocations: [{ entryId: other.id, amount: '10' }] }, 'allocations.0.entryId', 'nothing_open'],
      ['200', { allocations: [{ entryId, amount: '100.01' }] }, 'allocations.0.amount', 'over_open'],
      ['10', { allocations: [{ entryId, amount: '10.01' }] }, 'amount', 'under_allocations'],
      ['10', { allocations: Array(2).fill({ entryId, amount: '5' }) }, 'allocations', 'duplicate'],
      [
        '10',
        { day: '2020-01-01', allocations: [{ entryId, amount: '10' }] },
        'allocations.0.entryId',
        'paid_before_issue',
      ],
    ];
    for (const [amount, more, field, code] of cases) {
      const problem = await shop.accountant.refusal(commands.recordPayment, account.payment(amount, more));
      expect(problem).toMatchObject(fieldError(field, code));
    }
    const cash = account.payment('10', { method: 'cash' });
    expect(await shop.accountant.refusal(commands.recordPayment, cash)).toMatchObject({ code: 'shift_required' });
    expect(await account.pay('10')).toMatchObject({ number: 'RI-000001', balanceAfter: '90.00' });
  });

  test('counts once when sent twice, and two at once cannot both pay a document', async () => {
    const { shop, account } = await setUp();
    const { id: entryId } = await account.sell('100');
    const [one, two] = [0, 1].map(() => account.payment('100', { allocations: [{ entryId, amount: '100' }] }));
    const send = async (input) => (await shop.accountant.send(commands.recordPayment, input)).status;
    const statuses = await Promise.all([send(one), send(two)]);
    expect([...statuses].sort()).toEqual([200, 422]);
    expect([await send(one), await send(two)]).toEqual(statuses);
    expect((await account.read()).ageing.balance).toBe('0.00');
  });

  test('cannot be changed or deleted, even by the owner of the tables', async () => {
    for (const table of ['party_payments', 'party_payment_parts']) {
      await expect(server.sql(`update ${table} set amount_cents = 1`)).rejects.toThrow();
      await expect(server.sql(`delete from ${table}`)).rejects.toThrow();
    }
  });
});

describe('at the till', () => {
  test('an old debt of 300 collected in cash is expected in the drawer, and is no sale', async () => {
    const { shop, account, expectedIn } = await setUp();
    await account.sell('300');
    const shift = await shop.openShift(shop.cashier, '1000');
    expect(await account.pay('300', { method: 'cash' }, shop.cashier)).toMatchObject({ shiftId: shift.id });
    expect(await expectedIn(shift)).toEqual({ cash: 130_000, card: 0, transfer: 0 });
    expect((await shop.cashier.call(queries.getShift, { id: shift.id })).totals).toMatchObject({
      salesCount: 0,
      sales: '0.00',
    });
  });

  test('a cashier needs their shift for any method, and neither withholds nor back-dates', async () => {
    const { shop, account } = await setUp();
    const { id: entryId } = await account.sell('1180');
    const refusal = async (more) =>
      (await shop.cashier.refusal(commands.recordPayment, account.payment('10', more))).code;
    expect(await refusal({ method: 'card' })).toBe('shift_required');
    await shop.openShift();
    expect(await refusal({ day: addDays(today(), -1) })).toBe('forbidden');
    expect(await refusal({ allocations: [{ entryId, amount: '10', itbisWithheld: '1' }] })).toBe('forbidden');
  });
});

describe('credit in favour', () => {
  test('is applied to the oldest documents or to those chosen, and no further than it goes', async () => {
    const { shop, account, balanceOf } = await setUp();
    const application = (allocations?) => ({ id: randomUUID(), partyId: account.id, allocations });
    await account.pay('70');
    await account.pay('80');
    expect((await shop.accountant.refusal(commands.applyCredit, application())).code).toBe('nothing_to_apply');
    const [first, second] = [await account.sell('100'), await account.sell('200')];
    const toSecond = (amount) => application([{ entryId: second.id, amount }]);
    expect(await shop.accountant.refusal(commands.applyCredit, toSecond('150.01'))).toMatchObject({
      code: 'not_enough_credit',
      available: '150.00',
    });
    await shop.accountant.call(commands.applyCredit, toSecond('30'));
    expect(await shop.accountant.call(commands.applyCredit, application())).toEqual({ applied: '120.00' });
    expect([await balanceOf(first), await balanceOf(second)]).toEqual(['0.00', '150.00']);
    expect((await account.read()).credits).toEqual([]);
  });

  test('is given back out of a drawer, and that too can be reversed', async () => {
    const { shop, account, expectedIn, reverse } = await setUp();
    const shift = await shop.openShift(shop.cashier, '400');
    await account.pay('500');
    const refund = (amount) => account.payment(amount, { method: 'cash', shiftId: shift.id });
    expect((await shop.accountant.refusal(commands.refundCredit, refund('500.01'))).code).toBe('not_enough_credit');
    expect((await shop.accountant.refusal(commands.refundCredit, refund('500'))).code).toBe('not_enough_cash');
    const given = await shop.accountant.call(commands.refundCredit, refund('150'));
    expect(given).toMatchObject({ kind: 'refund', number: 'RE-000001', balanceAfter: '-350.00' });
    expect((await expectedIn(shift)).cash).toBe(25_000);
    await reverse(given);
    expect((await expectedIn(shift)).cash).toBe(40_000);
    expect(await account.read()).toMatchObject({ charges: [], credits: [{ open: '-500.00' }] });
  });
});

describe('a sale paid with credit in favour', () => {
  const paidWith = (...tenders) => ({ payments: tenders.map(([method, amount]) => ({ method, amount })) });

  test('settles against the oldest credits, leaves no cash, and is "other forms" to DGII', async () => {
    const { shop, account, expectedIn } = await setUp();
    await shop.authorize();
    const product = await shop.addProduct({ price: '500' });
    const [first, second] = [await account.pay('200'), await account.pay('300')];
    const shift = await shop.openShift();
    const sale = await shop.cashier.call(commands.issueInvoice, {
      id: randomUUID(),
      customerId: account.id,
      lines: [{ productId: product.id, qty: '1' }],
      ...paidWith(['storeCredit', '450'], ['cash', '200']),
    });
    expect(sale).toMatchObject({ total: '590.00', change: '60.00', balance: '0.00', dueOn: null });
    expect((await shop.admin.call(queries.listSettlements, { id: sale.id })).items).toMatchObject([
      { id: first.id, part: '200.00' },
      { id: second.id, part: '250.00' },
    ]);
    expect(await account.read()).toMatchObject({ charges: [], ageing: { balance: '-50.00' } });
    expect((await expectedIn(shift)).cash).toBe(114_000);
    const xml = String(await shop.admin.call(queries.getDocumentXml, { id: sale.id }));
    expect(xml).toContain('<TipoPago>1</TipoPago>');
    expect(xml).toContain('<FormaPago>8</FormaPago><MontoPago>450.00</MontoPago>');
    await server.running.outbox.flush();
    expect((await shop.admin.call(queries.getDocument, { id: sale.id })).fiscalStatus).toBe('accepted');
  });

  test('spends no more than there is, and not again as room under the credit limit', async () => {
    const shop = await createTestShop(server);
    const account = accountOf(shop, await shop.addCustomer({ creditLimit: '100' }));
    await account.pay('900');
    const refusal = (...tenders) =>
      shop.seller.refusal(commands.issueInvoice, freeTextSale({ customerId: account.id, ...paidWith(...tenders) }));
    expect(await refusal(['storeCredit', '1062'])).toMatchObject({ code: 'not_enough_credit', available: '900.00' });
    expect(await refusal(['storeCredit', '900'], ['credit', '162'])).toMatchObject({
      code: 'credit_limit_exceeded',
      available: '100.00',
    });
    const sale = await account.sell('1000', paidWith(['storeCredit', '900'], ['credit', '100']));
    expect((await account.read()).charges).toMatchObject([{ id: sale.id, amount: '1000.00', open: '100.00' }]);
  });

  test('offline, when some was spent meanwhile, is stored, left as debt and flagged', async () => {
    const { shop, account, balanceOf } = await setUp();
    const phone = await shop.seller.onPhone();
    await account.pay('1062');
    await account.sell('1000', paidWith(['storeCredit', '1000']));
    const input = freeTextSale({ customerId: account.id, ...paidWith(['storeCredit', '1062']) });
    const completedOfflineAt = server.now().toISOString();
    await phone.call(push, { commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt }] });
    expect(await balanceOf(input)).toBe('1000.00');
    expect(await account.read()).toMatchObject({ charges: [{ id: input.id, open: '1000.00' }], credits: [] });
    expect((await shop.admin.call(queries.listReviewFlags, { status: 'open' })).items).toMatchObject([
      { document: { id: input.id }, problems: [{ code: 'not_enough_credit', available: '62.00' }] },
    ]);
  });
});

describe('a reversal', () => {
  test('reopens the debts, undoes the withholding and takes the cash out, once', async () => {
    const { shop, account, balanceOf, expectedIn, reverse, reversal } = await setUp();
    const invoice = await account.sell('1180');
    const shift = await shop.openShift();
    const allocations = [{ entryId: invoice.id, amount: '1126', itbisWithheld: '54' }];
    const payment = await account.pay('1200', { method: 'cash', shiftId: shift.id, allocations });
    const undone = await reverse(payment);
    expect(undone).toMatchObject({ number: 'AN-000001', reverses: { id: payment.id }, balanceAfter: '1180.00' });
    expect(await balanceOf(invoice)).toBe('1180.00');
    expect(await account.read()).toMatchObject({ charges: [{ taxes: { itbisWithheld: '0.00' } }], credits: [] });
    expect((await shop.accountant.call(queries.listSettlements, { id: invoice.id })).items).toEqual([]);
    expect((await expectedIn(shift)).cash).toBe(100_000);
    expect(await shop.cashier.call(queries.getPayment, { id: payment.id })).toEqual({
      ...payment,
      reversedBy: { id: undone.id, number: 'AN-000001' },
    });
    expect(await shop.admin.refusal(commands.reversePayment, reversal(payment))).toMatchObject({
      code: 'already_reversed',
      number: 'AN-000001',
    });
    expect((await shop.admin.refusal(commands.reversePayment, reversal(undone))).code).toBe('reversal_is_final');
  });

  test('of an advance reopens what the advance has paid since, and what was given back of it', async () => {
    const { shop, account, reverse } = await setUp();
    const advance = await account.pay('500');
    const invoice = await account.sell('200');
    await shop.accountant.call(commands.applyCredit, { id: randomUUID(), partyId: account.id });
    const refund = await shop.accountant.call(commands.refundCredit, account.payment('100'));
    await reverse(advance);
    expect(await account.read()).toMatchObject({
      charges: [
        { id: invoice.id, open: '200.00' },
        { id: refund.id, open: '100.00' },
      ],
      credits: [],
    });
  });

  test('leaves a closed shift as it was: cash needs an open one, and a card none', async () => {
    const { shop, account, expectedIn, reverse, reversal } = await setUp();
    const shift = await shop.openShift();
    const [cash, card, early] = [
      await account.pay('300', { method: 'cash' }, shop.cashier),
      await account.pay('200', { method: 'card' }, shop.cashier),
      await account.pay('50', { method: 'card' }, shop.cashier),
    ];
    await reverse(early);
    await shop.cashier.call(commands.closeShift, {
      id: shift.id,
      counted: { cash: '1300', card: '200', transfer: '0' },
    });
    expect((await reverse(card)).shiftId).toBeNull();
    expect((await shop.accountant.refusal(commands.reversePayment, reversal(cash))).code).toBe('shift_required');
    const next = await shop.openShift();
    await reverse(cash, { shiftId: next.id });
    expect(await expectedIn(shift)).toEqual({ cash: 130_000, card: 20_000, transfer: 0 });
    expect((await expectedIn(next)).cash).toBe(70_000);
  });
});

describe('suppliers', () => {
  async function withPurchase() {
    const made = await setUp();
    const { accountant } = made.shop;
    const supplier = await accountant.call(commands.saveSupplier, {
      id: randomUUID(),
      name: 'Ana Peña',
      taxId: '00199999996',
    });
    const purchase = await accountant.call(commands.recordPurchase, {
      id: randomUUID(),
      supplierId: supplier.id,
      ncf: 'E310000000012',
      day: addDays(today(), -25),
      expenseCode: '02',
      services: '10000',
      tax: '1800',
    });
    return { ...made, account: accountOf(made.shop, supplier), purchase };
  }

  test('are paid less what we withhold, with the type of ISR that the 606 needs', async () => {
    const { shop, account, purchase } = await withPurchase();
    expect((await account.read()).charges).toMatchObject([{ taxes: { net: '10000.00', itbis: '1800.00' } }]);
    const part = { entryId: purchase.id, amount: '8500', itbisWithheld: '1800', isrWithheld: '1500' };
    const untyped = account.payment('8500', { allocations: [part] });
    expect(await shop.accountant.refusal(commands.recordPayment, untyped)).toMatchObject(
      fieldError('allocations.0.isrType', 'required'),
    );
    const day = addDays(today(), -2);
    expect(await account.pay('8500', { day, allocations: [{ ...part, isrType: '02' }] })).toMatchObject({
      number: 'PG-000001',
      day,
      parts: [{ itbisWithheld: '1800.00', isrWithheld: '1500.00', isrType: '02', left: '0.00' }],
      balanceAfter: '0.00',
    });
  });

  test('are paid out of a drawer, and stay hidden from cashiers and sellers', async () => {
    const { shop, account, purchase, expectedIn, reverse } = await withPurchase();
    const shift = await shop.openShift();
    const payment = await account.pay('600', { method: 'cash', shiftId: shift.id });
    expect((await expectedIn(shift)).cash).toBe(40_000);
    expect(await shop.cashier.refusal(commands.recordPayment, account.payment('1'))).toMatchObject(
      fieldError('partyId', 'not_found'),
    );
    expect((await shop.cashier.refusal(queries.getPayment, { id: payment.id })).code).toBe('not_found');
    for (const query of [queries.getAccount, queries.listAccountMoves, queries.getStatementPdf]) {
      expect((await shop.seller.refusal(query, { id: account.id })).code).toBe('not_found');
    }
    expect((await shop.seller.call(queries.listSettlements, { id: purchase.id })).items).toEqual([]);
    await reverse(payment);
    expect((await expectedIn(shift)).cash).toBe(100_000);
    expect((await shop.accountant.call(queries.getBalanceTotals)).supplier.balance).toBe('11800.00');
  });
});

describe('accounts', () => {
  test('are listed by age, and a search also finds those with nothing open', async () => {
    const { shop, account } = await setUp();
    await account.sell('100', { dueOn: today() });
    await account.sell('200', { dueOn: addDays(today(), 2) });
    await accountOf(shop, await shop.addCustomer({ name: 'Berta' })).pay('40');
    await shop.addCustomer({ name: 'Álvaro' });
    server.advance(2 * DAY_MS);
    const list = async (input) => (await shop.accountant.call(queries.listBalances, input)).items;
    expect(await list({})).toMatchObject([
      { party: { name: 'Berta' }, ageing: { credit: '40.00', balance: '-40.00' } },
      { party: { id: account.id }, ageing: { current: '200.00', to30: '100.00', balance: '300.00' } },
    ]);
    expect(await list({ only: 'overdue' })).toMatchObject([{ party: { id: account.id } }]);
    expect(await list({ only: 'credit' })).toMatchObject([{ party: { name: 'Berta' } }]);
    expect(await list({ search: 'alvaro' })).toMatchObject([{ ageing: { balance: '0.00' } }]);
    expect(await list({ partyKind: 'supplier' })).toEqual([]);
    expect(await shop.accountant.call(queries.getBalanceTotals)).toMatchObject({
      customer: { overdue: '100.00', credit: '40.00', balance: '260.00' },
      supplier: { balance: '0.00' },
    });
  });

  test('keep a running balance by day across pages, in a search and in a statement', async () => {
    const { shop, account } = await setUp();
    await account.sell('1000');
    for (let count = 0; count < 50; count++) await account.pay('1');
    await account.pay('7', { day: addDays(today(), -10) });
    const moves = (input) => shop.seller.call(queries.listAccountMoves, { id: account.id, ...input });
    const first = await moves({});
    expect([first.items[0].balanceAfter, first.items[49].balanceAfter]).toEqual(['943.00', '992.00']);
    expect(await moves({ after: first.next })).toMatchObject({
      items: [{ balanceAfter: '993.00' }, { balanceAfter: '-7.00' }],
      next: null,
    });
    expect((await moves({ search: 'ri-000002' })).items).toMatchObject([{ balanceAfter: '991.00' }]);
    const statement = await shop.seller.call(queries.getStatement, { id: account.id, from: today() });
    expect(statement).toMatchObject({ balanceBefore: '-7.00', charges: [{ open: '950.00' }] });
    expect(statement.moves.map(({ balanceAfter }) => balanceAfter)).toEqual(
      Array.from({ length: 51 }, (_, index) => `${993 - index}.00`),
    );
  });

  test.skipIf(lacks('pdftotext'))('send their statement and receipts by e-mail, as the routes print them', async () => {
    const { shop, account } = await setUp();
    await account.sell('1180');
    const payment = await account.pay('180');
    const papers = [
      [commands.emailStatement, 'partyId', queries.getStatementPdf, account.id, /Saldo\s+RD\$1,000\.00/],
      [commands.emailPayment, 'paymentId', queries.getPaymentPdf, payment.id, /Total recibido\s+RD\$180\.00/],
    ];
    for (const [send, key, print, id, words] of papers) {
      const email = await shop.accountant.call(send, { id: randomUUID(), [key]: id, to: 'pagos@example.com' });
      const status = async () => (await shop.accountant.call(queries.listAccountEmails, { id })).items[0].status;
      await expect.poll(status, { timeout: 60_000 }).toBe('saved');
      const folder = join(server.settings.dataDir, 'outbox');
      const name = (await readdir(folder)).find((file) => file.includes(email.id));
      const { attachments } = await PostalMime.parse(await readFile(join(folder, name)));
      const pdf = await shop.accountant.call(print, { id });
      expect(pdf.equals(Buffer.from(attachments[0].content))).toBe(true);
      expect(pdfText(pdf)).toMatch(words);
    }
  });
});
