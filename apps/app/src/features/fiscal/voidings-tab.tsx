import {
  commands,
  dayOf,
  formatDateTime,
  formatSpan,
  groupThousands,
  type NumberSpan,
  numbersLeft,
  queries,
  sequenceState,
  type Voiding,
  type VoidingStatus,
} from '@pos/core';
import { useState } from 'react';
import { Pending, useCall, useCan, usePagedQuery, useQuery, useShop, useShopState, useTask } from '@/data';
import { useText } from '@/i18n';
import { fiscalText } from '@/i18n/fiscal';
import { settingsText } from '@/i18n/settings';
import { newId } from '@/platform/ids';
import { Button, Column, Divider, EmptyState, ListRow, Notice, Row, Section, StatusChip, Text, type Tone } from '@/ui';
import { quote } from './record-parts';
import { VoidQuestion, VoidSheet } from './void-sheet';
import { XmlButton } from './xml-button';

const TONES: Record<VoidingStatus, Tone> = {
  pending: 'info',
  voided: 'success',
  partial: 'warning',
  unconfirmed: 'warning',
  refused: 'error',
};

function UnusedNumbers() {
  const [t, settings] = [useText(fiscalText), useText(settingsText)];
  const today = dayOf(useShop().now());
  const ranges = useShopState((snapshot) => snapshot.sequences)
    .values()
    .filter((range) => numbersLeft(range) > 0)
    .sort((a, b) => a.ecfType.localeCompare(b.ecfType) || a.start - b.start);
  const freed = useQuery(queries.listFreedNumbers, {}).data?.items ?? [];
  const [asked, setAsked] = useState<NumberSpan[]>();
  const [opened, setOpened] = useState<(typeof ranges)[number]>();
  return (
    <Section title={t.unused} description={t.unusedHelp} padded={false}>
      {freed.length > 0 && (
        <ListRow
          title={t.freed(freed.length)}
          subtitle={freed.map(formatSpan).join(', ')}
          onPress={() => setAsked(freed)}
        />
      )}
      {ranges.map((range) => (
        <ListRow
          key={range.id}
          title={formatSpan({ ecfType: range.ecfType, from: range.next, to: range.end })}
          subtitle={`${settings.leftCount(groupThousands(String(numbersLeft(range))))} · ${settings.states[sequenceState(range, today)]}`}
          onPress={() => setOpened(range)}
        />
      ))}
      {ranges.length + freed.length === 0 && <EmptyState icon="counter" title={t.noUnused} />}
      {opened && (
        <VoidSheet range={ranges.find(({ id }) => id === opened.id) ?? opened} onClose={() => setOpened(undefined)} />
      )}
      {asked && <VoidQuestion spans={asked} onDone={() => setAsked(undefined)} onCancel={() => setAsked(undefined)} />}
    </Section>
  );
}

function VoidingCard({ voiding }: { voiding: Voiding }) {
  const [t, call, task] = [useText(fiscalText), useCall(), useTask()];
  const { id, spans, status, messages } = voiding;
  const [repeatId] = useState(newId);
  const mayRepeat = useCan('fiscal.manage') && voiding.mayRepeat;
  const repeat = () => task.run(() => call(commands.repeatVoiding, { id: repeatId, voidingId: id }));
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="strong">{spans.map(formatSpan).join(', ')}</Text>
        <StatusChip tone={TONES[status]} label={t.voidingStatuses[status]} />
      </Row>
      {status !== 'voided' && <Text>{t.voidingHelp[status]}</Text>}
      {messages.length > 0 && <Text variant="secondary">{messages.map(quote).join('\n')}</Text>}
      <Row wrap justify="space-between">
        <Text variant="secondary">{`${formatDateTime(voiding.signedAt)} · ${voiding.authorName}`}</Text>
        <Row wrap>
          {mayRepeat && <Button variant="secondary" label={t.repeat} loading={task.isRunning} onPress={repeat} />}
          <XmlButton name={`ANECF-${id}.xml`} load={() => call(queries.getVoidingXml, { id })} />
        </Row>
      </Row>
      {task.error && <Notice tone="error" message={task.error} />}
    </Column>
  );
}

export function VoidingsTab() {
  const t = useText(fiscalText);
  const { items, isLoading, error, retry, hasMore, loadMore, loadingMore } = usePagedQuery(queries.listVoidings, {});
  const nothing =
    isLoading || error ? <Pending error={error} onRetry={retry} /> : <Text variant="secondary">{t.noVoidings}</Text>;
  return (
    <>
      <Section title={t.voidings} gap="sm">
        {items.length === 0 && nothing}
        {items.map((voiding, index) => (
          <Column key={voiding.id}>
            {index > 0 && <Divider />}
            <VoidingCard voiding={voiding} />
          </Column>
        ))}
        {hasMore && <Button variant="secondary" label={t.more} loading={loadingMore} onPress={loadMore} />}
      </Section>
      {useCan('fiscal.manage') && <UnusedNumbers />}
    </>
  );
}
