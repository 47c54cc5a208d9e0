import { COUNTED_METHODS, EXPENSE_CODES, formatDateTime, formatDay, formatTaxId, type InboxItem } from '@pos/core';
import { router } from 'expo-router';
import type { ApiForm } from '@/data';
import { DrawerSelect, useWarehouseOptions } from '@/features/pickers';
import { termsText, useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { purchasesText } from '@/i18n/purchases';
import { Notice, Section, SelectField, SelectInput, SummaryRow, SwitchField } from '@/ui';
import { StateChip } from './state-chip';
import type { RecordingValues } from './use-recording';

/** Where it stands, when that is anything but ready to record. */
export function Standing({ item }: { item: InboxItem }) {
  const t = useText(inboxText);
  const { standing, obstacle, purchaseId, originalId } = item;
  const link = (id: string) => ({ label: t.openPurchase, onPress: () => router.push(`/purchases/${id}`) });
  if (purchaseId) return <Notice tone="success" message={t.recorded} action={link(purchaseId)} />;
  if (standing !== 'valid') {
    const tone = standing === 'pending' ? 'info' : standing === 'not_found' ? 'warning' : 'error';
    return <Notice tone={tone} message={t.standings[standing]} />;
  }
  if (obstacle) {
    return <Notice tone="warning" message={t.obstacles[obstacle]} action={originalId ? link(originalId) : undefined} />;
  }
  return item.hasRival && <Notice tone="warning" message={t.rival} />;
}

export function Facts({ item }: { item: InboxItem }) {
  const [t, names, terms] = [useText(inboxText), useText(purchasesText), useText(termsText)];
  const { dueOn, reference } = item.ecf;
  const facts = [
    [t.issuerTaxId, formatTaxId(item.issuerTaxId)],
    [terms.date, formatDay(item.issuedOn)],
    [names.dueOn, dueOn && formatDay(dueOn)],
    [names.modifies, reference?.ncf],
    [t.reason, item.refusalReason ?? reference?.reason],
    [t.securityCode, item.securityCode],
    [t.signer, item.signerName],
    [t.receivedAt, formatDateTime(item.receivedAt)],
  ] as const;
  return (
    <Section
      title={item.issuerName}
      description={item.supplierId || item.obstacle ? undefined : t.newSupplier}
      action={<StateChip item={item} />}
      gap="sm"
    >
      {facts.map(([label, value]) => (value ? <SummaryRow key={label} label={label} value={value} /> : null))}
    </Section>
  );
}

export function Choices({
  item,
  recording: { form, control },
}: {
  item: InboxItem;
  recording: ApiForm<RecordingValues>;
}) {
  const [t, names, terms] = [useText(inboxText), useText(purchasesText), useText(termsText)];
  const warehouses = useWarehouseOptions();
  const [method, shiftId, warehouseId] = form.watch(['method', 'shiftId', 'warehouseId']);
  if (item.ecfType === 'E34') {
    return (
      <Section title={t.recording}>
        <SwitchField control={control} name="returnsStock" label={t.returnsStock} helper={t.returnsStockHelp} />
      </Section>
    );
  }
  const codes = EXPENSE_CODES.map((value) => ({ value, label: `${value} · ${names.expenseCodes[value]}` }));
  const methods = COUNTED_METHODS.map((value) => ({ value, label: terms.methods[value] }));
  return (
    <Section title={t.recording}>
      <SelectField control={control} name="expenseCode" label={names.expenseCode} options={codes} />
      <SelectField
        control={control}
        name="method"
        label={t.payment}
        options={[{ value: 'owed', label: t.owed }, ...methods]}
      />
      {method === 'cash' && <DrawerSelect value={shiftId} onChange={(id) => form.setValue('shiftId', id)} />}
      {warehouses.length > 1 && (
        <SelectInput
          label={names.warehouse}
          options={warehouses}
          value={warehouseId || (warehouses[0]?.value ?? '')}
          onChange={(id) => form.setValue('warehouseId', id, { shouldDirty: true })}
        />
      )}
    </Section>
  );
}
