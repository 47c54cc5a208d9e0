import {
  AGES,
  BALANCE_FILTERS,
  type BalanceFilter,
  formatMoney,
  formatTaxId,
  groupThousands,
  type PartyBalance,
  type PartyKind,
  queries,
  toCents,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Pending, usePagedQuery, useQuery, useSearch } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Amount, DataList, EmptyState, Row, SearchField, Segmented, useIsRoomy } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { AgeAmount, AgeingSummary, Balance, OverdueChip } from './ageing-summary';

export function BalanceList({ kind }: { kind: PartyKind }) {
  const t = useText(accountsText);
  const [common, terms, isRoomy] = [useText(commonText), useText(termsText), useIsRoomy()];
  const { typed, setTyped, search } = useSearch();
  const [only, setOnly] = useState<BalanceFilter>(useLocalSearchParams().only === 'overdue' ? 'overdue' : 'open');
  const totals = useQuery(queries.getBalanceTotals, {}).data?.[kind];
  const list = usePagedQuery(queries.listBalances, { partyKind: kind, only, search });

  function empty() {
    if (list.isLoading || list.error) return <Pending error={list.error} onRetry={list.retry} />;
    if (search) return <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />;
    if (only !== 'open') return <EmptyState icon="check" title={t.noneFiltered[only]} message={t.noneFilteredHelp} />;
    return <EmptyState icon="book-open-outline" title={t.noBalances[kind]} message={t.noBalancesHelp[kind]} />;
  }
  function standing({ ageing }: PartyBalance) {
    if (toCents(ageing.overdue) > 0)
      return (
        <Amount variant="secondary" color="warning">
          {t.overdue(groupThousands(ageing.overdue))}
        </Amount>
      );
    return toCents(ageing.balance) < 0 ? t.credit : t.upToDate;
  }
  return (
    <>
      {totals && isRoomy && <AgeingSummary ageing={totals} kind={kind} />}
      {totals && !isRoomy && (
        <Row wrap justify="space-between">
          <Balance ageing={totals} kind={kind} />
          <OverdueChip ageing={totals} />
        </Row>
      )}
      <ExportButton
        endpoint={queries.exportBalances}
        title={t.tabs[kind]}
        filters={{ partyKind: kind, only, search }}
        filter={
          <Segmented
            label={t.show}
            options={BALANCE_FILTERS.map((value) => ({ value, label: t.filters[value] }))}
            value={only}
            onChange={setOnly}
          />
        }
      >
        <SearchField label={t.searchParty[kind]} maxLength={100} value={typed} onChange={setTyped} />
      </ExportButton>
      <DataList<PartyBalance>
        label={t.tabs[kind]}
        items={list.error && (search || only !== 'open') ? [] : list.items}
        keyOf={({ party }) => party.id}
        onPress={({ party }) => router.push(`/accounts/${party.id}`)}
        onEndReached={list.loadMore}
        loadingMore={list.loadingMore}
        columns={[
          { title: t.party[kind], flex: 1.6, cell: ({ party }) => party.name },
          ...[...AGES, 'credit' as const].map((age) => ({
            title: age === 'credit' ? t.credit : t.ages[age],
            numeric: true,
            cell: ({ ageing }: PartyBalance) => <AgeAmount inTable ageing={ageing} age={age} />,
          })),
          {
            title: t.balance,
            width: 125,
            numeric: true,
            cell: ({ ageing }) => <Amount variant="strong">{formatMoney(ageing.balance)}</Amount>,
          },
        ]}
        row={(item) => ({
          title: item.party.name,
          subtitle: item.party.phone ?? formatTaxId(item.party.taxId ?? ''),
          value: formatMoney(item.ageing.balance),
          trailing: standing(item),
        })}
        empty={empty()}
      />
    </>
  );
}
