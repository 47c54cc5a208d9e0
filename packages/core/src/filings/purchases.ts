import type { Day } from '../calendar';
import { multiplyDivide } from '../decimal';
import { type Cents, sumOf } from '../money';
import { governingNcfType, type NcfType, ncfTypeOf } from '../purchases/ncf';
import type { PurchaseRecord } from './records';

const FORM_CODES = { cash: '01', transfer: '02', card: '03', owed: '04', note: '06', mixed: '07' } as const;

/** Columns 7 and 23 of the 606. A credit note is set against the account, so it has no payment of its own. */
export function purchasePaymentOf(purchase: PurchaseRecord): { paidOn: Day | null; form: string } {
  const { settled, withheld, total } = purchase;
  if (purchase.isCreditNote) return { paidOn: null, form: FORM_CODES.owed };
  const money = settled.flatMap(({ by, day }) => (by === 'withholding' || by === 'credit' ? [] : [{ by, day }]));
  const isSettled = settled.length > 0 && sumOf(settled, ({ cents }) => cents) >= total;
  const lastDay = money.reduce<Day | null>((last, { day }) => (last && last > day ? last : day), null);
  const paidOn = withheld?.day ?? lastDay;
  const [first] = money;
  if (!first) return { paidOn, form: isSettled ? FORM_CODES.note : FORM_CODES.owed };
  const isOneWay = isSettled && money.every(({ by }) => by === first.by);
  return { paidOn, form: isOneWay ? FORM_CODES[first.by] : FORM_CODES.mixed };
}

/** That of its invoice, for a note. */
export const purchaseTypeOf = ({ ncf, modifiedNcf, isCreditNote }: PurchaseRecord): NcfType | undefined =>
  isCreditNote ? ncfTypeOf(modifiedNcf) : governingNcfType(ncf, modifiedNcf);

/** A minor expense and a payment abroad go under the filer's own RNC. */
export function isUnderOwnTaxId(purchase: PurchaseRecord): boolean {
  const type = purchaseTypeOf(purchase);
  return type === 'minor' || type === 'abroad';
}

/** The services' share of a part of its ITBIS. The rest is the goods'. */
export function servicesShareOf({ goods, services, tax, taxOnServices }: PurchaseRecord, part: Cents): Cents {
  const [share, whole] = taxOnServices === null ? [services, goods + services] : [Math.min(taxOnServices, tax), tax];
  return whole === 0 ? 0 : multiplyDivide(part, share, whole);
}
