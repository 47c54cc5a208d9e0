import {
  type Document,
  type FiscalStatus,
  formatDocumentNumber,
  matchesTerms,
  searchKey,
  searchTerms,
} from '@pos/core';
import { useEffect, useState } from 'react';
import { useShop, useShopState } from '@/data';

interface Filter {
  search: string;
  shiftId: string | undefined;
  status: FiscalStatus | '';
}

function matches(sale: Document, { search, shiftId, status }: Filter): boolean {
  const { number, encf, buyer } = sale;
  const key = searchKey(
    number === null ? null : formatDocumentNumber(number, sale.type),
    encf,
    buyer?.name ?? null,
    buyer?.taxId ?? null,
  );
  return (
    (!shiftId || sale.shiftId === shiftId) &&
    (!status || sale.fiscalStatus === status) &&
    matchesTerms(key, searchTerms(search))
  );
}

/** Newest first: the sales that only this device has and, while the server is out of reach, those it acknowledged. */
export function useDeviceSales(filter: Filter, isOffline: boolean): Document[] {
  const shop = useShop();
  const unsentCount = useShopState(({ status }) => status.unsentSalesCount);
  const [acknowledged, setAcknowledged] = useState<Document[]>([]);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a sale that leaves the queue joins these
  useEffect(() => {
    if (isOffline) shop.acknowledgedSales().then(setAcknowledged, () => setAcknowledged([]));
  }, [shop, isOffline, unsentCount]);
  return [...shop.unsentSales().reverse(), ...(isOffline ? acknowledged : [])].filter((sale) => matches(sale, filter));
}
