import { queries } from '@pos/core';
import { router } from 'expo-router';
import { useQuery } from '@/data';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { ListRow, Section, ToolButton } from '@/ui';

const ICON = 'inbox-arrow-down-outline';
const open = (): void => router.push('/inbox');

export function InboxLink() {
  return <ToolButton icon={ICON} label={useText(inboxText).title} onPress={open} />;
}

export function InboxWaiting() {
  const t = useText(inboxText);
  const waiting = useQuery(queries.countInbox, {}).data?.waiting;
  if (!waiting) return null;
  return (
    <Section padded={false}>
      <ListRow icon={ICON} title={t.waiting(waiting)} onPress={open} />
    </Section>
  );
}
