import { formatDay, formatMoney, type PartyPaymentSummary, queries } from '@pos/core';
import { router } from 'expo-router';
import { Pending, usePagedQuery, useSearch } from '@/data';
import { commonText, termsText, textOf, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { paymentsText } from '@/i18n/payments';
import { DataList, EmptyState, SearchField, StatusChip } from '@/ui';
import { ExportButton } from '../spreadsheets';

export const paymentKindName = ({ kind, party }: PartyPaymentSummary): string =>
  textOf(paymentsText).kinds[kind === 'payment' ? party.kind : kind];

export function PaymentList() {
  const t = useText(paymentsText);
  const [common, terms, { tabs }] = [useText(commonText), useText(termsText), useText(accountsText)];
  const { typed, setTyped, search } = useSearch();
  const list = usePagedQuery(queries.listPayments, { search });
  const kindOf = (payment: PartyPaymentSummary) =>
    payment.reversedBy ? <StatusChip tone="error" icon="cancel" label={t.reversed} /> : paymentKindName(payment);
  const nothing = search ? (
    <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
  ) : (
    <EmptyState icon="cash-multiple" title={t.none} message={t.noneHelp} />
  );
  return (
    <>
      <ExportButton endpoint={queries.exportPayments} title={tabs.payments} filters={{ search }}>
        <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
      </ExportButton>
      <DataList<PartyPaymentSummary>
        label={tabs.payments}
        items={list.error && search ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/accounts/payments/${id}`)}
        onEndReached={list.loadMore}
        loadingMore={list.loadingMore}
        columns={[
          { title: t.number, width: 90, cell: ({ number }) => number },
          { title: terms.date, width: 90, cell: ({ day }) => formatDay(day) },
          { title: t.name, flex: 2.2, cell: ({ party }) => party.name },
          { title: t.kind, cell: kindOf },
          { title: t.method, cell: ({ method }) => terms.methods[method] },
          { title: t.withheld, numeric: true, cell: ({ withheld }) => withheld !== '0.00' && formatMoney(withheld) },
          { title: terms.amount, numeric: true, cell: ({ amount }) => formatMoney(amount) },
        ]}
        row={(payment) => ({
          title: payment.party.name,
          subtitle: `${payment.number} · ${formatDay(payment.day)}`,
          value: formatMoney(payment.amount),
          trailing: kindOf(payment),
        })}
        empty={list.isLoading || list.error ? <Pending error={list.error} onRetry={list.retry} /> : nothing}
      />
    </>
  );
}
