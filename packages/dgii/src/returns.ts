import {
  type Cents,
  type Day,
  FILE_LIMITS,
  type FileFormat,
  fromCents,
  isUnderOwnTaxId,
  type PurchaseRecord,
  purchasePaymentOf,
  purchaseTypeOf,
  Refused,
  type SaleRecord,
  saleFormsOf,
  type VoidedPaper,
  voidedNumbersOf,
} from '@pos/core';

// The 606, 607 and 608 of Norma 07-2018, annexes A to C.

const INCOME_FROM_OPERATIONS = '01';

const date = (day: Day | null | undefined): string => day?.replaceAll('-', '') ?? '';
const ifAny = (cents: Cents | undefined): string => (cents ? fromCents(cents) : '');
const identity = (taxId: string | null): string[] => (taxId ? [taxId, taxId.length === 9 ? '1' : '2'] : ['', '']);

export function line606(purchase: PurchaseRecord, filerTaxId: string): string {
  const { goods, services, tax, taxToCost, withheld } = purchase;
  const { paidOn, form } = purchasePaymentOf(purchase);
  const unlessAbroad = (cents: Cents | undefined): string =>
    purchaseTypeOf(purchase) === 'abroad' ? '' : ifAny(cents);
  return [
    ...identity(isUnderOwnTaxId(purchase) ? filerTaxId : purchase.taxId),
    purchase.expenseCode,
    purchase.ncf,
    purchase.modifiedNcf ?? '',
    date(purchase.day),
    date(paidOn),
    ifAny(services),
    ifAny(goods),
    fromCents(services + goods),
    fromCents(tax),
    unlessAbroad(withheld?.itbis),
    unlessAbroad(purchase.taxProrated),
    unlessAbroad(taxToCost),
    fromCents(tax - taxToCost),
    '',
    withheld?.isr ? (withheld.isrType ?? '') : '',
    ifAny(withheld?.isr),
    '',
    unlessAbroad(purchase.excise),
    unlessAbroad(purchase.otherTaxes),
    unlessAbroad(purchase.tip),
    form,
  ].join('|');
}

function buyerOf({ taxId, foreignId }: SaleRecord): string[] {
  // A passport is free text, and the file is ASCII with no way to escape its separator.
  const passport = foreignId?.normalize('NFD').replace(/[^A-Za-z0-9]/g, '');
  return !taxId && passport ? [passport, '3'] : identity(taxId);
}

export function line607(sale: SaleRecord): string {
  const { withheld } = sale;
  const forms = sale.isCreditNote ? undefined : saleFormsOf(sale);
  return [
    ...buyerOf(sale),
    sale.ncf,
    sale.modifiedNcf ?? '',
    INCOME_FROM_OPERATIONS,
    date(sale.issuedOn),
    date(withheld?.day),
    fromCents(sale.subtotal),
    fromCents(sale.tax),
    ifAny(withheld?.itbis),
    '',
    ifAny(withheld?.isr),
    ...['', '', ''],
    ifAny(sale.tip),
    ifAny(forms?.cash),
    ifAny(forms?.transfer),
    ifAny(forms?.card),
    ifAny(forms?.credit),
    ...['', ''],
    ifAny(forms?.other),
  ].join('|');
}

export const lines608 = (run: VoidedPaper): string[] =>
  voidedNumbersOf(run).map((ncf) => [ncf, date(run.day), run.reason].join('|'));

export function refuseTooManyRecords(format: FileFormat, count: number): void {
  if (count > FILE_LIMITS[format]) throw new Refused({ code: 'too_many_records', format, limit: FILE_LIMITS[format] });
}

export function returnFile(format: FileFormat, filerTaxId: string, month: string, lines: readonly string[]): string {
  refuseTooManyRecords(format, lines.length);
  return [[format, filerTaxId, month.replace('-', ''), lines.length].join('|'), ...lines].join('\r\n');
}
