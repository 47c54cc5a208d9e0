import { CLOCK_TOLERANCE_MS, type Refusal, toProblem } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../db/database';
import type { Actor } from './actor';
import { contentHash } from './receipts';

/** So that frequent pulls cost no write each; it only makes the recorded time a little earlier. */
const SYNC_RECORD_INTERVAL_MS = 60_000;

/** Only an installed app can complete a command offline. A program's mark is ignored. */
export const isEnrolled = (actor: Actor): boolean => actor.device.kind !== 'program';

export async function lastSyncOf(tx: Tx, { device }: Actor): Promise<Date> {
  const sync = await tx
    .selectFrom('device_syncs')
    .select('synced_at')
    .where('device_id', '=', device.id)
    .executeTakeFirst();
  return sync?.synced_at ?? device.enrolledAt;
}

export async function isSyncRecordStale(tx: Tx, actor: Actor, now: Date): Promise<boolean> {
  return isEnrolled(actor) && now.getTime() - (await lastSyncOf(tx, actor)).getTime() > SYNC_RECORD_INTERVAL_MS;
}

export async function recordSync(tx: Tx, actor: Actor, now: Date): Promise<void> {
  await sql`
    insert into device_syncs (device_id, synced_at) values (${actor.device.id}, ${now})
    on conflict (business_id, user_id, device_id) do update set synced_at = excluded.synced_at`.execute(tx);
}

/** A device's clock is believed only between its last sync and the command's arrival. */
export const believedTime = (claimed: Date, lastSync: Date, now: Date): Date =>
  new Date(Math.min(Math.max(claimed.getTime(), lastSync.getTime()), now.getTime()));

export const clockObjections = (claimed: Date, believed: Date): Refusal[] =>
  Math.abs(claimed.getTime() - believed.getTime()) > CLOCK_TOLERANCE_MS
    ? [{ code: 'wrong_clock', claimedAt: claimed.toISOString() }]
    : [];

interface Flag {
  id: string;
  name: string;
  content: Record<string, unknown>;
  completedAt: Date;
  objections: Refusal[];
  /** The command could not be applied, so this flag is the server's only record of it. */
  parked: boolean;
}

export async function flagForReview(tx: Tx, author: Actor, flag: Flag, now: Date): Promise<void> {
  await tx
    .insertInto('review_flags')
    .values({
      command_id: flag.id,
      author_name: author.name,
      command_name: flag.name,
      problems: JSON.stringify(flag.objections.map(toProblem)),
      parked: flag.parked,
      input: flag.content,
      content_hash: contentHash(flag.name, flag.content),
      completed_at: flag.completedAt,
      flagged_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
