import { foldText, type ImportField, SHARED_FIELDS } from '@pos/core';
import { isNumeric } from './cells/numbers';
import { wordKey } from './cells/reading';
import { type Cell, type SheetRow, textOf } from './files/sheet';
import type { Format } from './formats/format';

const ROWS_SEARCHED = 30;
const FILLER = /\b(de|del|la|el|en|of|rd|dop|pesos)\b/g;

const headingKey = (heading: string): string => wordKey(foldText(heading).replace(/_/g, ' ').replace(FILLER, ''));

export interface Header {
  row: SheetRow;
  /** Higher for a row that looks more like the list's headings. */
  score: number;
  /** By column. */
  fields: (ImportField | null)[];
  /** Columns that claim the same field with equal right. None of them is given it. */
  rivals: { index: number; field: ImportField }[];
}

type Meanings = Map<string, { field: ImportField; rank: number }>;

function meaningsOf({ fields }: Format): Meanings {
  const entries = fields.flatMap(({ field, headings }) =>
    headings.flatMap((group, rank) =>
      group.split(',').map((heading) => [headingKey(heading), { field, rank }] as const),
    ),
  );
  // Reversed so that the first field keeps a heading that a warehouse's name also spells.
  return new Map(entries.filter(([key]) => key !== '').reverse());
}

/** "PrecioDeVenta" is tried as three words too. */
function meaningOf(cell: Cell, meanings: Meanings): ReturnType<Meanings['get']> {
  const text = textOf(cell).slice(0, 200);
  return meanings.get(headingKey(text)) ?? meanings.get(headingKey(text.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')));
}

function asHeader(row: SheetRow, meanings: Meanings): Header {
  const claims = row.cells.map((cell) => meaningOf(cell, meanings));
  const rivals: Header['rivals'] = [];
  const fields = claims.map((claim, index) => {
    if (!claim) return null;
    const others = claims.filter((other, at) => at !== index && other?.field === claim.field);
    if (others.some((other) => other && other.rank < claim.rank)) return null;
    if (SHARED_FIELDS.includes(claim.field) || !others.some((other) => other?.rank === claim.rank)) return claim.field;
    rivals.push({ index, field: claim.field });
    return null;
  });
  const known = new Set(claims.flatMap((claim) => claim?.field ?? [])).size;
  const filled = row.cells.filter((cell) => cell !== '');
  const isWords = !filled.some(isNumeric);
  // Among numbers, one known word is a value, such as "Unidad". Unknown headings can still be matched by hand.
  const isPossible = known > 1 || (isWords && (known === 1 || filled.length > 1));
  return { row, fields, rivals, score: isPossible ? known + (isWords ? filled.length / 1000 : 0) : 0 };
}

/** Returns a function that finds the row of headings among a sheet's first rows, under any title. */
export function headerFinder(format: Format): (rows: SheetRow[]) => Header | null {
  const meanings = meaningsOf(format);
  return (rows) =>
    rows
      .slice(0, ROWS_SEARCHED)
      .map((row) => asHeader(row, meanings))
      .reduce<Header | null>((best, header) => (header.score > (best?.score ?? 0) ? header : best), null);
}
