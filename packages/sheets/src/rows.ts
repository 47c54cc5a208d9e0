import type { ImportField, ImportOptions, ImportProblemCode } from '@pos/core';
import { isNumeric, markSeenIn } from './cells/numbers';
import { type Reading, type Surroundings, wordKey } from './cells/reading';
import { type Cell, type SheetRow, textOf } from './files/sheet';
import type { FieldFormat, Format, Values } from './formats/format';
import type { Layout } from './layout';

export interface Fault {
  code: ImportProblemCode;
  field?: ImportField;
  /** Of the column, where the field does not say it. */
  index?: number;
  otherRow?: number;
}

export interface ReadRow {
  source: SheetRow;
  values: Values;
  faults: Fault[];
}

const NOTHING = /^([-–—]*|n\/?[ad]|null|none)$/i;
const FORMULA_ERROR = /^#(#+|N\/[AD]|[¡¿]?(REF|VALUE|VALOR|DIV\/0|NAME|NOMBRE|NUM|NULL|NULO|CALC|SPILL)[!?])$/;
const TOTAL = /^((sub|gran|grand)?total(es|s)?|totalgeneral)$/;

function readCell(cell: Cell, { field, read }: FieldFormat, around: Surroundings): Reading | undefined {
  if (typeof cell !== 'string') return 'date' in cell ? { problem: 'became_date' } : read(cell, around);
  if (field === 'name' ? cell === '' : NOTHING.test(cell)) return undefined;
  return FORMULA_ERROR.test(cell) ? { problem: 'formula_error' } : read(cell, around);
}

/** A fault of the whole row, which makes those of its cells meaningless. */
function misfitOf({ cells }: SheetRow, { sheet, row: header }: Layout): Fault | undefined {
  if (!sheet.typed && cells.length > header.cells.length) return { code: 'extra_cells', index: cells.length - 1 };
  const index = cells.findIndex((cell) => cell !== '');
  const isTotal =
    TOTAL.test(wordKey(textOf(cells[index]))) && cells.slice(index + 1).every((cell) => cell === '' || isNumeric(cell));
  return isTotal ? { code: 'totals_row', index } : undefined;
}

/** Reads each row's cells. An empty cell gives no value; a row with nothing in the matched columns is left out. */
export function readRows(layout: Layout, format: Format, options: Pick<ImportOptions, 'decimal' | 'round'>): ReadRow[] {
  const columns = layout.fields.flatMap((name, index) => {
    const holds = format.fields.find(({ field }) => field === name);
    return holds ? [{ index, holds }] : [];
  });
  const numeric = columns.filter(({ holds }) => holds.numeric);
  const file = {
    typed: layout.sheet.typed,
    chosenMark: options.decimal,
    seenMark: markSeenIn(layout.body.flatMap(({ cells }) => numeric.map(({ index }) => cells[index]))),
    round: options.round,
  };
  const nameIndex = layout.fields.indexOf('name');

  return layout.body.flatMap((source): ReadRow[] => {
    const misfit = misfitOf(source, layout);
    if (misfit) return [{ source, values: {}, faults: [misfit] }];
    const around = { ...file, name: textOf(source.cells[nameIndex]) };
    const values: Values = {};
    const faults: Fault[] = [];
    for (const { index, holds } of columns) {
      if (holds.field in values) continue;
      const reading = readCell(source.cells[index] ?? '', holds, around);
      if (typeof reading === 'object') faults.push({ code: reading.problem, field: holds.field, index });
      else if (reading !== undefined) values[holds.field] = reading;
    }
    const isEmpty = faults.length === 0 && Object.keys(values).length === 0;
    return isEmpty ? [] : [{ source, values: format.gather(values), faults }];
  });
}
