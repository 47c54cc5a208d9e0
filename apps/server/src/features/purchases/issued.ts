import { isDeepStrictEqual } from 'node:util';
import { type Document, fieldRefusal, Refused } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { type CommandHandler, found, type RequestContext } from '../../requests/handlers';
import { reissueDocument } from '../documents';
import { confirmRejection, PRODUCTION } from '../fiscal';
import { refuseTakenNumber } from './issuing';
import { figuresOf, findStored, labelOf, type Stored } from './rows';
import { type Content, nextState, store } from './store';

// What keeps a purchase and the e-CF that was issued for it saying the same.

export const issuedRefusal = (purchase: Pick<Stored, 'ncf' | 'number'>): Refused =>
  new Refused({ code: 'expense_issued', encf: labelOf(purchase) });

function statedBy(purchase: Content): unknown {
  const { taxToCost: _toCost, taxProrated: _prorated, ...billed } = figuresOf(purchase);
  const lines = purchase.lines.map(({ id: _id, ...line }) => line);
  return [purchase.supplier_id, purchase.ncf, purchase.day, billed, lines];
}

/** A correction may change only what the e-CF does not say. A due date that is left out stays. */
export function asIssued(old: Stored, next: Content, dueOn: string | null): Content {
  if (!isDeepStrictEqual(statedBy(old), statedBy(next)) || (dueOn && dueOn !== old.due_on)) throw issuedRefusal(old);
  const { kind, expense_code, description, warehouse_id, tax_to_cost_cents, tax_prorated_cents } = next;
  return { ...old, kind, expense_code, description, warehouse_id, tax_to_cost_cents, tax_prorated_cents };
}

/** Typing in a number that was issued here, or is still to be, would put it on two receipts. */
export async function refuseOwnNumber(tx: Tx, ncf: string): Promise<void> {
  const { rows } = await sql`
    select from ecfs where environment = ${PRODUCTION} and encf = ${ncf} and ending is distinct from 'freed'
    union all
    select from sequences where environment = ${PRODUCTION} and ecf_type = ${ncf.slice(0, 3)}
      and ${Number(ncf.slice(3))} between next_number and end_number`.execute(tx);
  if (rows.length > 0) throw new Refused(fieldRefusal('ncf', 'ncf_of_own_range'));
}

/** A rejected e-CF is dropped with no note, so DGII is first asked about one that it may hold after all. */
export async function confirmOwnRejection({ id }: { id: string }, context: RequestContext): Promise<undefined> {
  const { rows } = await context.services.db.transaction((tx) =>
    sql<{ id: string; encf: string }>`
      select document_id as id, ncf as encf from purchases
      where business_id = ${context.actor.businessId} and id = ${id} and document_id is not null and not voided`.execute(
      tx,
    ),
  );
  return rows[0] && confirmRejection(rows[0], context);
}

function refuseBuyer({ ecfType, buyer }: Document): void {
  if (ecfType === 'E41' && buyer?.taxId?.length !== 11) {
    throw new Refused(fieldRefusal('buyer.taxId', 'supplier_needs_cedula'));
  }
  if (ecfType === 'E47' && !buyer?.foreignId) throw new Refused(fieldRefusal('buyer.foreignId', 'required'));
  if (ecfType === 'E43' && buyer) throw new Refused(fieldRefusal('buyer', 'not_on_this_ncf'));
}

/** Reissues any document. A purchase takes the number and the supplier's name and id that its e-CF now has. */
export const reissueWithPurchase: CommandHandler<'reissueDocument'> = {
  ...reissueDocument,
  async handle(input, context) {
    const { tx } = context;
    const document = await reissueDocument.handle(input, context, undefined);
    if (document.type !== 'expense') return document;
    // An annulment names whom the e-CF that it annuls named.
    if (document.reference && input.buyer !== undefined) throw new Refused(fieldRefusal('buyer', 'not_on_this_ncf'));
    const row = await tx.selectFrom('purchases').select('id').where('document_id', '=', document.id).executeTakeFirst();
    if (!row) return document;
    const old = found(await findStored(tx, row.id));
    if (old.voided) throw new Refused({ code: 'purchase_voided' });
    refuseBuyer(document);
    const { encf, buyer } = document;
    await refuseTakenNumber(tx, old.id, encf ?? '');
    const supplier = buyer && { supplier_name: buyer.name, supplier_tax_id: buyer.taxId };
    const next = await nextState(tx, old, { ...old, ...supplier, ncf: encf });
    await store(context, old, next, `Reemitido tras el rechazo de ${labelOf(old)}`);
    return document;
  },
};
