import { DAY_MS } from '../calendar';
import type { BackupStatus, Restore, RestoredRange } from './schemas';

/** Room for what a silent till signed and DGII never got. */
export const SAFETY_MARGIN = 100;
const OVERDUE_MS = 2 * DAY_MS;

/** Right after the highest known number if everyone has answered, and otherwise well clear of it. */
export function suggestedNext(range: RestoredRange, { devices }: Pick<Restore, 'devices'>): number {
  const isCertain = range.dgiiAsked && devices.every(({ hasReplayed }) => hasReplayed);
  return Math.min(range.lowestNext + (isCertain ? 0 : SAFETY_MARGIN), range.end + 1);
}

export const isBackupOverdue = ({ last }: BackupStatus, now: Date): boolean =>
  !last || now.getTime() - Date.parse(last.madeAt) > OVERDUE_MS;
