import { type DocumentSummary, isVoidedByDgii, type Purchase, toCents } from '@pos/core';
import { router } from 'expo-router';
import { useFormContext } from 'react-hook-form';
import { FiscalChip } from '@/features/fiscal';
import { useText } from '@/i18n';
import { expensesText } from '@/i18n/expenses';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { FormRow, ListRow, Notice, Section, TextField } from '@/ui';
import { WarehouseField } from './amount-fields';
import { WithheldRows } from './ecf-fields';
import type { PurchaseValues } from './purchase-values';
import { ExpenseCodeField } from './receipt-section';

/** The e-CF that was issued for a purchase, with its standing at DGII. */
export function IssuedEcf({ purchase: { ecf, voided } }: { purchase: Purchase }) {
  const t = useText(expensesText);
  if (!ecf) return null;
  const rowOf = (document: DocumentSummary, subtitle: string) => (
    <ListRow
      icon="printer-outline"
      title={document.encf ?? ''}
      subtitle={subtitle}
      trailing={<FiscalChip document={document} />}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
  return (
    <>
      {isVoidedByDgii(ecf.document) && !voided && <Notice tone="error" message={t.rejected} />}
      <Section title={t.ecf} padded={false}>
        {rowOf(ecf.document, t.openHelp)}
        {ecf.annulment && rowOf(ecf.annulment, t.annulment)}
      </Section>
    </>
  );
}

export function IssuedWithholdings({ purchase: { ecf, total } }: { purchase: Purchase }) {
  const t = useText(expensesText);
  const [itbis, isr] = [toCents(ecf?.itbisWithheld ?? '0'), toCents(ecf?.isrWithheld ?? '0')];
  if (itbis + isr === 0) return null;
  return (
    <Section title={t.withholdings} gap="sm">
      <WithheldRows itbis={itbis} isr={isr} total={toCents(total)} />
    </Section>
  );
}

/** What can still be corrected once the e-CF is issued. */
export function UnstatedFields({ purchase }: { purchase: Purchase }) {
  const [t, form, names] = [useText(expensesText), useText(purchaseFormText), useText(purchasesText)];
  const { control } = useFormContext<PurchaseValues>();
  return (
    <Section title={names.receipt}>
      <Notice tone="info" message={t.locked(purchase.label)} />
      <FormRow>
        <ExpenseCodeField />
        <TextField control={control} name="description" label={names.description} maxLength={200} />
      </FormRow>
      {toCents(purchase.tax) > 0 && (
        <FormRow>
          {(['taxToCost', 'taxProrated'] as const).map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              kind="amount"
              label={names.parts[name]}
              helper={form.extrasHelp[name]}
            />
          ))}
        </FormRow>
      )}
      {purchase.warehouseId && <WarehouseField />}
    </Section>
  );
}
