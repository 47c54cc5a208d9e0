import {
  type Day,
  formatDocumentNumber,
  monthOf,
  type Period,
  type SaleRecord,
  type Settled,
  type Withheld,
} from '@pos/core';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { PRODUCTION } from '../fiscal';
import { settledBy, withheldOf } from './settling';
import { isVoided, RECORDS_PER_SLICE, restOfPeriod, type Source, type Unread, withheldLater } from './source';

type SaleRow = Pick<
  Row<'documents'>,
  | 'id'
  | 'position'
  | 'type'
  | 'day'
  | 'encf'
  | 'ecf_type'
  | 'fiscal_status'
  | 'reference'
  | 'ecf_issued_on'
  | 'paper_ncf'
  | 'buyer_name'
  | 'buyer_tax_id'
  | 'buyer_foreign_id'
  | `${'subtotal' | 'tax' | 'tip' | 'total'}_cents`
> & {
  number: number;
  is_late: boolean | null;
  is_rejected: boolean;
  former_buyer: Pick<SaleRecord, 'taxId' | 'foreignId'> | null;
  rates: SaleRecord['rates'] | null;
  exported_services: number;
  tenders: SaleRecord['tenders'] | null;
  settled: Settled[] | null;
  withheld: Withheld | null;
};

type Receipt = Pick<SaleRecord, 'standing' | 'ncf' | 'issuedOn' | 'taxId' | 'foreignId' | 'replacedBy'>;

/**
 * A sale counts once, in its own month, under the receipt that it had when that month ended. So a paper receipt or an E32
 * stays in place of an e-CF that replaced it in a later month, or that DGII rejected. But a buyer who has since been
 * given an E31 withholds on that, so a later period repeats the sale under it.
 */
function receiptOf(row: SaleRow, { from, to }: Period): Receipt {
  const { day, encf, reference, ecf_issued_on: issuedOn, is_rejected: isRejected } = row;
  const isLater = (other: Day | null): boolean => other !== null && monthOf(other) > monthOf(day);
  const buyer = { taxId: row.buyer_tax_id, foreignId: row.buyer_foreign_id };
  const replaces = reference?.kind === 'paper' || reference?.kind === 'consumer';
  const isWithheldOnE31 = day < from && reference?.kind === 'consumer' && issuedOn !== null && issuedOn <= to;
  if (replaces && (isRejected || (isLater(issuedOn) && !isWithheldOnE31))) {
    const former = isLater(reference.issuedOn) ? { ncf: row.paper_ncf, issuedOn: day } : reference;
    const replacedBy = isRejected ? null : encf;
    return {
      standing: 'fiscal',
      ncf: former.ncf,
      issuedOn: former.issuedOn,
      ...(row.former_buyer ?? buyer),
      replacedBy,
    };
  }
  const standing =
    row.fiscal_status === 'not_fiscal' ? 'nonFiscal' : isRejected ? 'rejected' : encf ? 'fiscal' : 'unnumbered';
  return { standing, ncf: standing === 'fiscal' ? encf : null, issuedOn: issuedOn ?? day, ...buyer, replacedBy: null };
}

function toRecord(row: SaleRow, period: Period): SaleRecord {
  const receipt = receiptOf(row, period);
  return {
    side: 'sale',
    id: row.id,
    label: receipt.ncf ?? row.encf ?? formatDocumentNumber(row.number, row.type),
    name: row.buyer_name,
    ...receipt,
    ecfType: receipt.standing === 'nonFiscal' ? null : row.ecf_type,
    modifiedNcf: row.type === 'invoice' ? null : (row.reference?.ncf ?? null),
    day: row.day,
    isCreditNote: row.type === 'credit_note',
    isDebitNote: row.type === 'debit_note',
    isLate: row.is_late ?? false,
    isRepeat: row.day < period.from,
    isRejected: row.is_rejected,
    subtotal: row.subtotal_cents,
    tax: row.tax_cents,
    tip: row.tip_cents,
    total: row.total_cents,
    rates: row.rates ?? {},
    exportedServices: row.exported_services,
    tenders: row.tenders ?? {},
    settled: row.settled ?? [],
    withheld: row.withheld,
  };
}

const ID = sql`d.id`;

/** A note that waits behind a rejected invoice names a number that is void, so it stands or falls with it. */
export const IS_REJECTED = sql`(${isVoided('d')} or d.type <> 'invoice' and d.fiscal_status = 'queued' and coalesce(
  (select ${isVoided('invoice')} from documents invoice where invoice.id = (d.sources -> 0 ->> 'id')::uuid), false))`;

/** An upgrade writes over the document's buyer, so the E32's is read from what was signed. */
const FORMER_BUYER = sql`case when d.reference ->> 'kind' = 'consumer' then (
  select json_build_object('taxId', substring(xml from '<RNCComprador>([^<]+)'),
    'foreignId', substring(xml from '<IdentificadorExtranjero>([^<]+)'))
  from ecfs where document_id = d.id and ending = 'replaced' limit 1) end`;

const salesWhere =
  (unread: Unread): Source =>
  async (tx, period, after) => {
    const { rows } = await sql<SaleRow>`
      select d.id, d.position, d.type, d.number, d.day, d.encf, d.ecf_type, d.fiscal_status, d.reference, d.ecf_issued_on,
        d.paper_ncf, d.buyer_name, d.buyer_tax_id, d.buyer_foreign_id, d.subtotal_cents, d.tax_cents, d.tip_cents, d.total_cents,
        (d.modifies ->> 'late')::boolean as is_late, ${IS_REJECTED} as is_rejected,
        ${FORMER_BUYER} as former_buyer, lines.rates, coalesce(lines.services, 0)::bigint as exported_services, paid.tenders,
        case when paid.is_charged then ${settledBy(ID, period.to)} end as settled,
        case when paid.is_charged then ${withheldOf(ID, period)} end as withheld
      from (
        select * from documents d
        where ${unread(sql`(day, position, id)`, period, after)}
          and type in ('invoice', 'credit_note', 'debit_note') and status = 'confirmed' and environment = ${PRODUCTION}
        order by day, position, id limit ${sql.lit(RECORDS_PER_SLICE)}
      ) as d,
      lateral (
        select json_object_agg(rate, json_build_object('base', base, 'tax', tax)) as rates, sum(services) as services
        from (select tax as rate, sum(subtotal_cents) as base, sum(tax_cents) as tax,
                sum(subtotal_cents) filter (where tax = '0' and kind = 'service') as services
              from document_lines where document_id = d.id group by 1) as by_rate
      ) as lines,
      lateral (
        select json_object_agg(method, cents) as tenders, bool_or(method in ('credit', 'storeCredit')) as is_charged
        from (select method, sum(tendered_cents - change_cents) as cents from payments where document_id = d.id group by 1) as by_method
      ) as paid
      order by d.day, d.position, d.id`.execute(tx);
    return rows.map((row) => ({ key: [row.day, row.position, row.id], item: toRecord(row, period) }));
  };

export const salesOfPeriod = salesWhere(restOfPeriod);

export const salesWithheldLater = salesWhere(withheldLater);
