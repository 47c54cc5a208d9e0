import { MAX_BODY_BYTES, publicPathOf, Refused } from '@pos/core';
import { pdfFileName } from '@pos/receipts';
import { renderPdf } from '@pos/receipts/pdf';
import type { FastifyInstance } from 'fastify';
import { findPublicDocument, MISSING_RECEIPT_PAGE, receiptPage } from '../features/documents';
import { recordBounce } from '../features/mail';
import type { Services } from '../services';
import { limited } from './rate-limits';

interface ByLink {
  Params: { businessId: string; token: string };
}

/** For customers and mail servers, which have no account: what they send is itself their credential. */
export function addPublicRoutes(app: FastifyInstance, services: Services): void {
  const receiptRoute = publicPathOf(':businessId', ':token');
  const onRequest = limited(app, 'receipts');
  app.get<ByLink>(receiptRoute, { onRequest }, async ({ params }, reply) => {
    const shared = await findPublicDocument(services, params.businessId, params.token);
    reply.type('text/html; charset=utf-8').status(shared ? 200 : 404);
    return shared ? receiptPage(shared) : MISSING_RECEIPT_PAGE;
  });
  app.get<ByLink>(`${receiptRoute}/pdf`, { onRequest }, async ({ params }, reply) => {
    const shared = await findPublicDocument(services, params.businessId, params.token);
    if (!shared) throw new Refused({ code: 'not_found' });
    const { document, logo } = shared;
    reply.type('application/pdf').header('content-disposition', `attachment; filename="${pdfFileName(document)}"`);
    return Buffer.from(await renderPdf(document, 'letter', { logo }));
  });

  void app.register(async (mail) => {
    mail.addHook('onRequest', limited(mail, 'bounces'));
    mail.removeAllContentTypeParsers();
    mail.addContentTypeParser(
      'message/rfc822',
      { parseAs: 'buffer', bodyLimit: MAX_BODY_BYTES },
      (_request, body, done) => done(null, body),
    );
    mail.post<{ Body: Buffer | undefined }>('/mail/bounces', async ({ body }) => ({
      bounced: body !== undefined && (await recordBounce(services, body)),
    }));
  });
}
