import { type Business, can, type Permission, type Session } from '@pos/core';
import type { Shop, ShopSnapshot } from '@pos/sync';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { ownerKey } from './stored';

export interface Workplace {
  shop: Shop;
  session: Session;
  membership: Session['businesses'][number];
}

export const WorkplaceContext = createContext<Workplace | null>(null);

export function useWorkplace(): Workplace {
  const workplace = useContext(WorkplaceContext);
  if (!workplace) throw new Error('This screen must be inside the shop layout');
  return workplace;
}

export const useShop = (): Shop => useWorkplace().shop;

export function useOwnerKey(): string {
  const { membership, session } = useWorkplace();
  return ownerKey(membership.id, session.user.id);
}

/** The selector must give the same value for the same snapshot, so it should not build objects. */
export function useShopState<Value>(select: (snapshot: ShopSnapshot) => Value): Value {
  const shop = useShop();
  return useSyncExternalStore(shop.subscribe, () => select(shop.getSnapshot()));
}

export function useBusiness(): Business {
  const business = useShopState((snapshot) => snapshot.business);
  if (!business) throw new Error('The shop is not ready');
  return business;
}

export const useCan = (permission: Permission): boolean =>
  useShopState(({ role }) => role !== undefined && can(role, permission));

export const useIsOnline = (): boolean => useShopState(({ status }) => status.online);
