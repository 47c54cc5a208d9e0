import { type Hundredths, sumOf, toHundredths } from '@pos/core';
import { stockKey } from '@pos/sync';
import { useCallback } from 'react';
import { useShopState } from '@/data';

/** In one warehouse, undefined if it has never held the product; or, given none, in all of them. */
type LevelOf = (productId: string, warehouseId?: string) => Hundredths | undefined;

export function useLevels(): LevelOf {
  const stock = useShopState((snapshot) => snapshot.stock);
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  return useCallback(
    (productId, warehouseId) => {
      const levelIn = (id: string): Hundredths | undefined => {
        const level = stock.get(stockKey({ productId, warehouseId: id }));
        return level && toHundredths(level.qty);
      };
      return warehouseId ? levelIn(warehouseId) : sumOf(warehouses.values(), ({ id }) => levelIn(id) ?? 0);
    },
    [stock, warehouses],
  );
}

export function useWarehouseName(): (id: string) => string {
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  return (id) => warehouses.get(id)?.name ?? '';
}
