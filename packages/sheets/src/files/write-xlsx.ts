import writeXlsxFile, { type Cell } from 'write-excel-file/node';

export interface TableColumn {
  heading: string;
  /** Numbers come as decimal strings, days as "2027-01-31". */
  type: 'text' | 'money' | 'cost' | 'quantity' | 'day';
}

export type TableRow = (string | null)[];

export interface Table {
  name: string;
  columns: TableColumn[];
  rows: TableRow[];
}

const NUMBER_FORMATS = { money: '#,##0.00', cost: '#,##0.00##', quantity: 'General' };
const WIDTH = { min: 12, max: 50, rowsMeasured: 200 };

/** A spreadsheet would read "_x0041_" as "A". */
const escapeText = (text: string): string => text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

/** Text is also formatted as text, so that editing a code does not turn it into a number or a formula. */
function toCell(value: string | null, { type }: TableColumn): Cell {
  if (type === 'text') return { value: value ? escapeText(value) : undefined, type: String, format: '@' };
  if (value === null) return null;
  if (type === 'day') return { value: new Date(`${value}T00:00:00Z`), type: Date, format: 'dd/mm/yyyy' };
  return { value: Number(value), type: Number, format: NUMBER_FORMATS[type] };
}

function widthOf({ heading }: TableColumn, index: number, rows: TableRow[]): number {
  const lengths = rows.slice(0, WIDTH.rowsMeasured).map((row) => row[index]?.length ?? 0);
  return Math.min(WIDTH.max, Math.max(WIDTH.min, heading.length, ...lengths) + 2);
}

export function writeXlsx({ name, columns, rows }: Table): Promise<Uint8Array> {
  const header = columns.map(({ heading }): Cell => ({ value: escapeText(heading), type: String, fontWeight: 'bold' }));
  const body = rows.map((row) => columns.map((column, index) => toCell(row[index] ?? null, column)));
  return writeXlsxFile([header, ...body], {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map((column, index) => ({ width: widthOf(column, index, rows) })),
  }).toBuffer();
}
