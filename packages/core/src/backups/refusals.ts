import type { Descriptions, NoFacts } from '../refusal-types';

/** What a replayed sale named, and the backup does not have. */
export type LostRecord = 'product' | 'customer' | 'shift' | 'storeCredit';

export interface BackupsRefusals {
  server_restored: { restoreId: string };
  numbering_held: NoFacts;
  replay_unproven: NoFacts;
  replay_incomplete: { lost: LostRecord };
  encf_issued_again: { encf: string };
  dgii_not_asked: NoFacts;
  nothing_to_resume: NoFacts;
  storage_full: NoFacts;
  database_unavailable: NoFacts;
}

export const backupsRefusals: Descriptions<BackupsRefusals> = {
  server_restored: [409, 'The server was restored from a backup. Replay what this device kept, then push again'],
  numbering_held: [
    409,
    'The server was restored from a backup. An administrator must confirm where each range resumes',
  ],
  replay_unproven: [422, "The command was replayed without the server's proof of having run it"],
  replay_incomplete: [422, ({ lost }) => `The sale was recovered without its ${lost}, which the backup does not have`],
  encf_issued_again: [409, ({ encf }) => `${encf} belongs to another document`],
  dgii_not_asked: [409, 'DGII has not been asked about every range. Ask it, or confirm with withoutDgii'],
  nothing_to_resume: [404, 'Numbering is not waiting for a confirmation'],
  storage_full: [507, "The server's disk is full, so nothing was saved. Free some space and try again"],
  database_unavailable: [503, 'The server cannot reach its database. Try again in a moment'],
};

export const backupsFieldErrors = {} as const;
