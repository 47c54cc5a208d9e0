import {
  type Business,
  businessInput,
  commands,
  normalizeTypedNumber,
  PAPERS,
  SCALE_DECIMALS,
  SHOP_TAXES,
} from '@pos/core';
import { FormProvider, useWatch } from 'react-hook-form';
import { useApiForm, useBusiness, useCall, useIsOnline, useSaveNotice, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import {
  FormRow,
  goBack,
  Notice,
  Screen,
  Section,
  SegmentedField,
  SwitchField,
  TextField,
  toast,
  useLeaveGuard,
} from '@/ui';
import { BusinessFields } from './business-fields';
import { LogoSection } from './business-logo';

type Profile = Pick<Business, keyof typeof businessInput.shape>;

/** Only what can be saved: the command refuses any other field. */
const profileOf = (business: Business): Profile =>
  Object.fromEntries(Object.entries(business).filter(([name]) => name in businessInput.shape)) as Profile;

export function BusinessScreen() {
  const t = useText(settingsText);
  const [common, terms] = [useText(commonText), useText(termsText)];
  const [business, call, isOnline] = [useBusiness(), useCall(), useIsOnline()];
  const hasProducts = useShopState(({ products }) => products.size > 0);
  const profile = profileOf(business);
  const { form, control, submit, saving, error } = useApiForm({
    schema: businessInput,
    defaultValues: {
      ...profile,
      ...{ tradeName: profile.tradeName ?? '', phone: profile.phone ?? '' },
      ...{ cashierDiscountCap: profile.cashierDiscountCap ?? '', sellerDiscountCap: profile.sellerDiscountCap ?? '' },
    },
    toInput: (values) => ({
      ...values,
      cashierDiscountCap: normalizeTypedNumber(values.cashierDiscountCap),
      sellerDiscountCap: normalizeTypedNumber(values.sellerDiscountCap),
    }),
    async submit(input) {
      await call(commands.saveBusiness, input);
      toast(common.saved, { tone: 'success' });
      guard.allowLeaving();
      goBack('/settings');
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const changesPriceMode = useWatch({ control, name: 'pricesIncludeTax' }) !== business.pricesIncludeTax;
  const cap = { control, kind: 'quantity', suffix: '%', placeholder: t.noCap } as const;
  const scales = [
    { value: null, label: t.scales.none },
    ...SCALE_DECIMALS.map((value) => ({ value, label: t.scales[value] })),
  ];
  return (
    <Screen
      title={t.business}
      back="/settings"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, disabled: !isOnline, onPress: submit }}
    >
      <Section
        title={t.identity}
        description={business.authorizedAt ? `${t.identityHelp} ${t.rncIsFixed}` : t.identityHelp}
      >
        <FormProvider {...form}>
          <BusinessFields saved={business} />
        </FormProvider>
        {changesPriceMode && hasProducts && <Notice tone="warning" message={t.priceModeWarning} />}
        <SegmentedField
          control={control}
          name="defaultTax"
          label={t.defaultTax}
          options={SHOP_TAXES.map((value) => ({ value, label: terms.taxes[value] }))}
        />
      </Section>
      <LogoSection />
      <Section title={t.till}>
        <SegmentedField
          control={control}
          name="receiptPaper"
          label={t.paper}
          options={PAPERS.map((value) => ({ value, label: terms.papers[value] }))}
        />
        <SwitchField
          control={control}
          name="allowNegativeStock"
          label={t.allowNegativeStock}
          helper={t.allowNegativeStockHelp}
        />
        <SwitchField control={control} name="roundChange" label={t.roundChange} helper={t.roundChangeHelp} />
        <SwitchField control={control} name="legalTip" label={t.legalTip} helper={t.legalTipHelp} />
        <SwitchField control={control} name="cashierReturns" label={t.cashierReturns} helper={t.cashierReturnsHelp} />
        <FormRow>
          <TextField {...cap} name="cashierDiscountCap" label={t.cashierCap} />
          <TextField {...cap} name="sellerDiscountCap" label={t.sellerCap} />
        </FormRow>
        <SegmentedField control={control} name="scaleDecimals" label={t.scale} helper={t.scaleHelp} options={scales} />
      </Section>
    </Screen>
  );
}
