import { useShopState } from '@/data';
import type { Option } from '@/ui';

/** The active ones, the main one first. */
export function useWarehouseOptions(): Option<string>[] {
  const warehouses = useShopState((snapshot) => snapshot.warehouses);
  return [...warehouses.values()]
    .filter(({ active }) => active)
    .sort((a, b) => Number(b.main) - Number(a.main) || a.name.localeCompare(b.name))
    .map(({ id, name }) => ({ value: id, label: name }));
}

export const useMainWarehouseId = (): string => useWarehouseOptions()[0]?.value ?? '';
