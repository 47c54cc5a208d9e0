import { fromCents, type PartyPayment, type PartyPaymentSummary, type PaymentPart, sumOf } from '@pos/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import type { Row, Tables } from '../../db/tables';
import { found, type QueryHandler } from '../../requests/handlers';
import { matchesInHistory } from '../search';

type Link = PartyPayment['reverses'];
export type PaymentRow = Row<'party_payments'> & { reverses: Link; reversed_by: Link };

const linkTo = (condition: string) => sql<Link>`(
  select json_build_object('id', other.id, 'number', other.number) from party_payments other
  where other.business_id = party_payments.business_id and ${sql.raw(condition)})`;

const selectPayments = (tx: Tx): SelectQueryBuilder<Tables, 'party_payments', PaymentRow> =>
  tx
    .selectFrom('party_payments')
    .selectAll()
    .select([
      linkTo('other.id = party_payments.reverses_id').as('reverses'),
      linkTo('other.reverses_id = party_payments.id').as('reversed_by'),
    ]);

export const findPayment = (tx: Tx, id: string): Promise<PaymentRow | undefined> =>
  selectPayments(tx).where('id', '=', id).executeTakeFirst();

const toSummary = (row: PaymentRow): PartyPaymentSummary => ({
  id: row.id,
  kind: row.kind,
  number: row.number,
  party: { id: row.party_id, kind: row.party_kind, name: row.party_name, taxId: row.party_tax_id },
  day: row.day,
  method: row.method,
  amount: fromCents(row.amount_cents),
  withheld: fromCents(row.withheld_cents),
  reference: row.reference,
  note: row.note,
  shiftId: row.shift_id,
  authorName: row.author_name,
  recordedAt: row.recorded_at.toISOString(),
  reverses: row.reverses,
  reversedBy: row.reversed_by,
});

const toPart = (row: Row<'party_payment_parts'>): PaymentPart => ({
  entryId: row.entry_id,
  kind: row.kind,
  label: row.label,
  day: row.day,
  amount: fromCents(row.amount_cents),
  itbisWithheld: fromCents(row.itbis_withheld_cents),
  isrWithheld: fromCents(row.isr_withheld_cents),
  isrType: row.isr_type,
  left: fromCents(row.left_cents),
});

export async function loadPayment(tx: Tx, id: string): Promise<PartyPayment> {
  const row = found(await findPayment(tx, id));
  const parts = await tx
    .selectFrom('party_payment_parts')
    .selectAll()
    .where('payment_id', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...toSummary(row),
    issuer: row.issuer,
    parts: parts.map(toPart),
    advance: fromCents(row.kind === 'payment' ? row.amount_cents - sumOf(parts, (part) => part.amount_cents) : 0),
    balanceAfter: fromCents(row.balance_after_cents),
  };
}

export const getPayment: QueryHandler<'getPayment'> = ({ id }, { tx }) => loadPayment(tx, id);

export const listPayments: QueryHandler<'listPayments'> = async ({ partyKind, search, after }, context) => {
  let query = selectPayments(context.tx).where(await matchesInHistory(context, 'party_payments', search));
  if (partyKind) query = query.where('party_kind', '=', partyKind);
  if (after) query = query.where('position', '<', readCursor(after, z.int()));
  return toPage(await query.orderBy('position', 'desc').limit(PAGE_LIMIT).execute(), (row) => row.position, toSummary);
};
