import { DENOMINATIONS, formatMoney, fromCents, groupThousands, sumOf } from '@pos/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { Amount, IconButton, Row, Sheet, Text, TextInput } from '@/ui';

/** Opens a count by notes and coins, whose total goes into a cash field. The count is kept, to be corrected. */
export function DenominationCount({ onCounted }: { onCounted(amount: string): void }) {
  const t = useText(shiftsText);
  const [isOpen, setIsOpen] = useState(false);
  const [counts, setCounts] = useState<Record<number, string>>({});
  const rows = [
    ...DENOMINATIONS.notes.map((pesos) => ({ pesos, label: t.note(groupThousands(String(pesos))) })),
    ...DENOMINATIONS.coins.map((pesos) => ({ pesos, label: t.coin(String(pesos)) })),
  ].map((row) => ({ ...row, cents: row.pesos * 100 * Number(counts[row.pesos] ?? 0) }));
  const total = sumOf(rows, ({ cents }) => cents);
  function finish(): void {
    onCounted(fromCents(total));
    setIsOpen(false);
  }
  return (
    <>
      <IconButton
        icon="calculator-variant-outline"
        color="primary"
        label={t.countByDenomination}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t.countByDenomination}
        onClose={() => setIsOpen(false)}
        primaryAction={{ label: t.useCount(formatMoney(total)), onPress: finish }}
      >
        <View style={styles.rows}>
          {rows.map(({ pesos, label, cents }) => (
            <Row key={pesos} gap="md">
              <Text style={styles.fill}>{label}</Text>
              <View style={styles.count}>
                <TextInput
                  hideLabel
                  kind="digits"
                  maxLength={5}
                  placeholder="0"
                  label={label}
                  value={counts[pesos] ?? ''}
                  onChange={(text) => setCounts({ ...counts, [pesos]: text.replace(/\D/g, '') })}
                />
              </View>
              <Amount color={cents ? 'onSurface' : 'onSurfaceVariant'} style={styles.sum}>
                {formatMoney(cents)}
              </Amount>
            </Row>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 4 }, fill: { flex: 1 }, count: { width: 80 }, sum: { minWidth: 108 } });
