import {
  type Allocation,
  allocationInput,
  allocationProblem,
  type Day,
  formatMoney,
  fromCents,
  ISR_TYPES,
  type OpenItem,
  type PartyKind,
  suggestWithholding,
  toCents,
  WITHHOLDING_CASES,
  type WithholdingCase,
  withheldOf,
  withholdingRates,
} from '@pos/core';
import { useState } from 'react';
import { fieldError, useApiForm } from '@/data';
import { useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { FormSheet, Notice, SelectField, SelectInput, TextField } from '@/ui';
import { shortName } from './entries';
import { amountInput, blankIfZero, typedCents } from './typed-parts';

interface WithholdingSheetProps {
  charge: OpenItem;
  part: Allocation;
  day: Day;
  partyKind: PartyKind;
  onDone(withheld: Allocation): void;
  onClose(): void;
}

export function WithholdingSheet({ charge, part, day, partyKind, onDone, onClose }: WithholdingSheetProps) {
  const t = useText(paymentsText);
  const { taxes } = charge;
  const [chosenCase, setChosenCase] = useState<WithholdingCase | null>(null);
  const { form, control, submit, error } = useApiForm({
    schema: allocationInput,
    defaultValues: {
      itbisWithheld: blankIfZero(part.itbisWithheld),
      isrWithheld: blankIfZero(part.isrWithheld),
      isrType: part.isrType,
    },
    toInput: ({ itbisWithheld, isrWithheld, isrType }) => ({
      entryId: charge.id,
      amount: '0',
      itbisWithheld: amountInput(itbisWithheld),
      isrWithheld: amountInput(isrWithheld),
      isrType,
    }),
    async submit(input) {
      const withheld = allocationInput.parse(input);
      const problem = withheldOf(withheld) > 0 && allocationProblem(withheld, charge, { day, partyKind });
      if (problem) throw fieldError(...problem);
      onDone(withheld);
      onClose();
    },
  });

  function calculate(name: WithholdingCase): void {
    if (!taxes) return;
    const rates = withholdingRates(name, day);
    const { itbis, isr } = suggestWithholding(taxes, rates);
    setChosenCase(name);
    form.reset(
      {
        itbisWithheld: blankIfZero(fromCents(itbis)),
        isrWithheld: blankIfZero(fromCents(isr)),
        isrType: rates.isrType,
      },
      { keepDefaultValues: true },
    );
  }
  const cases = WITHHOLDING_CASES.filter((name) => name !== 'state' || partyKind === 'customer').map((value) => {
    const { itbisPercent, isrPercent } = withholdingRates(value, day);
    const words = [
      itbisPercent > 0 && t.itbisRate(itbisPercent),
      isrPercent > 0 && t.isrRate(isrPercent),
      value === 'companyServices' && t.companyServicesHelp,
    ];
    return { value, label: t.cases[value], description: words.filter(Boolean).join(' · ') };
  });
  const helper = (base: string, earlier: string): string =>
    toCents(earlier) > 0 ? `${base} · ${t.alreadyWithheld(formatMoney(earlier))}` : base;
  const needsType = partyKind === 'supplier' && typedCents(form.watch('isrWithheld')) > 0;
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.withholdingOf(shortName(charge))}
      onClose={onClose}
      primaryAction={{ label: t.done, onPress: submit }}
    >
      {taxes && <SelectInput label={t.withholdingCase} options={cases} value={chosenCase} onChange={calculate} />}
      <TextField
        control={control}
        name="itbisWithheld"
        kind="amount"
        label={t.itbisWithheld}
        helper={taxes ? helper(t.itbisOfDocument(formatMoney(taxes.itbis)), taxes.itbisWithheld) : undefined}
      />
      <TextField
        control={control}
        name="isrWithheld"
        kind="amount"
        label={t.isrWithheld}
        helper={taxes ? helper(t.netOfDocument(formatMoney(taxes.net)), taxes.isrWithheld) : undefined}
        onSubmitEditing={submit}
      />
      {needsType && (
        <SelectField
          control={control}
          name="isrType"
          label={t.isrType}
          options={ISR_TYPES.map((value) => ({ value, label: `${value} · ${t.isrTypes[value]}` }))}
        />
      )}
      {error && <Notice tone="error" message={error} />}
    </FormSheet>
  );
}
