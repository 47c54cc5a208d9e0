import { commands, isVoidedByDgii, type Purchase, purchaseVoidInput, toCents } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { DrawerSelect } from '@/features/pickers';
import { useText } from '@/i18n';
import { expensesText } from '@/i18n/expenses';
import { purchasesText } from '@/i18n/purchases';
import { FormSheet, SwitchField, Text, TextField } from '@/ui';

export function VoidSheet({ purchase, onClose }: { purchase: Purchase; onClose(): void }) {
  const [t, expenses] = [useText(purchasesText), useText(expensesText)];
  const call = useCall();
  const { id, payment } = purchase;
  // What the person saw when they chose to void it, not what has arrived since.
  const [revision] = useState(purchase.revision);
  const [shiftId, setShiftId] = useState<string | null>(null);
  const { form, control, submit, saving, error } = useApiForm({
    schema: purchaseVoidInput,
    defaultValues: { reason: '', undoes: payment !== null },
    toInput: ({ reason, undoes }) => ({ id, revision, reason, undoPayment: undoes ? { shiftId } : null }),
    async submit(input) {
      await call(commands.voidPurchase, input);
      onClose();
    },
  });
  const isPaidFromAccount =
    purchase.kind !== 'credit_note' && !payment && toCents(purchase.balance) < toCents(purchase.total);
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.voidTitle(purchase.label)}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.void, icon: 'cancel', loading: saving, onPress: submit }}
    >
      <Text>{t.voidHelp}</Text>
      {purchase.ecf && !isVoidedByDgii(purchase.ecf.document) && <Text>{expenses.voidHelp(purchase.label)}</Text>}
      {isPaidFromAccount && <Text>{t.paidStaysAsCredit}</Text>}
      <TextField control={control} name="reason" label={t.voidReason} maxLength={200} />
      {payment && (
        <SwitchField control={control} name="undoes" label={t.undoPayment(payment.number)} helper={t.undoPaymentHelp} />
      )}
      {payment?.undoNeedsShift && form.watch('undoes') && <DrawerSelect value={shiftId} onChange={setShiftId} />}
    </FormSheet>
  );
}
