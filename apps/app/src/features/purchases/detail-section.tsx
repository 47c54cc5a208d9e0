import { formatMoney, NCF_RULES, type Priced, type Supplier, taxTolerance } from '@pos/core';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { Button, FormRow, Notice, Row, Section, SwitchField, TextField } from '@/ui';
import { LinesError, ModeField, TaxField, WarehouseField } from './amount-fields';
import { LinesEditor } from './lines-editor';
import { EXTRAS, extrasOf, type PurchaseValues, priceValues, typeOf } from './purchase-values';

interface DetailSectionProps {
  values: PurchaseValues;
  priced: Priced;
  supplier: Supplier | undefined;
}

export function DetailSection({ values, priced, supplier }: DetailSectionProps) {
  const [t, names] = [useText(purchaseFormText), useText(purchasesText)];
  const { control } = useFormContext<PurchaseValues>();
  const [showsMore, setShowsMore] = useState(
    () => EXTRAS.some((name) => values[name]) || values.lines.some(({ discount }) => discount),
  );
  const type = typeOf(values);
  const [isByLines, isTaxed] = [values.mode === 'lines', NCF_RULES[type].itbis !== 'none'];
  const hasLines = isByLines && values.lines.length > 0;
  const { figures } = priced;
  const ofLines = isByLines && values.tax ? priceValues({ ...values, tax: '' }).figures.tax : figures.tax;
  return (
    <Section title={t.detail}>
      <ModeField mode={values.mode} clears={['tax']} />
      {isByLines ? (
        <>
          <LinesEditor lines={priced.lines} isTaxed={isTaxed} showsDiscount={showsMore} supplier={supplier} />
          <LinesError count={values.lines.length} />
          {hasLines && (
            <FormRow>
              {isTaxed && !values.ecf.type && <TaxField figures={figures} ofLines={ofLines} />}
              {isTaxed && (
                <SwitchField
                  control={control}
                  name="costsIncludeTax"
                  label={t.costsIncludeTax}
                  helper={t.costsIncludeTaxHelp}
                />
              )}
            </FormRow>
          )}
          {hasLines && Math.abs(figures.tax - ofLines) > taxTolerance(values.lines.length) && (
            <Notice tone="warning" message={t.taxDiffers(formatMoney(ofLines))} />
          )}
          {values.lines.some(({ stocked }) => stocked) && <WarehouseField />}
        </>
      ) : (
        <FormRow>
          {(values.ecf.type === 'E47' ? (['services'] as const) : (['goods', 'services'] as const)).map((name) => (
            <TextField
              key={name}
              control={control}
              name={name}
              kind="amount"
              label={names.parts[name]}
              helper={isTaxed ? t.beforeTaxes : undefined}
            />
          ))}
          {isTaxed && <TaxField figures={figures} ofLines={null} />}
        </FormRow>
      )}
      {showsMore ? (
        <Row wrap gap="lg" style={styles.extras}>
          {extrasOf(values).map((name) => (
            <View key={name} style={styles.extra}>
              <TextField
                control={control}
                name={name}
                kind="amount"
                label={names.parts[name]}
                helper={t.extrasHelp[name]}
              />
            </View>
          ))}
        </Row>
      ) : (
        (isByLines ? hasLines : extrasOf(values).length > 0) && (
          <Row>
            <Button
              variant="text"
              icon="chevron-down"
              label={isByLines ? t.more : values.ecf.type ? t.moreOfItbis : t.moreByAmount}
              onPress={() => setShowsMore(true)}
            />
          </Row>
        )
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  extras: { alignItems: 'flex-start' },
  extra: { flexGrow: 1, flexBasis: '30%', minWidth: 220 },
});
