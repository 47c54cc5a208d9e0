import {
  type CountedMethod,
  type commands,
  dayOf,
  type ExpenseCode,
  type ExpenseEcfInput,
  type ExpenseEcfType,
  governingNcfType,
  type InputOf,
  type IsrType,
  type ItemKind,
  NCF_RULES,
  type NcfType,
  ncfTypeOf,
  normalizeTypedNumber,
  type Priced,
  type Purchase,
  type PurchaseFigures,
  pricePurchase,
  purchaseLineTermsOf,
  purchaseTermsOf,
  type ShopTax,
  toCents,
  withheldByEcf,
} from '@pos/core';

export type Mode = 'lines' | 'amount';

export interface LineValues {
  /** Not `id`, which the form's library takes for itself. */
  lineId: string;
  productId: string | null;
  description: string;
  kind: ItemKind;
  stocked: boolean;
  qty: string;
  unitCost: string;
  discount: string;
  tax: ShopTax;
}

export const EXTRAS = ['excise', 'otherTaxes', 'tip', 'taxToCost', 'taxProrated'] as const;
export type Extra = (typeof EXTRAS)[number];

export interface PurchaseValues extends Record<Extra | 'goods' | 'services' | 'tax', string> {
  supplierId: string;
  noNcf: boolean;
  ncf: string;
  modifiedNcf: string;
  /** The e-CF to issue with it, if it has a type. */
  ecf: { type: ExpenseEcfType | ''; isrPercent: string; isrType: IsrType | null; foreignId: string };
  day: string;
  expenseCode: ExpenseCode | '';
  description: string;
  mode: Mode;
  warehouseId: string;
  lines: LineValues[];
  costsIncludeTax: boolean;
  terms: 'credit' | 'paid';
  dueOn: string;
  /** Whether the payment made with it is corrected too. Null until the person says. */
  redoesPayment: boolean | null;
  /** The amounts that the withholding was worked out on. */
  withheldOn: Pick<PurchaseFigures, 'services' | 'tax'>;
  payment: {
    method: CountedMethod | '';
    reference: string;
    shiftId: string | null;
    itbisWithheld: string;
    isrWithheld: string;
    isrType: IsrType | null;
  };
}

export const typedAmount = (typed: string, applies = true): string | null =>
  (applies && normalizeTypedNumber(typed)) || null;

export const typeOf = ({ ecf, noNcf, ncf, modifiedNcf }: PurchaseValues): NcfType =>
  governingNcfType(ecf.type || (noNcf ? null : ncf), modifiedNcf) ?? 'taxCredit';

export const isDebitNote = ({ ecf, noNcf, ncf }: PurchaseValues): boolean =>
  !ecf.type && !noNcf && ncfTypeOf(ncf) === 'debitNote';

/** The further amounts that this type of receipt can carry. */
export function extrasOf(values: PurchaseValues): readonly Extra[] {
  const type = typeOf(values);
  if (values.ecf.type === 'E41') return ['taxToCost', 'taxProrated'];
  if (type === 'abroad' || values.ecf.type) return [];
  return NCF_RULES[type].itbis === 'credit' ? EXTRAS : ['excise', 'otherTaxes', 'tip'];
}

function ecfOf({ ecf: { type, isrPercent, isrType, foreignId } }: PurchaseValues): ExpenseEcfInput | null {
  if (!type) return null;
  return { type, isrPercent: typedAmount(isrPercent), isrType, foreignId: type === 'E47' ? foreignId : null };
}

/** What the e-CF that is about to be issued will say is withheld. */
export function withheldByValues(values: PurchaseValues, figures: PurchaseFigures): Record<'itbis' | 'isr', number> {
  const ecf = ecfOf(values);
  return ecf ? withheldByEcf(ecf, figures) : { itbis: 0, isr: 0 };
}

/** What is hidden is left out, so that nothing counts, or is refused, out of sight. */
function billedOf(values: PurchaseValues) {
  const type = typeOf(values);
  const [isByLines, issued] = [values.mode === 'lines', values.ecf.type];
  const extra = (name: Extra): string | null => typedAmount(values[name], extrasOf(values).includes(name));
  return {
    ncf: values.noNcf || issued ? null : values.ncf,
    ecf: ecfOf(values),
    modifiedNcf: isDebitNote(values) ? values.modifiedNcf : null,
    lines: (isByLines ? values.lines : []).map((line) => ({
      id: line.lineId,
      productId: line.productId,
      description: line.description,
      kind: line.kind,
      qty: normalizeTypedNumber(line.qty),
      unitCost: normalizeTypedNumber(line.unitCost),
      discount: typedAmount(line.discount),
      tax: line.tax,
    })),
    costsIncludeTax: isByLines && values.costsIncludeTax,
    goods: typedAmount(values.goods, !isByLines && issued !== 'E47'),
    services: typedAmount(values.services, !isByLines),
    tax: typedAmount(values.tax, NCF_RULES[type].itbis !== 'none' && !(issued && isByLines)),
    excise: extra('excise'),
    otherTaxes: extra('otherTaxes'),
    tip: extra('tip'),
    taxToCost: extra('taxToCost'),
    taxProrated: extra('taxProrated'),
  };
}

export function priceValues(values: PurchaseValues): Priced {
  const billed = billedOf(values);
  const lines = billed.lines.map((line) => purchaseLineTermsOf(line));
  return pricePurchase(purchaseTermsOf(billed, lines));
}

/** A payment made with a purchase took its supplier, date and total, so by default it is as wrong as they were. */
export function redoesPayment(values: PurchaseValues, old: Purchase | undefined): boolean {
  if (!old?.payment) return false;
  const isSame =
    values.supplierId === old.supplier.id &&
    values.day === old.day &&
    priceValues(values).figures.total === toCents(old.total);
  return values.redoesPayment ?? !isSame;
}

export const asksTerms = (values: PurchaseValues, old: Purchase | undefined): boolean =>
  !old?.payment || redoesPayment(values, old);

export function toPurchaseInput(
  id: string,
  values: PurchaseValues,
  old: Purchase | undefined,
): InputOf<typeof commands.recordPurchase> {
  const { supplierId, day, description, warehouseId, payment } = values;
  const terms = asksTerms(values, old) ? values.terms : null;
  const isCash = payment.method === 'cash';
  const paid = {
    ...(!values.ecf.type && payment),
    method: payment.method as CountedMethod,
    reference: isCash ? null : payment.reference,
    shiftId: isCash ? payment.shiftId : null,
  };
  return {
    ...billedOf(values),
    id,
    supplierId,
    day: values.ecf.type ? dayOf(Date.now()) : day,
    description,
    warehouseId,
    expenseCode: values.expenseCode as ExpenseCode,
    dueOn: terms === 'credit' ? values.dueOn : null,
    payment: terms === 'paid' ? paid : null,
  };
}
