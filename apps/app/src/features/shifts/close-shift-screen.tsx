import {
  COUNTED_METHODS,
  type CountedMethod,
  closeShiftInput,
  commands,
  expectedInShift,
  formatMoney,
  normalizeTypedNumber,
  reconcileShift,
  type Shift,
  shiftCount,
} from '@pos/core';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { completed, useApiForm, useCall, useShop, useWorkplace } from '@/data';
import { termsText, useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { confirm, Notice, Screen, Section, SummaryRow, TextField, useLeaveGuard } from '@/ui';
import { DenominationCount } from './denomination-count';
import { differenceColor, differenceText } from './verdict';
import { WithShift } from './with-shift';

type Count = Record<CountedMethod, string>;

interface CloseShiftProps {
  notices?: ReactNode;
  /** Runs once the person has confirmed. If it fails, the shift stays open. */
  beforeClosing?(): Promise<void>;
}

function CloseShift({ shift, notices, beforeClosing }: CloseShiftProps & { shift: Shift }) {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const [shop, call, { session }] = [useShop(), useCall(), useWorkplace()];
  const expected = expectedInShift(shift);
  // A method that took nothing need not be typed; any other must be counted, never assumed.
  const read = (typed: Count, method: CountedMethod): string =>
    normalizeTypedNumber(typed[method]) || (expected[method] === 0 ? '0' : '');
  const toCount = (typed: Count): Count => ({
    cash: read(typed, 'cash'),
    card: read(typed, 'card'),
    transfer: read(typed, 'transfer'),
  });

  const { form, control, submit, saving, error } = useApiForm({
    schema: closeShiftInput,
    defaultValues: { counted: { cash: '', card: '', transfer: '' }, note: '' },
    toInput: ({ counted, note }) => ({ id: shift.id, counted: toCount(counted), note }),
    async submit(input) {
      const message = t.closeQuestion(differenceText(reconcileShift(shift, input.counted).difference));
      if (!(await confirm({ title: t.close, message, confirmLabel: t.close }))) return;
      await beforeClosing?.();
      if (shift.cashierId === session.user.id) completed(await shop.closeShift(input));
      else await call(commands.closeShift, input);
      guard.allowLeaving();
      router.replace(`/shifts/${shift.id}?closed=1`);
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty && shift.status === 'open');
  const count = shiftCount.safeParse(toCount(useWatch({ control, name: 'counted' }))).data;
  const difference = count && reconcileShift(shift, count).difference;
  if (shift.status === 'closed' && form.formState.submitCount === 0 && !saving)
    return <Redirect href={`/shifts/${shift.id}`} />;

  return (
    <Screen
      title={t.close}
      subtitle={shift.cashierName}
      back="/till"
      width="form"
      primaryAction={{ label: t.close, loading: saving, onPress: submit }}
      footer={error && <Notice tone="error" message={error} />}
    >
      {notices}
      <Section title={t.counted} description={t.closeHelp}>
        {COUNTED_METHODS.map((method) => (
          <TextField
            key={method}
            control={control}
            name={`counted.${method}`}
            kind="amount"
            placeholder=""
            label={terms.methods[method]}
            helper={t.expectedIs(formatMoney(expected[method]))}
            trailing={
              method === 'cash' && (
                <DenominationCount
                  onCounted={(amount) =>
                    form.setValue('counted.cash', amount, { shouldDirty: true, shouldValidate: true })
                  }
                />
              )
            }
          />
        ))}
        {difference !== undefined && (
          <SummaryRow
            emphasis="total"
            label={t.difference}
            color={differenceColor(difference)}
            value={formatMoney(difference)}
          />
        )}
      </Section>
      <Section>
        <TextField control={control} name="note" multiline label={terms.note} />
      </Section>
    </Screen>
  );
}

export function CloseShiftScreen(props: CloseShiftProps) {
  return <WithShift title={useText(shiftsText).close}>{(shift) => <CloseShift shift={shift} {...props} />}</WithShift>;
}
