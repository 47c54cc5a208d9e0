import {
  type Allocation,
  commands,
  type Day,
  dayOf,
  field,
  fromCents,
  type PartyAccount,
  type PaymentPlan,
  paymentInput,
  planPayment,
  Refused,
} from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { type ApiForm, useApiForm, useCall, useShopState } from '@/data';
import { textOf } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { newId } from '@/platform/ids';
import { toast, useLeaveGuard } from '@/ui';
import { type MethodValues, methodDefaults, methodInput } from './method-fields';
import { amountInput, type Mode, moneyOf, partFor, readable, typedCents } from './typed-parts';

interface Values extends MethodValues {
  mode: Mode;
  parts: Allocation[];
}

interface PaymentForm extends ApiForm<Values> {
  values: Values;
  day: Day;
  plan: PaymentPlan;
  /** The amount, unless it merely follows the ticked documents. */
  centsToShare: number;
  setParts(parts: Allocation[]): void;
}

function allocationsOf({ mode, parts }: Values): Allocation[] | undefined {
  if (mode === 'oldest') return undefined;
  return mode === 'chosen' ? parts.map((part) => ({ ...part, amount: amountInput(part.amount) })) : [];
}

/** `entryId` is a document to start with. */
export function usePaymentForm(account: PartyAccount, atTill: boolean, entryId: string | undefined): PaymentForm {
  const { party, charges } = account;
  const call = useCall();
  const ownShiftId = useShopState(({ openShift }) => openShift?.id ?? null);
  const [id] = useState(newId);
  const first = charges.find((charge) => charge.id === entryId);
  const defaultValues: Values = {
    ...(atTill ? methodDefaults('cash', ownShiftId) : methodDefaults('transfer')),
    amount: first ? partFor(first, 0).amount : '',
    mode: first ? 'chosen' : 'oldest',
    parts: first ? [partFor(first, 0)] : [],
  };
  const apiForm = useApiForm({
    schema: paymentInput,
    defaultValues,
    toInput: (values) => ({
      id,
      partyId: party.id,
      ...methodInput(values, atTill),
      allocations: allocationsOf(values),
    }),
    async submit(input) {
      await call(commands.recordPayment, input).catch((error: unknown) => {
        // The reply to an earlier attempt was lost, and the form has changed since.
        if (!(error instanceof Refused && error.problem.code === 'id_reused')) throw error;
        toast(textOf(paymentsText).alreadyRecorded, { tone: 'warning' });
      });
      guard.allowLeaving();
      router.replace(`/accounts/payments/${id}${atTill ? '?till=1' : ''}`);
    },
  });
  const { form } = apiForm;
  const guard = useLeaveGuard(form.formState.isDirty);
  const values = form.watch();
  const cents = typedCents(values.amount);
  const day = field.day.safeParse(values.day).data ?? dayOf(Date.now());
  const [followed, setFollowed] = useState(defaultValues.amount);
  const isFollowing = values.amount === '' || values.amount === followed;

  function setParts(parts: Allocation[]): void {
    form.setValue('parts', parts, { shouldDirty: true });
    if (!isFollowing) return;
    const amount = parts.length > 0 ? fromCents(moneyOf(parts)) : '';
    setFollowed(amount);
    form.setValue('amount', amount, { shouldValidate: form.formState.isSubmitted });
  }
  const payment = { amount: fromCents(cents), day, partyKind: party.kind };
  const plan = planPayment({ ...payment, allocations: allocationsOf(values)?.map(readable) }, charges);
  return { ...apiForm, values, day, plan, centsToShare: isFollowing ? 0 : cents, setParts };
}
