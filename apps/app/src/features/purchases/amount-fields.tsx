import {
  type BilledPart,
  type Cents,
  formatMoney,
  fromCents,
  GENERAL_ITBIS_PERCENT,
  generalItbisOn,
  type PurchaseFigures,
} from '@pos/core';
import { useFormContext } from 'react-hook-form';
import { useWarehouseOptions } from '@/features/pickers';
import { fieldErrorText, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { Button, Notice, SegmentedInput, SelectField, TextField } from '@/ui';
import type { Mode } from './purchase-values';

// The fields that a purchase's form and a credit note's have in common. They need a FormProvider.

/** `clears` names the amounts that, typed for one mode, would overrule the lines in the other. */
export function ModeField({ mode, clears }: { mode: Mode; clears: BilledPart[] }) {
  const t = useText(purchaseFormText);
  const { setValue, clearErrors } = useFormContext();
  function change(next: Mode): void {
    if (next === mode) return;
    setValue('mode', next);
    for (const name of clears) setValue(name, '');
    clearErrors(['lines', 'goods', 'services', 'tax']);
  }
  const options = (['lines', 'amount'] as const).map((value) => ({ value, label: t.modes[value] }));
  return <SegmentedInput<Mode> hideLabel label={t.detail} options={options} value={mode} onChange={change} />;
}

/** With one warehouse there is nothing to ask. */
export function WarehouseField() {
  const names = useText(purchasesText);
  const { control, formState } = useFormContext();
  const options = useWarehouseOptions();
  if (options.length < 2 && !formState.errors.warehouseId) return null;
  return <SelectField control={control} name="warehouseId" label={names.warehouse} options={options} />;
}

/** What is wrong with the lines as a whole. With none, the API misses the amount. */
export function LinesError({ count }: { count: number }) {
  const { lines, goods } = useFormContext().formState.errors;
  const code = lines?.message ?? lines?.root?.message ?? (count === 0 && goods?.message);
  return code ? <Notice tone="error" message={fieldErrorText(String(code))} /> : null;
}

/** `ofLines` is what the lines give, when there are lines. */
export function TaxField({ figures, ofLines }: { figures: PurchaseFigures; ofLines: Cents | null }) {
  const [t, names] = [useText(purchaseFormText), useText(purchasesText)];
  const { control, setValue, formState } = useFormContext();
  const field = { control, name: 'tax', kind: 'amount', label: names.parts.tax } as const;
  if (ofLines !== null) {
    return <TextField {...field} placeholder={fromCents(ofLines)} helper={t.ofLines(formatMoney(ofLines))} />;
  }
  const applyRate = (): void =>
    setValue('tax', fromCents(generalItbisOn(figures.goods + figures.services)), {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    });
  return (
    <TextField
      {...field}
      placeholder=""
      helper={t.taxHelp}
      trailing={<Button variant="text" label={t.rate(GENERAL_ITBIS_PERCENT)} onPress={applyRate} />}
    />
  );
}
