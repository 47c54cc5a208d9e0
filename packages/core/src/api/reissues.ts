import { z } from 'zod';
import { SALE_ECF_TYPES } from '../ecf';
import * as field from './fields';
import { buyerInput } from './invoices';

/** `encf` is the number being replaced, so that a repeated request cannot replace its own result. */
const replaced = { id: field.id, encf: field.text(13) };

/** What is left out stays as it was. The business's own data is read afresh. */
export const reissueInput = z.strictObject({
  ...replaced,
  ecfType: z.enum(SALE_ECF_TYPES).optional(),
  buyer: buyerInput.nullable().optional(),
  /** Takes the next number even though DGII freed this one, as when it was never authorised. */
  newNumber: z.boolean().default(false),
});
export type ReissueInput = z.output<typeof reissueInput>;

export const upgradeInput = z.strictObject({ ...replaced, buyer: buyerInput });
