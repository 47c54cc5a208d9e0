import { COMPOSED_TYPES, fromHundredths, type Product, proposal } from '@pos/core';
import { z } from 'zod';
import { newId } from '@/platform/ids';
import { readTyped } from '../till';

const proposed = proposal.shape.lines.element;

/** Figures are kept as typed. A discount that ends in "%" is a percentage. */
const figures = z.object({
  /** Null follows the product's price, or the one agreed with the customer. */
  unitPrice: z.string().nullable(),
  /** Null follows the share of its source's discount that goes with the quantity. */
  discount: z.string().nullable(),
  origin: proposed.shape.origin.nullable(),
});

/** Its `tax` is the one that it has on a receipt whose type fixes none. */
const formLine = proposed.pick({ productId: true, description: true, kind: true, unit: true, tax: true }).extend({
  ...figures.shape,
  key: z.string(),
  qty: z.string(),
  source: proposed.shape.source.nullable(),
  /** Its figures before the receipt type last changed them, until they are typed over. */
  former: figures.optional(),
});
export type FormLine = z.output<typeof formLine>;

/** A schema, since the device keeps the form and reads it back. */
export const documentForm = z.object({
  type: z.enum(COMPOSED_TYPES),
  customerId: z.string().nullable(),
  /** Counts only when there is no customer. */
  buyer: z.object({ name: z.string(), taxId: z.string(), foreignId: z.string().default('') }),
  /** Given when it records a paper receipt of a contingency. */
  paper: z.object({ ncf: z.string(), issuedOn: z.string() }).optional(),
  ecfType: proposal.shape.ecfType,
  warehouseId: z.string(),
  dueOn: z.string(),
  pricesIncludeTax: z.boolean(),
  legalTip: z.boolean(),
  discount: z.string(),
  note: z.string(),
  lines: z.array(formLine),
});
export type DocumentForm = z.output<typeof documentForm>;
export type Buyer = DocumentForm['buyer'];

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
