import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { testSet } from './test-sets';

/** What DGII's portal asks for, in its order. The authorisation follows them. */
export const CERTIFICATION_STEPS = [
  'requirements',
  'application',
  'data',
  'approvals',
  'simulation',
  'prints',
  'reception',
  'statement',
] as const;
export type CertificationStep = (typeof CERTIFICATION_STEPS)[number];

/** As the application to DGII names this program. */
export const DECLARED_SOFTWARE = { name: 'Mostrador', version: manifest.version };

export const certification = z.object({
  /** Only the portal knows that a step is over, so a person says so. */
  done: z.array(z.enum(CERTIFICATION_STEPS)),
  /** The latest of each kind. */
  sets: z.array(testSet),
});
export type Certification = z.output<typeof certification>;
