import { formatMoney, matchesTerms, searchKey, searchTerms } from '@pos/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { commonText, termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Button, type DataColumn, DataList, EmptyState, FormRow, Notice, type RowContent, SearchField } from '@/ui';

const ROWS_AT_A_TIME = 50;

interface ReportListProps<Item> {
  label: string;
  items: Item[];
  keyOf(item: Item): string;
  columns: DataColumn<Item>[];
  row(item: Item): RowContent;
  /** What a search looks in. Without it there is no search. */
  wordsOf?(item: Item): (string | null)[];
  /** Beside the search. */
  filter?: ReactNode;
  /** The rows that the server summed instead of sending. */
  rest?: { rows: number; total: string };
  empty?: ReactElement;
}

/** A report's rows, inside a screen that scrolls. */
export function ReportList<Item>({ items, wordsOf, filter, rest, empty, ...list }: ReportListProps<Item>) {
  const [t, common, terms] = [useText(reportsText), useText(commonText), useText(termsText)];
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const sought = searchTerms(search);
  const matches = wordsOf ? items.filter((item) => matchesTerms(searchKey(...wordsOf(item)), sought)) : items;
  return (
    <>
      {wordsOf && (
        <FormRow>
          <SearchField value={search} onChange={setSearch} />
          {filter}
        </FormRow>
      )}
      <DataList
        {...list}
        scroll={false}
        items={matches.slice(0, shown)}
        empty={
          items.length > 0 ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            (empty ?? <EmptyState icon="chart-bar" title={t.empty} message={t.emptyHelp} />)
          )
        }
      />
      {matches.length > shown ? (
        <Button variant="text" label={t.showMore} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      ) : (
        rest && rest.rows > 0 && <Notice tone="info" message={t.rest(rest.rows, formatMoney(rest.total))} />
      )}
    </>
  );
}
