import type { Product } from '../api/products';
import { parseDecimal } from '../decimal';
import { COST_PLACES, fromCents, fromCostUnits, fromHundredths, toCents, toCostUnits, toHundredths } from '../money';
import { type BilledPart, type Costed, type CostedLine, mapFigures, mapParts } from './figures';
import { governingNcfType } from './ncf';
import type { SupplierNoteTerms } from './notes';
import type { PurchaseLineTerms, PurchaseTerms } from './pricing';
import type { PurchaseLine, PurchaseWithLines } from './records';
import type { PurchaseInput, PurchaseLineInput, SupplierNoteInput } from './schemas';

/** Forms price what is typed before it is valid, so anything unreadable counts as nothing. */
const read = (text: string | null, places = 2): number => Math.max(0, parseDecimal(text ?? '', places) ?? 0);

const readIfGiven = (text: string | null): number | null => (text ? read(text) : null);

export type LineProduct = Pick<Product, 'name' | 'kind' | 'tax' | 'tracksStock'>;

export function purchaseLineTermsOf(
  line: PurchaseLineInput & { id: string },
  product?: LineProduct,
): PurchaseLineTerms {
  return {
    id: line.id,
    productId: line.productId,
    description: product?.name ?? line.description ?? '',
    kind: product?.kind ?? line.kind ?? 'goods',
    qty: read(line.qty),
    unitCost: read(line.unitCost, COST_PLACES),
    discount: read(line.discount),
    tax: line.tax ?? product?.tax ?? 'exempt',
    stocked: product?.tracksStock ?? false,
  };
}

type PricedFields = BilledPart | 'ncf' | 'modifiedNcf' | 'costsIncludeTax' | 'taxToCost' | 'taxProrated';

export function purchaseTermsOf(
  input: Pick<PurchaseInput, PricedFields> & Partial<Pick<PurchaseInput, 'ecf'>>,
  lines: PurchaseLineTerms[],
): PurchaseTerms {
  return {
    ...mapParts(input, read),
    tax: readIfGiven(input.tax),
    type: governingNcfType(input.ecf?.type ?? input.ncf, input.modifiedNcf) ?? 'taxCredit',
    lines,
    costsIncludeTax: input.costsIncludeTax,
    taxToCost: read(input.taxToCost),
    taxProrated: read(input.taxProrated),
  };
}

export function supplierNoteTermsOf(
  input: Pick<SupplierNoteInput, BilledPart | 'lines' | 'returnsStock'>,
): SupplierNoteTerms {
  const lines = input.lines.map(({ lineId, qty }) => ({ lineId, qty: read(qty) }));
  return { ...mapParts(input, readIfGiven), lines, returnsStock: input.returnsStock };
}

export const toPurchaseLine = (line: CostedLine): PurchaseLine => ({
  ...line,
  qty: fromHundredths(line.qty),
  unitCost: fromCostUnits(line.unitCost),
  discount: fromCents(line.discount),
  subtotal: fromCents(line.subtotal),
  taxAmount: fromCents(line.taxAmount),
});

export const costedOf = (record: PurchaseWithLines): Costed => ({
  figures: mapFigures(record, toCents),
  lines: record.lines.map((line) => ({
    ...line,
    qty: toHundredths(line.qty),
    unitCost: toCostUnits(line.unitCost),
    discount: toCents(line.discount),
    subtotal: toCents(line.subtotal),
    taxAmount: toCents(line.taxAmount),
  })),
});
