import {
  commands,
  formatEncf,
  formatSpan,
  groupThousands,
  type NumberSpan,
  numberSpan,
  type Sequence,
  spanSize,
  sumOf,
} from '@pos/core';
import { useState } from 'react';
import { useApiForm, useCall, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { newId } from '@/platform/ids';
import { ConfirmDialog, FormSheet, SummaryRow, Text, TextField, toast } from '@/ui';
import { readSequenceNumber } from '../settings';

const SPANS_SHOWN = 5;

interface VoidQuestionProps {
  spans: NumberSpan[];
  onDone(): void;
  onCancel(): void;
}

export function VoidQuestion({ spans, onDone, onCancel }: VoidQuestionProps) {
  const [t, call, task] = [useText(fiscalText), useCall(), useTask()];
  const [id] = useState(newId);
  const count = sumOf(spans, spanSize);
  const listed = spans.slice(0, SPANS_SHOWN).map(formatSpan).join(', ') + (spans.length > SPANS_SHOWN ? '…' : '');
  async function voidNumbers(): Promise<void> {
    await call(commands.voidNumbers, { id, spans });
    toast(t.voidingSent, { tone: 'success' });
    onDone();
  }
  return (
    <ConfirmDialog
      visible
      danger
      title={t.voidTitle(count, groupThousands(String(count)))}
      message={task.error ?? t.voidQuestion(listed)}
      confirmLabel={t.voidForGood}
      loading={task.isRunning}
      onConfirm={() => task.run(voidNumbers)}
      onCancel={onCancel}
    />
  );
}

export function VoidSheet({ range, onClose }: { range: Sequence; onClose(): void }) {
  const t = useText(fiscalText);
  const { ecfType, next, end } = range;
  const [span, setSpan] = useState<NumberSpan>();
  const { form, control, submit, error } = useApiForm({
    schema: numberSpan,
    defaultValues: { from: String(next) },
    toInput: ({ from }) => ({ ecfType, from: readSequenceNumber(from, ecfType), to: end }),
    submit: async (input) => setSpan(input),
  });
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.voidRange(ecfType)}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: t.voidNext, onPress: submit }}
    >
      <Text>{t.voidHelp}</Text>
      <TextField
        control={control}
        name="from"
        kind="code"
        label={t.voidFrom}
        helper={t.nextIs(formatEncf(ecfType, next))}
      />
      <SummaryRow label={t.voidTo} value={formatEncf(ecfType, end)} />
      {span && <VoidQuestion spans={[span]} onDone={onClose} onCancel={() => setSpan(undefined)} />}
    </FormSheet>
  );
}
