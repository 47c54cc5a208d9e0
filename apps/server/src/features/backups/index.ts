import { findLostCommands, getProofs } from './proofs';
import { getRestore } from './restore-record';
import { askDgiiAboutRanges, reportReplay, resumeNumbering } from './resuming';
import { getBackupStatus } from './status';

export { proofsOf } from './proofs';
export { replayCommand } from './replay';

export const backupsHandlers = {
  commands: { reportReplay, askDgiiAboutRanges, resumeNumbering },
  queries: { getBackupStatus, getRestore, findLostCommands, getProofs },
};
