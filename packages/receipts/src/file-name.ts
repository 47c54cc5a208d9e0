import { type Document, formatDocumentNumber } from '@pos/core';

/** DGII names an e-CF's files by the issuer's RNC and the eNCF. Others go by the shop's own number, or by their id. */
export function pdfFileName({ issuer, encf, number, id, type }: Document): string {
  if (encf) return `${issuer.rnc}${encf}.pdf`;
  return `Recibo-${number === null ? id.slice(-8) : formatDocumentNumber(number, type)}.pdf`;
}
