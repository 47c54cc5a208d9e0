import { z } from 'zod';
import { documentSummary } from '../api/documents';
import * as field from '../api/fields';
import { parseDecimal } from '../decimal';
import { EXPENSE_ECF_TYPES } from '../ecf';
import { ISR_TYPES } from '../payments/withholding';

/** Asks for the purchase's e-CF to be issued. An E41 withholds all of its ITBIS. */
export const expenseEcfInput = z.strictObject({
  type: z.enum(EXPENSE_ECF_TYPES),
  /** Of the services. An E41 or E47 that has any must give it, even as "0". */
  isrPercent: field.optional(field.amount.refine((percent) => (parseDecimal(percent, 2) ?? 0) <= 10_000, 'too_large')),
  isrType: field.optional(z.enum(ISR_TYPES)),
  /** On an E47; by default the supplier's. */
  foreignId: field.optional(field.text(20)),
});
export type ExpenseEcfInput = z.output<typeof expenseEcfInput>;

export const expenseEcf = z.object({
  document: documentSummary,
  /** The E34 that was issued in voiding the purchase. */
  annulment: documentSummary.nullable(),
  itbisWithheld: z.string(),
  isrWithheld: z.string(),
  isrType: z.enum(ISR_TYPES).nullable(),
});
export type ExpenseEcf = z.output<typeof expenseEcf>;
