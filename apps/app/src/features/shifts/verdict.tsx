import { type Cents, formatMoney, type Shift, toCents } from '@pos/core';
import { textOf, useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { StatusChip } from '@/ui';

export const differenceColor = (difference: Cents): 'success' | 'warning' | 'error' =>
  difference === 0 ? 'success' : difference > 0 ? 'warning' : 'error';

export function differenceText(difference: Cents): string {
  const t = textOf(shiftsText);
  return difference === 0 ? t.balanced : `${difference > 0 ? t.over : t.short} ${formatMoney(Math.abs(difference))}`;
}

/** Open, balanced, or by how much it is not. */
export function Verdict({ shift }: { shift: Shift }) {
  const t = useText(shiftsText);
  if (shift.difference === null) return <StatusChip tone="info" icon="clock-outline" label={t.stillOpen} />;
  const difference = toCents(shift.difference);
  return <StatusChip tone={differenceColor(difference)} label={differenceText(difference)} />;
}
