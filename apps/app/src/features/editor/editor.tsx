import {
  addDays,
  COMPOSED_TYPES,
  type ComposedType,
  DEFAULT_CREDIT_DAYS,
  type Document,
  dayOf,
  formatDocumentNumber,
  formatMoney,
  type Refusal,
} from '@pos/core';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useIsOnline, useSaveNotice, useShop } from '@/data';
import { commonText, fieldErrorText, termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { tillText } from '@/i18n/till';
import { useHotkeys } from '@/platform/keyboard';
import { Amount, Button, Column, confirm, Notice, Row, Screen, Text, useLeaveGuard } from '@/ui';
import { CustomerPicker } from '../customers';
import { ApprovalSheet } from '../till';
import { billOf } from './bill';
import { ConflictSheet } from './conflict-sheet';
import { CreditWarning } from './credit-warning';
import type { DocumentForm } from './form';
import { DetailsSection, HeadingSection } from './heading-section';
import { LinesSection } from './lines-section';
import type { Opening } from './opening';
import { PaperSection } from './paper-section';
import type { PaymentForm } from './payment';
import { PaymentSheet } from './payment-sheet';
import { changed, withCustomer } from './receipt-type';
import { fieldErrors, firstRemark, lineViews } from './remarks';
import { TotalsSection } from './totals-section';
import { useKeeping } from './unfinished';
import type { ChangeLines } from './use-line-actions';
import { useSaleContext } from './use-sale-context';
import { useSaving } from './use-saving';

/** A numbered document keeps its type, as does one that carries others on. Only an invoice's draft can be issued. */
function typesFor({ form, stored, sources }: Opening): readonly ComposedType[] {
  if (sources.length > 0 || stored?.number || form.paper) return [];
  return COMPOSED_TYPES.filter((type) => type !== 'invoice' || !stored || stored.type === 'invoice');
}

export function Editor({ opening }: { opening: Opening }) {
  const [t, names, common] = [useText(editorText), useText(documentTypesText), useText(commonText)];
  const [till, words] = [useText(tillText), useText(termsText)];
  const { stored, sources, resumed } = opening;
  const [shop, isOnline] = [useShop(), useIsOnline()];
  const [form, setForm] = useState(opening.form);
  const [payment, setPayment] = useState<Partial<PaymentForm>>(resumed?.payment ?? {});
  const [panel, setPanel] = useState<'customer' | 'payment' | 'approval' | null>(null);
  const [isChecked, setIsChecked] = useState(false);
  const [refusedPaper, setRefusedPaper] = useState<Record<string, string>>({});
  const change = useCallback(
    (part: Partial<DocumentForm>) => setForm((old) => changed(old, part, shop.saleContext())),
    [shop],
  );
  const changeLines = useCallback<ChangeLines>((next) => setForm((old) => ({ ...old, lines: next(old.lines) })), []);
  const changePayment = useCallback((part: Partial<PaymentForm>) => setPayment((old) => ({ ...old, ...part })), []);
  const close = (): void => setPanel(null);

  function showSaved({ id }: Document): void {
    close();
    forget();
    guard.allowLeaving();
    if (id === stored?.id && !resumed) router.dismissTo(`/documents/${id}?issued=1`);
    else router.replace(`/documents/${id}?issued=1`);
  }
  /** Only the server knows that a paper receipt was already entered. */
  function showRefusal(refusal: Refusal): void {
    const ofPaper =
      refusal.code === 'invalid_input' ? refusal.errors.filter(({ field }) => field.startsWith('paper')) : [];
    setRefusedPaper(
      Object.fromEntries(
        ofPaper.map(({ field, code }) => [field, code === 'duplicate' ? t.paperEntered : fieldErrorText(code)]),
      ),
    );
    if (ofPaper.length > 0) close();
  }
  const saving = useSaving(resumed ?? stored, showSaved, showRefusal);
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
  const isNumbered = Boolean(stored?.number);
  const mayDraft = !isNumbered && !form.paper;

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

  const error = saving.error && (Object.values(refusedPaper)[0] ?? saving.error);
  const failure = useSaveNotice(error && saving.isUnanswered ? `${error} ${t.unanswered}` : error);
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
  const newTitle = form.paper ? t.paper : names.newOf[type];
  return (
    <Screen
      title={stored ? `${names.types[type]} ${stored.number ? numberOf(stored) : `· ${names.draft}`}` : newTitle}
      subtitle={sources.length > 0 ? t.from(sources.map(numberOf).join(', ')) : undefined}
      back="/documents"
      footer={footer}
      primaryAction={{
        label: isNumbered ? common.save : t.confirmOf[type],
        loading: saving.isSaving,
        disabled: !isOnline,
        onPress: confirmDocument,
      }}
    >
      {form.paper && (
        <PaperSection
          paper={form.paper}
          errors={{ ...refusedPaper, ...errors }}
          onChange={(paper) => {
            setRefusedPaper({});
            change({ paper });
          }}
        />
      )}
      <HeadingSection
        form={form}
        types={typesFor(opening)}
        errors={errors}
        onChange={change}
        isChoosing={panel === 'customer'}
        onChooseCustomer={() => setPanel('customer')}
      />
      {type === 'delivery' && context.customer && <CreditWarning customer={context.customer} total={bill.total} />}
      <LinesSection form={form} views={views} context={context} onChange={changeLines} />
      <DetailsSection form={form} types={typesFor(opening)} errors={errors} onChange={change} />
      <TotalsSection form={form} bill={bill} errors={errors} onChange={change} />
      {panel === 'customer' && (
        <CustomerPicker
          onPick={(customer) => change(withCustomer(form, context.customer, customer ?? undefined))}
          onClose={close}
        />
      )}
      {panel === 'approval' && overCap && (
        <ApprovalSheet saleId={() => saving.id} discount={overCap.discount} onClose={close} />
      )}
      {panel === 'payment' && terms && !saving.conflict && (
        <PaymentSheet
          {...{ terms, bill, context, saving }}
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
