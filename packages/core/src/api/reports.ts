import { z } from 'zod';
import { type Day, daysBetween, monthRange } from '../calendar';
import * as field from './fields';

const MAX_PERIOD_DAYS = 366;

/** A calendar month, or `from` and `to`, both included. */
export const periodInput = z
  .strictObject({
    month: z
      .string()
      .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
      .optional(),
    from: field.day.optional(),
    to: field.day.optional(),
  })
  .transform(({ month, from, to }, context): { from: Day; to: Day } => {
    const refuse = (name: string, message: string): never => {
      context.addIssue({ code: 'custom', path: [name], message });
      return z.NEVER;
    };
    if (month) return from || to ? refuse('month', 'invalid') : monthRange(month);
    if (!from || !to) return refuse(from ? 'to' : to ? 'from' : 'month', 'required');
    if (to < from) return refuse('to', 'period_reversed');
    return daysBetween(from, to) < MAX_PERIOD_DAYS ? { from, to } : refuse('to', 'period_too_long');
  });

const salesFigures = z.object({
  count: z.number(),
  subtotal: z.string(),
  taxTotal: z.string(),
  tip: z.string(),
  total: z.string(),
});

/** Only days with sales have a row. */
export const salesReport = z.object({
  from: z.string(),
  to: z.string(),
  days: z.array(salesFigures.extend({ day: z.string() })),
  totals: salesFigures,
});
export type SalesReport = z.output<typeof salesReport>;
