import { CONSUMER_INVOICE_LIMIT } from '../ecf';
import { type Cents, sumOf } from '../money';
import { checkTaxId } from '../tax-id';
import { isUnderOwnTaxId, purchasePaymentOf, purchaseTypeOf } from './purchases';
import { forPurchases, forSales, type PurchaseRecord, type RecordRule, type SaleRecord, saleKindOf } from './records';
import { SALE_FORMS, saleFormsOf } from './sales';

/** Norma 06-10: more than this in cash supports neither the expense nor the credit. */
const CASH_LIMIT: Cents = 5_000_000;
/** An amount takes 12 characters. */
const LARGEST_AMOUNT: Cents = 99_999_999_999;

type Check = RecordRule<boolean>;

const in606 = (test: (purchase: PurchaseRecord) => boolean): Check =>
  forPurchases((purchase) => purchase.isReported && test(purchase));
const in607 = (test: (sale: SaleRecord) => boolean): Check =>
  forSales((sale) => sale.standing === 'fiscal' && test(sale));
const isInFile: Check = (record) => (record.side === 'sale' ? record.standing === 'fiscal' : record.isReported);

const isInformal = (purchase: PurchaseRecord): boolean => purchaseTypeOf(purchase) === 'informal';

/** Item 4 of DGII's alerts on the 606. */
function lacksWithholding(purchase: PurchaseRecord): boolean {
  const { tax, services, taxId, isRepeat, withheld } = purchase;
  if (tax === 0 || (withheld?.itbis ?? 0) > 0 || !purchasePaymentOf(purchase).paidOn) return false;
  return isInformal(purchase) || (services > 0 && (taxId?.length === 11 || isRepeat));
}

function lacksBuyer({ ncf, modifiedNcf, taxId, foreignId, total }: SaleRecord): boolean {
  const kind = saleKindOf(modifiedNcf ?? ncf);
  if (kind === 'export' || (kind === 'consumer' && total < CONSUMER_INVOICE_LIMIT)) return false;
  return !taxId && !foreignId;
}

/** What DGII would refuse, as far as it can be told here. */
const REFUSED = {
  supplierWithoutTaxId: in606((purchase) => !isUnderOwnTaxId(purchase) && !purchase.taxId),
  informalWithoutCedula: in606((purchase) => isInformal(purchase) && purchase.taxId?.length === 9),
  informalIsRegistered: in606((purchase) => isInformal(purchase) && purchase.registry === 'active'),
  supplierInactive: in606(
    (purchase) => purchase.registry === 'inactive' && !isInformal(purchase) && !isUnderOwnTaxId(purchase),
  ),
  itbisNotWithheld: in606(lacksWithholding),
  withheldOverItbis: (record) => isInFile(record) && (record.withheld?.itbis ?? 0) > record.tax,
  isrWithoutType: in606(({ withheld }) => withheld !== null && withheld.isr > 0 && !withheld.isrType),
  paidBeforeIssue: in606((purchase) => (purchasePaymentOf(purchase).paidOn ?? purchase.day) < purchase.day),
  duplicateNcf: in606(({ isDuplicate }) => isDuplicate),
  noteWithoutInvoice: in606(({ isOrphan }) => isOrphan),
  buyerMissing: in607(lacksBuyer),
  paymentsMissTotal: in607((sale) => {
    const forms = saleFormsOf(sale);
    return !sale.isCreditNote && sumOf(SALE_FORMS, (form) => forms[form]) !== sale.total;
  }),
  amountTooLong: (record) => isInFile(record) && record.total > LARGEST_AMOUNT,
} satisfies Record<string, Check>;

/** What is not finished, so that the month may still change. */
const PENDING = {
  ecfRejected: (record) => record.isRejected && !record.isRepeat,
  ecfUnnumbered: forSales((sale) => sale.standing === 'unnumbered' && !sale.isRepeat),
} satisfies Record<string, Check>;

const DOUBTFUL = {
  taxIdFailsCheck: (record) =>
    isInFile(record) &&
    record.taxId !== null &&
    !(record.side === 'purchase' && isUnderOwnTaxId(record)) &&
    checkTaxId(record.taxId).problem !== null,
  seriesB: in606(
    (purchase) =>
      Boolean(purchase.ncf?.startsWith('B')) &&
      !purchase.isRepeat &&
      !isInformal(purchase) &&
      !isUnderOwnTaxId(purchase),
  ),
  cashOverLimit: in606(({ settled }) => sumOf(settled, ({ by, cents }) => (by === 'cash' ? cents : 0)) > CASH_LIMIT),
  withheldOutside606: forPurchases(
    ({ isReported, isOpening, withheld }) => !isReported && !isOpening && withheld !== null,
  ),
  withheldOnOpeningBalance: ({ isOpening }) => isOpening ?? false,
  soldWithoutNcf: forSales((sale) => sale.standing === 'nonFiscal' && !sale.isRepeat),
  replacedLater: forSales((sale) => sale.replacedBy !== null && !sale.isRepeat),
} satisfies Record<string, Check>;

export const CHECKS = { ...REFUSED, ...PENDING, ...DOUBTFUL };
export type CheckName = keyof typeof CHECKS;
export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

/** Findings that no line of a return shows. They are looked for anew even in a closed month. */
export const LOOSE_ENDS = [
  'changedSinceClosing',
  'voidedNumberUsed',
  'ecfUnsent',
  'unbilledDeliveries',
  'unrecordedEcf',
] as const;
export type LooseEnd = (typeof LOOSE_ENDS)[number];

export type FindingName = CheckName | LooseEnd;
export const FINDING_NAMES = [...LOOSE_ENDS, ...CHECK_NAMES] as const;

export const SEVERITIES = ['refused', 'pending', 'doubtful'] as const;
export type Severity = (typeof SEVERITIES)[number];

export function severityOf(name: FindingName): Severity {
  if (name in REFUSED || name === 'voidedNumberUsed') return 'refused';
  return name in DOUBTFUL ? 'doubtful' : 'pending';
}
