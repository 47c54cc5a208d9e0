import { commands, pinInput } from '@pos/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { refreshSession, rememberPin, useApiForm, useCall, useOwnerKey, useWorkplace } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { shiftsText } from '@/i18n/shifts';
import { Notice, Sheet, Text, TextField, toast } from '@/ui';

/** Chooses a first PIN, or replaces one with the password. */
export function PinSheet({ onSaved, onClose }: { onSaved?(pin: string): void; onClose(): void }) {
  const t = useText(shiftsText);
  const [common, terms] = [useText(commonText), useText(termsText)];
  const {
    membership: { hasPin },
    session,
  } = useWorkplace();
  const { pinNeedsPassword } = useText(sessionText);
  // After an administrator's reset, no password is needed.
  useEffect(() => void refreshSession(), []);
  const [call, owner] = [useCall(), useOwnerKey()];
  const { control, submit, saving, error } = useApiForm({
    schema: pinInput,
    defaultValues: { pin: '', again: '', password: '' },
    toInput: ({ pin, password }) => (hasPin ? { pin, password } : { pin }),
    async submit(input) {
      await call(commands.setPin, input);
      await Promise.all([rememberPin(owner, input.pin), refreshSession()]);
      toast(t.pinSaved, { tone: 'success' });
      onSaved?.(input.pin);
      onClose();
    },
  });
  const [pin, again] = useWatch({ control, name: ['pin', 'again'] });
  const save = (): void => void (pin === again && submit());
  return (
    <Sheet
      visible
      title={hasPin ? t.changePin : t.choosePin}
      onClose={onClose}
      primaryAction={{ label: common.save, loading: saving, disabled: pin !== again, onPress: save }}
    >
      <Text color="onSurfaceVariant">{t.choosePinHelp}</Text>
      {hasPin && !session.user.hasPassword && <Notice tone="info" message={pinNeedsPassword} />}
      {hasPin && <TextField control={control} name="password" kind="password" label={terms.password} />}
      <TextField control={control} name="pin" kind="pin" maxLength={6} label={t.newPin} />
      <TextField control={control} name="again" kind="pin" maxLength={6} label={t.repeatPin} onSubmitEditing={save} />
      {again.length >= pin.length && again !== pin && <Notice tone="warning" message={t.pinsDiffer} />}
      {error && <Notice tone="error" message={error} />}
    </Sheet>
  );
}
