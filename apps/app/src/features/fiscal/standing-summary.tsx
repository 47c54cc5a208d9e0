import { DELIVERY_HOURS, type FiscalOverview, groupThousands, STANDINGS, type Standing } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import {
  Amount,
  type ColorName,
  Notice,
  Row,
  Section,
  sizes,
  spacing,
  Text,
  Touchable,
  useAppTheme,
  useIsRoomy,
} from '@/ui';
import { useOldestWait } from './dgii-notices';

const ALARMS: Partial<Record<Standing, ColorName>> = { rejected: 'error', undelivered: 'warning' };
const WAIT_INKS = { in_time: 'primary', near: 'warning', past: 'error' } as const;

interface CountsProps {
  counts: FiscalOverview['counts'];
  chosen: Standing | null;
  onChoose(standing: Standing | null): void;
}

/** Each count filters the list; pressed again, it shows everything. */
export function StandingCounts({ counts, chosen, onChoose }: CountsProps) {
  const t = useText(fiscalText);
  const { colors } = useAppTheme();
  const isRoomy = useIsRoomy();
  return (
    <View style={styles.grid}>
      {STANDINGS.map((standing) => {
        const isChosen = standing === chosen;
        const count = groupThousands(String(counts[standing]));
        const look = {
          backgroundColor: isChosen ? colors.primaryContainer : colors.surface,
          borderColor: isChosen ? colors.primary : colors.outlineVariant,
        };
        return (
          <View key={standing} style={[styles.cell, { width: isRoomy ? '16.666%' : '33.333%' }]}>
            <Touchable
              role="checkbox"
              aria-checked={isChosen}
              aria-label={`${t.standings[standing]}: ${count}`}
              onPress={() => onChoose(isChosen ? null : standing)}
              style={[styles.tile, look, isRoomy && styles.roomy]}
            >
              <Row>
                <Amount
                  variant={isRoomy ? 'title' : 'heading'}
                  color={counts[standing] > 0 ? ALARMS[standing] : 'onSurfaceVariant'}
                >
                  {count}
                </Amount>
              </Row>
              <Text variant="secondary">{t.standings[standing]}</Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function OldestWait({ overview: { oldestWaitingSince, dgiiUnreachable } }: { overview: FiscalOverview }) {
  const t = useText(fiscalText);
  const { colors } = useAppTheme();
  const wait = useOldestWait(oldestWaitingSince);
  // A sale that is on its way is no news.
  if (!wait || (wait.minutes === 0 && !dgiiUnreachable)) return null;
  const share = Math.min(1, wait.minutes / (DELIVERY_HOURS * 60));
  const ink = WAIT_INKS[wait.state];
  const words = t.waited(t.duration(wait.minutes));
  return (
    <Section gap="sm">
      <Text variant="strong" color={wait.state === 'in_time' ? undefined : ink}>
        {words}
      </Text>
      <View role="progressbar" aria-label={words} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.track, styles.elapsed, { width: `${share * 100}%`, backgroundColor: colors[ink] }]} />
      </View>
      {dgiiUnreachable && <Text variant="secondary">{t.unreachable}</Text>}
      {wait.state === 'past' && <Notice tone="error" message={t.pastDeadline} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { flexGrow: 1, padding: spacing.sm, borderWidth: sizes.rule, borderRadius: sizes.radius },
  roomy: { paddingLeft: spacing.md, paddingRight: 0, paddingVertical: spacing.md },
  track: { height: spacing.sm, borderRadius: sizes.radius },
  elapsed: { minWidth: spacing.sm },
});
