import { randomUUID } from 'node:crypto';
import { commands, dayOf, expectedInShift, fromCents, queries, toCents } from '@pos/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createTestShop, startTestServer } from '../../testing';

const server = await startTestServer({ manualOutbox: true });
afterAll(() => server.close());

const PRICES = [4537, 1025, 99_999];
const OPENING_STOCK = 500;
const OPENING_CASH = 100_000_000;
const pick = (items, n) => items[n % items.length];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A shop, and beside it a tally kept only from what each step asked for or was handed back. */
async function newWorld() {
  const shop = await createTestShop(server);
  const call = (name, input) => shop.admin.call(commands[name], { id: randomUUID(), ...input });
  const products = [];
  for (const price of PRICES)
    products.push((await shop.addProduct({ price: fromCents(price), stock: OPENING_STOCK })).id);
  const warehouses = [shop.register.warehouseId, (await call('saveWarehouse', { name: 'Sucursal' })).id];
  const customers = [(await shop.addCustomer()).id, (await shop.addCustomer({ name: 'Taller' })).id];
  const supplier = (await call('saveSupplier', { name: 'Cementos SRL', taxId: '101000007' })).id;
  const shift = await shop.openShift(shop.admin, fromCents(OPENING_CASH));
  const stock = new Map(products.map((id) => [`${id} ${warehouses[0]}`, OPENING_STOCK]));
  const owed = new Map([...customers, supplier].map((id) => [id, 0]));
  const add = (map, key, amount) => map.set(key, (map.get(key) ?? 0) + amount);
  return {
    ...{ shop, call, products, warehouses, customers, supplier, shift, stock, owed },
    ...{ invoices: [], deliveries: [], payments: [], purchases: [], cash: OPENING_CASH },
    move: (productId, warehouseId, qty) => add(stock, `${productId} ${warehouseId}`, qty),
    owe: (partyId, cents) => add(owed, partyId, cents),
  };
}

const totalOf = (world, productId, qty) => {
  const net = PRICES[world.products.indexOf(productId)] * qty;
  return net + Math.floor((net * 18 + 50) / 100);
};

async function invoice(world, { customerId, warehouseId, productId, qty, source }, cashShare) {
  const total = totalOf(world, productId, qty);
  const cash = Math.floor((total * cashShare) / 2);
  const payments = Object.entries({ cash, credit: total - cash })
    .filter(([, cents]) => cents > 0)
    .map(([method, cents]) => ({ method, amount: fromCents(cents) }));
  const lines = [{ productId, qty: String(qty), source }];
  const { id, lines: sold } = await world.call('issueInvoice', { customerId, warehouseId, lines, payments });
  world.invoices.push({ id, lineId: sold[0].id, customerId, warehouseId, productId, left: qty, total, credited: 0 });
  world.owe(customerId, total - cash);
  world.cash += cash;
}

const termsOf = ({ customers, warehouses, products }, [a, b, c, d]) => ({
  customerId: pick(customers, a),
  warehouseId: pick(warehouses, b),
  productId: pick(products, c),
  qty: 1 + (d % 7),
});

const purchaseOf = (world, { productId, warehouseId, qty }, ncf) => ({
  ...{ supplierId: world.supplier, ncf, day: dayOf(server.now()), expenseCode: '09', warehouseId },
  lines: [{ productId, qty: String(qty), unitCost: '100' }],
});

