import { randomUUID } from 'node:crypto';
import {
  commands,
  costTerms,
  fieldRefusal,
  fromCents,
  fromHundredths,
  type Hundredths,
  type InboxItem,
  type InboxRecordInput,
  type LineMatch,
  lineSubtotals,
  mapParts,
  multiplyDivide,
  type ReceivedEcf,
  type ReceivedLine,
  Refused,
  receivedFigures,
  toHundredths,
} from '@pos/core';
import { type CommandContext, type CommandHandler, parseInput } from '../../requests/handlers';
import { purchasesHandlers } from '../purchases';
import { decide, file } from './decisions';
import { loadItem } from './inbox';
import { remember } from './matching';

const { saveSupplier, recordPurchase, recordSupplierNote } = purchasesHandlers.commands;

type Choices = InboxRecordInput & InboxItem['proposal'];

const qtyOf = (line: ReceivedLine, { packSize }: LineMatch): Hundredths =>
  Math.max(1, multiplyDivide(toHundredths(line.qty), toHundredths(packSize), 100));

/** DGII has just confirmed the tax id, whatever its check digit. */
async function addSupplier({ issuerName, issuerTaxId }: ReceivedEcf, context: CommandContext): Promise<string> {
  const supplier = { id: randomUUID(), name: issuerName, taxId: issuerTaxId, taxIdConfirmed: true };
  return (await saveSupplier.handle(parseInput(commands.saveSupplier, supplier), context, undefined)).id;
}

async function recordInvoice(ecf: ReceivedEcf, supplierId: string, choices: Choices, context: CommandContext) {
  const subtotals = lineSubtotals(ecf);
  const lines = ecf.lines.flatMap((line, index) => {
    const match = choices.matches[index];
    if (!match) return [];
    const listedCost = ecf.pricesIncludeTax || match.packSize !== '1' ? null : line.unitPrice;
    const { description, kind, tax } = line;
    const terms = costTerms(qtyOf(line, match), subtotals[index] ?? 0, listedCost);
    return { productId: match.productId, description, kind, tax, ...terms };
  });
  const isDebitNote = ecf.ecfType === 'E33';
  const purchase = {
    ...mapParts(receivedFigures(ecf), fromCents),
    ...(lines.length > 0 && { lines, goods: null, services: null }),
    id: randomUUID(),
    supplierId,
    ncf: ecf.encf,
    modifiedNcf: isDebitNote ? ecf.reference?.ncf : null,
    description: ecf.reference?.reason,
    day: ecf.issuedOn,
    dueOn: ecf.dueOn && ecf.dueOn > ecf.issuedOn ? ecf.dueOn : ecf.issuedOn,
    expenseCode: choices.expenseCode,
    warehouseId: choices.warehouseId,
    payment: choices.payment,
  };
  await recordPurchase.handle(parseInput(commands.recordPurchase, purchase), context, undefined);
}

async function recordCreditNote({ ecf, originalId }: InboxItem, choices: Choices, context: CommandContext) {
  const original = await context.tx
    .selectFrom('purchases')
    .select(['lines', 'goods_cents', 'services_cents'])
    .where('id', '=', originalId)
    .executeTakeFirstOrThrow();
  const returned = new Map<string, Hundredths>();
  (choices.returnsStock ? ecf.lines : []).forEach((line, index) => {
    const match = choices.matches[index];
    if (!match?.productId) return;
    const bought = original.lines.filter(({ productId }) => productId === match.productId);
    const { id } = bought.find((candidate) => !returned.has(candidate.id)) ?? bought[0] ?? {};
    if (!id) throw new Refused(fieldRefusal(`matches.${index}.productId`, 'exceeds_purchase'));
    returned.set(id, (returned.get(id) ?? 0) + qtyOf(line, match));
  });
  // Our products, and not the supplier, decided what the purchase counts as goods.
  const figures = receivedFigures(ecf);
  const base = figures.goods + figures.services;
  const services = Math.min(Math.max(figures.services, base - original.goods_cents), original.services_cents);
  const note = {
    ...mapParts({ ...figures, goods: base - services, services }, fromCents),
    id: randomUUID(),
    purchaseId: originalId,
    ncf: ecf.encf,
    description: ecf.reference?.reason,
    day: ecf.issuedOn,
    warehouseId: choices.warehouseId,
    lines: [...returned].map(([lineId, qty]) => ({ lineId, qty: fromHundredths(qty) })),
  };
  await recordSupplierNote.handle(parseInput(commands.recordSupplierNote, note), context, undefined);
}

/** A supplier's number is recorded once, so a second call finds the purchase and makes none. */
export const recordReceived: CommandHandler<'recordReceived'> = {
  async handle(input, context) {
    const { tx } = context;
    const item = await loadItem(tx, input.id);
    const { ecf, proposal, obstacle } = item;
    if (obstacle && !item.purchaseId) throw new Refused({ code: 'inbox_blocked', obstacle });
    await decide(item, null, context);
    if (item.purchaseId) return file(tx, item.id);

    const choices = {
      ...input,
      expenseCode: input.expenseCode ?? proposal.expenseCode,
      matches: input.matches ?? proposal.matches,
      returnsStock: input.returnsStock ?? proposal.returnsStock,
    };
    if (choices.matches.length !== proposal.matches.length) throw new Refused(fieldRefusal('matches', 'invalid'));
    const supplierId = item.supplierId ?? (await addSupplier(ecf, context));
    if (ecf.ecfType === 'E34') await recordCreditNote(item, choices, context);
    else await recordInvoice(ecf, supplierId, choices, context);
    if (ecf.ecfType !== 'E33' && ecf.ecfType !== 'E34') await remember(tx, item, supplierId, choices.matches);
    return file(tx, item.id);
  },
};
