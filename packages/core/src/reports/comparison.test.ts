import { expect, test } from 'vitest';
import { earlierPeriod, percentChange } from './comparison';

test.each([
  ['a day', '2027-01-01', '2027-01-01', 'previous', '2026-12-31', '2026-12-31'],
  ['a week', '2027-01-04', '2027-01-10', 'previous', '2026-12-28', '2027-01-03'],
  ['a month so far', '2027-01-01', '2027-01-06', 'previous', '2026-12-01', '2026-12-06'],
  ['thirty days of March', '2027-03-01', '2027-03-30', 'previous', '2027-02-01', '2027-02-28'],
  ['all February', '2027-02-01', '2027-02-28', 'previous', '2027-01-01', '2027-01-31'],
  ['a quarter', '2027-04-01', '2027-06-30', 'previous', '2027-01-01', '2027-03-31'],
  ['a year so far', '2027-01-01', '2027-03-15', 'lastYear', '2026-01-01', '2026-03-15'],
  ['a leap day', '2028-02-29', '2028-02-29', 'lastYear', '2027-02-28', '2027-02-28'],
  ['February after a leap year', '2029-02-01', '2029-02-28', 'lastYear', '2028-02-01', '2028-02-29'],
])('%s, %s to %s, against %s, meets %s to %s', (_name, from, to, against, start, end) => {
  expect(earlierPeriod({ from, to }, against)).toEqual({ from: start, to: end });
});

test('a change is a percentage only of something that was sold', () => {
  expect([percentChange('112.50', '100.00'), percentChange('0.00', '3.00')]).toEqual([12.5, -100]);
  expect([percentChange('5.00', '0.00'), percentChange('5.00', '-1.00')]).toEqual([null, null]);
});
