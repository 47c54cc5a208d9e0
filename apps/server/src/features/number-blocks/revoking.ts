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
      update sequences set end_number = end_number - least(${margin}, (end_number - next_number + 2) / 2)
      where environment = ${PRODUCTION} and ecf_type = ${ecfType} and next_number <= end_number`.execute(tx);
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
