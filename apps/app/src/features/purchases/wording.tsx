import { dayOf, type ExpenseCode, type PurchaseStatus, type PurchaseSummary, purchaseStatus, toCents } from '@pos/core';
import { textOf, useText } from '@/i18n';
import { purchasesText } from '@/i18n/purchases';
import { type IconName, StatusChip, type Tone } from '@/ui';

export function kindName({ kind, modifies }: PurchaseSummary): string {
  const t = textOf(purchasesText);
  return kind !== 'credit_note' && modifies ? t.debitNote : t.kinds[kind];
}

export const expenseName = (code: ExpenseCode): string => `${code} · ${textOf(purchasesText).expenseCodes[code]}`;

/** A credit note is stored positive, and listed with the sign of its effect. */
export const signedTotal = ({ kind, total }: PurchaseSummary): number =>
  kind === 'credit_note' ? -toCents(total) : toCents(total);

const LOOKS: Record<PurchaseStatus, { tone: Tone; icon?: IconName }> = {
  unpaid: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error' },
  paid: { tone: 'success' },
  void: { tone: 'info', icon: 'cancel' },
};

export function PurchaseChip({ purchase }: { purchase: PurchaseSummary }) {
  const t = useText(purchasesText);
  const status = purchaseStatus(purchase, dayOf(Date.now()));
  if (purchase.kind === 'credit_note' && status !== 'void') {
    return <StatusChip tone="info" icon="undo-variant" label={status === 'paid' ? t.noteApplied : t.noteUnspent} />;
  }
  return <StatusChip {...LOOKS[status]} label={t.statuses[status]} />;
}
