import type { DgiiHosts } from '@pos/dgii';
import type { Database } from './db/database';
import type { DgiiClient } from './dgii';
import type { Mailer } from './features/mail';
import type { SecretKey } from './store/secret-key';

/** What handlers are given, so that tests and the demo can supply their own clock and DGII. */
export interface Services {
  db: Database;
  key: SecretKey;
  now(): Date;
  dgii: DgiiClient;
  dgiiHosts: DgiiHosts;
  mailer: Mailer;
  /** The hosts are the simulator's. */
  simulated: boolean;
  /** The origin at which customers reach the server, if the operator has said. */
  publicUrl: string | null;
  /** Names this store's line of versions. Devices with another one start their cache afresh. */
  historyId: string;
  /** The history's id, if it began with a restore. Devices then replay what they kept. */
  restoreId: string | undefined;
  /** Seals the proofs that devices keep. */
  proofKey: string;
  /** Null if the server makes no backups by itself. */
  dailyBackupsKept: number | null;
  logError(error: unknown, during: string): void;
}
