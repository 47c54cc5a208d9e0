import { type FieldError, fieldErrorMessages } from './api/field-errors';
import { type BackupsRefusals, backupsRefusals } from './backups/refusals';
import type { Day } from './calendar';
import { type CertificationRefusals, certificationRefusals } from './certification/refusals';
import type { EcfType } from './ecf';
import { type ExpensesRefusals, expensesRefusals } from './expenses/refusals';
import { type FilingsRefusals, filingsRefusals } from './filings/refusals';
import { type IssuingRefusals, issuingRefusals } from './issuing/refusals';
import { type PaymentsRefusals, paymentsRefusals } from './payments/refusals';
import type { Permission } from './permissions';
import { type PurchasesRefusals, purchasesRefusals } from './purchases/refusals';
import { type ReceivingRefusals, receivingRefusals } from './receiving/refusals';
import type { Descriptions, NoFacts } from './refusal-types';
import { type SigningRefusals, signingRefusals } from './signing/refusals';
import { type SpreadsheetsRefusals, spreadsheetsRefusals } from './spreadsheets/refusals';
import { type StockRefusals, stockRefusals } from './stock/refusals';
import { type TaxpayersRefusals, taxpayersRefusals } from './taxpayers/refusals';
import { type TeamRefusals, teamRefusals } from './team/refusals';

/** Every reason for which the server says no, with the facts that explain it. Amounts are decimal strings. */
export interface RefusalFacts
  extends IssuingRefusals,
    CertificationRefusals,
    ReceivingRefusals,
    FilingsRefusals,
    TeamRefusals,
    SigningRefusals,
    BackupsRefusals,
    ExpensesRefusals,
    StockRefusals,
    PurchasesRefusals,
    PaymentsRefusals,
    SpreadsheetsRefusals,
    TaxpayersRefusals {
  invalid_input: { errors: FieldError[] };
  malformed_request: { reason: string };
  too_large: NoFacts;
  rate_limited: NoFacts;
  not_found: NoFacts;
  internal_error: NoFacts;
  unauthenticated: NoFacts;
  cross_site_request: NoFacts;
  forbidden: { permission: Permission };
  unknown_email: NoFacts;
  wrong_password: NoFacts;
  setup_link_invalid: NoFacts;
  id_reused: NoFacts;
  pin_not_set: NoFacts;
  wrong_pin: { triesLeft: number };
  pin_locked: { minutes: number };
  shift_required: NoFacts;
  shift_closed: NoFacts;
  shift_already_open: NoFacts;
  register_in_use: { cashierName: string };
  unknown_product: { line: number };
  product_inactive: { line: number; description: string };
  price_changed: { line: number; description: string; unitPrice: string };
  price_mode_changed: NoFacts;
  discount_too_large: { line: number; description: string };
  insufficient_stock: { line: number; description: string; available: string };
  ticket_discount_too_large: NoFacts;
  /** `cap` is a percentage; `discount` is what an administrator would have to approve. */
  discount_over_cap: { cap: string; discount: string };
  setting_off: { setting: 'legalTip' | 'roundChange' };
  not_enough_cash: { available: string };
  /** Only ever a flag: the time that a till gave for a command completed offline was impossible. */
  wrong_clock: { claimedAt: string };
  author_not_on_device: NoFacts;
  total_too_large: NoFacts;
  unknown_customer: NoFacts;
  buyer_required: { ecfType: EcfType };
  underpaid: { missing: string };
  only_cash_may_overpay: { excess: string };
  credit_needs_customer: NoFacts;
  credit_limit_exceeded: { available: string };
  document_changed: NoFacts;
  document_locked: NoFacts;
  source_changed: { line: number };
  sources_differ: NoFacts;
  nothing_left: NoFacts;
  more_than_left: { line: number; description: string; available: string };
  invoice_rejected: NoFacts;
  invoice_unnumbered: NoFacts;
  invoice_not_found: NoFacts;
  not_rejected: NoFacts;
  verdict_pending: NoFacts;
  not_upgradable: NoFacts;
  not_fiscal: NoFacts;
  too_many_emails: NoFacts;
  certificate_missing: NoFacts;
  certificate_expired: { expiresOn: Day };
  sequence_missing: { ecfType: EcfType };
  sequence_exhausted: { ecfType: EcfType };
  sequence_expired: { ecfType: EcfType };
  dgii_sign_in_refused: { reason: string };
  dgii_unreachable: { reason: string };
}

