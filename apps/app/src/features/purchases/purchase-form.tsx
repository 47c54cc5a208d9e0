import { commands, type Purchase, purchaseInput, queries } from '@pos/core';
import { type ReactNode, useState } from 'react';
import { useApiForm, useBusiness, useCall, useQuery } from '@/data';
import { useMainWarehouseId } from '@/features/pickers';
import { useText } from '@/i18n';
import { expensesText } from '@/i18n/expenses';
import { purchaseFormText } from '@/i18n/purchase-form';
import { newId } from '@/platform/ids';
import { FormRow, useLeaveGuard } from '@/ui';
import { DetailSection } from './detail-section';
import { IsrSection, WithheldRows } from './ecf-fields';
import { FormFrame, showSaved } from './form-frame';
import { UnstatedFields } from './issued-sections';
import { PaymentSection } from './payment-section';
import { type Mode, priceValues, redoesPayment, toPurchaseInput, withheldByValues } from './purchase-values';
import { ReceiptSection } from './receipt-section';
import { newValues, valuesOf } from './starting-values';
import { Totals } from './totals';

interface PurchaseFormProps {
  /** How a new one starts. */
  mode?: Mode;
  supplierId?: string | undefined;
  /** The one being corrected. */
  old?: Purchase;
  conflict?: ReactNode;
}

export function PurchaseForm({ mode = 'lines', supplierId = '', old, conflict }: PurchaseFormProps) {
  const [t, expenses] = [useText(purchaseFormText), useText(expensesText)];
  const { authorizedAt } = useBusiness();
  const [call, warehouseId] = [useCall(), useMainWarehouseId()];
  const [id] = useState(() => old?.id ?? newId());
  const [defaultValues] = useState(() => (old ? valuesOf(old, warehouseId) : newValues(mode, supplierId, warehouseId)));
  const api = useApiForm({
    schema: purchaseInput,
    defaultValues,
    toInput: (values) => toPurchaseInput(id, values, old),
    async submit(input, values) {
      const undoPayment = redoesPayment(values, old) ? { shiftId: values.payment.shiftId } : null;
      if (old) await call(commands.correctPurchase, { ...input, revision: old.revision, undoPayment });
      else await call(commands.recordPurchase, input);
      guard.allowLeaving();
      showSaved(id, !old);
    },
  });
  const guard = useLeaveGuard(api.form.formState.isDirty);
  const values = api.form.watch();
  const priced = priceValues(values);
  const supplier = useQuery(queries.getSupplier, values.supplierId ? { id: values.supplierId } : null).data;
  const title = old ? t.correcting(old.label) : mode === 'lines' ? t.newPurchase : t.newExpense;
  const frame = { title, api, conflict, total: priced.figures.total };
  if (old?.ecf) {
    return (
      <FormFrame {...frame} width="form">
        <UnstatedFields purchase={old} />
      </FormFrame>
    );
  }
  return (
    <FormFrame {...frame} action={values.ecf.type ? expenses.issue(values.ecf.type) : undefined}>
      <ReceiptSection values={values} supplier={supplier} mayIssue={!old && authorizedAt !== null} />
      <DetailSection values={values} priced={priced} supplier={supplier} />
      <IsrSection values={values} figures={priced.figures} />
      <FormRow>
        <Totals figures={priced.figures}>
          <WithheldRows {...withheldByValues(values, priced.figures)} total={frame.total} />
        </Totals>
        <PaymentSection values={values} figures={priced.figures} supplier={supplier} old={old} />
      </FormRow>
    </FormFrame>
  );
}
