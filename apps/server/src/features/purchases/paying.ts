import { randomUUID } from 'node:crypto';
import {
  type Day,
  fieldRefusal,
  fromCents,
  type Purchase,
  type PurchasePaymentInput,
  Refused,
  sumOf,
  toCents,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { CommandContext } from '../../requests/handlers';
import { recordPayment, reversePayment } from '../payments';
import { openAmountOf } from './balance';
import type { Stored } from './rows';

type PaidPart = Pick<Row<'party_payments'>, 'id' | 'number' | 'day' | 'method' | 'amount_cents' | 'reference'> &
  Pick<Row<'party_payment_parts'>, 'itbis_withheld_cents' | 'isr_withheld_cents' | 'isr_type'> & {
    shift_closed: boolean;
  };

/** The payments that named it and were not reversed. */
async function paymentsOf(tx: Tx, id: string): Promise<PaidPart[]> {
  const { rows } = await sql<PaidPart>`
    select p.id, p.number, p.day, p.method, p.amount_cents, p.reference,
      part.itbis_withheld_cents, part.isr_withheld_cents, part.isr_type,
      not exists (select from shifts s where s.id = p.shift_id and s.closed_at is null) as shift_closed
    from party_payment_parts part join party_payments p on p.id = part.payment_id
    where part.entry_id = ${id} and not exists (select from party_payments r where r.reverses_id = p.id)
    order by p.position`.execute(tx);
  return rows;
}

const withholds = (paid: PaidPart): boolean => paid.itbis_withheld_cents + paid.isr_withheld_cents > 0;

export const withholdingDaysOf = async (tx: Tx, id: string): Promise<Day[]> =>
  (await paymentsOf(tx, id)).filter(withholds).map(({ day }) => day);

export async function ownPaymentOf(tx: Tx, record: Pick<Stored, 'id' | 'payment_id'>): Promise<Purchase['payment']> {
  if (!record.payment_id) return null;
  const paid = (await paymentsOf(tx, record.id)).find(({ id }) => id === record.payment_id);
  if (!paid) return null;
  return {
    id: paid.id,
    number: paid.number,
    method: paid.method,
    amount: fromCents(paid.amount_cents),
    reference: paid.reference,
    itbisWithheld: fromCents(paid.itbis_withheld_cents),
    isrWithheld: fromCents(paid.isr_withheld_cents),
    isrType: paid.isr_type,
    undoNeedsShift: paid.method === 'cash' && paid.shift_closed,
  };
}

/** The payment's own field errors, under the names that they have in a purchase. */
function asPurchaseRefusal(error: unknown): never {
  if (!(error instanceof Refused) || error.problem.code !== 'invalid_input') throw error;
  const errors = error.problem.errors.map(({ field, code }) => ({ field: `payment.${field.split('.').at(-1)}`, code }));
  throw new Refused({ code: 'invalid_input', errors });
}

/** Pays what is open, and returns the payment's id; null if nothing was. */
export async function payAtOnce(
  context: CommandContext,
  purchase: Stored,
  payment: PurchasePaymentInput,
): Promise<string | null> {
  const open = await openAmountOf(context.tx, purchase.id);
  const earlier = purchase.document_id ? await paymentsOf(context.tx, purchase.id) : [];
  const stated = (column: 'itbis_withheld_cents' | 'isr_withheld_cents'): string =>
    fromCents(purchase[column] - sumOf(earlier, (paid) => paid[column]));
  const itbisWithheld = payment.itbisWithheld ?? stated('itbis_withheld_cents');
  const isrWithheld = payment.isrWithheld ?? stated('isr_withheld_cents');
  const money = open - toCents(itbisWithheld) - toCents(isrWithheld);
  if (money < 0) {
    const field = toCents(isrWithheld) > 0 ? 'payment.isrWithheld' : 'payment.itbisWithheld';
    throw new Refused(fieldRefusal(field, 'withheld_over_total'));
  }
  if (open === 0) return null;
  const { method, reference, shiftId } = payment;
  const isrType = payment.isrType ?? purchase.isr_type;
  const amount = fromCents(money);
  const { id } = await recordPayment(context, {
    id: randomUUID(),
    partyId: purchase.supplier_id,
    day: purchase.day,
    method,
    amount,
    reference,
    shiftId,
    allocations: [{ entryId: purchase.id, amount, itbisWithheld, isrWithheld, isrType }],
  }).catch(asPurchaseRefusal);
  return id;
}

export async function undoOwnPayment(
  context: CommandContext,
  purchase: Stored,
  undo: { shiftId: string | null; reason: string },
): Promise<void> {
  const payment = await ownPaymentOf(context.tx, purchase);
  if (!payment) return;
  const shiftId = payment.undoNeedsShift ? undo.shiftId : null;
  const reversal = { id: randomUUID(), paymentId: payment.id, reason: undo.reason, shiftId };
  await reversePayment.handle(reversal, context, undefined);
}

/** DGII refuses a payment before its invoice, and more withheld than was billed. */
export async function refuseAgainstPayments(tx: Tx, old: Stored, next: Stored): Promise<void> {
  const payments = await paymentsOf(tx, old.id);
  const isSameDebt = !next.voided && next.supplier_id === old.supplier_id;
  const earlier = isSameDebt && payments.find(({ day }) => day < next.day);
  if (earlier) throw new Refused({ code: 'purchase_paid_earlier', number: earlier.number });
  const withholding = payments.find(withholds);
  const isCovered =
    isSameDebt &&
    sumOf(payments, (paid) => paid.itbis_withheld_cents) <= next.tax_cents &&
    sumOf(payments, (paid) => paid.isr_withheld_cents) <= next.goods_cents + next.services_cents;
  if (withholding && !isCovered) throw new Refused({ code: 'purchase_withheld', number: withholding.number });
}
