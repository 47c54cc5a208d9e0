import { z } from 'zod';
import { type Day, daysBetween, monthRange } from '../calendar';
import * as field from './fields';

const MAX_PERIOD_DAYS = 366;

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

/** A calendar month, or `from` and `to`. Extend it with other fields, then transform it with `toPeriod`. */
export const periodFields = z.strictObject({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/)
    .optional(),
  from: field.day.optional(),
  to: field.day.optional(),
});

export function toPeriod<Input extends z.output<typeof periodFields>>(
  { month, from, to, ...others }: Input,
  context: z.RefinementCtx,
): Period & Omit<Input, 'month' | 'from' | 'to'> {
  const refuse = (name: string, message: string): never => {
    context.addIssue({ code: 'custom', path: [name], message });
    return z.NEVER;
  };
  if (month) return from || to ? refuse('month', 'invalid') : { ...others, ...monthRange(month) };
  if (!from || !to) return refuse(from ? 'to' : to ? 'from' : 'month', 'required');
  if (to < from) return refuse('to', 'period_reversed');
  return daysBetween(from, to) < MAX_PERIOD_DAYS ? { ...others, from, to } : refuse('to', 'period_too_long');
}

export const periodInput = periodFields.transform(toPeriod);
