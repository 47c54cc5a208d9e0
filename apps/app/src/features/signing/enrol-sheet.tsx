import {
  certificateInput,
  DEFAULT_RESERVE,
  normalizeTypedNumber,
  type Reserve,
  signingRegisterInput,
  TILL_ECF_TYPES,
} from '@pos/core';
import { base64 } from '@scure/base';
import { useState } from 'react';
import { useApiForm, useSaveNotice, useShop, useShopState } from '@/data';
import { commonText, useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { FormRow, FormSheet, SelectField, Text, TextField, toast } from '@/ui';
import { CertificateFields } from '../settings';
import { openCertificate } from './open-certificate';

const newRegister = signingRegisterInput.pick({ registerId: true, reserve: true }).extend(certificateInput.shape);
const sameRegister = newRegister.partial({ file: true });

const readCount = (typed: string): number => (typed.trim() ? Number(normalizeTypedNumber(typed)) : Number.NaN);

interface EnrolSheetProps {
  /** Of a device that signs already. With `hasKey`, it may keep its certificate. */
  current: { registerId: string; reserve: Reserve; hasKey: boolean } | undefined;
  onClose(): void;
}

export function EnrolSheet({ current: given, onClose }: EnrolSheetProps) {
  // The device starts to sign a moment before the sheet closes.
  const [current] = useState(given);
  const [t, common, shop] = [useText(signingText), useText(commonText), useShop()];
  const registers = useShopState((snapshot) => snapshot.registers)
    .values()
    .filter(({ id, active }) => active || id === current?.registerId);
  const { E31, E32 } = current?.reserve ?? DEFAULT_RESERVE;
  const { form, control, submit, saving, error } = useApiForm({
    schema: current?.hasKey ? sameRegister : newRegister,
    defaultValues: {
      ...{ file: '', password: '', registerId: current?.registerId ?? registers[0]?.id ?? '' },
      reserve: { E31: String(E31), E32: String(E32) },
    },
    toInput: ({ file, reserve, ...rest }) => ({
      ...rest,
      file: file || undefined,
      reserve: { E31: readCount(reserve.E31), E32: readCount(reserve.E32) },
    }),
    async submit({ file, password, registerId, reserve = DEFAULT_RESERVE }) {
      const key = file ? await openCertificate(base64.decode(file), password) : undefined;
      await shop.signing.enrol({ registerId, reserve, key });
      await shop.pull();
      toast(current ? common.saved : t.enrolled, { tone: 'success' });
      onClose();
    },
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={current ? t.change : t.enrol}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: current ? common.save : t.activate, loading: saving, onPress: submit }}
    >
      <CertificateFields form={form} helper={current?.hasKey ? t.keepsCertificate : undefined} onSubmit={submit} />
      <SelectField
        control={control}
        name="registerId"
        label={t.register}
        options={registers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormRow>
        {[...TILL_ECF_TYPES].reverse().map((type) => (
          <TextField key={type} control={control} name={`reserve.${type}`} kind="digits" label={t.reserveOf(type)} />
        ))}
      </FormRow>
      <Text variant="secondary">{t.reserveHelp}</Text>
    </FormSheet>
  );
}
