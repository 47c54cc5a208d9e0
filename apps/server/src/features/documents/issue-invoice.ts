import { randomUUID } from 'node:crypto';
import {
  type AssessedSale,
  assessSale,
  type Customer,
  can,
  type Document,
  dayOf,
  formatDocumentNumber,
  type InvoiceInput,
  publicPathOf,
  type Refusal,
  toCents,
  toHundredths,
  unnumberedDocument,
} from '@pos/core';
import type { RawBuilder } from 'kysely';
import { nextNumber } from '../../db/series';
import { together } from '../../db/statements';
import type { Row } from '../../db/tables';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { findCustomer } from '../customers';
import { enqueue, numberAndSign } from '../fiscal';
import { postEntries } from '../ledger';
import { productsForSale } from '../products';
import { addToShift, findSellingShift, type SellingShift } from '../shifts';
import { moveStock } from '../stock';
import { approvedDiscount } from './approvals';
import { insertDocument } from './insert-document';
import { withEcf } from './records';

/** Till sales need the cashier's own open shift, and cash always goes into one. */
async function shiftOf(input: InvoiceInput, { tx, actor, object }: CommandContext): Promise<SellingShift | undefined> {
  const takesCash = input.payments.some(({ method }) => method === 'cash');
  if (!input.shiftId && !takesCash && can(actor.role, 'invoices.compose')) return undefined;
  const shift = await findSellingShift(tx, input.shiftId);
  if (!shift) object({ code: 'shift_required' });
  else if (shift.closed_at) object({ code: 'shift_closed' });
  return shift;
}

/** A customer created offline may have been refused as a duplicate; the sale then belongs to the existing one. */
async function customerOf(
  { customerId, buyer }: InvoiceInput,
  { tx, offline }: CommandContext,
): Promise<Customer | undefined> {
  if (!customerId) return undefined;
  const customer = await findCustomer(tx, 'id', customerId);
  return !customer && offline && buyer?.taxId ? findCustomer(tx, 'tax_id', buyer.taxId) : customer;
}

/** Such a sale cannot be numbered until an administrator gives it a valid buyer. */
export const concernsBuyer = (objection: Refusal): boolean =>
  objection.code === 'buyer_required' ||
  (objection.code === 'invalid_input' && objection.errors.some(({ field }) => field.startsWith('buyer')));

/** Numbers and signs the sale if it is fiscal. One completed offline that cannot be numbered waits, queued. */
async function fiscalize(
  { body, objections }: AssessedSale,
  business: Row<'businesses'>,
  { tx, services, object }: CommandContext,
): Promise<{ document: Document; writes: RawBuilder<unknown>[] }> {
  const document = unnumberedDocument(body, toBusiness(business, services), randomUUID);
  if (document.fiscalStatus === 'not_fiscal' || objections.some(concernsBuyer)) return { document, writes: [] };
  const signed = await numberAndSign(tx, services, business, body);
  if ('blocked' in signed) {
    object(signed.blocked);
    return { document, writes: [enqueue('number', body.id, services.now())] };
  }
  const issued = { ...document, contingency: business.dgii_unreachable };
  return { document: withEcf(issued, signed, services), writes: signed.writes };
}

export const issueInvoice: CommandHandler<'issueInvoice'> = {
  async handle(input, context) {
    const { tx, actor, services, at } = context;
    const business = await loadBusiness(tx, actor.businessId);
    const shift = await shiftOf(input, context);
    const warehouseId = shift?.warehouse_id ?? (await mainWarehouseId(tx));
    const products = await productsForSale(
      tx,
      input.lines.flatMap((line) => line.productId ?? []),
      warehouseId,
    );
    const hasCap = business.cashier_discount_cap !== null || business.seller_discount_cap !== null;
    const sale = assessSale(
      { ...input, shiftId: shift?.id ?? null },
      {
        business: toBusiness(business, services),
        role: actor.role,
        sellerName: actor.name,
        issuedAt: at,
        approvedDiscount: hasCap ? await approvedDiscount(tx, input.id) : undefined,
        customer: await customerOf(input, context),
        product: (id) => products.get(id)?.product,
        stock: (id) => products.get(id)?.stock ?? 0,
      },
    );
    for (const objection of sale.objections) context.object(objection);

    const fiscal = await fiscalize(sale, business, context);
    const number = await nextNumber(tx, 'invoice');
    // A program's ids may follow a pattern, so its links get tokens of their own.
    const publicToken = isEnrolled(actor) ? input.id : randomUUID();
    const publicPath = publicPathOf(actor.businessId, publicToken);
    const document = { ...fiscal.document, number, publicPath };
    await together(...insertDocument(document, warehouseId, publicToken), ...fiscal.writes).execute(tx);

    const moves = document.lines.flatMap(({ productId, qty }) =>
      productId && products.get(productId)?.product.tracksStock
        ? [{ productId, warehouseId, qty: -toHundredths(qty) }]
        : [],
    );
    await moveStock(tx, moves, { reason: 'sale', documentId: document.id, at });
    if (shift) await addToShift(tx, shift, document);
    await postEntries(tx, [
      {
        id: document.id,
        partyId: document.customerId,
        partyKind: 'customer',
        kind: 'invoice',
        label: document.encf ?? formatDocumentNumber(number),
        day: dayOf(at),
        dueOn: document.dueOn,
        cents: toCents(document.balance),
      },
    ]);
    return document;
  },
};
