import { randomUUID } from 'node:crypto';
import { commands, MAX_COUNT_LINES, push, queries, REPRICING_SLICE } from '@pos/core';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { lockBusiness } from '../../db/business-lock';
import { createTestShop, PIN, startTestServer } from '../../testing';
import { buyerOf } from '../../testing/purchases';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

afterEach(async () => {
  const astray = await server.sql(`
    select product_id from stock_levels l left join (
      select business_id, product_id, warehouse_id, sum(qty_hundredths) as moved,
        (array_agg(level_hundredths order by id desc))[1] as running
      from stock_moves group by 1, 2, 3) m using (business_id, product_id, warehouse_id)
    where l.qty_hundredths <> coalesce(moved, 0) or l.qty_hundredths <> coalesce(running, 0)`);
  expect(astray).toEqual([]);
});

const MINUTE = 60_000;
const fieldError = (field, code) => ({ code: 'invalid_input', errors: [{ field, code }] });
const line = ({ id }, qty, more = {}) => ({ productId: id, qty: String(qty), ...more });

/** A shop with a second warehouse, and 10 of cement in the first. */
async function twoBranches(profile = {}) {
  const shop = await createTestShop(server, profile);
  const main = shop.register.warehouseId;
  const { id: branch } = await shop.admin.call(commands.saveWarehouse, { id: randomUUID(), name: 'Sucursal' });
  const cement = await shop.addProduct({ stock: 10 });
  const entry = (lines, more = {}) => ({ id: randomUUID(), warehouseId: main, lines, ...more });
  const sale = (qty, more = {}) => ({
    ...{ id: randomUUID(), lines: [line(cement, qty)] },
    ...{ payments: [{ method: 'card', amount: String(531 * qty) }], ...more },
  });
  return {
    ...{ ...shop, main, branch, cement, entry, sale },
    transfer: (lines, more = {}) => entry(lines, { toWarehouseId: branch, ...more }),
    sell: (qty) => shop.seller.call(commands.issueInvoice, sale(qty)),
    moves: async (filter = {}, person = shop.admin) =>
      (await person.call(queries.listStockMoves, { id: cement.id, ...filter })).items,
    /** In the main warehouse and in the branch. */
    async levels(product = cement) {
      const { stock } = await shop.everything();
      return [main, branch].map((id) => stock.find((at) => at.productId === product.id && at.warehouseId === id)?.qty);
    },
    /** What is on the shelf at this moment, after which a minute goes by. */
    counted(qty) {
      server.advance(MINUTE);
      const counted = line(cement, qty, { countedAt: server.now().toISOString() });
      server.advance(MINUTE);
      return entry([counted]);
    },
  };
}

