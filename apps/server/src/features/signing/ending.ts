import { randomUUID } from 'node:crypto';
import { dayOf, spanSize, sumOf } from '@pos/core';
import { sql } from 'kysely';
import { asOwner } from '../../requests/actor';
import { type CommandHandler, found } from '../../requests/handlers';
import { barDevice } from '../accounts';
import { fileVoiding } from '../issuing';
import { endRegisters, openBlocksOf, revokeRegisters } from '../number-blocks';
import { takeReports } from './leasing';
import { findOwnRegister } from './terms';

/** Voids only what the device vouches was never printed. Its sales that are still on their way keep their numbers. */
export const retireSigningRegister: CommandHandler<'retireSigningRegister'> = {
  async handle({ id, blocks, unreceived }, context) {
    const { tx, at } = context;
    const doubted = await takeReports(blocks, context);
    if (found(await findOwnRegister(id, context)).ending) return { voided: 0 };
    const open = await openBlocksOf(tx, id);
    const isKnown = (block: (typeof open)[number]): boolean =>
      blocks.some((report) => report.id === block.id) ||
      (unreceived.includes(block.id) && block.next_number === block.start_number);
    const isBehind = open.some((block) => !isKnown(block) || doubted.includes(block.id));
    const unused = isBehind ? [] : open.filter(({ expires_on }) => (expires_on ?? dayOf(at)) >= dayOf(at));

    const spans = unused.map((block) => ({ ecfType: block.ecf_type, from: block.next_number, to: block.end_number }));
    const ids = unused.map((block) => block.id);
    await sql`update number_blocks set ending = 'voided' where id = any(${ids}::uuid[])`.execute(tx);
    if (spans.length > 0) await fileVoiding(randomUUID(), spans, null, context);
    await endRegisters(tx, [id], 'retired', at);
    return { voided: sumOf(spans, spanSize) };
  },
};

/** Whoever has the lost device must not go on selling through the server either. */
export const revokeSigningRegister: CommandHandler<'revokeSigningRegister'> = {
  async handle({ id }, context) {
    const { tx, actor } = context;
    const register = found(
      await tx.selectFrom('signing_registers').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    if (register.ending) return {};
    await revokeRegisters([register], context);
    // A device from which the administrator asks has lost only its key.
    if (register.device_id !== actor.device.id) {
      await asOwner(tx, () => barDevice(tx, actor.businessId, register.device_id));
    }
    return {};
  },
};
