import { z } from 'zod';
import { parseDecimal } from '../decimal';
import { COST_PLACES, fromCents, fromCostUnits, fromHundredths, MAX_CENTS, MAX_QUANTITY } from '../money';
import { checkTaxId, normalizeTaxId } from '../tax-id';
import { cleanText, normalizePhone } from '../text';
import type { FieldErrorCode } from './field-errors';
import './field-errors';

/** A string with its own rule. The value is rewritten in canonical form, so parsing twice changes nothing. */
function ruled(
  problemOf: (value: string) => FieldErrorCode | null,
  canonical: (value: string) => string,
  wrongType: FieldErrorCode = 'invalid',
): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input === undefined || issue.input === null ? 'required' : wrongType) })
    .check((context) => {
      const problem = context.value.trim() === '' ? 'required' : problemOf(context.value);
      if (problem) context.issues.push({ code: 'custom', message: problem, input: context.value });
      else context.value = canonical(context.value);
    });
}

interface DecimalRule {
  places: number;
  min: 0 | 1;
  max: number;
  format: FieldErrorCode;
  write: (scaled: number) => string;
}

function decimal({ places, min, max, format, write }: DecimalRule): z.ZodString {
  const problemOf = (value: string): FieldErrorCode | null => {
    const scaled = parseDecimal(value, places);
    if (scaled === null) return format;
    if (scaled < min) return min === 0 ? 'too_small' : 'not_positive';
    return scaled > max ? 'too_large' : null;
  };
  return ruled(problemOf, (value) => write(parseDecimal(value, places) ?? 0), format);
}

const amountRule: DecimalRule = { places: 2, min: 0, max: MAX_CENTS, format: 'amount_format', write: fromCents };
const quantityRule: DecimalRule = {
  ...amountRule,
  max: MAX_QUANTITY,
  format: 'quantity_format',
  write: fromHundredths,
};

export const amount = decimal(amountRule).meta({ examples: ['450.00'] });
export const positiveAmount = decimal({ ...amountRule, min: 1 }).meta({ examples: ['450.00'] });
export const quantity = decimal(quantityRule).meta({ examples: ['2'] });
export const positiveQuantity = decimal({ ...quantityRule, min: 1 }).meta({ examples: ['2'] });
export const percent = decimal({ ...quantityRule, max: 10_000 }).meta({ examples: ['10'] });
export const cost = decimal({ ...amountRule, places: COST_PLACES, format: 'cost_format', write: fromCostUnits });

export const id = z.uuid().toLowerCase();
export const day = z.iso
  .date({ abort: true, error: (issue) => (issue.input ? 'date_format' : 'required') })
  .refine((value) => value >= '2000' && value < '2100', 'date_format');
/** PostgreSQL has no year 0. */
export const instant = z.iso.datetime().refine((value) => !value.startsWith('0000'), 'invalid');

export const text = (maxLength: number): z.ZodString => z.string().overwrite(cleanText).min(1).max(maxLength);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, { error: (issue) => (issue.input ? 'email_format' : 'required') });
export const phone = ruled(
  (value) => (normalizePhone(value) ? null : 'phone_format'),
  (value) => normalizePhone(value) ?? value,
);
export const pin = z.string().regex(/^\d{4,6}$/, 'pin_format');
export const password = z.string().min(1).max(200);
export const newPassword = z.string().min(10, 'password_too_short').max(200);

/** An RNC or cédula of the right shape. Its record judges the check digit, with `refineTaxId`. */
export const taxId = ruled((value) => {
  const { problem } = checkTaxId(value);
  return problem === 'tax_id_check_digit' ? null : problem;
}, normalizeTaxId);

/** Some real ids fail the check digit, so a person who may can confirm one. */
export function refineTaxId(context: z.RefinementCtx, field: string, value: string | null, confirmed: boolean): void {
  if (value && !confirmed && checkTaxId(value).problem === 'tax_id_check_digit') {
    context.addIssue({ code: 'custom', path: [field], message: 'tax_id_check_digit' });
  }
}

/** Absent, null and a blank form field all mean "none". */
export function optional<Schema extends z.ZodType<unknown, string>>(
  schema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> {
  const blankAsNull = (value: unknown): unknown => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(blankAsNull, schema.nullable()).default(null) as never;
}

export const PAGE_SIZE = 50;
export const pageInput = { search: optional(text(100)), after: optional(z.string().max(1000)) };
export const page = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** The body of an upload. */
export const file = z.any().refine((value) => value instanceof Uint8Array, 'required') as z.ZodType<
  Uint8Array,
  Uint8Array
>;

export const nothing = z.strictObject({});
export const byId = z.strictObject({ id });
export const search = z.strictObject(pageInput);

/** Of a spreadsheet's headings. */
export const language = z.enum(['es', 'en']).default('es');
