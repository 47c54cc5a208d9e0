import { commands, Refused, type Register, registerInput, type Warehouse, warehouseInput } from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useSaveNotice } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { warehousesText } from '@/i18n/warehouses';
import { newId } from '@/platform/ids';
import { FormSheet, SelectField, SwitchField, TextField } from '@/ui';
import { useWarehouseOptions } from '../pickers';

export function WarehouseSheet({ warehouse, onClose }: { warehouse: Warehouse | undefined; onClose(): void }) {
  const [t, common, terms] = [useText(warehousesText), useText(commonText), useText(termsText)];
  const call = useCall();
  const [defaultValues] = useState(() => warehouse ?? { id: newId(), name: '', active: true, main: false });
  const { form, control, submit, saving, error } = useApiForm({
    schema: warehouseInput,
    defaultValues,
    // Someone else may have chosen another main one since this sheet was opened.
    toInput: (values) => ({ ...values, main: values.main && !defaultValues.main }),
    submit: (input) => call(commands.saveWarehouse, input).then(onClose),
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={warehouse ? t.warehouse : t.newWarehouse}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="name" label={terms.name} autoFocus={!warehouse} onSubmitEditing={submit} />
      <SwitchField control={control} name="main" label={t.main} helper={t.mainHelp} disabled={warehouse?.main} />
      {warehouse && !warehouse.main && (
        <SwitchField control={control} name="active" label={t.activeWarehouse} helper={t.activeWarehouseHelp} />
      )}
    </FormSheet>
  );
}

export function RegisterSheet({ register, onClose }: { register: Register | undefined; onClose(): void }) {
  const [t, common, terms] = [useText(warehousesText), useText(commonText), useText(termsText)];
  const [call, warehouses] = [useCall(), useWarehouseOptions()];
  const only = warehouses.length === 1 ? warehouses[0]?.value : undefined;
  const [defaultValues] = useState(() => register ?? { id: newId(), name: '', warehouseId: only ?? '', active: true });
  const { form, control, submit, saving, error } = useApiForm({
    schema: registerInput,
    defaultValues,
    toInput: (values) => values,
    async submit(input): Promise<void> {
      try {
        await call(commands.saveRegister, input);
        onClose();
      } catch (failure) {
        // Its usual wording is for a cashier who is opening a shift.
        if (!(failure instanceof Refused) || failure.problem.code !== 'register_in_use') throw failure;
        form.setError(input.active ? 'warehouseId' : 'active', { message: t.shiftOpen(failure.problem.cashierName) });
      }
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={register ? t.register : t.newRegister}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="name" label={terms.name} autoFocus={!register} />
      <SelectField control={control} name="warehouseId" label={t.sellsFrom} options={warehouses} />
      {register && (
        <SwitchField control={control} name="active" label={t.activeRegister} helper={t.activeRegisterHelp} />
      )}
    </FormSheet>
  );
}
