import { commands } from '@pos/core';
import { router } from 'expo-router';
import { useIsOnline, useSaveNotice } from '@/data';
import { termsText, useText } from '@/i18n';
import { stockText } from '@/i18n/stock';
import { EmptyState, FormRow, type Option, Screen, Section, SelectField, TextField } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { useMovementForm } from './movement-form';
import { MovementLines } from './movement-lines';

function TransferForm({ warehouses }: { warehouses: Option<string>[] }) {
  const [t, terms] = [useText(stockText), useText(termsText)];
  const { form, control, submit, saving, error } = useMovementForm(commands.transferStock, ['toWarehouseId']);
  return (
    <Screen
      title={t.newTransfer}
      back="/stock"
      width="form"
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.transfer, loading: saving, disabled: !useIsOnline(), onPress: submit }}
    >
      <Section>
        <FormRow>
          <SelectField control={control} name="warehouseId" label={t.from} options={warehouses} />
          <SelectField control={control} name="toWarehouseId" label={t.to} options={warehouses} />
        </FormRow>
      </Section>
      <MovementLines form={form} />
      <Section>
        <TextField control={control} name="note" label={terms.note} maxLength={200} />
      </Section>
    </Screen>
  );
}

export function TransferScreen() {
  const [t, warehouses] = [useText(stockText), useWarehouseOptions()];
  if (warehouses.length > 1) return <TransferForm warehouses={warehouses} />;
  return (
    <Screen title={t.newTransfer} back="/stock">
      <EmptyState
        icon="warehouse"
        title={t.oneWarehouse}
        message={t.oneWarehouseHelp}
        action={{ label: t.addWarehouse, onPress: () => router.push('/settings/warehouses') }}
      />
    </Screen>
  );
}
