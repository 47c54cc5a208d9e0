import { fromHundredths, MAX_STOCK_LINES, normalizeTypedNumber, type Product, parseDecimal } from '@pos/core';
import { useState } from 'react';
import { type UseFormReturn, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { IconButton, ListRow, Notice, Row, Section, spacing, Text, TextField, toast } from '@/ui';
import { formatQty } from './figures';
import { useLevels } from './levels';
import type { MovementValues } from './movement-form';
import { ScanField, searchStocked } from './scan-field';

const MATCHES_SHOWN = 6;
const ONE = 100;

const readQty = (typed: string): number => parseDecimal(normalizeTypedNumber(typed), 2) ?? 0;

interface LineProps {
  form: UseFormReturn<MovementValues>;
  index: number;
  product: Product;
  onRemove(): void;
}

function Line({ form: { control }, index, product, onRemove }: LineProps) {
  const [t, terms, levelOf] = [useText(stockText), useText(termsText), useLevels()];
  const [warehouseId, direction, qty] = useWatch({ control, name: ['warehouseId', 'direction', `lines.${index}.qty`] });
  const level = levelOf(product.id, warehouseId) ?? 0;
  const after = level + readQty(qty ?? '') * (direction === 'in' ? 1 : -1);
  return (
    <Row style={styles.top}>
      <View style={styles.words}>
        <Text variant="strong">{product.name}</Text>
        <Text variant="secondary" color={after < 0 ? 'error' : undefined}>
          {`${terms.units[product.unit]} · ${t.willLeave(formatQty(level), formatQty(after))}`}
        </Text>
      </View>
      <View style={styles.qty}>
        <TextField
          hideLabel
          control={control}
          name={`lines.${index}.qty`}
          kind="quantity"
          label={t.qtyOf(product.name)}
        />
      </View>
      <View style={styles.remove}>
        <IconButton
          icon="trash-can-outline"
          color="onSurfaceVariant"
          label={t.remove(product.name)}
          onPress={onRemove}
        />
      </View>
    </Row>
  );
}

/** The newest line is first, next to the field that added it. */
export function MovementLines({ form }: { form: UseFormReturn<MovementValues> }) {
  const [t, common, levelOf] = [useText(stockText), useText(commonText), useLevels()];
  const { control } = form;
  const products = useShopState((snapshot) => snapshot.products);
  const { fields, prepend, remove } = useFieldArray({ control, name: 'lines' });
  const warehouseId = useWatch({ control, name: 'warehouseId' });
  const { isSubmitted } = useFormState({ control });
  const [search, setSearch] = useState('');
  const matches = search.trim() ? searchStocked(products, search, MATCHES_SHOWN) : undefined;

  function addOne({ id: productId }: Product, shouldFocus = false): string | undefined {
    const lines = form.getValues('lines');
    const index = lines.findIndex((line) => line.productId === productId);
    const qty = fromHundredths(readQty(lines[index]?.qty ?? '') + ONE);
    setSearch('');
    if (index >= 0) form.setValue(`lines.${index}.qty`, qty, { shouldDirty: true, shouldValidate: isSubmitted });
    else if (lines.length < MAX_STOCK_LINES)
      prepend({ productId, qty }, { shouldFocus, focusName: shouldFocus ? 'lines.0.qty' : undefined });
    else return void toast(t.full(MAX_STOCK_LINES));
    return qty;
  }
  const pick = (product: Product): void => void addOne(product, true);
  return (
    <Section title={t.products}>
      <ScanField search={search} onSearch={setSearch} onScan={addOne} onPick={pick} />
      {matches?.length === 0 && <Text variant="secondary">{common.noMatches}</Text>}
      {matches?.[0] && (
        <Section padded={false}>
          {matches.map((product) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={product.sku ?? undefined}
              value={formatQty(levelOf(product.id, warehouseId) ?? 0)}
              onPress={() => pick(product)}
            />
          ))}
        </Section>
      )}
      {fields.map(({ id, productId }, index) => {
        const product = products.get(productId);
        return product && <Line key={id} form={form} index={index} product={product} onRemove={() => remove(index)} />;
      })}
      {fields.length === 0 && !matches && <Notice tone={isSubmitted ? 'error' : 'info'} message={t.noLines} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  words: { flex: 1, paddingTop: spacing.xs },
  qty: { width: 96 },
  remove: { marginHorizontal: -spacing.sm },
});
