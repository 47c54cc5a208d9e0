import { randomUUID } from 'node:crypto';
import {
  assessSale,
  can,
  type Document,
  fieldRefusal,
  type InvoiceInput,
  type Refusal,
  Refused,
  unnumberedDocument,
} from '@pos/core';
import type { RawBuilder } from 'kysely';
import type { Row } from '../../db/tables';
import { demand } from '../../requests/actor';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { enqueue, numberAndSign } from '../fiscal';
import { keepDeviceEcf, noteSlip } from '../number-blocks';
import { addToShift, findSellingShift, type SellingShift } from '../shifts';
import { moveStock } from '../stock';
import { chargeAccount } from './account-entry';
import { documentToChange, fileDocument, type Heritage, removeDocument } from './filing';
import { onPaperDay, refuseSamePaper, replacingPaper } from './paper';
import { withEcf } from './records';
import { chosenWarehouse, loadSaleSetting, stockLeaving, withSources } from './sale-setting';

/** Till sales need the cashier's own open shift, and cash always goes into one. */
async function shiftOf(input: InvoiceInput, { tx, actor, object }: CommandContext): Promise<SellingShift | undefined> {
  // Cash taken on paper is in no shift unless one is named.
  const takesCash = !input.paper && input.payments.some(({ method }) => method === 'cash');
  if (!input.shiftId && !takesCash && can(actor.role, 'invoices.compose')) return undefined;
  const shift = await findSellingShift(tx, input.shiftId);
  if (!shift) object({ code: 'shift_required' });
  else if (shift.closed_at) object({ code: 'shift_closed' });
  return shift;
}

async function takeDraft({ id, revision }: InvoiceInput, context: CommandContext): Promise<Heritage | undefined> {
  if (revision === undefined) return undefined;
  const isDraft = ({ type, status }: Document): boolean => type === 'invoice' && status === 'draft';
  return removeDocument(context.tx, await documentToChange({ id, revision }, isDraft, context));
}

/** Such a sale cannot be numbered until an administrator gives it a valid buyer. */
export const concernsBuyer = (objection: Refusal): boolean =>
  objection.code === 'buyer_required' ||
  (objection.code === 'invalid_input' && objection.errors.some(({ field }) => field.startsWith('buyer')));

/** Numbers and signs the sale if it is fiscal. One completed offline that cannot be numbered waits, queued. */
async function fiscalize(
  document: Document,
  input: InvoiceInput,
  objections: Refusal[],
  business: Row<'businesses'>,
  context: CommandContext,
): Promise<{ document: Document; writes: RawBuilder<unknown>[] }> {
  const { tx, services, actor, object } = context;
  if (document.fiscalStatus === 'not_fiscal') return { document, writes: [] };
  if (context.offline && !input.signed) await noteSlip(context);
  const kept = await keepDeviceEcf(document, input, business, context);
  if (!kept && objections.some(concernsBuyer)) return { document, writes: [] };
  const signed = kept?.ecf ?? (await numberAndSign(tx, services, business, document));
  if ('blocked' in signed) {
    // A till goes on selling after a restore, on provisional slips.
    if (signed.blocked.code !== 'numbering_held' || !isEnrolled(actor)) object(signed.blocked);
    return { document, writes: [enqueue('number', document.id, services.now())] };
  }
  const issued = { ...(kept?.document ?? document), contingency: business.dgii_unreachable };
  return { document: withEcf(issued, signed, services), writes: signed.writes };
}

export const issueInvoice: CommandHandler<'issueInvoice'> = {
  claimedTime: ({ signed }) => signed && new Date(signed.signedAt),
  async handle(given, request) {
    const { tx, actor, services } = request;
    if (given.warehouseId || given.revision || given.paper) demand(actor, 'invoices.compose');
    if (given.signed && (!request.offline || given.paper)) throw new Refused(fieldRefusal('signed', 'invalid'));
    const business = await loadBusiness(tx, actor.businessId);
    const [input, context] = onPaperDay(given, business, request);
    const { at } = context;
    const replaces = await takeDraft(input, context);
    const shift = await shiftOf(input, context);
    const warehouseId = input.warehouseId
      ? await chosenWarehouse(tx, input.warehouseId)
      : (shift?.warehouse_id ?? (await mainWarehouseId(tx)));
    const setting = await loadSaleSetting({ ...input, type: 'invoice' }, { business, warehouseId }, context);
    // A signed due date is judged as of the signature.
    const issuedAt = input.signed ? new Date(input.signed.signedAt) : at;
    const sale = assessSale({ ...input, shiftId: shift?.id ?? null }, { ...setting, issuedAt });
    for (const objection of sale.objections) context.object(objection);

    const body = { ...sale.body, issuedAt: at.toISOString() };
    const unnumbered = unnumberedDocument(body, toBusiness(business, services), randomUUID);
    const made = replacingPaper(unnumbered, input, request.at);
    const { document: signed, writes } = await fiscalize(made, input, sale.objections, business, context);
    const document = await fileDocument(
      withSources(signed, input, setting),
      { warehouseId, replaces, writes },
      context,
    ).catch(refuseSamePaper);
    await moveStock(tx, stockLeaving(document, setting), { reason: 'sale', documentId: document.id, at });
    if (shift) await addToShift(tx, shift, document);
    await chargeAccount(tx, document);
    return document;
  },
};
