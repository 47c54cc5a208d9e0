import type { SigningRegister } from '@pos/core';
import type { SigningStatus } from '@pos/sync';
import { useSyncExternalStore } from 'react';
import { useShop, useShopState } from '@/data';

export function useSigningStatus(): SigningStatus | undefined {
  const shop = useShop();
  return useSyncExternalStore(shop.subscribe, () => shop.signing.status());
}

export function useRegisterName(): (register: Pick<SigningRegister, 'registerId'>) => string {
  const registers = useShopState((snapshot) => snapshot.registers);
  return ({ registerId }) => registers.get(registerId)?.name ?? '';
}
