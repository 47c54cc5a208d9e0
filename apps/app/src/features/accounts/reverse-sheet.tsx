import { commands, dayOf, monthOf, type PartyPayment, queries, reversalInput, toCents } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useQuery, useSaveNotice, useShop } from '@/data';
import { useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { newId } from '@/platform/ids';
import { FormSheet, Notice, Text, TextField } from '@/ui';
import { monthName } from '../filings';
import { DrawerSelect } from '../pickers';

export function ReverseSheet({ payment, onClose }: { payment: PartyPayment; onClose(): void }) {
  const t = useText(paymentsText);
  const call = useCall();
  const [id] = useState(newId);
  const [picked, setPicked] = useState<string | null>(null);
  const drawers = useQuery(queries.listDrawers, {}).data?.items;
  const movesCash = payment.method === 'cash' && toCents(payment.amount) > 0;
  const [month, today] = [monthOf(payment.day), dayOf(useShop().now())];
  // A closed month refuses this, but one may have been filed without being closed.
  const changesReturns = toCents(payment.withheld) > 0 && !today.startsWith(month);
  const shiftId = picked ?? drawers?.find((drawer) => drawer.id === payment.shiftId)?.id ?? null;
  const { form, control, submit, saving, error } = useApiForm({
    schema: reversalInput,
    defaultValues: { reason: '' },
    toInput: ({ reason }) => ({ id, paymentId: payment.id, reason, shiftId }),
    async submit(input) {
      await call(commands.reversePayment, input);
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.reverseTitle(payment.number)}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.reverseTitle(payment.number), icon: 'cancel', loading: saving, onPress: submit }}
    >
      <Text>{payment.kind === 'refund' ? t.reverseRefundHelp : t.reverseHelp}</Text>
      {changesReturns && <Notice tone="warning" message={t.reverseChangesReturns(monthName(month))} />}
      <TextField control={control} name="reason" autoFocus label={t.reason} />
      {movesCash && drawers && <DrawerSelect value={shiftId} onChange={setPicked} />}
    </FormSheet>
  );
}
