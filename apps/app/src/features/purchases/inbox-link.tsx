import { queries } from '@pos/core';
import { router } from 'expo-router';
import { useQuery } from '@/data';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { Button, IconButton, useIsWide } from '@/ui';

export function InboxLink() {
  const t = useText(inboxText);
  const waiting = useQuery(queries.countInbox, {}).data?.waiting ?? 0;
  const isWide = useIsWide();
  const open = (): void => router.push('/inbox');
  if (waiting === 0 && !isWide) return <IconButton icon="inbox-arrow-down-outline" label={t.title} onPress={open} />;
  const label = waiting === 0 ? t.title : isWide ? `${t.title} (${waiting})` : String(waiting);
  return (
    <Button
      variant={waiting > 0 ? 'secondary' : 'text'}
      icon="inbox-arrow-down-outline"
      label={label}
      accessibilityLabel={waiting > 0 ? t.waiting(waiting) : t.title}
      onPress={open}
    />
  );
}
