/** Lower case without accents, so that "cafe" finds "Café" and "pina" finds "Piña". */
export function foldText(text: string): string {
  // Most names have no accent, and a till folds its whole catalogue as it starts.
  if (!/[\u0080-\uffff]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export const searchTerms = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean);

/** What a search looks in: a record matches when this holds every term. */
export const searchKey = (...parts: (string | null)[]): string => foldText(parts.filter(Boolean).join(' '));

export const matchesTerms = (key: string, terms: readonly string[]): boolean =>
  terms.every((term) => key.includes(term));

/** One line of text that XML, PostgreSQL and a printer can all hold. */
export function cleanText(typed: string): string {
  return typed
    .replace(/[\p{Cc}\p{Cs}\ufffe\uffff\s]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Scanners report one product as UPC-A or as EAN-13 with a leading zero. */
export function barcodeKey(barcode: string): string {
  return /^\d{12,14}$/.test(barcode) ? barcode.padStart(14, '0') : barcode.toUpperCase();
}

/** "(829) 555-0123" as "829-555-0123", the form an e-CF takes. Null if it is not a ten-digit number. */
export function normalizePhone(typed: string): string | null {
  const match = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})$/.exec(typed.replace(/[\s().\-\u2010-\u2015]/g, ''));
  return match ? match.slice(1).join('-') : null;
}
