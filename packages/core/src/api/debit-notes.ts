import { z } from 'zod';
import { ITEM_KINDS, MAX_ECF_LINES } from '../ecf';
import { SHOP_TAXES } from '../totals';
import * as field from './fields';

/** Further charges on an invoice, such as interest or freight. It moves no stock. */
export const debitNoteInput = z.strictObject({
  id: field.id,
  invoiceId: field.id,
  reason: field.optional(field.text(90)),
  /** Each amount is before ITBIS. Against an E44 or E46 the rate is the invoice's. */
  lines: z
    .array(
      z.strictObject({
        description: field.text(80),
        amount: field.positiveAmount,
        tax: z.enum(SHOP_TAXES),
        kind: z.enum(ITEM_KINDS).default('service'),
      }),
    )
    .min(1)
    .max(MAX_ECF_LINES),
  method: z.enum(['cash', 'card', 'transfer', 'credit']).default('credit'),
  dueOn: field.optional(field.day),
  /** Where cash goes. Defaults to the author's own open shift. */
  shiftId: field.optional(field.id),
});
export type DebitNoteInput = z.output<typeof debitNoteInput>;
