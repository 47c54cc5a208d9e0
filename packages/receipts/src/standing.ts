import { type Document, ECF_TYPE_NAMES, formatDay, formatFiscalTime } from '@pos/core';
import type { Entry } from './content';

export interface Notice {
  /** A warning limits what the paper is good for; a legend only informs. */
  kind: 'warning' | 'legend';
  text: string;
}

/** What a document is before DGII, as its print must say. */
export interface Standing {
  title: string;
  encf: Entry | null;
  sequenceExpiry: Entry | null;
  notices: Notice[];
  stamp: { url: string; details: Entry[] } | null;
}

export interface PrintOptions {
  /** Not the first print. */
  copy?: boolean | undefined;
  /** Where the customer can open the document, which a provisional slip says. */
  link?: string | undefined;
}

export const COPY: Notice = { kind: 'warning', text: 'COPIA' };
const SIMULATED: Notice = { kind: 'warning', text: 'SIN VALOR FISCAL' };
const PROVISIONAL: Notice = { kind: 'warning', text: 'Documento no válido para fines fiscales' };
const REJECTED: Notice = { kind: 'warning', text: 'Rechazado por la DGII: sin validez fiscal' };
/** DGII prescribes these words. */
const CONTINGENCY: Notice = {
  kind: 'legend',
  text: 'e-CF emitido en modalidad de Contingencia, el cual podrá ser consultado para su validez fiscal, a partir de las setenta y dos (72) horas.',
};

export function standingOf(document: Document, { copy, link }: PrintOptions): Standing {
  const marks = [...(copy ? [COPY] : []), ...(document.simulated ? [SIMULATED] : [])];
  const unnumbered = { encf: null, sequenceExpiry: null, stamp: null };
  if (document.fiscalStatus === 'not_fiscal') return { ...unnumbered, title: 'Recibo no fiscal', notices: marks };
  if (!document.encf) {
    const text = link ? `Su comprobante fiscal estará en ${link}` : 'Pida su comprobante fiscal en el negocio';
    return { ...unnumbered, title: 'Recibo provisional', notices: [...marks, PROVISIONAL, { kind: 'legend', text }] };
  }

  const stamp = stampOf(document);
  const expiresOn = document.sequenceExpiresOn;
  return {
    title: ECF_TYPE_NAMES[document.ecfType],
    encf: { label: 'e-NCF', value: document.encf },
    sequenceExpiry: expiresOn ? { label: 'Fecha de vencimiento', value: formatDay(expiresOn, '-') } : null,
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
