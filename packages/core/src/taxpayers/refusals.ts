import type { Descriptions } from '../refusal-types';

export type TaxpayersRefusals = Record<never, never>;

export const taxpayersRefusals: Descriptions<TaxpayersRefusals> = {};

export const taxpayersFieldErrors = {
  logo_unreadable: 'is not a whole PNG or JPEG image',
  logo_too_large: 'is over 200 KB, or over 1200 pixels on a side',
  nothing_to_confirm: 'passes the check digit, so it needs no confirmation',
} as const;
