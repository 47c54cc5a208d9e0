import { type Document, invoiceInput, type SaleContext, sourceFinder, startOfDay } from '@pos/core';
import { stockOf } from '@pos/sync';
import { useMemo } from 'react';
import { useShop, useShopState } from '@/data';
import type { DocumentForm } from './form';

const paperDay = invoiceInput.shape.paper.unwrap().shape.issuedOn;

/** The till's view of the shop, but of the chosen warehouse, with the document's sources and on its paper's day. */
export function useSaleContext(id: string, form: DocumentForm, sources: Document[]): SaleContext {
  const { customerId, warehouseId, paper } = form;
  const snapshot = useShopState((current) => current);
  const soldOn = paperDay.safeParse(paper?.issuedOn).data;
  return {
    ...useShop().saleContext({ id, customerId }),
    ...(soldOn && { issuedAt: startOfDay(soldOn) }),
    sourceOf: useMemo(() => sourceFinder(sources), [sources]),
    stock: (productId) => stockOf(snapshot, productId, warehouseId),
  };
}
