import { AGES, type Age, type Ageing, formatMoney, groupThousands, type PartyKind, toCents } from '@pos/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Amount, type ColorName, Column, Row, Section, StatusChip, spacing, Text, useIsRoomy, useIsWide } from '@/ui';

const INKS: Record<Age, ColorName> = {
  current: 'onSurface',
  to30: 'warning',
  to60: 'warning',
  to90: 'error',
  over90: 'error',
};

/** `inTable` leaves out the currency and is smaller, so that seven columns fit a small laptop. */
export function AgeAmount({ ageing, age, inTable }: { ageing: Ageing; age: Age | 'credit'; inTable?: boolean }) {
  if (toCents(ageing[age]) === 0) return <Amount color="onSurfaceVariant">–</Amount>;
  return (
    <Amount variant={inTable ? 'secondary' : 'body'} color={age === 'credit' ? 'success' : INKS[age]}>
      {(inTable ? groupThousands : formatMoney)(ageing[age])}
    </Amount>
  );
}

export function OverdueChip({ ageing }: { ageing: Ageing }) {
  const t = useText(accountsText);
  if (toCents(ageing.overdue) === 0) return null;
  return <StatusChip tone="warning" icon="clock-alert-outline" label={t.overdue(formatMoney(ageing.overdue))} />;
}

export function Balance({ ageing, kind }: { ageing: Ageing; kind: PartyKind }) {
  const t = useText(accountsText);
  const cents = toCents(ageing.balance);
  return (
    <View accessible>
      <Text variant="tableHead">{cents < 0 ? t.inFavour[kind] : t.owed[kind]}</Text>
      <Amount variant={useIsWide() ? 'display' : 'title'} align="left" color={cents < 0 ? 'success' : 'onSurface'}>
        {formatMoney(Math.abs(cents))}
      </Amount>
    </View>
  );
}

/** The balance and its ages. Only a computer also shows the ages that hold nothing. */
export function AgeingSummary({ ageing, kind, children }: { ageing: Ageing; kind: PartyKind; children?: ReactNode }) {
  const t = useText(accountsText);
  const [isRoomy, isWide] = [useIsRoomy(), useIsWide()];
  const names = { ...t.ages, credit: t.credit };
  const ages = [...AGES, 'credit' as const].filter((age) => isWide || toCents(ageing[age]) !== 0);
  return (
    <Section gap="md">
      <Column gap="sm" style={isRoomy && styles.sideBySide}>
        <Balance ageing={ageing} kind={kind} />
        {ages.length > 0 && (
          <Row wrap gap={isRoomy ? 'xl' : 'lg'} style={styles.ages}>
            {ages.map((age) => (
              <View key={age} accessible style={{ alignItems: isRoomy ? 'flex-end' : 'flex-start' }}>
                <Text variant="tableHead">{names[age]}</Text>
                <AgeAmount ageing={ageing} age={age} />
              </View>
            ))}
          </Row>
        )}
      </Column>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xl },
  ages: { flexShrink: 1, rowGap: spacing.sm },
});
