import { randomUUID } from 'node:crypto';
import { commands, push, queries } from '@pos/core';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { freeTextSale, startTestServer } from '../../testing';
import { bookkeeperOf, item, paid } from '../../testing/filings';
import { copySale } from '../../testing/sales-history';
import { closeMonth } from './close';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const CEDULA = '00199999996';
const columns = (line, ...numbers) => numbers.map((number) => line.split('|')[number - 1]);
const withholding = (purchase, amount = '8500') => ({
  allocations: [{ entryId: purchase.id, amount, itbisWithheld: '1800', isrWithheld: '1500', isrType: '02' }],
});
const FEES = { expenseCode: '02', services: '10000', tax: '1800' };
const findingsOf = async (shop, month) =>
  Object.fromEntries((await shop.standing(month)).findings.map(({ name, count }) => [name, count]));

describe('the 606', () => {
  test("the example of the layout's description, from entered purchases", async () => {
    const shop = await bookkeeperOf(server, '2026-11-20', { rnc: '101000007' });
    await shop.authorize([]);
    await shop.addRange({ ecfType: 'E43', next: 3, expiresOn: '2048-12-31' });
    const person = await shop.addSupplier({ name: 'Ramón Peña', taxId: CEDULA });
    const restaurant = await shop.addSupplier({ name: 'El Conuco', taxId: '199999029' });
    const fee = await shop.buy({ ...FEES, supplierId: person.id, ncf: 'E310000000012' });
    await shop.on('2026-12-03');
    const stock = await shop.buy({ ncf: 'E310000000101' });
    await shop.on('2026-12-10');
    await shop.credit(stock, { ncf: 'E340000000007', goods: '1000', tax: '180' });
    await shop.on('2026-12-15');
    await shop.pay(person, '8500', withholding(fee));
    await shop.on('2026-12-18');
    await shop.buy({
      ...{ supplierId: restaurant.id, ncf: 'E310000004410', expenseCode: '05' },
      ...{ services: '1000', tax: '180', tip: '100', payment: { method: 'card' } },
    });
    await shop.on('2026-12-22');
    const { id: shiftId } = await shop.openShift();
    const minor = { supplierId: null, ncf: null, ecf: { type: 'E43' }, expenseCode: '02', services: '300' };
    await shop.buy({ ...minor, payment: { method: 'cash', shiftId } });

    expect(await shop.file(606, '2026-12')).toBe(
      [
        '606|101000007|202612|5',
        '199999012|1|09|E310000000101||20261203|||10000.00|10000.00|1800.00||||1800.00||||||||04',
        '199999012|1|09|E340000000007|E310000000101|20261210|||1000.00|1000.00|180.00||||180.00||||||||04',
        '00199999996|2|02|E310000000012||20261120|20261215|10000.00||10000.00|1800.00|1800.00|||1800.00||02|1500.00|||||02',
        '199999029|1|05|E310000004410||20261218|20261218|1000.00||1000.00|180.00||||180.00|||||||100.00|03',
        '101000007|1|02|E430000000003||20261222|20261222|300.00||300.00|0.00||||0.00||||||||01',
      ].join('\r\n'),
    );
    // The fee's ITBIS is November's credit. December has 1,800 − 180 + 180.
    expect(await shop.lines(606, '2026-11')).toEqual([
      '00199999996|2|02|E310000000012||20261120||10000.00||10000.00|1800.00||||1800.00||||||||04',
    ]);
    expect(await shop.itbis('2026-11')).toMatchObject({ credit: '1800.00', inFavour: '1800.00', payable: '0.00' });
    expect(await shop.itbis('2026-12')).toMatchObject({ credit: '1800.00', payable: '1800.00' });
  });

  test('how each purchase was paid by the end of its month', async () => {
    const shop = await bookkeeperOf(server, '2026-11-20');
    const { supplier, accountant } = shop;
    const part = ({ id }, amount) => ({ entryId: id, amount });
    const later = await shop.buy({ ncf: ' b0100000123 ' });
    const [first, second] = [
      await shop.buy({ goods: '1000', tax: '180' }),
      await shop.buy({ goods: '500', tax: '90' }),
    ];
    const [half, returned, bounced, retyped] = [await shop.buy(), await shop.buy(), await shop.buy(), await shop.buy()];
    const line = (description, kind, unitCost) => ({ description, kind, qty: '1', unitCost, tax: 'exempt' });
    await shop.buy({ lines: [line('Fundas', 'goods', '500'), line('Flete', 'service', '200')] });
    const other = await shop.addSupplier({ taxId: '199999029' });
    await shop.buy({ supplierId: other.id, ncf: later.ncf });
    await shop.on('2026-11-25');
    await shop.pay(supplier, '1770', { allocations: [part(first, '1180'), part(second, '590')] });
    await shop.pay(supplier, '5000', { allocations: [part(half, '5000')] });
    await shop.credit(returned, { goods: '10000', tax: '1800' });
    const cheque = await shop.pay(supplier, '11800', { allocations: [part(bounced, '11800')] });
    const mistyped = await shop.pay(supplier, '11800', { allocations: [part(retyped, '11800')] });
    const november = await shop.lines(606, '2026-11');
    expect(november.map((row) => columns(row, 7, 8, 9, 23).join(' '))).toEqual([
      '  10000.00 04',
      '20261125  1000.00 02',
      '20261125  500.00 02',
      '20261125  10000.00 07',
      '  10000.00 06',
      '20261125  10000.00 02',
      '20261125  10000.00 02',
      ' 200.00 500.00 04',
      '  10000.00 04',
      '  10000.00 04',
    ]);
    expect(columns(november[0], 4)).toEqual(['B0100000123']);

    await shop.on('2026-12-15');
    await shop.pay(supplier, '11800', { allocations: [part(later, '11800')] });
    await accountant.call(commands.reversePayment, shop.reversal(cheque));
    await shop.pay(supplier, '11800', { method: 'card', allocations: [part(bounced, '11800')] });
    expect(await shop.lines(606, '2026-11')).toEqual(november);
    expect(await shop.file(606, '2026-12')).toBe(`606|${shop.profile.rnc}|202612|0`);

    await accountant.call(commands.reversePayment, shop.reversal(mistyped));
    await shop.pay(supplier, '11800', { method: 'card', day: '2026-11-26', allocations: [part(retyped, '11800')] });
    expect(columns((await shop.lines(606, '2026-11'))[6], 7, 23)).toEqual(['20261126', '03']);
  });

  test('a withholding is on one line of its month, and counts once if it is reversed and made again', async () => {
    const shop = await bookkeeperOf(server, '2026-12-03');
    const fee = await shop.buy(FEES);
    await shop.on('2026-12-20');
    const wrong = await shop.pay(shop.supplier, '8500', withholding(fee));
    const withheldIn = async (month) =>
      (await shop.lines(606, month)).map((row) => columns(row, 6, 7, 12, 18).join(' '));
    expect(await withheldIn('2026-12')).toEqual(['20261203 20261220 1800.00 1500.00']);
    await shop.on('2027-01-04');
    await shop.accountant.call(commands.reversePayment, shop.reversal(wrong));
    await shop.pay(shop.supplier, '8500', withholding(fee));
    expect(await withheldIn('2026-12')).toEqual(['20261203   ']);
    expect(await withheldIn('2027-01')).toEqual(['20261203 20270104 1800.00 1500.00']);
    expect(await shop.itbis('2027-01')).toMatchObject({ credit: '0.00', payable: '1800.00' });
  });

  test('our own e-CF is left out while rejected, and stays in its month when a later one annuls it', async () => {
    const shop = await bookkeeperOf(server, '2026-11-25');
    await shop.authorize(['E41', 'E34']);
    const person = await shop.addSupplier({ taxId: CEDULA });
    const issue = () =>
      shop.buy({ ...FEES, supplierId: person.id, ncf: null, ecf: { type: 'E41', isrPercent: '15', isrType: '02' } });
    const [valid, rejected] = [await issue(), await shop.rejected(issue)];
    await shop.on('2026-12-02');
    const november = await shop.lines(606, '2026-11');
    expect(november.map((row) => columns(row, 4)[0])).toEqual([valid.ncf]);
    expect(await shop.entries('ecfRejected', { month: '2026-11' })).toMatchObject([
      { id: rejected.id, kind: 'purchase' },
    ]);
    const closing = await shop.close('2026-11');
    await shop.void(valid);
    await shop.void(rejected);
    expect(await shop.standing('2026-11')).toMatchObject({ status: 'closed' });
    await shop.admin.call(commands.reopenMonth, { id: closing.id, reason: 'Revisión' });
    expect(await shop.lines(606, '2026-11')).toEqual(november);
    expect(await shop.lines(606, '2026-12')).toEqual([
      '00199999996|2|02|E340000000001|E410000000001|20261202||10000.00||10000.00|1800.00||||1800.00||||||||04',
    ]);
    expect(await shop.itbis('2026-12')).toMatchObject({ credit: '-1800.00', due: '1800.00' });
  });
});

