import { randomUUID } from 'node:crypto';
import { commands, FIGURE_NAMES, fromCents, queries, sumOf, toCents } from '@pos/core';
import { readLiteralSheets } from '@pos/sheets';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { bookkeeperOf, item, paid } from '../../testing/filings';

// Every expected line and figure here was worked out from DGII's layouts and the amounts below, not taken from the code.

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const file = (...lines) => lines.join('\r\n');
const shop = await bookkeeperOf(server, '2026-11-05', { rnc: '130000001', legalTip: true });
const { accountant, on, sell, buy } = shop;
const builder = await shop.addCustomer({ taxId: '101000007' });
const ministry = await shop.addCustomer({ name: 'Ministerio', taxId: '401506254' });
const neighbour = await shop.addCustomer({ name: 'Doña Ana' });
const mason = await shop.addSupplier({ name: 'Ramón Peña', taxId: '00199999996' });
const foreigner = await shop.addSupplier({ name: 'Cloud Tools LLC', foreignId: 'US-884411' });

const nonFiscal = await sell();
await on('2026-11-10');
await shop.authorize();
await shop.openShift(shop.admin);
const toBuilder = { ecfType: 'E31', customerId: builder.id };
const onCredit = await sell({ ...toBuilder, lines: [item('1000', '18', '10')], payments: paid({ credit: '11800' }) });
await on('2026-11-12');
const byCard = await sell({ payments: paid({ card: '1062' }) });
// Already December in UTC.
await on('2026-11-30', '23:30');
const lastOfNovember = await sell({ lines: [item('100')], payments: paid({ transfer: '118' }) });
await on('2026-12-02');
const november = { sales: await shop.file(607, '2026-11'), itbis: await shop.itbis('2026-11') };

