import { randomUUID } from 'node:crypto';
import { addDays, commands, dayOf, fromCents, queries, sumOf, toCents } from '@pos/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';
import { buyerOf } from '../../testing/purchases';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const CEDULA = '00199999996';
const daysAgo = (days) => addDays(dayOf(server.now()), -days);
const of = (product, qty, unitCost, more = {}) => ({ productId: product.id, qty, unitCost, ...more });

async function open(profile?) {
  const shop = await createTestShop(server, profile);
  const errorsOf = async (command, input) => (await shop.accountant.refusal(command, input)).errors;
  const codeOf = async (command, input) => (await shop.accountant.refusal(command, input)).code;
  const sell = (product, qty) =>
    shop.admin.call(commands.issueInvoice, {
      id: randomUUID(),
      lines: [{ productId: product.id, qty: String(qty), unitPrice: '100', tax: 'exempt' }],
      payments: [{ method: 'transfer', amount: String(qty * 100) }],
    });
  return { shop, errorsOf, codeOf, sell, ...(await buyerOf(shop, server)) };
}

describe('suppliers', () => {
  test('are kept apart from customers, with the same checks on their tax id', async () => {
    const { shop, supplier, addSupplier, errorsOf, codeOf } = await open();
    const customer = await shop.addCustomer({ taxId: supplier.taxId });
    const named = (changes) => ({ id: randomUUID(), name: 'Otro', ...changes });
    expect(await errorsOf(commands.saveSupplier, named({ taxId: '1-99-99901-2' }))).toEqual([
      { field: 'taxId', code: 'duplicate' },
    ]);
    expect(await errorsOf(commands.saveSupplier, named({ taxId: '101000001' }))).toEqual([
      { field: 'taxId', code: 'tax_id_check_digit' },
    ]);
    const confirmed = await addSupplier({ name: 'Acero', taxId: '101000001', taxIdConfirmed: true, active: false });
    expect(await server.sql('select tax_id_confirmed_by from parties where id = $1', [confirmed.id])).toEqual([
      { tax_id_confirmed_by: shop.accountant.userId },
    ]);
    expect(await codeOf(commands.saveSupplier, named({ id: customer.id }))).toBe('id_reused');
    expect(await shop.admin.refusal(commands.saveCustomer, named({ id: supplier.id }))).toMatchObject({
      code: 'id_reused',
    });
    expect(await codeOf(queries.getSupplier, { id: customer.id })).toBe('not_found');
    const names = async (input) => (await shop.accountant.call(queries.listSuppliers, input)).items.map((s) => s.name);
    expect(await names({})).toEqual(['Acero', 'Cementos del Caribe SRL']);
    expect(await names({ only: 'active' })).toEqual(['Cementos del Caribe SRL']);
    expect(await names({ search: '1-01-00000-1' })).toEqual(['Acero']);
    expect((await shop.everything()).customers).toHaveLength(1);
  });

  test('keep agreed prices, which no till ever receives', async () => {
    const { shop, addSupplier } = await open();
    const product = await shop.addProduct();
    const { id } = await addSupplier({ agreedPrices: [{ productId: product.id, price: '371.13' }] });
    const { agreedPrices } = await shop.accountant.call(queries.getSupplier, { id });
    expect(agreedPrices).toEqual([{ productId: product.id, price: '371.13' }]);
    expect(JSON.stringify(await shop.seller.call(queries.pull))).not.toContain('371.13');
  });
});