test('the check finds what DGII would refuse, and what is unbilled', async () => {
  const shop = await bookkeeperOf(server, '2026-12-03');
  const person = await shop.addSupplier({ taxId: CEDULA });
  const { id: shiftId } = await shop.openShift(shop.cashier, '100000');
  const unwithheld = await shop.buy({ ...FEES, supplierId: person.id, payment: { method: 'transfer' } });
  await shop.buy({ supplierId: person.id, ncf: 'B1100000001' });
  await shop.buy({ goods: '50000', tax: '9000', payment: { method: 'cash', shiftId } });
  const suspended = await shop.addSupplier({ taxId: '199999038', taxIdConfirmed: true });
  await shop.buy({ supplierId: suspended.id });
  await server.sql(
    "insert into taxpayers values ('199999038', 'x', null, 'SUSPENDIDO', '2026-12-01'), ($1, 'x', null, 'ACTIVO', '2026-12-01')",
    [CEDULA],
  );
  const delivery = { id: randomUUID(), type: 'delivery', buyer: { name: 'Obra' }, lines: [item('100')] };
  await shop.admin.call(commands.saveDocument, delivery);
  expect(await findingsOf(shop, '2026-12')).toEqual({
    ...{ itbisNotWithheld: 1, informalIsRegistered: 1, supplierInactive: 1 },
    ...{ unbilledDeliveries: 1, cashOverLimit: 1, taxIdFailsCheck: 1 },
  });
  await server.sql('delete from taxpayers');
  expect(await shop.entries('itbisNotWithheld', { month: '2026-12' })).toMatchObject([{ id: unwithheld.id }]);
  expect(await shop.entries('unbilledDeliveries', { month: '2026-12' })).toMatchObject([
    { id: delivery.id, kind: 'document', label: 'CON-000001', tax: '18.00' },
  ]);
  expect(await shop.standing('2026-11')).toMatchObject({ findings: [], records: { 606: 0, 607: 0, 608: 0 } });
});

