import { commands, type Document, type FiscalRecord, isVoidedByDgii, queries } from '@pos/core';
import { useState } from 'react';
import { Pending, useCall, useCan, useQuery, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { type Action, Button, Sheet } from '@/ui';
import { EarlierEcfs, Explanation, Facts } from './record-parts';
import { ReissueSheet } from './reissue-sheet';

interface RecordSheetProps {
  id: string;
  linksDocument?: boolean;
  onClose(): void;
}

/** One document before DGII: its verdict explained, its earlier e-CF, and the step that is open to it. */
export function RecordSheet({ id, linksDocument, onClose }: RecordSheetProps) {
  const [t, call, task] = [useText(fiscalText), useCall(), useTask()];
  const { data: record, error, mutate } = useQuery(queries.getFiscalRecord, { id });
  // As it was read, so that the form replaces that e-CF or nothing.
  const [rejected, setRejected] = useState<FiscalRecord>();
  const [wasResent, setWasResent] = useState(false);
  const footer = useSaveNotice(task.error);

  async function resend(): Promise<void> {
    await call(commands.resendDocument, { id });
    setWasResent(true);
  }
  function nextStep(): Action | undefined {
    if (record?.standing === 'rejected' && !record.dropped)
      return { label: t.reissue, icon: 'file-edit-outline', onPress: () => setRejected(record) };
    if (record?.standing !== 'undelivered') return undefined;
    const label = wasResent ? t.resendAgain : t.resend;
    return { label, icon: 'send-outline', loading: task.isRunning, onPress: () => task.run(resend) };
  }
  return (
    <Sheet
      visible
      title={record ? (record.encf ?? t.unnumbered(record.ecfType)) : t.record}
      onClose={onClose}
      footer={footer}
      primaryAction={nextStep()}
    >
      {record ? (
        <>
          <Explanation record={record} />
          <Facts record={record} linksDocument={linksDocument} onLeave={onClose} />
          <EarlierEcfs record={record} />
        </>
      ) : (
        <Pending error={error} onRetry={mutate} />
      )}
      {rejected && <ReissueSheet record={rejected} onClose={() => setRejected(undefined)} />}
    </Sheet>
  );
}

/** For a document's own screen. It shows nothing on a non-fiscal one, or to someone who may not follow DGII. */
export function FiscalRecordButton({ document }: { document: Document }) {
  const t = useText(fiscalText);
  const [isOpen, setIsOpen] = useState(false);
  const mayFollow = useCan('fiscal.follow');
  const mayBeDropped = mayFollow && document.type === 'expense' && isVoidedByDgii(document);
  const { data: record } = useQuery(queries.getFiscalRecord, mayBeDropped ? { id: document.id } : null);
  if (!mayFollow || document.fiscalStatus === 'not_fiscal' || document.number === null) return null;
  const isRejected = isVoidedByDgii(document) && !record?.dropped;
  return (
    <>
      <Button
        variant={isRejected ? 'primary' : 'text'}
        icon={isRejected ? 'file-edit-outline' : 'bank-outline'}
        label={isRejected ? t.reviewRejection : t.record}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RecordSheet id={document.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
