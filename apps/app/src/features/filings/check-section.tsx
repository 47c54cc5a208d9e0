import { groupThousands, type MonthStanding, type Severity } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { findingsText } from '@/i18n/findings';
import {
  Amount,
  Column,
  Icon,
  IconButton,
  Notice,
  Section,
  StatusChip,
  sizes,
  spacing,
  Text,
  type Tone,
  Touchable,
  useAppTheme,
} from '@/ui';
import { showEntries } from './entry-list';
import { isClosed, unresolvedIn } from './months';

const TONES: Record<Severity, Tone> = { refused: 'error', pending: 'warning', doubtful: 'info' };

interface CheckProps {
  standing: MonthStanding;
  isChecking: boolean;
  onCheck(): void;
}

export function CheckSection({ standing, isChecking, onCheck }: CheckProps) {
  const [t, words] = [useText(filingsText), useText(findingsText)];
  const { colors } = useAppTheme();
  return (
    <Section
      title={isClosed(standing) ? t.checkKept : t.check}
      padded={false}
      action={<IconButton icon="refresh" label={t.checkAgain} disabled={isChecking} onPress={onCheck} />}
    >
      {unresolvedIn(standing) === 0 && (
        <View style={styles.padded}>
          <Notice tone="success" message={t.clean} />
        </View>
      )}
      <View style={styles.rows}>
        {standing.findings.map(({ name, severity, count }) => (
          <Touchable
            key={name}
            style={[styles.finding, { borderColor: colors.outlineVariant }]}
            onPress={() => showEntries(name, standing.itbis, words[name].title)}
          >
            <Column gap="xs" style={styles.fill}>
              <StatusChip tone={TONES[severity]} label={t.severities[severity]} />
              <Text variant="strong">{words[name].title}</Text>
              <Text variant="secondary">{words[name].help}</Text>
            </Column>
            <Amount variant="heading">{groupThousands(String(count))}</Amount>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: spacing.lg },
  rows: { marginBottom: -sizes.rule },
  finding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.rule,
  },
});
