import { type Document, Refused } from '@pos/core';
import { pdfFileName } from '@pos/receipts';
import { renderPdf } from '@pos/receipts/pdf';
import { z } from 'zod';
import { matchesSearch, PAGE_FETCH, readCursor, toPage } from '../../db/paging';
import { demand } from '../../requests/actor';
import { found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { publicLinkOf } from './public-receipt';
import { loadDocuments, toSummary } from './records';

async function documentById(id: string, { tx, services, actor }: QueryContext): Promise<Document> {
  const [document] = await loadDocuments(tx, services, actor.businessId, [id]);
  return found(document);
}

export const getDocument: QueryHandler<'getDocument'> = ({ id }, context) => documentById(id, context);

export const getDocumentXml: QueryHandler<'getDocumentXml'> = async ({ id }, context) => {
  const { issuer, encf } = await documentById(id, context);
  const ecf = await context.tx.selectFrom('ecfs').select('xml').where('document_id', '=', id).executeTakeFirst();
  if (!ecf) throw new Refused({ code: 'not_fiscal' });
  return { name: `${issuer.rnc}${encf}.xml`, content: ecf.xml };
};

export const getDocumentPdf: QueryHandler<'getDocumentPdf'> = async ({ id, paper }, context) => {
  const document = await documentById(id, context);
  return async () => ({
    name: pdfFileName(document),
    content: await renderPdf(document, paper, { link: publicLinkOf(document, context.services) }),
  });
};

export const listDocuments: QueryHandler<'listDocuments'> = async (input, { tx, actor }) => {
  const { search, after, shiftId, fiscalStatus } = input;
  if (!shiftId) demand(actor, 'documents.browse');
  let query = tx.selectFrom('documents').selectAll().where('type', '=', 'invoice').where(matchesSearch(search));
  if (shiftId) query = query.where('shift_id', '=', shiftId);
  if (fiscalStatus) query = query.where('fiscal_status', '=', fiscalStatus);
  if (after) query = query.where('number', '<', readCursor(after, z.int()));
  return toPage(await query.orderBy('number', 'desc').limit(PAGE_FETCH).execute(), (row) => row.number, toSummary);
};
