import type { ItemKind } from '../ecf';
import { type Cents, type Hundredths, sumOf } from '../money';
import type { ShopTax } from '../totals';

/** What a supplier bills. They add up to the total, and each has its own column in the 606. */
export const BILLED_PARTS = ['goods', 'services', 'tax', 'excise', 'otherTaxes', 'tip'] as const;
export type BilledPart = (typeof BILLED_PARTS)[number];

/** `taxToCost` and `taxProrated` are parts of `tax`. */
export type PurchaseFigures = Record<BilledPart | 'taxToCost' | 'taxProrated' | 'total', Cents>;

/** A line as it is stored. A credit note's line has the id of the purchase's line that it credits. */
export interface CostedLine {
  id: string;
  productId: string | null;
  description: string;
  kind: ItemKind;
  qty: Hundredths;
  /** In ten-thousandths of a peso. */
  unitCost: number;
  discount: Cents;
  tax: ShopTax;
  subtotal: Cents;
  taxAmount: Cents;
  /** Whether it moved stock. */
  stocked: boolean;
}

/** A purchase or a credit note, as far as its money and quantities go. */
export interface Costed {
  figures: PurchaseFigures;
  lines: CostedLine[];
}

export const billedTotal = (parts: Record<BilledPart, Cents>): Cents => sumOf(BILLED_PARTS, (part) => parts[part]);

export const subtotalOfKind = (lines: readonly Pick<CostedLine, 'kind' | 'subtotal'>[], kind: ItemKind): Cents =>
  sumOf(lines, (line) => (line.kind === kind ? line.subtotal : 0));

export const mapParts = <From, To>(
  parts: Record<BilledPart, From>,
  convert: (value: From) => To,
): Record<BilledPart, To> =>
  Object.fromEntries(BILLED_PARTS.map((part) => [part, convert(parts[part])])) as Record<BilledPart, To>;

export function mapFigures<From, To>(
  figures: Record<keyof PurchaseFigures, From>,
  convert: (value: From) => To,
): Record<keyof PurchaseFigures, To> {
  const { taxToCost, taxProrated, total } = figures;
  return {
    ...mapParts(figures, convert),
    taxToCost: convert(taxToCost),
    taxProrated: convert(taxProrated),
    total: convert(total),
  };
}