describe('recording', () => {
  test('by lines adds stock and a payable once, however often it is sent', async () => {
    const { shop, input, owed, costOf } = await open();
    const product = await shop.addProduct({ stock: 10, cost: '300' });
    const purchase = input({ lines: [of(product, '20', '400')] });
    const first = await shop.accountant.call(commands.recordPurchase, purchase);
    expect(await shop.accountant.call(commands.recordPurchase, purchase)).toEqual(first);
    expect(first).toMatchObject({ kind: 'purchase', goods: '8000.00', tax: '1440.00', balance: '9440.00' });
    expect(first.dueOn).toBe(daysAgo(-30));
    expect([await shop.stockOf(product), await owed(), await costOf(product)]).toEqual(['30', '9440.00', '366.6667']);
  });

  test("the accountant's purchase sends the new cost to devices", async () => {
    const { shop, buy } = await open();
    const product = await shop.addProduct({ stock: 0 });
    const { scope, version } = await shop.admin.call(queries.pull);
    await buy({ lines: [of(product, '3', '380.125')] });
    const { changes } = await shop.admin.call(queries.pull, { scope, since: version });
    expect(changes.products).toMatchObject([{ id: product.id, cost: '380.1267' }]);
  });

  test('two suppliers and we all use E310000000001; the same supplier twice is refused', async () => {
    const { shop, buy, input, addSupplier, errorsOf } = await open();
    await shop.authorize();
    const sale = await shop.admin.call(commands.issueInvoice, {
      id: randomUUID(),
      ecfType: 'E31',
      buyer: { taxId: '101000007', name: 'Constructora' },
      lines: [{ description: 'Flete', qty: '1', unitPrice: '100', tax: 'exempt' }],
      payments: [{ method: 'transfer', amount: '100' }],
    });
    expect(sale.encf).toBe('E310000000001');
    await buy({ ncf: sale.encf });
    await buy({ ncf: sale.encf, supplierId: (await addSupplier({ taxId: '199999029' })).id });
    expect(await errorsOf(commands.recordPurchase, input({ ncf: ' e310000000001' }))).toEqual([
      { field: 'ncf', code: 'ncf_recorded' },
    ]);
  });

  test('an NCF is stored trimmed and in capitals, and one of our own is unique across suppliers', async () => {
    const { buy, input, addSupplier, errorsOf } = await open();
    expect(await buy({ ncf: ' b0100000123 ' })).toMatchObject({ ncf: 'B0100000123', reported: true });
    const minor = { ncf: 'E430000000003', services: '300', expenseCode: '02' };
    const parking = await addSupplier({ name: 'Parqueo' });
    expect(await buy({ ...minor, supplierId: parking.id })).toMatchObject({ kind: 'expense', reported: true });
    expect(await errorsOf(commands.recordPurchase, input(minor))).toEqual([{ field: 'ncf', code: 'ncf_recorded' }]);
  });

  test('bags that are not stock-tracked are goods, and freight is a service', async () => {
    const { shop, buy, costOf } = await open();
    const bags = await shop.addProduct({ name: 'Fundas', cost: '4' });
    const freight = { description: 'Flete', kind: 'service', qty: '1', unitCost: '200', tax: 'exempt' };
    expect(await buy({ lines: [of(bags, '100', '5'), freight] })).toMatchObject({
      goods: '500.00',
      services: '200.00',
      tax: '90.00',
      warehouseId: null,
    });
    expect([await shop.stockOf(bags), await costOf(bags)]).toEqual([undefined, '5.00']);
  });

  test('a consumer invoice and an expense with no NCF stay out of the 606, and claim no ITBIS', async () => {
    const { shop, buy, costOf } = await open();
    const product = await shop.addProduct({ stock: 0 });
    expect(await buy({ ncf: 'B0200000007', lines: [of(product, '1', '100')] })).toMatchObject({
      reported: false,
      taxToCost: '18.00',
    });
    expect(await costOf(product)).toBe('118.00');
    expect(await buy({ ncf: null, lines: [of(product, '1', '100')] })).toMatchObject({
      label: 'SC-000002',
      reported: false,
      total: '100.00',
    });
  });

  test('a debit note names a recorded invoice of its supplier', async () => {
    const { buy, input, errorsOf, codeOf, voiding } = await open();
    const invoice = await buy();
    const note = { ncf: 'E330000000001', goods: '100', tax: '18' };
    expect(await errorsOf(commands.recordPurchase, input({ ...note, modifiedNcf: 'B0100000009' }))).toEqual([
      { field: 'modifiedNcf', code: 'ncf_not_recorded' },
    ]);
    expect(await buy({ ...note, modifiedNcf: invoice.ncf })).toMatchObject({ modifies: { id: invoice.id } });
    expect(await codeOf(commands.voidPurchase, voiding(invoice))).toBe('purchase_has_notes');
  });

  test('what is wrong is named by field, and nothing is saved', async () => {
    const { shop, input, errorsOf, addSupplier, owed } = await open();
    const product = await shop.addProduct({ stock: 0 });
    const lines = [of(product, '1', '100')];
    const transfer = { method: 'transfer' };
    for (const [bad, field, code] of [
      [{ ncf: undefined }, 'ncf', 'required'],
      [{ ncf: 'E330000000001' }, 'modifiedNcf', 'required'],
      [{ expenseCode: undefined }, 'expenseCode', 'required'],
      [{ day: daysAgo(-1) }, 'day', 'after_today'],
      [{ dueOn: daysAgo(1) }, 'dueOn', 'before_its_purchase'],
      [{ goods: '100' }, 'tax', 'required'],
      [{ lines, goods: '100' }, 'goods', 'purchase_amount_with_lines'],
      [{ supplierId: (await shop.addCustomer()).id }, 'supplierId', 'not_found'],
      [{ supplierId: (await addSupplier()).id }, 'supplierId', 'supplier_needs_tax_id'],
      [{ ncf: 'B1100000001' }, 'supplierId', 'supplier_needs_cedula'],
      [{ lines: [of({ id: randomUUID() }, '1', '1')] }, 'lines.0.productId', 'not_found'],
      [{ lines: Array(501).fill(lines[0]) }, 'lines', 'too_many'],
      [{ lines, warehouseId: randomUUID() }, 'warehouseId', 'not_found'],
      [{ lines, payment: { ...transfer, itbisWithheld: '18.01' } }, 'payment.itbisWithheld', 'over_itbis'],
      [{ lines, payment: { ...transfer, isrWithheld: '15' } }, 'payment.isrType', 'required'],
      [{ lines, payment: { ...transfer, isrWithheld: '119' } }, 'payment.isrWithheld', 'withheld_over_total'],
    ]) {
      expect(await errorsOf(commands.recordPurchase, input(bad))).toEqual([{ field, code }]);
    }
    expect([await owed(), await shop.stockOf(product)]).toEqual(['0.00', undefined]);
    expect((await shop.accountant.call(queries.listPurchases)).items).toEqual([]);
  });

  test('the list pages by date, and filters by kind, status, supplier, period and words', async () => {
    const { shop, buy, credit, addSupplier, void: voidIt } = await open();
    const list = async (input) => (await shop.accountant.call(queries.listPurchases, input)).items.map(({ id }) => id);
    const other = await addSupplier({ name: 'Eléctrica', taxId: '199999029' });
    const late = await buy({ day: daysAgo(40) });
    const power = await buy({ day: daysAgo(2), supplierId: other.id, expenseCode: '02', payment: { method: 'card' } });
    const fresh = await buy({ description: 'Varillas' });
    const note = await credit(fresh, { goods: '1', tax: '0' });
    const mistake = await voidIt(await buy());
    expect(await list({})).toEqual([note.id, fresh.id, power.id, late.id]);
    for (const [input, expected] of [
      [{ status: 'unpaid' }, [fresh, late]],
      [{ status: 'overdue' }, [late]],
      [{ status: 'paid' }, [power]],
      [{ status: 'void' }, [mistake]],
      [{ kind: 'expense' }, [power]],
      [{ kind: 'credit_note' }, [note]],
      [{ supplierId: other.id }, [power]],
      [{ from: daysAgo(2), to: daysAgo(1) }, [power]],
      [{ search: 'electrica' }, [power]],
      [{ search: `varilla ${fresh.ncf}` }, [fresh]],
    ]) {
      expect(await list(input)).toEqual(expected.map(({ id }) => id));
    }
    for (let index = 0; index < 48; index++) await buy({ day: daysAgo(index % 3) });
    const first = await shop.accountant.call(queries.listPurchases);
    const rest = await list({ after: first.next });
    expect([first.items.length, rest]).toEqual([50, [power.id, late.id]]);
  });
});

