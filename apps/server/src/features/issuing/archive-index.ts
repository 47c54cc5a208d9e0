import type { DgiiMessage, FiscalStatus, VoidingStatus } from '@pos/core';

const HEADINGS = {
  encf: 'e-NCF',
  day: 'Fecha',
  signedAt: 'Fecha de firma',
  securityCode: 'Código de seguridad',
  buyerId: 'RNC o cédula',
  buyerName: 'Nombre',
  tax: 'ITBIS',
  total: 'Total',
  status: 'Estado en la DGII',
  role: 'Situación',
  trackId: 'TrackId',
  messages: 'Mensajes',
  file: 'Archivo',
  summaryFile: 'Resumen (RFCE)',
};
export type IndexLine = Partial<Record<keyof typeof HEADINGS, string | null>>;

export const STATUS_WORDS: Record<FiscalStatus | 'undelivered' | VoidingStatus, string> = {
  not_fiscal: 'No fiscal',
  queued: 'En cola',
  undelivered: 'Sin entregar',
  sent: 'En proceso',
  accepted: 'Aceptado',
  conditional: 'Aceptado condicional',
  rejected: 'Rechazado',
  pending: 'En cola',
  voided: 'Anulado',
  partial: 'Anulado en parte',
  refused: 'Anulación rechazada',
  unconfirmed: 'Anulación sin confirmar',
};

export const messageWords = (messages: DgiiMessage[]): string =>
  messages.map(({ code, text }) => (code ? `${code}: ${text}` : text)).join(' | ');

/** A spreadsheet would run a buyer's name or a security code that starts like a formula. */
function cell(text: string): string {
  const inert = /^[=+\-@\t\r]/.test(text) ? `'${text}` : text;
  return /[",;\r\n]/.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

export const csvLine = (line: IndexLine): string =>
  `${(Object.keys(HEADINGS) as (keyof IndexLine)[]).map((key) => cell(line[key] ?? '')).join(',')}\r\n`;

/** With the mark by which Excel knows UTF-8. */
export const CSV_HEAD = `\ufeff${csvLine(HEADINGS)}`;
