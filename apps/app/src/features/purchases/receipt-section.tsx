import { EXPENSE_CODES, ncfTypeOf, type Supplier } from '@pos/core';
import { Children, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SupplierInput } from '@/features/suppliers';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { expensesText } from '@/i18n/expenses';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { Column, DateField, Row, Section, SelectField, SwitchField, TextField } from '@/ui';
import { ReceiptTypeField } from './ecf-fields';
import { isDebitNote, type PurchaseValues } from './purchase-values';
import { expenseName } from './wording';

export const NCF_INPUT = { kind: 'code', autoCapitalize: 'characters', maxLength: 24 } as const;

function NcfFields({ values }: { values: PurchaseValues }) {
  const [t, names] = [useText(purchaseFormText), useText(purchasesText)];
  const { control } = useFormContext<PurchaseValues>();
  const type = ncfTypeOf(values.noNcf ? null : values.ncf);
  const effect = type && `${names.ncfTypes[type]}. ${t.ncfEffects[type]}`;
  return (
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
  );
}

export function ExpenseCodeField() {
  const { control } = useFormContext<PurchaseValues>();
  const options = EXPENSE_CODES.map((value) => ({ value, label: expenseName(value) }));
  return (
    <SelectField control={control} name="expenseCode" label={useText(purchasesText).expenseCode} options={options} />
  );
}

/** As many fields to a row as fit with their choices on one line. */
function FieldGrid({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="lg" style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

interface ReceiptSectionProps {
  values: PurchaseValues;
  supplier: Supplier | undefined;
  mayIssue: boolean;
}

export function ReceiptSection({ values, supplier, mayIssue }: ReceiptSectionProps) {
  const [t, names, terms] = [useText(purchaseFormText), useText(purchasesText), useText(termsText)];
  const expenses = useText(expensesText);
  const { control } = useFormContext<PurchaseValues>();
  const { field, fieldState, formState } = useController({ control, name: 'supplierId' });
  const issued = values.ecf.type;
  // The schema asks for the supplier only once every other field is valid.
  const problem = fieldState.error?.message ?? (formState.isSubmitted && !field.value ? 'required' : undefined);
  return (
    <Section title={names.receipt}>
      <FieldGrid>
        {mayIssue && <ReceiptTypeField type={issued} />}
        {(issued !== 'E43' || values.supplierId !== '') && (
          <SupplierInput supplier={supplier} error={problem && fieldErrorText(problem)} onChange={field.onChange} />
        )}
        {!issued && <NcfFields values={values} />}
        {isDebitNote(values) && <TextField {...NCF_INPUT} control={control} name="modifiedNcf" label={t.modifiedNcf} />}
        {issued === 'E47' && (
          <TextField
            control={control}
            name="ecf.foreignId"
            kind="code"
            maxLength={20}
            label={expenses.foreignId}
            placeholder={supplier?.foreignId ?? undefined}
            helper={expenses.foreignIdHelp}
          />
        )}
        {!issued && <DateField control={control} name="day" label={terms.date} />}
        <ExpenseCodeField />
        <TextField control={control} name="description" label={names.description} maxLength={200} />
      </FieldGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
