import { router, useLocalSearchParams } from 'expo-router';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { shellText } from '@/i18n/shell';
import { Screen, Tabs } from '@/ui';
import { FiscalBanner } from '../settings';
import { ArchiveTab } from './archive-tab';
import { StandingsTab } from './standings-tab';
import { VoidingsTab } from './voidings-tab';

const TABS = ['documents', 'voidings', 'archive'] as const;

export function DgiiScreen() {
  const [t, { places }] = [useText(fiscalText), useText(shellText)];
  const linked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = TABS.find((known) => known === linked) ?? 'documents';
  const options = TABS.map((value) => ({ value, label: t.tabs[value] }));
  return (
    <Screen
      title={places.fiscal}
      back="/"
      toolbar={
        <Tabs
          label={places.fiscal}
          options={options}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      }
    >
      {tab === 'documents' && <FiscalBanner />}
      {tab === 'documents' && <StandingsTab />}
      {tab === 'voidings' && <VoidingsTab />}
      {tab === 'archive' && <ArchiveTab />}
    </Screen>
  );
}