describe('paying', () => {
  test("a person's fee paid at once with withholding leaves nothing owed", async () => {
    const { buy, addSupplier, owed } = await open();
    const person = await addSupplier({ name: 'Ana Pérez', taxId: CEDULA });
    const payment = { method: 'transfer', itbisWithheld: '1800', isrWithheld: '1500', isrType: '02' };
    const fee = await buy({ supplierId: person.id, expenseCode: '02', services: '10000', tax: '1800', payment });
    expect(fee).toMatchObject({ balance: '0.00', dueOn: null, payment: { amount: '8500.00', isrType: '02' } });
    expect(await owed(person)).toBe('0.00');
  });

  test('cash comes out of an open shift that holds it', async () => {
    const { shop, buy, input, codeOf } = await open();
    const lunch = { services: '500', tax: '90', tip: '50', expenseCode: '05' };
    const cash = (shiftId?) => ({ payment: { method: 'cash', shiftId } });
    expect(await codeOf(commands.recordPurchase, input({ ...lunch, ...cash() }))).toBe('shift_required');
    const shift = await shop.openShift();
    expect(await codeOf(commands.recordPurchase, input(cash(shift.id)))).toBe('not_enough_cash');
    await buy({ ...lunch, ...cash(shift.id) });
    expect((await shop.admin.call(queries.listShiftEvents, { id: shift.id })).items).toMatchObject([
      { kind: 'payout', amount: '640.00' },
    ]);
  });

  test('an old invoice paid later keeps its date, and cannot have more ITBIS withheld than it billed', async () => {
    const { shop, supplier, buy, read, errorsOf } = await open();
    const invoice = await buy({ day: daysAgo(45) });
    const paying = (amount, itbisWithheld) => ({
      id: randomUUID(),
      partyId: supplier.id,
      method: 'transfer',
      day: daysAgo(20),
      amount,
      allocations: [{ entryId: invoice.id, amount, itbisWithheld }],
    });
    expect(await errorsOf(commands.recordPayment, paying('9000', '1800.01'))).toMatchObject([{ code: 'over_itbis' }]);
    await shop.accountant.call(commands.recordPayment, paying('11260', '540'));
    expect(await read(invoice)).toMatchObject({ day: daysAgo(45), tax: '1800.00', balance: '0.00', revision: 1 });
  });

  test('one transfer of 1,770 settles invoices of 1,180 and 590, each showing its own part', async () => {
    const { shop, supplier, buy } = await open();
    const invoices = [await buy({ goods: '1000', tax: '180' }), await buy({ goods: '500', tax: '90' })];
    const transfer = { id: randomUUID(), partyId: supplier.id, method: 'transfer', amount: '1770' };
    await shop.accountant.call(commands.recordPayment, transfer);
    for (const { id, total } of invoices) {
      expect((await shop.accountant.call(queries.listSettlements, { id })).items).toMatchObject([{ part: total }]);
    }
  });
});

