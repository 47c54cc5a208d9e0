import { randomUUID } from 'node:crypto';
import {
  assessComposed,
  type ComposedInput,
  type Document,
  isDeletable,
  isEditable,
  isVoidable,
  MAX_SOURCES,
  propose,
  Refused,
  unnumberedDocument,
} from '@pos/core';
import { sql } from 'kysely';
import type { CommandContext, CommandHandler, QueryHandler } from '../../requests/handlers';
import { found } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId, toBusiness } from '../business';
import { moveStock, type StockMove } from '../stock';
import { carryLines, documentToChange, fileDocument, type Heritage, removeDocument } from './filing';
import { findDocument, loadDocuments } from './records';
import { chosenWarehouse, loadSaleSetting, stockLeaving, withSources } from './sale-setting';

/** A numbered quote or order stays one: only a draft can change its type, or remain a draft. */
async function takeStored(input: ComposedInput, context: CommandContext): Promise<Heritage | undefined> {
  const { id, revision } = input;
  if (revision === undefined) {
    if (await findDocument(id, context)) throw new Refused({ code: 'document_changed' });
    return undefined;
  }
  const allows = (stored: Document): boolean =>
    isEditable(stored) && (stored.status === 'draft' || (stored.type === input.type && !input.draft));
  return removeDocument(context.tx, await documentToChange({ id, revision }, allows, context));
}

export const saveDocument: CommandHandler<'saveDocument'> = {
  async handle(input, context) {
    const { tx, actor, services, at } = context;
    const replaces = await takeStored(input, context);
    const business = await loadBusiness(tx, actor.businessId);
    const warehouseId = input.warehouseId ? await chosenWarehouse(tx, input.warehouseId) : await mainWarehouseId(tx);
    const setting = await loadSaleSetting(input, { business, warehouseId }, context);
    const { body, objections } = assessComposed(input, setting);
    for (const objection of objections) context.object(objection);
    const made: Document = {
      ...unnumberedDocument(body, toBusiness(business, services), randomUUID),
      type: input.type,
      status: input.draft ? 'draft' : 'confirmed',
      fiscalStatus: 'not_fiscal',
    };
    const document = await fileDocument(withSources(made, input, setting), { warehouseId, replaces }, context);
    if (input.type === 'delivery' && !input.draft) {
      await moveStock(tx, stockLeaving(document, setting), { reason: 'delivery', documentId: document.id, at });
    }
    return document;
  },
};

export const deleteDocument: CommandHandler<'deleteDocument'> = {
  async handle(input, context) {
    await removeDocument(context.tx, await documentToChange(input, isDeletable, context));
    return {};
  },
};

/** Undoes the moves that it made, whatever has become of its products since. */
async function takeBackDelivery(delivery: Document, { tx, at }: CommandContext): Promise<void> {
  const { rows } = await sql<StockMove>`
    select product_id as "productId", warehouse_id as "warehouseId", -qty_hundredths as qty from stock_moves
    where product_id = any(${delivery.lines.flatMap((line) => line.productId ?? [])}::uuid[])
      and document_id = ${delivery.id}`.execute(tx);
  await moveStock(tx, rows, { reason: 'delivery', documentId: delivery.id, at });
  await carryLines(tx, delivery, -1);
}

export const voidDocument: CommandHandler<'voidDocument'> = {
  async handle(input, context) {
    const { tx, actor, at } = context;
    const document = await documentToChange(input, isVoidable, context);
    if (document.type === 'delivery') await takeBackDelivery(document, context);
    const change = { status: 'void' as const, voided: { byName: actor.name, at: at.toISOString() } };
    await tx.updateTable('documents').set(change).where('id', '=', document.id).execute();
    return { ...document, ...change };
  },
};

export const proposeDocument: QueryHandler<'proposeDocument'> = async ({ type, from }, { tx, services, actor }) => {
  const { rows: deliveries } = await sql<{ id: string }>`
    select id from documents
    where ${type} = 'invoice' and type = 'delivery' and status = 'confirmed' and id in (
      select document_id from document_lines where source_document_id in (
        select id from documents where id = any(${from}::uuid[]) and type = 'order'))
    order by number limit ${MAX_SOURCES - from.length}`.execute(tx);
  const ids = [...new Set([...deliveries.map(({ id }) => id), ...from])];
  const loaded = await loadDocuments(tx, services, actor.businessId, ids);
  return propose(
    type,
    ids.map((id) => found(loaded.find((document) => document.id === id))),
  );
};
