import { type Customer, commands, customerInput, normalizeTypedNumber, type PartyKind } from '@pos/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useApiForm, useCall, useCan, useIsOnline, useSaveNotice } from '@/data';
import { commonText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { suppliersText } from '@/i18n/suppliers';
import { newId } from '@/platform/ids';
import { FormRow, goBack, Screen, Section, SelectField, SwitchField, TextField, toast, useLeaveGuard } from '@/ui';
import { AgreedPrices } from './agreed-prices';
import { ContactFields } from './contact-fields';
import { useReceiptTypeOptions } from './receipt-types';
import { standingOf } from './standing';

interface PartyFormProps {
  kind: PartyKind;
  /** Left out for a new one. */
  party: Customer | undefined;
  /** Its history, under the form. */
  children?: ReactNode;
}

const valuesOf = (party: Customer | undefined) => ({
  name: party?.name ?? '',
  taxId: party?.taxId ?? '',
  taxIdConfirmed: party?.taxIdConfirmed ?? false,
  foreignId: party?.foreignId ?? '',
  ecfType: party?.ecfType ?? 'E32',
  phone: party?.phone ?? '',
  email: party?.email ?? '',
  creditLimit: party?.creditLimit ?? '',
  agreedPrices: party?.agreedPrices ?? [],
  active: party?.active ?? true,
});

/** Customers and suppliers have the same fields, and differ in what is said about them. */
export function PartyForm({ kind, party, children }: PartyFormProps) {
  const [t, suppliers] = [useText(customersText), useText(suppliersText)];
  const isCustomer = kind === 'customer';
  const { activeHelp, creditLimitHelp } = isCustomer ? t : suppliers;
  const list = isCustomer ? '/customers' : '/suppliers';
  const common = useText(commonText);
  const [call, mayConfirm, isOnline] = [useCall(), useCan('taxIds.confirm'), useIsOnline()];
  const [id] = useState(() => party?.id ?? newId());
  const { form, control, submit, saving, error } = useApiForm({
    schema: customerInput,
    defaultValues: valuesOf(party),
    toInput: (values) => ({
      ...values,
      id,
      ecfType: values.ecfType === 'E32' ? null : values.ecfType,
      creditLimit: normalizeTypedNumber(values.creditLimit),
      agreedPrices: values.agreedPrices.map(({ productId, price }) => ({
        productId,
        price: normalizeTypedNumber(price),
      })),
    }),
    async submit(input) {
      await call(isCustomer ? commands.saveCustomer : commands.saveSupplier, input);
      toast(common.saved, { tone: 'success' });
      guard.allowLeaving();
      goBack(list);
    },
  });
  const receiptTypes = useReceiptTypeOptions();
  const { isDirty } = form.formState;
  const guard = useLeaveGuard(isDirty);
  // The cache may be behind when the screen opens, and saving its values would undo someone else's change.
  const shown = useRef(party);
  useEffect(() => {
    if (isDirty || shown.current === party) return;
    shown.current = party;
    form.reset(valuesOf(party));
  }, [party, isDirty, form]);
  return (
    <Screen
      title={party?.name ?? (isCustomer ? t.newCustomer : suppliers.newSupplier)}
      subtitle={party && isCustomer ? standingOf(party) : undefined}
      back={list}
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, disabled: !isOnline, onPress: submit }}
    >
      <FormProvider {...form}>
        <Section>
          <ContactFields mayConfirm={mayConfirm} saved={party} />
          <FormRow>
            <TextField
              control={control}
              name="foreignId"
              kind="code"
              maxLength={20}
              label={t.foreignId}
              helper={t.foreignIdHelp}
            />
            {isCustomer && (
              <SelectField
                control={control}
                name="ecfType"
                label={t.usualType}
                helper={t.usualTypeHelp}
                options={receiptTypes}
              />
            )}
          </FormRow>
          {party && <SwitchField control={control} name="active" label={t.active} helper={activeHelp} />}
        </Section>
        <Section title={t.credit}>
          <TextField
            control={control}
            name="creditLimit"
            kind="amount"
            placeholder={t.unlimited}
            label={t.creditLimit}
            helper={creditLimitHelp}
          />
        </Section>
        <AgreedPrices kind={kind} />
      </FormProvider>
      {children}
    </Screen>
  );
}
