import { z } from 'zod';
import * as field from '../api/fields';
import { sequence } from '../api/fiscal';
import { ECF_TYPES, MAX_SEQUENCE_NUMBER } from '../ecf';

export const MAX_IDS_ASKED = 2000;
export const MAX_PROOFS_ASKED = 100;
const MAX_RANGES = 500;

/** The server's sealed record of a command that it ran, with the signed XML of a sale. Only a server reads it. */
export const proof = z.object({
  sealed: z.string(),
  /** Its place among the business's writes. */
  version: z.number(),
  /** The sale has no eNCF yet, so a later proof will say more. */
  awaitsNumber: z.boolean(),
});
export type Proof = z.output<typeof proof>;

const rangeNumber = z
  .int('whole_number')
  .min(0, 'too_small')
  .max(MAX_SEQUENCE_NUMBER + 1, 'too_large');

export const replayReportInput = z.strictObject({
  /** As the device last pulled them before the restore. */
  ranges: z
    .array(
      z.object({
        id: field.id,
        ecfType: z.enum(ECF_TYPES),
        start: rangeNumber,
        next: rangeNumber,
        end: rangeNumber,
        expiresOn: field.day.nullable(),
      }),
    )
    .max(MAX_RANGES),
});

const restoredRange = sequence.extend({
  /** The last number used, according to each; null where it knows of none beyond the backup. */
  backupHighest: z.number().nullable(),
  tillsHighest: z.number().nullable(),
  dgiiHighest: z.number().nullable(),
  dgiiAsked: z.boolean(),
  /** The lowest number that nobody is known to have used. */
  lowestNext: z.number(),
  /** Numbers that were used after the backup, or skipped, and have no document here. */
  unrecovered: z.array(z.object({ from: z.number(), to: z.number() })),
});
export type RestoredRange = z.output<typeof restoredRange>;

export const restore = z.object({
  backupAt: z.string(),
  restoredAt: z.string(),
  confirmed: z.object({ at: z.string(), byName: z.string() }).nullable(),
  ranges: z.array(restoredRange),
  devices: z.array(z.object({ id: z.string(), name: z.string(), personName: z.string(), hasReplayed: z.boolean() })),
  /** Sales made since the restore, which have no eNCF yet. */
  waitingSales: z.number(),
});
export type Restore = z.output<typeof restore>;

export const resumeInput = z.strictObject({
  /** Every range of the restore, with the next number that it will give; one past its end closes it. */
  ranges: z.array(z.strictObject({ id: field.id, next: rangeNumber })).max(MAX_RANGES),
  /** DGII could not be asked, and the administrator answers for the numbers. */
  withoutDgii: z.boolean().optional(),
});

export const backupStatus = z.object({
  /** How many daily backups the server keeps. Null if it makes none, and leaves that to its operator. */
  dailyKept: z.number().nullable(),
  last: z.object({ madeAt: z.string(), sizeBytes: z.number() }).nullable(),
  /** An attempt since the last backup. */
  failure: z.object({ at: z.string(), reason: z.enum(['disk_full', 'other']) }).nullable(),
});
export type BackupStatus = z.output<typeof backupStatus>;
