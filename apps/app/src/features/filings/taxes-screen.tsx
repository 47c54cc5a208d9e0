import { queries } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, useWorkplace } from '@/data';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { shellText } from '@/i18n/shell';
import { LoadingState, Notice, Row, Screen, Tabs, ToolButton, useIsRoomy, useIsWide } from '@/ui';
import { useAccountedBusinesses } from './businesses-screen';
import { CloseSheet } from './closing';
import { PurchasesTab, SalesTab } from './file-tabs';
import { FlagNotices } from './flags';
import { ItbisTab } from './itbis-tab';
import { MonthTab } from './month-tab';
import { isClosed, MonthChip, MonthStepper, unresolvedIn, useMonth } from './months';
import { useReading } from './use-reading';
import { VoidedTab } from './voided-tab';

const TABS = ['month', '606', '607', '608', 'itbis'] as const;

function BusinessesButton({ month }: { month: string }) {
  const t = useText(filingsText);
  const onPress = (): void => router.push({ pathname: '/taxes/businesses', params: { month } });
  return <ToolButton icon="domain" label={t.businesses} onPress={onPress} />;
}

export function TaxesScreen() {
  const [t, { places }, isWide] = [useText(filingsText), useText(shellText), useIsWide()];
  const [month, isRoomy] = [useMonth(), useIsRoomy()];
  const { membership } = useWorkplace();
  const hasSeveral = useAccountedBusinesses().length > 1;
  const linked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = TABS.find((known) => known === linked) ?? 'month';
  const [isClosing, setIsClosing] = useState(false);
  const { data: standing, error, mutate, isValidating } = useReading(queries.getMonthStanding, { month });
  const refresh = (): Promise<unknown> => mutate();
  const show = (next: string): void => router.setParams({ tab: next });
  const mayClose = standing?.status === 'open' && (isWide || tab === 'month');
  const unresolved = standing && tab !== 'month' && !isClosed(standing) ? unresolvedIn(standing) : 0;
  const toCheck = { label: t.seeCheck, onPress: () => show('month') };
  return (
    <Screen
      title={places.taxes}
      subtitle={[standing && !isRoomy && t.statuses[standing.status], hasSeveral && membership.name]
        .filter(Boolean)
        .join(' · ')}
      back="/"
      actions={hasSeveral && <BusinessesButton month={month} />}
      primaryAction={mayClose ? { label: t.close, icon: 'lock-outline', onPress: () => setIsClosing(true) } : undefined}
      toolbar={
        <>
          <Row gap="lg">
            <MonthStepper month={month} />
            {standing && isRoomy && <MonthChip status={standing.status} />}
          </Row>
          <Tabs
            label={places.taxes}
            options={TABS.map((value) => ({ value, label: t.tabs[value] }))}
            value={tab}
            onChange={show}
          />
        </>
      }
    >
      {error ? <Pending error={error} onRetry={refresh} /> : !standing && <LoadingState label={t.reading} />}
      {unresolved > 0 && <Notice tone="warning" message={t.unresolved(unresolved)} action={toCheck} />}
      {standing && <FlagNotices standing={standing} />}
      {standing && tab === 'month' && <MonthTab standing={standing} isChecking={isValidating} onChanged={refresh} />}
      {standing && tab === '606' && <PurchasesTab standing={standing} />}
      {standing && tab === '607' && <SalesTab standing={standing} />}
      {standing && tab === '608' && <VoidedTab standing={standing} onChanged={refresh} />}
      {standing && tab === 'itbis' && <ItbisTab standing={standing} onChanged={refresh} />}
      {standing && isClosing && (
        <CloseSheet standing={standing} onChanged={refresh} onClose={() => setIsClosing(false)} />
      )}
    </Screen>
  );
}
