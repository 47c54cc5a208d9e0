import { type Customer, commands, formatMoney, formatTaxId } from '@pos/core';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { fieldError, useApiForm, useCall, useCan, useSaveNotice } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { Button, FormSheet, Screen, Section, SummaryRow, Text, toast } from '@/ui';
import { ConfirmedBy } from './confirmed-by';
import { CustomerHistory } from './customer-history';
import { TaxIdField } from './tax-id-field';

function ConfirmSheet({ customer, onClose }: { customer: Customer; onClose(): void }) {
  const t = useText(customersText);
  const [common, call] = [useText(commonText), useCall()];
  const { form, submit, saving, error } = useApiForm({
    schema: commands.confirmCustomerTaxId.input,
    defaultValues: { taxId: '', taxIdConfirmed: false },
    toInput: ({ taxId }) => ({ id: customer.id, taxId }),
    async submit(input, { taxIdConfirmed }) {
      if (!taxIdConfirmed) throw fieldError('taxId', 'tax_id_check_digit');
      await call(commands.confirmCustomerTaxId, input);
      toast(common.saved, { tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.confirmNumber}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <Text>{t.confirmNumberHelp(customer.name)}</Text>
      <FormProvider {...form}>
        <TaxIdField name="taxId" confirmName="taxIdConfirmed" label={t.taxId} />
      </FormProvider>
    </FormSheet>
  );
}

/** For those who may not edit customers. An accountant can still vouch for an id that fails the check digit. */
export function CustomerCard({ customer }: { customer: Customer }) {
  const t = useText(customersText);
  const [terms, mayConfirm] = [useText(termsText), useCan('taxIds.confirm')];
  const [isConfirming, setIsConfirming] = useState(false);
  const { name, taxId, taxIdConfirmation: confirmation, phone, email, creditLimit, active } = customer;
  return (
    <Screen title={name} subtitle={active ? undefined : terms.inactive} back="/customers" width="form">
      <Section gap="sm">
        <SummaryRow label={t.taxId} value={taxId ? formatTaxId(taxId) : t.notGiven} />
        {confirmation && <ConfirmedBy {...confirmation} />}
        {customer.foreignId && <SummaryRow label={t.foreignId} value={customer.foreignId} />}
        {customer.ecfType && <SummaryRow label={t.usualType} value={terms.ecfTypes[customer.ecfType]} />}
        <SummaryRow label={terms.phone} value={phone ?? t.notGiven} />
        <SummaryRow label={terms.email} value={email ?? t.notGiven} />
        <SummaryRow label={t.creditLimit} value={creditLimit === null ? t.unlimited : formatMoney(creditLimit)} />
        {mayConfirm && (
          <Button
            variant="secondary"
            icon="account-check-outline"
            label={t.confirmNumber}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Section>
      <CustomerHistory customer={customer} />
      {isConfirming && <ConfirmSheet customer={customer} onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
