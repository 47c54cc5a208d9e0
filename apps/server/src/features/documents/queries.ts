import { type Document, Refused } from '@pos/core';
import { pdfFileName } from '@pos/receipts';
import { renderPdf } from '@pos/receipts/pdf';
import { found, type QueryContext, type QueryHandler } from '../../requests/handlers';
import { loadLogo } from '../business';
import { publicLinkOf } from './public-receipt';
import { findDocument } from './records';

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
