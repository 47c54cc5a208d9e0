import { type ImportKind, queries } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import useSWR from 'swr';
import { useCall } from '@/data';
import { useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { Amount, Section, sizes, spacing } from '@/ui';

const POLLING = { refreshInterval: 700, dedupingInterval: 0 };

export function Progress({ kind, total }: { kind: ImportKind; total: number }) {
  const t = useText(spreadsheetsText);
  const call = useCall();
  const { data } = useSWR(['importProgress', kind], () => call(queries.getImportProgress, { kind }), POLLING);
  // A finished count is that of the import before, since this one would have answered.
  const done = data && data.done < data.total ? data.done : 0;
  return (
    <Section title={t.saving} description={t.keepSelling}>
      <View style={styles.bar}>
        <ProgressBar aria-label={t.saving} progress={done / total} style={styles.bar} />
      </View>
      <Amount align="left">{t.progress(done, total)}</Amount>
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: sizes.radius } });
