import { randomUUID } from 'node:crypto';
import { commands, dayOf, expectedInShift, queries } from '@pos/core';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, freeTextSale, PIN, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());
const { issueInvoice, recordShiftEvent, approveDiscount } = commands;

async function openTill(profile, price, tax = '18') {
  const shop = await createTestShop(server, profile);
  const product = await shop.addProduct({ price, tax });
  const shift = await shop.openShift();
  return {
    ...shop,
    product,
    shift,
    sale: (changes = {}) => ({
      id: randomUUID(),
      lines: [{ productId: product.id, qty: '1' }],
      payments: [{ method: 'cash', amount: '2000' }],
      ...changes,
    }),
    event: (kind, amount) => ({ id: randomUUID(), shiftId: shift.id, kind, amount, description: 'Motivo' }),
    shiftNow: () => shop.cashier.call(queries.getShift, { id: shift.id }),
  };
}

test('117.41 paid with 200 and change rounded to 83 stays 117.41, and the 0.41 is no shortage', async () => {
  const till = await openTill({ roundChange: true }, '117.41', 'exempt');
  const sale = await till.cashier.call(
    issueInvoice,
    till.sale({ roundChange: true, payments: [{ method: 'cash', amount: '200' }] }),
  );
  expect(sale).toMatchObject({ total: '117.41', change: '83.00', rounding: '0.41', payments: [{ amount: '117.41' }] });
  expect(await till.cashier.call(queries.getDocument, { id: sale.id })).toEqual(sale);
  const closed = await till.cashier.call(commands.closeShift, {
    id: till.shift.id,
    counted: { cash: '1117', card: '0', transfer: '0' },
  });
  expect(closed).toMatchObject({ difference: '0.00', totals: { rounding: '0.41' } });
});

test.each([{}, { ecfType: 'E31', buyer: { taxId: '101000007', name: 'Constructora' } }])(
  '1,000 at 18 %% with the legal tip is 1,280 in the document, the XML and the report, and is accepted (%j)',
  async (kind) => {
    const till = await openTill({ legalTip: true }, '1000');
    await till.authorize();
    const { id } = await till.cashier.call(issueInvoice, till.sale({ legalTip: true, ...kind }));
    await server.running.outbox.flush();
    server.advance(1000);
    await server.running.outbox.flush();
    const figures = { subtotal: '1000.00', taxTotal: '180.00', tip: '100.00', total: '1280.00' };
    const document = await till.cashier.call(queries.getDocument, { id });
    expect(document).toMatchObject({ ...figures, fiscalStatus: 'accepted' });
    expect(String(await till.cashier.call(queries.getDocumentXml, { id }))).toContain(
      '<OtrosImpuestosAdicionales>100.00</OtrosImpuestosAdicionales></ImpuestoAdicional></ImpuestosAdicionales><MontoTotal>1280.00<',
    );
    const month = dayOf(document.issuedAt).slice(0, 7);
    expect((await till.admin.call(queries.getSalesReport, { month })).totals).toMatchObject(figures);
    expect(await till.cashier.call(issueInvoice, till.sale())).toMatchObject({ tip: '0.00', total: '1180.00' });
  },
);

test('the tip and rounded change are off by default', async () => {
  const till = await openTill({}, '100');
  for (const setting of ['legalTip', 'roundChange']) {
    expect(await till.cashier.refusal(issueInvoice, till.sale({ [setting]: true }))).toMatchObject({
      code: 'setting_off',
      setting,
    });
  }
});