await shop.upgrade(lastOfNovember);
await on('2026-12-03');
const mixed = await sell({ ...toBuilder, payments: paid({ transfer: '500', cash: '600' }) });
const stock = await buy({ ncf: 'E310000000101', goods: '10000', tax: '1800', taxProrated: '1000' });
await on('2026-12-04');
await sell({
  lines: [item('125', '16', '3'), item('200', 'exempt'), item('5.75')],
  payments: paid({ card: '641.79' }),
});
await on('2026-12-05');
await sell({ lines: [item('1000')], legalTip: true, payments: paid({ cash: '1280' }) });
await buy({
  ...{ ncf: 'B0100000123', expenseCode: '02', payment: { method: 'card' } },
  ...{ services: '2500', tax: '450', excise: '250', otherTaxes: '50' },
});
await on('2026-12-06');
const tourist = { foreignId: 'AB|12 345', name: 'John Smith' };
await sell({ buyer: tourist, lines: [item('250000')], payments: paid({ transfer: '295000' }) });
await on('2026-12-07');
const toState = await sell({
  ...{ ecfType: 'E45', customerId: ministry.id },
  ...{ lines: [item('20000')], payments: paid({ credit: '23600' }) },
});
await on('2026-12-08');
const freeZone = { taxId: '199999029', name: 'Zona Franca SRL' };
await sell({ ecfType: 'E44', buyer: freeZone, lines: [item('5000', 'exempt')], payments: paid({ transfer: '5000' }) });
const abroad = { name: 'Haiti Trading' };
await sell({ ecfType: 'E46', buyer: abroad, lines: [item('3000', '0')], payments: paid({ transfer: '3000' }) });
await on('2026-12-09');
await shop.takeBack(byCard);
await on('2026-12-10');
await shop.credit(stock, { ncf: 'E340000000007', goods: '1000', tax: '180' });
const own = { ncf: null, expenseCode: '02', payment: { method: 'transfer' } };
await buy({
  ...own,
  supplierId: mason.id,
  ecf: { type: 'E41', isrPercent: '15', isrType: '02' },
  services: '10000',
  tax: '1800',
});
await buy({
  ...own,
  supplierId: foreigner.id,
  ecf: { type: 'E47', isrPercent: '27', isrType: '03' },
  services: '5000',
});
// The 31st day.
await on('2026-12-11');
await shop.takeBack(onCredit);
await on('2026-12-12');
await accountant.call(commands.issueDebitNote, {
  ...{ id: randomUUID(), invoiceId: mixed.id, reason: 'Flete' },
  lines: [{ description: 'Flete', amount: '200', tax: '18' }],
});
await on('2026-12-14');
await buy({
  ncf: 'E310000000102',
  expenseCode: '06',
  goods: '1000',
  tax: '180',
  taxToCost: '180',
  payment: own.payment,
});
await buy({ ncf: 'E320000000500', goods: '700', tax: '126' });
await shop.void(await buy());
await on('2026-12-15');
await shop.pay(builder, '5000', { allocations: [{ entryId: onCredit.id, amount: '5000', itbisWithheld: '540' }] });
await on('2026-12-16');
await shop.rejected(() => sell({ ...toBuilder, lines: [item('2000')], payments: paid({ transfer: '2360' }) }));
await on('2026-12-17');
await shop.takeBack(nonFiscal);
await on('2026-12-18');
const upgraded = await sell({ lines: [item('300')], payments: paid({ card: '354' }) });
await on('2026-12-19');
await shop.upgrade(upgraded);
await on('2026-12-20');
await shop.pay(ministry, '22600', { allocations: [{ entryId: toState.id, amount: '22600', isrWithheld: '1000' }] });
await on('2026-12-21');
const paper = { ncf: 'B0200000077', issuedOn: '2026-12-20' };
await sell({ paper, lines: [item('400')], payments: paid({ cash: '472' }) });
await on('2026-12-22');
await shop.pay(neighbour, '300');
await sell({ customerId: neighbour.id, lines: [item('500')], payments: paid({ storeCredit: '300', card: '290' }) });
await on('2026-12-23');
server.simulator.setFaults({ down: '503' });
const stuck = await sell({ lines: [item('100')], payments: paid({ transfer: '118' }) });
await server.sql('update outbox set failures = 7 where document_id = $1', [stuck.id]);
await on('2027-01-04');
await shop.pay(builder, '5496');
await accountant.call(commands.saveMonthCredits, { month: '2026-12', cardWithheld: '25', previousCredit: '100' });

const DECEMBER_607 = [
  '101000007|1|E310000000003||01|20261203||900.00|162.00||||||||562.00|500.00|||||',
  '||E320000000003||01|20261204||580.75|61.04||||||||||641.79||||',
  '||E320000000004||01|20261205||1000.00|180.00|||||||100.00|1280.00||||||',
  'AB12345|3|E320000000005||01|20261206||250000.00|45000.00|||||||||295000.00|||||',
  '401506254|1|E450000000001||01|20261207|20261220|20000.00|3600.00|||1000.00||||||22600.00|||||1000.00',
  '199999029|1|E440000000001||01|20261208||5000.00|0.00|||||||||5000.00|||||',
  '||E460000000001||01|20261208||3000.00|0.00|||||||||3000.00|||||',
  '||E340000000001|E320000000001|01|20261209||450.00|81.00||||||||||||||',
  '101000007|1|E340000000002|E310000000001|01|20261211||1000.00|0.00||||||||||||||',
  '101000007|1|E330000000001|E310000000003|01|20261212||200.00|36.00|||||||||||236.00|||',
  '101000007|1|E310000000001||01|20261110|20261215|10000.00|1800.00|540.00||||||||5000.00||5260.00|||1540.00',
  '199999029|1|E310000000005||01|20261219||300.00|54.00||||||||||354.00||||',
  '||E320000000007||01|20261221||400.00|72.00||||||||472.00||||||',
  '||E320000000008||01|20261222||500.00|90.00||||||||||290.00||||300.00',
  '||E320000000009||01|20261223||100.00|18.00|||||||||118.00|||||',
];

