import { z } from 'zod';
import { backupsFieldErrors } from '../backups/refusals';
import { certificationFieldErrors } from '../certification/refusals';
import { expensesFieldErrors } from '../expenses/refusals';
import { filingsFieldErrors } from '../filings/refusals';
import { issuingFieldErrors } from '../issuing/refusals';
import { paymentsFieldErrors } from '../payments/refusals';
import { purchasesFieldErrors } from '../purchases/refusals';
import { receivingFieldErrors } from '../receiving/refusals';
import { spreadsheetsFieldErrors } from '../spreadsheets/refusals';
import { stockFieldErrors } from '../stock/refusals';
import { taxpayersFieldErrors } from '../taxpayers/refusals';
import { teamFieldErrors } from '../team/refusals';

/** What can be wrong with one field. Schemas use the code as their message, and the app words it. */
export const fieldErrorMessages = {
  ...issuingFieldErrors,
  ...certificationFieldErrors,
  ...receivingFieldErrors,
  ...filingsFieldErrors,
  ...teamFieldErrors,
  ...backupsFieldErrors,
  ...expensesFieldErrors,
  ...stockFieldErrors,
  ...purchasesFieldErrors,
  ...paymentsFieldErrors,
  ...spreadsheetsFieldErrors,
  ...taxpayersFieldErrors,
  required: 'is required',
  invalid: 'is not a valid value',
  unknown_field: 'is not a field of this request',
  too_short: 'is too short',
  too_long: 'is too long',
  too_small: 'is too small',
  too_large: 'is too large',
  too_many: 'has too many entries',
  duplicate: 'is already in use',
  not_found: 'names a record that does not exist',
  amount_format: 'must be a decimal string with at most 2 decimals, like "450.00"',
  cost_format: 'must be a decimal string with at most 4 decimals, like "380.1250"',
  quantity_format: 'must be a decimal string with at most 2 decimals, like "0.5"',
  not_positive: 'must be above zero',
  whole_number: 'must be a whole number',
  date_format: 'must be a date, like "2027-01-31"',
  date_in_past: 'is in the past',
  period_reversed: 'is before the start of the period',
  period_too_long: 'makes the period longer than 366 days',
  email_format: 'is not an e-mail address',
  phone_format: 'must have ten digits, like "809-555-0100"',
  password_too_short: 'must have at least 10 characters',
  wrong_password: 'is not your password',
  pin_format: 'must be 4 to 6 digits',
  tax_id_format: 'must be an RNC of 9 digits or a cédula of 11',
  tax_id_check_digit: 'fails the check digit',
  tax_id_placeholder: 'is a placeholder, not a real RNC or cédula',
  rnc_locked: 'cannot change once the business is authorized',
  exports_only: 'is 0 %, which exists only on exports; use "exempt"',
  one_id_only: 'cannot be given with an RNC or cédula',
  paper_ncf_format: 'must be B01, B02, B14, B15 or B16 and eight digits',
  paper_type: 'is not of the type that replaces this paper receipt',
  paper_date: 'must be from the day of the authorisation to today',
  service_has_no_stock: 'cannot be on for a service',
  range_reversed: 'is below the next number',
  range_overlaps: 'overlaps another range of this type',
  number_used: 'is a number that was already used',
  type_locked: 'cannot change once the range has been used',
  certificate_unreadable: 'is not a .p12 certificate file',
  certificate_password: 'does not open this certificate',
  certificate_no_key: 'holds no RSA private key with its certificate',
  certificate_expired: 'holds a certificate that has expired',
  certificate_not_yet_valid: 'holds a certificate that is not valid yet',
} as const;

export type FieldErrorCode = keyof typeof fieldErrorMessages;

export interface FieldError {
  /** A path such as "lines.0.qty". */
  field: string;
  code: FieldErrorCode;
}

z.config({
  // Without this zod probes for eval, which the app's content security policy reports as a violation.
  jitless: true,
  customError: (issue): FieldErrorCode => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_small') {
      return issue.origin === 'string' ? 'too_short' : issue.origin === 'array' ? 'required' : 'too_small';
    }
    if (issue.code === 'too_big') {
      return issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_large';
    }
    return 'invalid';
  },
});

const MAX_REPORTED = 20;

export function fieldErrorsOf(error: z.ZodError): FieldError[] {
  return error.issues
    .flatMap((issue): FieldError[] =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => ({ field: [...issue.path, key].join('.'), code: 'unknown_field' }))
        : [
            {
              field: issue.path.join('.') || 'body',
              code: Object.hasOwn(fieldErrorMessages, issue.message) ? (issue.message as FieldErrorCode) : 'invalid',
            },
          ],
    )
    .slice(0, MAX_REPORTED);
}
