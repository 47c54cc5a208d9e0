import { can, type Permission } from '@pos/core';
import { useShopState } from '@/data';
import type { IconName } from '@/ui';

const PLACES = [
  { name: 'till', icon: 'cash-register', permission: 'till.use' },
  { name: 'documents', icon: 'file-document-outline', permission: 'documents.browse' },
  // A cashier sees customers and products at the till, and has no need of their lists.
  { name: 'customers', icon: 'account-multiple-outline', permission: 'documents.browse' },
  { name: 'products', icon: 'package-variant-closed', permission: 'documents.browse' },
  { name: 'stock', icon: 'warehouse', permission: 'stock.read' },
  { name: 'purchases', icon: 'cart-arrow-down', permission: 'purchases.write' },
  { name: 'suppliers', icon: 'truck-outline', permission: 'purchases.write' },
  { name: 'accounts', icon: 'hand-coin-outline', permission: 'accounts.manage' },
  { name: 'shifts', icon: 'cash-clock', permission: 'shifts.readAll' },
  { name: 'reports', icon: 'chart-bar', permission: 'reports.read' },
  { name: 'taxes', icon: 'calculator-variant-outline', permission: 'reports.read' },
  { name: 'fiscal', icon: 'bank-outline', permission: 'fiscal.follow' },
  { name: 'settings', icon: 'cog-outline', permission: 'business.manage' },
] as const satisfies { name: string; icon: IconName; permission: Permission }[];

export type Place = (typeof PLACES)[number];

/** Where the person's role can go: Home's tiles, and the rail. Each is at `/name`. */
export function usePlaces(): Place[] {
  const role = useShopState((snapshot) => snapshot.role);
  return PLACES.filter(({ permission }) => role && can(role, permission));
}
