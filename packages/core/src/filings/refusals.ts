import type { Descriptions, NoFacts } from '../refusal-types';

export interface FilingsRefusals {
  month_closed: { month: string };
  month_not_over: NoFacts;
  month_changed: NoFacts;
  month_not_closed: NoFacts;
  too_many_records: { format: string; limit: number };
}

export const filingsRefusals: Descriptions<FilingsRefusals> = {
  month_closed: [409, ({ month }) => `The month ${month} is closed; an administrator can reopen it`],
  month_not_over: [422, 'month: it can be closed once its last day has passed'],
  month_changed: [409, 'A purchase, a payment or an entry changed while the month was being closed; close it again'],
  month_not_closed: [409, 'That closing has already been reopened'],
  too_many_records: [
    422,
    ({ format, limit }) =>
      `The month has more than the ${limit} records that a ${format} file may hold; exports/${format} gives them all as .xlsx` +
      (format === '607' ? ', and consumers=summary leaves out the small consumer invoices' : ''),
  ],
};

export const filingsFieldErrors = {
  voided_ncf_format: 'must be a paper NCF: B, its type and eight digits. Unused e-CF numbers are voided by ANECF',
  voided_run: 'must be of the same type as the first number, and not before it',
  voided_run_too_long: 'makes a run of more than the 4999 numbers that a 608 may hold',
  voided_already: 'is, or takes in, a number that is already entered as voided',
  voided_in_use: 'is, or takes in, the number of a recorded sale or purchase',
} as const;
