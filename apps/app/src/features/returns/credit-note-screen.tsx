import { commands, creditObstacle, type Document, dayOf, defaultRefund, formatMoney } from '@pos/core';
import { useState } from 'react';
import { useCall, useCan, useIsOnline, useSaveNotice, useShop, useTask } from '@/data';
import { commonText, refusalText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { returnsText } from '@/i18n/returns';
import { confirm, Notice, Screen, Section, SelectInput, SwitchInput, TextInput } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { MoneySection } from './money-section';
import { type Quantities, readReturn } from './read-return';
import { ReturnedLines } from './returned-lines';
import { ReturnsNotAllowed, useMayTakeReturns } from './returns-allowed';
import { useNoteIssuing } from './use-note-issuing';
import { aboutInvoice, invoiceNumber, WithInvoice } from './with-invoice';

function CreditNoteForm({ invoice }: { invoice: Document }) {
  const [t, names, common] = [useText(returnsText), useText(documentTypesText), useText(commonText)];
  const [call, task, shop, isOnline] = [useCall(), useTask(), useShop(), useIsOnline()];
  const warehouses = useWarehouseOptions();
  // A cashier's return goes to the warehouse of their till.
  const choosesWarehouse = useCan('drawers.use') && warehouses.length > 1;
  const [quantities, setQuantities] = useState<Quantities>({});
  const [reason, setReason] = useState('');
  const [restock, setRestock] = useState(true);
  const [warehouseId, setWarehouseId] = useState(
    (warehouses.find(({ value }) => value === invoice.warehouseId) ?? warehouses[0])?.value,
  );
  const [refund, setRefund] = useState(defaultRefund(invoice));
  const [shiftId, setShiftId] = useState<string | null>(null);
  const [isChecked, setIsChecked] = useState(false);
  const { id, isUnanswered, isIssued, send } = useNoteIssuing(reason !== '' || Object.values(quantities).some(Boolean));

  const read = readReturn(invoice, quantities, dayOf(shop.now()));
  const { lines, priced } = read;
  const paysCash = refund === 'cash' && priced.total > priced.debtLowered;
  const obstacle = creditObstacle(invoice);
  const [excess] = read.errors.values();
  const lack = excess ?? (lines.length === 0 ? t.needsLines : paysCash && !shiftId ? t.needsDrawer : undefined);

  async function issue(): Promise<void> {
    setIsChecked(true);
    if (lack) return;
    const message = t.question(formatMoney(priced.total), invoiceNumber(invoice));
    if (!(await confirm({ title: t.issue, message, confirmLabel: common.confirm }))) return;
    await send(() =>
      call(commands.issueCreditNote, {
        ...{ id, invoiceId: invoice.id, lines, reason, restock, refund },
        warehouseId: choosesWarehouse && restock ? warehouseId : null,
        shiftId: paysCash ? shiftId : null,
      }),
    );
  }

  const failure = useSaveNotice(task.error && isUnanswered ? `${task.error} ${t.unanswered}` : task.error);
  const isSettled = task.isRunning || isIssued;
  return (
    <Screen
      title={names.types.credit_note}
      subtitle={aboutInvoice(invoice)}
      back="/"
      width="form"
      footer={failure ?? (isChecked && !isSettled && lack && <Notice tone="warning" message={lack} />)}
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
  return useMayTakeReturns() ? <WithInvoice title={types.credit_note} Form={CreditNoteForm} /> : <ReturnsNotAllowed />;
}
