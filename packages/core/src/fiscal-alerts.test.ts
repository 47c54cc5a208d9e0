import { expect, test } from 'vitest';
import { fiscalAlerts, pickSequence } from './fiscal-alerts';

/** 31 January at 20:30 in Santo Domingo. */
const NOW = new Date('2027-02-01T00:30:00Z');
const AUTHORIZED = { certStatus: 'authorized', certificateExpiresAt: '2028-06-01T12:00:00Z' } as const;
const range = (changes = {}) => ({ ecfType: 'E31', start: 1, next: 1, end: 100, expiresOn: '2028-12-31', ...changes });
const CONSUMER = range({ ecfType: 'E32', expiresOn: null });
const NEXT_RANGE = { start: 101, next: 101, end: 200 };

test.each(['none', 'pending'])('a business with status %s is told only that issuing is off', (certStatus) => {
  expect(fiscalAlerts({ ...AUTHORIZED, certStatus }, [], NOW)).toEqual([{ code: 'not_enabled' }]);
});

test.each([
  ['no range', [], { code: 'sequence_missing' }],
  ['a tenth left', [{ next: 91 }], { code: 'sequence_low', left: 10 }],
  ['its last number', [{ next: 100 }], { code: 'sequence_low', left: 1 }],
  ['no number left', [{ next: 101 }], { code: 'sequence_exhausted' }],
  ['30 days left', [{ expiresOn: '2027-03-02' }], { code: 'sequence_expiring', expiresOn: '2027-03-02' }],
  ['its last evening', [{ expiresOn: '2027-01-31' }], { code: 'sequence_expiring', expiresOn: '2027-01-31' }],
  ['a range that ended yesterday', [{ expiresOn: '2027-01-30' }], { code: 'sequence_expired' }],
  ['an expired spare', [{ next: 99 }, { ...NEXT_RANGE, expiresOn: '2026-12-31' }], { code: 'sequence_low', left: 2 }],
])('a type with %s raises an alert', (_, ranges, alert) => {
  expect(fiscalAlerts(AUTHORIZED, [CONSUMER, ...ranges.map(range)], NOW)).toEqual([{ ecfType: 'E31', ...alert }]);
});

test.each([
  ['over a tenth left', [{ next: 90 }]],
  ['31 days left', [{ expiresOn: '2027-03-03' }]],
  ['its next range already entered', [{ next: 100, expiresOn: '2027-02-01' }, NEXT_RANGE]],
])('a type with %s raises none', (_, ranges) => {
  expect(fiscalAlerts(AUTHORIZED, [CONSUMER, ...ranges.map(range)], NOW)).toEqual([]);
});

test.each([
  ['2027-03-03T12:00:00Z', []],
  ['2027-03-02T12:00:00Z', [{ code: 'certificate_expiring', expiresOn: '2027-03-02' }]],
  ['2027-02-01T00:30:00Z', [{ code: 'certificate_expired', expiresOn: '2027-01-31' }]],
])('a certificate that ends at %s raises %j', (certificateExpiresAt, alerts) => {
  expect(fiscalAlerts({ ...AUTHORIZED, certificateExpiresAt }, [CONSUMER, range()], NOW)).toEqual(alerts);
});

test('the next number comes from the lowest usable range of its type', () => {
  const ranges = [range({ start: 201, next: 201, end: 300 }), CONSUMER, range(NEXT_RANGE), range({ next: 101 })];
  expect(pickSequence(ranges, 'E31', '2027-01-31')).toEqual({ range: range(NEXT_RANGE) });
});
