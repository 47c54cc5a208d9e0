import {
  type Document,
  formatDay,
  formatMoney,
  type Issuer,
  isBilling,
  type Logo,
  type PartyPayment,
  type Statement,
  toCents,
} from '@pos/core';
import {
  documentName,
  layOutPayment,
  layOutStatement,
  ownNumberOf,
  paymentFileName,
  paymentTitle,
  pdfFileName,
  statementFileName,
} from '@pos/receipts';
import { pagesToPdf, renderPdf } from '@pos/receipts/pdf';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
import { loadLogo } from '../business';
import { loadDocuments, publicLinkOf } from '../documents';
import { messageIdOf } from './bounces';
import type { Message } from './mailer';

interface Letter {
  issuer: Issuer;
  /** What it encloses: "recibo F-000012". */
  about: string;
  paragraphs: (string | false | undefined)[];
  farewell?: string;
  filename: string;
  pdf: Uint8Array;
}

/** Only what bills has an original, and a reissued e-CF has a new one. */
async function isCopy(document: Document, email: Row<'emails'>, { db }: Services): Promise<boolean> {
  if (!isBilling(document.type)) return false;
  const earlier = await db.transaction(
    (tx) =>
      tx
        .selectFrom('emails')
        .select('id')
        .where('business_id', '=', email.business_id)
        .where('document_id', '=', document.id)
        .where('status', '=', 'sent')
        .where('requested_at', '>=', new Date(document.signedAt ?? document.issuedAt))
        .executeTakeFirst(),
    'background',
  );
  return earlier !== undefined;
}

async function documentLetter(
  document: Document,
  services: Services,
  logo: Logo | null,
  copy: boolean,
): Promise<Letter> {
  const { type, status, encf, dueOn, issuer } = document;
  const about = [documentName(document).toLowerCase(), encf ?? ownNumberOf(document)].filter(Boolean).join(' ');
  const link = publicLinkOf(document, services);
  const amount = type === 'delivery' ? '' : ` por ${formatMoney(document.total)}`;
  return {
    issuer,
    about,
    paragraphs: [
      `Adjuntamos su ${about}${amount}.`,
      status === 'void' && 'Este documento fue anulado.',
      type === 'quote' && status === 'confirmed' && dueOn !== null && `Es válida hasta el ${formatDay(dueOn)}.`,
      link && `También puede verlo en ${link}`,
    ],
    ...(type === 'invoice' && status !== 'draft' && { farewell: 'Gracias por su compra.' }),
    filename: pdfFileName(document),
    pdf: await renderPdf(document, 'letter', { link, logo, copy }),
  };
}

async function paymentLetter(payment: PartyPayment, logo: Logo | null): Promise<Letter> {
  const about = `${paymentTitle(payment).toLowerCase()} ${payment.number}`;
  const filename = paymentFileName(payment);
  return {
    issuer: payment.issuer,
    about,
    paragraphs: [`Adjuntamos su ${about} por ${formatMoney(payment.amount)}.`],
    filename,
    pdf: await pagesToPdf(layOutPayment(payment, 'letter', { logo }), filename),
  };
}

async function statementLetter(statement: Statement, logo: Logo | null): Promise<Letter> {
  const { balance, overdue } = statement.ageing;
  const filename = statementFileName(statement);
  return {
    issuer: statement.issuer,
    about: 'estado de cuenta',
    paragraphs: [
      `Adjuntamos su estado de cuenta al ${formatDay(statement.to)}. El saldo es de ${formatMoney(balance)}.`,
      toCents(overdue) > 0 && `Hay documentos vencidos por ${formatMoney(overdue)}.`,
    ],
    filename,
    pdf: await pagesToPdf(layOutStatement(statement, { logo }), filename),
  };
}

async function letterOf(services: Services, email: Row<'emails'>): Promise<Letter> {
  const { business_id, document_id, enclosure } = email;
  const logo = await services.db.transaction((tx) => loadLogo(tx, business_id), 'background');
  if (enclosure)
    return 'payment' in enclosure ? paymentLetter(enclosure.payment, logo) : statementLetter(enclosure.statement, logo);
  const ids = document_id ? [document_id] : [];
  const [document] = await services.db.transaction((tx) => loadDocuments(tx, services, business_id, ids), 'background');
  if (!document) throw new Error(`Document ${document_id} is missing`);
  return documentLetter(document, services, logo, await isCopy(document, email, services));
}

export async function composeMessage(services: Services, email: Row<'emails'>): Promise<Message> {
  const { issuer, about, paragraphs, farewell = 'Atentamente,', filename, pdf } = await letterOf(services, email);
  const shop = issuer.tradeName ?? issuer.legalName;
  return {
    messageId: messageIdOf(services, email.business_id, email.id),
    senderName: shop,
    to: email.address,
    subject: `Su ${about} de ${shop}`,
    text: [...paragraphs.filter(Boolean), `${farewell}\n${shop}`].join('\n\n'),
    attachment: { filename, content: Buffer.from(pdf) },
  };
}