describe('warehouses and registers', () => {
  test("a second branch's register sells from its own stock", async () => {
    const shop = await twoBranches();
    const register = { id: randomUUID(), name: 'Caja 2', warehouseId: shop.branch };
    await shop.admin.call(commands.saveRegister, register);
    await shop.admin.call(commands.transferStock, shop.transfer([line(shop.cement, 4)]));
    await shop.setPin();
    const opening = { id: randomUUID(), registerId: register.id, openingCash: '0', pin: PIN };
    await shop.cashier.call(commands.openShift, opening);
    await shop.cashier.call(commands.issueInvoice, shop.sale(1, { shiftId: opening.id }));
    expect(await shop.levels()).toEqual(['6', '3']);

    for (const change of [{ warehouseId: shop.main }, { active: false }]) {
      const refusal = await shop.admin.refusal(commands.saveRegister, { ...register, ...change });
      expect(refusal).toMatchObject({ code: 'register_in_use', cashierName: shop.cashier.name });
    }
    expect(await shop.admin.call(commands.saveRegister, { ...register, name: 'Patio' })).toMatchObject({
      name: 'Patio',
    });
  });

  test('there is always one main warehouse, and it serves sales away from the till', async () => {
    const shop = await twoBranches();
    const branch = { id: shop.branch, name: 'Sucursal' };
    await shop.admin.call(commands.saveWarehouse, { ...branch, main: true });
    await shop.admin.call(commands.saveWarehouse, { ...branch, main: false });
    expect((await shop.everything()).warehouses.filter(({ main }) => main)).toMatchObject([branch]);
    await shop.sell(1);
    expect(await shop.levels()).toEqual(['10', '-1']);
    const refusal = await shop.admin.refusal(commands.saveWarehouse, { ...branch, active: false });
    expect(refusal.code).toBe('warehouse_is_main');
  });

  test('a warehouse is deactivated only when empty and without registers, and then receives nothing', async () => {
    const shop = await twoBranches();
    const { admin, cement } = shop;
    const closing = { id: shop.branch, name: 'Sucursal', active: false };
    const register = { id: randomUUID(), name: 'Caja 2', warehouseId: shop.branch };
    await admin.call(commands.saveRegister, register);
    await admin.call(commands.transferStock, shop.transfer([line(cement, 4)]));
    expect(await admin.refusal(commands.saveWarehouse, closing)).toMatchObject({ registerName: 'Caja 2' });
    await admin.call(commands.saveRegister, { ...register, active: false });
    expect(await admin.refusal(commands.saveWarehouse, closing)).toMatchObject({
      code: 'warehouse_not_empty',
      products: 1,
    });
    const back = { warehouseId: shop.branch, toWarehouseId: shop.main };
    await admin.call(commands.transferStock, shop.transfer([line(cement, 4)], back));
    await admin.call(commands.saveWarehouse, closing);

    const transfer = shop.transfer([line(cement, 1)]);
    expect(await admin.refusal(commands.transferStock, transfer)).toMatchObject(
      fieldError('toWarehouseId', 'warehouse_inactive'),
    );
    expect(await admin.refusal(commands.saveRegister, register)).toMatchObject(
      fieldError('warehouseId', 'warehouse_inactive'),
    );
    await shop.setPin();
    const opening = { id: randomUUID(), registerId: register.id, openingCash: '0', pin: PIN };
    expect(await shop.cashier.refusal(commands.openShift, opening)).toMatchObject(
      fieldError('registerId', 'not_found'),
    );
    expect((await admin.refusal(commands.saveRegister, { ...shop.register, active: false })).code).toBe(
      'last_register',
    );
  });

  test('names are not repeated, whatever their case and accents', async () => {
    const { admin } = await createTestShop(server);
    const refusal = await admin.refusal(commands.saveWarehouse, { id: randomUUID(), name: 'ALMACEN principal' });
    expect(refusal).toMatchObject(fieldError('name', 'duplicate'));
  });
});

describe('transfers and adjustments', () => {
  test('a transfer moves several lines once, however often it is sent, and is numbered and listed', async () => {
    const shop = await twoBranches();
    const sand = await shop.addProduct({ name: 'Arena', stock: 5 });
    const input = shop.transfer([line(shop.cement, 4), line(sand, '0.5')], { note: 'Camión de Ramón' });
    const sent = await Promise.all([1, 2].map(() => shop.admin.call(commands.transferStock, input)));
    expect(sent[0]).toEqual(sent[1]);
    expect([await shop.levels(), await shop.levels(sand)]).toEqual([
      ['6', '4'],
      ['4.5', '0.5'],
    ]);
    expect((await shop.admin.refusal(commands.transferStock, { ...input, note: null })).code).toBe('id_reused');

    await shop.admin.call(commands.transferStock, shop.transfer([line(sand, 1)]));
    const numbers = async (filter) =>
      (await shop.seller.call(queries.listStockEntries, filter)).items.map(({ number }) => number);
    expect(await numbers({ kind: 'transfer' })).toEqual([2, 1]);
    expect(await numbers({ search: 'camion' })).toEqual([1]);
    expect(await numbers({ search: 'TR-000002' })).toEqual([2]);
    expect(await numbers({ kind: 'count' })).toEqual([]);
    expect(await shop.seller.call(queries.getStockEntry, { id: input.id })).toMatchObject({
      authorName: shop.admin.name,
      lines: [
        { name: 'Cemento 42.5kg', qty: '4' },
        { name: 'Arena', qty: '0.5' },
      ],
    });
  });

  test('with negative stock off, two transfers at once cannot together take more than there is', async () => {
    const shop = await twoBranches({ allowNegativeStock: false });
    const send = () => shop.admin.send(commands.transferStock, shop.transfer([line(shop.cement, 6)]));
    const replies = await Promise.all([send(), send()]);
    expect(await replies.find(({ ok }) => !ok).json()).toMatchObject({ code: 'insufficient_stock', available: '4' });
    const breakage = shop.entry([line(shop.cement, 5)], { direction: 'out', reason: 'damaged' });
    expect((await shop.admin.refusal(commands.adjustStock, breakage)).code).toBe('insufficient_stock');
    expect((await shop.admin.call(commands.transferStock, shop.transfer([line(shop.cement, 4)]))).number).toBe(2);
    expect(await shop.levels()).toEqual(['0', '10']);
  });

  test('with it on, a transfer may overdraw', async () => {
    const shop = await twoBranches();
    await shop.admin.call(commands.transferStock, shop.transfer([line(shop.cement, 12)]));
    expect(await shop.levels()).toEqual(['-2', '12']);
  });

  test('bad input is named, and nothing moves', async () => {
    const shop = await twoBranches();
    const freight = await shop.addProduct({ name: 'Acarreo', kind: 'service' });
    const foreign = await twoBranches();
    const one = line(shop.cement, 1);
    for (const [input, problem] of [
      [shop.transfer([]), fieldError('lines', 'required')],
      [shop.transfer([line(shop.cement, 0)]), fieldError('lines.0.qty', 'not_positive')],
      [shop.transfer([one, one]), fieldError('lines.1.productId', 'repeated_product')],
      [shop.transfer([one], { toWarehouseId: shop.main }), fieldError('toWarehouseId', 'same_warehouse')],
      [shop.transfer([one], { toWarehouseId: foreign.branch }), fieldError('toWarehouseId', 'not_found')],
      [shop.transfer([one, line(foreign.cement, 1)]), { code: 'unknown_product', line: 1 }],
      [shop.transfer([one, line(freight, 1)]), { code: 'stock_not_tracked', line: 1 }],
    ]) {
      expect(await shop.admin.refusal(commands.transferStock, input)).toMatchObject(problem);
    }
    const adjust = (more) => shop.admin.refusal(commands.adjustStock, shop.entry([one], { direction: 'in', ...more }));
    expect(await adjust({ reason: 'other' })).toMatchObject(fieldError('note', 'required'));
    expect(await adjust({ reason: 'damaged' })).toMatchObject(fieldError('reason', 'invalid'));
    expect(await shop.levels()).toEqual(['10', undefined]);
  });
});

