import { type Product, readScaleLabel } from '@pos/core';
import { findByCode } from '@pos/sync';
import { useCallback, useState } from 'react';
import { useBusiness, useShop } from '@/data';
import { addProduct, type CartLine } from './cart';
import { useCartStore } from './cart-store';

interface CodeReader {
  /** Adds the product with this barcode, SKU or scale label, and says whether there was one. */
  tryCode(code: string, measure?: CartLine['measure']): boolean;
  /** As `tryCode`, and remembers a miss. */
  readCode(code: string): void;
  last: { code: string; product: Product | undefined } | null;
  forget(): void;
}

/** A hit is in `last` only with `showsHits`, since keeping it draws the screen again. */
export function useCodeReader({ showsHits = false } = {}): CodeReader {
  const shop = useShop();
  const store = useCartStore();
  const { scaleDecimals } = useBusiness();
  const [last, setLast] = useState<CodeReader['last']>(null);

  function tryCode(code: string, measure?: CartLine['measure']): boolean {
    const { products } = shop.getSnapshot();
    const exact = findByCode(products, code);
    const label = exact ? null : readScaleLabel(code, scaleDecimals);
    const product = label
      ? (findByCode(products, label.item) ?? findByCode(products, label.item.padStart(5, '0')))
      : exact;
    if (!product) return false;
    store.change((cart) => addProduct(cart, product.id, label ? { by: 'weight', value: label.thousandths } : measure));
    setLast(showsHits ? { code, product } : null);
    return true;
  }

  return {
    tryCode,
    readCode: (code) => void (tryCode(code) || setLast({ code, product: undefined })),
    last,
    forget: useCallback(() => setLast(null), []),
  };
}
