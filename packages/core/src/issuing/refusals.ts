import type { Descriptions } from '../refusal-types';

export type IssuingRefusals = Record<never, never>;

export const issuingRefusals: Descriptions<IssuingRefusals> = {};

export const issuingFieldErrors = {} as const;
