import { checkTaxId, commands, fieldRefusal, type Refusal, Refused } from '@pos/core';
import type { Row } from '../../db/tables';
import { type CommandContext, type CommandHandler, found, parseInput } from '../../requests/handlers';
import { flagForReview } from '../../requests/offline';
import { contentHash, saveReceipt } from '../../requests/receipts';
import { findCustomer } from '../customers';
import { concernsBuyer, documentSearchKey, issueInvoice } from '../documents';
import { enqueue } from '../fiscal';
import { documentsOf, needsBuyer } from './list';

async function giveBuyer(
  { tx, at }: CommandContext,
  document: Row<'documents'>,
  buyer: { taxId: string; name: string } | undefined,
): Promise<void> {
  if (!buyer) throw new Refused(fieldRefusal('buyer', 'required'));
  const { problem } = checkTaxId(buyer.taxId);
  if (problem && !(await findCustomer(tx, 'tax_id', buyer.taxId))?.taxIdConfirmed) {
    throw new Refused(fieldRefusal('buyer.taxId', problem));
  }
  await tx
    .updateTable('documents')
    .set({ buyer_tax_id: buyer.taxId, buyer_name: buyer.name, search_key: documentSearchKey({ ...document, buyer }) })
    .where('id', '=', document.id)
    .execute();
  await enqueue('number', document.id, at).execute(tx);
}

/** Under its own id, so that the link on its slip works; or under the flag's, if another sale has that one. */
async function recordParkedSale(context: CommandContext, flag: Row<'review_flags'>, idIsTaken: boolean): Promise<void> {
  const name = 'issueInvoice';
  if (!flag.parked || flag.command_name !== name) throw new Refused(fieldRefusal('recordSale', 'invalid'));
  const input = parseInput(commands[name], { ...flag.input, id: idIsTaken ? flag.id : flag.command_id });
  const objections: Refusal[] = [];
  const completedAt = flag.completed_at;
  const asCharged = {
    ...context,
    at: completedAt,
    offline: true,
    object: (refusal: Refusal) => objections.push(refusal),
  };
  const document = await issueInvoice.handle(input, asCharged, undefined);
  await saveReceipt(context.tx, input.id, contentHash(name, input), document);
  if (objections.some(concernsBuyer)) {
    const again = { id: input.id, name, content: input, completedAt, objections, parked: false };
    await flagForReview(context.tx, context.actor, again, context.at);
  }
}

export const resolveFlag: CommandHandler<'resolveFlag'> = {
  async handle({ id, note, buyer, recordSale }, context) {
    const { tx, actor, at } = context;
    const flag = found(await tx.selectFrom('review_flags').selectAll().where('id', '=', id).executeTakeFirst());
    if (flag.resolved_at) return {};
    const [document] = await documentsOf(tx, [flag]);
    if (recordSale) await recordParkedSale(context, flag, document !== undefined);
    else if (needsBuyer(flag, document)) await giveBuyer(context, document, buyer);
    await tx
      .updateTable('review_flags')
      .set({ resolved_at: at, resolved_by_name: actor.name, note })
      .where('id', '=', id)
      .execute();
    return {};
  },
};