describe("suppliers' credit notes", () => {
  test('are positive, name the NCF they modify, and lower the payable first', async () => {
    const { buy, credit, read, owed } = await open();
    const invoice = await buy({ ncf: 'E310000000101' });
    const note = await credit(invoice, { ncf: 'E340000000007', goods: '1000', tax: '180' });
    expect(note).toMatchObject({
      kind: 'credit_note',
      modifies: { ncf: 'E310000000101' },
      expenseCode: '09',
      tax: '180.00',
      total: '1180.00',
      balance: '0.00',
      reported: true,
    });
    expect(await read(invoice)).toMatchObject({ tax: '1800.00', balance: '10620.00', notes: [{ id: note.id }] });
    expect(await owed()).toBe('10620.00');
  });

  test('on a paid purchase stay as credit with the supplier', async () => {
    const { buy, credit, owed } = await open();
    const note = await credit(await buy({ payment: { method: 'card' } }), { goods: '1000', tax: '180' });
    expect([note.balance, await owed()]).toEqual(['1180.00', '-1180.00']);
  });

  test('return stock at what it cost, or leave it here and make it cheaper', async () => {
    const { shop, buy, credit, costOf, owed, void: voidIt } = await open();
    const product = await shop.addProduct({ stock: 10, cost: '300' });
    const invoice = await buy({ lines: [of(product, '20', '400')] });
    const lineId = invoice.lines[0].id;
    const state = async () => [await shop.stockOf(product), await costOf(product), await owed()];
    const returned = await credit(invoice, { lines: [{ lineId, qty: '10' }] });
    expect(await state()).toEqual(['20', '350.00', '4720.00']);
    const kept = await credit(invoice, { lines: [{ lineId, qty: '1' }], returnsStock: false, tax: '0' });
    expect(await state()).toEqual(['20', '330.00', '4320.00']);
    await voidIt(kept);
    const { id, ncf, day, revision } = returned;
    const corrected = { id, ncf, day, revision, purchaseId: invoice.id, lines: [{ lineId, qty: '20' }] };
    await shop.accountant.call(commands.correctSupplierNote, corrected);
    expect(await state()).toEqual(['10', '300.00', '0.00']);
  });

  test('together never exceed their purchase, even when sent at once', async () => {
    const { shop, buy, noteInput, errorsOf, owed } = await open();
    const product = await shop.addProduct({ stock: 0 });
    const invoice = await buy({ day: daysAgo(1), lines: [of(product, '3', '100')] });
    const taking = (qty) => ({ lines: [{ lineId: invoice.lines[0].id, qty }] });
    const replies = await Promise.all(
      [1, 2].map(() => shop.accountant.send(commands.recordSupplierNote, noteInput(invoice, taking('2')))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    for (const [bad, field, code] of [
      [taking('1.01'), 'lines.0.qty', 'exceeds_purchase'],
      [{ goods: '100.01', tax: '0' }, 'goods', 'exceeds_purchase'],
      [{ services: '1', tax: '0' }, 'services', 'exceeds_purchase'],
      [{ goods: '100', tax: '18.01' }, 'tax', 'exceeds_purchase'],
      [{ goods: '100' }, 'tax', 'required'],
      [{ lines: [{ lineId: randomUUID(), qty: '1' }] }, 'lines.0.lineId', 'not_found'],
      [{ ...taking('1'), day: daysAgo(2) }, 'day', 'before_its_purchase'],
      [{ ...taking('1'), ncf: 'E310000000002' }, 'ncf', 'ncf_not_credit_note'],
      [{ ...taking('1'), ncf: null }, 'ncf', 'required'],
    ]) {
      expect(await errorsOf(commands.recordSupplierNote, noteInput(invoice, bad))).toEqual([{ field, code }]);
    }
    expect([await owed(), await shop.stockOf(product)]).toEqual(['118.00', '1']);
  });

  test('cannot return what was sold, where negative stock is off', async () => {
    const { shop, buy, sell, noteInput, errorsOf } = await open({ allowNegativeStock: false });
    const product = await shop.addProduct({ stock: 0 });
    const invoice = await buy({ lines: [of(product, '3', '100')] });
    await sell(product, 2);
    const note = noteInput(invoice, { lines: [{ lineId: invoice.lines[0].id, qty: '2' }] });
    expect(await errorsOf(commands.recordSupplierNote, note)).toEqual([
      { field: 'lines.0.qty', code: 'return_over_stock' },
    ]);
  });
});

describe('correcting and voiding', () => {
  test('a slipped digit is put right in stock, cost and balance, after sales and a later purchase', async () => {
    const { shop, buy, sell, correct, costOf, owed } = await open();
    const product = await shop.addProduct({ stock: 0 });
    const wrong = await buy({ lines: [of(product, '100', '3800')] });
    await sell(product, 60);
    await buy({ lines: [of(product, '30', '400')] });
    const right = await correct(wrong, { lines: [of(product, '90', '380')] });
    // 30 left at 380 and 30 more at 400; 90 × 380 and 30 × 400, with 18 %.
    expect([await shop.stockOf(product), await costOf(product), await owed()]).toEqual(['60', '390.00', '54516.00']);
    expect(right.history).toMatchObject([
      { action: 'recorded', total: '448400.00' },
      { action: 'corrected', total: '40356.00', authorName: shop.accountant.name },
    ]);
  });

  test('the wrong product gets its stock and cost back, and a cost typed since stands', async () => {
    const { shop, buy, correct, costOf } = await open();
    const [a, b] = [await shop.addProduct({ stock: 5, cost: '10' }), await shop.addProduct({ stock: 0 })];
    const moved = await correct(await buy({ lines: [of(a, '5', '20')] }), { lines: [of(b, '5', '20')] });
    expect([await shop.stockOf(a), await costOf(a), await shop.stockOf(b), await costOf(b)]).toEqual([
      '5',
      '10.00',
      '5',
      '20.00',
    ]);
    await shop.addProduct({ id: b.id, tracksStock: true, cost: '25' });
    await correct(moved, { lines: [of(b, '5', '21')] });
    expect(await costOf(b)).toBe('25.00');
  });

  test('of two people correcting one purchase, the second is told and changes nothing', async () => {
    const { shop, buy, correct, correction, voiding, read } = await open();
    const invoice = await buy();
    await correct(invoice, { goods: '500', tax: '90' });
    const told = { status: 409, code: 'purchase_changed', authorName: shop.accountant.name };
    expect(await shop.admin.refusal(commands.correctPurchase, correction(invoice))).toMatchObject(told);
    expect(await shop.admin.refusal(commands.voidPurchase, voiding(invoice))).toMatchObject(told);
    expect(await read(invoice)).toMatchObject({ total: '590.00', revision: 2 });
  });

  test('what was paid beyond a lowered total is credit, and pays it again if it rises', async () => {
    const { buy, correct, owed } = await open();
    const lowered = await correct(await buy({ payment: { method: 'transfer' } }), { goods: '9000', tax: '1620' });
    expect([lowered.balance, await owed()]).toEqual(['0.00', '-1180.00']);
    const raised = await correct(lowered, { goods: '10100', tax: '1818' });
    expect([raised.balance, await owed()]).toEqual(['118.00', '118.00']);
  });

  test('the payment made with it can follow to another supplier, amount and drawer total', async () => {
    const { shop, buy, correct, addSupplier, owed } = await open();
    const other = await addSupplier({ taxId: '199999029' });
    const shift = await shop.openShift();
    const payment = { method: 'cash', shiftId: shift.id };
    const wrong = await buy({ goods: '800', tax: '144', payment });
    const right = await correct(wrong, { supplierId: other.id, goods: '80', tax: '14.40', payment, undoPayment: {} });
    expect([right.payment.amount, await owed(), await owed(other)]).toEqual(['94.40', '0.00', '0.00']);
    const { items } = await shop.admin.call(queries.listShiftEvents, { id: shift.id });
    expect(items.map(({ kind, amount }) => `${kind} ${amount}`).sort()).toEqual([
      'collection 944.00',
      'payout 94.40',
      'payout 944.00',
    ]);
  });

  test('a payment that follows is for the whole invoice, though a note came after it', async () => {
    const { buy, credit, correct, owed } = await open();
    const payment = { method: 'transfer' };
    const wrong = await buy({ payment });
    await credit(wrong, { goods: '1000', tax: '180' });
    const right = await correct(wrong, { goods: '9000', tax: '1620', payment, undoPayment: {} });
    expect([right.payment.amount, await owed()]).toEqual(['10620.00', '-1180.00']);
  });

  test('it cannot lose what a payment withheld, nor move after a payment', async () => {
    const { buy, correction, voiding, codeOf, owed, void: voidIt } = await open();
    const fee = await buy({ day: daysAgo(5), payment: { method: 'transfer', itbisWithheld: '540' } });
    for (const [command, input, code] of [
      [commands.correctPurchase, correction(fee, { goods: '1000', tax: '180' }), 'purchase_withheld'],
      [commands.correctPurchase, correction(fee, { day: daysAgo(4) }), 'purchase_paid_earlier'],
      [commands.voidPurchase, voiding(fee), 'purchase_withheld'],
    ]) {
      expect(await codeOf(command, input)).toBe(code);
    }
    await voidIt(fee, { undoPayment: {} });
    expect(await owed()).toBe('0.00');
  });

  test('it must still hold its credit notes, which follow its expense type and its ITBIS to cost', async () => {
    const { shop, buy, credit, correct, correction, voiding, codeOf, addSupplier } = await open();
    const product = await shop.addProduct({ stock: 0 });
    const invoice = await buy({ lines: [of(product, '10', '100')] });
    const [{ id }] = invoice.lines;
    await credit(invoice, { lines: [{ lineId: id, qty: '4' }] });
    const lines = [of(product, '10', '100', { id })];
    for (const [changes, code] of [
      [{ lines: [of(product, '3', '1000', { id })] }, 'purchase_below_notes'],
      [{ lines: [of(product, '10', '39', { id })] }, 'purchase_below_notes'],
      [{ lines: [of(product, '10', '100')] }, 'purchase_below_notes'],
      [{ lines, ncf: 'B0200000001' }, 'purchase_has_notes'],
      [{ lines, supplierId: (await addSupplier({ taxId: '199999029' })).id }, 'purchase_has_notes'],
    ]) {
      expect(await codeOf(commands.correctPurchase, correction(invoice, changes))).toBe(code);
    }
    expect(await codeOf(commands.voidPurchase, voiding(invoice))).toBe('purchase_has_notes');
    expect(await correct(invoice, { lines, expenseCode: '10', taxToCost: '90', ncf: 'B0100000001' })).toMatchObject({
      balance: '708.00',
      notes: [{ expenseCode: '10', taxToCost: '36.00', modifies: { ncf: 'B0100000001' } }],
    });
  });

  test('voiding undoes stock, cost and balance, keeps the record, and frees its NCF', async () => {
    const { shop, buy, costOf, owed, correction, codeOf, void: voidIt } = await open();
    const product = await shop.addProduct({ stock: 10, cost: '300' });
    const voided = await voidIt(await buy({ lines: [of(product, '20', '400')] }));
    expect([await shop.stockOf(product), await costOf(product), await owed()]).toEqual(['10', '300.00', '0.00']);
    expect(voided).toMatchObject({ voided: true, reported: false, total: '9440.00', balance: '0.00' });
    expect(voided.history.at(-1)).toMatchObject({ action: 'voided', reason: 'Digitada por error' });
    expect(await codeOf(commands.correctPurchase, correction(voided))).toBe('purchase_voided');
    expect(await buy({ ncf: voided.ncf })).toMatchObject({ voided: false });
  });
});

test('after any history stock and debt equal the records that stand, and voiding them all restores the cost', async () => {
  const { shop, supplier, input, noteInput, correction, voiding, read, owed, costOf, void: voidIt } = await open();
  const product = await shop.addProduct({ stock: 10, cost: '300' });
  const step = fc.record({
    action: fc.constantFrom('buy', 'correct', 'correct', 'note', 'note', 'rebate', 'pay', 'void'),
    pick: fc.nat(99),
    qty: fc.integer({ min: 1, max: 9 }).map(String),
    amount: fc.integer({ min: 1, max: 50_000 }).map(fromCents),
    flag: fc.boolean(),
  });
  const standing = async () =>
    Promise.all((await shop.accountant.call(queries.listPurchases)).items.reverse().map(read));
  const lineId = randomUUID();
  for (const { action, pick, qty, amount, flag } of fc.sample(step, { seed: 606, numRuns: 80, unbiased: true })) {
    const { items } = await shop.accountant.call(queries.listPurchases);
    const record = items[pick % items.length];
    const bought = { lines: [of(product, qty, amount, { id: lineId })], payment: flag ? { method: 'card' } : null };
    const [command, body] = {
      buy: () => [commands.recordPurchase, input(bought)],
      correct: () => [commands.correctPurchase, correction(record, { ...bought, undoPayment: pick % 2 ? {} : null })],
      note: () => [
        commands.recordSupplierNote,
        noteInput(record, { lines: [{ lineId, qty: '2' }], returnsStock: flag }),
      ],
      rebate: () => [commands.recordSupplierNote, noteInput(record, { goods: amount, tax: '0' })],
      pay: () => [commands.recordPayment, { id: randomUUID(), partyId: supplier.id, method: 'card', amount }],
      void: () => [commands.voidPurchase, voiding(record, { undoPayment: flag ? {} : null })],
    }[record ? action : 'buy']();
    expect((await shop.accountant.send(command, body)).status).toBeLessThan(500);
  }
  const records = await standing();
  const signed = (amountOf) => sumOf(records, (record) => amountOf(record) * (record.kind === 'credit_note' ? -1 : 1));
  const [{ paid }] = await server.sql(
    `select sum(case kind when 'payment' then amount_cents else -amount_cents end)::bigint as paid
     from party_payments where party_id = $1`,
    [supplier.id],
  );
  expect(new Set(records.map(({ kind, revision }) => `${kind} ${revision > 1}`)).size).toBe(3);
  expect(await owed()).toBe(fromCents(signed(({ total }) => toCents(total)) - paid));
  const moved = signed(({ lines }) => sumOf(lines, ({ qty, stocked }) => (stocked ? Number(qty) : 0)));
  expect(await shop.stockOf(product)).toBe(String(10 + moved));
  for (const { total, notes } of records)
    expect(sumOf(notes, (note) => toCents(note.total))).toBeLessThanOrEqual(toCents(total));
  for (const record of records.sort((a, b) => a.notes.length - b.notes.length)) await voidIt(record);
  expect([await shop.stockOf(product), await costOf(product), await owed()]).toEqual([
    '10',
    '300.00',
    fromCents(-paid),
  ]);
});
