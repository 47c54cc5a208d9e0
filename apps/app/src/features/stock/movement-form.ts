import {
  type AdjustmentDirection,
  type AdjustmentReason,
  type commands,
  formatStockEntry,
  type InputOf,
  normalizeTypedNumber,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type ApiForm, useApiForm, useCall, useShop } from '@/data';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { newId } from '@/platform/ids';
import { toast, useLeaveGuard } from '@/ui';
import { useWarehouseOptions } from '../pickers';

export interface MovementValues {
  warehouseId: string;
  toWarehouseId: string;
  direction: AdjustmentDirection;
  reason: AdjustmentReason | '';
  note: string;
  lines: { productId: string; qty: string }[];
}

type Movement = typeof commands.adjustStock | typeof commands.transferStock;

/** The form of an adjustment or a transfer. `own` names the fields that only this one sends. */
export function useMovementForm(command: Movement, own: (keyof MovementValues)[]): ApiForm<MovementValues> {
  const [t, call, shop] = [useText(stockText), useCall(), useShop()];
  const given = useLocalSearchParams<{ productId?: string; warehouseId?: string }>();
  const warehouses = useWarehouseOptions().map(({ value }) => value);
  const [id] = useState(newId);
  const [defaultValues] = useState((): MovementValues => {
    const warehouseId = warehouses.find((value) => value === given.warehouseId) ?? warehouses[0] ?? '';
    const [other = '', yetAnother] = warehouses.filter((value) => value !== warehouseId);
    const product = shop.getSnapshot().products.get(given.productId ?? '');
    const lines = product ? [{ productId: product.id, qty: '1' }] : [];
    return { warehouseId, toWarehouseId: yetAnother ? '' : other, direction: 'out', reason: '', note: '', lines };
  });
  const movement = useApiForm({
    schema: command.input,
    defaultValues,
    toInput: (values) =>
      ({
        ...Object.fromEntries(own.map((name) => [name, values[name]])),
        ...{ id, warehouseId: values.warehouseId, note: values.note },
        lines: values.lines.map(({ productId, qty }) => ({ productId, qty: normalizeTypedNumber(qty) })),
      }) as InputOf<Movement>,
    async submit(input): Promise<void> {
      toast(t.saved(formatStockEntry(await call(command, input))), { tone: 'success' });
      guard.allowLeaving();
      router.replace(`/stock/entries/${id}`);
    },
  });
  const guard = useLeaveGuard(movement.form.formState.isDirty);
  return movement;
}
