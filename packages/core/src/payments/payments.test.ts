import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../calendar';
import { fromCents, sumOf, toCents } from '../money';
import { ageingOf } from './ageing';
import { planPayment } from './allocation';
import { suggestWithholding, withholdingRates } from './withholding';

const TODAY = '2027-01-31';
const charge = (cents, index, more = {}) => ({
  id: `${index}`,
  kind: 'invoice',
  day: TODAY,
  open: fromCents(cents),
  ...more,
});
const plan = (cents, charges, day = TODAY) =>
  planPayment({ amount: fromCents(cents), day, partyKind: 'customer' }, charges);

test.each([
  [-5, 'current'],
  [0, 'current'],
  [1, 'to30'],
  [30, 'to30'],
  [31, 'to60'],
  [60, 'to60'],
  [61, 'to90'],
  [90, 'to90'],
  [91, 'over90'],
  [4000, 'over90'],
])('a debt %i days past its due date is %s', (days, age) => {
  const debt = { day: '2010-01-01', dueOn: addDays(TODAY, -days), cents: 500 };
  expect(ageingOf([debt, { ...debt, cents: -200 }], TODAY)).toMatchObject({
    [age]: '5.00',
    overdue: days > 0 ? '5.00' : '0.00',
    credit: '2.00',
    balance: '3.00',
  });
});

test('oldest first loses no cent, and leaves only its last document part paid', () => {
  const cents = fc.integer({ min: 1, max: 10_000_000 });
  const property = fc.property(cents, fc.array(cents), (paid, debts) => {
    const { parts, advance, errors } = plan(
      paid,
      debts.map((debt, index) => charge(debt, index)),
    );
    expect(errors).toEqual([]);
    expect(sumOf(parts, ({ amount }) => toCents(amount)) + advance).toBe(paid);
    expect(advance).toBe(Math.max(0, paid - sumOf(debts, (debt) => debt)));
    expect(parts.slice(0, -1).filter(({ left }) => left !== '0.00')).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

test('a back-dated payment passes over later documents, but pays an opening balance', () => {
  const charges = [charge(100, 0, { kind: 'opening' }), charge(100, 1)];
  expect(plan(150, charges, '2027-01-30')).toMatchObject({ parts: [{ entryId: '0' }], advance: 50 });
});

test("a person's fees have 10 % of ISR withheld until June 2026, and 15 % since", () => {
  const taxes = { net: '10000.05', itbis: '1800.01', itbisWithheld: '800.00', isrWithheld: '0.00' };
  expect(suggestWithholding(taxes, withholdingRates('fees', '2026-06-30'))).toEqual({ itbis: 100_001, isr: 100_001 });
  expect(suggestWithholding(taxes, withholdingRates('fees', '2026-07-01')).isr).toBe(150_001);
  expect(suggestWithholding(taxes, withholdingRates('companyServices', TODAY))).toEqual({ itbis: 0, isr: 0 });
});
