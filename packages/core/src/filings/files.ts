import { z } from 'zod';
import * as field from '../api/fields';
import { type Day, monthAfter } from '../calendar';

export const FILE_FORMATS = ['606', '607', '608'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

/** The most records that DGII takes in one file. */
export const FILE_LIMITS: Record<FileFormat, number> = { 606: 10_000, 607: 65_000, 608: 4_999 };

/** A month has the 607 twice: whole, and without the small consumer invoices. */
export const MONTH_FILES = ['606', '607', '607-summary', '608'] as const;
export type MonthFile = (typeof MONTH_FILES)[number];

export const formatOfFile = (file: MonthFile): FileFormat => (file === '607-summary' ? '607' : file);

export const filingFileName = (format: FileFormat, taxId: string, month: string): string =>
  `DGII_F_${format}_${taxId}_${month.replace('-', '')}.TXT`;

/** DGII moves a deadline that falls on a weekend or a holiday; these are the nominal days. */
export const deadlinesOf = (month: string): Record<'files' | 'it1', Day> => ({
  files: `${monthAfter(month)}-15`,
  it1: `${monthAfter(month)}-20`,
});

/** Column 3 of the 608. */
export const VOIDING_REASONS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10'] as const;
export type VoidingReason = (typeof VOIDING_REASONS)[number];

const paperNcf = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .min(1)
  .regex(/^B(0[1-4]|1[1-7])(?!0{8})\d{8}$/, 'voided_ncf_format');

const sequenceOf = (ncf: string): number => Number(ncf.slice(3));

export const voidedPaperInput = z
  .strictObject({
    id: field.id,
    ncf: paperNcf,
    /** The last of a run, such as a lost book. */
    lastNcf: field.optional(paperNcf),
    /** The date on the receipt, which decides its month. */
    day: field.day,
    reason: z.enum(VOIDING_REASONS),
  })
  .superRefine(({ ncf, lastNcf }, context) => {
    if (!lastNcf) return;
    const isRun = lastNcf >= ncf && lastNcf.slice(0, 3) === ncf.slice(0, 3);
    if (isRun && sequenceOf(lastNcf) - sequenceOf(ncf) < FILE_LIMITS[608]) return;
    context.addIssue({ code: 'custom', path: ['lastNcf'], message: isRun ? 'voided_run_too_long' : 'voided_run' });
  });

export const voidedPaper = z.object({
  id: z.string(),
  ncf: z.string(),
  lastNcf: z.string(),
  day: z.string(),
  reason: z.enum(VOIDING_REASONS),
  authorName: z.string(),
});
export type VoidedPaper = z.output<typeof voidedPaper>;

export const voidedCountOf = ({ ncf, lastNcf }: VoidedPaper): number => sequenceOf(lastNcf) - sequenceOf(ncf) + 1;

export const voidedNumbersOf = (run: VoidedPaper): string[] =>
  Array.from(
    { length: voidedCountOf(run) },
    (_, index) => run.ncf.slice(0, 3) + String(sequenceOf(run.ncf) + index).padStart(8, '0'),
  );
