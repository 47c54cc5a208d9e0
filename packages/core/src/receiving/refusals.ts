import type { Descriptions } from '../refusal-types';

export type ReceivingRefusals = Record<never, never>;

export const receivingRefusals: Descriptions<ReceivingRefusals> = {};

export const receivingFieldErrors = {} as const;