describe('a count', () => {
  test('keeps the sales made before and after the product was counted', async () => {
    const shop = await twoBranches();
    await shop.sell(1);
    const count = shop.counted(8);
    await shop.sell(3);
    const { lines } = await shop.admin.call(queries.previewCount, { warehouseId: shop.main, lines: count.lines });
    expect(lines).toMatchObject([{ expected: '9', counted: '8', qty: '-1', movedSince: '-3', resulting: '5' }]);
    await shop.sell(1);
    await shop.admin.call(commands.applyCount, count);
    expect(await shop.levels()).toEqual(['4', undefined]);
    const saved = await shop.admin.call(queries.getStockEntry, { id: count.id });
    expect(saved).toMatchObject({ kind: 'count', number: 1, lines: [{ expected: '9', counted: '8', qty: '-1' }] });
  });

  test.each([
    ['in order', [0, 1]],
    ['the later one first', [1, 0]],
    ['each twice, under new ids', [0, 0, 1, 1]],
  ])('made by two people finds a loss once, applied %s', async (_order, order) => {
    const shop = await twoBranches();
    const counts = [shop.counted(8)];
    await shop.sell(1);
    counts.push(shop.counted(7));
    for (const index of order) await shop.admin.call(commands.applyCount, { ...counts[index], id: randomUUID() });
    expect(await shop.levels()).toEqual(['7', undefined]);
  });

  test('gives way to a later one that found nothing missing, and to a level typed on the product', async () => {
    const shop = await twoBranches();
    const mistaken = shop.counted(2);
    await shop.admin.call(commands.applyCount, shop.counted(10));
    await shop.admin.call(commands.applyCount, mistaken);
    expect((await shop.admin.call(queries.getStockEntry, { id: mistaken.id })).lines).toMatchObject([
      { superseded: true },
    ]);
    const stale = shop.counted(8);
    await shop.addProduct({ id: shop.cement.id, stock: 8 });
    await shop.admin.call(commands.applyCount, stale);
    expect(await shop.levels()).toEqual(['8', undefined]);
  });

  test.each(['before', 'after'])(
    'does not lose twice what a till sold offline and sent %s it was applied',
    async (sent) => {
      const shop = await twoBranches();
      const [{ id: shiftId }, phone] = [await shop.openShift(), await shop.cashier.onPhone()];
      const offline = (qty) => {
        const input = shop.sale(qty, { shiftId });
        return { id: input.id, name: 'issueInvoice', input, completedOfflineAt: server.now().toISOString() };
      };
      const earlier = offline(2);
      const count = shop.counted(8);
      const sales = { commands: [earlier, offline(1)] };
      if (sent === 'before') await phone.call(push, sales);
      await shop.admin.call(commands.applyCount, count);
      expect((await phone.call(push, sales)).results).toMatchObject([{ outcome: 'done' }, { outcome: 'done' }]);
      expect(await shop.levels()).toEqual(['7', undefined]);
    },
  );

  test('takes a time in the future as now, and refuses one from long ago', async () => {
    const shop = await twoBranches();
    const at = (countedAt) => shop.entry([line(shop.cement, 0, { countedAt })], { warehouseId: shop.branch });
    await shop.admin.call(commands.applyCount, at('2999-01-01T00:00:00Z'));
    await shop.admin.call(commands.applyCount, shop.entry([line(shop.cement, 3)], { warehouseId: shop.branch }));
    expect(await shop.levels()).toEqual(['10', '3']);
    expect((await shop.admin.refusal(commands.applyCount, at('2020-01-01T00:00:00Z'))).code).toBe('count_too_old');
    expect((await shop.admin.refusal(commands.applyCount, at('0000-01-01T00:00:00Z'))).code).toBe('invalid_input');
    const lines = Array.from({ length: MAX_COUNT_LINES + 1 }, () => line({ id: randomUUID() }, 1));
    expect(await shop.admin.refusal(commands.applyCount, shop.entry(lines))).toMatchObject(
      fieldError('lines', 'too_many'),
    );
  });
});

