import type { Descriptions, NoFacts } from '../refusal-types';
import type { ImportReport } from './import-report';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;

/** Why a whole file cannot be read. */
const fileFaultMessages = {
  empty: 'The file has no rows of data',
  old_excel: 'The file is an .xls workbook or has a password. Save it as .xlsx without one',
  unreadable: 'The file is damaged, or is neither .xlsx nor .csv',
  too_many_rows: `The file has more than ${MAX_IMPORT_ROWS} rows. Split it`,
  too_big: 'The file is too large or too wide once opened. Remove what is not needed, or split it',
  no_header: 'No row of headings was found. Put one above the data',
  bad_quotes: 'A quotation mark is not closed, or text follows it in its cell',
} as const;
export type FileFault = keyof typeof fileFaultMessages;

export interface SpreadsheetsRefusals {
  file_unreadable: { fault: FileFault; row: number | null };
  /** `summary` words the first problems. */
  import_problems: { report: ImportReport; summary: string };
  /** The list changed under it, or another import of it began. What was saved stays. */
  import_interrupted: { done: number; total: number };
  export_too_large: NoFacts;
}

export const spreadsheetsRefusals: Descriptions<SpreadsheetsRefusals> = {
  file_unreadable: [422, ({ fault, row }) => `${row ? `Row ${row}: ` : ''}${fileFaultMessages[fault]}`],
  import_problems: [422, ({ summary }) => `Nothing was saved. ${summary}`],
  import_interrupted: [
    409,
    ({ done, total }) => `The list was changed by someone else after ${done} of ${total} rows. Send the file again`,
  ],
  export_too_large: [422, `The list has more than ${MAX_IMPORT_ROWS} rows. Narrow it with a filter`],
};

export const spreadsheetsFieldErrors = {} as const;
