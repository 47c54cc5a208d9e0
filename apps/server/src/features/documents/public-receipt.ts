import { type Document, field, type Logo, logoUri, publicLink } from '@pos/core';
import { documentName, escapeHtml, layOutDocument, pageToSvg } from '@pos/receipts';
import type { Services } from '../../services';
import { loadLogo } from '../business';
import { loadDocuments } from './records';

export const publicLinkOf = (document: Document, { publicUrl }: Services): string | undefined =>
  publicLink(publicUrl, document);

interface PublicDocument {
  document: Document;
  logo: Logo | null;
}

/** The token is the only credential, so this reads the one document that has it, the logo, and nothing else. */
export async function findPublicDocument(
  services: Services,
  businessId: string,
  token: string,
): Promise<PublicDocument | undefined> {
  if (!field.id.safeParse(businessId).success || !field.id.safeParse(token).success) return undefined;
  return services.db.snapshot(async (tx) => {
    const row = await tx
      .selectFrom('documents')
      .select('id')
      .where('business_id', '=', businessId)
      .where('public_token', '=', token)
      .executeTakeFirst();
    const [document] = row ? await loadDocuments(tx, services, businessId, [row.id]) : [];
    return document && { document, logo: await loadLogo(tx, businessId) };
  });
}

const STYLE = `body{margin:0;background:#f6f1e8;color:#261a15;font:16px/1.4 system-ui,sans-serif}
main{max-width:380px;margin:auto;padding:16px;display:grid;gap:16px}h1{font-size:20px;margin:0}p{margin:0}
img{justify-self:start;max-width:200px;max-height:88px;border-radius:4px}
svg{width:100%;height:auto;background:#fff;outline:1px solid #ddd1c0}
a{padding:14px;border-radius:4px;background:#7a2e1d;color:#fff;font-weight:600;text-align:center;text-decoration:none}`;

const page = (title: string, body: string, logo: Logo | null = null): string =>
  `<!doctype html><html lang="es"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">` +
  `<meta name="robots" content="noindex"><title>${escapeHtml(title)}</title><style>${STYLE}</style>` +
  `<main>${logo ? `<img alt="" src="${logoUri(logo)}">` : ''}<h1>${escapeHtml(title)}</h1>${body}</main></html>`;

export function receiptPage({ document, logo }: PublicDocument): string {
  const { issuer, publicPath } = document;
  const sheets = layOutDocument(document, '80mm').map(pageToSvg).join('');
  return page(
    `${documentName(document)} de ${issuer.tradeName ?? issuer.legalName}`,
    `<a href="${publicPath}/pdf">Descargar PDF</a>${sheets}`,
    logo,
  );
}

export const MISSING_RECEIPT_PAGE = page(
  'Este recibo aún no está aquí',
  '<p>Si compró mientras el negocio estaba sin conexión, aparecerá en cuanto la recupere. Si no, revise el enlace.</p>',
);
