import type { DgiiMessage, FiscalStatus, VoidingStatus } from '@pos/core';
import Papa from 'papaparse';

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

const CSV_OPTIONS: Papa.UnparseConfig = {
  header: false,
  columns: Object.keys(HEADINGS),
  // A spreadsheet would run a buyer's name or a security code that starts like a formula.
  escapeFormulae: /^[=+\-@\t\r]/,
  // Where the decimal mark is a comma, Excel splits at semicolons.
  quotes: (text: string) => text.includes(';'),
};

export const csvLine = (line: IndexLine): string => `${Papa.unparse([line], CSV_OPTIONS)}\r\n`;

/** With the mark by which Excel knows UTF-8. */
export const CSV_HEAD = `\ufeff${csvLine(HEADINGS)}`;
