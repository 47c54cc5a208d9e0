import { EXPENSE_CODES, ncfTypeOf, type Supplier } from '@pos/core';
import { useController, useFormContext } from 'react-hook-form';
import { SupplierInput } from '@/features/suppliers';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { Column, DateField, FormRow, Section, SelectField, SwitchField, TextField } from '@/ui';
import { isDebitNote, type PurchaseValues } from './purchase-values';
import { expenseName } from './wording';

export const NCF_INPUT = { kind: 'code', autoCapitalize: 'characters', maxLength: 24 } as const;

export function ReceiptSection({ values, supplier }: { values: PurchaseValues; supplier: Supplier | undefined }) {
  const [t, names, terms] = [useText(purchaseFormText), useText(purchasesText), useText(termsText)];
  const { control } = useFormContext<PurchaseValues>();
  const { field, fieldState } = useController({ control, name: 'supplierId' });
  const type = ncfTypeOf(values.noNcf ? null : values.ncf);
  const effect = type && `${names.ncfTypes[type]}. ${t.ncfEffects[type]}`;
  return (
    <Section title={names.receipt}>
      <FormRow>
        <SupplierInput
          supplier={supplier}
          error={fieldState.error && fieldErrorText(fieldState.error.message ?? '')}
          onChange={field.onChange}
        />
        <Column gap="xs">
          {!values.noNcf && (
            <TextField {...NCF_INPUT} control={control} name="ncf" label={names.ncf} helper={effect ?? t.ncfHelp} />
          )}
          {(values.noNcf || values.ncf === '') && (
            <SwitchField
              control={control}
              name="noNcf"
              label={t.noNcf}
              helper={values.noNcf ? t.ncfEffects.none : undefined}
            />
          )}
        </Column>
        {isDebitNote(values) && <TextField {...NCF_INPUT} control={control} name="modifiedNcf" label={t.modifiedNcf} />}
      </FormRow>
      <FormRow>
        <DateField control={control} name="day" label={terms.date} />
        <SelectField
          control={control}
          name="expenseCode"
          label={names.expenseCode}
          options={EXPENSE_CODES.map((value) => ({ value, label: expenseName(value) }))}
        />
        <TextField control={control} name="description" label={names.description} maxLength={200} />
      </FormRow>
    </Section>
  );
}
