import {
  addDays,
  COMPOSED_TYPES,
  type ComposedType,
  DEFAULT_CREDIT_DAYS,
  type Document,
  dayOf,
  formatDocumentNumber,
  formatMoney,
  type SaleContext,
  sourceFinder,
} from '@pos/core';
import { stockOf } from '@pos/sync';
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useIsOnline, useSaveNotice, useShop, useShopState } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { tillText } from '@/i18n/till';
import { useHotkeys } from '@/platform/keyboard';
import { Amount, Button, Column, confirm, Notice, Row, Screen, Text, useLeaveGuard } from '@/ui';
import { CustomerPicker } from '../customers';
import { ApprovalSheet } from '../till';
import { billOf } from './bill';
import { ConflictSheet } from './conflict-sheet';
import type { DocumentForm } from './form';
import { HeadingSection } from './heading-section';
import { LinesSection } from './lines-section';
import type { Opening } from './opening';
import type { PaymentForm } from './payment';
import { PaymentSheet } from './payment-sheet';
import { fieldErrors, firstRemark, lineViews } from './remarks';
import { TotalsSection } from './totals-section';
import { useKeeping } from './unfinished';
import type { ChangeLines } from './use-line-actions';
import { useSaving } from './use-saving';

/** A numbered document keeps its type, as does one that carries others on. Only an invoice's draft can be issued. */
function typesFor({ stored, sources }: Opening): readonly ComposedType[] {
  if (sources.length > 0 || stored?.number) return [];
  return COMPOSED_TYPES.filter((type) => type !== 'invoice' || !stored || stored.type === 'invoice');
}

/** The till's view of the shop, but of the chosen warehouse and with the document's sources. */
function useSaleContext(id: string, { customerId, warehouseId }: DocumentForm, sources: Document[]): SaleContext {
  const snapshot = useShopState((current) => current);
  return {
    ...useShop().saleContext({ id, customerId }),
    sourceOf: useMemo(() => sourceFinder(sources), [sources]),
    stock: (productId) => stockOf(snapshot, productId, warehouseId),
  };
}

