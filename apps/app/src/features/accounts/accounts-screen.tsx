import { router, useLocalSearchParams } from 'expo-router';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { shellText } from '@/i18n/shell';
import { Screen, Tabs } from '@/ui';
import { BalanceList } from './balance-list';
import { PaymentList } from './payment-list';

const TABS = ['customer', 'supplier', 'payments'] as const;

export function AccountsScreen() {
  const t = useText(accountsText);
  const title = useText(shellText).places.accounts;
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? 'customer';
  return (
    <Screen
      title={title}
      back="/"
      scroll={false}
      toolbar={
        <Tabs
          label={title}
          options={TABS.map((value) => ({ value, label: t.tabs[value] }))}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      }
    >
      {tab === 'payments' ? <PaymentList /> : <BalanceList key={tab} kind={tab} />}
    </Screen>
  );
}
