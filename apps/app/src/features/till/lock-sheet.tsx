import { commands } from '@pos/core';
import { StoreFailed } from '@pos/sync';
import { knowsPin, rememberPin, useApiForm, useCall, useIsOnline, useOwnerKey } from '@/data';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Notice, Sheet, Text, TextField } from '@/ui';
import { useLockTill } from '../shell';

/** A device learns the PIN before it first locks, or an outage would leave no way to unlock it. */
export function LockSheet({ onClose }: { onClose(): void }) {
  const t = useText(tillText);
  const terms = useText(termsText);
  const [call, owner, isOnline, lock] = [useCall(), useOwnerKey(), useIsOnline(), useLockTill()];
  const { control, submit, saving, error } = useApiForm({
    schema: commands.checkPin.input,
    defaultValues: { pin: '' },
    toInput: (values) => values,
    async submit({ pin }) {
      await call(commands.checkPin, { pin });
      await rememberPin(owner, pin);
      if (!knowsPin(owner)) throw new StoreFailed(null);
      onClose();
      lock();
    },
  });
  const primaryAction = isOnline ? { label: t.lock, loading: saving, onPress: submit } : undefined;
  return (
    <Sheet visible title={t.lock} onClose={onClose} primaryAction={primaryAction}>
      {isOnline ? (
        <>
          <Text>{t.lockNeedsPin}</Text>
          <TextField
            control={control}
            name="pin"
            kind="pin"
            maxLength={6}
            autoFocus
            label={terms.pin}
            onSubmitEditing={submit}
          />
          {error && <Notice tone="error" message={error} />}
        </>
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={t.lockNeedsServer} />
      )}
    </Sheet>
  );
}
