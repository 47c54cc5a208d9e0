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
import { beforeCommit, letStatementsLeave } from '../../db/database';
import { nextNumber } from '../../db/series';
import type { Row } from '../../db/tables';
import { type Actor, demand } from '../../requests/actor';
import type { CommandContext, CommandHandler } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { enqueue, loadSequences, numberAndSign } from '../fiscal';
import { keepDeviceEcf, noteSlip } from '../number-blocks';
import { addToShift, findSellingShift } from '../shifts';
import { moveStock } from '../stock';
import { chargeAccount } from './account-entry';
import { documentToChange, fileDocument, type Heritage, removeDocument } from './filing';
import { onPaperDay, replacingPaper } from './paper';
import { withEcf } from './records';
import { chosenWarehouse, loadSaleSetting, stockLeaving, withSources } from './sale-setting';

/** Till sales need the cashier's own open shift, and cash always goes into one. */
function needsShift(input: InvoiceInput, actor: Actor): boolean {
  // Cash taken on paper is in no shift unless one is named.
  const takesCash = !input.paper && input.payments.some(({ method }) => method === 'cash');
  return Boolean(input.shiftId) || takesCash || !can(actor.role, 'invoices.compose');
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
  { business, ranges }: { business: Row<'businesses'>; ranges: Row<'sequences'>[] | undefined },
  context: CommandContext,
): Promise<{ document: Document; writes: RawBuilder<unknown>[] }> {
  const { tx, services, actor, object } = context;
  if (document.fiscalStatus === 'not_fiscal') return { document, writes: [] };
  if (context.offline && !input.signed) beforeCommit(tx, noteSlip(context));
  const kept = await keepDeviceEcf(document, input, business, context);
  if (!kept && objections.some(concernsBuyer)) return { document, writes: [] };
  const signed = kept?.ecf ?? (await numberAndSign(tx, services, business, document, { ranges }));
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
    const inShift = needsShift(given, actor);
    // A refusal gives the number back, with the rest of the transaction.
    const [business, shift, ranges, number] = await Promise.all([
      loadBusiness(tx, actor.businessId),
      inShift ? findSellingShift(tx, given.shiftId) : undefined,
      // A register's lease may yet take its block out of a restored range.
      given.signed ? undefined : loadSequences(tx, actor.businessId),
      nextNumber(tx, 'invoice'),
    ]);
    const [input, context] = onPaperDay(given, business, request);
    const { at } = context;
    const replaces = await takeDraft(input, context);
    if (inShift && !shift) context.object({ code: 'shift_required' });
    if (shift?.closed_at) context.object({ code: 'shift_closed' });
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
    const made = withSources(replacingPaper(unnumbered, input, request.at), input, setting);
    // These need no e-CF, so the database makes them while it is signed.
    beforeCommit(tx, moveStock(tx, stockLeaving(made, setting), { reason: 'sale', documentId: made.id, at }));
    if (shift) beforeCommit(tx, addToShift(tx, shift, made));
    await letStatementsLeave();
    const { document: signed, writes } = await fiscalize(made, input, sale.objections, { business, ranges }, context);
    const document = await fileDocument(signed, { warehouseId, replaces, number, writes }, context);
    await chargeAccount(tx, document);
    return document;
  },
};
