import {
  FIXED_TAXES,
  formatMoney,
  fromHundredths,
  groupThousands,
  type Product,
  priceOnReceipt,
  type SaleContext,
} from '@pos/core';
import { findByCode } from '@pos/sync';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShop } from '@/data';
import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { scannerText } from '@/i18n/scanner';
import { tillText } from '@/i18n/till';
import { HAS_HOTKEYS, ScannerCatcher, useHotkeys } from '@/platform/keyboard';
import { Button, Column, IconButton, Notice, Row, Section, spacing, Text, toast, useIsWide } from '@/ui';
import { ProductPicker } from '../pickers';
import { ScannerSheet } from '../scanner';
import { type DocumentForm, freeTextLine, productLine, withScanned } from './form';
import { PhoneRow, TableHead, TableRow } from './line-rows';
import { LineSheet } from './line-sheet';
import { ProductSearch } from './product-search';
import type { LineView } from './remarks';
import { type ChangeLines, useLineActions } from './use-line-actions';

interface LinesProps {
  form: DocumentForm;
  views: LineView[];
  context: SaleContext;
  onChange: ChangeLines;
}

export function LinesSection({ form, views, context, onChange }: LinesProps) {
  const [t, till, { scan }] = [useText(editorText), useText(tillText), useText(scannerText)];
  const [shop, isWide] = [useShop(), useIsWide()];
  const { actions, searchField, openKey, close } = useLineActions(form.lines, onChange);
  const [panel, setPanel] = useState<'products' | 'camera' | null>(null);
  const [scanned, setScanned] = useState<{ tone: 'success' | 'warning'; message: string }>();

  function addProduct(product: Product): void {
    const line = productLine(product);
    onChange((lines) => [...lines, line]);
    if (isWide) actions.focus(line.key, 'qty');
  }
  function addFreeText(): void {
    const line = freeTextLine();
    onChange((lines) => [...lines, line]);
    if (isWide) actions.focus(line.key, 'description');
    else actions.open(line.key);
  }
  function readCode(code: string): void {
    const product = findByCode(shop.getSnapshot().products, code);
    if (product) onChange((lines) => withScanned(lines, product));
    const message = product ? till.added(product.name) : `${till.codeNotFound}: ${code}`;
    if (panel === 'camera') setScanned({ tone: product ? 'success' : 'warning', message });
    else toast(message, { tone: product ? 'success' : 'error' });
  }
  const offer = {
    figureOf: (product: Product) =>
      formatMoney(priceOnReceipt(product, context.customer, form.ecfType, context.business)),
    remarkOf: ({ id, tracksStock }: Product) =>
      tracksStock ? t.inStock(groupThousands(fromHundredths(context.stock(id)))) : undefined,
    onPick: addProduct,
  };
  useHotkeys({ F3: actions.search, F7: addFreeText, typing: actions.search });

  const LineRow = isWide ? TableRow : PhoneRow;
  const opened = views.find(({ line }) => line.key === openKey);
  const camera = (
    <IconButton
      icon="barcode-scan"
      color="primary"
      outlined={!isWide}
      label={scan}
      onPress={() => setPanel('camera')}
    />
  );
  const freeText = <Button variant="secondary" label={t.addFreeText} onPress={addFreeText} style={styles.snug} />;
  const isCarried = form.type !== 'order' && form.lines.some(({ source }) => source);
  return (
    <Section
      padded={false}
      title={t.lines}
      description={[
        `${t.lineCount(views.length)} · ${form.pricesIncludeTax && !FIXED_TAXES[form.ecfType] ? t.withItbis : t.withoutItbis}`,
        ...(isCarried ? [t.inParts] : []),
      ].join('\n')}
    >
      {isWide && views.length > 0 && <TableHead />}
      <View role="list" aria-label={t.lines}>
        {views.map((view) => (
          <LineRow key={view.line.key} {...view} actions={actions} />
        ))}
      </View>
      <Column gap="sm" style={styles.adding}>
        {form.pricesIncludeTax !== context.business.pricesIncludeTax && (
          <Notice tone="warning" message={t.otherTerms} />
        )}
        {isWide ? (
          <Row style={styles.top}>
            <View style={styles.fill}>
              <ProductSearch ref={searchField} trailing={camera} {...offer} />
            </View>
            {freeText}
          </Row>
        ) : (
          <Row wrap>
            <Button
              variant="secondary"
              icon="plus"
              label={t.addProduct}
              style={[styles.grow, styles.snug]}
              onPress={() => setPanel('products')}
            />
            {freeText}
            {camera}
          </Row>
        )}
        {isWide && HAS_HOTKEYS && <Text variant="secondary">{t.keys}</Text>}
      </Column>
      {/* On a phone its unseen field would pull the page back here; a scanner types into the picker instead. */}
      {HAS_HOTKEYS && <ScannerCatcher onCode={readCode} />}
      {opened && <LineSheet {...opened} actions={actions} onClose={close} />}
      {panel === 'products' && <ProductPicker title={t.addProduct} {...offer} onClose={() => setPanel(null)} />}
      {panel === 'camera' && (
        <ScannerSheet onCode={readCode} onClose={() => setPanel(null)}>
          {scanned && <Notice {...scanned} />}
        </ScannerSheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  // So that the three fit the narrowest phone's row.
  snug: { paddingHorizontal: spacing.md },
  top: { alignItems: 'flex-start' },
  adding: { padding: spacing.lg },
});
