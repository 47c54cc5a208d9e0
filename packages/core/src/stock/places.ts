import { z } from 'zod';
import * as field from '../api/fields';

/** Of warehouses, and of registers. */
export const MAX_PLACES = 100;

export const warehouseInput = z.strictObject({
  id: field.id,
  name: field.text(60),
  active: z.boolean().default(true),
  /** True makes it the main one, which it then stays until another is chosen. */
  main: z.boolean().default(false),
});

export const registerInput = z.strictObject({
  id: field.id,
  name: field.text(60),
  /** Where its sales take their stock from. */
  warehouseId: field.id,
  active: z.boolean().default(true),
});
