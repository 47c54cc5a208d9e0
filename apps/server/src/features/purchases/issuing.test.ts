import { randomUUID } from 'node:crypto';
import {
  addDays,
  commands,
  dayOf,
  ECF_TYPES,
  expectedInShift,
  fromCents,
  queries,
  sequenceExpires,
  sumOf,
  toCents,
} from '@pos/core';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test } from 'vitest';
import { textsOf, validate } from '../../../../../packages/dgii/src/testing/xml';
import { lacks } from '../../../../../testing/prerequisites';
import { createTestShop, startTestServer } from '../../testing';
import { buyerOf } from '../../testing/purchases';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
afterEach(() => server.simulator.setFaults({}));
const DAY_MS = 86_400_000;
const hasSchemas = !lacks('dgii-reference');
const CEDULA = '00199999996';
const today = () => dayOf(server.now());

async function issuingShop(types: readonly string[] = ECF_TYPES) {
  const shop = await createTestShop(server);
  await shop.authorize(
    types.map((ecfType) => ({ ecfType, expiresOn: sequenceExpires(ecfType) ? '2048-12-31' : null })),
  );
  const buyer = await buyerOf(shop, server);
  const person = await buyer.addSupplier({ name: 'Ramón Peña', taxId: CEDULA });
  const foreigner = await buyer.addSupplier({ name: 'Cloud Tools LLC', foreignId: 'US-884411' });
  const common = { ncf: null, expenseCode: '02' };
  const { accountant } = shop;

  async function deliver() {
    for (let round = 0; round < 3; round++) {
      server.advance(20_000);
      await server.running.outbox.flush();
    }
  }
  return {
    ...shop,
    ...buyer,
    person,
    deliver,
    fees: (changes = {}) => ({
      ...{ ...common, supplierId: person.id, ecf: { type: 'E41', isrPercent: '15', isrType: '02' } },
      ...(!('lines' in changes) && { services: '10000', tax: '1800' }),
      ...changes,
    }),
    minor: (changes = {}) => ({
      ...{ ...common, supplierId: null, ecf: { type: 'E43' } },
      ...(!('lines' in changes) && { services: '150' }),
      ...changes,
    }),
    abroad: (changes = {}) => ({
      ...{ ...common, supplierId: foreigner.id, ecf: { type: 'E47', isrPercent: '27', isrType: '03' } },
      ...(!('lines' in changes) && { services: '5999.99' }),
      ...changes,
    }),
    refused: (changes) => accountant.refusal(commands.recordPurchase, buyer.input(changes)),
    /** Checks that it is schema-valid and accepted without remarks, and returns a reader of its XML. */
    async accepted({ id, ecfType }) {
      await deliver();
      const xml = String(await accountant.call(queries.getDocumentXml, { id }));
      if (hasSchemas) validate(xml, `ecf-${ecfType.slice(1)}`);
      const { fiscalStatus, fiscalMessages } = await accountant.call(queries.getDocument, { id });
      expect([fiscalStatus, fiscalMessages]).toEqual(['accepted', []]);
      return (name) => textsOf(xml, name);
    },
  };
}
const codes = ({ errors }) => errors.map(({ field, code }) => `${field} ${code}`);

