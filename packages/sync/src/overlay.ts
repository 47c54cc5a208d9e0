import {
  addEventToShift,
  addSaleToShift,
  type Customer,
  chargedToAccount,
  fromCents,
  fromHundredths,
  reconcileShift,
  type Shift,
  type StockLevel,
  toCents,
  toHundredths,
} from '@pos/core';
import { type Cache, stockKey } from './cache';
import type { Effect, Entry } from './entry';
import type { Table } from './table';

/** The effects of commands that were shown as done and that the cache does not hold yet, in order. */
export function pendingEffects(queue: readonly Entry[], cache: Cache): Effect[] {
  const pulled = cache.head?.version ?? 0;
  return queue.flatMap(({ state, version = 0, effect }) =>
    effect && (state === 'unsent' || (state === 'done' && version > pulled)) ? [effect] : [],
  );
}

export const affectsStock = (effect: Effect): boolean => effect.type === 'sale' && effect.taken.length > 0;

export function overlayStock(stock: Table<StockLevel>, effects: readonly Effect[]): Table<StockLevel> {
  const changed = new Map<string, StockLevel>();
  for (const taken of effects.flatMap((effect) => (effect.type === 'sale' ? effect.taken : []))) {
    const key = stockKey(taken);
    const before = (changed.get(key) ?? stock.get(key))?.qty ?? '0';
    changed.set(key, { ...taken, qty: fromHundredths(toHundredths(before) - toHundredths(taken.qty)) });
  }
  return stock.with([...changed.values()]);
}

export const affectsCustomers = (effect: Effect): boolean =>
  effect.type === 'customerAdded' || (effect.type === 'sale' && chargedToAccount(effect.document.payments) > 0);

export function overlayCustomers(customers: Table<Customer>, effects: readonly Effect[]): Table<Customer> {
  const changed = new Map<string, Customer>();
  for (const effect of effects) {
    if (effect.type === 'customerAdded' && !customers.get(effect.customer.id)) {
      changed.set(effect.customer.id, effect.customer);
    } else if (effect.type === 'sale' && effect.document.customerId) {
      const { customerId, payments } = effect.document;
      const debtor = changed.get(customerId) ?? customers.get(customerId);
      if (debtor)
        changed.set(customerId, {
          ...debtor,
          balance: fromCents(toCents(debtor.balance) + chargedToAccount(payments)),
        });
    }
  }
  return customers.with([...changed.values()]);
}

export const affectsShifts = (effect: Effect): boolean => effect.type !== 'customerAdded';

function closedShift(shift: Shift, { closedAt, counted, note }: Effect & { type: 'shiftClosed' }): Shift {
  const difference = fromCents(reconcileShift(shift, counted).difference);
  return { ...shift, status: 'closed', closedAt, counted, note, difference };
}

export function overlayShifts(shifts: Table<Shift>, effects: readonly Effect[]): Table<Shift> {
  const changed = new Map<string, Shift>();
  const current = (id: string | null): Shift | undefined => (id ? (changed.get(id) ?? shifts.get(id)) : undefined);
  for (const effect of effects) {
    if (effect.type === 'shiftOpened' && !current(effect.shift.id)) {
      changed.set(effect.shift.id, effect.shift);
    } else if (effect.type === 'sale') {
      const shift = current(effect.document.shiftId);
      if (shift) changed.set(shift.id, { ...shift, totals: addSaleToShift(shift.totals, effect.document) });
    } else if (effect.type === 'shiftEvent') {
      const shift = current(effect.event.shiftId);
      if (shift) changed.set(shift.id, { ...shift, totals: addEventToShift(shift.totals, effect.event) });
    } else if (effect.type === 'shiftClosed') {
      const shift = current(effect.shiftId);
      if (shift?.status === 'open') changed.set(shift.id, closedShift(shift, effect));
    }
  }
  return shifts.with([...changed.values()]);
}
