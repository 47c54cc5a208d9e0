type TaxIdKind = 'rnc' | 'cedula';
type TaxIdCheck =
  | { problem: null | 'tax_id_check_digit' | 'tax_id_placeholder'; kind: TaxIdKind; digits: string }
  | { problem: 'tax_id_format'; kind: null; digits: string };

const RNC_WEIGHTS = [7, 9, 8, 6, 5, 4, 3, 2];

function rncCheckDigit(digits: string): number {
  const remainder = RNC_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0) % 11;
  return remainder === 0 ? 2 : remainder === 1 ? 1 : 11 - remainder;
}

function cedulaCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < 10; index++) {
    const product = Number(digits[index]) * (index % 2 === 0 ? 1 : 2);
    sum += product > 9 ? product - 9 : product;
  }
  return (10 - (sum % 10)) % 10;
}

/** Drops the separators that people type or paste. Never pads: an RNC padded to 11 digits would pass for a cédula. */
export const normalizeTaxId = (typed: string): string => typed.replace(/[\s.\-\u2010-\u2015\u2212]/g, '');

export function checkTaxId(typed: string): TaxIdCheck {
  const digits = normalizeTaxId(typed);
  if (!/^(\d{9}|\d{11})$/.test(digits)) return { problem: 'tax_id_format', kind: null, digits };
  const kind = digits.length === 9 ? 'rnc' : 'cedula';
  if (/^0+\d$/.test(digits)) return { problem: 'tax_id_placeholder', kind, digits };
  const expected = kind === 'rnc' ? rncCheckDigit(digits) : cedulaCheckDigit(digits);
  return { problem: expected === Number(digits.at(-1)) ? null : 'tax_id_check_digit', kind, digits };
}

/** "1-01-00000-7" or "001-9999999-6". */
export function formatTaxId(digits: string): string {
  return digits.length === 9
    ? digits.replace(/^(\d)(\d{2})(\d{5})(\d)$/, '$1-$2-$3-$4')
    : digits.replace(/^(\d{3})(\d{7})(\d)$/, '$1-$2-$3');
}