describe("a product's history", () => {
  test('says when, why, who and where, with the level after each move', async () => {
    const shop = await twoBranches();
    const lines = [line(shop.cement, 1), line(shop.cement, 2)];
    const sale = await shop.admin.call(commands.issueInvoice, shop.sale(3, { lines }));
    await shop.admin.call(commands.transferStock, shop.transfer([line(shop.cement, 4)]));
    await shop.admin.call(
      commands.adjustStock,
      shop.entry([line(shop.cement, '0.5')], { direction: 'out', reason: 'damaged' }),
    );
    await shop.sell(1);
    expect(await shop.moves()).toMatchObject([
      { reason: 'sale', qty: '-1', level: '1.5', authorName: shop.seller.name },
      { reason: 'adjust', qty: '-0.5', level: '2.5', entry: { kind: 'adjustment', reason: 'damaged' } },
      { reason: 'transfer', qty: '4', level: '4', warehouseId: shop.branch, entry: { number: 1 } },
      { reason: 'transfer', qty: '-4', level: '3', warehouseId: shop.main },
      { reason: 'sale', qty: '-2', level: '7', source: { kind: 'document', id: sale.id } },
      { reason: 'sale', qty: '-1', level: '9', movedAt: sale.issuedAt },
      { reason: 'adjust', qty: '10', level: '10', source: null, entry: null },
    ]);
    expect(await shop.moves({ warehouseId: shop.branch })).toHaveLength(1);
    const seenBySeller = await shop.moves({ reason: 'sale' }, shop.seller);
    expect(seenBySeller.map(({ source }) => source !== null)).toEqual([true, false, false]);
  });

  test('leads to the delivery note, return or purchase behind a move', async () => {
    const shop = await twoBranches();
    const { id: customerId } = await shop.addCustomer();
    const lines = [line(shop.cement, 4)];
    const delivery = await shop.admin.call(commands.saveDocument, {
      id: randomUUID(),
      type: 'delivery',
      customerId,
      lines,
    });
    const sale = await shop.sell(2);
    const returned = { id: randomUUID(), invoiceId: sale.id, lines: [{ lineId: sale.lines[0].id, qty: '1' }] };
    await shop.admin.call(commands.issueCreditNote, returned);
    const purchase = await (await buyerOf(shop, server)).buy({ lines: [line(shop.cement, 20, { unitCost: '380' })] });
    expect(await shop.moves()).toMatchObject([
      { reason: 'purchase', level: '25', source: { kind: 'purchase', id: purchase.id, label: purchase.ncf } },
      { reason: 'credit_note', level: '5', source: { kind: 'document', id: returned.id } },
      { reason: 'sale', level: '4' },
      { reason: 'delivery', level: '6', source: { kind: 'document', id: delivery.id } },
      { reason: 'adjust' },
    ]);
    expect(await shop.moves({ reason: 'purchase' }, shop.seller)).toMatchObject([{ source: null }]);
  });

  test('pages by key', async () => {
    const shop = await twoBranches();
    await shop.admin.call(commands.issueInvoice, shop.sale(60, { lines: Array(60).fill(line(shop.cement, 1)) }));
    const first = await shop.admin.call(queries.listStockMoves, { id: shop.cement.id });
    const levels = [...first.items, ...(await shop.moves({ after: first.next }))].map(({ level }) => Number(level));
    expect(levels).toEqual(Array.from({ length: 61 }, (_, index) => index - 50));
  });
});

