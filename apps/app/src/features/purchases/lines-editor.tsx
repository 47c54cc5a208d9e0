import {
  type CostedLine,
  formatMoney,
  fromHundredths,
  MAX_PURCHASE_LINES,
  type Product,
  type Supplier,
} from '@pos/core';
import { findByBarcode } from '@pos/sync';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/data';
import { ProductPicker } from '@/features/pickers';
import { ScannerSheet } from '@/features/scanner';
import { useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { scannerText } from '@/i18n/scanner';
import { newId } from '@/platform/ids';
import { Button, IconButton, Notice, Row, Text } from '@/ui';
import { LineHeads, LineRow } from './line-row';
import type { PurchaseValues } from './purchase-values';

interface LinesEditorProps {
  /** The typed lines, priced. */
  lines: CostedLine[];
  isTaxed: boolean;
  showsDiscount: boolean;
  supplier: Supplier | undefined;
}

const ONE_UNIT = 100;

export function LinesEditor({ lines, isTaxed, showsDiscount, supplier }: LinesEditorProps) {
  const [t, scanner] = [useText(purchaseFormText), useText(scannerText)];
  const shop = useShop();
  const { control, getValues, setValue, clearErrors } = useFormContext<PurchaseValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [open, setOpen] = useState<'picker' | 'scanner' | null>(null);
  const [scan, setScan] = useState<{ found: boolean; message: string } | null>(null);
  const includesTax = getValues('costsIncludeTax');
  const agreedPriceOf = ({ id }: Product): string | undefined =>
    includesTax ? undefined : supplier?.agreedPrices.find(({ productId }) => productId === id)?.price;

  /** The cost is never guessed from the average: it has to be the invoice's. */
  function add(product: Product | null, focuses = true): void {
    const line = {
      lineId: newId(),
      productId: product?.id ?? null,
      description: product?.name ?? '',
      kind: product?.kind ?? 'service',
      stocked: product?.tracksStock ?? false,
      qty: '1',
      unitCost: (product && agreedPriceOf(product)) ?? '',
      discount: '',
      tax: product?.tax ?? '18',
    };
    const focusName = `lines.${fields.length}.${product ? 'qty' : 'description'}`;
    append(line, focuses ? { focusName } : { shouldFocus: false });
    clearErrors('goods');
  }

  function count(code: string): void {
    const product = findByBarcode(shop.getSnapshot().products, code);
    const index = getValues('lines').findIndex(({ productId }) => productId === product?.id);
    const qty = fromHundredths((lines[index]?.qty ?? 0) + ONE_UNIT);
    setScan({ found: Boolean(product), message: product ? t.scanned(product.name, qty) : t.unknownCode(code) });
    if (index >= 0) setValue(`lines.${index}.qty`, qty, { shouldDirty: true });
    else if (product) add(product, false);
  }

  const isFull = fields.length >= MAX_PURCHASE_LINES;
  const close = (): void => {
    setOpen(null);
    setScan(null);
  };
  return (
    <>
      {fields.length === 0 ? (
        <Text color="onSurfaceVariant">{t.noLines}</Text>
      ) : (
        <View role="list">
          <LineHeads isTaxed={isTaxed} showsDiscount={showsDiscount} />
          {fields.map((line, index) => (
            <LineRow
              key={line.id}
              control={control}
              line={line}
              index={index}
              amount={(lines[index]?.subtotal ?? 0) + (includesTax ? (lines[index]?.taxAmount ?? 0) : 0)}
              isTaxed={isTaxed}
              showsDiscount={showsDiscount}
              onRemove={remove}
            />
          ))}
        </View>
      )}
      <Row wrap>
        <Button
          variant="secondary"
          icon="plus"
          label={t.addProduct}
          disabled={isFull}
          onPress={() => setOpen('picker')}
          style={styles.add}
        />
        <IconButton
          outlined
          icon="barcode-scan"
          color="primary"
          label={scanner.scan}
          disabled={isFull}
          onPress={() => setOpen('scanner')}
        />
        <Button variant="text" icon="plus" label={t.addFreeLine} disabled={isFull} onPress={() => add(null)} />
      </Row>
      {open === 'picker' && (
        <ProductPicker
          title={t.addProduct}
          figureOf={(product) => {
            const cost = agreedPriceOf(product) ?? product.cost;
            return cost ? formatMoney(cost) : '';
          }}
          onPick={add}
          onClose={close}
        />
      )}
      {open === 'scanner' && (
        <ScannerSheet onCode={count} onClose={close}>
          {scan && <Notice tone={scan.found ? 'success' : 'warning'} message={scan.message} />}
        </ScannerSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { minWidth: 200 } });
