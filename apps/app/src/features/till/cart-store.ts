import { type Cents, sumOf } from '@pos/core';
import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';
import { readStored, tryToStore, useOwnerKey } from '@/data';
import { newId } from '@/platform/ids';
import { preferences, windowMemory } from '@/platform/preferences';
import { type Cart, cart, EMPTY_CART } from './cart';

const parkedTickets = z.array(z.object({ id: z.string(), parkedAt: z.string(), cart }));
type ParkedTicket = z.output<typeof parkedTickets>[number];

interface CartStore extends StoreApi<Cart> {
  change(edit: (current: Cart) => Cart): void;
  clear(): void;
  saleId(): string;
  /** Read afresh each time, since tabs share them. */
  parked(): ParkedTicket[];
  /** Throws if the device cannot keep it, and then the cart stays. */
  park(at: Date): void;
  /** Takes a ticket off the list, unless another tab already has. */
  unpark(id: string): Cart | undefined;
}

function createCartStore(owner: string): CartStore {
  const [cartKey, parkedKey] = [`cart/${owner}`, `parked/${owner}`];
  const store = createStore<Cart>(() => readStored(windowMemory, cartKey, cart) ?? EMPTY_CART);
  store.subscribe((current) => tryToStore(windowMemory, cartKey, current));
  const parked = (): ParkedTicket[] => readStored(preferences, parkedKey, parkedTickets) ?? [];
  const clear = (): void => store.setState(EMPTY_CART);
  return {
    ...store,
    change: (edit) => store.setState(edit),
    clear,
    saleId() {
      const saleId = store.getState().saleId ?? newId();
      store.setState({ saleId });
      return saleId;
    },
    parked,
    park(at) {
      const ticket = { id: newId(), parkedAt: at.toISOString(), cart: store.getState() };
      preferences.set(parkedKey, JSON.stringify([...parked(), ticket]));
      clear();
    },
    unpark(id) {
      const tickets = parked();
      preferences.set(parkedKey, JSON.stringify(tickets.filter((ticket) => ticket.id !== id)));
      return tickets.find((ticket) => ticket.id === id)?.cart;
    },
  };
}

const stores = new Map<string, CartStore>();

/** One for each person and business, which outlives a reload. */
export function useCartStore(): CartStore {
  const owner = useOwnerKey();
  const store = stores.get(owner) ?? createCartStore(owner);
  stores.set(owner, store);
  return store;
}

export const useCart = <Value>(select: (current: Cart) => Value): Value => useStore(useCartStore(), select);

export const useAlreadyPaid = (): Cents => useCart(({ payments }) => sumOf(payments, ({ amount }) => amount));

/** The last line of a part-paid cart stays, or its payments would pass to the next customer. */
export const useKeepsLastLine = (): boolean =>
  useCart(({ lines, payments }) => lines.length === 1 && payments.length > 0);