test('an E41 withholds all its ITBIS, and ISR on services; stock, cost and cash move once, even on a repeat', async () => {
  const shop = await issuingShop();
  const product = await shop.addProduct({ stock: 10, cost: '300' });
  const shift = await shop.openShift();
  const lines = [
    { productId: product.id, qty: '2', unitCost: '150' },
    { description: 'Acarreo', kind: 'service', qty: '1', unitCost: '100', tax: '18' },
  ];
  const input = shop.input(shop.fees({ lines, payment: { method: 'cash', shiftId: shift.id } }));
  const purchase = await shop.accountant.call(commands.recordPurchase, input);
  expect(await shop.accountant.call(commands.recordPurchase, input)).toEqual(purchase);
  expect(purchase).toMatchObject({
    ...{ ncf: 'E410000000001', total: '472.00', balance: '0.00', reported: true },
    payment: { amount: '385.00', itbisWithheld: '72.00', isrWithheld: '15.00', isrType: '02' },
    ecf: { document: { type: 'expense', encf: 'E410000000001', total: '472.00', balance: '0.00' } },
  });
  const texts = await shop.accepted(purchase.ecf.document);
  expect(['RNCComprador', 'MontoITBISRetenido', 'MontoISRRetenido', 'TipoPago'].map(texts)).toEqual([
    [CEDULA],
    ['54.00', '18.00'],
    ['15.00'],
    ['1'],
  ]);
  expect([await shop.stockOf(product), await shop.costOf(product), await shop.owed(shop.person)]).toEqual([
    '12',
    '275.00',
    '0.00',
  ]);
  const drawer = await shop.admin.call(queries.getShift, { id: shift.id });
  expect(expectedInShift(shift).cash - expectedInShift(drawer).cash).toBe(38_500);
  const { totals } = await shop.admin.call(queries.getSalesReport, { from: today(), to: today() });
  expect(totals).toMatchObject({ count: 0, total: '0.00' });
});

test('an E43 needs no supplier, and an E47 names a foreigner and withholds ISR', async () => {
  const shop = await issuingShop();
  const payment = { method: 'transfer' };
  const [first, second] = [await shop.buy(shop.minor({ payment })), await shop.buy(shop.minor({ goods: '20' }))];
  expect([first.ncf, second.ncf, second.supplier]).toEqual(['E430000000001', 'E430000000002', first.supplier]);
  expect((await shop.accepted(first.ecf.document))('MontoExento')).toEqual(['150.00']);
  expect((await shop.accepted(second.ecf.document))('MontoItem')).toEqual(['20.00', '150.00']);

  const abroad = await shop.buy(shop.abroad({ payment }));
  expect(abroad.payment).toMatchObject({ amount: '4379.99', isrWithheld: '1620.00' });
  const texts = await shop.accepted(abroad.ecf.document);
  expect(['IdentificadorExtranjero', 'TotalISRRetencion'].map(texts)).toEqual([['US-884411'], ['1620.00']]);
});

test("whatever its lines, the e-CF and its annulment are accepted with the purchase's own cents", async () => {
  const shop = await issuingShop();
  const line = fc.record({
    description: fc.constantFrom('Arena & grava', 'x'.repeat(80)),
    kind: fc.constantFrom('goods', 'service'),
    qty: fc.constantFrom('1', '2.55', '9999'),
    unitCost: fc.constantFrom('0.3349', '10.25', '1234.5678'),
    discount: fc.constantFrom('0', '0.13'),
    tax: fc.constantFrom('18', '16', 'exempt'),
  });
  const samples = fc.sample(fc.array(line, { minLength: 1, maxLength: 5 }), { seed: 41, numRuns: 12 });
  for (const [index, given] of samples.entries()) {
    const type = ['fees', 'minor', 'abroad'][index % 3];
    const lines = given.map((each) => (type === 'abroad' ? { ...each, kind: 'service' } : each));
    const purchase = await shop.buy(shop[type]({ lines, costsIncludeTax: index % 2 === 0 }));
    const { document, itbisWithheld, isrWithheld } = purchase.ecf;
    const stated = (texts) =>
      ['MontoTotal', 'TotalITBIS', 'MontoITBISRetenido', 'MontoISRRetenido'].map((name) =>
        fromCents(sumOf(texts(name), toCents)),
      );
    const cents = [purchase.total, purchase.tax, itbisWithheld, isrWithheld];
    expect(stated(await shop.accepted(document))).toEqual(cents);
    expect(stated(await shop.accepted((await shop.void(purchase)).ecf.annulment))).toEqual(cents);
  }
});

