import {
  type Allocation,
  type Cents,
  dayOf,
  field,
  formatMoney,
  fromCents,
  moneyOnly,
  mustWithholdItbis,
  NCF_RULES,
  type OpenItem,
  type PurchaseFigures,
  type Supplier,
  toCents,
  withheldOf,
} from '@pos/core';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { blankIfZero, WithholdingSheet } from '@/features/accounts';
import { fieldErrorText, useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { purchaseFormText } from '@/i18n/purchase-form';
import { newId } from '@/platform/ids';
import { Button, Column, Notice, Row, SummaryRow } from '@/ui';
import { type PurchaseValues, typeOf } from './purchase-values';

type Withheld = Pick<Allocation, 'itbisWithheld' | 'isrWithheld' | 'isrType'>;

export const withheldIn = ({ payment }: PurchaseValues): Withheld => ({
  itbisWithheld: payment.itbisWithheld || '0',
  isrWithheld: payment.isrWithheld || '0',
  isrType: payment.isrType,
});

interface WithholdingProps {
  values: PurchaseValues;
  figures: PurchaseFigures;
  /** What the payment settles. */
  open: Cents;
  supplier: Supplier | undefined;
}

/** Offered on services and on purchases from a person: one company withholds nothing from another's goods. */
export function Withholding({ values, figures, open, supplier }: WithholdingProps) {
  const [t, payments] = [useText(purchaseFormText), useText(paymentsText)];
  const { setValue, clearErrors, formState } = useFormContext<PurchaseValues>();
  const [id] = useState(newId);
  const [isOpen, setIsOpen] = useState(false);
  const [type, withheld] = [typeOf(values), withheldIn(values)];
  const hasAny = withheldOf(withheld) > 0;
  const taxId = supplier?.taxId ?? null;
  const mayApply = NCF_RULES[type].reported && type !== 'minor' && (figures.services > 0 || taxId?.length === 11);
  if (!mayApply && !hasAny) return null;

  const day = field.day.safeParse(values.day).data ?? dayOf(Date.now());
  const charge: OpenItem = {
    id,
    recordId: id,
    kind: 'purchase',
    label: supplier?.name ?? '',
    day,
    dueOn: null,
    amount: fromCents(figures.total),
    open: fromCents(open),
    // Income tax is withheld on services only.
    taxes: { net: fromCents(figures.services), itbis: fromCents(figures.tax), itbisWithheld: '0', isrWithheld: '0' },
  };
  function keep({ itbisWithheld, isrWithheld, isrType }: Withheld): void {
    setValue('payment.itbisWithheld', blankIfZero(itbisWithheld), { shouldDirty: true });
    setValue('payment.isrWithheld', blankIfZero(isrWithheld), { shouldDirty: true });
    setValue('payment.isrType', isrType);
    setValue('withheldOn', { services: figures.services, tax: figures.tax });
    clearErrors(['payment.itbisWithheld', 'payment.isrWithheld', 'payment.isrType']);
  }
  const isStale = hasAny && (values.withheldOn.services !== figures.services || values.withheldOn.tax !== figures.tax);
  const errors = formState.errors.payment;
  const error = (errors?.itbisWithheld ?? errors?.isrWithheld ?? errors?.isrType)?.message;
  return (
    <Column gap="sm">
      {mustWithholdItbis(type, taxId, figures) && toCents(withheld.itbisWithheld) === 0 && (
        <Notice tone="warning" message={t.withholdingDue} />
      )}
      {isStale && <Notice tone="warning" message={t.withholdingStale} />}
      <Row>
        <Button
          variant="text"
          icon={hasAny ? 'pencil-outline' : 'plus'}
          label={hasAny ? t.changeWithholding : t.addWithholding}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {(['itbisWithheld', 'isrWithheld'] as const).map(
        (name) =>
          toCents(withheld[name]) > 0 && (
            <SummaryRow key={name} label={payments[name]} value={formatMoney(-toCents(withheld[name]))} />
          ),
      )}
      {error && <Notice tone="error" message={fieldErrorText(error)} />}
      {isOpen && (
        <WithholdingSheet
          charge={charge}
          part={{ ...moneyOnly(id, 0), ...withheld }}
          day={day}
          partyKind="supplier"
          onDone={keep}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}
