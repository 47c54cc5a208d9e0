import type { Customer } from '@pos/core';
import { useFormContext } from 'react-hook-form';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { FormRow, TextField } from '@/ui';
import { TaxIdField } from './tax-id-field';

export function ContactFields({
  mayConfirm,
  saved,
  onSubmit,
}: {
  mayConfirm?: boolean;
  /** The stored party, if it is not new. */
  saved?: Customer | undefined;
  onSubmit?(): void;
}) {
  const t = useText(customersText);
  const terms = useText(termsText);
  const { control } = useFormContext();
  // The browser would offer the cashier's own details.
  const shared = { control, autoComplete: 'off', onSubmitEditing: onSubmit } as const;
  return (
    <>
      <TaxIdField name="taxId" label={t.taxId} confirmName={mayConfirm ? 'taxIdConfirmed' : undefined} saved={saved} />
      <TextField {...shared} name="name" label={terms.name} maxLength={150} />
      <FormRow>
        <TextField {...shared} name="phone" kind="phone" label={terms.phone} />
        <TextField
          {...shared}
          name="email"
          kind="email"
          label={terms.email}
          helper={saved?.emailInvalid ? t.emailInvalid : undefined}
        />
      </FormRow>
    </>
  );
}
