import {
  type AccountEntry,
  type AccountMove,
  dayOf,
  daysOverdue,
  formatDay,
  formatMoney,
  matchesTerms,
  type PartyAccount,
  queries,
  searchKey,
  searchTerms,
  toCents,
} from '@pos/core';
import { Pending, usePagedQuery } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Button, DataList, EmptyState, Notice, StatusChip } from '@/ui';
import { entryName, useEntryLink } from './entries';

export function matching<Entry extends AccountEntry>(entries: readonly Entry[], search: string): Entry[] {
  const terms = searchTerms(search);
  return entries.filter((entry) => matchesTerms(searchKey(entryName(entry)), terms));
}

function NoMatches() {
  return <EmptyState icon="magnify" title={useText(commonText).noMatches} message={useText(termsText).searchHelp} />;
}

export function OpenList({ account, search }: { account: PartyAccount; search: string }) {
  const t = useText(accountsText);
  const [terms, linkOf] = [useText(termsText), useEntryLink()];
  const { charges, credits, chargeCount } = account;
  const today = dayOf(Date.now());
  function standing(entry: AccountEntry) {
    if (toCents(entry.open) < 0) return <StatusChip tone="success" icon="wallet-outline" label={t.credit} />;
    const days = daysOverdue(entry, today);
    if (days > 0) return <StatusChip tone="warning" icon="clock-alert-outline" label={t.late(days)} />;
    return t.dueOn(formatDay(entry.dueOn ?? entry.day));
  }
  return (
    <>
      {chargeCount > charges.length && <Notice tone="info" message={t.oldestShown(charges.length, chargeCount)} />}
      <DataList<AccountEntry>
        label={t.open}
        scroll={false}
        items={matching([...charges, ...credits], search)}
        keyOf={({ id }) => id}
        onPress={(entry) => linkOf(entry)?.()}
        columns={[
          { title: t.document, flex: 2, cell: entryName },
          { title: terms.date, width: 100, cell: ({ day }) => formatDay(day) },
          { title: terms.status, flex: 1.4, cell: standing },
          { title: terms.amount, numeric: true, cell: ({ amount }) => formatMoney(amount) },
          { title: t.pending, numeric: true, cell: ({ open }) => formatMoney(open) },
        ]}
        row={(entry) => ({
          title: entryName(entry),
          subtitle: formatDay(entry.day),
          value: formatMoney(entry.open),
          trailing: standing(entry),
        })}
        empty={search ? <NoMatches /> : <EmptyState icon="check" title={t.nothingOpen} message={t.nothingOpenHelp} />}
      />
    </>
  );
}

export function HistoryList({ partyId, search }: { partyId: string; search: string }) {
  const t = useText(accountsText);
  const [terms, linkOf] = [useText(termsText), useEntryLink()];
  const list = usePagedQuery(queries.listAccountMoves, { id: partyId, search });
  const side = (sign: number) => (move: AccountMove) =>
    toCents(move.amount) * sign > 0 && formatMoney(toCents(move.amount) * sign);
  const nothing = search ? <NoMatches /> : <EmptyState icon="history" title={t.noHistory} message={t.noHistoryHelp} />;
  return (
    <>
      <DataList<AccountMove>
        label={t.history}
        scroll={false}
        items={list.error && search ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={(move) => linkOf(move)?.()}
        columns={[
          { title: t.document, flex: 2, cell: entryName },
          { title: terms.date, width: 100, cell: ({ day }) => formatDay(day) },
          { title: t.charge, numeric: true, cell: side(1) },
          { title: t.settled, numeric: true, cell: side(-1) },
          { title: t.balance, numeric: true, cell: ({ balanceAfter }) => formatMoney(balanceAfter) },
        ]}
        row={(move) => ({
          title: entryName(move),
          subtitle: formatDay(move.day),
          value: formatMoney(move.amount),
          trailing: t.balanceAfter(formatMoney(move.balanceAfter)),
        })}
        empty={list.isLoading || list.error ? <Pending error={list.error} onRetry={list.retry} /> : nothing}
      />
      {list.hasMore && (
        <Button variant="secondary" label={t.older} loading={list.loadingMore} onPress={list.loadMore} />
      )}
    </>
  );
}
