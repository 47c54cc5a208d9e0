import { formatMoney, fromHundredths } from '@pos/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '@/data';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Amount, IconButton, Row, sizes, spacing, Text, Touchable, useAppTheme } from '@/ui';
import type { BillLine } from './bill';
import { byQuantity } from './cart';
import { useKeepsLastLine } from './cart-store';
import { useRemovals } from './use-removals';

/** Its figures are props of their own, so that a tap draws only the line that it changed. */
const Line = memo(function Line({ onEdit, ...billed }: BillLine & { onEdit(key: number): void }) {
  const t = useText(tillText);
  const { units } = useText(termsText);
  const { colors } = useAppTheme();
  const [{ setMeasure, removeLine }, { allowNegativeStock }] = [useRemovals(), useBusiness()];
  const { product, qty, unitPrice, discount, value, shortOf } = billed;
  const setQuantity = (next: number): void => setMeasure(billed, byQuantity(next));
  const isLast = qty <= 100;
  const mustStay = useKeepsLastLine();
  return (
    <Row role="listitem" gap="xs" style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <Touchable aria-label={t.editLine(product.name)} onPress={() => onEdit(billed.line.key)} style={styles.words}>
        <Row style={styles.top}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {product.name}
          </Text>
          <Amount variant="strong">{formatMoney(value)}</Amount>
        </Row>
        <Text variant="secondary">
          {product.unit === 'unit'
            ? formatMoney(unitPrice)
            : `${formatMoney(unitPrice)} / ${units[product.unit].toLowerCase()}`}
        </Text>
        {discount > 0 && (
          <Text variant="secondary" color="success">
            {t.lineDiscount(formatMoney(discount))}
          </Text>
        )}
        {shortOf !== undefined && allowNegativeStock && (
          <Text variant="secondary" color="warning">
            {t.shortStock(shortOf)}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={isLast ? 'trash-can-outline' : 'minus'}
        label={t.less(product.name)}
        disabled={isLast && mustStay}
        onPress={() => (isLast ? removeLine(billed) : setQuantity(qty - 100))}
      />
      <Amount variant="heading" align="center" style={styles.qty}>
        {fromHundredths(qty)}
      </Amount>
      <IconButton icon="plus" label={t.more(product.name)} onPress={() => setQuantity(qty + 100)} />
    </Row>
  );
});

export function CartLines({ lines, onEdit }: { lines: BillLine[]; onEdit(key: number): void }) {
  return (
    <View role="list" aria-label={useText(tillText).cart}>
      {lines.map((billed) => (
        <Line key={billed.line.key} {...billed} onEdit={onEdit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderBottomWidth: sizes.rule, paddingRight: spacing.xs },
  words: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  top: { alignItems: 'flex-start' },
  name: { flex: 1 },
  qty: { minWidth: 24 },
});
