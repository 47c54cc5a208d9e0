import type { Descriptions, NoFacts } from '../refusal-types';

export interface ExpensesRefusals {
  expense_not_authorized: NoFacts;
  expense_number_taken: { encf: string };
  expense_issued: { encf: string };
  expense_awaits_verdict: { encf: string };
  expense_too_old: { encf: string };
}

export const expensesRefusals: Descriptions<ExpensesRefusals> = {
  expense_not_authorized: [409, 'ecf: the business is not yet authorized to issue e-CF'],
  expense_number_taken: [409, ({ encf }) => `The next number, ${encf}, was typed into another purchase`],
  expense_issued: [
    409,
    ({ encf }) => `What ${encf} states cannot change. Void the purchase, which annuls it, and record it again`,
  ],
  expense_awaits_verdict: [409, ({ encf }) => `${encf} cannot be annulled until DGII has given its verdict on it`],
  expense_too_old: [409, ({ encf }) => `${encf} is over 30 days old, so a credit note can no longer annul its ITBIS`],
};

export const expensesFieldErrors = {
  ecf_dated_today: 'must be today, the day on which the e-CF is issued',
  ecf_itbis_by_rate: 'must be 0, or 18 % of the services or of the whole. For anything else, give lines',
  ecf_services_only: 'must be a service on a payment abroad',
  ncf_of_own_range: 'is a number that this server gives out. Issue the e-CF with `ecf`',
  withholding_as_issued: 'must be what the e-CF says was withheld',
} as const;
