import type { FilingRecord, PartyKind } from '@pos/core';
import { sql } from 'kysely';
import type { Row } from '../../db/tables';
import { standingWithholdings } from './settling';
import { keyValues, RECORDS_PER_SLICE, type Source } from './source';

type OpeningRow = Pick<Row<'party_payments'>, 'id' | 'position' | 'number' | 'day' | 'party_name' | 'party_tax_id'> &
  Pick<Row<'party_payment_parts'>, 'itbis_withheld_cents' | 'isr_withheld_cents' | 'isr_type'>;

/** It has no receipt, so it is in no file and has no amounts but what was withheld. */
function toRecord(row: OpeningRow, kind: PartyKind): FilingRecord {
  const { id, day } = row;
  const payment = {
    ...{ id, day, label: row.number, name: row.party_name, taxId: row.party_tax_id, ncf: null, modifiedNcf: null },
    ...{ isCreditNote: false, isRejected: false, isRepeat: true, isOpening: true as const },
    ...{ tax: 0, tip: 0, total: 0, settled: [] },
    withheld: { day, itbis: row.itbis_withheld_cents, isr: row.isr_withheld_cents, isrType: row.isr_type },
  };
  return kind === 'customer'
    ? {
        side: 'sale',
        standing: 'nonFiscal',
        ecfType: null,
        ...payment,
        ...{ isDebitNote: false, isLate: false, foreignId: null, issuedOn: day, replacedBy: null },
        ...{ subtotal: 0, rates: {}, exportedServices: 0, tenders: {} },
      }
    : {
        side: 'purchase',
        expenseCode: '02',
        ...payment,
        ...{ isReported: false, isDuplicate: false, isOrphan: false, registry: null },
        ...{ goods: 0, services: 0, taxOnServices: null, taxToCost: 0, taxProrated: 0, excise: 0, otherTaxes: 0 },
      };
}

/** The period's payments that withheld on a debt from before the shop kept its books here. */
export const withheldOnOpenings =
  (kind: PartyKind): Source =>
  async (tx, period, after) => {
    const { rows } = await sql<OpeningRow>`
      select pay.id, pay.position, pay.number, pay.day, pay.party_name, pay.party_tax_id,
        part.itbis_withheld_cents, part.isr_withheld_cents, part.isr_type
      from ${standingWithholdings(period)} and part.kind = 'opening' and pay.party_kind = ${kind}
        and (pay.day, pay.position, pay.id) > ${keyValues(after)}
      order by pay.day, pay.position, pay.id limit ${sql.lit(RECORDS_PER_SLICE)}`.execute(tx);
    return rows.map((row) => ({ key: [row.day, row.position, row.id], item: toRecord(row, kind) }));
  };
