import {
  type ComposedType,
  type DocumentLine,
  fromHundredths,
  type LineLink,
  type Product,
  type ProposedLine,
  type SaleEcfType,
} from '@pos/core';
import { newId } from '@/platform/ids';
import { readTyped } from '../till';

/** Figures are kept as typed. A discount that ends in "%" is a percentage. */
export interface FormLine extends Pick<DocumentLine, 'productId' | 'description' | 'kind' | 'unit' | 'tax' | 'qty'> {
  key: string;
  /** Null follows the product's price, or the one agreed with the customer. */
  unitPrice: string | null;
  /** Null follows the share of its source's discount that goes with the quantity. */
  discount: string | null;
  source: LineLink | null;
  origin: ProposedLine['origin'] | null;
}

export interface Buyer {
  name: string;
  taxId: string;
}

export interface DocumentForm {
  type: ComposedType;
  customerId: string | null;
  /** Counts only when there is no customer. */
  buyer: Buyer;
  ecfType: SaleEcfType;
  warehouseId: string;
  dueOn: string;
  pricesIncludeTax: boolean;
  legalTip: boolean;
  discount: string;
  note: string;
  lines: FormLine[];
}

export const freeTextLine = (): FormLine => ({
  key: newId(),
  productId: null,
  description: '',
  kind: 'goods',
  unit: 'unit',
  tax: '18',
  qty: '1',
  unitPrice: '',
  discount: '',
  source: null,
  origin: null,
});

export function productLine({ id, name, kind, unit, tax }: Product): FormLine {
  return { ...freeTextLine(), productId: id, description: name, kind, unit, tax, unitPrice: null };
}

/** Scanning a product again adds one to its line, unless that line has terms of its own. */
export function withScanned(lines: FormLine[], product: Product): FormLine[] {
  const same = lines.find(
    (line) => line.productId === product.id && !line.source && line.unitPrice === null && !line.discount,
  );
  const qty = same && readTyped(same.qty, 'positiveQuantity').value;
  if (!qty) return [...lines, productLine(product)];
  return lines.map((line) => (line === same ? { ...line, qty: fromHundredths(qty + 100) } : line));
}
