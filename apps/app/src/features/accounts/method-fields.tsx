import { COUNTED_METHODS, type CountedMethod, dayOf, normalizeTypedNumber } from '@pos/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useCan } from '@/data';
import { termsText, useText } from '@/i18n';
import { paymentsText } from '@/i18n/payments';
import { DateField, SegmentedField, TextField } from '@/ui';
import { DrawerSelect } from '../pickers';

export interface MethodValues {
  amount: string;
  method: CountedMethod;
  day: string;
  reference: string;
  note: string;
  shiftId: string | null;
}

export const methodDefaults = (method: CountedMethod, shiftId: string | null = null): MethodValues => ({
  amount: '',
  method,
  day: dayOf(Date.now()),
  reference: '',
  note: '',
  shiftId,
});

/** Away from the till only cash touches a drawer; at the till the shift counts every method, and the day is the server's. */
export function methodInput({ amount, method, day, reference, note, shiftId }: MethodValues, atTill = false) {
  const isCash = method === 'cash';
  return {
    amount: normalizeTypedNumber(amount),
    method,
    day: atTill ? null : day,
    reference: isCash ? null : reference,
    note,
    shiftId: isCash || atTill ? shiftId : null,
  };
}

/** How and when the money moved. `forCash` stands where other methods have their reference. */
export function MethodFields({ atTill = false, forCash }: { atTill?: boolean; forCash?: ReactNode }) {
  const t = useText(paymentsText);
  const terms = useText(termsText);
  const { control, watch, setValue } = useFormContext<MethodValues>();
  const isCash = watch('method') === 'cash';
  const picksDrawer = useCan('drawers.use') && !atTill;
  return (
    <>
      <SegmentedField
        control={control}
        name="method"
        label={t.method}
        options={COUNTED_METHODS.map((value) => ({ value, label: terms.methods[value] }))}
      />
      {isCash && picksDrawer && <DrawerSelect value={watch('shiftId')} onChange={(id) => setValue('shiftId', id)} />}
      {isCash ? forCash : <TextField control={control} name="reference" label={t.reference} helper={t.referenceHelp} />}
      {!atTill && <DateField control={control} name="day" label={terms.date} />}
      <TextField control={control} name="note" label={terms.note} />
    </>
  );
}
