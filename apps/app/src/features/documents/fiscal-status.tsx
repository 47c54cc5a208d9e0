import type { Document, DocumentSummary } from '@pos/core';
import { useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { type IconName, Notice, StatusChip, type Tone } from '@/ui';

type Status = Document['fiscalStatus'] | 'undelivered';

const LOOKS: Record<Status, { tone: Tone; icon?: IconName }> = {
  not_fiscal: { tone: 'info' },
  queued: { tone: 'warning', icon: 'clock-outline' },
  sent: { tone: 'info', icon: 'send-outline' },
  accepted: { tone: 'success' },
  conditional: { tone: 'success', icon: 'alert-circle-check-outline' },
  rejected: { tone: 'error' },
  undelivered: { tone: 'warning' },
};

const statusOf = ({ fiscalStatus, undelivered }: DocumentSummary): Status =>
  undelivered ? 'undelivered' : fiscalStatus;

export function FiscalChip({ document }: { document: DocumentSummary }) {
  const status = statusOf(document);
  return <StatusChip {...LOOKS[status]} label={useText(documentsText).statuses[status]} />;
}

export function FiscalNotice({ document, hasLink }: { document: Document; hasLink: boolean }) {
  const { about, statuses } = useText(documentsText);
  const status = statusOf(document);
  const slip = hasLink ? about.slip : about.slipWithoutLink;
  let meaning = about[status];
  if (status === 'queued' && document.contingency) meaning = about.contingency;
  if (status === 'queued' && !document.encf) meaning = document.number === null ? slip : about.unnumbered;
  const lines = [
    ...(document.number === null ? [about.onDevice] : []),
    meaning,
    ...document.fiscalMessages.map(({ text }) => `«${text}»`),
  ];
  return <Notice {...LOOKS[status]} title={statuses[status]} message={lines.join('\n')} />;
}
