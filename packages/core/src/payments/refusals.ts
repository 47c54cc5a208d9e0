import type { Descriptions, NoFacts } from '../refusal-types';

export interface PaymentsRefusals {
  not_enough_credit: { available: string };
  nothing_to_apply: NoFacts;
  already_reversed: { number: string };
  reversal_is_final: NoFacts;
}

export const paymentsRefusals: Descriptions<PaymentsRefusals> = {
  not_enough_credit: [422, ({ available }) => `The party has only ${available} of credit in its favour`],
  nothing_to_apply: [422, 'partyId: the party has no unspent credit, or no open document'],
  already_reversed: [409, ({ number }) => `paymentId: it was already reversed by ${number}`],
  reversal_is_final: [422, 'paymentId: a reversal cannot be reversed; record the payment again'],
};

export const paymentsFieldErrors = {
  nothing_open: 'is not an open document of this party',
  over_open: 'is, with what is withheld, more than the document has open',
  over_itbis: "is, with earlier withholding, more than the document's ITBIS",
  over_net: "is, with earlier withholding, more than the document's amount before tax",
  under_allocations: 'is less than its allocations add up to',
  paid_before_issue: 'names a document dated after the payment',
  after_today: 'is after today',
  too_many_moves: 'starts a statement of more than 2000 lines; choose a later day',
} as const;
