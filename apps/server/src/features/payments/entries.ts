import { type AccountEntry, type AccountParty, fromCents, type OpenItem } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';

export type EntryRow = Row<'account_entries'> & { record_id: string };

/** The columns of an `EntryRow`, from `account_entries e`. A withholding's record is its payment. */
export const ENTRY_COLUMNS: RawBuilder<unknown> = sql`e.*, coalesce(case e.kind when 'withholding' then (
  select id from party_payments p where p.business_id = e.business_id and withholding_id = e.id) end, e.id) as record_id`;

export const toEntry = (row: EntryRow): AccountEntry => ({
  id: row.id,
  kind: row.kind,
  recordId: row.record_id,
  label: row.label,
  day: row.day,
  dueOn: row.due_on,
  amount: fromCents(row.amount_cents),
  open: fromCents(row.open_cents),
});

export function toParty({ id, kind, name, tax_id, phone, email }: Row<'parties'>): AccountParty {
  return { id, kind, name, taxId: tax_id, phone, email };
}

/** Row-level security hides suppliers from those who only deal with customers. */
export const findParty = (tx: Tx, id: string): Promise<Row<'parties'> | undefined> =>
  tx.selectFrom('parties').selectAll().where('id', '=', id).executeTakeFirst();

type OpenRow = EntryRow &
  Record<'itbis' | 'itbis_withheld' | 'isr_withheld' | 'itbis_stated' | 'isr_stated', number> &
  Pick<Row<'purchases'>, 'document_id' | 'isr_type'> & { net: number | null };

const toOpenItem = (row: OpenRow): OpenItem => ({
  ...toEntry(row),
  taxes:
    row.net === null
      ? null
      : {
          net: fromCents(row.net),
          itbis: fromCents(row.itbis),
          itbisWithheld: fromCents(row.itbis_withheld),
          isrWithheld: fromCents(row.isr_withheld),
        },
  ...(row.document_id && {
    toWithhold: {
      itbisWithheld: fromCents(row.itbis_stated - row.itbis_withheld),
      isrWithheld: fromCents(row.isr_stated - row.isr_withheld),
      isrType: row.isr_type,
    },
  }),
});

/** A party's unpaid charges and unspent credits, oldest first. An opening balance is older than its day says. */
export async function openItemsOf(tx: Tx, party: Row<'parties'>): Promise<Record<'charges' | 'credits', OpenItem[]>> {
  const { rows } = await sql<OpenRow>`
    select ${ENTRY_COLUMNS}, coalesce(d.subtotal_cents, b.goods_cents + b.services_cents) as net,
      coalesce(d.tax_cents, b.tax_cents) as itbis, withheld.*,
      b.document_id, b.itbis_withheld_cents as itbis_stated, b.isr_withheld_cents as isr_stated, b.isr_type
    from account_entries e
    left join documents d on d.business_id = e.business_id and d.id = e.id
    left join purchases b on b.business_id = e.business_id and b.id = e.id
    cross join lateral (
      select coalesce(sum(part.itbis_withheld_cents), 0)::bigint as itbis_withheld,
        coalesce(sum(part.isr_withheld_cents), 0)::bigint as isr_withheld
      from party_payment_parts part
      where part.business_id = e.business_id and entry_id = e.id and not exists (
        select from party_payments r where r.business_id = e.business_id and reverses_id = part.payment_id)
    ) withheld
    where e.party_kind = ${party.kind} and e.party_id = ${party.id} and e.open_cents <> 0
    order by e.kind <> 'opening', e.day, e.position`.execute(tx);
  return {
    charges: rows.filter((row) => row.open_cents > 0).map(toOpenItem),
    credits: rows.filter((row) => row.open_cents < 0).map(toOpenItem),
  };
}
