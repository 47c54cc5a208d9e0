import {
  type FilingEntry,
  field,
  formatDay,
  formatMoney,
  groupThousands,
  type Period,
  queries,
  type Selection,
} from '@pos/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pending, usePagedQuery } from '@/data';
import { termsText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { Button, DataList, EmptyState, StatusChip } from '@/ui';

const PATHS = { document: 'documents', purchase: 'purchases', payment: 'accounts/payments', inbox: 'inbox' } as const;

export const showEntries = (of: Selection, { from, to }: Period, title: string): void =>
  router.push({ pathname: '/taxes/entries', params: { of, from, to, title } });

interface EntryListProps extends Period {
  of: Selection;
  label: string;
}

function Entries({ of, from, to, label }: EntryListProps) {
  const [t, terms] = [useText(filingsText), useText(termsText)];
  const list = usePagedQuery(queries.listFilingEntries, { of, from, to }, { live: false });
  const [wanted, setWanted] = useState(field.PAGE_SIZE);
  // In a large month a page can come short, or empty, with more still to look through.
  const isShort = list.hasMore && list.items.length < wanted && !list.error;
  useEffect(() => {
    if (isShort && !list.loadingMore) list.loadMore();
  });
  const nameOf = ({ name }: FilingEntry): string => name ?? terms.anonymous;
  const repeated = <StatusChip tone="info" icon="repeat" label={t.repeated} />;
  const isBare = ({ isRepeat, amount }: FilingEntry): boolean => isRepeat && amount === '0.00';
  const pending = <Pending error={list.error} onRetry={list.retry} />;
  return (
    <>
      <DataList<FilingEntry>
        scroll={false}
        label={label}
        items={list.items}
        keyOf={(entry) => entry.id + entry.label}
        onPress={({ kind, id }) => router.push(`/${PATHS[kind]}/${id}`)}
        columns={[
          { title: t.number, width: 140, cell: (entry) => entry.label },
          { title: terms.date, width: 90, cell: ({ day }) => formatDay(day) },
          { title: terms.name, flex: 2, cell: nameOf },
          {
            title: terms.amount,
            numeric: true,
            cell: (entry) => (isBare(entry) ? repeated : formatMoney(entry.amount)),
          },
          { title: t.columns.tax, numeric: true, cell: ({ tax }) => tax !== '0.00' && formatMoney(tax) },
        ]}
        row={(entry) => ({
          title: nameOf(entry),
          subtitle: `${entry.label} · ${formatDay(entry.day)}`,
          value: isBare(entry) ? undefined : formatMoney(entry.amount),
          trailing: entry.tax !== '0.00' ? `${t.columns.tax} ${groupThousands(entry.tax)}` : isBare(entry) && repeated,
        })}
        empty={
          list.isLoading || list.error || isShort ? (
            pending
          ) : (
            <EmptyState title={t.noEntries} message={t.noEntriesHelp} />
          )
        }
      />
      {list.items.length > 0 && list.error ? pending : null}
      {list.items.length > 0 && list.hasMore && !list.error && (
        <Button
          variant="secondary"
          label={t.more}
          loading={isShort}
          onPress={() => setWanted(list.items.length + field.PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Starts afresh for another period, so that one month's documents never stand under another's name. */
export const EntryList = (props: EntryListProps) => (
  <Entries key={`${props.of} ${props.from} ${props.to}`} {...props} />
);
