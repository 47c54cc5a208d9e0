import { formatMoney, groupThousands, type MonthStanding } from '@pos/core';
import { useState } from 'react';
import { useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Column, FormRow, Notice, Segmented, SummaryRow, Text } from '@/ui';
import { FileSection } from './downloads';
import { EntryList } from './entry-list';
import { type FigureRow, FigureTable } from './figure-table';

interface TabProps {
  standing: MonthStanding;
}

function Totals({ standing, of }: TabProps & { of: 'lines606' | 'lines607' | 'lines607Summary' }) {
  const t = useText(filingsText);
  const { count, amount, tax } = standing.itbis.figures[of];
  if (count === 0) return null;
  return (
    <Column gap="xs">
      <SummaryRow label={t.columns.base} value={formatMoney(amount)} />
      <SummaryRow label={t.tabs.itbis} value={formatMoney(tax)} />
    </Column>
  );
}

export function PurchasesTab({ standing }: TabProps) {
  const t = useText(filingsText);
  const { from, to } = standing.itbis;
  return (
    <>
      <FileSection standing={standing} file="606" title={t.names[606]}>
        <Text>{t.about606}</Text>
        <Totals standing={standing} of="lines606" />
      </FileSection>
      {standing.records[606] > 0 && <EntryList of="lines606" from={from} to={to} label={t.names[606]} />}
    </>
  );
}

const SCOPES = ['smallConsumer', 'consumer'] as const;

function ConsumerSummary({ standing: { itbis } }: TabProps) {
  const t = useText(filingsText);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('smallConsumer');
  const { count, amount, tax } = itbis.figures[scope];
  const part = (name: 'Tip' | 'Cash' | 'Transfer' | 'Card' | 'Credit' | 'Other'): FigureRow => {
    const figure = `${scope}${name}` as const;
    return { label: t.consumer[name], value: formatMoney(itbis.figures[figure].amount), figure };
  };
  const rows: FigureRow[] = [
    { label: t.consumer.count, value: groupThousands(String(count)), figure: scope },
    { label: t.consumer.amount, value: formatMoney(amount), figure: scope },
    { label: t.consumer.tax, value: formatMoney(tax), figure: scope },
    { label: t.consumer.others, value: formatMoney(0) },
    ...(['Tip', 'Cash', 'Transfer', 'Card', 'Credit'] as const).map(part),
    { label: t.consumer.vouchers, value: formatMoney(0) },
    part('Other'),
  ];
  return (
    <FigureTable title={t.consumerSummary} description={t.consumerHelp} period={itbis} rows={rows}>
      <Segmented
        label={t.consumerSummary}
        options={SCOPES.map((value) => ({ value, label: t.consumerScopes[value] }))}
        value={scope}
        onChange={setScope}
      />
    </FigureTable>
  );
}

export function SalesTab({ standing }: TabProps) {
  const t = useText(filingsText);
  const { from, to } = standing.itbis;
  const excuse = <Notice tone="info" message={t.excused607} />;
  if (standing.records[607] === 0) {
    return (
      <>
        <FileSection standing={standing} file="607" title={t.names[607]} />
        {excuse}
      </>
    );
  }
  return (
    <>
      {excuse}
      <FormRow>
        <FileSection standing={standing} file="607-summary" title={t.norm607}>
          <Text>{t.about607}</Text>
          <Totals standing={standing} of="lines607Summary" />
        </FileSection>
        <FileSection standing={standing} file="607" title={t.whole607}>
          <Text>{t.aboutWhole607}</Text>
          <Totals standing={standing} of="lines607" />
        </FileSection>
      </FormRow>
      <ConsumerSummary standing={standing} />
      <Column gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {t.lines607}
        </Text>
        <Text variant="secondary">{t.lines607Help}</Text>
      </Column>
      <EntryList of="lines607Summary" from={from} to={to} label={t.lines607} />
    </>
  );
}