test('a sale with no number yet, and a note behind a rejected invoice, are in no file and still count', async () => {
  const shop = await bookkeeperOf(server, '2026-12-03');
  await shop.authorize(['E32', 'E34']);
  const phone = await shop.admin.onPhone();
  await shop.rejected(async () => shop.takeBack(await shop.sell()));
  const input = freeTextSale({ ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora' } });
  const completedOfflineAt = server.now().toISOString();
  await phone.call(push, { commands: [{ id: input.id, name: 'issueInvoice', input, completedOfflineAt }] });
  expect(await shop.lines(607, '2026-12')).toEqual([]);
  expect(await shop.itbis('2026-12')).toMatchObject({
    charged: '243.00',
    figures: { rejected: { count: 2, tax: '81.00' }, unnumbered: { count: 1, tax: '162.00' } },
  });
  expect(await findingsOf(shop, '2026-12')).toEqual({ ecfRejected: 2, ecfUnnumbered: 1 });
});

test('a rejected sale to an exempt buyer still lowers no credit by proration', async () => {
  const shop = await bookkeeperOf(server, '2026-12-03');
  await shop.authorize(['E44']);
  await shop.buy({ taxProrated: '1800' });
  const sale = { ecfType: 'E44', buyer: { taxId: '199999029', name: 'Zona Franca SRL' } };
  await shop.rejected(() => shop.sell({ ...sale, lines: [item('500', 'exempt')], payments: paid({ card: '500' }) }));
  expect(await shop.itbis('2026-12')).toMatchObject({
    credit: '1800.00',
    figures: { exemptByBuyer: { amount: '500.00' } },
  });
});

test('voided paper numbers make the 608, each once and none that is in use', async () => {
  const shop = await bookkeeperOf(server, '2026-10-07');
  await shop.authorize(['E32']);
  const { accountant } = shop;
  const entry = (ncf, more = {}) => ({ id: randomUUID(), ncf, day: '2026-10-07', reason: '04', ...more });
  const problemOf = async (...terms) =>
    (await accountant.refusal(commands.voidPaperNumbers, entry(...terms))).errors[0].code;
  await accountant.call(commands.voidPaperNumbers, entry(' b0100000006 '));
  await accountant.call(commands.voidPaperNumbers, entry('B0200000099', { lastNcf: 'B0200000100', reason: '10' }));
  const mistake = await accountant.call(commands.voidPaperNumbers, entry('B0200000007'));
  await accountant.call(commands.withdrawVoidedPaper, { id: mistake.id });
  await shop.sell({ paper: { ncf: 'B0200000007', issuedOn: '2026-10-07' } });
  expect(await shop.file(608, '2026-10')).toBe(
    `608|${shop.profile.rnc}|202610|3\r\nB0100000006|20261007|04\r\nB0200000099|20261007|10\r\nB0200000100|20261007|10`,
  );
  expect(await problemOf('B0200000100')).toBe('voided_already');
  expect(await problemOf('B0200000001', { lastNcf: 'B0200000010' })).toBe('voided_in_use');
  expect(await problemOf('E320000000001')).toBe('voided_ncf_format');
  expect(await problemOf('B0100000020', { lastNcf: 'B0200000021' })).toBe('voided_run');
  expect(await problemOf('B0100000020', { day: '2026-10-08' })).toBe('after_today');
  const used = await shop.sell({ paper: { ncf: 'B0200000099', issuedOn: '2026-10-07' } });
  expect(await shop.entries('voidedNumberUsed', { month: '2026-10' })).toMatchObject([{ id: used.id }]);

  await accountant.call(commands.voidPaperNumbers, entry('B0300000001', { lastNcf: 'B0300004996' }));
  expect(await shop.lines(608, '2026-10')).toHaveLength(4999);
  await accountant.call(commands.voidPaperNumbers, entry('B0400000001'));
  expect(await accountant.refusal(queries.get608, { month: '2026-10' })).toMatchObject({
    ...{ status: 422, code: 'too_many_records', format: '608', limit: 4999 },
  });
});

test('a month of more sales than a slice or a page holds gives each once', async () => {
  const shop = await bookkeeperOf(server, '2026-12-03');
  await shop.authorize(['E32']);
  await copySale(server, shop.id, (await shop.sell()).id, { count: 199, lastDay: '2026-12-28', days: 28 });
  expect(new Set(await shop.lines(607, '2026-12')).size).toBe(200);
  expect(new Set((await shop.entries('invoiced18', { month: '2026-12' })).map(({ id }) => id)).size).toBe(200);
  expect(await shop.itbis('2026-12')).toMatchObject({ charged: '32400.00' });
});

describe('closing a month', () => {
  test('it stops back-dated edits until an administrator reopens it, on record', async () => {
    const shop = await bookkeeperOf(server, '2026-11-20');
    const { accountant, admin, supplier } = shop;
    const [purchase, fee] = [await shop.buy(), await shop.buy(FEES)];
    const withheld = await shop.pay(supplier, '8500', withholding(fee));
    const cheque = await shop.pay(supplier, '100', { allocations: [] });
    const closeIt = () => accountant.refusal(commands.closeMonth, { id: randomUUID(), month: '2026-11' });
    expect(await closeIt()).toMatchObject({ code: 'month_not_over' });
    await shop.on('2026-12-05');
    const [file, itbis] = [await shop.file(606, '2026-11'), await shop.itbis('2026-11')];
    const closing = await shop.close('2026-11');
    const current = await shop.buy();

    const day = '2026-11-25';
    const edits = [
      [commands.recordPurchase, shop.input({ day })],
      [commands.correctPurchase, shop.correction(purchase, { day: '2026-12-01' })],
      [commands.correctPurchase, shop.correction(current, { day })],
      [commands.voidPurchase, shop.voiding(purchase)],
      [commands.recordSupplierNote, shop.noteInput(purchase, { day, goods: '10', tax: '0' })],
      [commands.recordPayment, { id: randomUUID(), partyId: supplier.id, method: 'card', amount: '10', day }],
      [commands.reversePayment, shop.reversal(withheld)],
      [commands.voidPaperNumbers, { id: randomUUID(), ncf: 'B0100000001', day, reason: '01' }],
      [commands.saveMonthCredits, { month: '2026-11', cardWithheld: '5' }],
      [commands.closeMonth, { id: randomUUID(), month: '2026-11' }],
    ];
    for (const [command, input] of edits) {
      expect(await admin.refusal(command, input)).toMatchObject({ code: 'month_closed', month: '2026-11' });
    }
    await accountant.call(commands.reversePayment, shop.reversal(cheque));
    await shop.credit(purchase, { goods: '10', tax: '0' });
    expect([await shop.file(606, '2026-11'), await shop.itbis('2026-11')]).toEqual([file, itbis]);
    expect(await shop.standing('2026-12')).toMatchObject({
      ...{ status: 'running', previousCreditFrom: 'closing', itbis: { previousCredit: '3600.00' } },
    });

    const reopening = { id: closing.id, reason: 'Faltó una factura' };
    await admin.call(commands.reopenMonth, reopening);
    expect(await admin.refusal(commands.reopenMonth, reopening)).toMatchObject({ code: 'month_not_closed' });
    await shop.buy({ day });
    await shop.close('2026-11');
    expect(await shop.standing('2026-11')).toMatchObject({
      ...{ status: 'closed', records: { 606: 3 } },
      closings: [
        { reopened: null },
        { closedBy: accountant.name, reopened: { by: admin.name, reason: reopening.reason } },
      ],
    });
    expect(await shop.file(606, '2026-11', { closingId: closing.id })).toBe(file);
  });

  test('a purchase that is entered while the month is being read stops the closing', async () => {
    const shop = await bookkeeperOf(server, '2026-12-05');
    const { prepare } = closeMonth;
    vi.spyOn(closeMonth, 'prepare').mockImplementationOnce(async (...terms) => {
      const reading = await prepare(...terms);
      await shop.buy({ day: '2026-11-25' });
      return reading;
    });
    await expect(shop.close('2026-11')).rejects.toThrow('month_changed');
    await shop.close('2026-11');
    expect(await shop.lines(606, '2026-11')).toHaveLength(1);
  });

  test('a late offline sale, a late paper and a reissue are accepted, and flag it; its files stay', async () => {
    const shop = await bookkeeperOf(server, '2026-11-30');
    await shop.authorize(['E31', 'E32']);
    const phone = await shop.admin.onPhone();
    await server.sql("update sessions set expires_at = '2049-01-01'");
    const customer = await shop.addCustomer({ taxId: '101000007' });
    const onCredit = await shop.sell({ customerId: customer.id, ecfType: 'E32', payments: paid({ credit: '1062' }) });
    const rejected = await shop.rejected(shop.sell);
    await shop.on('2026-12-03');
    await shop.close('2026-11');
    const [file, itbis] = [await shop.file(607, '2026-11'), await shop.itbis('2026-11')];
    await shop.pay(customer, '1062');
    await shop.upgrade(onCredit);
    await shop.deliver();
    expect(await shop.standing('2026-11')).toMatchObject({ status: 'closed' });

    const input = freeTextSale();
    const offline = { id: input.id, name: 'issueInvoice', input, completedOfflineAt: '2026-11-30T22:00:00.000Z' };
    await phone.call(push, { commands: [offline] });
    await shop.accountant.call(commands.reissueDocument, { id: rejected.id, encf: rejected.encf });
    const paper = await shop.sell({ paper: { ncf: 'B0200000001', issuedOn: '2026-11-30' } });
    const { status, closings } = await shop.standing('2026-11');
    expect(status).toBe('flagged');
    const changed = await shop.entries('changedSinceClosing', { month: '2026-11' });
    expect(changed.map(({ id }) => id)).toEqual([rejected.id, input.id, paper.id]);
    expect([await shop.file(607, '2026-11'), await shop.itbis('2026-11')]).toEqual([file, itbis]);

    await shop.admin.call(commands.reopenMonth, { id: closings[0].id, reason: 'Ventas tardías' });
    await shop.close('2026-11');
    expect((await shop.lines(607, '2026-11')).map((row) => columns(row, 1, 3, 6).join(' '))).toEqual([
      '101000007 E320000000001 20261130',
      ' E320000000004 20261130',
      ' E320000000003 20261130',
      ' B0200000001 20261130',
    ]);
    expect(await shop.standing('2026-11')).toMatchObject({ status: 'closed', itbis: { charged: '648.00' } });
    expect(await shop.lines(607, '2026-12')).toEqual([]);
  });
});

describe('what is easily lost between two months', () => {
  test('a withholding on an opening balance counts in the month of its payment, and the check names it', async () => {
    const shop = await bookkeeperOf(server, '2026-12-03');
    const [customer, { supplier }] = [await shop.addCustomer({ taxId: '101000007' }), shop];
    await server.sql(
      `with stamp as (select set_config('app.version', '1', true))
       insert into account_entries (business_id, id, party_id, party_kind, kind, label, day, due_on, amount_cents, open_cents)
       select business_id, id, id, kind, 'opening', '', '2026-12-03', '2026-12-03', 1180000, 1180000
       from stamp, parties where business_id = $1`,
      [shop.id],
    );
    const allocations = [{ entryId: customer.id, amount: '11260', itbisWithheld: '540' }];
    const collected = await shop.pay(customer, '11260', { allocations });
    await shop.accountant.call(
      commands.reversePayment,
      shop.reversal(await shop.pay(supplier, '8500', withholding(supplier))),
    );
    const payout = await shop.pay(supplier, '8500', withholding(supplier));
    expect(await shop.itbis('2026-12')).toMatchObject({
      ...{ charged: '0.00', inFavour: '540.00', payable: '1800.00' },
      figures: { sales: { count: 0 }, isrWithheldFromSuppliers: { tax: '1500.00' } },
    });
    expect(await shop.standing('2026-12')).toMatchObject({ records: { 606: 0, 607: 0 } });
    expect(await findingsOf(shop, '2026-12')).toEqual({ withheldOnOpeningBalance: 2 });
    expect(await shop.entries('withheldOnOpeningBalance', { month: '2026-12' })).toMatchObject([
      { id: payout.id, kind: 'payment', label: payout.number, tax: '1800.00' },
      { id: collected.id, kind: 'payment', tax: '540.00' },
    ]);
  });

  test("a correction of an open month's purchase cannot rewrite its note or its withholding in a closed one", async () => {
    const shop = await bookkeeperOf(server, '2026-11-20');
    const [stock, fee] = [await shop.buy(), await shop.buy(FEES)];
    await shop.on('2026-12-10');
    await shop.credit(stock, { goods: '1000', tax: '180' });
    await shop.pay(shop.supplier, '8500', withholding(fee));
    await shop.on('2027-01-04');
    await shop.close('2026-12');
    for (const input of [
      shop.correction(stock, { taxToCost: '1800' }),
      shop.correction(stock, { ncf: 'E310000000777' }),
      shop.correction(fee, { ...FEES, services: '10001' }),
    ]) {
      expect(await shop.admin.refusal(commands.correctPurchase, input)).toMatchObject({ month: '2026-12' });
    }
    await shop.correct(stock, { goods: '10001', tax: '1800' });
    await shop.correct(fee, { ...FEES, description: 'Honorarios' });
  });

  test('a closed month is flagged when the month before is closed with another credit than it took', async () => {
    const shop = await bookkeeperOf(server, '2026-11-20');
    const purchase = await shop.buy();
    await shop.on('2027-01-04');
    const november = await shop.close('2026-11');
    await shop.close('2026-12');
    await shop.admin.call(commands.reopenMonth, { id: november.id, reason: 'Factura repetida' });
    await shop.void(purchase);
    expect(await shop.standing('2026-12')).toMatchObject({ status: 'closed', previousCreditNow: null });
    await shop.close('2026-11');
    expect(await shop.standing('2026-12')).toMatchObject({
      ...{ status: 'flagged', previousCreditNow: '0.00', itbis: { previousCredit: '1800.00' } },
    });
    expect(await shop.accountant.call(queries.listFlaggedMonths, {})).toEqual({ months: ['2026-12'] });
  });

  test('a period takes what acquirers withheld in each of its whole months', async () => {
    const shop = await bookkeeperOf(server, '2026-12-20');
    for (const [month, cardWithheld] of Object.entries({ '2026-10': '1', '2026-11': '20', '2026-12': '300' })) {
      await shop.accountant.call(commands.saveMonthCredits, { month, cardWithheld });
    }
    const withheld = async (from, to) => (await shop.accountant.call(queries.getItbisReport, { from, to })).inFavour;
    expect([await withheld('2026-10-01', '2026-12-31'), await withheld('2026-10-02', '2026-12-30')]).toEqual([
      '321.00',
      '20.00',
    ]);
  });

  test('an E32 stands while its upgrade is rejected, and a later withholding is declared on the E31', async () => {
    const shop = await bookkeeperOf(server, '2026-11-20');
    await shop.authorize(['E31', 'E32']);
    const customer = await shop.addCustomer();
    const onCredit = await shop.sell({ customerId: customer.id, payments: paid({ credit: '1062' }) });
    const [refused, rejected] = [await shop.sell(), await shop.rejected(shop.sell)];
    await shop.rejected(() => shop.upgrade(refused));
    const receiptsOf = async (month, more) =>
      (await shop.lines(607, month, more)).map((row) => columns(row, 1, 3, 6, 10).join(' '));
    expect(await receiptsOf('2026-11')).toEqual([' E320000000001 20261120 ', ' E320000000002 20261120 ']);
    expect(await shop.itbis('2026-11')).toMatchObject({ charged: '486.00', figures: { rejected: { count: 1 } } });

    await shop.on('2026-12-03');
    await shop.close('2026-11');
    const reissued = await shop.accountant.call(commands.reissueDocument, { id: rejected.id, encf: rejected.encf });
    await shop.deliver();
    await shop.upgrade(reissued);
    await shop.upgrade(onCredit);
    expect(await shop.entries('changedSinceClosing', { month: '2026-11' })).toMatchObject([{ id: rejected.id }]);
    expect(await shop.accountant.call(queries.listFlaggedMonths, {})).toEqual({ months: ['2026-11'] });

    await shop.pay(customer, '1000', {
      allocations: [{ entryId: onCredit.id, amount: '1000', itbisWithheld: '48.60' }],
    });
    expect(await receiptsOf('2026-12', { consumers: 'summary' })).toEqual(['199999029 E310000000003 20261203 48.60']);
    expect(await shop.itbis('2026-12')).toMatchObject({ charged: '0.00', inFavour: '48.60' });
  });
});
