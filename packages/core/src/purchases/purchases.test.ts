import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumOf } from '../money';
import { costAfter, intakesOf, replayCosts } from './average-cost';
import { BILLED_PARTS, mapParts } from './figures';
import { ncfField } from './ncf';
import { priceSupplierNote } from './notes';
import { pricePurchase } from './pricing';

const NO_AMOUNTS = { goods: 0, services: 0, tax: null, excise: 0, otherTaxes: 0, tip: 0 };
const line = (changes = {}) => ({
  id: 'a',
  productId: 'cement',
  description: 'Cemento',
  kind: 'goods',
  qty: 1000,
  unitCost: 3_800_000,
  discount: 0,
  tax: '18',
  stocked: true,
  ...changes,
});
const price = (changes) =>
  pricePurchase({
    ...NO_AMOUNTS,
    type: 'taxCredit',
    lines: [],
    costsIncludeTax: false,
    taxToCost: 0,
    taxProrated: 0,
    ...changes,
  });
const credit = (changes, purchase, notes = []) =>
  priceSupplierNote(
    { ...mapParts(NO_AMOUNTS, () => null), lines: [], returnsStock: true, ...changes },
    purchase,
    notes,
  );

describe("a supplier's NCF", () => {
  const field = ncfField('invoice', 'debit_note');

  test.each([
    [' b0100000123 ', 'B0100000123'],
    ['e31-0000000001', 'E310000000001'],
    ['B13 00000009', 'B1300000009'],
  ])('%j is stored as %s', (typed, stored) => expect(field.parse(typed)).toBe(stored));

  test.each([
    ['', 'required'],
    ['B010000000123', 'ncf_format'],
    ['E3100000001', 'ncf_format'],
    ['A0100000123', 'ncf_format'],
    ['B01OOOOO123', 'ncf_format'],
    ['B0100000000', 'ncf_format'],
    ['B3100000123', 'ncf_type'],
    ['E010000000123', 'ncf_type'],
    ['B1500000123', 'ncf_type'],
    ['E340000000007', 'ncf_is_credit_note'],
  ])('%j is refused as %s', (typed, code) =>
    expect(field.safeParse(typed).error.issues).toMatchObject([{ message: code }]),
  );
});

describe('pricing', () => {
  test('a cost of four decimals is rounded once, on the line', () => {
    const { figures } = price({ lines: [line({ qty: 100_000, unitCost: 3_333 })] });
    expect(figures).toMatchObject({ goods: 33_330, tax: 5_999, total: 39_329 });
  });

  test('the printed ITBIS stands, and moves the total only where costs leave it out', () => {
    const lines = [line({ qty: 100, unitCost: 1_000_000 }), line({ qty: 100, unitCost: 500_000, tax: 'exempt' })];
    expect(price({ lines, tax: 1_801 }).figures).toMatchObject({ goods: 15_000, tax: 1_801, total: 16_801 });
    const included = price({ lines, tax: 1_526, costsIncludeTax: true });
    expect(included.figures).toMatchObject({ goods: 13_474, tax: 1_526, total: 15_000 });
    expect(included.lines.map(({ subtotal }) => subtotal)).toEqual([8_474, 5_000]);
  });

  test.each([
    [{ goods: 100_000, tax: 180_000 }, 'tax', 'itbis_too_high'],
    [{ lines: [line({ tax: 'exempt' })], tax: 100 }, 'tax', 'itbis_too_high'],
    [{ goods: 100_000, tax: 18_000, type: 'minor' }, 'tax', 'itbis_not_charged'],
    [{ goods: 100_000, tax: 18_000, taxToCost: 10_000, taxProrated: 8_001 }, 'taxProrated', 'itbis_parts_exceed'],
    [{ tip: 100 }, 'goods', 'purchase_amount_missing'],
    [{ services: 100, tip: 10, type: 'abroad' }, 'tip', 'not_on_this_ncf'],
    [{ lines: [line(), line({ discount: 380_001 })] }, 'lines.1.discount', 'too_large'],
    [{ lines: [line({ qty: 99_999_999, unitCost: 999_999_999_999 })] }, 'lines', 'too_large'],
  ])('%j is refused at %s', (terms, field, code) => expect(price(terms).errors).toEqual([{ field, code }]));

  test('a return is credited at what the supplier printed, and after a rebate at no more than is left', () => {
    const purchase = price({ lines: [line()] });
    const half = credit({ lines: [{ lineId: 'a', qty: 500 }], goods: 171_000 }, purchase);
    expect(half).toMatchObject({
      errors: [],
      figures: { goods: 171_000, tax: 30_780 },
      lines: [{ subtotal: 171_000 }],
    });
    const rebate = credit({ goods: 38_000, tax: 6_840 }, purchase);
    const all = credit({ lines: [{ lineId: 'a', qty: 1000 }] }, purchase, [rebate]);
    expect(all).toMatchObject({ errors: [], figures: { goods: 342_000, tax: 61_560 } });
  });

  test('credit notes that take every unit add up to the purchase, whatever the steps', () => {
    const steps = fc.array(fc.integer({ min: 100, max: 900 }), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(steps, fc.integer({ min: 10_000, max: 9_999_999 }), fc.boolean(), (parts, unitCost, included) => {
        const lines = [line({ qty: sumOf(parts, Number), unitCost, discount: 7 })];
        const purchase = price({ lines, costsIncludeTax: included });
        const notes = [];
        for (const qty of parts) notes.push(credit({ lines: [{ lineId: 'a', qty }] }, purchase, notes));
        expect(notes.flatMap(({ errors }) => errors)).toEqual([]);
        for (const part of BILLED_PARTS)
          expect(sumOf(notes, (note) => note.figures[part])).toBe(purchase.figures[part]);
        expect(intakesOf(purchase, notes).get('cement')).toEqual({ qty: 0, value: 0 });
        expect(credit({ lines: [{ lineId: 'a', qty: 1 }] }, purchase, notes).errors).toHaveLength(1);
      }),
      { seed: 606 },
    );
  });
});

