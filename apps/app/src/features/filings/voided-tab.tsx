import {
  commands,
  dayOf,
  formatDay,
  type MonthStanding,
  queries,
  VOIDING_REASONS,
  type VoidedPaper,
  type VoidingReason,
  voidedPaperInput,
} from '@pos/core';
import { useState } from 'react';
import { Pending, useApiForm, useCall, useQuery, useSaveNotice, useShop, useTask } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { newId } from '@/platform/ids';
import { Button, confirm, DataList, DateField, FormSheet, Notice, Row, SelectField, Text, TextField } from '@/ui';
import { FileSection } from './downloads';
import { isClosed } from './months';

interface VoidedProps {
  standing: MonthStanding;
  onChanged(): void;
}

function VoidedSheet({ standing, onChanged, onClose }: VoidedProps & { onClose(): void }) {
  const [t, common] = [useText(filingsText), useText(commonText)];
  const call = useCall();
  const today = dayOf(useShop().now());
  const [id] = useState(newId);
  const { to } = standing.itbis;
  const { form, control, submit, saving, error } = useApiForm({
    schema: voidedPaperInput,
    defaultValues: {
      ncf: '',
      lastNcf: '',
      day: standing.status === 'running' ? today : to,
      reason: null as VoidingReason | null,
    },
    toInput: (values) => ({ id, ...values, reason: values.reason ?? (undefined as never) }),
    async submit(input) {
      await call(commands.voidPaperNumbers, input);
      onChanged();
      onClose();
    },
  });
  const reasons = VOIDING_REASONS.map((value) => ({ value, label: `${value} · ${t.reasons[value]}` }));
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={t.addVoided}
      onClose={onClose}
      footer={useSaveNotice(error)}
      primaryAction={{ label: common.save, loading: saving, onPress: submit }}
    >
      <TextField control={control} name="ncf" kind="code" autoFocus label={t.voidedNcf} placeholder="B0100000006" />
      <TextField control={control} name="lastNcf" kind="code" label={t.lastNcf} />
      <DateField control={control} name="day" label={t.voidedDay} />
      <SelectField control={control} name="reason" label={t.reason} options={reasons} />
    </FormSheet>
  );
}

const nameOf = ({ ncf, lastNcf }: VoidedPaper): string => (ncf === lastNcf ? ncf : `${ncf} – ${lastNcf}`);

export function VoidedTab({ standing, onChanged }: VoidedProps) {
  const [t, terms] = [useText(filingsText), useText(termsText)];
  const [call, task] = [useCall(), useTask()];
  const [isAdding, setIsAdding] = useState(false);
  const { data, error, mutate } = useQuery(queries.listVoidedPapers, { month: standing.month });
  const isOpen = !isClosed(standing);
  const withdraw = (run: VoidedPaper) => () =>
    task.run(async () => {
      const question = { title: t.withdrawTitle(nameOf(run)), message: t.withdrawHelp, confirmLabel: t.withdraw };
      if (!(await confirm({ ...question, danger: true }))) return;
      await call(commands.withdrawVoidedPaper, { id: run.id });
      onChanged();
    });
  const remover = (run: VoidedPaper) =>
    isOpen && (
      <Button
        variant="text"
        label={t.withdraw}
        accessibilityLabel={`${t.withdraw} ${run.ncf}`}
        onPress={withdraw(run)}
      />
    );
  return (
    <>
      <FileSection standing={standing} file="608" title={t.names[608]}>
        <Text>{t.about608}</Text>
      </FileSection>
      {isOpen && (
        <Row>
          <Button variant="secondary" icon="plus" label={t.addVoided} onPress={() => setIsAdding(true)} />
        </Row>
      )}
      {task.error && <Notice tone="error" message={task.error} />}
      {data?.items.length !== 0 && (
        <DataList<VoidedPaper>
          scroll={false}
          label={t.names[608]}
          items={data?.items ?? []}
          keyOf={({ id }) => id}
          columns={[
            { title: t.voidedNcf, width: 240, cell: nameOf },
            { title: terms.date, width: 90, cell: ({ day }) => formatDay(day) },
            { title: t.reason, flex: 2, cell: ({ reason }) => t.reasons[reason] },
            { title: t.enteredBy, cell: ({ authorName }) => authorName },
            { title: '', width: 90, cell: remover },
          ]}
          row={(run) => ({
            title: nameOf(run),
            subtitle: `${formatDay(run.day)} · ${t.reasons[run.reason]}`,
            trailing: remover(run),
          })}
          empty={<Pending error={error} onRetry={mutate} />}
        />
      )}
      {isAdding && <VoidedSheet standing={standing} onChanged={onChanged} onClose={() => setIsAdding(false)} />}
    </>
  );
}
