import { can, formatTaxId, groupThousands, type MonthStanding, queries, type Session } from '@pos/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { api, chooseBusiness, useWorkplace } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { DataList, LoadingState, Row, Screen, StatusChip } from '@/ui';
import { isNilMonth, outcomeOf } from './month-tab';
import { MonthChip, MonthStepper, unresolvedIn, useMonth } from './months';

type Business = Session['businesses'][number];
type Standings = Partial<Record<string, MonthStanding | 'failed'>>;

const AT_ONCE = 3;
const WAIT_MS = 5 * 60_000;

export const useAccountedBusinesses = (): Business[] =>
  useWorkplace().session.businesses.filter(({ role }) => can(role, 'reports.read'));

/** A few at a time, each shown as it comes. */
function useStandings(businesses: Business[], month: string): Standings {
  const userId = useWorkplace().session.user.id;
  const [standings, setStandings] = useState<Standings>({});
  const ids = businesses.map(({ id }) => id).join();
  useEffect(() => {
    const waiting = ids.split(',');
    let isWanted = true;
    async function work(): Promise<void> {
      for (let businessId = waiting.shift(); businessId && isWanted; businessId = waiting.shift()) {
        const asked = api.call(queries.getMonthStanding, { month }, { businessId, userId, timeoutMs: WAIT_MS });
        const answer: Standings = { [businessId]: await asked.catch(() => 'failed' as const) };
        if (isWanted) setStandings((known) => ({ ...known, ...answer }));
      }
    }
    setStandings({});
    for (let worker = 0; worker < AT_ONCE; worker++) void work();
    return () => {
      isWanted = false;
    };
  }, [ids, month, userId]);
  return standings;
}

export function BusinessesScreen() {
  const [t, terms, common] = [useText(filingsText), useText(termsText), useText(commonText)];
  const [month, businesses] = [useMonth(), useAccountedBusinesses()];
  const standings = useStandings(businesses, month);
  const ifRead =
    <Shown,>(show: (standing: MonthStanding) => Shown) =>
    ({ id }: Business): Shown | undefined => {
      const standing = standings[id];
      return typeof standing === 'object' ? show(standing) : undefined;
    };
  const status = (business: Business) =>
    ifRead(({ status }) => <MonthChip status={status} />)(business) ??
    (standings[business.id] ? <StatusChip tone="error" label={t.failed} /> : common.loading);
  const check = ifRead((standing) => {
    const count = unresolvedIn(standing);
    return count > 0 ? t.toResolve(count) : isNilMonth(standing) ? t.nil : t.ready;
  });
  const outcome = ifRead((standing) => Object.values(outcomeOf(standing)).join(' '));
  const records = (format: '606' | '607') => ({
    title: format,
    width: 60,
    numeric: true,
    cell: ifRead((standing) => groupThousands(String(standing.records[format]))),
  });
  function open({ id }: Business): void {
    router.dismissTo({ pathname: '/taxes', params: { month, tab: 'month' } });
    chooseBusiness(id);
  }
  return (
    <Screen
      title={t.businesses}
      back="/taxes"
      toolbar={
        <Row>
          <MonthStepper month={month} />
        </Row>
      }
    >
      <DataList<Business>
        scroll={false}
        label={t.businesses}
        items={businesses}
        keyOf={({ id }) => id}
        onPress={open}
        columns={[
          { title: t.business, flex: 2, cell: ({ name }) => name },
          { title: 'RNC', width: 120, cell: ifRead(({ taxId }) => formatTaxId(taxId)) },
          { title: terms.status, width: 170, cell: status },
          { title: t.checkKept, cell: check },
          records('606'),
          records('607'),
          { title: terms.itbis, flex: 1.5, numeric: true, cell: outcome },
        ]}
        row={(business) => ({
          title: business.name,
          subtitle: [check(business), outcome(business)].filter(Boolean).join('\n'),
          trailing: status(business),
        })}
        empty={<LoadingState />}
      />
    </Screen>
  );
}