test('a refusal says what is wrong and uses no number', async () => {
  const shop = await issuingShop(['E41', 'E47']);
  const goods = [{ description: 'Cable', kind: 'goods', qty: '1', unitCost: '10', tax: 'exempt' }];
  for (const [changes, expected] of [
    [shop.fees({ supplierId: shop.supplier.id }), 'supplierId supplier_needs_cedula'],
    [shop.fees({ supplierId: null }), 'supplierId required'],
    [shop.fees({ ncf: 'B1100000001' }), 'ecf not_on_this_ncf'],
    [shop.fees({ day: addDays(today(), -1) }), 'day ecf_dated_today'],
    [shop.fees({ tax: '900' }), 'tax ecf_itbis_by_rate'],
    [shop.fees({ tip: '10' }), 'tip not_on_this_ncf'],
    [shop.fees({ ecf: { type: 'E41' } }), 'ecf.isrPercent required'],
    [shop.fees({ ecf: { type: 'E41', isrPercent: '101' } }), 'ecf.isrPercent too_large'],
    [shop.fees({ ecf: { type: 'E41', isrPercent: '3' } }), 'ecf.isrType required'],
    [shop.fees({ payment: { method: 'card', isrWithheld: '1' } }), 'payment.isrWithheld withholding_as_issued'],
    [shop.fees({ ecf: null, ncf: 'E410000000002' }), 'ncf ncf_of_own_range'],
    [shop.abroad({ lines: goods }), 'lines ecf_services_only'],
    [shop.abroad({ supplierId: shop.person.id }), 'ecf.foreignId required'],
  ]) {
    expect(codes(await shop.refused(changes))).toEqual([expected]);
  }
  expect((await shop.refused(shop.fees({ payment: { method: 'cash' } }))).code).toBe('shift_required');
  expect((await shop.refused(shop.minor())).code).toMatch(/^sequence/);
  expect((await shop.buy(shop.fees())).ncf).toBe('E410000000001');
});

test('a business that is not authorized types its numbers, and one so typed is never issued again', async () => {
  const shop = await createTestShop(server);
  const buyer = await buyerOf(shop, server);
  const minor = { ncf: null, ecf: { type: 'E43' }, services: '50' };
  const refusal = () => shop.accountant.refusal(commands.recordPurchase, buyer.input(minor));
  expect((await refusal()).code).toBe('expense_not_authorized');
  await buyer.buy({ ncf: 'E430000000001', services: '50' });
  await shop.authorize([{ ecfType: 'E43', expiresOn: '2048-12-31' }]);
  expect(await refusal()).toMatchObject({ code: 'expense_number_taken', encf: 'E430000000001' });
});

test('paid later, in parts or out of an advance, it withholds exactly what its e-CF says', async () => {
  const shop = await issuingShop();
  const { accountant, person } = shop;
  const payment = (amount, allocations?) => ({
    ...{ id: randomUUID(), partyId: person.id, method: 'transfer', amount, allocations },
  });
  const purchase = await shop.buy(shop.fees());
  expect((await shop.accepted(purchase.ecf.document))('TipoPago')).toEqual(['2']);
  const whole = payment('11800', [{ entryId: purchase.id, amount: '11800' }]);
  expect(codes(await accountant.refusal(commands.recordPayment, whole))).toEqual([
    'allocations.0.itbisWithheld withholding_as_issued',
  ]);
  const withheld = { itbisWithheld: '1800.00', isrWithheld: '1500.00', isrType: '02' };
  expect((await accountant.call(commands.recordPayment, payment('500'))).parts).toMatchObject([withheld]);
  expect((await accountant.call(commands.recordPayment, payment('8000'))).parts).toMatchObject([
    { itbisWithheld: '0.00', isrWithheld: '0.00', left: '0.00' },
  ]);

  await accountant.call(commands.recordPayment, payment('20000', []));
  const second = await shop.buy(shop.fees());
  const credit = await accountant.call(commands.applyCredit, { id: randomUUID(), partyId: person.id });
  expect(credit.applied).toBe('8500.00');
  const corrected = await shop.correct(second, { services: '10000', tax: '1800', expenseCode: '03' });
  expect(corrected.balance).toBe('3300.00');
  await accountant.call(commands.recordPayment, payment('0', [{ entryId: second.id, amount: '0', ...withheld }]));
  expect([(await shop.read(second)).balance, await shop.owed(person)]).toEqual(['0.00', '-11500.00']);
});

