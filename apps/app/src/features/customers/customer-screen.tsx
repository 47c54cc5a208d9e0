import { type Customer, commands, customerInput, normalizeTypedNumber } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { NotFound, useApiForm, useCall, useCan, useIsOnline, useSaveNotice, useShopState } from '@/data';
import { commonText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { newId } from '@/platform/ids';
import { goBack, Screen, Section, SwitchField, TextField, toast, useLeaveGuard } from '@/ui';
import { AgreedPrices } from './agreed-prices';
import { ContactFields } from './contact-fields';
import { CustomerCard } from './customer-card';
import { CustomerHistory } from './customer-history';

function CustomerForm({ customer }: { customer: Customer | undefined }) {
  const t = useText(customersText);
  const common = useText(commonText);
  const [call, mayConfirm, isOnline] = [useCall(), useCan('taxIds.confirm'), useIsOnline()];
  const [id] = useState(() => customer?.id ?? newId());
  const {
    name = '',
    taxId,
    taxIdConfirmed = false,
    phone,
    email,
    creditLimit,
    agreedPrices = [],
    active = true,
  } = customer ?? {};
  const { form, control, submit, saving, error } = useApiForm({
    schema: customerInput,
    defaultValues: {
      name,
      taxId: taxId ?? '',
      taxIdConfirmed,
      phone: phone ?? '',
      email: email ?? '',
      creditLimit: creditLimit ?? '',
      agreedPrices,
      active,
    },
    toInput: (values) => ({
      ...values,
      id,
      creditLimit: normalizeTypedNumber(values.creditLimit),
      agreedPrices: values.agreedPrices.map(({ productId, price }) => ({
        productId,
        price: normalizeTypedNumber(price),
      })),
    }),
    async submit(input) {
      await call(commands.saveCustomer, input);
      toast(common.saved, { tone: 'success' });
      guard.allowLeaving();
      goBack('/customers');
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title={customer?.name ?? t.newCustomer}
      back="/customers"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, disabled: !isOnline, onPress: submit }}
    >
      <FormProvider {...form}>
        <Section>
          <ContactFields mayConfirm={mayConfirm} saved={customer} />
          {customer && <SwitchField control={control} name="active" label={t.active} helper={t.activeHelp} />}
        </Section>
        <Section title={t.credit}>
          <TextField
            control={control}
            name="creditLimit"
            kind="amount"
            placeholder={t.unlimited}
            label={t.creditLimit}
            helper={t.creditLimitHelp}
          />
        </Section>
        <AgreedPrices />
      </FormProvider>
      {customer && <CustomerHistory customer={customer} />}
    </Screen>
  );
}

export function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useShopState(({ customers }) => customers.get(id));
  if (!useCan('customers.write')) return customer ? <CustomerCard customer={customer} /> : <NotFound />;
  return customer || id === 'new' ? <CustomerForm key={id} customer={customer} /> : <NotFound />;
}
