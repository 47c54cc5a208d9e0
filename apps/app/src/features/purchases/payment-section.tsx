import {
  CASH_PURCHASE_LIMIT,
  type Cents,
  COUNTED_METHODS,
  DEFAULT_CREDIT_DAYS,
  formatMoney,
  NCF_RULES,
  type Purchase,
  type PurchaseFigures,
  type Supplier,
  toCents,
  withheldOf,
} from '@pos/core';
import { useCallback } from 'react';
import { useFormContext } from 'react-hook-form';
import { DrawerSelect } from '@/features/pickers';
import { termsText, useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { purchaseFormText } from '@/i18n/purchase-form';
import { DateField, Notice, Section, SegmentedField, SummaryRow, SwitchInput, TextField } from '@/ui';
import { asksTerms, type PurchaseValues, redoesPayment, typeOf, withheldByValues } from './purchase-values';
import { Withholding, withheldIn } from './withholding';

interface PaymentSectionProps {
  values: PurchaseValues;
  figures: PurchaseFigures;
  supplier: Supplier | undefined;
  old: Purchase | undefined;
}

/** What notes and later payments have met of a purchase that is being corrected. */
function metOtherwise(values: PurchaseValues, old: Purchase | undefined): Cents {
  if (!old || old.supplier.id !== values.supplierId) return 0;
  const own = old.payment ? toCents(old.payment.amount) + withheldOf(old.payment) : 0;
  return Math.max(0, toCents(old.total) - toCents(old.balance) - own);
}

export function PaymentSection({ values, figures, supplier, old }: PaymentSectionProps) {
  const [t, payments, terms] = [useText(purchaseFormText), useText(paymentsText), useText(termsText)];
  const { control, setValue } = useFormContext<PurchaseValues>();
  const pickDrawer = useCallback((shiftId: string) => setValue('payment.shiftId', shiftId), [setValue]);
  const { payment } = values;
  const redoes = redoesPayment(values, old);
  const chosen = asksTerms(values, old) ? values.terms : null;
  const open = Math.max(0, figures.total - metOtherwise(values, old));
  const stated = withheldByValues(values, figures);
  const money = open - (values.ecf.type ? stated.itbis + stated.isr : withheldOf(withheldIn(values)));
  const isCash = chosen === 'paid' && payment.method === 'cash';
  const limit = supplier?.creditLimit;
  const isOverLimit = !old && limit && toCents(supplier.balance) + figures.total > toCents(limit);
  return (
    <Section title={t.payment}>
      {old?.payment && (
        <SwitchInput
          label={t.redoPayment(old.payment.number)}
          helper={(redoes ? t.redoPaymentHelp : t.keepPaymentHelp)(formatMoney(old.payment.amount))}
          value={redoes}
          onChange={(value) => setValue('redoesPayment', value, { shouldDirty: true })}
        />
      )}
      {chosen && (
        <SegmentedField
          hideLabel
          control={control}
          name="terms"
          label={t.payment}
          options={(['credit', 'paid'] as const).map((value) => ({ value, label: t.terms[value] }))}
        />
      )}
      {chosen === 'credit' && (
        <>
          <DateField control={control} name="dueOn" label={t.dueOn} helper={t.dueOnHelp(DEFAULT_CREDIT_DAYS)} />
          {isOverLimit && <Notice tone="warning" message={t.overCreditLimit(formatMoney(limit))} />}
        </>
      )}
      {chosen === 'paid' && (
        <SegmentedField
          control={control}
          name="payment.method"
          label={payments.method}
          helper={t.paidHelp}
          options={COUNTED_METHODS.map((value) => ({ value, label: terms.methods[value] }))}
        />
      )}
      {(isCash || (redoes && old?.payment?.undoNeedsShift)) && (
        <DrawerSelect value={payment.shiftId} onChange={pickDrawer} />
      )}
      {isCash && money > CASH_PURCHASE_LIMIT && NCF_RULES[typeOf(values)].reported && (
        <Notice tone="warning" message={t.overCashLimit(formatMoney(CASH_PURCHASE_LIMIT))} />
      )}
      {chosen === 'paid' && (
        <>
          {!isCash && payment.method !== '' && (
            <TextField control={control} name="payment.reference" label={payments.reference} maxLength={40} />
          )}
          {!values.ecf.type && <Withholding values={values} figures={figures} open={open} supplier={supplier} />}
          <SummaryRow emphasis="strong" label={t.toPay} value={formatMoney(money)} />
        </>
      )}
    </Section>
  );
}
