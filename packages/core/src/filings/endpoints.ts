import { z } from 'zod';
import { type BusinessEndpoint, type Command, XLSX } from '../api/endpoint';
import * as field from '../api/fields';
import { periodFields, periodInput, toPeriod } from '../api/period';
import { voidedPaper, voidedPaperInput } from './files';
import { itbisReport } from './itbis';
import {
  byMonth,
  filingEntry,
  monthClosing,
  monthCreditsInput,
  monthStanding,
  reopeningInput,
  SELECTIONS,
} from './months';
import { CONSUMER_MODES } from './sales';

const fileInput = byMonth.extend({
  /** An earlier closing of the month, since reopened, whose file is wanted. */
  closingId: field.optional(field.id),
});
const salesFileInput = fileInput.extend({ consumers: z.enum(CONSUMER_MODES).default('lines') });

const read = { method: 'GET', permission: 'reports.read' } as const;

export const filingsCommands = {
  closeMonth: {
    method: 'PUT',
    path: 'month-closings/:id',
    permission: 'filings.write',
    summary: 'Close a month that has ended: keep its files and figures, and stop back-dated changes to it',
    input: byMonth.extend({ id: field.id }),
    output: monthClosing,
    createsOnce: true,
  },
  reopenMonth: {
    method: 'POST',
    path: 'month-closings/:id/reopen',
    permission: 'months.reopen',
    summary: 'Reopen a closed month, on record',
    input: reopeningInput,
    output: monthClosing,
  },
  saveMonthCredits: {
    method: 'PUT',
    path: 'filings/credits',
    permission: 'filings.write',
    summary: 'Enter what card acquirers withheld in a month, and the credit that it starts with',
    input: monthCreditsInput,
    output: z.object({}),
  },
  voidPaperNumbers: {
    method: 'PUT',
    path: 'voided-papers/:id',
    permission: 'filings.write',
    summary: 'Enter a voided paper NCF, or a run of them, for the 608',
    input: voidedPaperInput,
    output: voidedPaper,
    createsOnce: true,
  },
  withdrawVoidedPaper: {
    method: 'POST',
    path: 'voided-papers/:id/withdraw',
    permission: 'filings.write',
    summary: 'Take back a mistaken entry of the 608',
    input: field.byId,
    output: z.object({}),
  },
} as const satisfies Record<string, Command>;

export const filingsQueries = {
  getMonthStanding: {
    ...read,
    path: 'filings/month',
    summary: "A month's standing: its check, the size of its files, its ITBIS and its closings",
    input: byMonth,
    output: monthStanding,
  },
  listFlaggedMonths: {
    ...read,
    path: 'filings/flagged',
    summary: 'Those of the last three closed months that have changed since, newest first',
    input: z.strictObject({}),
    output: z.object({ months: z.array(z.string()) }),
  },
  listFilingEntries: {
    ...read,
    path: 'filings/entries',
    summary: 'The documents behind a figure or a finding, as they stand now',
    input: periodFields.extend({ of: z.enum(SELECTIONS), after: field.pageInput.after }).transform(toPeriod),
    output: field.page(filingEntry),
  },
  listVoidedPapers: {
    ...read,
    path: 'voided-papers',
    summary: "A month's voided paper numbers",
    input: byMonth,
    output: z.object({ items: z.array(voidedPaper) }),
  },
  getItbisReport: {
    ...read,
    path: 'reports/itbis',
    summary: "A period's ITBIS; for a calendar month, also as the IT-1 and its Anexo A",
    input: periodInput,
    output: itbisReport,
  },
  get606: { ...read, path: 'reports/606', summary: "A month's purchases", input: fileInput, output: 'text/plain' },
  get607: {
    ...read,
    path: 'reports/607',
    summary: "A month's sales; `consumers=summary` leaves out consumer invoices under RD$250,000",
    input: salesFileInput,
    output: 'text/plain',
  },
  get608: {
    ...read,
    path: 'reports/608',
    summary: "A month's voided paper numbers",
    input: fileInput,
    output: 'text/plain',
  },
  exportItbis: {
    ...read,
    path: 'exports/itbis',
    summary: 'The ITBIS summary as .xlsx',
    input: periodFields.extend({ language: field.language }).transform(toPeriod),
    output: XLSX,
  },
  export606: {
    ...read,
    path: 'exports/606',
    summary: 'The 606 as .xlsx',
    input: fileInput.extend({ language: field.language }),
    output: XLSX,
  },
  export607: {
    ...read,
    path: 'exports/607',
    summary: 'The 607 as .xlsx',
    input: salesFileInput.extend({ language: field.language }),
    output: XLSX,
  },
  export608: {
    ...read,
    path: 'exports/608',
    summary: 'The 608 as .xlsx',
    input: fileInput.extend({ language: field.language }),
    output: XLSX,
  },
} as const satisfies Record<string, BusinessEndpoint>;
