import { fieldRefusal, formatEncf, Refused, type Sequence, spansOverlap } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { isNumberKnown } from '../../dgii';
import { asOwner } from '../../requests/actor';
import { type CommandHandler, found } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness } from '../business';
import { certificateBlock, issuerOf, loadSequences, PRODUCTION, refuseFailedSignIn } from '../fiscal';
import { lastUnleased } from '../number-blocks';
import { highestUsed } from './highest-used';
import { findRestore, noteRange, restoredRanges } from './restore-record';

async function demandHeld(tx: Tx, businessId: string): Promise<void> {
  if (!(await loadBusiness(tx, businessId)).numbering_held) throw new Refused({ code: 'nothing_to_resume' });
}

/** A range entered after the backup, which would otherwise be entered again from its first number. */
export async function adoptRange(tx: Tx, businessId: string, seen: Omit<Sequence, 'next'>): Promise<void> {
  const { id, ecfType, start, expiresOn } = seen;
  const end = await lastUnleased(tx, businessId, seen);
  const clashes = (await loadSequences(tx, businessId)).some(
    (known) =>
      known.id === id || (known.ecf_type === ecfType && known.start_number <= end && known.end_number >= start),
  );
  if (clashes || start < 1 || end < start) return;
  const numbers = { start_number: start, next_number: start, end_number: end };
  await tx
    .insertInto('sequences')
    .values({ id, environment: PRODUCTION, ecf_type: ecfType, ...numbers, expires_on: expiresOn })
    .execute();
}

/** What a till saw cut off a range's end was leased or voided, unless another till saw the range go further. */
async function shortenRange(tx: Tx, businessId: string, { id, ecfType, end }: Sequence): Promise<void> {
  await sql`
    update sequences set end_number = ${end}
    where business_id = ${businessId} and id = ${id} and ecf_type = ${ecfType}
      and ${end} between next_number - 1 and end_number - 1 and not exists (
        select from restored_ranges where business_id = ${businessId} and sequence_id = ${id} and tills_highest > ${end})`.execute(
    tx,
  );
}

/** A range that gave numbers past the end that it has in the backup, which would otherwise be extended over them. */
async function regrowRange(tx: Tx, businessId: string, seen: Sequence): Promise<void> {
  const { id, next } = seen;
  const known = await loadSequences(tx, businessId);
  const range = known.find((candidate) => candidate.id === id);
  if (!range) return;
  const end = await lastUnleased(tx, businessId, { ...seen, ecfType: range.ecf_type, start: range.end_number + 1 });
  if (Math.min(next - 1, end) <= range.end_number) return;
  const added = { ecfType: range.ecf_type, from: range.end_number + 1, to: end };
  const voidings = await tx.selectFrom('voidings').select('spans').where('business_id', '=', businessId).execute();
  const taken = [
    ...known.map((other) => ({ ecfType: other.ecf_type, from: other.start_number, to: other.end_number })),
    ...voidings.flatMap(({ spans }) => spans),
  ];
  if (taken.some((span) => span.from <= span.to && spansOverlap(span, added))) return;
  await sql`update sequences set end_number = ${end} where business_id = ${businessId} and id = ${id}`.execute(tx);
  await noteRange(tx, { id, first_unknown: range.next_number }, { dgii_asked: false });
}

async function believeRanges(tx: Tx, businessId: string, ranges: Sequence[]): Promise<void> {
  for (const seen of ranges) {
    await adoptRange(tx, businessId, seen);
    await regrowRange(tx, businessId, seen);
    await shortenRange(tx, businessId, seen);
  }
  for (const range of await restoredRanges(tx, businessId)) {
    const seen = ranges.find(({ id, start, next }) => id === range.id && next > start);
    const highest = Math.min((seen?.next ?? 0) - 1, range.end_number);
    if (highest > (range.tills_highest ?? 0)) await noteRange(tx, range, { tills_highest: highest });
  }
}