test("November's 607 and ITBIS are untouched by December's upgrade, notes, payments and withholding", async () => {
  expect(november.sales).toBe(
    file(
      '607|130000001|202611|3',
      '101000007|1|E310000000001||01|20261110||10000.00|1800.00|||||||||||11800.00|||',
      '||E320000000001||01|20261112||900.00|162.00||||||||||1062.00||||',
      '||E320000000002||01|20261130||100.00|18.00|||||||||118.00|||||',
    ),
  );
  expect(november.itbis).toMatchObject({ due: '2142.00', figures: { nonFiscal: { amount: '900.00', tax: '162.00' } } });
  expect({ sales: await shop.file(607, '2026-11'), itbis: await shop.itbis('2026-11') }).toEqual(november);
});

test("December's 607, byte for byte, and as the norm takes it", async () => {
  expect(await accountant.call(queries.getDocument, { id: stuck.id })).toMatchObject({ undelivered: true });
  const reply = await accountant.send(queries.get607, { month: '2026-12' });
  expect(reply.headers.get('content-disposition')).toBe('attachment; filename="DGII_F_607_130000001_202612.TXT"');
  expect(await reply.text()).toBe(file('607|130000001|202612|15', ...DECEMBER_607));
  expect(await shop.file(607, '2026-12', { consumers: 'summary' })).toBe(
    file('607|130000001|202612|10', ...DECEMBER_607.filter((line) => !line.startsWith('||E32'))),
  );
  expect((await shop.itbis('2026-12')).figures).toMatchObject({
    smallConsumer: { count: 5, amount: '2580.75', tax: '421.04' },
    smallConsumerTip: { amount: '100.00' },
    smallConsumerCash: { amount: '1752.00' },
    smallConsumerTransfer: { amount: '118.00' },
    smallConsumerCard: { amount: '931.79' },
    smallConsumerOther: { amount: '300.00' },
    consumer: { count: 6, amount: '252580.75', tax: '45421.04' },
  });
});

test("December's 606, byte for byte", async () => {
  expect(await shop.file(606, '2026-12')).toBe(
    file(
      '606|130000001|202612|6',
      '199999012|1|09|E310000000101||20261203|||10000.00|10000.00|1800.00||1000.00||1800.00||||||||04',
      '199999012|1|02|B0100000123||20261205|20261205|2500.00||2500.00|450.00||||450.00|||||250.00|50.00||03',
      '199999012|1|09|E340000000007|E310000000101|20261210|||1000.00|1000.00|180.00||100.00||180.00||||||||04',
      '00199999996|2|02|E410000000001||20261210|20261210|10000.00||10000.00|1800.00|1800.00|||1800.00||02|1500.00|||||02',
      '130000001|1|02|E470000000001||20261210|20261210|5000.00||5000.00|0.00||||0.00||03|1350.00|||||02',
      '199999012|1|06|E310000000102||20261214|20261214||1000.00|1000.00|180.00|||180.00|0.00||||||||02',
    ),
  );
});

