import type { Descriptions, NoFacts } from '../refusal-types';

export interface PurchasesRefusals {
  purchase_changed: { authorName: string };
  purchase_voided: NoFacts;
  purchase_has_notes: NoFacts;
  purchase_below_notes: NoFacts;
  /** `number` is the payment's. */
  purchase_withheld: { number: string };
  purchase_paid_earlier: { number: string };
}

export const purchasesRefusals: Descriptions<PurchasesRefusals> = {
  purchase_changed: [409, ({ authorName }) => `revision: ${authorName} corrected it since you read it. Read it again`],
  purchase_voided: [409, 'The purchase or note is void'],
  purchase_has_notes: [409, 'Void its notes before voiding it or changing its supplier or its type of NCF'],
  purchase_below_notes: [409, 'Its credit notes would exceed it. Correct or void them first'],
  purchase_withheld: [
    409,
    ({ number }) => `Payment ${number} withheld taxes that it would no longer have. Reverse it first`,
  ],
  purchase_paid_earlier: [409, ({ number }) => `day: is after that of payment ${number}. Reverse it first`],
};

export const purchasesFieldErrors = {
  ncf_format: 'must be B and 10 digits, or E and 12, like "B0100000123"',
  ncf_type: 'is of a type that cannot be used here',
  ncf_is_credit_note: 'is a credit note, which is recorded against its purchase',
  ncf_not_credit_note: "must be a credit note's, of type B04 or E34",
  ncf_recorded: 'is already recorded for this issuer',
  ncf_not_recorded: 'is not a recorded purchase from this supplier',
  not_on_this_ncf: 'does not apply to this type of receipt',
  supplier_needs_tax_id: 'must have an RNC or cédula for this type of NCF',
  supplier_needs_cedula: 'must have a cédula for a B11 or E41',
  purchase_amount_missing: 'must come to an amount above zero',
  purchase_amount_with_lines: 'cannot be given with lines, which it comes from',
  before_its_purchase: "is before the purchase's date",
  after_its_notes: 'is after the date of one of its notes',
  itbis_too_high: 'is more than the amounts and their rates can give',
  itbis_not_charged: 'is not charged on this type of receipt',
  itbis_parts_exceed: 'makes the ITBIS carried to cost and to be prorated exceed the ITBIS billed',
  withheld_over_total: 'is more than there is to pay',
  return_over_stock: 'is more than the warehouse holds',
  exceeds_purchase: 'exceeds what is left of the purchase after its other credit notes',
} as const;
