// Plain integer arithmetic, apart from the product's own, so that the two can disagree.
import assert from 'node:assert/strict';
import { queries } from '@pos/core';
import { checkRestore } from './restore';
import { checkLeases, commandsOn } from './signing';

export const OPENING_STOCK = 100;
export const FIRST_RANGE_END = 8;
export const SECOND_RANGE_START = 101;

export const pesos = (cents) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
const centsOf = (amount) => Number(amount.replace('.', ''));
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

export const totalOf = (lines) =>
  sum(
    lines.map(
      ({ qty, price, tax }) =>
        qty * centsOf(price) + Math.floor((qty * centsOf(price) * (Number(tax) || 0) + 50) / 100),
    ),
  );

const paidBy = (charge, method) => sum(charge.payments.map(([used, cents]) => (used === method ? cents : 0)));
const signatureOf = (shiftId, total, payments) => JSON.stringify([shiftId, total, payments]);

/** The attempt of each paid sale that the server kept. If it is not the one on the receipt, that one must be under review. */
async function landedCharges({ shop, server, book, count }, neverSent) {
  const rows = await server.sql(
    `select id, shift_id, total_cents, (select json_agg(json_build_array(method, tendered_cents) order by position)
       from payments p where p.business_id = d.business_id and document_id = d.id) as payments
     from documents d where business_id = $1`,
    [shop.id],
  );
  for (const [id, sale] of book.sales) {
    if (!neverSent.has(id) || rows.some((row) => row.id === id)) continue;
    count('sales that never left a lost device');
    book.lostSales.set(id, sale);
    book.sales.delete(id);
  }
  const parked = await server.sql(
    "select command_id, problems from review_flags where business_id = $1 and parked and command_name = 'issueInvoice'",
    [shop.id],
  );
  const reasons = parked.map(({ command_id, problems }) => `; ${command_id} is parked as ${problems[0].code}`).join('');
  const ids = rows.map(({ id }) => id).sort();
  assert.deepEqual(ids, [...book.sales.keys()].sort(), `a paid sale is lost or doubled${reasons}`);
  return rows.map((row) => {
    const { attempts, receipt } = book.sales.get(row.id);
    const stored = signatureOf(row.shift_id, row.total_cents, row.payments);
    const charge = attempts.find(({ shiftId, total, payments }) => signatureOf(shiftId, total, payments) === stored);
    assert(charge, `sale ${row.id} was stored with other figures than any that were charged`);
    const shown = signatureOf(
      receipt.shiftId,
      centsOf(receipt.total),
      receipt.payments.map(({ method, tendered }) => [method, centsOf(tendered)]),
    );
    if (shown !== stored && !neverSent.has(row.id)) {
      count('sales overtaken by an earlier attempt, and parked');
      assert(
        parked.some(({ command_id }) => command_id === row.id),
        `sale ${row.id} differs from its receipt, and nobody is told`,
      );
    }
    return charge;
  });
}

async function checkNumbers(day, leased) {
  const { shop, server, beforeRestore } = day;
  const rows = await server.sql(
    'select ecf_type, encf, fiscal_status from documents where business_id = $1 order by encf',
    [shop.id],
  );
  for (const type of beforeRestore ? [] : ['E31', 'E32']) {
    const unleased = rows.filter(({ ecf_type, encf }) => ecf_type === type && !leased.has(encf));
    const numbers = unleased.map(({ encf }) => Number(encf?.slice(3)));
    const expected = [];
    for (let number = 1; expected.length < numbers.length; number++) {
      if (type === 'E32' && number === FIRST_RANGE_END + 1) number = SECOND_RANGE_START;
      if (!leased.has(type + String(number).padStart(10, '0'))) expected.push(number);
    }
    assert.deepEqual(numbers, expected, 'an eNCF is repeated or skipped');
  }
  assert.deepEqual(
    rows.filter(({ fiscal_status }) => fiscal_status !== 'accepted'),
    [],
    'an e-CF was not accepted',
  );
  const sent = server.simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc);
  assert.deepEqual(
    sent.map(({ encf }) => encf).sort(),
    [...rows.map(({ encf }) => encf), ...(beforeRestore ? await checkRestore(day, sent) : [])].sort(),
    'DGII did not get each e-CF once',
  );
}

async function checkShifts({ shop, server, book }, charges, neverSent) {
  const stored = new Set(
    (await server.sql('select id from shift_events where business_id = $1', [shop.id])).map(({ id }) => id),
  );
  for (const [id, { isCertain }] of book.cashIn)
    assert(!isCertain || stored.has(id) || neverSent.has(id), 'cash put in the drawer is not on record');
  for (const { id, status, totals } of (await shop.admin.call(queries.listShifts)).items) {
    const own = charges.filter(({ shiftId }) => shiftId === id);
    const taken = (method) => sum(own.map((charge) => paidBy(charge, method)));
    const sales = sum(own.map(({ total }) => total));
    const cashIn = sum(
      [...book.cashIn].map(([eventId, { shiftId, cents }]) => (shiftId === id && stored.has(eventId) ? cents : 0)),
    );
    const expected = [
      own.length,
      sales,
      sales - taken('card') - taken('transfer') - taken('credit'),
      taken('card'),
      taken('transfer'),
      cashIn,
    ];
    const kept = centsOf(totals.cash) - centsOf(totals.change);
    assert.deepEqual(
      [
        totals.salesCount,
        centsOf(totals.sales),
        kept,
        ...[totals.card, totals.transfer, totals.events.cashIn.amount].map(centsOf),
      ],
      expected,
      `shift ${id} does not add up`,
    );
    assert(
      status === 'closed' || !book.closedShifts.has(id) || neverSent.has(id),
      `shift ${id} was closed at the till, and is open`,
    );
  }
}

export async function checkTheBooks(day, devices) {
  const stranded = devices.flatMap((device) => (device.isGone ? commandsOn(device) : []));
  const neverSent = new Set(stranded.flatMap(({ state, input }) => (state === 'unsent' ? input.id : [])));
  const charges = await landedCharges(day, neverSent);
  await checkNumbers(day, await checkLeases(day, devices));
  await checkShifts(day, charges, neverSent);
  const left = day.productIds.map(
    (id) =>
      OPENING_STOCK -
      sum(charges.flatMap(({ lines }) => lines.map(({ productId, qty }) => (productId === id ? qty : 0)))),
  );
  const owed = day.customerIds.map((id) =>
    sum(charges.map((charge) => (charge.customerId === id ? paidBy(charge, 'credit') : 0))),
  );
  const everything = await day.shop.everything();
  const views = devices
    .filter(({ isGone }) => !isGone)
    .map(({ shop }) => ({
      stock: shop.getSnapshot().stock.values(),
      customers: shop.getSnapshot().customers.values(),
    }));
  for (const [index, { stock, customers }] of [everything, ...views].entries()) {
    const who = index === 0 ? 'the server' : `register ${index}`;
    assert.deepEqual(
      day.productIds.map((id) => Number(stock.find(({ productId }) => productId === id).qty)),
      left,
      `stock is wrong on ${who}`,
    );
    assert.deepEqual(
      day.customerIds.map((id) => centsOf(customers.find((customer) => customer.id === id).balance)),
      owed,
      `a balance is wrong on ${who}`,
    );
  }
  assert.deepEqual([...day.errors, ...day.server.errors.splice(0)], [], 'something failed in the background');
}
