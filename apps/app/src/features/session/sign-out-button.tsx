import { signOut, useTask } from '@/data';
import { useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { Button, confirm, Notice } from '@/ui';

export function SignOutButton({ unsentCount = 0 }: { unsentCount?: number }) {
  const t = useText(sessionText);
  const task = useTask();
  const leave = async (): Promise<void> => {
    const question = { title: t.signOut, message: t.signOutUnsent(unsentCount), confirmLabel: t.signOut };
    if (unsentCount === 0 || (await confirm(question))) await task.run(signOut);
  };
  return (
    <>
      {task.error && <Notice tone="error" message={task.error} />}
      <Button variant="secondary" icon="logout" label={t.signOut} loading={task.isRunning} onPress={leave} />
    </>
  );
}