/** At 100.00 each, never stocked. */
function addMany(shop, count, categoryId = null) {
  return server.running.services.db.transaction(async (tx) => {
    await lockBusiness(tx, shop.id);
    await sql`
      insert into products (id, name, search_key, kind, unit, price_cents, tax, tracks_stock, active, category_id, min_stock_hundredths)
      select gen_random_uuid(), 'a' || n, 'a' || n, 'goods', 'unit', 10000, '18', true, true, ${categoryId}, 0
      from generate_series(1, ${count}::int) as n`.execute(tx);
  });
}

test('a product is low at its minimum, over all warehouses or in one that has held it', async () => {
  const shop = await twoBranches();
  const [paint] = [
    await shop.addProduct({ name: 'Pintura', stock: 12, minStock: '5' }),
    await shop.addProduct({ name: 'Varilla', stock: 5, minStock: '5' }),
    await shop.addProduct({ name: 'Zinc', stock: 1, minStock: '5', active: false }),
  ];
  await shop.admin.call(commands.transferStock, shop.transfer([line(paint, 2)]));
  const low = async (filter) => (await shop.seller.call(queries.listStock, { show: 'low', ...filter })).items;
  expect(await low({})).toMatchObject([{ name: 'Varilla', qty: '5', minStock: '5' }]);
  await addMany(shop, 600);
  expect(await low({ warehouseId: shop.branch })).toMatchObject([{ name: 'Pintura', qty: '2' }]);
  expect((await shop.seller.call(queries.listStock, { search: 'pintura' })).items).toMatchObject([
    { qty: '12', low: false },
  ]);
  const { items, next } = await shop.seller.call(queries.listStock, { show: 'low' });
  expect(new Set([...items, ...(await low({ after: next }))].map(({ name }) => name)).size).toBe(100);
});

test('repricing goes a slice at a time, and no repeat applies twice', async () => {
  const shop = await twoBranches();
  const { id: categoryId } = await shop.admin.call(commands.saveCategory, { id: randomUUID(), name: 'Tornillos' });
  const total = REPRICING_SLICE * 2 + 1;
  await addMany(shop, total, categoryId);
  const input = { id: randomUUID(), categoryId, direction: 'up', percent: '12.5', step: '5.00', rounding: 'up' };
  const refusal = (change) => shop.admin.refusal(commands.repriceCategory, { ...input, ...change });
  expect(await shop.admin.call(commands.repriceCategory, input)).toMatchObject({
    total,
    seen: REPRICING_SLICE,
    done: false,
  });
  expect((await refusal({ percent: '13' })).code).toBe('id_reused');
  expect((await refusal({ id: randomUUID() })).code).toBe('repricing_unfinished');
  await Promise.all(Array.from({ length: 4 }, () => shop.admin.call(commands.repriceCategory, input)));

  expect((await shop.admin.call(queries.listRepricings)).items).toMatchObject([{ changed: total, done: true }]);
  const prices = (await shop.everything()).products.map(({ price }) => price).sort();
  expect(prices).toEqual([...Array(total).fill('115.00'), '450.00']);
  const fresh = { id: randomUUID() };
  expect(await refusal({ ...fresh, percent: '0' })).toMatchObject(fieldError('percent', 'not_positive'));
  expect(await refusal({ ...fresh, direction: 'down', percent: '100' })).toMatchObject(
    fieldError('percent', 'cut_too_deep'),
  );
  expect(await refusal({ ...fresh, categoryId: randomUUID() })).toMatchObject(fieldError('categoryId', 'not_found'));
});

test("a purchase's new average cost reaches devices, and survives a save that did not touch it", async () => {
  const shop = await createTestShop(server);
  const { id } = await shop.addProduct({ cost: '300', stock: 10 });
  const { scope, version: since } = await shop.admin.call(queries.pull);
  await (await buyerOf(shop, server)).buy({ lines: [line({ id }, 10, { unitCost: '325' })] });
  expect((await shop.admin.call(queries.pull, { scope, since })).changes.products).toMatchObject([{ cost: '312.50' }]);
  expect(await shop.addProduct({ id, price: '460', cost: '300', keepCost: true })).toMatchObject({ cost: '312.50' });
  expect(await shop.addProduct({ id, cost: '305' })).toMatchObject({ cost: '305.00' });
});
