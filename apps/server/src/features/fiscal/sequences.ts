import { dayOf, type EcfType, type FieldErrorCode, fieldRefusal, formatEncf, Refused, type Sequence } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { refuseViolations } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { PRODUCTION } from './certificates';

export const toSequence = (row: Row<'sequences'>): Sequence => ({
  id: row.id,
  ecfType: row.ecf_type,
  start: row.start_number,
  next: row.next_number,
  end: row.end_number,
  expiresOn: row.expires_on,
});

export async function loadSequences(tx: Tx, businessId: string): Promise<Row<'sequences'>[]> {
  const { rows } = await sql<Row<'sequences'>>`
    select * from sequences where business_id = ${businessId} and environment = ${PRODUCTION}
    order by ecf_type, start_number`.execute(tx);
  return rows;
}

function refuse(field: string, code: FieldErrorCode): never {
  throw new Refused(fieldRefusal(field, code));
}

async function hasIssued(tx: Tx, ecfType: EcfType, from: number, to: number): Promise<boolean> {
  const { rows } = await sql`
    select from ecfs where environment = ${PRODUCTION} and ending is distinct from 'freed'
      and encf between ${formatEncf(ecfType, from)} and ${formatEncf(ecfType, to)} limit 1`.execute(tx);
  return rows.length > 0;
}

async function touchesMargin(tx: Tx, ecfType: EcfType, from: number, to: number): Promise<boolean> {
  const { rows } = await sql`
    select from number_margins
    where ecf_type = ${ecfType} and greatest(start_number, ${from}) <= least(end_number, ${to})`.execute(tx);
  return rows.length > 0;
}

/** A range keeps every number that it has issued, and ranges never overlap, so no number can come round again. */
export const saveSequence: CommandHandler<'saveSequence'> = {
  async handle(input, { tx, actor, at }) {
    const sequences = await loadSequences(tx, actor.businessId);
    const current = sequences.find((range) => range.id === input.id);
    const lastUsed = current?.last_used ?? null;
    const next = input.next ?? current?.next_number ?? refuse('next', 'required');
    if (lastUsed !== null && input.ecfType !== current?.ecf_type) refuse('ecfType', 'type_locked');
    if (lastUsed !== null && next <= lastUsed) refuse('next', 'number_used');
    // A used range may end at its last number, which closes it.
    if (input.end < next - (lastUsed === null ? 0 : 1)) refuse('end', 'range_reversed');
    if (input.expiresOn && input.expiresOn !== current?.expires_on && input.expiresOn < dayOf(at)) {
      refuse('expiresOn', 'date_in_past');
    }

    const start = current && lastUsed !== null ? current.start_number : next;
    const overlapped = sequences.find(
      (other) =>
        other !== current &&
        other.ecf_type === input.ecfType &&
        other.start_number <= Math.min(input.end, other.end_number) &&
        other.end_number >= start,
    );
    if (overlapped) {
      if (next < overlapped.start_number) refuse('end', 'range_overlaps');
      refuse('next', next <= (overlapped.last_used ?? 0) ? 'number_used' : 'range_overlaps');
    }
    // A restore may have lost the range of sales that the tills brought back.
    if (next <= input.end && (await hasIssued(tx, input.ecfType, next, input.end))) refuse('next', 'number_used');
    const firstAdded = current?.ecf_type === input.ecfType && next >= current.next_number ? current.end_number + 1 : 0;
    if (await touchesMargin(tx, input.ecfType, Math.max(next, firstAdded), input.end)) refuse('end', 'number_leased');

    const values = {
      ecf_type: input.ecfType,
      start_number: start,
      next_number: next,
      end_number: input.end,
      expires_on: input.expiresOn,
    };
    // What DGII said after a restore was of the range as it then was.
    await sql`
      update restored_ranges set dgii_asked = false, first_unknown = least(first_unknown, ${next})
      where sequence_id = ${input.id} and resumed_at is null`.execute(tx);
    const save = current
      ? tx.updateTable('sequences').set(values).where('id', '=', input.id).returningAll()
      : tx
          .insertInto('sequences')
          .values({ id: input.id, environment: PRODUCTION, ...values })
          .returningAll();
    const moved = current && next === current.next_number ? 'end' : 'next';
    const taken = refuseViolations({
      sequences_voided: fieldRefusal(moved, 'number_voided'),
      sequences_leased: fieldRefusal(moved, 'number_leased'),
    });
    return toSequence(await save.executeTakeFirstOrThrow().catch(taken));
  },
};

export const listSequences: QueryHandler<'listSequences'> = async (_input, { tx, actor }) => ({
  items: (await loadSequences(tx, actor.businessId)).map(toSequence),
});
