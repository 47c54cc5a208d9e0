import { ADJUSTMENT_DIRECTIONS, type AdjustmentDirection, commands, REASONS_BY_DIRECTION } from '@pos/core';
import { useWatch } from 'react-hook-form';
import { useIsOnline, useSaveNotice } from '@/data';
import { termsText, useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { FormRow, Screen, Section, SegmentedInput, SelectField, TextField } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { useMovementForm } from './movement-form';
import { MovementLines } from './movement-lines';

export function AdjustScreen() {
  const [t, terms, warehouses] = [useText(stockText), useText(termsText), useWarehouseOptions()];
  const { form, control, submit, saving, error } = useMovementForm(commands.adjustStock, ['direction', 'reason']);
  const direction = useWatch({ control, name: 'direction' });
  function turn(next: AdjustmentDirection): void {
    if (next !== direction) form.setValue('reason', '');
    form.setValue('direction', next);
  }
  return (
    <Screen
      title={t.newAdjustment}
      back="/stock"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.saveAdjustment, loading: saving, disabled: !useIsOnline(), onPress: submit }}
    >
      <Section>
        {warehouses.length > 1 && (
          <SelectField control={control} name="warehouseId" label={t.warehouse} options={warehouses} />
        )}
        <FormRow>
          <SegmentedInput
            label={t.direction}
            options={ADJUSTMENT_DIRECTIONS.map((value) => ({ value, label: t.directions[value] }))}
            value={direction}
            onChange={turn}
          />
          <SelectField
            control={control}
            name="reason"
            label={t.reason}
            options={REASONS_BY_DIRECTION[direction].map((value) => ({ value, label: t.reasons[value] }))}
          />
        </FormRow>
      </Section>
      <MovementLines form={form} />
      <Section>
        <TextField control={control} name="note" label={terms.note} maxLength={200} />
      </Section>
    </Screen>
  );
}
