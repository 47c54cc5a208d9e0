import { can, DOCUMENT_TYPES, type Document, isBilling, Refused } from '@pos/core';
import { pdfFileName } from '@pos/receipts';
import { renderPdf } from '@pos/receipts/pdf';
import { sql } from 'kysely';
import { z } from 'zod';
import { matchesSearch, PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import { demand } from '../../requests/actor';
import { found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { loadLogo } from '../business';
import { publicLinkOf } from './public-receipt';
import { findDocument, toSummary } from './records';

const documentById = async (id: string, context: QueryContext): Promise<Document> =>
  found(await findDocument(id, context));

export const getDocument: QueryHandler<'getDocument'> = ({ id }, context) => documentById(id, context);

export const getDocumentXml: QueryHandler<'getDocumentXml'> = async ({ id }, context) => {
  const { issuer, encf } = await documentById(id, context);
  const ecf = await context.tx
    .selectFrom('ecfs')
    .select('xml')
    .where('document_id', '=', id)
    .where('ending', 'is', null)
    .executeTakeFirst();
  if (!ecf) throw new Refused({ code: 'not_fiscal' });
  return { name: `${issuer.rnc}${encf}.xml`, content: ecf.xml };
};

export const getDocumentPdf: QueryHandler<'getDocumentPdf'> = async ({ id, paper }, context) => {
  const document = await documentById(id, context);
  const logo = paper === 'letter' ? await loadLogo(context.tx, context.actor.businessId) : null;
  return async () => ({
    name: pdfFileName(document),
    content: await renderPdf(document, paper, { link: publicLinkOf(document, context.services), logo }),
  });
};

export const listDocuments: QueryHandler<'listDocuments'> = async (input, { tx, actor }) => {
  const { search, after, type, status, fiscalStatus, shiftId, customerId, sourceId, from, to } = input;
  if (!shiftId) demand(actor, 'documents.browse');
  let query = tx.selectFrom('documents').selectAll().where(matchesSearch(search));
  // A cashier who takes returns can open any invoice by its number, but not page through them.
  if (!can(actor.role, 'documents.browse')) query = query.where('seller_id', '=', actor.userId);
  // Written out, so that a prepared statement can use the partial indexes.
  if (type) query = query.where('type', '=', sql.lit(type));
  else query = query.where('type', '<>', 'expense');
  if (status) query = query.where('status', '=', sql.lit(status));
  if (fiscalStatus)
    query = query.where('fiscal_status', '=', fiscalStatus).where('type', 'in', DOCUMENT_TYPES.filter(isBilling));
  if (shiftId) query = query.where('shift_id', '=', shiftId);
  if (customerId) query = query.where('party_id', '=', customerId);
  if (sourceId) {
    query = query.where(sql<boolean>`id in (
      select document_id from document_lines where source_document_id = ${sourceId}
      union select id from documents where type = 'debit_note' and sources -> 0 ->> 'id' = ${sourceId})`);
  }
  if (from) query = query.where('day', '>=', from);
  if (to) query = query.where('day', '<=', to);
  if (after) query = query.where('position', '<', readCursor(after, z.int()));
  return toPage(await query.orderBy('position', 'desc').limit(PAGE_FETCH).execute(), (row) => row.position, toSummary);
};
