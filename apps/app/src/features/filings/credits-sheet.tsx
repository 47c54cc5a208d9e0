import { commands, type MonthStanding, monthCreditsInput, normalizeTypedNumber } from '@pos/core';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { commonText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { FormSheet, TextField } from '@/ui';
import { blankIfZero } from '../accounts';

interface CreditsSheetProps {
  standing: MonthStanding;
  onSaved(): void;
  onClose(): void;
}

export function CreditsSheet({ standing: { month, itbis, previousCreditFrom }, onSaved, onClose }: CreditsSheetProps) {
  const [t, common] = [useText(filingsText), useText(commonText)];
  const call = useCall();
  const { form, control, submit, saving, error } = useApiForm({
    schema: monthCreditsInput,
    defaultValues: {
      cardWithheld: blankIfZero(itbis.cardWithheld),
      previousCredit: previousCreditFrom === 'typed' ? itbis.previousCredit : '',
    },
    toInput: ({ cardWithheld, previousCredit }) => ({
      month,
      cardWithheld: normalizeTypedNumber(cardWithheld),
      previousCredit: normalizeTypedNumber(previousCredit),
    }),
    async submit(input) {
      await call(commands.saveMonthCredits, input);
      onSaved();
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.credits}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="cardWithheld" kind="amount" label={t.cardWithheld} helper={t.cardHelp} />
      <TextField
        control={control}
        name="previousCredit"
        kind="amount"
        label={t.previousCredit}
        placeholder={previousCreditFrom === 'closing' ? itbis.previousCredit : undefined}
        helper={t.previousHelp}
      />
    </FormSheet>
  );
}
