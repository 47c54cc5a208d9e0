import { AUDIT_TOPICS, type AuditEvent, type AuditTopic, formatDateTime, queries } from '@pos/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pending, usePagedQuery, useQuery, useSearch } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { auditText } from '@/i18n/audit';
import {
  Column,
  DataList,
  EmptyState,
  FormRow,
  Row,
  Screen,
  SearchField,
  SelectInput,
  Sheet,
  SummaryRow,
  Text,
} from '@/ui';
import { wordValues, wordWay } from './audit-wording';

function TwoLines({ first, second }: { first: string; second: string | null | undefined }) {
  return (
    <>
      <Text numberOfLines={2}>{first}</Text>
      {second ? (
        <Text variant="secondary" numberOfLines={1}>
          {second}
        </Text>
      ) : null}
    </>
  );
}

/** All of it, since a row cuts long names short. */
function EventSheet({ event, onClose }: { event: AuditEvent; onClose(): void }) {
  const [t, terms] = [useText(auditText), useText(termsText)];
  const [values, way] = [wordValues(event), wordWay(event)];
  return (
    <Sheet visible title={t.actions[event.action]} onClose={onClose}>
      <Text variant="strong">{event.subject}</Text>
      {event.detail && <Text color="onSurfaceVariant">{event.detail}</Text>}
      {values !== '' && <SummaryRow label={t.change} detail={way} value={values} emphasis="strong" />}
      <SummaryRow label={t.author} value={event.authorName ?? t.operator} />
      <SummaryRow label={terms.date} value={formatDateTime(event.at)} />
    </Sheet>
  );
}

export function AuditScreen() {
  const [t, terms, common] = [useText(auditText), useText(termsText), useText(commonText)];
  const { typed, setTyped, search } = useSearch();
  const [topic, setTopic] = useState<AuditTopic | ''>('');
  const [authorId, setAuthorId] = useState('');
  const [open, setOpen] = useState<AuditEvent>();
  const events = usePagedQuery(queries.listAuditEvents, { search, authorId, topic: topic || undefined });
  const members = useQuery(queries.listMembers, {}, { live: false }).data?.items ?? [];
  const authors = members.flatMap(({ id, name, status }) => (status === 'invited' ? [] : { value: id, label: name }));
  const topics = AUDIT_TOPICS.map((value) => ({ value, label: t.topics[value] }));
  const authorOf = ({ authorName }: AuditEvent): string => authorName ?? t.operator;
  return (
    <Screen
      title={t.title}
      back="/settings"
      scroll={false}
      toolbar={
        <FormRow>
          <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
          <Row>
            <Column style={styles.half}>
              <SelectInput
                hideLabel
                label={t.topic}
                options={[{ value: '' as const, label: t.anyTopic }, ...topics]}
                value={topic}
                onChange={setTopic}
              />
            </Column>
            <Column style={styles.half}>
              <SelectInput
                hideLabel
                label={t.author}
                options={[{ value: '', label: t.anyone }, ...authors]}
                value={authorId}
                onChange={setAuthorId}
              />
            </Column>
          </Row>
        </FormRow>
      }
    >
      <DataList
        label={t.title}
        items={events.items}
        keyOf={({ id }) => String(id)}
        onPress={setOpen}
        onEndReached={events.loadMore}
        loadingMore={events.loadingMore}
        columns={[
          { title: t.change, cell: (event) => <TwoLines first={t.actions[event.action]} second={wordWay(event)} /> },
          { title: t.subject, flex: 1.4, cell: ({ subject, detail }) => <TwoLines first={subject} second={detail} /> },
          { title: t.values, flex: 1.3, cell: wordValues },
          { title: t.author, cell: authorOf },
          { title: terms.date, width: 170, cell: ({ at }) => formatDateTime(at) },
        ]}
        row={(event) => ({
          title: [event.subject, event.detail].filter(Boolean).join(' · '),
          subtitle: `${[t.actions[event.action], wordValues(event)].filter(Boolean).join(': ')}\n${formatDateTime(event.at)} · ${authorOf(event)}`,
        })}
        empty={
          events.isLoading || events.error ? (
            <Pending error={events.error} onRetry={events.retry} />
          ) : search || authorId ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <EmptyState icon="history" title={t.empty} message={t.emptyHelp} />
          )
        }
      />
      {open && <EventSheet event={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
