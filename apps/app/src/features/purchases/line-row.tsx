import { type Cents, formatMoney, ITEM_KINDS, SHOP_TAXES } from '@pos/core';
import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { suppliersText } from '@/i18n/suppliers';
import { Amount, Column, IconButton, Row, SelectField, sizes, spacing, Text, TextField, useAppTheme } from '@/ui';
import type { LineValues, PurchaseValues } from './purchase-values';
import { useIsPageWide } from './use-is-page-wide';

interface Columns {
  isTaxed: boolean;
  showsDiscount: boolean;
}

export function LineHeads({ isTaxed, showsDiscount }: Columns) {
  const [names, terms] = [useText(purchasesText), useText(termsText)];
  const { colors } = useAppTheme();
  if (!useIsPageWide()) return null;
  const heads = [
    [names.item, styles.fill],
    [names.qty, table.qty],
    [names.unitCost, table.money],
    [showsDiscount && terms.discount, table.money],
    [isTaxed && terms.itbis, table.tax],
    [names.lineAmount, table.lastHead],
  ] as const;
  return (
    <Row aria-hidden style={[table.heads, { backgroundColor: colors.surfaceVariant }]}>
      {heads.map(
        ([title, style]) =>
          title && (
            <Text key={title} variant="tableHead" style={style}>
              {title}
            </Text>
          ),
      )}
    </Row>
  );
}

interface LineRowProps extends Columns {
  control: Control<PurchaseValues>;
  /** As it was added. What is typed in it is in the form. */
  line: LineValues;
  index: number;
  amount: Cents;
  onRemove(index: number): void;
}

/** Memoised, so that typing in one line of a long invoice does not draw the others again. */
export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { control, line, index, amount, isTaxed, showsDiscount, onRemove } = props;
  const [t, names, terms] = [useText(purchaseFormText), useText(purchasesText), useText(termsText)];
  const { colors } = useAppTheme();
  const [suppliers, isTable] = [useText(suppliersText), useIsPageWide()];
  const cost = useShopState(({ products }) => (line.productId ? products.get(line.productId)?.cost : null));
  const name = line.productId ? line.description : t.lineNumber(index + 1);
  const bound = (field: keyof LineValues, title: string) =>
    ({ control, name: `lines.${index}.${field}`, label: t.of(title, name), hideLabel: true }) as const;
  const cell = (title: string, width: keyof typeof stacked, input: ReactNode): ReactNode => (
    <Column gap="xs" style={(isTable ? table : stacked)[width]}>
      {!isTable && (
        <Text aria-hidden variant="label">
          {title}
        </Text>
      )}
      {input}
    </Column>
  );

  const remarks = [
    cost && suppliers.currentCost(formatMoney(cost)),
    line.kind === 'goods' && !line.stocked && t.keepsNoStock,
  ];
  const item = line.productId ? (
    <View style={[styles.fill, styles.centred]}>
      <Text variant="strong">{line.description}</Text>
      {remarks.some(Boolean) && <Text variant="secondary">{remarks.filter(Boolean).join(' · ')}</Text>}
    </View>
  ) : (
    <Row wrap style={[styles.fill, styles.top]}>
      <View style={styles.description}>
        <TextField {...bound('description', t.lineDescription)} placeholder={t.lineDescription} maxLength={80} />
      </View>
      <View style={styles.kind}>
        <SelectField
          {...bound('kind', names.kind)}
          options={ITEM_KINDS.map((value) => ({ value, label: t.lineKinds[value] }))}
        />
      </View>
    </Row>
  );
  const taxes = SHOP_TAXES.map((value) => ({ value, label: terms.taxes[value] }));
  const inputs = (
    <>
      {cell(names.qty, 'qty', <TextField {...bound('qty', names.qty)} kind="quantity" />)}
      {cell(
        names.unitCost,
        'money',
        <TextField {...bound('unitCost', names.unitCost)} kind="quantity" placeholder="0.00" />,
      )}
      {showsDiscount &&
        cell(
          terms.discount,
          'money',
          <TextField {...bound('discount', terms.discount)} kind="quantity" placeholder="0.00" />,
        )}
      {isTaxed && cell(terms.itbis, 'tax', <SelectField {...bound('tax', terms.itbis)} options={taxes} />)}
    </>
  );
  const total = <Amount variant="strong">{formatMoney(amount)}</Amount>;
  const removal = (
    <IconButton icon="close" color="onSurfaceVariant" label={t.removeLine(name)} onPress={() => onRemove(index)} />
  );
  const rule = [styles.line, { borderColor: colors.outlineVariant }];
  return isTable ? (
    <Row role="listitem" style={[rule, styles.top, table.line]}>
      {item}
      {inputs}
      <View style={[table.amount, styles.centred]}>{total}</View>
      {removal}
    </Row>
  ) : (
    <Column role="listitem" gap="sm" style={rule}>
      <Row style={styles.top}>
        {item}
        {removal}
      </Row>
      <Row wrap style={styles.top}>
        {inputs}
      </Row>
      {total}
    </Column>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { alignItems: 'flex-start' },
  centred: { minHeight: sizes.target, justifyContent: 'center' },
  line: { paddingVertical: spacing.sm, borderBottomWidth: sizes.rule },
  description: { flexGrow: 100, flexBasis: 150 },
  kind: { flexGrow: 1, flexBasis: 120 },
});

const AMOUNT_WIDTH = 124;
const table = StyleSheet.create({
  heads: { paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  line: { paddingLeft: spacing.sm },
  qty: { width: 92 },
  money: { width: 116 },
  tax: { width: 112 },
  amount: { width: AMOUNT_WIDTH },
  lastHead: { width: AMOUNT_WIDTH, marginRight: sizes.target + spacing.sm, textAlign: 'right' },
});

const stacked = StyleSheet.create({
  qty: { flexGrow: 1, flexBasis: 68 },
  money: { flexGrow: 2, flexBasis: 96 },
  tax: { flexGrow: 1, flexBasis: 108 },
});
