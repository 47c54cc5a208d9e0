import { z } from 'zod';
import * as field from '../api/fields';

/** A row of DGII's public registry, as of the day that the operator loaded it. */
export const taxpayer = z.object({
  taxId: z.string(),
  legalName: z.string(),
  tradeName: z.string().nullable(),
  /** In DGII's words: ACTIVO, SUSPENDIDO, DADO DE BAJA and others. */
  status: z.string(),
  active: z.boolean(),
  loadedOn: z.string(),
});
export type Taxpayer = z.output<typeof taxpayer>;

export const taxpayerLookupInput = z.strictObject({ taxId: field.taxId });
/** Null when the number is not in the registry, or no registry has been loaded. */
export const taxpayerLookup = z.object({ taxpayer: taxpayer.nullable() });
