import {
  dayOf,
  EXPENSE_ECF_TYPES,
  formatMoney,
  ISR_ABROAD_PERCENT,
  ISR_TYPES,
  type PurchaseFigures,
  withholdingRates,
} from '@pos/core';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useText } from '@/i18n';
import { expensesText } from '@/i18n/expenses';
import { paymentsText } from '@/i18n/payments';
import { FormRow, Section, SelectField, SelectInput, SummaryRow, TextField } from '@/ui';
import { type PurchaseValues, withheldByValues } from './purchase-values';

type IssuedType = PurchaseValues['ecf']['type'];

/** Whether the receipt came with the purchase, or the business issues it now. */
export function ReceiptTypeField({ type }: { type: IssuedType }) {
  const t = useText(expensesText);
  const { setValue, clearErrors } = useFormContext<PurchaseValues>();
  function choose(next: IssuedType): void {
    if (next === type) return;
    const isAbroad = next === 'E47';
    setValue('ecf.type', next, { shouldDirty: true });
    setValue('ecf.isrPercent', isAbroad ? String(ISR_ABROAD_PERCENT) : '');
    setValue('ecf.isrType', isAbroad ? '03' : null);
    clearErrors();
  }
  const options = [
    { value: '' as const, label: t.received, description: t.receivedHelp },
    ...EXPENSE_ECF_TYPES.map((value) => ({ value, label: t.types[value], description: t.typeHelp[value] })),
  ];
  return (
    <SelectInput<IssuedType>
      label={t.receiptType}
      helper={type ? t.typeHelp[type] : undefined}
      options={options}
      value={type}
      onChange={choose}
    />
  );
}

const PERSON_CASES = ['trades', 'fees', 'rent'] as const;
type PersonCase = (typeof PERSON_CASES)[number];

/** Fills in the usual rate on a person's services. */
function ServiceField() {
  const [t, payments] = [useText(expensesText), useText(paymentsText)];
  const { setValue, clearErrors } = useFormContext<PurchaseValues>();
  const [chosen, setChosen] = useState<PersonCase | null>(null);
  const ratesOf = (name: PersonCase) => withholdingRates(name, dayOf(Date.now()));
  function choose(name: PersonCase): void {
    setChosen(name);
    setValue('ecf.isrPercent', String(ratesOf(name).isrPercent));
    setValue('ecf.isrType', ratesOf(name).isrType);
    clearErrors(['ecf.isrPercent', 'ecf.isrType']);
  }
  const options = PERSON_CASES.map((value) => ({
    value,
    label: payments.cases[value],
    description: payments.isrRate(ratesOf(value).isrPercent),
  }));
  return <SelectInput label={t.service} options={options} value={chosen} onChange={choose} />;
}

export function WithheldRows({ itbis, isr, total }: Record<'itbis' | 'isr' | 'total', number>) {
  const [t, payments] = [useText(expensesText), useText(paymentsText)];
  if (itbis + isr === 0) return null;
  return (
    <>
      {itbis > 0 && <SummaryRow label={payments.itbisWithheld} value={formatMoney(-itbis)} />}
      {isr > 0 && <SummaryRow label={payments.isrWithheld} value={formatMoney(-isr)} />}
      <SummaryRow label={t.supplierGets} value={formatMoney(total - itbis - isr)} />
    </>
  );
}

/** An E41's ITBIS is all withheld, so only the income tax on services is asked for. */
export function IsrSection({ values, figures }: { values: PurchaseValues; figures: PurchaseFigures }) {
  const [t, payments] = [useText(expensesText), useText(paymentsText)];
  const { control } = useFormContext<PurchaseValues>();
  const { type } = values.ecf;
  if (type !== 'E47' && (type !== 'E41' || figures.services === 0)) return null;
  return (
    <Section title={t.withholdings} description={t.withholdingsHelp}>
      <FormRow>
        {type === 'E41' && <ServiceField />}
        <TextField
          control={control}
          name="ecf.isrPercent"
          kind="quantity"
          label={t.isrPercent}
          helper={type === 'E47' ? t.isrAbroadHelp(ISR_ABROAD_PERCENT) : t.isrPercentHelp}
        />
        {withheldByValues(values, figures).isr > 0 && (
          <SelectField
            control={control}
            name="ecf.isrType"
            label={payments.isrType}
            options={ISR_TYPES.map((value) => ({ value, label: `${value} · ${payments.isrTypes[value]}` }))}
          />
        )}
      </FormRow>
    </Section>
  );
}
