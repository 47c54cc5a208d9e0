import {
  type ComposedType,
  commands,
  creditObstacle,
  type Document,
  type DocumentSummary,
  isComposed,
  isDeletable,
  isEditable,
  isUpgradable,
  isVoidable,
  MAX_SOURCES,
  nextTypesOf,
  noteObstacle,
  queries,
} from '@pos/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useCall, useCan, useTask } from '@/data';
import { commonText, useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { documentDetailText } from '@/i18n/document-detail';
import { type Action, confirm, goBack, ListRow, Notice, Section, toast } from '@/ui';
import { useMayTakeReturns } from '../returns';
import { BillTogetherSheet } from './bill-together-sheet';
import { numberOf, TYPE_ICONS } from './document-status';

interface DocumentActions {
  /** The usual next step. */
  main: Action | undefined;
  others: Action[];
  /** A failure to show, and any sheet that an action has opened. */
  outcome: ReactNode;
}

/** As many as one invoice can take. */
async function unbilledDeliveries(
  call: ReturnType<typeof useCall>,
  customerId: string,
  found: DocumentSummary[] = [],
  after: string | null = null,
): Promise<DocumentSummary[]> {
  const { items, next } = await call(queries.listDocuments, {
    type: 'delivery',
    status: 'confirmed',
    customerId,
    after,
  });
  const all = [...found, ...items];
  return next && all.length < MAX_SOURCES ? unbilledDeliveries(call, customerId, all, next) : all;
}

export function useDocumentActions(document: Document): DocumentActions {
  const [t, common] = [useText(documentDetailText), useText(commonText)];
  const [call, task] = [useCall(), useTask()];
  const [composes, browses] = [useCan('invoices.compose'), useCan('documents.browse')];
  const [takesReturns, debits, upgrades] = [useMayTakeReturns(), useCan('debitNotes.issue'), useCan('ecf.upgrade')];
  const { upgrade } = useText(correctionsText);
  const [deliveries, setDeliveries] = useState<DocumentSummary[] | null>(null);
  const { id, revision, type } = document;
  // An expense's party is a supplier.
  const customerId = type === 'expense' ? null : document.customerId;
  const name = document.number === null ? t.theDraft : numberOf(document);

  function carryOn(next: ComposedType, ids: string[]): void {
    setDeliveries(null);
    router.push(`/documents/new?type=${next}&from=${ids.join(',')}`);
  }
  async function convert(next: ComposedType): Promise<void> {
    if (type !== 'delivery' || !customerId) return carryOn(next, [id]);
    const others = (await unbilledDeliveries(call, customerId)).filter((delivery) => delivery.id !== id);
    if (others.length === 0) return carryOn(next, [id]);
    setDeliveries([document, ...others.slice(0, MAX_SOURCES - 1)].sort((a, b) => (a.number ?? 0) - (b.number ?? 0)));
  }
  async function voidIt(): Promise<void> {
    const message = type === 'delivery' ? t.voidDelivery : t.voidRest;
    if (await confirm({ title: t.voidTitle(name), message, confirmLabel: t.void, danger: true }))
      await call(commands.voidDocument, { id, revision });
  }
  async function deleteIt(): Promise<void> {
    const question = { title: t.deleteTitle(name), message: t.deleteQuestion, confirmLabel: common.delete };
    if (!(await confirm({ ...question, danger: true }))) return;
    await call(commands.deleteDocument, { id, revision });
    toast(t.deleted, { tone: 'success' });
    goBack('/documents');
  }

  const when = (applies: unknown, icon: Action['icon'], label: string, work: () => unknown): Action[] =>
    applies ? [{ icon, label, onPress: () => task.run(async () => work()) }] : [];
  const steps = [
    ...nextTypesOf(document).flatMap((next) => when(composes, TYPE_ICONS[next], t.convert[next], () => convert(next))),
    ...when(composes && isEditable(document), 'pencil-outline', common.edit, () =>
      router.push(`/documents/edit/${id}`),
    ),
  ];
  const others = [
    ...steps.slice(1),
    ...when(takesReturns && !creditObstacle(document), TYPE_ICONS.credit_note, t.creditNote, () =>
      router.push(`/returns/${id}`),
    ),
    ...when(debits && !noteObstacle(document), TYPE_ICONS.debit_note, t.debitNote, () =>
      router.push(`/documents/debit/${id}`),
    ),
    ...when(upgrades && isUpgradable(document), 'swap-horizontal', upgrade, () =>
      router.push(`/documents/upgrade/${id}`),
    ),
    ...when(composes && isComposed(type), 'content-copy', t.duplicate, () =>
      router.push(`/documents/new?type=${type}&copy=${id}`),
    ),
    ...when(customerId, 'notebook-outline', t.account, () => router.push(`/accounts/${customerId}`)),
    ...when(customerId && browses, 'account-search-outline', t.customerDocuments, () =>
      router.push(`/documents?customer=${customerId}`),
    ),
    ...when(composes && isVoidable(document), 'cancel', t.void, voidIt),
    ...when(composes && isDeletable(document), 'delete-outline', common.delete, deleteIt),
  ];
  const outcome = (task.error || deliveries) && (
    <>
      {task.error && <Notice tone="error" message={task.error} />}
      {deliveries && (
        <BillTogetherSheet
          deliveries={deliveries}
          firstId={id}
          onBill={(ids) => carryOn('invoice', ids)}
          onClose={() => setDeliveries(null)}
        />
      )}
    </>
  );
  return { main: steps[0], others, outcome };
}

export function ActionList({ actions }: { actions: Action[] }) {
  const t = useText(documentDetailText);
  if (actions.length === 0) return null;
  return (
    <Section padded={false} title={t.actions}>
      {actions.map(({ icon, label, onPress }) => (
        <ListRow key={label} icon={icon} title={label} onPress={onPress} />
      ))}
    </Section>
  );
}
