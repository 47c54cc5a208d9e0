import { fromHundredths, type Hundredths, type InputOf, MAX_COUNT_LINES, MAX_QUANTITY, type queries } from '@pos/core';
import { useState } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { readStored, tryToStore, useOwnerKey, useShop } from '@/data';
import { newId } from '@/platform/ids';
import { preferences } from '@/platform/preferences';
import { useMainWarehouseId } from '../pickers';

const storedCount = z.object({
  /** New after each change, so that sending the same count again is a repeat and a changed one is not. */
  id: z.string(),
  warehouseId: z.string(),
  /** The last one touched is first. */
  lines: z.array(z.object({ productId: z.string(), qty: z.int(), countedAt: z.string() })),
});
type Count = z.output<typeof storedCount>;
type CountLine = Count['lines'][number];

const EMPTY: Count = { id: '', warehouseId: '', lines: [] };

const useHeld = create<Record<string, { count: Count; isKept: boolean }>>(() => ({}));

function heldAt(key: string): { count: Count; isKept: boolean } {
  const held = useHeld.getState()[key];
  // Another tab may have added to it.
  return held?.isKept === false ? held : { count: readStored(preferences, key, storedCount) ?? EMPTY, isKept: true };
}

interface CountStore {
  count: Count;
  /** False while the device cannot store it. */
  isKept: boolean;
  /** Gives the new quantity, or nothing if the count is full. A line keeps its first moment unless `isRecount`. */
  record(productId: string, qty: (before: Hundredths) => Hundredths, isRecount?: boolean): Hundredths | undefined;
  remove(productId: string): void;
  setWarehouse(warehouseId: string): void;
  /** Does nothing if the count has changed since it had this id. */
  clear(id: string): void;
}

/** The count in progress: one for each person and business on this device, which outlives a reload. */
export function useCount(): CountStore {
  const [key, shop] = [`count/${useOwnerKey()}`, useShop()];
  const held = useHeld((all) => all[key]);
  const [first] = useState(() => heldAt(key));
  const mainId = useMainWarehouseId();

  function change(edit: (count: Count) => Partial<Count>): void {
    const current = heldAt(key).count;
    const count = { ...current, warehouseId: current.warehouseId || mainId, ...edit(current), id: newId() };
    useHeld.setState({ [key]: { count, isKept: tryToStore(preferences, key, count) } });
  }
  const without = (productId: string, { lines }: Count): CountLine[] =>
    lines.filter((line) => line.productId !== productId);
  const { count, isKept } = held ?? first;
  return {
    count: count.warehouseId ? count : { ...count, warehouseId: mainId },
    isKept,
    record(productId, qtyFrom, isRecount = false) {
      const { lines } = heldAt(key).count;
      const before = lines.find((line) => line.productId === productId);
      if (!before && lines.length >= MAX_COUNT_LINES) return undefined;
      // Moves are dated by the server's clock, so the count is too.
      const now = new Date(Date.now() + shop.getSnapshot().status.clockOffsetMs).toISOString();
      const qty = Math.min(qtyFrom(before?.qty ?? 0), MAX_QUANTITY);
      const line = { productId, qty, countedAt: before && !isRecount ? before.countedAt : now };
      change((current) => ({ lines: [line, ...without(productId, current)] }));
      return qty;
    },
    remove: (productId) => change((current) => ({ lines: without(productId, current) })),
    setWarehouse: (warehouseId) => change(() => ({ warehouseId })),
    clear: (id) => change((current) => (current.id === id ? { lines: [] } : {})),
  };
}

export const toCountInput = ({ warehouseId, lines }: Count): InputOf<typeof queries.previewCount> => ({
  warehouseId,
  lines: lines.map((line) => ({ ...line, qty: fromHundredths(line.qty) })),
});
