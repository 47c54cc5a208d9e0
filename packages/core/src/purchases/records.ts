import { z } from 'zod';
import * as field from '../api/fields';
import type { Day } from '../calendar';
import { ITEM_KINDS } from '../ecf';
import { expenseEcf } from '../expenses/schemas';
import { toCents } from '../money';
import { ISR_TYPES } from '../payments/withholding';
import { COUNTED_METHODS } from '../shifts';
import { SHOP_TAXES } from '../totals';
import { EXPENSE_CODES } from './schemas';

/** A purchase is of goods to sell; an expense, of anything else. */
export const PURCHASE_KINDS = ['purchase', 'expense', 'credit_note'] as const;
export type PurchaseKind = (typeof PURCHASE_KINDS)[number];

const PURCHASE_STATUSES = ['unpaid', 'overdue', 'paid', 'void'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

export const purchaseListInput = field.search.extend({
  kind: z.enum(PURCHASE_KINDS).optional(),
  /** `unpaid` includes the overdue. Void records are listed only when asked for. */
  status: z.enum(PURCHASE_STATUSES).optional(),
  supplierId: field.optional(field.id),
  from: field.optional(field.day),
  to: field.optional(field.day),
});

const amount = z.string();

export const purchaseSummary = z.object({
  id: z.string(),
  kind: z.enum(PURCHASE_KINDS),
  /** Its NCF or, with none, a number of ours such as "SC-000012". */
  label: z.string(),
  ncf: z.string().nullable(),
  /** The invoice that a credit or debit note changes. */
  modifies: z.object({ id: z.string(), label: z.string(), ncf: z.string().nullable() }).nullable(),
  supplier: z.object({ id: z.string(), name: z.string(), taxId: z.string().nullable() }),
  day: z.string(),
  dueOn: z.string().nullable(),
  expenseCode: z.enum(EXPENSE_CODES),
  description: z.string().nullable(),
  /** Whether it has a line in the 606. */
  reported: z.boolean(),
  /** Positive on a credit note too. */
  goods: amount,
  services: amount,
  tax: amount,
  taxToCost: amount,
  taxProrated: amount,
  excise: amount,
  otherTaxes: amount,
  tip: amount,
  total: amount,
  /** What is still to pay; on a credit note, what is still to use. */
  balance: amount,
  voided: z.boolean(),
  revision: z.number(),
});
export type PurchaseSummary = z.output<typeof purchaseSummary>;

const purchaseLine = z.object({
  id: z.string(),
  productId: z.string().nullable(),
  description: z.string(),
  kind: z.enum(ITEM_KINDS),
  qty: z.string(),
  unitCost: z.string(),
  discount: amount,
  tax: z.enum(SHOP_TAXES),
  subtotal: amount,
  taxAmount: amount,
  /** Whether it moved stock. */
  stocked: z.boolean(),
});
export type PurchaseLine = z.output<typeof purchaseLine>;

const withLines = purchaseSummary.extend({ lines: z.array(purchaseLine) });
export type PurchaseWithLines = z.output<typeof withLines>;

const PURCHASE_ACTIONS = ['recorded', 'corrected', 'voided'] as const;
export type PurchaseAction = (typeof PURCHASE_ACTIONS)[number];

export const purchase = withLines.extend({
  warehouseId: z.string().nullable(),
  costsIncludeTax: z.boolean(),
  /** The e-CF that was issued for it here. */
  ecf: expenseEcf.nullable(),
  /** The credit and debit notes that modify it, but for void ones. */
  notes: z.array(withLines),
  /** The payment made with it, unless that was reversed. */
  payment: z
    .object({
      id: z.string(),
      number: z.string(),
      method: z.enum(COUNTED_METHODS),
      amount,
      reference: z.string().nullable(),
      itbisWithheld: amount,
      isrWithheld: amount,
      isrType: z.enum(ISR_TYPES).nullable(),
      /** It was cash of a shift that has closed, so undoing it needs an open one. */
      undoNeedsShift: z.boolean(),
    })
    .nullable(),
  history: z.array(
    z.object({
      revision: z.number(),
      action: z.enum(PURCHASE_ACTIONS),
      authorName: z.string(),
      at: z.string(),
      total: amount,
      reason: z.string().nullable(),
    }),
  ),
});
export type Purchase = z.output<typeof purchase>;

/** For a purchase or an expense. A credit note is never owed. */
export function purchaseStatus({ voided, balance, dueOn, day }: PurchaseSummary, today: Day): PurchaseStatus {
  if (voided) return 'void';
  if (toCents(balance) === 0) return 'paid';
  return (dueOn ?? day) < today ? 'overdue' : 'unpaid';
}
