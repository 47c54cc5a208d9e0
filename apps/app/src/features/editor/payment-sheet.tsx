import { ecfTypeFor, formatMoney, fromCents, methodsFor, type SaleContext, toCents } from '@pos/core';
import { useCallback } from 'react';
import { fieldErrorText, refusalText, termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { tillText } from '@/i18n/till';
import { Amount, Column, DateInput, Notice, Sheet, SummaryRow, SwitchInput, Text, TextInput } from '@/ui';
import { DrawerSelect } from '../pickers';
import { MethodPicker } from '../till';
import type { Bill, Terms } from './bill';
import { type PaymentForm, readPayment } from './payment';
import type { Attempt, Saving } from './use-saving';

interface PaymentSheetProps {
  terms: Terms;
  bill: Bill;
  context: SaleContext;
  /** Kept by the editor, so that closing the sheet loses nothing. */
  form: PaymentForm;
  saving: Saving;
  onChange(change: Partial<PaymentForm>): void;
  onIssue(payment: NonNullable<Attempt['payment']>): void;
  onClose(): void;
}

export function PaymentSheet({ terms, bill, context, form, saving, onChange, onIssue, onClose }: PaymentSheetProps) {
  const [t, till, words, types] = [
    useText(editorText),
    useText(tillText),
    useText(termsText),
    useText(documentTypesText),
  ];
  const { total, paper } = bill;
  const { methods, problems, payment, change, objection } = readPayment(form, terms, bill, context);
  const chooseDrawer = useCallback((shiftId: string) => onChange({ shiftId }), [onChange]);
  const buyer = context.customer?.name ?? terms.buyer?.name ?? words.anonymous;
  const isSplit = form.method === null;
  const takesCash = methods.includes('cash');
  const lacksDrawer = takesCash && !paper && !form.shiftId;
  // If the last attempt landed, the customer's debt and the stock already count it.
  const isReady = payment && !lacksDrawer && (!objection || saving.isUnanswered);
  const issue = (): void => void (isReady && onIssue(payment));
  const footer = (
    <>
      {change && toCents(change) > 0 && (
        <SummaryRow emphasis="strong" color="success" label={words.change} value={formatMoney(change)} />
      )}
      {saving.error && (saving.isUnanswered || !objection) ? (
        <Notice tone="error" message={saving.isUnanswered ? `${saving.error} ${t.unanswered}` : saving.error} />
      ) : (
        objection && <Notice tone="warning" message={refusalText(objection)} />
      )}
    </>
  );
  return (
    <Sheet
      visible
      title={t.howPaid}
      onClose={onClose}
      footer={footer}
      primaryAction={{ label: t.issue, loading: saving.isSaving, disabled: !isReady, onPress: issue }}
    >
      <Column gap="xs" accessible>
        <Text variant="tableHead">{till.toPay}</Text>
        <Amount variant="display" align="left">
          {formatMoney(total)}
        </Amount>
        <Text color="onSurfaceVariant">{`${buyer} · ${words.ecfTypes[ecfTypeFor(terms.ecfType, context.customer)]}`}</Text>
      </Column>
      {form.method && (
        <MethodPicker customer={context.customer} value={form.method} onChange={(method) => onChange({ method })} />
      )}
      <SwitchInput
        label={t.split}
        value={isSplit}
        onChange={(splits) => onChange({ method: splits ? null : (methods[0] ?? 'cash'), amounts: {} })}
      />
      {[...new Set([...methodsFor(context.customer), ...methods])]
        .filter((method) => isSplit || (method === 'cash' && form.method === 'cash'))
        .map((method) => (
          <TextInput
            key={method}
            kind="amount"
            label={isSplit ? words.methods[method] : till.received}
            placeholder={isSplit ? '0.00' : fromCents(total)}
            value={form.amounts[method] ?? ''}
            error={problems[method] && fieldErrorText(problems[method])}
            onChange={(amount) => onChange({ amounts: { ...form.amounts, [method]: amount } })}
            onSubmitEditing={issue}
          />
        ))}
      {takesCash && !paper && <DrawerSelect value={form.shiftId} onChange={chooseDrawer} />}
      {takesCash && paper && <Notice tone="info" message={t.paperCash} />}
      {methods
        .filter((method) => method === 'card' || method === 'transfer')
        .map((method) => (
          <TextInput
            key={method}
            kind="code"
            maxLength={40}
            label={isSplit ? t.referenceOf(words.methods[method]) : till.reference}
            value={form.references[method] ?? ''}
            onChange={(reference) => onChange({ references: { ...form.references, [method]: reference } })}
            onSubmitEditing={issue}
          />
        ))}
      {methods.includes('credit') && (
        <DateInput
          label={types.dueOn.invoice}
          value={form.dueOn}
          error={problems.dueOn && fieldErrorText(problems.dueOn)}
          onChange={(dueOn) => onChange({ dueOn })}
          onSubmitEditing={issue}
        />
      )}
      <Text variant="secondary">{t.issueHelp}</Text>
    </Sheet>
  );
}
