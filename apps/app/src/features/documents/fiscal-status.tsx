import { type Document, isTillType } from '@pos/core';
import { useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { Notice } from '@/ui';
import { STATUS_LOOKS, statusOf } from '../fiscal';
import { useSlipReason } from '../signing';

export function FiscalNotice({ document, hasLink }: { document: Document; hasLink: boolean }) {
  const { about, statuses } = useText(documentsText);
  const status = statusOf(document);
  const reason = useSlipReason(isTillType(document.ecfType) ? [document.ecfType] : []);
  const slip = [reason, hasLink ? about.slip : about.slipWithoutLink].filter(Boolean).join(' ');
  let meaning = about[status];
  if (status === 'queued' && document.contingency)
    meaning = document.number === null ? about.signedHere : about.contingency;
  if (status === 'queued' && !document.encf) meaning = document.number === null ? slip : about.unnumbered;
  // Before a verdict they only say why a submission failed, which is no help at a counter.
  const remarks = status === 'queued' || status === 'sent' ? [] : document.fiscalMessages;
  const lines = [
    ...(document.number === null ? [about.onDevice] : []),
    meaning,
    ...remarks.map(({ text }) => `«${text}»`),
  ];
  return <Notice {...STATUS_LOOKS[status]} title={statuses[status]} message={lines.join('\n')} />;
}