export type RefusalCode = keyof RefusalFacts;
export type Refusal = { [Code in RefusalCode]: { code: Code } & RefusalFacts[Code] }[RefusalCode];

const onLine = (facts: { line: number }, text: string): string => `lines.${facts.line}: ${text}`;

const DESCRIPTIONS: Descriptions<RefusalFacts> = {
  ...issuingRefusals,
  ...certificationRefusals,
  ...receivingRefusals,
  ...filingsRefusals,
  ...teamRefusals,
  ...signingRefusals,
  ...backupsRefusals,
  ...expensesRefusals,
  ...stockRefusals,
  ...purchasesRefusals,
  ...paymentsRefusals,
  ...spreadsheetsRefusals,
  ...taxpayersRefusals,
  invalid_input: [422, ({ errors }) => errors.map((e) => `${e.field}: ${fieldErrorMessages[e.code]}`).join('; ')],
  malformed_request: [400, ({ reason }) => reason],
  too_large: [413, 'The request is larger than the stated limit'],
  rate_limited: [429, 'Too many attempts. Wait a minute and try again'],
  not_found: [404, 'There is no such record or route'],
  internal_error: [500, 'The server failed. Send the same request again'],
  unauthenticated: [401, 'Sign in again'],
  cross_site_request: [403, 'The session cookie works only on pages of this server'],
  forbidden: [403, ({ permission }) => `You lack the permission ${permission} in this business`],
  unknown_email: [401, 'No business account for this e-mail'],
  wrong_password: [401, 'password: wrong password'],
  setup_link_invalid: [403, 'The set-up link is wrong or was already used'],
  id_reused: [409, 'This id was already used with other content'],
  pin_not_set: [422, 'pin: choose a PIN before opening a shift'],
  wrong_pin: [422, ({ triesLeft }) => `pin: wrong PIN; ${triesLeft} tries left`],
  pin_locked: [429, ({ minutes }) => `pin: locked after repeated misses; try again in ${minutes} minutes`],
  shift_required: [422, 'shiftId: till sales and cash payments need an open shift'],
  shift_closed: [409, 'shiftId: the shift is closed'],
  shift_already_open: [409, 'You already have an open shift. Close it first'],
  register_in_use: [409, ({ cashierName }) => `registerId: ${cashierName} has an open shift on this register`],
  unknown_product: [422, (facts) => onLine(facts, 'there is no such product')],
  product_inactive: [422, (facts) => onLine(facts, `${facts.description} is no longer sold`)],
  price_changed: [422, (facts) => onLine(facts, `the price or tax differs; the price is now ${facts.unitPrice}`)],
  price_mode_changed: [422, "pricesIncludeTax: differs from the way the business's prices are kept"],
  discount_too_large: [422, (facts) => onLine(facts, 'the discount exceeds the amount of the line')],
  insufficient_stock: [422, (facts) => onLine(facts, `only ${facts.available} of ${facts.description} in stock`)],
  ticket_discount_too_large: [422, 'discount: exceeds the amount of the lines'],
  discount_over_cap: [
    422,
    ({ cap }) => `lines: a discount is over your cap of ${cap} %; an administrator can approve it`,
  ],
  setting_off: [422, ({ setting }) => `${setting}: is switched off in the business's settings`],
  not_enough_cash: [422, ({ available }) => `amount: the drawer should hold only ${available}`],
  wrong_clock: [422, ({ claimedAt }) => `The device gave the time ${claimedAt}, so its clock is wrong`],
  author_not_on_device: [403, 'authorId: no member with that id has signed in on this device'],
  total_too_large: [422, 'lines: the total exceeds 9999999999.99'],
  unknown_customer: [422, 'customerId: there is no such customer'],
  buyer_required: [422, ({ ecfType }) => `buyer: this ${ecfType} needs the buyer's name and identification`],
  underpaid: [422, ({ missing }) => `payments: ${missing} is still to pay`],
  only_cash_may_overpay: [422, ({ excess }) => `payments: ${excess} over the total; only cash may overpay`],
  credit_needs_customer: [422, 'customerId: a sale on credit needs a customer'],
  credit_limit_exceeded: [422, ({ available }) => `payments: over the credit limit; ${available} is available`],
  too_many_emails: [422, 'documentId: it has already been e-mailed 20 times'],
  document_changed: [409, 'revision: someone has changed the document since it was read'],
  document_locked: [409, 'The document is confirmed, or others were made from it. Correct it with a further one'],
  source_changed: [
    409,
    (facts) => onLine(facts, 'its source line was changed, voided or deleted, or is of another product'),
  ],
  sources_differ: [422, 'customerId: an order or delivery note is for another customer'],
  nothing_left: [422, 'Nothing is left to carry on or to return'],
  more_than_left: [422, (facts) => onLine(facts, `only ${facts.available} of ${facts.description} is left`)],
  invoice_rejected: [422, 'invoiceId: DGII rejected the invoice, so no note can refer to it'],
  invoice_unnumbered: [422, 'invoiceId: the invoice is still waiting for its eNCF'],
  invoice_not_found: [404, 'number: no invoice has this number'],
  not_rejected: [409, 'Only an e-CF that DGII has rejected can be reissued'],
  verdict_pending: [409, 'DGII has not accepted the E32 yet'],
  not_upgradable: [422, 'Only an E32 with no notes against it can be replaced by an E31'],
  not_fiscal: [404, 'The document has no e-CF'],
  certificate_missing: [422, 'Upload the digital certificate first'],
  certificate_expired: [422, ({ expiresOn }) => `The digital certificate expired on ${expiresOn}. Upload a new one`],
  sequence_missing: [422, ({ ecfType }) => `ecfType: no ${ecfType} range has been entered`],
  sequence_exhausted: [422, ({ ecfType }) => `ecfType: the ${ecfType} range is used up. Enter a new one`],
  sequence_expired: [422, ({ ecfType }) => `ecfType: the ${ecfType} range has expired. Enter a new one`],
  dgii_sign_in_refused: [422, ({ reason }) => `DGII refused to sign in with the certificate: ${reason}`],
  dgii_unreachable: [424, ({ reason }) => `DGII could not be reached: ${reason}`],
};

/** The body of an `application/problem+json` reply. */
export type Problem = Refusal & { status: number; detail: string };

export function toProblem(refusal: Refusal): Problem {
  const [status, detail] = DESCRIPTIONS[refusal.code] as [number, string | ((facts: Refusal) => string)];
  return { ...refusal, status, detail: typeof detail === 'string' ? detail : detail(refusal) };
}

/** Carries a refusal out of a transaction, undoing it, or out of an API call. */
export class Refused extends Error {
  readonly problem: Problem;

  constructor(refusal: Refusal) {
    const problem = toProblem(refusal);
    super(problem.detail);
    this.name = 'Refused';
    this.problem = problem;
  }
}

export const fieldRefusal = (field: string, code: FieldError['code']): Refusal => ({
  code: 'invalid_input',
  errors: [{ field, code }],
});

export function refuseFields(errors: FieldError[]): void {
  if (errors.length > 0) throw new Refused({ code: 'invalid_input', errors });
}
