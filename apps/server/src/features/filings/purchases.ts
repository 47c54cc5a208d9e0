import { formatPaymentNumber, type Period, type PurchaseRecord, type Settled, type Withheld } from '@pos/core';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { settledBy, withheldOf } from './settling';
import {
  isVoided,
  keyValues,
  RECORDS_PER_SLICE,
  restOfPeriod,
  type Source,
  type Unread,
  withheldLater,
} from './source';

type Amount =
  'goods' | 'services' | 'tax' | 'tax_to_cost' | 'tax_prorated' | 'excise' | 'other_taxes' | 'tip' | 'total';
type Column =
  'id' | 'number' | 'kind' | 'day' | 'ncf' | 'reported' | 'expense_code' | 'supplier_name' | 'supplier_tax_id';

type PurchaseRow = Pick<Row<'purchases'>, Column | `${Amount}_cents`> & {
  tax_on_services: number | null;
  is_rejected: boolean | null;
  modified_ncf: string | null;
  is_orphan?: boolean;
  is_duplicate?: boolean;
  registry?: string | null;
  settled?: Settled[] | null;
  withheld?: Withheld | null;
};

function toRecord(row: PurchaseRow, { from }: Period): PurchaseRecord {
  return {
    side: 'purchase',
    id: row.id,
    label: row.ncf ?? formatPaymentNumber('SC', row.number),
    name: row.supplier_name,
    taxId: row.supplier_tax_id,
    ncf: row.ncf,
    modifiedNcf: row.modified_ncf,
    day: row.day,
    isCreditNote: row.kind === 'credit_note',
    isRepeat: row.day < from,
    isReported: row.reported && !row.is_rejected,
    isRejected: row.is_rejected ?? false,
    isDuplicate: row.is_duplicate ?? false,
    isOrphan: row.is_orphan ?? false,
    registry: row.registry ? (row.registry === 'ACTIVO' ? 'active' : 'inactive') : null,
    expenseCode: row.expense_code,
    goods: row.goods_cents,
    services: row.services_cents,
    tax: row.tax_cents,
    taxOnServices: row.tax_on_services,
    taxToCost: row.tax_to_cost_cents,
    taxProrated: row.tax_prorated_cents,
    excise: row.excise_cents,
    otherTaxes: row.other_taxes_cents,
    tip: row.tip_cents,
    total: row.total_cents,
    settled: row.settled ?? [],
    withheld: row.withheld ?? null,
  };
}

const ID = sql`p.id`;

/** Of a purchase `p`, and of the e-CF `ecf` that the business issued for it. */
const SHARED_COLUMNS = sql`p.id, p.number, p.reported, p.expense_code, p.supplier_name, p.supplier_tax_id, p.goods_cents,
  p.services_cents, p.tax_cents, p.tax_to_cost_cents, p.tax_prorated_cents, p.excise_cents, p.other_taxes_cents, p.tip_cents,
  p.total_cents, ${isVoided('ecf')} as is_rejected,
  (select sum(case line ->> 'kind' when 'service' then (line ->> 'taxAmount')::bigint else 0 end)::bigint
   from jsonb_array_elements(p.lines) as line) as tax_on_services`;

/** A voided purchase was never there, unless DGII holds its e-CF: then it stays, and the E34 that annuls it follows. */
const purchasesWhere =
  (unread: Unread): Source =>
  async (tx, period, after) => {
    const { rows } = await sql<PurchaseRow>`
      select ${SHARED_COLUMNS}, p.kind, p.day, p.ncf, invoice.ncf as modified_ncf,
        p.modifies_id is not null and (invoice.voided or not invoice.reported or invoice.day > ${period.to}) as is_orphan,
        not p.self_issued and exists (select from purchases twin where twin.supplier_tax_id = p.supplier_tax_id
          and twin.ncf = p.ncf and not twin.voided and twin.id <> p.id) as is_duplicate,
        (select status from find_taxpayer(p.supplier_tax_id)) as registry,
        ${settledBy(ID, period.to)} as settled, ${withheldOf(ID, period)} as withheld
      from (
        select * from purchases
        where ${unread(sql`(day, number, id)`, period, after)}
          and (not voided or annulment_id is not null)
        order by day, number, id limit ${sql.lit(RECORDS_PER_SLICE)}
      ) as p
      left join lateral (select * from purchases where id = p.modifies_id limit 1) as invoice on true
      left join lateral (select * from documents where id = p.document_id limit 1) as ecf on true
      order by p.day, p.number, p.id`.execute(tx);
    return rows.map((row) => ({ key: [row.day, row.number, row.id], item: toRecord(row, period) }));
  };

export const purchasesOfPeriod = purchasesWhere(restOfPeriod);

export const purchasesWithheldLater = purchasesWhere(withheldLater);

/** The E34 with which the business annulled an E41, E43 or E47 of its own. */
export const annulmentsOfPeriod: Source = async (tx, period, after) => {
  const { rows } = await sql<PurchaseRow>`
    select ${SHARED_COLUMNS}, 'credit_note' as kind, ecf.day, ecf.encf as ncf, p.ncf as modified_ncf
    from purchases p, lateral (select * from documents where id = p.annulment_id limit 1) as ecf
    where p.annulment_id is not null and ecf.day between ${period.from} and ${period.to}
      and (ecf.day, p.number, p.id) > ${keyValues(after)}
    order by ecf.day, p.number, p.id limit ${sql.lit(RECORDS_PER_SLICE)}`.execute(tx);
  return rows.map((row) => ({ key: [row.day, row.number, row.id], item: toRecord(row, period) }));
};
