import {
  dayOf,
  type LeaseTerms,
  type NumberBlock,
  numbersLeft,
  Refused,
  reserveTarget,
  type Sequence,
  sequenceState,
  type TillEcfType,
} from '@pos/core';
import { found, type QueryContext } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { loadSequences, toSequence } from '../fiscal';
import { type Block, openBlocksOf, type Register, sealLease } from '../number-blocks';

/** Undefined, too, for one of another device. */
export async function findOwnRegister(id: string, { tx, actor }: QueryContext): Promise<Register | undefined> {
  const register = await tx.selectFrom('signing_registers').selectAll().where('id', '=', id).executeTakeFirst();
  return register?.device_id === actor.device.id ? register : undefined;
}

export async function activeOwnRegister(id: string, context: QueryContext): Promise<Register> {
  const register = found(await findOwnRegister(id, context));
  if (register.ending) throw new Refused({ code: 'signing_register_ended' });
  return register;
}

export const toNumberBlock = (register: Register, block: Block, context: QueryContext): NumberBlock => ({
  id: block.id,
  ecfType: block.ecf_type,
  start: block.start_number,
  next: block.next_number,
  end: block.end_number,
  expiresOn: block.expires_on,
  lease: sealLease(register, block, context),
});

/** After a restore, the end of a range may be on a device that has not said so yet. */
async function isLeasingHeld({ tx, actor, services }: QueryContext): Promise<boolean> {
  if (!services.restoreId) return false;
  const awaited = await tx
    .selectFrom('signing_registers')
    .select('id')
    .where('ending', 'is', null)
    .where('history_id', 'is distinct from', services.historyId)
    .executeTakeFirst();
  return awaited !== undefined || (await loadBusiness(tx, actor.businessId)).numbering_held;
}

/** The usable ranges, the fullest first. */
export async function rangesToLease(context: QueryContext): Promise<Sequence[]> {
  if (await isLeasingHeld(context)) return [];
  const today = dayOf(context.services.now());
  return (await loadSequences(context.tx, context.actor.businessId))
    .map(toSequence)
    .filter((range) => sequenceState(range, today) === 'usable')
    .sort((a, b) => numbersLeft(b) - numbersLeft(a));
}

export function targetOf({ reserve }: Register, ecfType: TillEcfType, ranges: Sequence[]): number {
  const range = ranges.find((candidate) => candidate.ecfType === ecfType);
  return range ? reserveTarget(reserve[ecfType], numbersLeft(range)) : 0;
}

export async function termsOf(id: string, context: QueryContext): Promise<LeaseTerms> {
  const { historyId: history, dgiiHosts } = context.services;
  const common = { history, hosts: { ecf: dgiiHosts.ecf, fc: dgiiHosts.fc } };
  const register = await findOwnRegister(id, context);
  if (!register || register.ending) {
    return { ...common, state: register?.ending ?? 'unknown', blocks: [], targets: { E31: 0, E32: 0 } };
  }
  const ranges = await rangesToLease(context);
  return {
    ...common,
    state: 'active',
    blocks: (await openBlocksOf(context.tx, id)).map((block) => toNumberBlock(register, block, context)),
    targets: { E31: targetOf(register, 'E31', ranges), E32: targetOf(register, 'E32', ranges) },
  };
}
