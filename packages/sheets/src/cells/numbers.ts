import { COST_PLACES, type DecimalMark, field, formatDecimal, parseDecimal } from '@pos/core';
import type { Cell } from '../files/sheet';
import { type CellReader, checked, type Reading, type Surroundings } from './reading';

const MAX_LENGTH = 40;
const CURRENCY = /^(?:RD\s?\$?|DOP\s?\$?|\$)\s*|\s*(?:RD\$|DOP|\$|pesos)$/i;
const SHAPES: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:[\s'’]\d{3})+))(?:\.(\d*))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[\s'’]\d{3})+))(?:,(\d+))?$/,
};

/** What the text means under each decimal mark, as a plain decimal. */
function meaningsOf(text: string): Record<DecimalMark, string | null> {
  if (text.length > MAX_LENGTH) return { point: null, comma: null };
  const bare = text.replace(CURRENCY, '');
  // The accounting format writes zero as a dash, and what is negative in brackets.
  if (bare === '-') return { point: '0', comma: '0' };
  const negative = /^\((.+)\)$|^[-−–](.+)$|^(.+)-$/.exec(bare)?.slice(1).join('');
  const digits = (negative ?? bare.replace(/^\+/, '')).trim().replace(CURRENCY, '');
  const under = (mark: DecimalMark): string | null => {
    const [, whole = '', fraction = ''] = SHAPES[mark].exec(digits) ?? [];
    if (!whole && !fraction) return null;
    return `${negative ? '-' : ''}${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}`;
  };
  return { point: under('point'), comma: under('comma') };
}

export const isNumeric = (cell: Cell): boolean =>
  typeof cell !== 'string' || Object.values(meaningsOf(cell)).some(Boolean);

/** The decimal mark that these cells prove, if they all agree. */
export function markSeenIn(cells: Iterable<Cell | undefined>): DecimalMark | null {
  const seen = new Set<DecimalMark>();
  for (const cell of cells) {
    if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
    const { point, comma } = meaningsOf(cell);
    if (!point !== !comma) seen.add(point ? 'point' : 'comma');
  }
  return seen.size === 1 ? ([...seen][0] ?? null) : null;
}

function plainDecimal(cell: Cell, places: number, { chosenMark, seenMark }: Surroundings): Reading {
  if (typeof cell !== 'string') return 'number' in cell ? cell.number : { problem: 'became_date' };
  const meanings = meaningsOf(cell);
  const { point, comma } = meanings;
  if (!point || !comma || point === comma) return point ?? comma ?? { problem: 'not_a_number' };
  const mark = chosenMark ?? seenMark;
  const meaning = mark && meanings[mark];
  // A price of "1.250" among others like "450.00" is too odd to take for 1.25 unasked.
  const isOdd = !chosenMark && places < 3 && meaning?.includes('.');
  return meaning && !isOdd ? meaning : { problem: 'number_ambiguous' };
}

function toPlaces(decimal: string, places: number, round: boolean): Reading {
  const [whole, fraction = ''] = decimal.split('.');
  const scaled = parseDecimal(`${whole}.${fraction.slice(0, places) || '0'}`, places);
  if (scaled === null) return { problem: 'too_large' };
  const excess = fraction.slice(places);
  if (!round && /[1-9]/.test(excess)) return { problem: 'too_many_decimals' };
  return formatDecimal(scaled + (excess >= '5' ? 1 : 0), places);
}

function readNumber(rule: typeof field.amount, places: number, mayBeNegative: boolean): CellReader {
  return (cell, around) => {
    const decimal = plainDecimal(cell, places, around);
    if (typeof decimal !== 'string') return decimal;
    const rounded = toPlaces(decimal.replace('-', ''), places, around.round);
    const size = typeof rounded === 'string' ? checked(rule, rounded) : rounded;
    if (typeof size !== 'string' || !decimal.startsWith('-') || !/[1-9]/.test(size)) return size;
    return mayBeNegative ? `-${size}` : { problem: 'too_small' };
  };
}

export const readAmount = readNumber(field.amount, 2, false);
export const readBalance = readNumber(field.amount, 2, true);
export const readCost = readNumber(field.cost, COST_PLACES, false);
export const readQuantity = readNumber(field.quantity, 2, false);
export const readLevel = readNumber(field.quantity, 2, true);
