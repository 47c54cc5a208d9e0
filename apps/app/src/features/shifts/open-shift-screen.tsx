import { formatDateTime, normalizeTypedNumber, openShiftInput } from '@pos/core';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { completed, rememberPin, useApiForm, useOwnerKey, useShop, useShopState, useWorkplace } from '@/data';
import { termsText, useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { newId } from '@/platform/ids';
import { Button, ListRow, Notice, Screen, Section, SelectField, TextField } from '@/ui';
import { DenominationCount } from './denomination-count';
import { PinSheet } from './pin-sheet';
import { Verdict } from './verdict';

export function OpenShiftScreen({ notices }: { notices?: ReactNode }) {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const [shop, owner, { membership, session }] = [useShop(), useOwnerKey(), useWorkplace()];
  const registers = useShopState((snapshot) => snapshot.registers)
    .values()
    .filter(({ active }) => active);
  const [lastShift] = [...useShopState(({ shifts }) => shifts).values()].sort(
    (a, b) => Date.parse(b.openedAt) - Date.parse(a.openedAt),
  );
  const [id] = useState(newId);
  const [isChoosingPin, setIsChoosingPin] = useState(!membership.hasPin);
  useEffect(() => {
    if (!membership.hasPin) setIsChoosingPin(true);
  }, [membership.hasPin]);
  const { form, control, submit, saving, error } = useApiForm({
    schema: openShiftInput,
    defaultValues: { registerId: registers.length === 1 ? (registers[0]?.id ?? '') : '', openingCash: '', pin: '' },
    toInput: (values) => ({ ...values, id, openingCash: normalizeTypedNumber(values.openingCash) }),
    async submit(input, { pin }) {
      if (completed(await shop.openShift(input)).outcome === 'done') await rememberPin(owner, pin);
    },
  });
  return (
    <Screen
      title={t.open}
      subtitle={session.user.name}
      back="/"
      width="form"
      primaryAction={{ label: t.open, loading: saving, onPress: submit }}
    >
      {notices}
      <Section>
        <SelectField
          control={control}
          name="registerId"
          label={t.register}
          options={registers.map((register) => ({ value: register.id, label: register.name }))}
        />
        <TextField
          control={control}
          name="openingCash"
          kind="amount"
          size="large"
          label={t.openingCash}
          helper={t.openingHelp}
          onSubmitEditing={() => form.setFocus('pin')}
          trailing={
            <DenominationCount onCounted={(amount) => form.setValue('openingCash', amount, { shouldValidate: true })} />
          }
        />
        <TextField
          control={control}
          name="pin"
          kind="pin"
          size="large"
          maxLength={6}
          label={terms.pin}
          onSubmitEditing={submit}
        />
        {error && <Notice tone="error" message={error} />}
        <Button
          variant="text"
          label={membership.hasPin ? t.forgotPin : t.choosePin}
          onPress={() => setIsChoosingPin(true)}
        />
      </Section>
      {lastShift?.closedAt && (
        <Section padded={false}>
          <ListRow
            icon="cash-check"
            title={t.lastReport}
            subtitle={formatDateTime(lastShift.closedAt)}
            trailing={<Verdict shift={lastShift} />}
            onPress={() => router.push(`/shifts/${lastShift.id}`)}
          />
        </Section>
      )}
      {isChoosingPin && (
        <PinSheet onSaved={(pin) => form.setValue('pin', pin)} onClose={() => setIsChoosingPin(false)} />
      )}
    </Screen>
  );
}
