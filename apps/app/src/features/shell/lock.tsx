import { commands, Refused } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { createContext, useContext, useEffect, useState } from 'react';
import {
  checkPinOffline,
  lockKey,
  readLock,
  rememberPin,
  tryToStore,
  useApiForm,
  useCall,
  useIsOnline,
  useOwnerKey,
  useShopState,
  useWorkplace,
} from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { shellText } from '@/i18n/shell';
import { leaveApp, SystemBack } from '@/platform/back';
import { connection } from '@/platform/connection';
import { Modal } from '@/platform/modal';
import { onChangeInOtherTab, preferences } from '@/platform/preferences';
import { Button, Notice, Text, TextField } from '@/ui';
import { Entrance, SignOutButton } from '../session';

export const LockContext = createContext<() => void>(() => {});

/** Hides the whole app until its person types their PIN. */
export const useLockTill = (): (() => void) => useContext(LockContext);

/** The lock outlives a reload or a restart, and holds in every tab. */
export function useLockState(): [isLocked: boolean, setLocked: (isLocked: boolean) => void] {
  const key = lockKey(useOwnerKey());
  const [isLocked, setIsLocked] = useState(() => readLock(preferences, key));
  useEffect(() => onChangeInOtherTab(key, () => setIsLocked(readLock(preferences, key))), [key]);
  const setLocked = (next: boolean): void => {
    tryToStore(preferences, key, next);
    setIsLocked(next);
  };
  return [isLocked, setLocked];
}

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const t = useText(shellText);
  const { session, membership } = useWorkplace();
  const { pinWasReset } = useText(sessionText);
  const [call, owner, isOnline] = [useCall(), useOwnerKey(), useIsOnline()];

  async function serverAccepts(pin: string): Promise<boolean> {
    try {
      await call(commands.checkPin, { pin });
    } catch (error) {
      if (error instanceof Unreachable) return false;
      throw error;
    }
    await rememberPin(owner, pin);
    return true;
  }

  const { control, submit, saving, error } = useApiForm({
    schema: commands.checkPin.input,
    defaultValues: { pin: '' },
    toInput: (values) => values,
    async submit({ pin }) {
      const refusal = isOnline && (await serverAccepts(pin)) ? null : await checkPinOffline(owner, pin);
      if (refusal) throw new Refused(refusal);
      onUnlock();
    },
  });
  const screen = (
    <Entrance title={t.locked}>
      {/* Or the back button would close the hidden screens, one by one. */}
      <SystemBack onBack={leaveApp} />
      <Text color="onSurfaceVariant">{session.user.name}</Text>
      <TextField
        control={control}
        name="pin"
        kind="pin"
        size="large"
        maxLength={6}
        autoFocus
        selectTextOnFocus
        label={useText(termsText).pin}
        onSubmitEditing={submit}
      />
      {error && <Notice tone="error" message={membership.hasPin ? error : pinWasReset} />}
      <Button size="large" icon="lock-open-outline" label={t.unlock} loading={saving} onPress={submit} />
      <SignOutButton unsentCount={useShopState(({ status }) => status.unsentCount)} />
    </Entrance>
  );
  // Another tab can lock this one while a sheet is open here, and only a modal covers a sheet.
  return connection.tabs ? <Modal aria-label={t.locked}>{screen}</Modal> : screen;
}
