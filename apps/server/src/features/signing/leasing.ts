import { type BlockReport, dayOf, Refused, type TillEcfType, topUpSize } from '@pos/core';
import { sql } from 'kysely';
import type { CommandContext, CommandHandler, QueryHandler } from '../../requests/handlers';
import { activeRegistersOf, endRegisters, findLeased, setAsideBlocks } from '../number-blocks';
import { activeOwnRegister, findOwnRegister, rangesToLease, targetOf, termsOf, toNumberBlock } from './terms';

/** The device says what it holds and what it has used, so this bounds what a faulty one can take. */
const MAX_TARGETS_UNSOLD = 3;

/** Leased numbers of which the server has no sale. A gap in a block that was mostly sold does not count for ever. */
async function unsoldBy(registerId: string, ecfType: TillEcfType, { tx, at }: CommandContext): Promise<number> {
  const { rows } = await sql<{ unsold: number }>`
    select coalesce(sum(end_number - start_number + 1 - used_count), 0)::bigint as unsold from number_blocks
    where signing_register_id = ${registerId} and ecf_type = ${ecfType} and ending is null
      and coalesce(expires_on >= ${dayOf(at)}, true)
      and (next_number <= end_number or used_count * 2 <= end_number - start_number)`.execute(tx);
  return rows[0]?.unsold ?? 0;
}

export const getLeaseTerms: QueryHandler<'getLeaseTerms'> = ({ id }, context) => termsOf(id, context);

/** From the end of the range, so that the range's next number stays as it is. */
export const leaseBlock: CommandHandler<'leaseBlock'> = {
  async handle({ id, signingRegisterId, ecfType, held }, context) {
    const { tx } = context;
    const register = await activeOwnRegister(signingRegisterId, context);
    const ranges = await rangesToLease(context);
    const range = ranges.find((candidate) => candidate.ecfType === ecfType);
    const target = targetOf(register, ecfType, ranges);
    const size = topUpSize(held, target);
    const hasTooMany = (await unsoldBy(register.id, ecfType, context)) >= MAX_TARGETS_UNSOLD * target;
    if (!range || size === 0 || hasTooMany) throw new Refused({ code: 'no_numbers_to_lease' });

    const start = range.end - size + 1;
    await tx
      .updateTable('sequences')
      .set({ end_number: start - 1 })
      .where('id', '=', range.id)
      .execute();
    const block = await tx
      .insertInto('number_blocks')
      .values({
        id,
        signing_register_id: register.id,
        sequence_id: range.id,
        ecf_type: ecfType,
        start_number: start,
        next_number: start,
        end_number: range.end,
        expires_on: range.expiresOn,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toNumberBlock(register, block, context);
  },
};

/** Gives the ids of the blocks that the device is behind in, or has given up. */
export async function takeReports(reports: BlockReport[], context: CommandContext): Promise<string[]> {
  const { tx, actor } = context;
  const doubted: string[] = [];
  for (const report of reports) {
    const leased = await findLeased(report, context);
    if (leased?.register.device_id !== actor.device.id || leased.block.ending === 'voided') continue;
    if (report.givenUp || report.next < leased.block.next_number) doubted.push(report.id);
    await sql`update number_blocks set next_number = least(${report.next}, end_number + 1)
              where id = ${report.id} and next_number < ${report.next}`.execute(tx);
  }
  return doubted;
}

export const reportBlocks: CommandHandler<'reportBlocks'> = {
  async handle({ id, history, blocks, ended }, context) {
    const { tx, services, at } = context;
    await takeReports(blocks, context);
    const register = await findOwnRegister(id, context);
    if (register && !register.ending) {
      // A report can arrive late, so being behind is the device's to say.
      const givenUp = blocks.flatMap((block) => (block.givenUp ? block.id : []));
      if (ended) await endRegisters(tx, [id], 'retired', at);
      else await setAsideBlocks(tx, register, givenUp, at);
    }
    // One that was written before a restore may lack later blocks.
    if (register && history === services.historyId && register.history_id !== history) {
      await tx.updateTable('signing_registers').set({ history_id: history }).where('id', '=', id).execute();
      const earlier = (await activeRegistersOf(tx, register.device_id)).flatMap((other) =>
        other.id === id ? [] : other.id,
      );
      if (!register.ending) await endRegisters(tx, earlier, 'retired', at);
    }
    return termsOf(id, context);
  },
};
