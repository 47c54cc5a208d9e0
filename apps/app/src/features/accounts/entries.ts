import { type AccountEntry, can, type EntryKind, type Permission } from '@pos/core';
import { router } from 'expo-router';
import { useShopState } from '@/data';
import { textOf } from '@/i18n';
import { accountsText } from '@/i18n/accounts';

type Place = [path: string, permission: Permission];
const DOCUMENTS: Place = ['/documents', 'documents.browse'];
const PURCHASES: Place = ['/purchases', 'purchases.write'];
const PAYMENTS: Place = ['/accounts/payments', 'debts.collect'];

const PLACES: Record<EntryKind, Place | null> = {
  opening: null,
  invoice: DOCUMENTS,
  credit_note: DOCUMENTS,
  debit_note: DOCUMENTS,
  purchase: PURCHASES,
  supplier_note: PURCHASES,
  payment: PAYMENTS,
  withholding: PAYMENTS,
  refund: PAYMENTS,
  reversal: PAYMENTS,
};

type Linked = Pick<AccountEntry, 'kind' | 'recordId'>;

/** Gives what opens an entry's record, if it has one that this person may open. */
export function useEntryLink(): (entry: Linked) => (() => void) | undefined {
  const role = useShopState((snapshot) => snapshot.role);
  return ({ kind, recordId }) => {
    const place = PLACES[kind];
    return place && role && can(role, place[1]) ? () => router.push(`${place[0]}/${recordId}`) : undefined;
  };
}

/** "Factura E310000000012". */
export const entryName = ({ kind, label }: Pick<AccountEntry, 'kind' | 'label'>): string =>
  `${textOf(accountsText).kinds[kind]} ${label}`.trim();

/** Its number alone, if it has one. */
export const shortName = (entry: AccountEntry): string => entry.label || entryName(entry);
