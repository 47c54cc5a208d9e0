import { queries } from '@pos/core';
import { router } from 'expo-router';
import { useQuery } from '@/data';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { IconButton, Notice } from '@/ui';

const ICON = 'inbox-arrow-down-outline';
const open = (): void => router.push('/inbox');

export function InboxLink() {
  return <IconButton icon={ICON} label={useText(inboxText).title} onPress={open} />;
}

export function InboxWaiting() {
  const t = useText(inboxText);
  const waiting = useQuery(queries.countInbox, {}).data?.waiting;
  if (!waiting) return null;
  return <Notice tone="warning" icon={ICON} message={t.waiting(waiting)} action={{ label: t.review, onPress: open }} />;
}
