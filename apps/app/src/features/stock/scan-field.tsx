import type { Product } from '@pos/core';
import { findByCode, searchProducts, type Table } from '@pos/sync';
import { useState } from 'react';
import { useShop } from '@/data';
import { useText } from '@/i18n';
import { scannerText } from '@/i18n/scanner';
import { stockText } from '@/i18n/stock';
import { ScannerCatcher } from '@/platform/keyboard';
import { IconButton, Notice, SearchField } from '@/ui';
import { ScannerSheet } from '../scanner';

export const searchStocked = (products: Table<Product>, search: string, limit?: number): Product[] =>
  searchProducts(products, search, { keep: ({ tracksStock }) => tracksStock, limit });

interface ScanFieldProps {
  search: string;
  onSearch(search: string): void;
  /** Returns the product's quantity with this one, or nothing if it was not taken. */
  onScan(product: Product): string | undefined;
  /** Enter was pressed on a search that has one match. */
  onPick(product: Product): void;
}

/** One field for a search, a typed code, a keyboard scanner and the camera. */
export function ScanField({ search, onSearch, onScan, onPick }: ScanFieldProps) {
  const [t, { scan }, shop] = [useText(stockText), useText(scannerText), useShop()];
  const [isScanning, setIsScanning] = useState(false);
  const [last, setLast] = useState<{ tone: 'success' | 'warning'; message: string }>();

  function read(code: string): void {
    const product = findByCode(shop.getSnapshot().products, code);
    onSearch('');
    if (!product?.tracksStock) {
      setLast({ tone: 'warning', message: product ? t.notTracked(product.name) : t.codeNotFound(code) });
      return;
    }
    const qty = onScan(product);
    setLast(qty === undefined ? undefined : { tone: 'success', message: `${product.name}: ${qty}` });
  }
  function submit(): void {
    const [{ products }, typed] = [shop.getSnapshot(), search.trim()];
    if (!typed) return;
    const [only, another] = searchStocked(products, typed, 2);
    // Part of a long number is more likely a mistyped barcode than a name.
    if (!only || /^\d{6,}$/.test(typed) || findByCode(products, typed)) read(typed);
    else if (!another) onPick(only);
  }
  return (
    <>
      <ScannerCatcher onCode={read} />
      <SearchField
        label={t.find}
        value={search}
        onChange={(typed) => {
          setLast(undefined);
          onSearch(typed);
        }}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        trailing={<IconButton icon="barcode-scan" color="primary" label={scan} onPress={() => setIsScanning(true)} />}
      />
      {isScanning ? (
        <ScannerSheet onCode={read} onClose={() => setIsScanning(false)}>
          {last && <Notice {...last} />}
        </ScannerSheet>
      ) : (
        last?.tone === 'warning' && <Notice {...last} />
      )}
    </>
  );
}
