import {
  buyerObjections,
  type Document,
  dayOf,
  FIXED_TAXES,
  fieldRefusal,
  issuerOf,
  isVoidedByDgii,
  noteObstacle,
  Refused,
  type ReissueInput,
  referenceTo,
  toCents,
  upgradeObstacle,
} from '@pos/core';
import { sql } from 'kysely';
import { together } from '../../db/statements';
import { type CommandContext, type CommandHandler, found } from '../../requests/handlers';
import { loadBusiness, toBusiness } from '../business';
import { findCustomer } from '../customers';
import { confirmRejection, type SigningTerms } from '../fiscal';
import { ecfColumns } from './insert-document';
import { findDocument } from './records';
import { afterVerdictOn, signOrRefuse } from './signing';

async function documentToReplace(
  { id, encf }: Pick<ReissueInput, 'id' | 'encf'>,
  context: CommandContext,
): Promise<Document> {
  const document = found(await findDocument(id, context));
  if (document.encf !== encf) throw new Refused({ code: 'document_changed' });
  return document;
}

/** Gives the same sale another e-CF. No stock or money moves, and it still counts once, on its own day. */
async function replaceEcf(corrected: Document, terms: SigningTerms, context: CommandContext): Promise<Document> {
  const { tx, actor, services, at } = context;
  const { id, buyer, customerId, total } = corrected;
  if (corrected.type === 'invoice') {
    const customer = customerId ? await findCustomer(tx, 'id', customerId) : undefined;
    const [objection] = buyerObjections(corrected, buyer, toCents(total), customer);
    if (objection) throw new Refused(objection);
  }
  const business = await loadBusiness(tx, actor.businessId);
  const unsigned = { ...corrected, issuer: issuerOf(toBusiness(business, services)) };
  const { document, writes } = await signOrRefuse(unsigned, business, context, { ...terms, hasNewIssuer: true });
  await sql`select restart_ecf(${id}, ${at}, ${ecfColumns(document)})::text`.execute(tx);
  await together(...writes).execute(tx);
  return found(await findDocument(id, context));
}

/** A note follows its invoice, which may itself have been reissued, with another number or buyer. */
async function reissueNote(note: Document, terms: SigningTerms, context: CommandContext): Promise<Document> {
  const invoice = found(await findDocument(note.sources[0]?.id ?? note.id, context));
  const obstacle = noteObstacle(invoice);
  if (obstacle) throw new Refused(obstacle);
  const reference = referenceTo(invoice, note.reference?.kind ?? 'amounts', note.reference?.reason);
  return replaceEcf({ ...note, buyer: invoice.buyer, reference }, { ...terms, ...afterVerdictOn(invoice) }, context);
}

export const reissueDocument: CommandHandler<'reissueDocument'> = {
  prepare: confirmRejection,
  async handle(input, context) {
    const document = await documentToReplace(input, context);
    if (!isVoidedByDgii(document)) throw new Refused({ code: 'not_rejected' });
    const { ecfType = document.ecfType, buyer = document.buyer } = input;
    // The rates that were charged stay, and a replacement stays of its own type.
    const mayChangeType =
      document.type === 'invoice' && !document.reference && FIXED_TAXES[ecfType] === FIXED_TAXES[document.ecfType];
    if (ecfType !== document.ecfType && !mayChangeType) throw new Refused(fieldRefusal('ecfType', 'invalid'));
    const { number_spent } = await context.tx
      .selectFrom('documents')
      .select('number_spent')
      .where('id', '=', document.id)
      .executeTakeFirstOrThrow();
    const terms = number_spent || input.newNumber ? {} : { freedEncf: input.encf };
    return document.type === 'credit_note' || document.type === 'debit_note'
      ? reissueNote(document, terms, context)
      : replaceEcf({ ...document, ecfType, buyer }, terms, context);
  },
};

export const upgradeInvoice: CommandHandler<'upgradeInvoice'> = {
  async handle(input, context) {
    const invoice = await documentToReplace(input, context);
    const obstacle = upgradeObstacle(invoice);
    if (obstacle) throw new Refused(obstacle);
    const { rows } = await sql<{ noted: boolean }>`select has_notes(${invoice.id}) as noted`.execute(context.tx);
    if (rows[0]?.noted) throw new Refused({ code: 'not_upgradable' });
    const reference = referenceTo(invoice, 'consumer');
    return replaceEcf(
      { ...invoice, ecfType: 'E31', buyer: input.buyer, reference, ecfIssuedOn: dayOf(context.at) },
      {},
      context,
    );
  },
};
