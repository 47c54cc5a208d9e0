import { DAY_MS, type EcfType, type SigningEnding } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';

export type Register = Row<'signing_registers'>;
export type Block = Row<'number_blocks'>;

const COPY_WINDOW_MS = DAY_MS;

export const numberOf = (encf: string): number => Number(encf.slice(3));

export const isOpen = (block: Block): boolean => !block.ending && block.next_number <= block.end_number;
const OPEN = sql<boolean>`ending is null and next_number <= end_number`;

export function openBlocksOf(tx: Tx, registerId: string): Promise<Block[]> {
  const blocks = tx.selectFrom('number_blocks').selectAll().where('signing_register_id', '=', registerId);
  return blocks.where(OPEN).orderBy('start_number', 'desc').execute();
}

/** What their open blocks have left is never used again. */
export async function endRegisters(tx: Tx, ids: string[], ending: SigningEnding, at: Date): Promise<void> {
  await sql`
    with ended as (
      update signing_registers set ending = ${ending}, ended_at = ${at} where id = any(${ids}::uuid[]) and ending is null
    )
    update number_blocks set ending = 'set_aside' where signing_register_id = any(${ids}::uuid[]) and ${OPEN}`.execute(
    tx,
  );
}

/**
 * For a register found behind its own record. It gets new blocks, unless this happened lately too: two live copies of
 * one installation would otherwise take turns at using up the range.
 */
export async function setAsideBlocks(tx: Tx, register: Register, ids: string[], now: Date): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('number_blocks')
    .set({ ending: 'set_aside' })
    .where('signing_register_id', '=', register.id)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where(OPEN)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) === 0) return;
  const last = register.found_behind_at;
  if (last && now.getTime() - last.getTime() < COPY_WINDOW_MS) await endRegisters(tx, [register.id], 'copied', now);
  else await tx.updateTable('signing_registers').set({ found_behind_at: now }).where('id', '=', register.id).execute();
}

/** Counts a number as used in the blocks that hold it, if any does. */
export const spendLeased = (businessId: string, encf: string): RawBuilder<unknown> => sql`
  update number_blocks set used_count = used_count + 1, next_number = greatest(next_number, ${numberOf(encf) + 1})
  where business_id = ${businessId} and ecf_type = ${encf.slice(0, 3)}
    and ${numberOf(encf)} between start_number and end_number`;

/** The last of these numbers that comes before any leased one. */
export async function lastUnleased(
  tx: Tx,
  businessId: string,
  { ecfType, start, end }: { ecfType: EcfType; start: number; end: number },
): Promise<number> {
  const { rows } = await sql<{ last: number }>`
    select least(min(start_number) - 1, ${end}) as last from number_blocks
    where business_id = ${businessId} and ecf_type = ${ecfType} and end_number >= ${start}`.execute(tx);
  return rows[0]?.last ?? end;
}
