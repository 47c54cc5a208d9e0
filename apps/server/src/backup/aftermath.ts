import { DAY_MS } from '@pos/core';
import type { Run } from '../db/engine';

/** What a series is taken to use at most in a day, unless the shop's own history shows more. */
const NUMBERS_PER_DAY = 100;

/** What the backup shows as still to come may have happened since. */
const DOUBT_THE_PAST = `
  delete from sessions;
  delete from sign_in_codes;
  delete from outbox_leases;
  update outbox set maybe_sent = true;
  update voidings set tries = tries + 1 where status = 'pending';
  update emails set status = 'failed' where status = 'queued';
  update test_sets set status = 'paused' where status = 'sending';
  update documents set number_spent = true where fiscal_status = 'rejected' and not number_spent;
  update businesses set numbering_held = true`;

/** A restore that was never confirmed has left the same doubts as before, from its own backup on. */
const FORGET_CONFIRMED_RESTORES = `
  delete from restored_ranges where business_id in (select business_id from restores where confirmed_at is not null);
  delete from restores where confirmed_at is not null;
  update restored_ranges set dgii_asked = false;
  insert into restored_ranges (business_id, sequence_id, first_unknown)
  select business_id, id, next_number from sequences where environment = 'ecf' and next_number <= end_number
  on conflict do nothing`;

/** Installed apps that had synced, or been signed in on, in the month before the backup. */
const EXPECT_TILLS = `
  insert into restored_devices (business_id, device_id, name, person_name)
  select distinct on (business_id, device_id) business_id, device_id, d.name, u.name
  from (
    select business_id, user_id, device_id, synced_at as seen_at from device_syncs
    union all select business_id, user_id, device_id, created_at from sessions join memberships using (user_id)
    where status = 'active' and role <> 'accountant'
  ) as seen join devices d on d.user_id = seen.user_id and d.id = device_id join users u on u.id = seen.user_id
  where kind <> 'program' and seen_at > $1::timestamptz - interval '30 days'
  order by business_id, device_id, seen_at desc`;

/** The shop's own numbers (of invoices, quotes, receipts) skip those that it may have given since the backup. */
const SKIP_NUMBERS = `
  update business_counters c set unused_series_at = unused_series_at + $2::bigint * ${NUMBERS_PER_DAY}, last_numbers = coalesce((
    select jsonb_object_agg(series, last::bigint + $2::bigint * greatest(${NUMBERS_PER_DAY}, 2 * (
      select count(*) from documents where business_id = c.business_id and type = series and day > $1::date - 90
      group by day order by 1 desc limit 1)))
    from jsonb_each_text(last_numbers) as numbers (series, last)), '{}')`;

/** Makes restored data safe to run on: nothing that happened after the backup can now happen a second time. */
export async function startNewHistory(
  run: Run,
  backup: { madeAt: string; sizeBytes: number },
  now: Date,
): Promise<void> {
  const { madeAt, sizeBytes } = backup;
  const days = Math.max(1, Math.ceil((now.getTime() - Date.parse(madeAt)) / DAY_MS));
  await run('delete from restored_devices', null);
  await run(EXPECT_TILLS, [madeAt]);
  // Every device pulls afresh in a new history, so any version above none will do for the rows changed here.
  await run(`select set_config('app.version', '1', true); ${DOUBT_THE_PAST}; ${FORGET_CONFIRMED_RESTORES}`, null);
  await run('update installation set history_id = gen_random_uuid(), restored_at = $1', [now.toISOString()]);
  await run(
    `insert into restores (business_id, backup_at, restored_at) select id, $1, $2 from businesses
     on conflict (business_id) do update set restored_at = excluded.restored_at`,
    [madeAt, now.toISOString()],
  );
  // Devices replay in the order of versions, so this history's must come after all of the lost one's.
  await run('update business_counters set version = greatest(version, $1)', [String(now.getTime())]);
  await run(SKIP_NUMBERS, [madeAt.slice(0, 10), String(days)]);
  await run('insert into backup_runs (started_at, size_bytes) values ($1, $2)', [madeAt, String(sizeBytes)]);
}