/** Each returns false when the history so far gives it nothing to do. */
const STEPS = {
  async sell(world, n) {
    const terms = termsOf(world, n);
    await invoice(world, terms, n[4] % 3);
    world.move(terms.productId, terms.warehouseId, -terms.qty);
  },
  async deliver(world, n) {
    const { productId, qty, ...heading } = termsOf(world, n);
    const { id, lines } = await world.call('saveDocument', {
      type: 'delivery',
      ...heading,
      lines: [{ productId, qty: String(qty) }],
    });
    world.deliveries.push({ ...heading, productId, qty, left: qty, source: { documentId: id, lineId: lines[0].id } });
    world.move(productId, heading.warehouseId, -qty);
  },
  async bill(world, n) {
    const delivery = pick(
      world.deliveries.filter(({ left }) => left > 0),
      n[0],
    );
    if (!delivery) return false;
    const qty = 1 + (n[1] % delivery.left);
    await invoice(world, { ...delivery, qty }, 0);
    delivery.left -= qty;
  },
  async voidDelivery(world, n) {
    const delivery = pick(
      world.deliveries.filter(({ left, qty }) => left === qty),
      n[0],
    );
    if (!delivery) return false;
    await world.call('voidDocument', { id: delivery.source.documentId, revision: 1 });
    world.move(delivery.productId, delivery.warehouseId, delivery.qty);
    delivery.left = 0;
  },
  async takeBack(world, n) {
    const sale = pick(world.invoices, n[0]);
    if (!sale) return false;
    const [qty, restock] = [1 + (n[1] % (sale.left + 1)), n[2] % 3 > 0];
    const input = {
      invoiceId: sale.id,
      lines: [{ lineId: sale.lineId, qty: String(qty) }],
      restock,
      refund: pick(['cash', 'keep'], n[3]),
    };
    if (qty > sale.left) {
      const { code } = await world.shop.admin.refusal(commands.issueCreditNote, { id: randomUUID(), ...input });
      return expect(code).toBe(sale.left === 0 ? 'nothing_left' : 'more_than_left');
    }
    const note = await world.call('issueCreditNote', input);
    const refunded = sum(note.payments.map(({ amount }) => toCents(amount)));
    sale.left -= qty;
    sale.credited += toCents(note.total);
    world.owe(sale.customerId, refunded - toCents(note.total));
    world.cash -= refunded;
    if (restock) world.move(sale.productId, sale.warehouseId, qty);
  },
  async pay(world, n) {
    const partyId = pick([...world.customers, world.supplier], n[0]);
    const [cents, method] = [1 + n[1] * 37, pick(['cash', 'transfer'], n[2])];
    const { id } = await world.call('recordPayment', { partyId, method, amount: fromCents(cents) });
    const cash = method === 'cash' ? (partyId === world.supplier ? -cents : cents) : 0;
    world.payments.push({ id, partyId, cents, cash });
    world.owe(partyId, -cents);
    world.cash += cash;
  },
  async reverse(world, n) {
    const [payment] = world.payments.splice(n[0] % world.payments.length, 1);
    if (!payment) return false;
    await world.call('reversePayment', { paymentId: payment.id, reason: 'Error' });
    world.owe(payment.partyId, payment.cents);
    world.cash -= payment.cash;
  },
  async applyCredit(world, n) {
    const partyId = pick(world.customers, n[0]);
    const { charges, credits } = await world.shop.admin.call(queries.getAccount, { id: partyId });
    if (charges.length === 0 || credits.length === 0) return false;
    await world.call('applyCredit', { partyId });
  },
  async buy(world, n) {
    const terms = termsOf(world, n);
    const ncf = `B01${String(world.purchases.length + 1).padStart(8, '0')}`;
    const { id, revision } = await world.call('recordPurchase', purchaseOf(world, terms, ncf));
    world.purchases.push({ id, revision, ncf, terms });
    world.move(terms.productId, terms.warehouseId, terms.qty);
    world.owe(world.supplier, terms.qty * 11_800);
  },
  async correctPurchase(world, n) {
    const purchase = pick(world.purchases, n[4]);
    if (!purchase) return false;
    const [{ id, revision, ncf, terms: was }, terms] = [purchase, termsOf(world, n)];
    const corrected = await world.call('correctPurchase', { ...purchaseOf(world, terms, ncf), id, revision });
    Object.assign(purchase, { terms, revision: corrected.revision });
    world.move(was.productId, was.warehouseId, -was.qty);
    world.move(terms.productId, terms.warehouseId, terms.qty);
    world.owe(world.supplier, (terms.qty - was.qty) * 11_800);
  },
  async transfer(world, n) {
    const { productId, warehouseId, qty } = termsOf(world, n);
    const toWarehouseId = world.warehouses.find((id) => id !== warehouseId);
    await world.call('transferStock', { warehouseId, toWarehouseId, lines: [{ productId, qty: String(qty) }] });
    world.move(productId, warehouseId, -qty);
    world.move(productId, toWarehouseId, qty);
  },
};

