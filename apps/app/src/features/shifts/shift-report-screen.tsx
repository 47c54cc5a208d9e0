import {
  COUNTED_METHODS,
  DRAWER_MOVE_KINDS,
  expectedInShift,
  formatDateTime,
  formatMoney,
  reconcileShift,
  type Shift,
  type ShiftEventKind,
  toCents,
} from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useCan, useShopState, useWorkplace } from '@/data';
import { termsText, useText } from '@/i18n';
import { shiftsText } from '@/i18n/shifts';
import { Button, Screen, Section, SummaryRow, Text } from '@/ui';
import { ShiftEvents } from './shift-events';
import { ShiftPrinting } from './shift-printing';
import { differenceColor, Verdict } from './verdict';
import { WithShift } from './with-shift';

function Report({ shift }: { shift: Shift }) {
  const t = useText(shiftsText);
  const terms = useText(termsText);
  const registerName = useShopState(({ registers }) => registers.get(shift.registerId)?.name);
  const [mayCloseAny, { session }] = [useCan('shifts.closeAny'), useWorkplace()];
  const { closed } = useLocalSearchParams();
  const { totals, counted } = shift;
  const expected = expectedInShift(shift);
  const reconciled = counted && reconcileShift(shift, counted);
  const mayClose = shift.status === 'open' && (mayCloseAny || shift.cashierId === session.user.id);

  const eventRow = (kind: ShiftEventKind, sign = 1) => {
    const { count, amount } = totals.events[kind];
    return <SummaryRow label={t.withCount(t.eventTotals[kind], count)} value={formatMoney(sign * toCents(amount))} />;
  };
  const cashRows = (
    <>
      <SummaryRow label={t.openingCash} value={formatMoney(shift.openingCash)} />
      <SummaryRow label={t.cashReceived} value={formatMoney(totals.cash)} />
      <SummaryRow
        label={t.changeGiven}
        detail={toCents(totals.rounding) ? t.ofWhichRounding(formatMoney(totals.rounding)) : undefined}
        value={formatMoney(-toCents(totals.change))}
      />
      {totals.events.cashIn.count > 0 && eventRow('cashIn')}
      {totals.events.cashOut.count > 0 && eventRow('cashOut', -1)}
    </>
  );
  return (
    <Screen
      title={t.report}
      subtitle={`${shift.cashierName} · ${registerName}`}
      // Behind a shift that was just closed is a till that would ask to open another.
      back={closed ? () => router.dismissTo('/') : '/'}
      width="form"
      primaryAction={mayClose ? { label: t.close, onPress: () => router.push(`/shifts/${shift.id}/close`) } : undefined}
    >
      <Section gap="xs">
        <Verdict shift={shift} />
        <SummaryRow label={t.opened} value={formatDateTime(shift.openedAt)} />
        {shift.closedAt && (
          <SummaryRow
            label={t.closed}
            detail={shift.closedByName ? t.closedBy(shift.closedByName) : undefined}
            value={formatDateTime(shift.closedAt)}
          />
        )}
        {shift.note && <Text>{shift.note}</Text>}
        {reconciled && (
          <SummaryRow
            emphasis="total"
            label={t.difference}
            color={differenceColor(reconciled.difference)}
            value={formatMoney(reconciled.difference)}
          />
        )}
      </Section>
      <ShiftPrinting shift={shift} />
      {COUNTED_METHODS.map((method) => {
        const row = reconciled?.methods.find((other) => other.method === method);
        if (method !== 'cash' && expected[method] === 0 && !row?.counted) return null;
        return (
          <Section key={method} title={terms.methods[method]} gap="xs">
            {method === 'cash' && cashRows}
            {DRAWER_MOVE_KINDS.map((kind) => {
              const cents = toCents(totals.moves[kind][method]) * (kind === 'collection' ? 1 : -1);
              return cents !== 0 && <SummaryRow key={kind} label={t.eventTotals[kind]} value={formatMoney(cents)} />;
            })}
            <SummaryRow emphasis="strong" label={t.expected} value={formatMoney(expected[method])} />
            {row && <SummaryRow emphasis="strong" label={t.counted} value={formatMoney(row.counted)} />}
            {row && (
              <SummaryRow
                emphasis="strong"
                label={t.difference}
                color={differenceColor(row.difference)}
                value={formatMoney(row.difference)}
              />
            )}
          </Section>
        );
      })}
      <Section
        title={t.activity}
        gap="xs"
        action={
          <Button variant="text" label={t.viewSales} onPress={() => router.push(`/documents?shift=${shift.id}`)} />
        }
      >
        <SummaryRow
          emphasis="strong"
          label={t.withCount(t.sales, totals.salesCount)}
          value={formatMoney(totals.sales)}
        />
        <SummaryRow label={t.creditSales} value={formatMoney(totals.credit)} />
        {toCents(totals.storeCredit) > 0 && (
          <SummaryRow label={terms.methods.storeCredit} value={formatMoney(totals.storeCredit)} />
        )}
        {toCents(totals.tips) > 0 && <SummaryRow label={terms.tip} value={formatMoney(totals.tips)} />}
        <SummaryRow label={t.discounts} value={formatMoney(totals.discounts)} />
        {eventRow('removedLine')}
        {eventRow('abandonedTicket')}
      </Section>
      <ShiftEvents shiftId={shift.id} />
    </Screen>
  );
}

export function ShiftReportScreen() {
  return <WithShift title={useText(shiftsText).report}>{(shift) => <Report shift={shift} />}</WithShift>;
}
