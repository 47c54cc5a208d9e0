import { type Document, formatMoney, fromHundredths, qtyLeft, toHundredths } from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { Amount, Button, CellInput, Row, Section, sizes, spacing, Text, useAppTheme } from '@/ui';
import type { Quantities, ReadReturn } from './read-return';

interface ReturnedLinesProps {
  invoice: Document;
  quantities: Quantities;
  read: ReadReturn;
  onChange(quantities: Quantities): void;
}

export function ReturnedLines({ invoice, quantities, read, onChange }: ReturnedLinesProps) {
  const t = useText(returnsText);
  const { colors } = useAppTheme();
  const totals = new Map(read.lines.map(({ lineId }, index) => [lineId, read.priced.lines[index]?.total]));
  const returnAll = (): void =>
    onChange(Object.fromEntries(invoice.lines.map((line) => [line.id, fromHundredths(qtyLeft(line))])));
  return (
    <Section
      padded={false}
      title={t.lines}
      action={
        <Button variant="text" label={t.everything} accessibilityLabel={t.returnEverything} onPress={returnAll} />
      }
    >
      {invoice.lines.map((line) => {
        const [error, total] = [read.errors.get(line.id), totals.get(line.id)];
        const facts = [
          t.sold(line.qty, formatMoney(line.unitPrice)),
          toHundredths(line.taken) > 0 && t.returned(line.taken),
        ];
        return (
          <View key={line.id} style={[styles.line, { borderColor: colors.outlineVariant }]}>
            <Row gap="md">
              <View style={styles.fill}>
                <Text variant="strong">{line.description}</Text>
                <Row justify="space-between">
                  <Text variant="secondary" style={styles.fill}>
                    {facts.filter(Boolean).join(' · ')}
                  </Text>
                  {total && <Amount variant="strong">{formatMoney(total)}</Amount>}
                </Row>
              </View>
              <View style={styles.qty}>
                {(qtyLeft(line) > 0 || error) && (
                  <CellInput
                    numeric
                    placeholder="0"
                    label={t.qtyOf(line.description)}
                    value={quantities[line.id] ?? ''}
                    error={error}
                    onChange={(qty) => onChange({ ...quantities, [line.id]: qty })}
                  />
                )}
              </View>
            </Row>
            {error && (
              <Text variant="secondary" role="alert" color="error">
                {error}
              </Text>
            )}
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs, borderBottomWidth: sizes.rule },
  qty: { width: 80 },
});
