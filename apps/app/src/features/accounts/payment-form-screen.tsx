import { formatMoney, type PartyAccount, queries, toCents } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Pending, useCan, useIsOnline, useQuery } from '@/data';
import { termsText, useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { paymentsText } from '@/i18n/payments';
import {
  Button,
  Column,
  EmptyState,
  Notice,
  Row,
  Screen,
  Section,
  Segmented,
  SummaryRow,
  spacing,
  Text,
  TextField,
  TextInput,
  useIsWide,
} from '@/ui';
import { ChargePicker } from './charge-picker';
import { MethodFields } from './method-fields';
import { moneyOf, typedCents } from './typed-parts';
import { usePaymentForm } from './use-payment-form';

const MODES = ['oldest', 'chosen', 'advance'] as const;

function ChangeDue({ cents }: { cents: number }) {
  const t = useText(paymentsText);
  const terms = useText(termsText);
  const [handed, setHanded] = useState('');
  const change = typedCents(handed) - cents;
  return (
    <>
      <TextInput kind="amount" label={t.handedOver} helper={t.handedOverHelp} value={handed} onChange={setHanded} />
      {cents > 0 && change > 0 && (
        <SummaryRow emphasis="strong" color="success" label={terms.change} value={formatMoney(change)} />
      )}
    </>
  );
}

function PaymentForm({ account, atTill, entryId }: { account: PartyAccount; atTill: boolean; entryId?: string }) {
  const t = useText(paymentsText);
  const [accounts, terms] = [useText(accountsText), useText(termsText)];
  const [isWide, isOnline, manages] = [useIsWide(), useIsOnline(), useCan('accounts.manage')];
  const { party, ageing, charges } = account;
  const { form, control, submit, saving, error, values, day, plan, centsToShare, setParts } = usePaymentForm(
    account,
    atTill,
    entryId,
  );
  const { mode } = values;
  const [cents, balance, overdue] = [typedCents(values.amount), toCents(ageing.balance), toCents(ageing.overdue)];
  const fill = (label: string, amount: string) => (
    <Button
      variant="secondary"
      label={label}
      style={styles.shortcut}
      onPress={() => form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true })}
    />
  );
  const notice = error ? <Notice tone="error" message={error} /> : !isOnline && <NeedsServer />;
  return (
    <Screen
      title={accounts.pay[party.kind]}
      subtitle={party.name}
      back={atTill ? '/till' : `/accounts/${party.id}`}
      footer={
        isWide ? (
          notice
        ) : (
          <>
            {notice}
            <SummaryRow emphasis="strong" label={terms.methods[values.method]} value={formatMoney(cents)} />
          </>
        )
      }
      primaryAction={{
        label: t.confirm[party.kind],
        icon: 'check',
        loading: saving,
        disabled: !isOnline,
        onPress: submit,
      }}
    >
      <Column style={isWide && styles.sideBySide}>
        <Section style={isWide && styles.money}>
          <TextField
            control={control}
            name="amount"
            kind="amount"
            size="large"
            autoFocus={isWide}
            label={t.amount[party.kind]}
            onSubmitEditing={submit}
          />
          {mode === 'oldest' && balance > 0 && (
            <Row wrap>
              {fill(t.everything(formatMoney(balance)), ageing.balance)}
              {overdue > 0 && overdue < balance && fill(t.overdue(formatMoney(overdue)), ageing.overdue)}
            </Row>
          )}
          <FormProvider {...form}>
            <MethodFields atTill={atTill} forCash={party.kind === 'customer' && <ChangeDue cents={cents} />} />
          </FormProvider>
        </Section>
        <Column style={isWide && styles.documents}>
          <Section title={t.documents} padded={false}>
            {charges.length === 0 ? (
              <EmptyState icon="check" title={accounts.nothingOpen} message={accounts.nothingOpenHelp} />
            ) : (
              <Column gap="sm" style={styles.modes}>
                <Segmented
                  label={t.applyTo}
                  options={MODES.map((value) => ({ value, label: t.modes[value] }))}
                  value={mode}
                  onChange={(next) => form.setValue('mode', next)}
                />
                {mode === 'oldest' && manages && <Text variant="secondary">{t.chooseToWithhold}</Text>}
                {mode === 'advance' && <Text variant="secondary">{t.advanceHelp}</Text>}
              </Column>
            )}
            {mode !== 'advance' && (
              <ChargePicker
                charges={charges}
                plan={plan}
                parts={mode === 'chosen' ? values.parts : null}
                onChange={setParts}
                cents={centsToShare}
                withholding={manages ? { day, partyKind: party.kind } : undefined}
              />
            )}
          </Section>
          <Section gap="xs">
            <SummaryRow label={t.balanceNow} value={formatMoney(balance)} />
            <SummaryRow label={t.applied} value={formatMoney(moneyOf(plan.parts))} />
            {plan.withheld > 0 && <SummaryRow label={t.withheld} value={formatMoney(plan.withheld)} />}
            {plan.advance > 0 && <SummaryRow color="success" label={t.advance} value={formatMoney(plan.advance)} />}
            {plan.advance < 0 && <SummaryRow color="error" label={t.excess} value={formatMoney(-plan.advance)} />}
            <SummaryRow emphasis="total" label={t.balanceAfter} value={formatMoney(balance - cents - plan.withheld)} />
          </Section>
        </Column>
      </Column>
    </Screen>
  );
}

function NeedsServer() {
  return <Notice tone="warning" icon="cloud-off-outline" message={useText(paymentsText).needsServer} />;
}

export function PaymentFormScreen() {
  const t = useText(accountsText);
  const { id, entry, till } = useLocalSearchParams<{ id: string; entry?: string; till?: string }>();
  const atTill = !useCan('accounts.manage') || Boolean(till);
  const isOnline = useIsOnline();
  const { data, error, mutate } = useQuery(queries.getAccount, { id });
  if (data) return <PaymentForm key={id} account={data} atTill={atTill} entryId={entry} />;
  return (
    <Screen title={t.account} back={atTill ? '/till' : '/accounts'}>
      {isOnline ? <Pending error={error} onRetry={mutate} /> : <NeedsServer />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1 },
  documents: { flex: 3 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  money: { flex: 2, minWidth: 340 },
  modes: { padding: spacing.lg },
});
