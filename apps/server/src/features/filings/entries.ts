import {
  CHECKS,
  type CheckName,
  FIGURES,
  type FigureName,
  type FilingEntry,
  type FilingRecord,
  field,
  fromCents,
  type RecordRule,
  type Share,
  wholeShareOf,
} from '@pos/core';
import { z } from 'zod';
import { readCursor, toCursor, toPage } from '../../db/paging';
import type { QueryHandler } from '../../requests/handlers';
import { isLooseEnd, listLooseEnds } from './loose-ends';
import { FIRST_KEY } from './source';
import { walk } from './walk';

/** A page looks through about this many records at most, so a rare figure of a large month comes in short pages. */
const RECORDS_PER_PAGE = 3000;

const cursor = z.tuple([z.int().min(0).max(9), z.tuple([field.day, z.int(), field.id])]);

function ruleOf(name: FigureName | CheckName): RecordRule<Share> {
  if (name in FIGURES) return FIGURES[name as FigureName];
  const check: RecordRule<boolean> = CHECKS[name as CheckName];
  return Object.assign((record: FilingRecord): Share | false => check(record) && wholeShareOf(record), check);
}

function toEntry({ id, side, label, day, name, isRepeat, isOpening }: FilingRecord, [amount, tax]: Share): FilingEntry {
  const kind = isOpening ? 'payment' : side === 'sale' ? 'document' : 'purchase';
  return {
    id,
    kind,
    label,
    day,
    name,
    amount: fromCents(amount),
    tax: fromCents(tax),
    isRepeat: isRepeat && !isOpening,
  };
}

export const listFilingEntries: QueryHandler<'listFilingEntries'> = async ({ of, after, ...period }, { tx }) => {
  const start = after ? readCursor(after, cursor) : undefined;
  if (isLooseEnd(of)) {
    const rows = await listLooseEnds(tx, of, period, start?.[1] ?? FIRST_KEY);
    return toPage(
      rows,
      ({ key }) => [0, key],
      ({ item }) => item,
    );
  }
  const rule = ruleOf(of);
  return async (slice) => {
    const items: FilingEntry[] = [];
    let seen = 0;
    for await (const batch of walk(slice, period, { only: rule.side, after: start })) {
      for (const { record, place } of batch) {
        const share = rule(record);
        if (share) items.push(toEntry(record, share));
        const isFull = items.length === field.PAGE_SIZE || ++seen === RECORDS_PER_PAGE;
        if (isFull) return { items, next: toCursor(place) };
      }
    }
    return { items, next: null };
  };
};
