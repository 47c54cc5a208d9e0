import { ITEM_KINDS, SHOP_TAXES, UNIT_KEYS } from '@pos/core';
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useCan, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { scannerText } from '@/i18n/scanner';
import { FormRow, IconButton, Row, Section, SegmentedField, SelectField, SwitchField, TextField } from '@/ui';
import { ScannerSheet } from '../scanner';
import { CategorySheet, useCategoryOptions } from './categories';
import { priceHints } from './price-hints';
import type { ProductValues } from './product-values';

interface ProductFieldsProps {
  form: UseFormReturn<ProductValues>;
  disabled: boolean;
  /** Only to start with: later changes are adjustments, which have a reason, or counts. */
  asksStock: boolean;
}

export function ProductFields({ form, disabled, asksStock }: ProductFieldsProps) {
  const t = useText(productsText);
  const [terms, { scan }] = [useText(termsText), useText(scannerText)];
  const [{ pricesIncludeTax }, seesCosts] = [useBusiness(), useCan('costs.read')];
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  const categories = [{ value: '', label: t.noCategory }, ...useCategoryOptions()];
  const [sheet, setSheet] = useState<'category' | 'scanner' | null>(null);
  const bound = { control: form.control, disabled };
  const [kind, unit, price, cost, tax, tracksStock, stock] = useWatch({
    control: form.control,
    name: ['kind', 'unit', 'price', 'cost', 'tax', 'tracksStock', 'countedStock'],
  });

  const hints = priceHints({ price, cost, tax }, pricesIncludeTax);
  function fill(name: 'barcode' | 'categoryId', value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    setSheet(null);
  }
  return (
    <>
      <Section>
        <TextField {...bound} name="name" label={terms.name} maxLength={80} />
        <FormRow>
          <TextField
            {...bound}
            name="price"
            kind="amount"
            label={pricesIncludeTax ? t.priceWithTax : t.priceWithoutTax}
            helper={hints.price}
          />
          <SegmentedField
            {...bound}
            name="tax"
            label={terms.itbis}
            options={SHOP_TAXES.map((value) => ({ value, label: terms.taxes[value] }))}
          />
        </FormRow>
        <FormRow>
          <SegmentedField
            {...bound}
            name="kind"
            label={t.kind}
            options={ITEM_KINDS.map((value) => ({ value, label: t.kinds[value] }))}
          />
          <SelectField
            {...bound}
            name="unit"
            label={t.unit}
            options={UNIT_KEYS.map((value) => ({ value, label: terms.units[value] }))}
          />
        </FormRow>
      </Section>
      <Section title={t.details}>
        <FormRow>
          <TextField
            {...bound}
            name="barcode"
            kind="code"
            label={t.barcode}
            trailing={
              !disabled && (
                <IconButton icon="barcode-scan" color="primary" label={scan} onPress={() => setSheet('scanner')} />
              )
            }
          />
          <TextField {...bound} name="sku" kind="code" label={t.sku} />
        </FormRow>
        <FormRow>
          <Row style={styles.bottom}>
            <View style={styles.fill}>
              <SelectField {...bound} name="categoryId" label={t.category} options={categories} />
            </View>
            {!disabled && (
              <IconButton
                outlined
                icon="plus"
                color="primary"
                label={t.newCategory}
                onPress={() => setSheet('category')}
              />
            )}
          </Row>
          {seesCosts && <TextField {...bound} name="cost" kind="amount" label={t.cost} helper={hints.cost} />}
        </FormRow>
        <SwitchField {...bound} name="active" label={t.active} helper={t.activeHelp} />
      </Section>
      {kind === 'goods' && (
        <Section>
          <SwitchField {...bound} name="tracksStock" label={t.tracksStock} helper={t.tracksStockHelp} />
          {tracksStock &&
            asksStock &&
            stock.map(({ warehouseId }, index) => (
              <TextField
                {...bound}
                key={warehouseId}
                name={`countedStock.${index}.qty`}
                kind="quantity"
                suffix={terms.units[unit]}
                label={t.stockIn(warehouses.get(warehouseId)?.name ?? '')}
                helper={disabled ? undefined : t.stockHelp}
              />
            ))}
          {tracksStock && (
            <TextField
              {...bound}
              name="minStock"
              kind="quantity"
              suffix={terms.units[unit]}
              label={t.minStock}
              helper={t.minStockHelp}
            />
          )}
        </Section>
      )}
      {sheet === 'category' && (
        <CategorySheet onSaved={({ id }) => fill('categoryId', id)} onClose={() => setSheet(null)} />
      )}
      {sheet === 'scanner' && <ScannerSheet onCode={(code) => fill('barcode', code)} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, bottom: { alignItems: 'flex-end' } });