test("only the 606's own fields are corrected, and voiding issues the E34 that annuls it", async () => {
  const shop = await issuingShop();
  const { accountant } = shop;
  const amounts = { services: '10000', tax: '1800' };
  const issued = await shop.buy(shop.fees({ payment: { method: 'transfer' } }));
  for (const changes of [
    { services: '10001' },
    { ncf: 'B1100000001' },
    { day: addDays(today(), -1) },
    { supplierId: shop.supplier.id },
    { dueOn: today() },
  ]) {
    const input = shop.correction(issued, { ...amounts, ...changes });
    expect((await accountant.refusal(commands.correctPurchase, input)).code).toBe('expense_issued');
  }
  const note = shop.noteInput(issued, { services: '100' });
  expect((await accountant.refusal(commands.recordSupplierNote, note)).code).toBe('expense_issued');
  await shop.addSupplier({ id: shop.person.id, name: 'Otro nombre' });
  const redone = { undoPayment: {}, payment: { method: 'card' } };
  const purchase = await shop.correct(issued, { ...amounts, ...redone, expenseCode: '03', taxToCost: '800' });
  expect(purchase).toMatchObject({
    expenseCode: '03',
    taxToCost: '800.00',
    supplier: issued.supplier,
    ecf: issued.ecf,
  });
  expect(purchase.payment).toMatchObject({ method: 'card', amount: '8500.00', isrWithheld: '1500.00' });

  const voidingCode = async (record) => (await accountant.refusal(commands.voidPurchase, shop.voiding(record))).code;
  expect(await voidingCode(purchase)).toBe('expense_awaits_verdict');
  await shop.deliver();
  expect(await voidingCode(purchase)).toBe('purchase_withheld');
  const { ecf } = await shop.void(purchase, { undoPayment: {}, reason: 'r'.repeat(200) });
  const texts = await shop.accepted(ecf.annulment);
  expect(['eNCF', 'NCFModificado', 'CodigoModificacion'].flatMap(texts)).toEqual(['E340000000001', issued.ncf, '1']);
  expect((await accountant.call(queries.getDocumentPdf, { id: ecf.annulment.id })).length).toBeGreaterThan(1000);
  expect(await shop.owed(shop.person)).toBe('0.00');
  const { totals } = await shop.admin.call(queries.getSalesReport, { from: today(), to: today() });
  expect(totals.total).toBe('0.00');
  const again = await shop.addSupplier({ name: 'Ramón Peña', taxId: CEDULA });
  expect(codes(await shop.refused(shop.fees({ ecf: null, supplierId: again.id, ncf: issued.ncf })))).toEqual([
    'ncf ncf_of_own_range',
  ]);

  const untaxed = [await shop.buy(shop.abroad()), await shop.buy(shop.minor())];
  await shop.deliver();
  server.advance(31 * DAY_MS);
  for (const late of untaxed) {
    expect((await shop.accepted((await shop.void(late)).ecf.annulment))('IndicadorNotaCredito')).toEqual(['1']);
  }
});

test('after 30 days an E41 with ITBIS can no longer be annulled', async () => {
  const shop = await issuingShop();
  const purchase = await shop.buy(shop.fees());
  await shop.deliver();
  server.advance(31 * DAY_MS);
  expect((await shop.accountant.refusal(commands.voidPurchase, shop.voiding(purchase))).code).toBe('expense_too_old');
});

