import { z } from 'zod';
import { SALE_ECF_TYPES } from '../ecf';
import { formatTaxId } from '../tax-id';
import { searchKey } from '../text';
import * as field from './fields';

const MAX_AGREED_PRICES = 5000;

const contact = {
  id: field.id,
  name: field.text(150),
  taxId: field.optional(field.taxId),
  phone: field.optional(field.phone),
  email: field.optional(field.email),
};

/** What a cashier enters. Such a customer starts with a credit limit of 0. */
export const quickCustomerInput = z
  .strictObject(contact)
  .superRefine((value, context) => field.refineTaxId(context, 'taxId', value.taxId, false));

export const customerInput = z
  .strictObject({
    ...contact,
    /** Set, by someone who may, for a real id that fails the check digit. */
    taxIdConfirmed: z.boolean().default(false),
    /** For a customer with no RNC or cédula: a passport or foreign tax id. */
    foreignId: field.optional(field.text(20)),
    /** What their invoices are unless another type is chosen; null for E32. */
    ecfType: z.enum(SALE_ECF_TYPES).nullable().default(null),
    /** Null means unlimited. */
    creditLimit: field.optional(field.amount),
    agreedPrices: z
      .array(z.strictObject({ productId: field.id, price: field.amount }))
      .max(MAX_AGREED_PRICES)
      .refine((prices) => new Set(prices.map((price) => price.productId)).size === prices.length, 'duplicate')
      .default([]),
    active: z.boolean().default(true),
  })
  .superRefine((value, context) => field.refineTaxId(context, 'taxId', value.taxId, value.taxIdConfirmed));

/** Who vouched for an id that fails the check digit, and when. */
export const taxIdConfirmation = z.object({ byName: z.string(), at: z.string() });
export type TaxIdConfirmation = z.output<typeof taxIdConfirmation>;

export const customer = z.object({
  id: z.string(),
  name: z.string(),
  taxId: z.string().nullable(),
  taxIdConfirmed: z.boolean(),
  foreignId: z.string().nullable(),
  ecfType: z.enum(SALE_ECF_TYPES).nullable(),
  taxIdConfirmation: taxIdConfirmation.nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Mail to it was refused or bounced. Changing the address clears it. */
  emailInvalid: z.boolean(),
  creditLimit: z.string().nullable(),
  /** What the customer owes. */
  balance: z.string(),
  agreedPrices: z.array(z.object({ productId: z.string(), price: z.string() })),
  active: z.boolean(),
});
export type Customer = z.output<typeof customer>;

/** Ids and phones are found with or without their dashes. */
export function customerSearchKey({ name, taxId, phone }: Pick<Customer, 'name' | 'taxId' | 'phone'>): string {
  return searchKey(name, taxId, taxId && formatTaxId(taxId), phone, phone?.replace(/-/g, '') ?? null);
}
