import type { InboxSummary } from '@pos/core';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { StatusChip, type Tone } from '@/ui';

const TONES = {
  pending: 'info',
  valid: 'success',
  not_found: 'warning',
  rejected: 'error',
  differs: 'error',
  approved: 'success',
  refused: 'warning',
  recorded: 'success',
} as const satisfies Record<string, Tone>;

export function StateChip({ item }: { item: InboxSummary }) {
  const t = useText(inboxText);
  const state = item.purchaseId ? 'recorded' : (item.decision ?? item.standing);
  return <StatusChip tone={TONES[state]} label={t.states[state]} />;
}
