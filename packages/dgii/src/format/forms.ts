import type { ExpectedValue } from '@pos/core';

/** What an element's text may be. */
export interface Form {
  expected: ExpectedValue;
  accepts(text: string): boolean;
}

const lengthOf = (given: string): number => [...given].length;

export const text = (max: number, min = 1): Form => ({
  expected: { kind: 'text', min, max },
  accepts: (given) => lengthOf(given) >= min && lengthOf(given) <= max,
});

const like = (example: string, pattern: RegExp, max = 80): Form => ({
  expected: { kind: 'like', example },
  accepts: (given) => lengthOf(given) <= max && pattern.test(given),
});

const words = (max: number, pattern: RegExp): Form => ({
  expected: { kind: 'words', max },
  accepts: (given) => lengthOf(given) <= max && pattern.test(given),
});

const listed = (values: string[]): ExpectedValue => ({
  kind: 'code',
  choices: values.length > 20 ? `${values[0]}…${values.at(-1)}` : values.join(', '),
});

export const oneOf = (...values: string[]): Form => ({
  expected: listed(values),
  accepts: (given) => values.includes(given),
});

const run = (first: number, last: number, width = 1): string[] =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index).padStart(width, '0'));

/** Codes that are compared as text, so that their zeros count. */
export const codes = (first: number, last: number, width = 1): Form => oneOf(...run(first, last, width));

export const whole = (min: number, max: number, digits = 20): Form => ({
  expected: { kind: 'whole', min, max },
  accepts: (given) => /^\d+$/.test(given) && given.length <= digits && Number(given) >= min && Number(given) <= max,
});

interface DecimalTerms {
  digits?: number;
  positive?: boolean;
  signed?: boolean;
  /** Whether all the decimals must be written: always, or once there is a point. */
  padded?: 'always' | 'or_none';
}

export function decimal(places: number, { digits = 16, positive = false, signed, padded }: DecimalTerms = {}): Form {
  const fraction = `(\\.\\d{${padded ? places : 1},${places}})${padded === 'always' ? '' : '?'}`;
  const pattern = new RegExp(`^${signed ? '[+-]?' : ''}\\d{1,${digits}}${fraction}$`);
  return {
    expected: { kind: 'decimal', digits, places, positive, padded: padded !== undefined },
    accepts: (given) => pattern.test(given) && (!positive || Number(given) > 0),
  };
}

export const AMOUNT = decimal(2);
export const POSITIVE = decimal(2, { positive: true });
export const SIGNED = decimal(2, { signed: true });
export const PERCENT = decimal(2, { digits: 3, positive: true });

const DAY = '(0?[1-9]|[12]\\d|3[01])-(0?[1-9]|1[0-2])-(19|20)\\d\\d';
export const DATE = like('31-12-2028', new RegExp(`^${DAY}$`));
export const TIME = like(
  '31-12-2028 15:04:05',
  new RegExp(`^(?=\\d\\d-\\d\\d)${DAY} ([01]?\\d|2[0-3])(:[0-5]?\\d){2}$`),
);
export const VERSION = oneOf('1.0');
export const ENCF = like('E310000000001', /^[a-z\d]{13}$/i);
export const ANY_NCF = like('E310000000001', /^([a-z\d]{9}|[a-z\d]{11}|[a-z\d]{13})$/i);
export const TAX_ID = like('101000007', /^(\d{9}|\d{11})$/);
export const PHONE = like('809-555-0100', /^\d{3}-\d{3}-\d{4}$/);
export const SERIAL = like('123456', /^\d{1,20}$/);
export const CURRENCY = oneOf(...'BRL CAD CHF CHY COP DKK EUR GBP HTG JPY MXN NOK SCP SEK USD VEF XDR'.split(' '));

/** A schema's `\w`: anything but punctuation, spaces and controls. That leaves out the underscore. */
const WORD = '[^\\p{P}\\p{Z}\\p{C}]';
const DOTTED = `${WORD}+([-.]${WORD}+)*`;
export const EMAIL = like('ventas@example.com', new RegExp(`^${DOTTED}@(?=.*\\.)${DOTTED}$`, 'u'));
export const PAYMENT_TERM = like('30 días', new RegExp(`^(${WORD}|[ \\t\\r\\n])+$`, 'u'), 15);

const LETTERS = 'a-zA-ZñÑáéíóúÁÉÍÓÚ';
export const letters = (max: number): Form => words(max, new RegExp(`^[${LETTERS}, \\t\\r\\n]+$`));
/** Three characters or more, with no digits, ending in a letter. */
export const placeName = (max: number): Form => words(max, new RegExp(`^\\D{2,}[${LETTERS}]$`, 'u'));

/** For each province in turn, the last district of each of its municipalities, in base 36. */
const DISTRICTS = `1 9235142411 22712 41224122112 23112 5311512 332221 43 9141 321222 43 212 5332 4321 124121 22 a31
  321124341 221 411 31324211 b33232 131111 6214 7132423311 111 454 613 41331 421 511 2122233`;
const UNASSIGNED = ['030100', '250103', '290401'];
const twoDigits = (index: number): string => String(index + 1).padStart(2, '0');
const PLACES = new Set(
  DISTRICTS.split(/\s+/)
    .flatMap((municipalities, province) => [
      `${twoDigits(province)}0000`,
      ...[...municipalities].flatMap((last, municipality) =>
        run(0, Number.parseInt(last, 36), 2).map(
          (district) => twoDigits(province) + twoDigits(municipality) + district,
        ),
      ),
    ])
    .filter((code) => !UNASSIGNED.includes(code))
    // Out of its place in the numbering.
    .concat('030001'),
);

/** A province, a municipality or a district. */
export const PLACE: Form = { expected: { kind: 'place' }, accepts: (given) => PLACES.has(given) };
