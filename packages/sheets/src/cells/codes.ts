import { barcodeCheckDigit, checkTaxId, field, foldText } from '@pos/core';
import type { Cell } from '../files/sheet';
import { type CellReader, checked, type Reading, type Surroundings } from './reading';

const DIGITS_KEPT = 15;
const code = field.text(35);

/** Undoes what a spreadsheet does to a code, where nothing was lost. */
function codeText(cell: Cell, { typed }: Surroundings): Reading {
  if (typeof cell !== 'string') {
    if ('date' in cell) return { problem: 'became_date' };
    return cell.number.length > DIGITS_KEPT ? { problem: 'digits_lost' } : cell.number;
  }
  if (typed) return cell;
  const [, first, rest = '', exponent] = /^(\d)(?:[.,](\d+))?E\+(\d\d)$/i.exec(cell) ?? [];
  if (first) return rest.length === Number(exponent) ? first + rest : { problem: 'digits_lost' };
  return cell.replace(/^="(.*)"$|^'(.*)$/, '$1$2');
}

/** For codes that are all digits, which a number format may have given decimals and groups. */
function digitsText(cell: Cell, around: Surroundings): Reading {
  const text = codeText(cell, around);
  if (typeof text !== 'string') return text;
  const [, digits] = /^(\d{7,}|\d{1,3}(?:[,.]\d{3}){2,}|\d+(?:\s\d+)+)(?:[.,]00?)?$/.exec(text) ?? [];
  return digits?.replace(/\D/g, '') ?? text;
}

const mayHaveLostZeros = (cell: Cell, { typed }: Surroundings): boolean =>
  typeof cell !== 'string' || (!typed && /^[1-9][\d.,]*$/.test(cell));

export const readCode: CellReader = (cell, around) => {
  const text = codeText(cell, around);
  return typeof text === 'string' ? checked(code, text) : text;
};

/** No barcode has 10 or 11 digits: with a right check digit, it is a UPC that lost its leading zeros. */
export const readBarcode: CellReader = (cell, around) => {
  const text = digitsText(cell, around);
  if (typeof text !== 'string') return text;
  const isShortUpc = /^\d{10,11}$/.test(text) && barcodeCheckDigit(text.slice(0, -1)) === Number(text.at(-1));
  return checked(code, isShortUpc && mayHaveLostZeros(cell, around) ? text.padStart(12, '0') : text);
};

export const readPhone: CellReader = (cell, around) => {
  const text = digitsText(cell, around);
  return typeof text === 'string' ? checked(field.phone, text) : text;
};

const COMPANY = /\b(srl|sa|sas|eirl|cxa|c por a|c x a|inc|ltd|llc)$/;
/** Where companies' and associations' newer RNCs begin; a mistyped one must not pass for a cédula. */
const RNC_SERIES = /^[14]3\d{7}$/;

/**
 * As a number, the cédula 001-1234567-8 has nine digits, like an RNC. The check digits and a company's name tell
 * them apart; where they do not, the person must.
 */
export const readTaxId: CellReader = (cell, around) => {
  const text = digitsText(cell, around);
  if (typeof text !== 'string') return text;
  const cedula = text.padStart(11, '0');
  const couldBeCedula =
    mayHaveLostZeros(cell, around) &&
    /^\d{9,10}$/.test(text) &&
    !RNC_SERIES.test(text) &&
    !checkTaxId(cedula).problem &&
    !COMPANY.test(foldText(around.name).replace(/\./g, '').trim());
  if (!couldBeCedula) return checked(field.taxId, text);
  return checkTaxId(text).problem ? cedula : { problem: 'tax_id_ambiguous' };
};
