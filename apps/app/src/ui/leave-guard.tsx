import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { commonText, textOf } from '@/i18n';
import { useBrowserBackGuard, useUnloadWarning } from '@/platform/page';
import { ConfirmDialog, confirm, type Question } from './confirm-dialog';
import { Sheet, type SheetProps } from './sheet';

function discardQuestion(): Question {
  const t = textOf(commonText);
  return {
    title: t.discardTitle,
    message: t.discardMessage,
    confirmLabel: t.discard,
    cancelLabel: t.keepEditing,
    danger: true,
  };
}

/** Asks before a screen with unsaved text is left. After saving, call `allowLeaving` and then navigate. */
export function useLeaveGuard(isDirty: boolean, onDiscard?: () => unknown): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const isAllowed = useRef(false);
  const discard = useRef(onDiscard);
  discard.current = onDiscard;
  const mayLeave = useCallback(async () => {
    if (isAllowed.current) return true;
    const isDiscarded = await confirm(discardQuestion());
    if (isDiscarded) discard.current?.();
    return isDiscarded;
  }, []);
  useUnloadWarning(isDirty);
  useBrowserBackGuard(isDirty, mayLeave);
  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  return {
    allowLeaving: () => {
      isAllowed.current = true;
    },
  };
}

/** A sheet that asks before it closes on unsaved text. */
export function FormSheet({ isDirty, onClose, children, ...sheet }: SheetProps & { isDirty: boolean }) {
  const [isAsking, setIsAsking] = useState(false);
  useUnloadWarning(sheet.visible && isDirty);
  const discard = () => {
    setIsAsking(false);
    onClose();
  };
  return (
    <Sheet {...sheet} onClose={isDirty ? () => setIsAsking(true) : onClose}>
      {children}
      <ConfirmDialog
        visible={isAsking}
        {...discardQuestion()}
        onConfirm={discard}
        onCancel={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
