import type { Descriptions } from '../refusal-types';

export type CertificationRefusals = Record<never, never>;

export const certificationRefusals: Descriptions<CertificationRefusals> = {};

export const certificationFieldErrors = {} as const;
