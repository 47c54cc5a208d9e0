import { type ImportKind, type ImportReport, isStockField } from '@pos/core';
import { useState } from 'react';
import { useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { Button, Notice, Section, Tabs } from '@/ui';
import { ColumnChoices, Questions } from './choices';
import { ChangeList, Counts, ProblemList } from './report-lists';
import type { Importing } from './use-import';

const TABS = ['problems', 'changes', 'columns'] as const;
type Tab = (typeof TABS)[number];

/** An old export sent back for its prices would also undo every sale since. The report lists only the first updates. */
function replacesStock({ changes, updated, columns }: ImportReport): boolean {
  const listed = changes.filter(({ action }) => action === 'update');
  const fields: { field: string | null }[] =
    listed.length < updated ? columns : listed.flatMap((change) => change.fields);
  return fields.some(({ field }) => field === 'stock' || isStockField(field ?? ''));
}

/** What the file would do, and everything that the person can settle about it. */
export function Review({ kind, importing }: { kind: ImportKind; importing: Importing }) {
  const t = useText(spreadsheetsText);
  const [chosenTab, setTab] = useState<Tab>('problems');
  if (!importing.preview) return null;
  const { file, report, choices } = importing.preview;
  const tabs = TABS.filter((tab) => tab !== 'problems' || report.problems.length > 0);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'changes';
  const leftOut = report.columns.filter(({ field, sample }) => !field && sample);
  const settling = { kind, report, choices, disabled: importing.isReading, onChoose: importing.choose };
  return (
    <>
      <Section
        title={file.name}
        action={<Button variant="text" label={t.pickAgain} loading={importing.isReading} onPress={importing.pick} />}
      >
        <Counts report={report} />
      </Section>
      <Questions {...settling} />
      {leftOut.length > 0 && tab !== 'columns' && (
        <Notice
          tone="info"
          message={t.leftOut(leftOut.map(({ heading, column }) => heading || column).join(', '))}
          action={{ label: t.seeColumns, onPress: () => setTab('columns') }}
        />
      )}
      {replacesStock(report) && <Notice tone="warning" message={t.replacesStock} />}
      <Tabs
        label={t.review}
        options={tabs.map((value) => ({ value, label: t.tabs[value] }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'problems' && <ProblemList report={report} />}
      {tab === 'changes' && <ChangeList report={report} />}
      {tab === 'columns' && <ColumnChoices {...settling} />}
    </>
  );
}
