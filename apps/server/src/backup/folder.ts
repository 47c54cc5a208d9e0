import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Only `daily` ones are ever deleted. */
type Occasion = 'daily' | 'manual' | 'before-upgrade';

export const backupFolder = (dataDir: string): string => join(dataDir, 'backups');

/** Names of one occasion sort by time, which is UTC. */
export const backupName = (occasion: Occasion, at: Date): string =>
  `${occasion}-${at.toISOString().slice(0, 19).replaceAll(':', '')}Z.backup.gz`;

export function removeFiles(folder: string, choose: (sortedNames: string[]) => string[]): void {
  try {
    for (const name of choose(readdirSync(folder).sort())) rmSync(join(folder, name), { force: true });
  } catch {
    // A folder that cannot be used fails the backup itself, which is on record.
  }
}
