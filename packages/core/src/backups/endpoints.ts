import { z } from 'zod';
import type { BusinessEndpoint, Command } from '../api/endpoint';
import * as field from '../api/fields';
import {
  backupStatus,
  MAX_IDS_ASKED,
  MAX_PROOFS_ASKED,
  proof,
  replayReportInput,
  restore,
  resumeInput,
} from './schemas';

export const backupsCommands = {
  reportReplay: {
    method: 'POST',
    path: 'restore/report',
    permission: 'member',
    summary: 'Say that this device has replayed what it kept, and how far it had seen each range go',
    input: replayReportInput,
    output: field.nothing,
  },
  askDgiiAboutRanges: {
    method: 'POST',
    path: 'restore/ask-dgii',
    permission: 'fiscal.manage',
    summary: 'After a restore, find the highest number of each range that DGII holds',
    input: field.nothing,
    output: restore,
  },
  resumeNumbering: {
    method: 'POST',
    path: 'restore/resume',
    permission: 'fiscal.manage',
    summary: 'After a restore, confirm where each range resumes',
    input: resumeInput,
    output: restore,
  },
} as const satisfies Record<string, Command>;

export const backupsQueries = {
  getBackupStatus: {
    method: 'GET',
    path: 'backups',
    permission: 'business.manage',
    summary: "The server's last backup",
    input: field.nothing,
    output: backupStatus,
  },
  getRestore: {
    method: 'GET',
    path: 'restore',
    permission: 'fiscal.manage',
    summary: 'The latest restore, with what the tills and DGII know of each range',
    input: field.nothing,
    output: z.object({ restore: restore.nullable() }),
  },
  findLostCommands: {
    method: 'POST',
    path: 'sync/lost',
    permission: 'member',
    summary: 'Which of these commands the server does not have in full',
    input: z.strictObject({ ids: z.array(field.id).max(MAX_IDS_ASKED) }),
    output: z.object({ ids: z.array(z.string()) }),
  },
  getProofs: {
    method: 'POST',
    path: 'sync/proofs',
    permission: 'member',
    summary: "The proofs of one's own commands, for a device to keep against a restore",
    input: z.strictObject({ ids: z.array(field.id).max(MAX_PROOFS_ASKED) }),
    output: z.object({ proofs: z.record(z.string(), proof) }),
  },
} as const satisfies Record<string, BusinessEndpoint>;
