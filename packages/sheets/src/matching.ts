import { foldText, type ImportField } from '@pos/core';
import type { Format, SheetRecord } from './formats/format';
import type { ReadRow } from './rows';

type Matches = Map<ReadRow, SheetRecord>;

/** More namesakes than this are not told apart by their other codes, which would take quadratic time. */
const MAX_NAMESAKES = 50;

const withoutZeros = (code: unknown): string => String(code).replace(/^0+/, '');

/** Gives the row a fault if an earlier one had the same key. */
function repeatGuard<Key>(): (row: ReadRow, key: Key, field: ImportField) => void {
  const firstRows = new Map<Key, number>();
  return (row, key, field) => {
    const otherRow = firstRows.get(key);
    if (otherRow === undefined) firstRows.set(key, row.source.number);
    else if (!row.faults.some(({ code }) => code === 'repeated'))
      row.faults.push({ code: 'repeated', field, otherRow });
  };
}

function matchByCodes(rows: ReadRow[], records: SheetRecord[], codes: Format['codes']): Matches {
  const matches: Matches = new Map();
  const claim = repeatGuard<SheetRecord>();
  for (const [field, keyOf] of codes) {
    const owners = new Map(records.filter((record) => record[field]).map((it) => [keyOf(String(it[field])), it]));
    const guard = repeatGuard<string>();
    for (const row of rows) {
      if (!row.values[field]) continue;
      const key = keyOf(String(row.values[field]));
      guard(row, key, field);
      const owner = owners.get(key);
      if (!owner || matches.get(row) === owner) continue;
      if (matches.has(row)) {
        row.faults.push({ code: 'code_taken', field });
      } else {
        matches.set(row, owner);
        claim(row, owner, field);
      }
    }
  }
  return matches;
}

/**
 * Finds each row's record by its id, then by its codes, then by its name among the records that are left and have no
 * other code. Rows that repeat another, or that could be of two records, are given a fault.
 */
export function matchRows(rows: ReadRow[], records: SheetRecord[], format: Format): Matches {
  const matches = matchByCodes(rows, records, [['id', (id) => id], ...format.codes]);
  const taken = new Set(matches.values());
  const namesakes = new Map<string, SheetRecord[]>();
  for (const record of records.filter((candidate) => !taken.has(candidate))) {
    const key = foldText(record.name);
    if (!namesakes.get(key)?.push(record)) namesakes.set(key, [record]);
  }

  const guard = repeatGuard<SheetRecord | string>();
  for (const row of rows) {
    if (matches.has(row) || typeof row.values.name !== 'string') continue;
    const key = foldText(row.values.name);
    const given = format.codes.map(([field]) => field).filter((field) => row.values[field]);
    const sameName = namesakes.get(key) ?? [];
    // A spreadsheet drops the zeros before a code, which does not make it another.
    const agrees = (record: SheetRecord): boolean =>
      given.every((field) => !record[field] || withoutZeros(record[field]) === withoutZeros(row.values[field]));
    const [record, rival] = sameName.length > MAX_NAMESAKES ? sameName : sameName.filter(agrees);
    if (rival) {
      row.faults.push({ code: 'name_ambiguous', field: 'name' });
    } else if (record) {
      guard(row, record, 'name');
      matches.set(row, record);
      for (const field of given) row.values[field] = record[field] ?? row.values[field];
    } else if (given.length === 0) {
      guard(row, key, 'name');
    }
  }
  return matches;
}
