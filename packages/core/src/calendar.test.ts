import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, daysBetween, formatDateTime, formatFiscalTime, monthRange, startOfDay } from './calendar';

test('a sale on 31 January at 20:30 belongs to 31 January', () => {
  const instant = '2027-02-01T00:30:00Z';
  expect(dayOf(instant)).toBe('2027-01-31');
  expect(formatDateTime(instant)).toBe('31/01/2027 8:30 p. m.');
  expect(formatFiscalTime(instant)).toBe('31-01-2027 20:30:00');
});

test('midnight and noon are twelve, in summer too', () => {
  expect(formatDateTime('2027-07-01T04:00:00Z')).toBe('01/07/2027 12:00 a. m.');
  expect(formatDateTime('2027-07-01T16:00:00Z')).toBe('01/07/2027 12:00 p. m.');
});

test.each(['2027-01-31', '2027-02-28', '2028-02-29', '2027-04-30', '2027-12-31'])('a month ends on %s', (to) => {
  const month = to.slice(0, 7);
  expect(monthRange(month)).toEqual({ from: `${month}-01`, to });
});

test('a day starts where the one before it ends', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      const day = addDays('2027-01-31', days);
      expect(daysBetween('2027-01-31', day)).toBe(days);
      expect([dayOf(+startOfDay(day) - 1), dayOf(startOfDay(day))]).toEqual([addDays(day, -1), day]);
    }),
    { seed: 1 },
  );
});
