import type { Day } from '../calendar';
import type { Cents } from '../money';
import type { IsrType } from '../payments/withholding';
import type { ExpenseCode } from '../purchases/schemas';
import type { CountedMethod } from '../shifts';
import type { Tax } from '../totals';

// What the returns are worked out from: each document as it stood at the end of the period. Amounts are never negative.

/** What has settled a debt: money, tax that the payer kept back, or a credit such as a note. */
export type SettledBy = CountedMethod | 'withholding' | 'credit';

export interface Settled {
  by: SettledBy;
  cents: Cents;
  day: Day;
}

/** What the period's payments withheld of one document. */
export interface Withheld {
  /** Of the last of them. */
  day: Day;
  itbis: Cents;
  isr: Cents;
  isrType: IsrType | null;
}

interface Recorded {
  id: string;
  /** Its NCF, or else its own number. */
  label: string;
  name: string | null;
  taxId: string | null;
  ncf: string | null;
  modifiedNcf: string | null;
  day: Day;
  isCreditNote: boolean;
  /** It is of an earlier period, and comes up again only for what was withheld in this one. */
  isRepeat: boolean;
  /** It stands for a payment that withheld on an opening balance, whose invoices were never recorded here. */
  isOpening?: true;
  tax: Cents;
  tip: Cents;
  total: Cents;
  /** In the order in which they were made. */
  settled: Settled[];
  withheld: Withheld | null;
  /** Its e-CF stands rejected by DGII, or waits behind an invoice that does. */
  isRejected: boolean;
}

export interface SaleRecord extends Recorded {
  side: 'sale';
  /** Only a `fiscal` one has an `ncf`. The ITBIS of all four is owed. */
  standing: 'fiscal' | 'nonFiscal' | 'rejected' | 'unnumbered';
  /** What it is, or will be once it is reissued or numbered. Null on a non-fiscal one. */
  ecfType: string | null;
  isDebitNote: boolean;
  /** A credit note after 30 days. */
  isLate: boolean;
  foreignId: string | null;
  /** The date on the receipt: later than `day` on one that replaces another. */
  issuedOn: Day;
  /** The e-CF of a later month that replaced its receipt. */
  replacedBy: string | null;
  subtotal: Cents;
  rates: Partial<Record<Tax, { base: Cents; tax: Cents }>>;
  exportedServices: Cents;
  /** Net of change. */
  tenders: Partial<Record<CountedMethod | 'credit' | 'storeCredit', Cents>>;
}

export interface PurchaseRecord extends Recorded {
  side: 'purchase';
  /** Whether it has a line in the 606. */
  isReported: boolean;
  expenseCode: ExpenseCode;
  goods: Cents;
  services: Cents;
  /** What its lines say; null when it was entered by amount. */
  taxOnServices: Cents | null;
  taxToCost: Cents;
  taxProrated: Cents;
  excise: Cents;
  otherTaxes: Cents;
  /** Another purchase has the same RNC and NCF. */
  isDuplicate: boolean;
  /** A note whose invoice is in no 606. */
  isOrphan: boolean;
  /** In DGII's registry, where that has been loaded and has the supplier. */
  registry: 'active' | 'inactive' | null;
}

export type FilingRecord = SaleRecord | PurchaseRecord;

const KINDS = {
  '01': 'taxCredit',
  '02': 'consumer',
  '03': 'debitNote',
  '04': 'creditNote',
  '14': 'special',
  '15': 'government',
  '16': 'export',
  '31': 'taxCredit',
  '32': 'consumer',
  '33': 'debitNote',
  '34': 'creditNote',
  '44': 'special',
  '45': 'government',
  '46': 'export',
} as const;
export type SaleKind = (typeof KINDS)[keyof typeof KINDS];

/** A paper receipt and its electronic twin are of one kind. */
export const saleKindOf = (ncf: string | null): SaleKind | undefined => KINDS[ncf?.slice(1, 3) as keyof typeof KINDS];

/** A rule that concerns only sales or only purchases says so, and the others need not be read for it. */
export type RecordRule<Result> = ((record: FilingRecord) => Result | false) & { side?: FilingRecord['side'] };

export const forSales = <Result>(rule: (sale: SaleRecord) => Result | false): RecordRule<Result> =>
  Object.assign((record: FilingRecord) => record.side === 'sale' && rule(record), { side: 'sale' as const });

export const forPurchases = <Result>(rule: (purchase: PurchaseRecord) => Result | false): RecordRule<Result> =>
  Object.assign((record: FilingRecord) => record.side === 'purchase' && rule(record), { side: 'purchase' as const });