test('a rejected one is reissued with its purchase following, or voided with no note', async () => {
  const shop = await issuingShop();
  const { accountant } = shop;
  const product = await shop.addProduct({ stock: 10, cost: '300' });
  const lines = [{ productId: product.id, qty: '10', unitCost: '100' }];
  const [kept, dropped] = [await shop.buy(shop.fees({ lines })), await shop.buy(shop.minor())];
  server.simulator.setFaults({ reject: { secuenciaUtilizada: true } });
  await shop.deliver();
  server.simulator.setFaults({});
  const named = ({ ecf: { document } }) => ({ id: document.id, encf: document.encf });

  const company = { ...named(kept), buyer: { taxId: '101000007', name: 'Una SRL' } };
  expect(codes(await accountant.refusal(commands.reissueDocument, company))).toEqual([
    'buyer.taxId supplier_needs_cedula',
  ]);
  await accountant.call(commands.reissueDocument, { ...named(kept), buyer: { taxId: CEDULA, name: 'Ramón A. Peña' } });
  const followed = await shop.read(kept);
  expect(followed).toMatchObject({ ncf: 'E410000000002', supplier: { name: 'Ramón A. Peña' }, balance: '1180.00' });
  await shop.accepted(followed.ecf.document);
  const { charges } = await accountant.call(queries.getAccount, { id: shop.person.id });
  expect(charges.map(({ label }) => label)).toEqual(['E410000000002']);
  expect((await accountant.call(queries.listPurchases, { search: 'E410000000002' })).items).toHaveLength(1);
  expect([await shop.stockOf(product), await shop.costOf(product)]).toEqual(['20', '200.00']);

  const rejected = async () => [
    (await accountant.call(queries.getFiscalOverview)).counts.rejected,
    (await accountant.call(queries.listFiscalEntries, { standing: 'rejected' })).items.length,
    (await accountant.call(queries.getFiscalRecord, { id: dropped.ecf.document.id })).dropped,
  ];
  expect(await rejected()).toEqual([1, 1, false]);
  expect((await shop.void(dropped)).ecf.annulment).toBeNull();
  expect(await rejected()).toEqual([0, 0, true]);
  expect((await accountant.refusal(commands.reissueDocument, named(dropped))).code).toBe('purchase_voided');
});

test('a rejected annulment is reissued to the supplier of the e-CF that it annuls', async () => {
  const shop = await issuingShop();
  const purchase = await shop.buy(shop.fees());
  await shop.deliver();
  const { id, encf } = (await shop.void(purchase)).ecf.annulment;
  server.simulator.setFaults({ reject: true, times: 1 });
  await shop.deliver();
  const other = { id, encf, buyer: { taxId: '40299999991', name: 'Otra persona' } };
  expect(codes(await shop.accountant.refusal(commands.reissueDocument, other))).toEqual(['buyer not_on_this_ncf']);
  const texts = await shop.accepted(await shop.accountant.call(commands.reissueDocument, { id, encf }));
  expect(['RNCComprador', 'NCFModificado'].flatMap(texts)).toEqual([CEDULA, purchase.ncf]);
});

test('one rejected as "already used" is neither dropped nor reissued while DGII holds it', async () => {
  const shop = await issuingShop();
  const purchase = await shop.buy(shop.minor());
  const { id, encf } = purchase.ecf.document;
  await shop.deliver();
  const messages = JSON.stringify([{ code: '1209', text: 'Este número de secuencia ya ha sido utilizado.' }]);
  for (const [command, input] of [
    [commands.voidPurchase, shop.voiding(purchase)],
    [commands.reissueDocument, { id, encf }],
  ]) {
    await server.sql(
      `with stamp as (select set_config('app.version', '0', true))
       update documents set fiscal_status = 'rejected', fiscal_messages = $2 from stamp where id = $1`,
      [id, messages],
    );
    expect((await shop.accountant.refusal(command, input)).code).toBe('valid_after_all');
  }
});