test("December's ITBIS, as a summary and as the IT-1", async () => {
  const report = await shop.itbis('2026-12');
  const figure = (amount, tax) => ({ amount, tax });
  expect(report).toMatchObject({
    figures: {
      invoiced18: figure('273205.75', '49177.04'),
      invoiced16: figure('375.00', '60.00'),
      invoicedZero: figure('3000.00', '0.00'),
      invoicedExempt: figure('5200.00', '0.00'),
      debitNotes: figure('200.00', '36.00'),
      creditNotes: figure('-450.00', '-81.00'),
      lateCreditNotes: figure('-1000.00', '0.00'),
      nonFiscal: figure('-450.00', '0.00'),
      rejected: figure('2000.00', '360.00'),
      sales: figure('282080.75', '49552.04'),
      isrWithheldByCustomers: { tax: '1000.00' },
      isrWithheldFromSuppliers: { tax: '2850.00' },
    },
    // 900 to prorate × 283,330.75 ÷ 283,530.75 = 899.37, and 720 + 450 + 1,800 outright.
    ...{ prorationPercent: '99.93', disallowed: '0.63', credit: '3869.37' },
    // 49,552.04 − 3,869.37 − 540 − 25 − 100, and then the 1,800 withheld on the E41.
    ...{ due: '45017.67', inFavour: '0.00', payable: '46817.67' },
  });
  const filled = (boxes) =>
    boxes.flatMap(({ box, amount }) => (amount === '0.00' ? [] : `${box}: ${amount}`)).join(', ');
  expect(filled(report.form.annexA)).toBe(
    '1: 1200.00, 2: 252580.75, 3: 200.00, 4: 1450.00, 6: 5000.00, 7: 20000.00, 8: 3000.00, 9: 3450.00, 10: 450.00, ' +
      '11: 283530.75, 12: 2314.00, 13: 328578.00, 14: 1285.79, 15: 236.00, 18: 1300.00, 19: 333713.79, 20: 283530.75, ' +
      '26: 283530.75, 27: 25.00, 29: 540.00, 33: 565.00, 43: 1450.00, 47: 180.00, 48: 180.00, 50: 720.00, 51: 2250.00, ' +
      '52: 2970.00, 53: 900.00, 54: 99.93, 55: 899.37, 56: 3869.37',
  );
  expect(filled(report.form.it1)).toBe(
    '1: 283530.75, 2: 3000.00, 4: 200.00, 5: 5000.00, 9: 8200.00, 10: 275330.75, 11: 274955.75, 12: 375.00, ' +
      '16: 49492.04, 17: 60.00, 21: 49552.04, 22: 1619.37, 23: 2250.00, 25: 3869.37, 26: 45682.67, 29: 100.00, ' +
      '30: 565.00, 33: 45017.67, 60: 1800.00',
  );
});

test('a period of both months counts each document once, and has no form', async () => {
  const both = await accountant.call(queries.getItbisReport, { from: '2026-11-01', to: '2026-12-31' });
  expect(both).toMatchObject({ charged: '51694.04', form: null, figures: { withheldByCustomers: { tax: '540.00' } } });
});

test('the documents behind every figure add up to it', async () => {
  const { figures } = await shop.itbis('2026-12');
  for (const name of FIGURE_NAMES) {
    const entries = await shop.entries(name, { month: '2026-12' });
    const sum = (column) => fromCents(sumOf(entries, (entry) => toCents(entry[column])));
    expect([name, { count: entries.length, amount: sum('amount'), tax: sum('tax') }]).toEqual([name, figures[name]]);
  }
});

test('the check names what is rejected, unsent or doubtful, each with its record', async () => {
  const found = {};
  for (const { name, count } of (await shop.standing('2026-12')).findings) {
    found[name] = (await shop.entries(name, { month: '2026-12' })).map(({ label }) => label);
    expect(found[name]).toHaveLength(count);
  }
  expect(found).toEqual({
    ecfRejected: ['E310000000004'],
    ecfUnsent: ['E320000000009'],
    seriesB: ['B0100000123'],
    soldWithoutNcf: ['NC-000003'],
  });
  expect(await shop.entries('replacedLater', { month: '2026-11' })).toMatchObject([{ id: lastOfNovember.id }]);
});

test('each report is also a spreadsheet', async () => {
  async function rowsOf(endpoint) {
    const [{ rows }] = await readLiteralSheets(await accountant.call(endpoint, { month: '2026-12' }));
    return rows.map(({ cells }) => cells.map(({ text }) => text).join(' '));
  }
  expect(await rowsOf(queries.export606)).toContain(
    '00199999996 2 02 E410000000001 2026-12-10 2026-12-10 10000 10000 1800 1800 1800 02 1500 02',
  );
  expect(await rowsOf(queries.export607)).toContain('AB12345 3 E320000000005 01 2026-12-06 250000 45000 295000');
  expect(await rowsOf(queries.exportItbis)).toEqual(
    expect.arrayContaining(['Resumen ITBIS a pagar 45017.67', 'IT-1 33 Diferencia a pagar 45017.67']),
  );
});
