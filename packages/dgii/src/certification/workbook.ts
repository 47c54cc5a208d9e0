import {
  ECF_TYPES,
  goesAsSummary,
  MAX_TEST_PROBLEMS,
  MAX_TEST_ROWS,
  Refused,
  type TestProblem,
  type TestSetReport,
  textIn,
} from '@pos/core';
import { ACECF_RULE } from '../format/approval';
import { ECF_RULES } from '../format/ecf';
import { oneOf } from '../format/forms';
import type { Rule } from '../format/rule';
import { RFCE_RULE } from '../format/summary';
import type { Fields } from '../xml';
import { buildRow, problemAt } from './row';
import { readTestSheet, type TestRow, type TestSheet, type WorkbookSheet } from './sheet';
import { inSendingOrder, type TestCase } from './test-case';

export interface WorkbookRequest {
  kind: 'data' | 'approvals';
  /** The business's own, which the set must have been made for. */
  rnc: string;
}

const ONCE_SIGNED: Fields = { FechaHoraFirma: '01-01-2000 00:00:00', CodigoSeguridadeCF: '000000' };
const TYPE_CODES = oneOf(...ECF_TYPES.map((type) => type.slice(1)));

const textOf = (row: TestRow, name: string): string => row.entry(name)?.text.trim() ?? '';

function fieldsOf(row: TestRow, rule: Rule): Fields {
  const { fields, problems } = buildRow(row.entries, rule, ONCE_SIGNED);
  for (const problem of problems) row.report(problem);
  return fields;
}

/** A value that is absent has been reported as such. */
function demand(row: TestRow, name: string, code: TestProblem['code'], holds: (text: string) => boolean): void {
  const entry = row.entry(name);
  if (entry && !holds(entry.text.trim())) row.report(problemAt(entry, code));
}

function demandUnique(rows: TestRow[]): void {
  const seen = new Set<string>();
  for (const row of rows) {
    const key = textOf(row, 'RNCEmisor') + textOf(row, 'eNCF');
    demand(row, 'eNCF', 'repeated_number', () => !seen.has(key));
    seen.add(key);
  }
}

function invoiceOf(row: TestRow, summaryRow: TestRow | undefined): TestCase[] {
  const typeEntry = row.entry('TipoeCF');
  const format = ECF_TYPES.find((type) => type === `E${textOf(row, 'TipoeCF')}`);
  if (!format) {
    const missing = { code: 'missing', column: null, heading: 'TipoeCF', value: null } as const;
    row.report(typeEntry ? { ...problemAt(typeEntry, 'bad_value'), expected: TYPE_CODES.expected } : missing);
    return [];
  }
  const { fields, problems } = buildRow(row.entries, ECF_RULES[format], ONCE_SIGNED);
  for (const problem of problems) row.report(problem);
  demand(row, 'eNCF', 'number_of_other_type', (encf) => new RegExp(`^${format}\\d{10}$`).test(encf));
  if (problems.length > 0) return [];

  const total = Number(textIn(fields, 'MontoTotal'));
  if (!goesAsSummary(format, Math.round(total * 100))) {
    if (summaryRow) demand(summaryRow, 'eNCF', 'no_invoice', () => false);
    return [{ format, fields, summary: null }];
  }
  if (summaryRow) {
    demand(summaryRow, 'MontoTotal', 'other_total', (given) => Number(given) === total);
    return [{ format, fields, summary: fieldsOf(summaryRow, RFCE_RULE) }];
  }
  // With no row of its own, the summary is the part of the invoice that it has room for.
  return [{ format, fields, summary: buildRow(row.entries, RFCE_RULE, ONCE_SIGNED).fields }];
}

function dataCases(invoices: TestRow[], summaries: TestRow[]): TestCase[] {
  const numbers = new Set(invoices.map((row) => textOf(row, 'eNCF')));
  const summaryOf = new Map(summaries.map((row) => [textOf(row, 'eNCF'), row]));
  demandUnique(invoices);
  demandUnique(summaries);
  for (const row of summaries) {
    if (row.entry('eNCF')) demand(row, 'eNCF', 'no_invoice', (encf) => numbers.has(encf));
    else fieldsOf(row, RFCE_RULE);
  }
  return inSendingOrder(invoices.flatMap((row) => invoiceOf(row, summaryOf.get(textOf(row, 'eNCF')))));
}

function approvalCases(rows: TestRow[]): TestCase[] {
  demandUnique(rows);
  return rows.map((row) => ({ format: 'approval', fields: fieldsOf(row, ACECF_RULE), summary: null }));
}

/** One of DGII's two test workbooks, in sending order. Values are copied, never recomputed: DGII compares them as text. */
export function readTestWorkbook(
  workbook: WorkbookSheet[],
  { kind, rnc }: WorkbookRequest,
): TestSetReport & { cases: TestCase[] } {
  const problems: TestProblem[] = [];
  const sheets = workbook.map((sheet) => readTestSheet(sheet, problems));
  const rowsOf = (format: TestSheet['format']): TestRow[] =>
    sheets.flatMap((sheet) => (sheet?.format === format ? sheet.rows : []));
  const [invoices, summaries, approvals] = [rowsOf('ecf'), rowsOf('summary'), rowsOf('approval')];
  const [rows, others] = kind === 'data' ? [[...invoices, ...summaries], approvals] : [approvals, invoices];
  if (rows.length === 0)
    throw new Refused({ code: 'not_a_test_set', fault: others.length > 0 ? 'other_set' : 'no_rows' });
  if (rows.length > MAX_TEST_ROWS) throw new Refused({ code: 'not_a_test_set', fault: 'too_many_rows' });

  for (const row of rows) demand(row, kind === 'data' ? 'RNCEmisor' : 'RNCComprador', 'other_rnc', (id) => id === rnc);
  const cases = kind === 'data' ? dataCases(invoices, summaries) : approvalCases(approvals);
  problems.sort((a, b) => a.sheet.localeCompare(b.sheet) || a.row - b.row);
  return {
    cases: problems.length > 0 ? [] : cases,
    problems: problems.slice(0, MAX_TEST_PROBLEMS),
    problemCount: problems.length,
  };
}
