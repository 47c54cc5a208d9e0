import { checkTaxId, normalizeTaxId } from '@pos/core';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { fieldErrorText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { Column, Icon, SwitchField, spacing, TextInput } from '@/ui';

interface TaxIdFieldProps {
  name: string;
  label: string;
  /** The field that confirms an id which fails its check digit. Given only for those who may. */
  confirmName?: string | undefined;
  disabled?: boolean;
}

/** Checked as typed. It needs a FormProvider. */
export function TaxIdField({ name, label, confirmName, disabled }: TaxIdFieldProps) {
  const t = useText(customersText);
  const { control, setValue } = useFormContext();
  const { field, fieldState } = useController({ control, name });
  const isConfirmed = useWatch({ control, name: confirmName ?? `${name}Confirmed` }) === true;
  const [isTyping, setIsTyping] = useState(false);
  const typed = String(field.value);
  const { problem, kind, digits } = checkTaxId(typed);
  const isUnfinished = problem === 'tax_id_format' && (digits === '' || (isTyping && /^\d{1,10}$/.test(digits)));
  const failsCheck = problem === 'tax_id_check_digit';
  const saved = fieldState.error?.message;
  const code = isUnfinished || !problem ? saved : failsCheck && isConfirmed ? undefined : problem;

  function change(text: string): void {
    // A confirmation is of one number.
    if (confirmName && normalizeTaxId(text) !== digits) setValue(confirmName, false);
    field.onChange(text);
  }
  return (
    <Column gap="sm">
      <TextInput
        ref={field.ref}
        kind="digits"
        label={label}
        disabled={disabled}
        value={typed}
        error={code && fieldErrorText(code)}
        helper={problem ? undefined : t.valid[kind]}
        trailing={
          !problem &&
          !saved && (
            <Column style={{ paddingRight: spacing.md }}>
              <Icon name="check-circle-outline" color="success" size={22} />
            </Column>
          )
        }
        onChange={change}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      {failsCheck && confirmName && !disabled && (
        <SwitchField control={control} name={confirmName} label={t.confirmTaxId} helper={t.confirmTaxIdHelp} />
      )}
    </Column>
  );
}
