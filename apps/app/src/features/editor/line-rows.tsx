import { formatMoney, SHOP_TAXES, type Tax } from '@pos/core';
import { type ComponentProps, memo } from 'react';
import { type TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import {
  Amount,
  CellInput,
  IconButton,
  type Option,
  Row,
  SelectInput,
  sizes,
  spacing,
  Text,
  Touchable,
  useAppTheme,
} from '@/ui';
import { readTyped } from '../till';
import type { FormLine } from './form';
import { isPercent, type LineField } from './read-line';
import type { LineView } from './remarks';

/** The same object for the life of the editor, so that rows are drawn only when they change. */
export interface LineActions {
  change(key: string, change: Partial<FormLine>): void;
  remove(key: string): void;
  open(key: string): void;
  register(key: string, field: LineField, cell: NativeTextInput | null): void;
  /** Moves the focus to the same cell of a neighbouring line. */
  step(key: string, field: LineField, by: 1 | -1): void;
  focus(key: string, field: LineField): void;
  search(): void;
}

export type RowProps = LineView & { actions: LineActions };

export function useTaxOptions(): Option<Tax>[] {
  const { taxes } = useText(termsText);
  return SHOP_TAXES.map((value) => ({ value, label: taxes[value] }));
}

function Remark({ error, hint }: Pick<LineView, 'error' | 'hint'>) {
  if (!error && !hint) return null;
  return (
    <Text variant="secondary" role={error ? 'alert' : undefined} color={error ? 'error' : undefined}>
      {error ?? hint}
    </Text>
  );
}

export function TableHead() {
  const [names, terms, { colors }] = [useText(documentTypesText), useText(termsText), useAppTheme()];
  const head = (title: string, style: object, align?: 'right') => (
    <Text variant="tableHead" align={align} style={style}>
      {title}
    </Text>
  );
  return (
    <Row style={[styles.head, { backgroundColor: colors.surfaceVariant }]}>
      {head('#', styles.number)}
      {head(names.description, styles.fill)}
      {head(names.qty, styles.qty, 'right')}
      {head(names.price, styles.figure, 'right')}
      {head(terms.discount, styles.qty, 'right')}
      {head(terms.itbis, [styles.tax, styles.inset])}
      {head(names.value, styles.value, 'right')}
      <View style={styles.remove} />
    </Row>
  );
}

export const TableRow = memo(function TableRow({ actions, ...view }: RowProps) {
  const [t, names, terms] = [useText(editorText), useText(documentTypesText), useText(termsText)];
  const { colors } = useAppTheme();
  const taxOptions = useTaxOptions();
  const { line, number, value, fixedTax } = view;
  const { key } = line;
  const cell = (field: LineField, title: string, text: string, more?: Partial<ComponentProps<typeof CellInput>>) => (
    <CellInput
      ref={(input) => actions.register(key, field, input)}
      numeric={field !== 'description'}
      label={t.ofLine(title, number)}
      value={text}
      error={view.errorField === field ? view.error : undefined}
      blurOnSubmit={false}
      onChange={(typed) => actions.change(key, { [field]: typed })}
      onSubmitEditing={() => {
        if (field === 'description') actions.focus(key, 'qty');
        else if (field === 'qty' && view.unitPrice === '') actions.focus(key, 'unitPrice');
        else actions.search();
      }}
      onKeyPress={(event) => {
        const by = ({ ArrowDown: 1, ArrowUp: -1 } as const)[event.nativeEvent.key];
        if (!by) return;
        event.preventDefault();
        actions.step(key, field, by);
      }}
      {...more}
    />
  );
  return (
    <View role="listitem" style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Row wrap justify="flex-end">
        <Text variant="secondary" style={styles.number}>
          {number}
        </Text>
        <View style={styles.description}>
          {line.productId ? (
            <Text variant="strong">{line.description}</Text>
          ) : (
            cell('description', names.description, line.description, { maxLength: 80 })
          )}
          {line.productId && <Remark {...view} />}
        </View>
        <Row>
          <View style={styles.qty}>{cell('qty', names.qty, line.qty)}</View>
          <View style={styles.figure}>{cell('unitPrice', names.price, view.unitPrice)}</View>
          <View style={styles.qty}>{cell('discount', terms.discount, view.discount, { inputMode: 'text' })}</View>
          <View style={styles.tax}>
            {fixedTax ? (
              <Text style={styles.inset}>{terms.taxes[fixedTax]}</Text>
            ) : (
              <SelectInput
                hideLabel
                label={t.ofLine(terms.itbis, number)}
                options={taxOptions}
                value={line.tax}
                onChange={(tax) => actions.change(key, { tax })}
              />
            )}
          </View>
          <Amount variant="strong" style={styles.value}>
            {value === null ? '—' : formatMoney(value)}
          </Amount>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t.removeLine(number)}
            onPress={() => actions.remove(key)}
          />
        </Row>
      </Row>
      {!line.productId && (
        <View style={styles.underField}>
          <Remark {...view} />
        </View>
      )}
    </View>
  );
});

/** The quantity is typed in place, and the rest in a sheet. */
export const PhoneRow = memo(function PhoneRow({ actions, ...view }: RowProps) {
  const [t, names, { colors }] = [useText(editorText), useText(documentTypesText), useAppTheme()];
  const { line, number, value, unitPrice, discount } = view;
  const [price, amountOff] = [readTyped(unitPrice, 'amount').value, readTyped(discount, 'amount').value];
  const off = isPercent(discount) ? /[1-9]/.test(discount) && discount : amountOff && formatMoney(amountOff);
  return (
    <View role="listitem" style={[styles.row, styles.phoneRow, { borderColor: colors.outlineVariant }]}>
      <Row gap="md">
        <View style={styles.phoneQty}>
          <CellInput
            numeric
            label={t.ofLine(names.qty, number)}
            value={line.qty}
            error={view.errorField === 'qty' ? view.error : undefined}
            onChange={(qty) => actions.change(line.key, { qty })}
          />
        </View>
        <Touchable
          aria-label={`${t.line(number)}: ${line.description}`}
          onPress={() => actions.open(line.key)}
          style={styles.words}
        >
          <Text variant="strong" color="primary" numberOfLines={2}>
            {line.description || t.addFreeText}
          </Text>
          <Row justify="space-between">
            <Text variant="secondary" style={styles.fill}>
              {[price !== null && `× ${formatMoney(price)}`, off && t.lessDiscount(off)].filter(Boolean).join('\n')}
            </Text>
            <Amount variant="strong">{value === null ? '—' : formatMoney(value)}</Amount>
          </Row>
        </Touchable>
      </Row>
      <Remark {...view} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  row: { paddingLeft: spacing.lg, padding: spacing.xs, borderBottomWidth: sizes.rule },
  number: { width: 24 },
  // In a narrow window the figures wrap under it.
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  underField: { paddingLeft: 24 + spacing.sm },
  qty: { width: 88 },
  figure: { width: 104 },
  tax: { width: 108 },
  inset: { paddingLeft: spacing.md },
  value: { width: 124 },
  remove: { width: sizes.target },
  phoneRow: { paddingRight: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
  phoneQty: { width: 72 },
  words: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
