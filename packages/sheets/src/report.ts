import {
  type ImportChange,
  type ImportColumn,
  type ImportField,
  type ImportProblem,
  type ImportReport,
  isStockField,
} from '@pos/core';
import { type Cell, columnLetter, type SheetRow, textOf } from './files/sheet';
import type { Format } from './formats/format';
import type { Layout } from './layout';
import type { Outcome } from './plan';
import type { Fault } from './rows';

const MAX_PROBLEMS = 500;
const MAX_CHANGES_OF_A_KIND = 100;
const ROWS_SAMPLED = 200;

const shown = (cell: Cell | undefined): string => textOf(cell).slice(0, 100);

function columnOf(field: ImportField | undefined, { fields }: Layout, { cells }: SheetRow): number {
  if (!field) return -1;
  const filled = fields.findIndex((name, index) => name === field && textOf(cells[index]) !== '');
  return filled >= 0 ? filled : fields.indexOf(isStockField(field) && fields.includes('stock') ? 'stock' : field);
}

function toProblem(fault: Fault, row: SheetRow, layout: Layout): ImportProblem {
  const index = fault.index ?? columnOf(fault.field, layout, row);
  const lacksColumn = index < 0 && fault.code === 'required';
  return {
    row: row.number,
    column: index < 0 ? null : columnLetter(index),
    heading: index < 0 ? null : shown(layout.row.cells[index]),
    field: fault.field ?? null,
    value: shown(row.cells[index]),
    code: lacksColumn ? 'column_missing' : fault.code,
    otherRow: fault.otherRow ?? null,
  };
}

function layoutFaults({ hasRivalSheet, rivals, fields }: Layout, format: Format): Fault[] {
  const faults = rivals.map((rival): Fault => ({ code: 'column_ambiguous', ...rival }));
  const keys: ImportField[] = ['name', 'id', ...format.codes.map(([field]) => field)];
  if (faults.length === 0 && !keys.some((key) => fields.includes(key)))
    faults.push({ code: 'required', field: 'name' });
  return hasRivalSheet ? [{ code: 'sheet_ambiguous' }, ...faults] : faults;
}

/** A missing column is named once, at the first row that needs it. */
function rowProblems(outcomes: Outcome[], layout: Layout): ImportProblem[] {
  const missing = new Set<ImportField | null>();
  return outcomes
    .flatMap(({ row }) => row.faults.map((fault) => toProblem(fault, row.source, layout)))
    .filter(({ code, field }) => code !== 'column_missing' || (!missing.has(field) && missing.add(field)));
}

function toColumns({ row, fields, body }: Layout): ImportColumn[] {
  const sampled = body.slice(0, ROWS_SAMPLED);
  const width = Math.max(row.cells.length, ...sampled.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => ({
    column: columnLetter(index),
    heading: shown(row.cells[index]),
    sample: shown(sampled.find(({ cells }) => cells[index])?.cells[index]),
    field: fields[index] ?? null,
  }));
}

function toChange({ row, old, values }: Outcome): ImportChange {
  return {
    row: row.source.number,
    action: old ? 'update' : 'create',
    name: old?.name ?? String(values.name),
    fields: (Object.keys(values) as ImportField[]).map((field) => ({
      field,
      from: old?.[field] ?? null,
      to: values[field] ?? null,
    })),
  };
}

export function toReport(layout: Layout, format: Format, outcomes: Outcome[], changing: Outcome[]): ImportReport {
  const blockers = layoutFaults(layout, format).map((fault) => toProblem(fault, layout.row, layout));
  const problems = blockers.length > 0 ? blockers : rowProblems(outcomes, layout);
  const updated = changing.filter(({ old }) => old);
  const created = changing.filter(({ old }) => !old);
  const skipped = outcomes.filter(({ row }) => row.faults.length > 0).length;
  return {
    saved: false,
    sheets: layout.sheetNames,
    sheet: layout.sheet.name,
    headerRow: layout.row.number,
    columns: toColumns(layout),
    created: created.length,
    updated: updated.length,
    unchanged: outcomes.length - changing.length - skipped,
    skipped,
    blocked: blockers.length > 0,
    problemCodes: [...new Set(problems.map(({ code }) => code))],
    problems: problems.slice(0, MAX_PROBLEMS),
    changes: [updated, created].flatMap((some) => some.slice(0, MAX_CHANGES_OF_A_KIND).map(toChange)),
  };
}
