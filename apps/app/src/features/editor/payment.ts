import {
  assessSale,
  type Cents,
  type FieldErrorCode,
  fieldErrorsOf,
  fromCents,
  invoiceInput,
  normalizeTypedNumber,
  PAYMENT_METHODS,
  type PaymentMethod,
  type Refusal,
  Refused,
  type SaleContext,
  standsAgainstPaper,
} from '@pos/core';
import { z } from 'zod';
import type { Bill, Terms } from './bill';
import type { Attempt } from './use-saving';

const typedByMethod = z.partialRecord(z.enum(PAYMENT_METHODS), z.string());

export const paymentForm = z.object({
  /** Null when it is split. */
  method: z.enum(PAYMENT_METHODS).nullable(),
  /** Of each part of a split, and of the cash handed over. */
  amounts: typedByMethod,
  references: typedByMethod,
  shiftId: z.string().nullable(),
  dueOn: z.string(),
});
export type PaymentForm = z.output<typeof paymentForm>;

interface ReadPayment {
  /** Those that pay something. */
  methods: PaymentMethod[];
  problems: Partial<Record<PaymentMethod | 'dueOn', FieldErrorCode>>;
  /** Missing while something typed cannot be read. */
  payment: Attempt['payment'];
  change: string | undefined;
  objection: Refusal | undefined;
}

function amountOf(method: PaymentMethod, form: PaymentForm, total: Cents): string {
  const typed = normalizeTypedNumber(form.amounts[method] ?? '');
  if (form.method === null) return typed;
  if (form.method !== method) return '';
  return (method === 'cash' && typed) || fromCents(total);
}

export function readPayment(
  form: PaymentForm,
  terms: Terms,
  { total, paper }: Pick<Bill, 'total' | 'paper'>,
  context: SaleContext,
): ReadPayment {
  const methods = PAYMENT_METHODS.filter((method) => !/^[0.]*$/.test(amountOf(method, form, total)));
  const takesCash = methods.includes('cash');
  const { data, error } = invoiceInput.safeParse({
    ...terms,
    paper,
    payments: methods.map((method) => ({
      method,
      amount: amountOf(method, form, total),
      reference: form.references[method],
    })),
    shiftId: takesCash && !paper ? form.shiftId : null,
    dueOn: methods.includes('credit') ? form.dueOn : null,
    roundChange: takesCash && context.business.roundChange,
  });
  const unread = { methods, problems: {}, payment: undefined, change: undefined, objection: undefined };
  if (error) {
    const nameOf = (field: string): string => methods[Number(field.split('.')[1])] ?? field;
    return { ...unread, problems: Object.fromEntries(fieldErrorsOf(error).map((e) => [nameOf(e.field), e.code])) };
  }
  try {
    const { body, objections } = assessSale(data, context);
    const { payments, shiftId, dueOn, roundChange } = data;
    const payment = { payments, shiftId, dueOn, roundChange, paper };
    return {
      ...unread,
      payment,
      change: body.change,
      objection: objections.find((refusal) => !paper || standsAgainstPaper(refusal)),
    };
  } catch (refused) {
    if (refused instanceof Refused) return { ...unread, objection: refused.problem };
    throw refused;
  }
}
