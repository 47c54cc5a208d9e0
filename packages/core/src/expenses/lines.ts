import type { DocumentLine } from '../api/documents';
import type { FieldError } from '../api/field-errors';
import { multiplyDivide, parseDecimal } from '../decimal';
import { spread } from '../discounts';
import type { ExpenseEcfType, Unit } from '../ecf';
import { type Cents, fromCents, fromHundredths } from '../money';
import type { Costed, CostedLine, PurchaseFigures } from '../purchases/figures';
import { generalItbisOn } from '../purchases/pricing';
import type { ExpenseEcfInput } from './schemas';

const MAX_ITEM_NAME = 80;
const COST_UNITS_PER_CENT = 100;
/** The general rate on payments abroad (Código Tributario, art. 305). Treaties and some services have others. */
export const ISR_ABROAD_PERCENT = 27;

type IsrTerms = Pick<ExpenseEcfInput, 'type' | 'isrPercent'>;

/** Forms show it as the percentage is typed, so one that is unreadable counts as nothing. */
export function withheldByEcf(
  { type, isrPercent }: IsrTerms,
  figures: PurchaseFigures,
): Record<'itbis' | 'isr', Cents> {
  const percent = type === 'E43' ? 0 : Math.max(0, parseDecimal(isrPercent ?? '', 2) ?? 0);
  return { itbis: figures.tax, isr: multiplyDivide(figures.services, percent, 10_000) };
}

/** How ITBIS that was given as one amount falls on the goods and the services. Null if no rate explains it. */
function taxShares({ goods, services, tax }: PurchaseFigures): Cents[] | null {
  if (tax === 0 || tax === generalItbisOn(goods + services)) return spread(tax, [goods, services]);
  return tax === generalItbisOn(services) ? [0, tax] : null;
}

/** What keeps a purchase from being stated by an e-CF of this type. */
export function expenseErrors(ecf: ExpenseEcfInput, { figures, lines }: Costed): FieldError[] {
  const errors: FieldError[] = [];
  const add = (field: string, code: FieldError['code']): void => void errors.push({ field, code });
  for (const part of ['excise', 'otherTaxes', 'tip'] as const) if (figures[part] > 0) add(part, 'not_on_this_ncf');
  if (lines.length === 0 && !taxShares(figures)) add('tax', 'ecf_itbis_by_rate');
  if (ecf.type === 'E47') {
    if (lines.length === 0 && figures.goods > 0) add('goods', 'ecf_services_only');
    if (lines.some(({ kind }) => kind === 'goods')) add('lines', 'ecf_services_only');
  } else if (ecf.foreignId) add('ecf.foreignId', 'not_on_this_ncf');
  if (ecf.type === 'E43') {
    if (ecf.isrPercent !== null) add('ecf.isrPercent', 'not_on_this_ncf');
  } else if (figures.services > 0 && ecf.isrPercent === null) add('ecf.isrPercent', 'required');
  else if (withheldByEcf(ecf, figures).isr > 0 && !ecf.isrType) add('ecf.isrType', 'required');
  return errors;
}

type Billed = Omit<CostedLine, 'id' | 'stocked'>;

interface ExpenseContent extends Costed {
  description: string | null;
  costsIncludeTax: boolean;
  /** By product. */
  units: ReadonlyMap<string | null, Unit>;
}

function linesOfAmounts({ figures, description }: ExpenseContent): Billed[] {
  const shares = taxShares(figures) ?? [];
  const parts = [
    { kind: 'goods', subtotal: figures.goods, description: description ?? 'Bienes' },
    { kind: 'service', subtotal: figures.services, description: description ?? 'Servicios' },
  ] as const;
  return parts.flatMap((part, index): Billed[] => {
    const taxAmount = shares[index] ?? 0;
    const terms = { productId: null, qty: 100, unitCost: part.subtotal * COST_UNITS_PER_CENT, discount: 0 };
    return part.subtotal > 0 ? [{ ...part, ...terms, taxAmount, tax: taxAmount > 0 ? '18' : 'exempt' }] : [];
  });
}

const itemName = (text: string): string => Array.from(text).slice(0, MAX_ITEM_NAME).join('').trim();

/**
 * A document's prices are whole cents, and only an E41 takes discounts. Any other line is stated as one lot at its
 * exact value, with the quantity in its name.
 */
function termsOf(line: Billed, type: ExpenseEcfType, { costsIncludeTax, units }: ExpenseContent) {
  const qty = fromHundredths(line.qty);
  if (line.unitCost % COST_UNITS_PER_CENT === 0 && (type === 'E41' || line.discount === 0)) {
    const unitPrice = fromCents(line.unitCost / COST_UNITS_PER_CENT);
    const unit = units.get(line.productId) ?? 'unit';
    return { description: itemName(line.description), unit, qty, unitPrice, discount: fromCents(line.discount) };
  }
  const unitPrice = fromCents(line.subtotal + (costsIncludeTax ? line.taxAmount : 0));
  const description = itemName(qty === '1' ? line.description : `${qty} x ${line.description}`);
  return { description, unit: 'unit' as const, qty: '1', unitPrice, discount: '0.00' };
}

/** The purchase's own cents, never worked out again. No line names a product, since the e-CF moves no stock. */
export function expenseLinesOf(ecf: IsrTerms, content: ExpenseContent): DocumentLine[] {
  const lines = content.lines.length > 0 ? content.lines : linesOfAmounts(content);
  const services = lines.map(({ kind, subtotal }) => (kind === 'service' ? subtotal : 0));
  const isr = spread(withheldByEcf(ecf, content.figures).isr, services);
  return lines.map((line, index) => ({
    ...termsOf(line, ecf.type, content),
    productId: null,
    kind: line.kind,
    tax: line.tax,
    subtotal: fromCents(line.subtotal),
    taxAmount: fromCents(line.taxAmount),
    total: fromCents(line.subtotal + line.taxAmount),
    ...(ecf.type !== 'E43' && { withheld: { itbis: fromCents(line.taxAmount), isr: fromCents(isr[index] ?? 0) } }),
  }));
}