describe('average cost', () => {
  test.each([
    ['weighs the stock held', 1000, 3_000_000, 3_666_667],
    ['with no stock', 0, 3_000_000, 4_000_000],
    ['with negative stock', -500, 3_000_000, 4_000_000],
    ['with an unknown cost', 1000, null, 4_000_000],
  ])('of 20 at 400 %s', (_name, stockBefore, costBefore, cost) => {
    expect(costAfter({ stockBefore, costBefore, qty: 2000, value: 800_000 })).toBe(cost);
  });

  test('takes in the ITBIS that is not claimed and the excise tax, and no other ITBIS', () => {
    const worth = (changes) => intakesOf(price({ lines: [line()], ...changes }), []).get('cement').value;
    expect(worth({})).toBe(380_000);
    expect(worth({ taxToCost: 10_000, excise: 500, tip: 300 })).toBe(390_500);
    expect(worth({ type: 'consumer' })).toBe(448_400);
  });

  test('a rebate by amount makes every line cheaper in proportion', () => {
    const purchase = price({ lines: [line(), line({ id: 'b', productId: 'sand', unitCost: 1_900_000 })] });
    const intakes = intakesOf(purchase, [credit({ goods: 57_000, tax: 0 }, purchase)]);
    expect([...intakes.values()]).toEqual([
      { qty: 1000, value: 342_000 },
      { qty: 1000, value: 171_000 },
    ]);
  });

  test('a correction gives what entering it right would have, whatever was sold and bought since', () => {
    const intake = fc.record({ qty: fc.integer({ min: 1, max: 9000 }), value: fc.integer({ min: 0, max: 9_000_000 }) });
    const later = fc.array(fc.record({ sold: fc.integer({ min: 0, max: 9000 }), intake }), { maxLength: 5 });
    function live(first, steps) {
      let [stock, cost] = [500, 1_234_567];
      const layers = [{ sold: 0, intake: first }, ...steps].map(({ sold, intake: next }) => {
        const layer = { ...next, stockBefore: stock - sold, costBefore: cost };
        [stock, cost] = [stock - sold + next.qty, costAfter(layer)];
        return layer;
      });
      return { layers, cost };
    }
    fc.assert(
      fc.property(intake, intake, later, (wrong, right, steps) => {
        const { layers, cost } = live(wrong, steps);
        expect(replayCosts(layers, right, cost, true)).toEqual(live(right, steps));
      }),
      { seed: 606 },
    );
  });
});
