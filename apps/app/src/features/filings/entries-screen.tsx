import { FINDING_NAMES, formatDay, queries } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { NotFound } from '@/data';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { findingsText } from '@/i18n/findings';
import { Notice, Screen } from '@/ui';
import { EntryList } from './entry-list';

export function EntriesScreen() {
  const [t, findings] = [useText(filingsText), useText(findingsText)];
  const { title = t.columns.count, of, from, to } = useLocalSearchParams<Record<string, string>>();
  const input = queries.listFilingEntries.input.safeParse({ of, from, to }).data;
  if (!input) return <NotFound />;
  const finding = FINDING_NAMES.find((name) => name === of);
  return (
    <Screen title={title} subtitle={`${formatDay(input.from)} – ${formatDay(input.to)}`} back="/taxes">
      {finding && <Notice tone="info" message={findings[finding].help} />}
      <EntryList of={input.of} from={input.from} to={input.to} label={title} />
    </Screen>
  );
}
