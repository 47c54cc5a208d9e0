import type { Descriptions, NoFacts } from '../refusal-types';

export interface IssuingRefusals {
  not_undelivered: NoFacts;
  valid_after_all: NoFacts;
  number_in_doubt: NoFacts;
  not_voidable: { numbers: string };
  voiding_settled: NoFacts;
  voiding_unauthorized: NoFacts;
}

export const issuingRefusals: Descriptions<IssuingRefusals> = {
  not_undelivered: [409, 'Only an undelivered e-CF is sent again on request'],
  valid_after_all: [409, 'DGII holds this very e-CF as valid, so it is now marked accepted and is not reissued'],
  number_in_doubt: [409, 'DGII cannot say yet whether the e-CF that used this number is this one. Try again later'],
  not_voidable: [
    409,
    ({ numbers }) => `spans: ${numbers} is neither the unused end of a range nor a freed number, or is already voided`,
  ],
  voiding_settled: [409, 'This voiding is still being sent, has succeeded, or was already repeated'],
  voiding_unauthorized: [409, "Numbers can be voided once DGII's authorisation is recorded"],
};

export const issuingFieldErrors = {
  number_voided: 'takes in numbers that were voided',
  after_range_end: 'is past the last number',
  archive_month: 'must be a month like 2027-01',
} as const;
