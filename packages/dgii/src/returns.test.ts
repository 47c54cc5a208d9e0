import { expect, test } from 'vitest';
import { returnFile } from './returns';

test.each([
  ['606', 10_000],
  ['607', 65_000],
  ['608', 4_999],
])('a %s holds %i records, and says so of one more', (format, limit) => {
  const fileOf = (count) => returnFile(format, '101000007', '2026-12', Array(count).fill('x'));
  expect(fileOf(limit).split('\r\n', 2)).toEqual([`${format}|101000007|202612|${limit}`, 'x']);
  expect(() => fileOf(limit + 1)).toThrow(`more than the ${limit} records that a ${format} file may hold`);
});
