import {
  type Day,
  type DocumentType,
  type FilingEntry,
  formatDocumentNumber,
  fromCents,
  type LooseEnd,
  monthOf,
  type Period,
} from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db/database';
import { PAGE_FETCH } from '../../db/paging';
import { PRODUCTION } from '../fiscal';
import { IS_REJECTED } from './sales';
import { isVoided, type Key, type Keyed, keyValues } from './source';

const IS_UNREPORTED = sql`(${isVoided('d')} or d.fiscal_status = 'queued' and d.encf is null)`;

/** An e-CF of a later month only replaces the receipt that this month declares, so what becomes of it changes nothing. */
const isIssuedBy = (day: Day): RawBuilder<boolean> => sql`coalesce(ecf_issued_on, day) <= ${day}`;

/** The documents that are in no file for now, and will be once they are reissued or numbered. */
export async function unreportedIds(tx: Tx, { from, to }: Period): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from documents d
    where fiscal_status in ('queued', 'rejected') and ${IS_UNREPORTED} and ${isIssuedBy(to)}
      and day between ${from} and ${to}`.execute(tx);
  return rows.map(({ id }) => id);
}

const documentsWhere = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  select 'document' as kind, id, position, day, type, number, encf as ncf, buyer_name as name,
    subtotal_cents as amount, tax_cents as tax
  from documents d where environment = ${PRODUCTION} and ${condition}`;

/** What arrived after the month was closed, and what DGII has rejected or been given anew since. */
function changedSinceClosing({ from, to }: Period): RawBuilder<unknown> {
  const closing = (column: string): RawBuilder<unknown> =>
    sql`(select ${sql.ref(column)} from month_closings where month = ${monthOf(from)} and reopened is null)`;
  const [version, unreported] = [closing('read_version'), sql`${closing('unreported_ids')}::uuid[]`];
  const reissued = sql`select document_id from ecfs where ending in ('rejected', 'freed') and version > ${version}`;
  return documentsWhere(sql`
    id = any(array(
      select id from documents where day between ${from} and ${to} and position > ${version}
      union select id from documents where fiscal_status = 'rejected'
      union select unnest(${unreported}) union ${reissued}))
    and day between ${from} and ${to} and type in ('invoice', 'credit_note', 'debit_note', 'expense') and status = 'confirmed'
    and (position > ${version} or (${IS_UNREPORTED} and ${isIssuedBy(to)}) <> (id = any(${unreported}))
      or ${isIssuedBy(to)} and id in (${reissued}))`);
}

function voidedNumberUsed({ from, to }: Period): RawBuilder<unknown> {
  const isVoidedNumber = (column: string): RawBuilder<unknown> => sql`exists (
    select from voided_papers v where withdrawn_by is null and ${sql.ref(column)} collate "C" between v.ncf and v.last_ncf
      and (v.day between ${from} and ${to} or d.day between ${from} and ${to}))`;
  return sql`${documentsWhere(sql`paper_ncf is not null and ${isVoidedNumber('d.paper_ncf')}`)}
    union all
    select 'purchase', id, number, day, null, number, ncf, supplier_name, goods_cents + services_cents, tax_cents
    from purchases d where self_issued and not voided and modifies_id is null and ncf < 'C' and ${isVoidedNumber('d.ncf')}`;
}

const QUERIES: Record<LooseEnd, (period: Period) => RawBuilder<unknown>> = {
  changedSinceClosing,
  voidedNumberUsed,
  ecfUnsent: ({ from, to }) =>
    documentsWhere(
      sql`fiscal_status in ('queued', 'sent', 'rejected') and not ${IS_UNREPORTED} and not ${IS_REJECTED}
        and day between ${from} and ${to}`,
    ),
  // Art. 338: the tax arises on delivery, whenever that was.
  unbilledDeliveries: ({ to }) =>
    documentsWhere(sql`type = 'delivery' and type <> 'invoice' and status = 'confirmed' and day <= ${to}`),
  unrecordedEcf: ({ from, to }) => sql`
    select 'inbox' as kind, id, position, (content ->> 'issuedOn')::date as day, null as type, null as number, encf as ncf,
      content ->> 'issuerName' as name,
      (select sum(base::numeric) * 100 from jsonb_each_text(content -> 'bases') as bases (rate, base))::bigint as amount,
      ((content ->> 'tax')::numeric * 100)::bigint as tax
    from inbox
    where not filed and standing in ('pending', 'valid') and decision is distinct from 'refused'
      and content ->> 'issuedOn' between ${from} and ${to} and not exists (
        select from purchases p where p.supplier_tax_id = inbox.issuer_tax_id and p.ncf = inbox.encf and not p.voided)`,
};

export const isLooseEnd = (name: string): name is LooseEnd => name in QUERIES;

export async function countLooseEnds(tx: Tx, name: LooseEnd, period: Period): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from (${QUERIES[name](period)}) as found`.execute(tx);
  return rows[0]?.count ?? 0;
}

interface FoundRow extends Pick<FilingEntry, 'kind' | 'id' | 'name'> {
  position: number;
  day: Day;
  type: DocumentType;
  number: number;
  ncf: string | null;
  amount: number;
  tax: number;
}

export async function listLooseEnds(tx: Tx, name: LooseEnd, period: Period, after: Key): Promise<Keyed<FilingEntry>[]> {
  const { rows } = await sql<FoundRow>`
    select * from (${QUERIES[name](period)}) as found where (day, position, id) > ${keyValues(after)}
    order by day, position, id limit ${PAGE_FETCH}`.execute(tx);
  return rows.map(({ position, type, number, ncf, amount, tax, ...row }) => {
    const sign = type === 'credit_note' ? -1 : 1;
    const label = ncf ?? formatDocumentNumber(number, type);
    const item = { ...row, label, amount: fromCents(sign * amount), tax: fromCents(sign * tax), isRepeat: false };
    return { key: [row.day, position, row.id], item };
  });
}