/** What a device says of the ranges is only its word, so it counts only while an administrator has yet to see it. */
export const reportReplay: CommandHandler<'reportReplay'> = {
  async handle({ ranges }, { tx, actor, services, at }) {
    const { businessId, device } = actor;
    if (!isEnrolled(actor) || !services.restoreId) return {};
    const isHeld = (await loadBusiness(tx, businessId)).numbering_held;
    await asOwner(tx, async () => {
      await sql`
      insert into restored_devices (device_id, name, person_name, reported_at)
      select id, name, ${actor.name}, ${at} from devices where user_id = ${actor.userId} and id = ${device.id}
      on conflict (business_id, device_id) do update set reported_at = excluded.reported_at`.execute(tx);
      if (isHeld) await believeRanges(tx, businessId, ranges);
    });
    return {};
  },
};

export const askDgiiAboutRanges: CommandHandler<'askDgiiAboutRanges', Map<string, number | null>> = {
  async prepare(_input, { services, actor: { businessId } }) {
    const { issuer, ranges } = await services.db.transaction(async (tx) => {
      await demandHeld(tx, businessId);
      const business = await loadBusiness(tx, businessId);
      const block = certificateBlock(business, services.now());
      if (block) throw new Refused(block);
      return {
        issuer: await issuerOf(tx, services, business, PRODUCTION),
        ranges: await restoredRanges(tx, businessId),
      };
    });
    const answers = new Map<string, number | null>();
    try {
      for (const range of ranges) {
        const isUsed = (number: number): Promise<boolean> =>
          isNumberKnown(services.dgii, issuer, formatEncf(range.ecf_type, number));
        // From the highest that the tills know first, in case a long run before it never reached DGII.
        const known = Math.max(range.next_number, (range.tills_highest ?? 0) + 1);
        const beyond = await highestUsed(known, range.end_number, isUsed);
        answers.set(range.id, beyond ?? (await highestUsed(range.first_unknown, known - 1, isUsed)));
      }
    } catch (error) {
      refuseFailedSignIn(error);
    }
    return answers;
  },
  async handle(_input, { tx, actor }, answers) {
    await demandHeld(tx, actor.businessId);
    for (const range of await restoredRanges(tx, actor.businessId)) {
      const highest = answers.get(range.id);
      if (highest === undefined) continue;
      await noteRange(tx, range, {
        dgii_asked: true,
        dgii_highest: Math.max(highest ?? 0, range.dgii_highest ?? 0) || null,
      });
    }
    return found(await findRestore(tx, actor.businessId));
  },
};

export const resumeNumbering: CommandHandler<'resumeNumbering'> = {
  async handle(input, { tx, actor, at }) {
    const { businessId } = actor;
    await demandHeld(tx, businessId);
    const { ranges } = found(await findRestore(tx, businessId));
    if (!input.withoutDgii && !ranges.every(({ dgiiAsked }) => dgiiAsked))
      throw new Refused({ code: 'dgii_not_asked' });
    for (const row of await restoredRanges(tx, businessId)) {
      const index = input.ranges.findIndex(({ id }) => id === row.id);
      const next = input.ranges[index]?.next;
      if (next === undefined) throw new Refused(fieldRefusal('ranges', 'required'));
      const { lowestNext } = found(ranges.find(({ id }) => id === row.id));
      if (next < lowestNext) throw new Refused(fieldRefusal(`ranges.${index}.next`, 'number_used'));
      if (next > row.end_number + 1) throw new Refused(fieldRefusal(`ranges.${index}.next`, 'after_range_end'));
      await noteRange(tx, row, { resumed_at: next });
      if (next === row.next_number) continue;
      await tx
        .updateTable('sequences')
        .set({ next_number: next, last_used: next - 1 })
        .where('id', '=', row.id)
        .execute();
    }
    await tx.updateTable('restores').set({ confirmed_at: at, confirmed_by_name: actor.name }).execute();
    await tx.updateTable('businesses').set({ numbering_held: false }).execute();
    return found(await findRestore(tx, businessId));
  },
};
