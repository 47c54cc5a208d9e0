import {
  type Allocation,
  asMetByCredit,
  commands,
  dayOf,
  formatMoney,
  type PartyAccount,
  planPayment,
  toCents,
} from '@pos/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCall, useSaveNotice, useTask } from '@/data';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { paymentsText } from '@/i18n/payments';
import { newId } from '@/platform/ids';
import { FormSheet, Segmented, SummaryRow, spacing, toast } from '@/ui';
import { ChargePicker } from './charge-picker';
import { moneyOf, readable } from './typed-parts';

const MODES = ['oldest', 'chosen'] as const;

export function ApplyCreditSheet({ account, onClose }: { account: PartyAccount; onClose(): void }) {
  const t = useText(accountsText);
  const payments = useText(paymentsText);
  const [call, task] = [useCall(), useTask()];
  const { party, ageing } = account;
  const charges = asMetByCredit(account.charges);
  const [id] = useState(newId);
  const [parts, setParts] = useState<Allocation[] | null>(null);
  const allocations = parts?.map(readable);
  const plan = planPayment(
    { amount: ageing.credit, allocations, day: dayOf(Date.now()), partyKind: party.kind },
    charges,
  );

  async function apply(): Promise<void> {
    const { applied } = await call(commands.applyCredit, {
      id,
      partyId: party.id,
      allocations: allocations?.map(({ entryId, amount }) => ({ entryId, amount })),
    });
    toast(t.applied(formatMoney(applied)));
    onClose();
  }
  const isOver = plan.advance < 0;
  return (
    <FormSheet
      visible
      padded={false}
      isDirty={Boolean(parts?.length)}
      title={t.applyTitle}
      onClose={onClose}
      footer={
        <>
          <SummaryRow emphasis="strong" label={payments.applied} value={formatMoney(moneyOf(plan.parts))} />
          <SummaryRow
            color={isOver ? 'error' : undefined}
            label={isOver ? payments.excess : t.creditLeft}
            value={formatMoney(Math.abs(plan.advance))}
          />
          {useSaveNotice(task.error)}
        </>
      }
      primaryAction={{
        label: t.applyAction,
        disabled: plan.parts.length === 0 || plan.errors.length > 0,
        loading: task.isRunning,
        onPress: () => task.run(apply),
      }}
    >
      <View style={styles.modes}>
        <Segmented
          label={payments.applyTo}
          options={MODES.map((value) => ({ value, label: payments.modes[value] }))}
          value={parts ? 'chosen' : 'oldest'}
          onChange={(mode) => setParts(mode === 'chosen' ? (parts ?? []) : null)}
        />
      </View>
      <ChargePicker charges={charges} plan={plan} parts={parts} onChange={setParts} cents={toCents(ageing.credit)} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ modes: { padding: spacing.lg } });
