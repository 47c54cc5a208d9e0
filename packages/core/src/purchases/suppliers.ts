import { z } from 'zod';
import { customer, customerInput } from '../api/customers';
import * as field from '../api/fields';

/** A customer's fields, seen from the other side: the credit that the supplier gives, and its prices before ITBIS. */
export const supplierInput = customerInput;

export const supplier = customer;
/** Its `balance` is what the business owes it. */
export type Supplier = z.output<typeof supplier>;

export const supplierSummary = supplier.omit({ agreedPrices: true });
export type SupplierSummary = z.output<typeof supplierSummary>;

export const supplierListInput = field.search.extend({ only: z.literal('active').optional() });
