import { type Document, dayOf, matchesTerms, searchKey, searchTerms } from '@pos/core';
import { useEffect, useState } from 'react';
import { useShop, useShopState } from '@/data';
import { numberOf } from './document-status';
import type { Filters } from './list-filters';

interface Filter extends Filters {
  search: string;
  shiftId: string | undefined;
}

function matches(sale: Document, filter: Filter): boolean {
  const { encf, buyer } = sale;
  const { search, from, to } = filter;
  const day = dayOf(sale.issuedAt);
  const exact = ['shiftId', 'type', 'status', 'fiscalStatus', 'customerId'] as const;
  return (
    exact.every((name) => !filter[name] || sale[name] === filter[name]) &&
    day >= from &&
    (!to || day <= to) &&
    matchesTerms(searchKey(numberOf(sale), encf, buyer?.name ?? null, buyer?.taxId ?? null), searchTerms(search))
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
