import {
  commands,
  creditObstacle,
  type Document,
  dayOf,
  defaultRefund,
  formatDay,
  formatDocumentNumber,
  formatMoney,
  queries,
  Refused,
} from '@pos/core';
import { Unreachable } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pending, useCall, useCan, useIsOnline, useQuery, useSaveNotice, useShop, useTask } from '@/data';
import { commonText, refusalText, termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { returnsText } from '@/i18n/returns';
import { newId } from '@/platform/ids';
import { confirm, Notice, Screen, Section, SelectInput, SwitchInput, TextInput, useLeaveGuard } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { MoneySection } from './money-section';
import { type Quantities, readReturn } from './read-return';
import { ReturnedLines } from './returned-lines';
import { ReturnsNotAllowed, useMayTakeReturns } from './returns-allowed';

function CreditNoteForm({ invoice }: { invoice: Document }) {
  const [t, names, terms, common] = [
    useText(returnsText),
    useText(documentTypesText),
    useText(termsText),
    useText(commonText),
  ];
  const [call, task, shop, isOnline] = [useCall(), useTask(), useShop(), useIsOnline()];
  const warehouses = useWarehouseOptions();
  // A cashier's return goes to the warehouse of their till.
  const choosesWarehouse = useCan('drawers.use') && warehouses.length > 1;
  // One id through every attempt, so that a lost reply cannot refund twice.
  const [id] = useState(newId);
  const [quantities, setQuantities] = useState<Quantities>({});
  const [reason, setReason] = useState('');
  const [restock, setRestock] = useState(true);
  const [warehouseId, setWarehouseId] = useState(
    (warehouses.find(({ value }) => value === invoice.warehouseId) ?? warehouses[0])?.value,
  );
  const [refund, setRefund] = useState(defaultRefund(invoice));
  const [shiftId, setShiftId] = useState<string | null>(null);
  const [progress, setProgress] = useState<'typing' | 'checked' | 'unanswered' | 'issued'>('typing');

  const landed = useQuery(queries.getDocument, progress === 'unanswered' ? { id } : null).data;
  const isIssued = progress === 'issued' || landed !== undefined;
  const { allowLeaving } = useLeaveGuard(reason !== '' || Object.values(quantities).some(Boolean));
  // biome-ignore lint/correctness/useExhaustiveDependencies: it leaves once
  useEffect(() => {
    if (!isIssued) return;
    allowLeaving();
    router.replace(`/documents/${id}?issued=1`);
  }, [isIssued, id]);

  const read = readReturn(invoice, quantities, dayOf(shop.now()));
  const { lines, priced } = read;
  const number = formatDocumentNumber(invoice.number ?? 0, invoice.type);
  const paysCash = refund === 'cash' && priced.total > priced.debtLowered;
  const obstacle = creditObstacle(invoice);
  const [excess] = read.errors.values();
  const lack = excess ?? (lines.length === 0 ? t.needsLines : paysCash && !shiftId ? t.needsDrawer : undefined);

  async function issue(): Promise<void> {
    if (progress === 'typing') setProgress('checked');
    if (lack) return;
    const message = t.question(formatMoney(priced.total), number);
    if (!(await confirm({ title: t.issue, message, confirmLabel: common.confirm }))) return;
    try {
      await call(commands.issueCreditNote, {
        ...{ id, invoiceId: invoice.id, lines, reason, restock, refund },
        warehouseId: choosesWarehouse && restock ? warehouseId : null,
        shiftId: paysCash ? shiftId : null,
      });
    } catch (error) {
      if (error instanceof Unreachable) setProgress('unanswered');
      // An earlier attempt landed, with other figures: that is the note to show.
      if (!(error instanceof Refused && error.problem.code === 'id_reused')) throw error;
    }
    setProgress('issued');
  }

  const failure = useSaveNotice(task.error && progress === 'unanswered' ? `${task.error} ${t.unanswered}` : task.error);
  const isSettled = task.isRunning || isIssued;
  return (
    <Screen
      title={names.types.credit_note}
      subtitle={[number, invoice.buyer?.name ?? terms.anonymous, formatDay(dayOf(invoice.issuedAt))].join(' · ')}
      back="/"
      width="form"
      footer={failure ?? (progress === 'checked' && !isSettled && lack && <Notice tone="warning" message={lack} />)}
      primaryAction={{
        label: t.issue,
        loading: isSettled,
        disabled: !isOnline || obstacle !== null,
        onPress: () => task.run(issue),
      }}
    >
      {obstacle && !isSettled && <Notice tone="warning" message={refusalText(obstacle)} />}
      {priced.late && <Notice tone="warning" message={t.late} />}
      <ReturnedLines invoice={invoice} quantities={quantities} read={read} onChange={setQuantities} />
      <MoneySection
        {...{ priced, refund, shiftId }}
        mayKeep={invoice.customerId !== null}
        onRefund={setRefund}
        onShift={setShiftId}
      />
      <Section>
        <TextInput label={t.reason} maxLength={90} value={reason} onChange={setReason} />
        {invoice.lines.some(({ productId }) => productId) && (
          <SwitchInput label={t.restock} helper={t.restockHelp} value={restock} onChange={setRestock} />
        )}
        {choosesWarehouse && restock && (
          <SelectInput label={names.warehouse} options={warehouses} value={warehouseId} onChange={setWarehouseId} />
        )}
      </Section>
    </Screen>
  );
}

export function CreditNoteScreen() {
  const { types } = useText(documentTypesText);
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAllowed = useMayTakeReturns();
  const { data, error, mutate } = useQuery(queries.getDocument, isAllowed ? { id } : null);
  if (!isAllowed) return <ReturnsNotAllowed />;
  if (data) return <CreditNoteForm key={id} invoice={data} />;
  return (
    <Screen title={types.credit_note} back="/">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
