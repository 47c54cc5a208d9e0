import { formatMoney, formatTaxId, type PartyAccount, queries, toCents } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pending, useCan, useQuery, useSearch } from '@/data';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Button, Divider, Row, Screen, SearchField, Tabs, Text, ToolButton } from '@/ui';
import { ExportButton } from '../spreadsheets';
import { HistoryList, OpenList } from './account-lists';
import { AgeingSummary } from './ageing-summary';
import { ApplyCreditSheet } from './apply-credit-sheet';
import { RefundSheet } from './refund-sheet';

const TABS = ['open', 'history'] as const;

function CreditActions({ account }: { account: PartyAccount }) {
  const t = useText(accountsText);
  const [sheet, setSheet] = useState<'apply' | 'refund' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      {toCents(account.ageing.credit) > 0 && (
        <>
          <Divider />
          <Row wrap justify="space-between">
            <Text variant="strong" color="success">
              {t.hasCredit(formatMoney(account.ageing.credit))}
            </Text>
            <Row wrap style={styles.shrink}>
              {account.charges.length > 0 && (
                <Button variant="secondary" label={t.apply} onPress={() => setSheet('apply')} />
              )}
              <Button variant="secondary" label={t.refund[account.party.kind]} onPress={() => setSheet('refund')} />
            </Row>
          </Row>
        </>
      )}
      {sheet === 'apply' && <ApplyCreditSheet account={account} onClose={close} />}
      {sheet === 'refund' && <RefundSheet account={account} onClose={close} />}
    </>
  );
}

function Account({ account }: { account: PartyAccount }) {
  const t = useText(accountsText);
  const { party, ageing } = account;
  const [manages, collects] = [useCan('accounts.manage'), useCan('debts.collect')];
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const { typed, setTyped, search } = useSearch();
  const statement = {
    icon: 'file-document-outline',
    label: t.statement,
    onPress: () => router.push(`/accounts/${party.id}/statement`),
  } as const;
  const pay = () => router.push(`/accounts/${party.id}/pay`);
  return (
    <Screen
      title={party.name}
      subtitle={[t.party[party.kind], party.taxId && formatTaxId(party.taxId), party.phone].filter(Boolean).join(' · ')}
      back={manages ? `/accounts?tab=${party.kind}` : '/'}
      actions={<ToolButton {...statement} />}
      primaryAction={collects ? { label: t.pay[party.kind], icon: 'cash-plus', onPress: pay } : undefined}
    >
      <AgeingSummary ageing={ageing} kind={party.kind}>
        {manages && <CreditActions account={account} />}
      </AgeingSummary>
      <Tabs
        label={t.account}
        options={TABS.map((value) => ({ value, label: t[value] }))}
        value={tab}
        onChange={setTab}
      />
      <ExportButton endpoint={queries.exportAccountMoves} title={party.name} filters={{ id: party.id, search }}>
        <SearchField label={t.searchNumber} maxLength={100} value={typed} onChange={setTyped} />
      </ExportButton>
      {tab === 'open' ? (
        <OpenList account={account} search={typed} />
      ) : (
        <HistoryList partyId={party.id} search={search} />
      )}
    </Screen>
  );
}

export function AccountScreen() {
  const t = useText(accountsText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, mutate } = useQuery(queries.getAccount, { id });
  if (data) return <Account key={id} account={data} />;
  return (
    <Screen title={t.account} back="/">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
