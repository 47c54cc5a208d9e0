import { type Day, dayOf, monthOf, Refused } from '@pos/core';
import { sql } from 'kysely';
import type { CommandContext } from '../../requests/handlers';

// Apart from `filings`, which reads the features that need this.

/** For any change that is dated on these days. Only a month that has ended can be closed. */
export async function refuseClosedMonths({ tx, at }: CommandContext, days: readonly Day[]): Promise<void> {
  const months = days.map((day) => monthOf(day)).filter((month) => month < monthOf(dayOf(at)));
  if (months.length === 0) return;
  const { rows } = await sql<{ month: string }>`
    select month from month_closings where month = any(${months}::text[]) and reopened is null order by month`.execute(
    tx,
  );
  if (rows[0]) throw new Refused({ code: 'month_closed', month: rows[0].month });
}
