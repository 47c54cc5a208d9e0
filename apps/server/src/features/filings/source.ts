import type { Day, FilingRecord, Period } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import { withheldOnIn } from './settling';

/** Small enough that a sale which arrives meanwhile hardly waits. */
export const RECORDS_PER_SLICE = 50;

export type Key = readonly [day: Day, position: number, id: string];
export const FIRST_KEY: Key = ['2000-01-01', Number.MIN_SAFE_INTEGER, '00000000-0000-0000-0000-000000000000'];

export interface Keyed<Item> {
  key: Key;
  item: Item;
}

/** The next records of one kind, in the order of their keys. Fewer than a slice's worth are the last. */
export type Source = (tx: Tx, period: Period, after: Key) => Promise<Keyed<FilingRecord>[]>;

export const keyValues = ([day, position, id]: Key): RawBuilder<unknown> =>
  sql`(${day}::date, ${position}::bigint, ${id}::uuid)`;

/** Which of a table's rows a source has yet to read, given the columns of its key. */
export type Unread = (columns: RawBuilder<unknown>, period: Period, after: Key) => RawBuilder<boolean>;

export const restOfPeriod: Unread = (columns, { from, to }, after) =>
  sql`${columns} > ${keyValues(after[0] < from ? [from, FIRST_KEY[1], FIRST_KEY[2]] : after)} and day <= ${to}`;

export const withheldLater: Unread = (columns, period, after) =>
  sql`id = any(${withheldOnIn(period)}) and day < ${period.from} and ${columns} > ${keyValues(after)}`;

/** DGII's own verdict: an e-CF that could not be delivered is still valid. */
export const isVoided = (alias: string): RawBuilder<boolean> =>
  sql.raw(`(${alias}.fiscal_status = 'rejected' and not ${alias}.undelivered)`);
