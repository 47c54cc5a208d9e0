import {
  type Document,
  type DocumentType,
  formatDay,
  formatDocumentNumber,
  formatMoney,
  type Issuer,
  type PartyPayment,
  type Statement,
  toCents,
} from '@pos/core';
import {
  layOutPayment,
  layOutStatement,
  paymentFileName,
  paymentTitle,
  pdfFileName,
  statementFileName,
} from '@pos/receipts';
import { pagesToPdf, renderPdf } from '@pos/receipts/pdf';
import type { Row } from '../../db/tables';
import type { Services } from '../../services';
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

const DOCUMENT_NAMES: Record<DocumentType, string> = {
  quote: 'cotización',
  order: 'pedido',
  delivery: 'conduce',
  invoice: 'recibo',
  credit_note: 'nota de crédito',
  debit_note: 'nota de débito',
  expense: 'comprobante',
};

async function documentLetter(document: Document, services: Services): Promise<Letter> {
  const { type, encf, number, issuer } = document;
  const about = `${DOCUMENT_NAMES[type]} ${encf ?? formatDocumentNumber(number ?? 0, type)}`;
  const link = publicLinkOf(document, services);
  const amount = type === 'delivery' ? '' : ` por ${formatMoney(document.total)}`;
  return {
    issuer,
    about,
    paragraphs: [`Adjuntamos su ${about}${amount}.`, link && `También puede verlo en ${link}`],
    ...(type === 'invoice' && { farewell: 'Gracias por su compra.' }),
    filename: pdfFileName(document),
    pdf: await renderPdf(document, 'letter', { link }),
  };
}

async function paymentLetter(payment: PartyPayment): Promise<Letter> {
  const about = `${paymentTitle(payment).toLowerCase()} ${payment.number}`;
  const filename = paymentFileName(payment);
  return {
    issuer: payment.issuer,
    about,
    paragraphs: [`Adjuntamos su ${about} por ${formatMoney(payment.amount)}.`],
    filename,
    pdf: await pagesToPdf(layOutPayment(payment, 'letter'), filename),
  };
}

async function statementLetter(statement: Statement): Promise<Letter> {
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
    pdf: await pagesToPdf(layOutStatement(statement), filename),
  };
}

async function letterOf(services: Services, { business_id, document_id, enclosure }: Row<'emails'>): Promise<Letter> {
  if (enclosure)
    return 'payment' in enclosure ? paymentLetter(enclosure.payment) : statementLetter(enclosure.statement);
  const ids = document_id ? [document_id] : [];
  const [document] = await services.db.transaction((tx) => loadDocuments(tx, services, business_id, ids), 'background');
  if (!document) throw new Error(`Document ${document_id} is missing`);
  return documentLetter(document, services);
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
