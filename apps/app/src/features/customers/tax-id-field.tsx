import { checkTaxId, formatDay, normalizeTaxId, type TaxIdConfirmation } from '@pos/core';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { fieldErrorText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { Column, Icon, Notice, SwitchField, spacing, TextInput } from '@/ui';
import { ConfirmedBy } from './confirmed-by';
import { useSuggestion, useTaxpayer } from './use-taxpayer';

interface TaxIdFieldProps {
  name: string;
  label: string;
  /** The field that confirms an id which fails its check digit. Given only for those who may. */
  confirmName?: string | undefined;
  /** The stored id, and who confirmed it if it fails the check digit. */
  saved?: { taxId: string | null; taxIdConfirmation: TaxIdConfirmation | null } | undefined;
  /** The fields that DGII's registry fills in while they are empty. By default, the `name` beside this one. */
  fills?: { legalName: string; tradeName?: string };
  /** Before the first account exists, the set-up link's token opens the registry. */
  setUpToken?: string | undefined;
  disabled?: boolean;
}

/** Checked and looked up as typed. It needs a FormProvider. */
export function TaxIdField({ name, label, confirmName, saved, fills, setUpToken, disabled }: TaxIdFieldProps) {
  const t = useText(customersText);
  const { control, setValue, getValues } = useFormContext();
  const { field, fieldState } = useController({ control, name });
  const confirmedName = confirmName ?? `${name}Confirmed`;
  const isConfirmed = useWatch({ control, name: confirmedName }) === true;
  const [isTyping, setIsTyping] = useState(false);
  const typed = String(field.value);
  const { problem, kind, digits } = checkTaxId(typed);
  const isUnfinished = problem === 'tax_id_format' && (digits === '' || (isTyping && /^\d{1,10}$/.test(digits)));
  const failsCheck = problem === 'tax_id_check_digit';
  const refused = fieldState.error?.message;
  const isExcused = failsCheck && isConfirmed;
  const excusedError = refused === problem ? undefined : refused;
  const code = isUnfinished || !problem ? refused : isExcused ? excusedError : problem;
  const confirmationOf = (taxId: string): TaxIdConfirmation | null =>
    saved?.taxId === taxId ? saved.taxIdConfirmation : null;
  const confirmation = confirmationOf(digits);

  const taxpayer = useTaxpayer(!problem || failsCheck ? digits : null, setUpToken);
  // Opening a stored record must not change it.
  const suggested = digits === saved?.taxId ? null : taxpayer;
  useSuggestion(fills?.legalName ?? name.replace(/[^.]+$/, 'name'), suggested?.legalName);
  useSuggestion(fills?.tradeName, suggested?.tradeName);

  function change(text: string): void {
    const next = normalizeTaxId(text);
    // A confirmation is of one number.
    if (next !== digits && getValues(confirmedName) !== undefined)
      setValue(confirmedName, confirmationOf(next) !== null);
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
        helper={taxpayer ? t.registeredAs(taxpayer.legalName) : problem ? undefined : t.valid[kind]}
        trailing={
          !problem &&
          !refused && (
            <Column style={{ paddingRight: spacing.md }}>
              <Icon name="check-circle-outline" color="success" size={22} />
            </Column>
          )
        }
        onChange={change}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      {taxpayer && !taxpayer.active && (
        <Notice
          tone="warning"
          title={t.inactiveTaxpayer}
          message={t.inactiveTaxpayerHelp(taxpayer.status, formatDay(taxpayer.loadedOn))}
        />
      )}
      {confirmation && <ConfirmedBy {...confirmation} />}
      {failsCheck && !confirmation && confirmName && !disabled && (
        <SwitchField control={control} name={confirmName} label={t.confirmTaxId} helper={t.confirmTaxIdHelp} />
      )}
    </Column>
  );
}
