import { formatMoney, type MonthStanding, queries } from '@pos/core';
import { router } from 'expo-router';
import { useCan } from '@/data';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { findingsText } from '@/i18n/findings';
import { Notice } from '@/ui';
import { showEntries } from './entry-list';
import { monthName } from './months';
import { useReading } from './use-reading';

/** Why a closed month is flagged, if it is. */
export function FlagNotices({ standing: { findings, itbis, previousCreditNow } }: { standing: MonthStanding }) {
  const [t, { changedSinceClosing }] = [useText(filingsText), useText(findingsText)];
  const onPress = (): void => showEntries('changedSinceClosing', itbis, changedSinceClosing.title);
  return (
    <>
      {findings.some(({ name }) => name === 'changedSinceClosing') && (
        <Notice tone="error" message={t.flaggedHelp} action={{ label: t.see, onPress }} />
      )}
      {previousCreditNow !== null && (
        <Notice
          tone="error"
          message={t.creditChanged(formatMoney(itbis.previousCredit), formatMoney(previousCreditNow))}
        />
      )}
    </>
  );
}

/** For Home, since nobody goes back to look at a month that they have closed. */
export function FlaggedMonths() {
  const t = useText(filingsText);
  const { data } = useReading(queries.listFlaggedMonths, useCan('reports.read') ? {} : null);
  return data?.months.map((month) => (
    <Notice
      key={month}
      tone="error"
      message={t.monthFlagged(monthName(month))}
      action={{ label: t.seeMonth, onPress: () => router.push({ pathname: '/taxes', params: { month } }) }}
    />
  ));
}
