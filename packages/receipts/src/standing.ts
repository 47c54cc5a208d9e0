import {
  type Document,
  type DocumentType,
  dayOf,
  ECF_TYPE_NAMES,
  formatDay,
  formatFiscalTime,
  isBilling,
  type Logo,
  MODIFICATIONS,
} from '@pos/core';
import { type Entry, present } from './figures';
import { documentName, ownNumberOf } from './names';

export interface Notice {
  /** A warning limits what the paper is good for; a legend only informs. */
  kind: 'warning' | 'legend';
  text: string;
}

/** What a document is before DGII, as its print must say. */
export interface Standing {
  title: string;
  /** The eNCF, or the shop's own number on a document that never has one. */
  number: Entry | null;
  /** What stands under the number: how long it is valid, or what a credit note modifies. */
  references: Entry[];
  notices: Notice[];
  stamp: { url: string; details: Entry[] } | null;
}

export interface PrintOptions {
  /** Not the first print. */
  copy?: boolean | undefined;
  /** Where the customer can open the document, which a provisional slip says. */
  link?: string | undefined;
  /** The shop's present logo. Only letter paper has it. */
  logo?: Logo | null | undefined;
}

export const COPY: Notice = { kind: 'warning', text: 'COPIA' };
export const SIMULATED: Notice = { kind: 'warning', text: 'SIN VALOR FISCAL' };
const PROVISIONAL: Notice = { kind: 'warning', text: 'Documento no válido para fines fiscales' };
const REJECTED: Notice = { kind: 'warning', text: 'Rechazado por la DGII: sin validez fiscal' };
/** DGII prescribes these words. */
const CONTINGENCY: Notice = {
  kind: 'legend',
  text: 'e-CF emitido en modalidad de Contingencia, el cual podrá ser consultado para su validez fiscal, a partir de las setenta y dos (72) horas.',
};
const DRAFT: Notice = { kind: 'warning', text: 'BORRADOR: no emitido, puede cambiar' };
const VOID: Notice = { kind: 'warning', text: 'ANULADO' };
const NOT_A_TAX_RECEIPT: Notice = { kind: 'legend', text: 'Este documento no es un comprobante fiscal.' };
const DATE_LABELS: Partial<Record<DocumentType, string>> = { quote: 'Válida hasta', order: 'Fecha de entrega' };

export function standingOf(document: Document, { copy, link }: PrintOptions): Standing {
  const isTrade = !isBilling(document.type) || document.status === 'draft';
  const standing = isTrade ? tradeStanding(document) : fiscalStanding(document, link);
  return { ...standing, notices: [...(copy ? [COPY] : []), ...voidNotices(document), ...standing.notices] };
}

function voidNotices({ voided }: Document): Notice[] {
  if (!voided) return [];
  return [VOID, { kind: 'legend', text: `Anulado por ${voided.byName} el ${formatDay(dayOf(voided.at), '-')}.` }];
}

/** A quote, an order, a delivery note or a draft, which must not pass for a tax receipt. */
function tradeStanding(document: Document): Standing {
  const { type, status, dueOn } = document;
  const dateLabel = DATE_LABELS[type];
  return {
    title: documentName(document),
    number: present({ 'No.': ownNumberOf(document) })[0] ?? null,
    references: dateLabel && dueOn ? [{ label: dateLabel, value: formatDay(dueOn, '-') }] : [],
    notices: [...(status === 'draft' ? [DRAFT] : []), NOT_A_TAX_RECEIPT],
    stamp: null,
  };
}

function fiscalStanding(document: Document, link: string | undefined): Standing {
  const { reference, sequenceExpiresOn } = document;
  const marks = document.simulated ? [SIMULATED] : [];
  const unnumbered = { number: null, references: [], stamp: null };
  if (document.fiscalStatus === 'not_fiscal') {
    return { ...unnumbered, title: `${documentName(document)} no fiscal`, notices: marks };
  }
  if (!document.encf) {
    const text = link ? `Su comprobante fiscal estará en ${link}` : 'Pida su comprobante fiscal en el negocio';
    return {
      ...unnumbered,
      title: `${documentName(document)} provisional`,
      notices: [...marks, PROVISIONAL, { kind: 'legend', text }],
    };
  }

  const stamp = stampOf(document);
  return {
    title: ECF_TYPE_NAMES[document.ecfType],
    number: { label: 'e-NCF', value: document.encf },
    references: present({
      'Fecha de vencimiento': sequenceExpiresOn && formatDay(sequenceExpiresOn, '-'),
      [reference?.kind === 'paper' ? 'NCF modificado' : 'e-NCF modificado']: reference?.ncf,
      'Fecha del modificado': reference && formatDay(reference.issuedOn, '-'),
      Modificación: reference && MODIFICATIONS[reference.kind].words,
    }),
    notices: [...marks, ...deliveryNotices(document, stamp !== null)],
    stamp,
  };
}

function deliveryNotices(document: Document, signed: boolean): Notice[] {
  if (document.fiscalStatus === 'rejected' && !document.undelivered) return [REJECTED];
  if (!signed) return [PROVISIONAL];
  return document.contingency ? [CONTINGENCY] : [];
}

function stampOf({ qrUrl, securityCode, signedAt }: Document): Standing['stamp'] {
  if (!qrUrl || !securityCode || !signedAt) return null;
  return {
    url: qrUrl,
    details: [
      { label: 'Código de Seguridad', value: securityCode },
      { label: 'Fecha de Firma Digital', value: formatFiscalTime(signedAt) },
    ],
  };
}
