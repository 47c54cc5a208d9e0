import type { DocumentSummary, FiscalStatus } from '@pos/core';
import { useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { type IconName, StatusChip, type Tone } from '@/ui';

type Status = FiscalStatus | 'undelivered';
type Standing = Pick<DocumentSummary, 'fiscalStatus' | 'undelivered'>;

export const STATUS_LOOKS: Record<Status, { tone: Tone; icon?: IconName }> = {
  not_fiscal: { tone: 'info' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  accepted: { tone: 'success' },
  conditional: { tone: 'success', icon: 'alert-circle-check-outline' },
  rejected: { tone: 'error' },
  undelivered: { tone: 'warning' },
};

export const statusOf = ({ fiscalStatus, undelivered }: Standing): Status =>
  undelivered ? 'undelivered' : fiscalStatus;

export function FiscalChip({ document }: { document: Standing }) {
  const status = statusOf(document);
  return <StatusChip {...STATUS_LOOKS[status]} label={useText(documentsText).statuses[status]} />;
}
