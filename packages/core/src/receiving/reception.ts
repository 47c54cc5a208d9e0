import { z } from 'zod';
import { DGII_ENVIRONMENTS } from '../ecf';

/** Why an e-CF was not received, in the order of the ARECF's codes 1 to 4. */
export const RECEPTION_FAULTS = ['specification', 'signature', 'duplicate', 'wrong_buyer'] as const;
export type ReceptionFault = (typeof RECEPTION_FAULTS)[number];

/** A business keeps this many of the latest calls to its test routes. */
export const MAX_TEST_RECEPTIONS = 200;

export const testReception = z.object({
  id: z.number(),
  environment: z.enum(DGII_ENVIRONMENTS),
  kind: z.enum(['ecf', 'approval', 'sign_in']),
  /** Null for a sign-in, and for a file that could not be read. */
  issuerTaxId: z.string().nullable(),
  encf: z.string().nullable(),
  /** Null if it was received. */
  fault: z.enum(RECEPTION_FAULTS).nullable(),
  receivedAt: z.string(),
});
export type TestReception = z.output<typeof testReception>;
