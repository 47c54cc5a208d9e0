import { formatDay, formatMoney, queries } from '@pos/core';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Pending, useCan, usePagedQuery, useQuery } from '@/data';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Button, Column, Divider, ListRow, Row, Section, spacing } from '@/ui';
import { Balance, OverdueChip } from './ageing-summary';
import { entryName, useEntryLink } from './entries';

const LATEST = 5;

/** For a customer's or supplier's own screen: the balance, the latest moves and the way to the rest. */
export function AccountSection({ partyId }: { partyId: string }) {
  const t = useText(accountsText);
  const [collects, linkOf] = [useCan('debts.collect'), useEntryLink()];
  const { data: account, error, mutate } = useQuery(queries.getAccount, { id: partyId });
  const moves = usePagedQuery(queries.listAccountMoves, { id: partyId }).items.slice(0, LATEST);
  const go = (path: string) => (): void => router.push(`/accounts/${partyId}${path}`);
  return (
    <Section title={t.account} padded={false} action={<Button variant="text" label={t.openAccount} onPress={go('')} />}>
      {account ? (
        <Column gap="md" style={styles.body}>
          <Row wrap justify="space-between">
            <Balance ageing={account.ageing} kind={account.party.kind} />
            <OverdueChip ageing={account.ageing} />
          </Row>
          <Row wrap>
            {collects && (
              <Button
                variant="secondary"
                icon="cash-plus"
                label={t.pay[account.party.kind]}
                style={styles.grow}
                onPress={go('/pay')}
              />
            )}
            <Button
              variant="secondary"
              icon="file-document-outline"
              label={t.statement}
              style={styles.grow}
              onPress={go('/statement')}
            />
          </Row>
        </Column>
      ) : (
        <Pending error={error} onRetry={mutate} />
      )}
      {moves.length > 0 && <Divider />}
      {moves.map((move) => (
        <ListRow
          key={move.id}
          title={entryName(move)}
          subtitle={formatDay(move.day)}
          value={formatMoney(move.amount)}
          trailing={t.balanceAfter(formatMoney(move.balanceAfter))}
          onPress={linkOf(move)}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ body: { padding: spacing.lg }, grow: { flexGrow: 1 } });
