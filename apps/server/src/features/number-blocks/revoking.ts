import { TILL_ECF_TYPES } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { CommandContext } from '../../requests/handlers';
import { PRODUCTION } from '../fiscal';
import { endRegisters, type Register } from './blocks';

const LEAST_MARGIN = 100;
const MARGIN_IN_RESERVES = 3;

export function activeRegistersOf(tx: Tx, deviceId: string): Promise<Register[]> {
  const active = tx.selectFrom('signing_registers').selectAll().where('ending', 'is', null);
  return active.where('device_id', '=', deviceId).execute();
}

/** It may hold blocks that were leased after the backup and that no till heard of. They would be at a range's end. */
async function cutMargin(tx: Tx, { reserve }: Register): Promise<void> {
  for (const ecfType of TILL_ECF_TYPES) {
    const margin = Math.max(LEAST_MARGIN, MARGIN_IN_RESERVES * reserve[ecfType]);
    await sql`
      with cut as (
        select id, end_number + 1 - least(${margin}, (end_number - next_number + 2) / 2) as first, end_number as last
        from sequences where environment = ${PRODUCTION} and ecf_type = ${ecfType} and next_number <= end_number
      ), shortened as (update sequences s set end_number = first - 1 from cut where s.id = cut.id)
      insert into number_margins (sequence_id, ecf_type, start_number, end_number)
      select id, ${ecfType}, first, last from cut on conflict do nothing`.execute(tx);
  }
}

export async function revokeRegisters(registers: Register[], { tx, services, at }: CommandContext): Promise<void> {
  for (const register of registers) {
    if (register.ending) continue;
    if (register.history_id !== services.historyId) await cutMargin(tx, register);
    await endRegisters(tx, [register.id], 'revoked', at);
  }
}

export async function revokeRegistersOf(deviceId: string, context: CommandContext): Promise<void> {
  await revokeRegisters(await activeRegistersOf(context.tx, deviceId), context);
}
