import { causeOf, type FiscalEntry, formatDateTime, formatMoney, queries, STANDINGS, type Standing } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, usePagedQuery, useQuery, useSearch } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { dgiiCausesText } from '@/i18n/dgii-causes';
import { documentsText } from '@/i18n/documents';
import { fiscalText } from '@/i18n/fiscal';
import { Button, DataList, EmptyState, SearchField, Text } from '@/ui';
import { FiscalChip } from './fiscal-chip';
import { RecordSheet } from './record-sheet';
import { OldestWait, StandingCounts } from './standing-summary';

export function StandingsTab() {
  const [t, causes, documents] = [useText(fiscalText), useText(dgiiCausesText), useText(documentsText)];
  const [common, terms] = [useText(commonText), useText(termsText)];
  const linked = useLocalSearchParams<{ standing?: string }>().standing;
  const [standing, setStanding] = useState<Standing | null>(STANDINGS.find((known) => known === linked) ?? null);
  const [openId, setOpenId] = useState<string>();
  const { typed, setTyped, search } = useSearch();
  const overview = useQuery(queries.getFiscalOverview, {}).data;
  const list = usePagedQuery(queries.listFiscalEntries, { standing, search });

  const numberOf = ({ encf, ecfType }: FiscalEntry): string => encf ?? t.unnumbered(ecfType);
  const buyerOf = ({ buyer }: FiscalEntry): string => buyer?.name ?? terms.anonymous;
  function reasonOf({ waitsFor, messages: [message] }: FiscalEntry): string | undefined {
    if (waitsFor) return t.waitsFor[waitsFor];
    const cause = message && causeOf(message);
    return cause && (cause === 'unknown' ? message.text : causes[cause].meaning);
  }
  const showAll = { label: t.showAll, onPress: () => setStanding(null) };
  function nothing() {
    if (list.isLoading || list.error) return <Pending error={list.error} onRetry={list.retry} />;
    if (search) return <EmptyState icon="magnify" title={common.noMatches} action={standing ? showAll : undefined} />;
    if (standing) return <EmptyState icon="check-all" title={t.noneStanding} action={showAll} />;
    return <EmptyState icon="bank-outline" title={t.none} message={t.noneHelp} />;
  }
  return (
    <>
      {overview && <StandingCounts counts={overview.counts} chosen={standing} onChoose={setStanding} />}
      {overview && <OldestWait overview={overview} />}
      <SearchField label={documents.search} maxLength={100} value={typed} onChange={setTyped} />
      <DataList<FiscalEntry>
        scroll={false}
        label={t.tabs.documents}
        items={list.error ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => setOpenId(id)}
        columns={[
          {
            title: documents.encf,
            width: 160,
            cell: (entry) => (
              <>
                <Text variant="strong">{numberOf(entry)}</Text>
                <Text variant="secondary">{formatDateTime(entry.issuedAt)}</Text>
              </>
            ),
          },
          { title: terms.customer, cell: buyerOf },
          { title: terms.status, width: 128, cell: (entry) => <FiscalChip document={entry} /> },
          { title: t.reason, flex: 1.4, cell: reasonOf },
          { title: terms.total, width: 120, numeric: true, cell: ({ total }) => formatMoney(total) },
        ]}
        row={(entry) => ({
          title: numberOf(entry),
          subtitle: reasonOf(entry) ?? `${buyerOf(entry)}\n${formatDateTime(entry.issuedAt)}`,
          value: formatMoney(entry.total),
          trailing: <FiscalChip document={entry} />,
        })}
        empty={nothing()}
      />
      {list.hasMore && <Button variant="secondary" label={t.more} loading={list.loadingMore} onPress={list.loadMore} />}
      {openId && <RecordSheet id={openId} linksDocument onClose={() => setOpenId(undefined)} />}
    </>
  );
}