export function Editor({ opening }: { opening: Opening }) {
  const [t, names, common] = [useText(editorText), useText(documentTypesText), useText(commonText)];
  const [till, words] = [useText(tillText), useText(termsText)];
  const { stored, sources, resumed } = opening;
  const isOnline = useIsOnline();
  const [form, setForm] = useState(opening.form);
  const [payment, setPayment] = useState<Partial<PaymentForm>>(resumed?.payment ?? {});
  const [panel, setPanel] = useState<'customer' | 'payment' | 'approval' | null>(null);
  const [isChecked, setIsChecked] = useState(false);
  const change = useCallback((part: Partial<DocumentForm>) => setForm((old) => ({ ...old, ...part })), []);
  const changeLines = useCallback<ChangeLines>((next) => setForm((old) => ({ ...old, lines: next(old.lines) })), []);
  const changePayment = useCallback((part: Partial<PaymentForm>) => setPayment((old) => ({ ...old, ...part })), []);
  const close = (): void => setPanel(null);

  const saving = useSaving(resumed ?? stored, ({ id }) => {
    close();
    forget();
    guard.allowLeaving();
    if (id === stored?.id && !resumed) router.dismissTo(`/documents/${id}?issued=1`);
    else router.replace(`/documents/${id}?issued=1`);
  });
  const isDirty = form !== opening.form || resumed !== undefined || saving.isUnanswered || saving.isSaving;
  // What may have landed is kept even when it is given up, so that the next visit finds out.
  const guard = useLeaveGuard(isDirty, () => saving.isUnanswered || saving.isSaving || forget());
  const context = useSaleContext(saving.id, form, sources);
  const bill = billOf(saving.id, form, sources, context);
  const forget = useKeeping(
    {
      id: saving.id,
      revision: saving.revision,
      sourceIds: sources.map(({ id }) => id),
      form,
      payment,
      total: bill.total,
    },
    isDirty,
  );
  const views = lineViews(form, bill, { sources, context, isChecked });
  const errors = fieldErrors(bill, isChecked);
  const remark = firstRemark(bill, views, isChecked);
  const overCap = bill.objections.find((objection) => objection.code === 'discount_over_cap');
  const { terms, lines } = bill;
  const { type } = form;
  const mayDraft = !stored?.number;

  function saveDraft(): void {
    setIsChecked(true);
    if (terms && mayDraft) saving.save({ terms, lines, type, draft: true });
  }
  async function confirmDocument(): Promise<void> {
    setIsChecked(true);
    // If the last attempt landed, the stock already counts it: only the server can tell.
    if (!terms || (bill.objections.length > 0 && !saving.isUnanswered)) return;
    if (type === 'invoice') return setPanel('payment');
    const question = { title: t.confirmOf.delivery, message: t.deliveryQuestion, confirmLabel: common.confirm };
    if (type !== 'delivery' || (await confirm(question))) saving.save({ terms, lines, type, draft: false });
  }
  useHotkeys({ F2: confirmDocument, F4: () => setPanel('customer'), F8: saveDraft });

  const failure = useSaveNotice(saving.error && saving.isUnanswered ? `${saving.error} ${t.unanswered}` : saving.error);
  const approve = overCap && { label: till.approve, onPress: () => setPanel('approval') };
  const footer = (
    <>
      {failure}
      {remark && <Notice tone="warning" message={remark} action={approve} />}
      <Row justify="space-between">
        <Column gap="xs" accessible>
          <Text variant="tableHead">{words.total}</Text>
          <Amount variant="title" align="left">
            {formatMoney(bill.total)}
          </Amount>
        </Column>
        {mayDraft && (
          <Button
            variant="secondary"
            style={{ flexShrink: 1 }}
            label={t.saveDraft}
            disabled={!isOnline || saving.isSaving}
            onPress={saveDraft}
          />
        )}
      </Row>
    </>
  );
  const numberOf = (document: Document): string => formatDocumentNumber(document.number ?? 0, document.type);
  return (
    <Screen
      title={
        stored ? `${names.types[type]} ${stored.number ? numberOf(stored) : `· ${names.draft}`}` : names.newOf[type]
      }
      subtitle={sources.length > 0 ? t.from(sources.map(numberOf).join(', ')) : undefined}
      back="/documents"
      footer={footer}
      primaryAction={{
        label: mayDraft ? t.confirmOf[type] : common.save,
        loading: saving.isSaving,
        disabled: !isOnline,
        onPress: confirmDocument,
      }}
    >
      <HeadingSection
        form={form}
        types={typesFor(opening)}
        errors={errors}
        onChange={change}
        isChoosing={panel === 'customer'}
        onChooseCustomer={() => setPanel('customer')}
      />
      <LinesSection form={form} views={views} context={context} onChange={changeLines} />
      <TotalsSection form={form} bill={bill} errors={errors} onChange={change} />
      {panel === 'customer' && (
        <CustomerPicker onPick={(customer) => change({ customerId: customer?.id ?? null })} onClose={close} />
      )}
      {panel === 'approval' && overCap && (
        <ApprovalSheet saleId={() => saving.id} discount={overCap.discount} onClose={close} />
      )}
      {panel === 'payment' && terms && !saving.conflict && (
        <PaymentSheet
          {...{ terms, context, saving }}
          total={bill.total}
          form={{
            method: form.customerId ? 'credit' : 'cash',
            dueOn: addDays(dayOf(context.issuedAt), DEFAULT_CREDIT_DAYS),
            ...{ amounts: {}, references: {}, shiftId: null, ...payment },
          }}
          onChange={changePayment}
          onIssue={(paid) => saving.save({ terms, lines, type, draft: false, payment: paid })}
          onClose={close}
        />
      )}
      {saving.conflict && (
        <ConflictSheet
          conflict={saving.conflict}
          total={bill.total}
          saving={saving}
          onClose={() => {
            close();
            saving.dismissConflict();
          }}
        />
      )}
    </Screen>
  );
}