async function checkAgainstTally({ shop, shift, stock, owed, invoices, cash }) {
  const rows = (text) => server.sql(text, [shop.id]);
  const asMap = (found) => new Map(found.map(({ key, value }) => [key, Number(value)]));
  const inStock = "product_id || ' ' || warehouse_id as key, sum(qty_hundredths) / 100 as value";
  for (const table of ['stock_levels', 'stock_moves']) {
    expect(asMap(await rows(`select ${inStock} from ${table} where business_id = $1 group by 1`))).toEqual(stock);
  }
  const ofEntries = (column) => `(select coalesce(sum(${column}), 0) from account_entries where party_id = parties.id)`;
  for (const value of ['balance_cents', ofEntries('amount_cents'), ofEntries('open_cents')]) {
    expect(asMap(await rows(`select id as key, ${value} as value from parties where business_id = $1`))).toEqual(owed);
  }
  const astray = `select d.id from documents d left join account_entries e using (business_id, id)
                  where business_id = $1 and balance_cents <> abs(coalesce(open_cents, 0))`;
  expect(await rows(astray)).toEqual([]);
  for (const { left, total, credited } of invoices) {
    if (left === 0) expect(credited).toBe(total);
    else expect(credited).toBeLessThan(total);
  }
  expect(expectedInShift(await shop.admin.call(queries.getShift, { id: shift.id })).cash).toBe(cash);
}

test('after any history stock equals its moves, a balance its invoices less notes and payments, and no notes exceed their invoice', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), 'sell', 'takeBack', 'takeBack'),
    fc.array(fc.nat(5000), { minLength: 5, maxLength: 5 }),
  );
  const taken = new Set();
  const property = fc.asyncProperty(fc.array(step, { minLength: 45, maxLength: 45 }), async (history) => {
    const world = await newWorld();
    for (const [name, numbers] of history) if ((await STEPS[name](world, numbers)) !== false) taken.add(name);
    await checkAgainstTally(world);
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: Number(process.env.HISTORIES ?? 6), endOnFailure: true });
  expect([...taken].sort()).toEqual(Object.keys(STEPS).sort());
});

test('a credit sale of 1,062 is paid off later and 531 returned: that much is refunded, and no more', async () => {
  const { shop, call, customers, shift } = await newWorld();
  const [customerId] = customers;
  const lines = [{ description: 'Cemento', qty: '2', unitPrice: '450', tax: '18' }];
  const sale = await call('issueInvoice', { customerId, lines, payments: [{ method: 'credit', amount: '1062' }] });
  await call('recordPayment', { partyId: customerId, method: 'transfer', amount: '1062' });
  const note = await call('issueCreditNote', { invoiceId: sale.id, lines: [{ lineId: sale.lines[0].id, qty: '1' }] });
  expect(note.modifies).toMatchObject({ debtLowered: '0.00', kept: '531.00' });
  const refund = { id: randomUUID(), partyId: customerId, method: 'cash' };
  expect(await shop.admin.refusal(commands.refundCredit, { ...refund, amount: '531.01' })).toMatchObject({
    available: '531.00',
  });
  await call('refundCredit', { ...refund, amount: '531' });
  expect(expectedInShift(await shop.admin.call(queries.getShift, { id: shift.id })).cash).toBe(OPENING_CASH - 53_100);
});
