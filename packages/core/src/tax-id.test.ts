import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dgiiReferenceDir, lacks } from '../../../testing/prerequisites';
import { checkTaxId, formatTaxId } from './tax-id';

test.each([
  ['101000007', 'rnc', null],
  ['101000001', 'rnc', 'tax_id_check_digit'],
  [' 1-01-00000-7 ', 'rnc', null],
  ['001-9999999-6', 'cedula', null],
  ['001-9999999-5', 'cedula', 'tax_id_check_digit'],
  ['000000002', 'rnc', 'tax_id_placeholder'],
  ['1010000070', null, 'tax_id_format'],
  ['10100000x', null, 'tax_id_format'],
])('"%s" is of kind %s with problem %s', (typed, kind, problem) => {
  expect(checkTaxId(typed)).toMatchObject({ kind, problem });
});

test.skipIf(lacks('dgii-reference'))('every reference id is judged as recorded', () => {
  const rows = readFileSync(join(dgiiReferenceDir, 'tax-ids.csv'), 'utf8').trimEnd().split(/\r?\n/).slice(1);
  expect(rows.length).toBeGreaterThan(50);
  for (const row of rows) {
    const [value, kind, checkDigitOk] = row.replaceAll('"', '').split(',');
    const arithmetic = checkDigitOk === 'true' ? null : 'tax_id_check_digit';
    const problem = kind === 'none' ? 'tax_id_format' : row.includes('placeholder') ? 'tax_id_placeholder' : arithmetic;
    expect(checkTaxId(value), row).toMatchObject({ kind: kind === 'none' ? null : kind, problem });
  }
});

test('exactly one last digit makes an id valid, and it stays valid as printed', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{7}(\d{2})?$/), (start) => {
      const valid = [...'0123456789'].map((last) => start + last).filter((id) => !checkTaxId(id).problem);
      expect(valid).toHaveLength(1);
      expect(checkTaxId(formatTaxId(valid[0]))).toMatchObject({ problem: null, digits: valid[0] });
    }),
    { seed: 1 },
  );
});

test('ids are printed with their usual dashes', () => {
  expect(['101000007', '00199999996'].map(formatTaxId)).toEqual(['1-01-00000-7', '001-9999999-6']);
});
