import { type FiscalOverview, STANDINGS, type Standing } from '@pos/core';
import { sql } from 'kysely';
import type { QueryHandler } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { PRODUCTION } from '../fiscal';
import { IS_DROPPED } from '../purchases';

/** A reissued e-CF is younger than its sale, so the oldest is sought among this many of the oldest sales. */
const OLDEST_CANDIDATES = 50;

/** It reads only the documents that are not yet valid, so it costs the same after ten years of sales. */
export const getFiscalOverview: QueryHandler<'getFiscalOverview'> = async (_input, { tx, actor }) => {
  const { rows } = await sql<{ counts: Partial<Record<Standing, number>> | null; oldest: Date | null }>`
    with unsettled as materialized (
      select id, issued_at, paper_ncf, case when undelivered then 'undelivered' else fiscal_status end as standing
      from documents where environment = ${PRODUCTION} and fiscal_status in ('queued', 'sent', 'rejected')
        and not ${IS_DROPPED}
    )
    select (
      select json_object_agg(standing, count) from (
        select standing, count(*) from unsettled group by standing
        union all select status, sum(count) from fiscal_tallies group by status
      ) as counts
    ) as counts, (
      select min(coalesce((
        select signed_at from ecfs
        where document_id = waiting.id and ending is null and (issuer is not null or paper_ncf is not null)
      ), issued_at))
      from (
        select * from unsettled where standing in ('queued', 'undelivered')
        order by issued_at limit ${sql.lit(OLDEST_CANDIDATES)}
      ) as waiting
    ) as oldest`.execute(tx);
  const counts = STANDINGS.map((standing) => [standing, rows[0]?.counts?.[standing] ?? 0]);
  return {
    counts: Object.fromEntries(counts) as FiscalOverview['counts'],
    oldestWaitingSince: rows[0]?.oldest?.toISOString() ?? null,
    dgiiUnreachable: (await loadBusiness(tx, actor.businessId)).dgii_unreachable,
  };
};