describe('the discount cap', () => {
  test("holds for lines, tickets and a seller's lower price, but not for the administrator", async () => {
    const till = await openTill({ cashierDiscountCap: '10', sellerDiscountCap: '20' }, '1000', 'exempt');
    const line = (changes) => ({ lines: [{ productId: till.product.id, qty: '1', ...changes }] });
    await till.cashier.call(issueInvoice, till.sale({ discount: '100' }));
    for (const changes of [line({ discount: '101' }), { ...line({ discount: '60' }), discount: '41' }]) {
      expect(await till.cashier.refusal(issueInvoice, till.sale(changes))).toMatchObject({
        code: 'discount_over_cap',
        cap: '10',
        discount: '101.00',
      });
    }
    const cheap = () => freeTextSale({ ...line({ unitPrice: '700' }), payments: [{ method: 'card', amount: '700' }] });
    expect(await till.seller.refusal(issueInvoice, cheap())).toMatchObject({ cap: '20', discount: '300.00' });
    await till.admin.call(issueInvoice, cheap());
    expect((await till.shiftNow()).totals.discounts).toBe('100.00');
  });

  test("is lifted by an administrator's PIN for that sale and that amount only", async () => {
    const till = await openTill({ cashierDiscountCap: '10' }, '1000');
    expect(await till.cashier.call(queries.listApprovers)).toEqual({ items: [] });
    await till.admin.call(commands.setPin, { pin: '9753' });
    expect(await till.cashier.call(queries.listApprovers)).toEqual({
      items: [{ id: till.admin.userId, name: till.admin.name }],
    });
    const sale = till.sale({ discount: '300' });
    const approval = { id: sale.id, approverId: till.admin.userId, pin: '9753', discount: '300' };
    expect(
      await till.cashier.refusal(approveDiscount, { ...approval, approverId: till.cashier.userId, pin: PIN }),
    ).toMatchObject({
      errors: [{ field: 'approverId' }],
    });
    expect(await till.cashier.refusal(approveDiscount, { ...approval, pin: PIN })).toMatchObject({ triesLeft: 4 });
    await till.cashier.call(commands.checkPin, { pin: PIN });
    expect(await till.cashier.refusal(approveDiscount, { ...approval, pin: PIN })).toMatchObject({ triesLeft: 3 });

    await till.cashier.call(approveDiscount, approval);
    for (const other of [{ ...sale, discount: '300.01' }, till.sale({ discount: '300' })]) {
      expect(await till.cashier.refusal(issueInvoice, other)).toMatchObject({ code: 'discount_over_cap' });
    }
    expect(await till.cashier.call(issueInvoice, sale)).toMatchObject({ total: '826.00' });
  });
});

test('cash in and out change the expected cash; removed lines and abandoned tickets are only recorded', async () => {
  const till = await openTill({}, '100');
  const events = [
    till.event('cashIn', '500'),
    till.event('cashOut', '120.50'),
    till.event('removedLine', '118'),
    till.event('abandonedTicket', '900'),
  ];
  for (const event of [...events, ...events]) await till.cashier.call(recordShiftEvent, event);
  expect(expectedInShift(await till.shiftNow()).cash).toBe(137_950);
  expect((await till.shiftNow()).totals.events.abandonedTicket).toEqual({ count: 1, amount: '900.00' });
  expect(await till.cashier.refusal(recordShiftEvent, till.event('cashOut', '1379.51'))).toMatchObject({
    code: 'not_enough_cash',
    available: '1379.50',
  });
  expect(await till.admin.refusal(recordShiftEvent, till.event('cashOut', '1'))).toMatchObject({
    code: 'shift_required',
  });
  const listed = async (person) =>
    (await person.call(queries.listShiftEvents, { id: till.shift.id })).items.map(({ id }) => id);
  expect(await listed(till.accountant)).toEqual(events.map(({ id }) => id));
  expect(await listed(till.seller)).toEqual([]);
});

test('an administrator closes an abandoned shift, on record, which frees the register; another cashier cannot', async () => {
  const till = await openTill({}, '100');
  const relief = await till.addMember('cashier', 'Caja dos');
  const count = { id: till.shift.id, counted: { cash: '1000', card: '0', transfer: '0' } };
  expect(await relief.refusal(commands.closeShift, count)).toMatchObject({ code: 'not_found' });
  expect((await till.admin.call(queries.listShifts, { status: 'open' })).items).toMatchObject([{ id: till.shift.id }]);
  expect(await till.admin.call(commands.closeShift, count)).toMatchObject({
    cashierName: till.cashier.name,
    closedByName: till.admin.name,
  });
  const next = await till.openShift(relief);
  expect((await till.accountant.call(queries.listShifts)).items.map(({ id }) => id)).toEqual([next.id, till.shift.id]);
});
