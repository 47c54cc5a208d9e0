import {
  type Amounts,
  addDays,
  commands,
  DEFAULT_CREDIT_DAYS,
  type Document,
  dayOf,
  debitNoteInput,
  FIXED_TAXES,
  formatMoney,
  fromCents,
  normalizeTypedNumber,
  noteObstacle,
  priceDebitNote,
  Refused,
} from '@pos/core';
import { useCallback, useEffect, useState } from 'react';
import { useApiForm, useCall, useIsOnline, useSaveNotice, useShop } from '@/data';
import { commonText, refusalText, termsText, useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { documentTypesText } from '@/i18n/document-types';
import { returnsText } from '@/i18n/returns';
import { Column, confirm, DateField, Notice, Screen, Section, SelectField, SummaryRow, TextField } from '@/ui';
import { DrawerSelect } from '../pickers';
import { blankCharge, ChargesSection, type DebitNoteValues } from './charges-section';
import { useNoteIssuing } from './use-note-issuing';
import { aboutInvoice, invoiceNumber, WithInvoice } from './with-invoice';

const METHODS = debitNoteInput.shape.method.unwrap().options;
const typedAmount = debitNoteInput.shape.lines.element.shape.amount;

/** Of the charges whose amount can be read so far. Missing when they are too much for one note. */
function amountsOf(invoice: Document, lines: DebitNoteValues['lines']): Amounts | undefined {
  const charges = lines.map((line) => ({
    ...line,
    kind: 'service' as const,
    amount: typedAmount.safeParse(normalizeTypedNumber(line.amount)).data ?? fromCents(0),
  }));
  try {
    return priceDebitNote(invoice, charges);
  } catch (error) {
    if (error instanceof Refused) return undefined;
    throw error;
  }
}

function DebitNoteForm({ invoice }: { invoice: Document }) {
  const [t, returns, names] = [useText(correctionsText), useText(returnsText), useText(documentTypesText)];
  const [terms, common] = [useText(termsText), useText(commonText)];
  const [call, shop, isOnline] = [useCall(), useShop(), useIsOnline()];
  const [isDirty, setIsDirty] = useState(false);
  const note = useNoteIssuing(isDirty);
  const defaultValues: DebitNoteValues = {
    ...{ lines: [blankCharge()], reason: '', shiftId: null, method: invoice.customerId ? 'credit' : 'cash' },
    dueOn: addDays(dayOf(shop.now()), DEFAULT_CREDIT_DAYS),
  };
  const { form, control, submit, saving, error } = useApiForm({
    schema: debitNoteInput,
    defaultValues,
    toInput: ({ lines, reason, method, dueOn, shiftId }) => ({
      ...{ id: note.id, invoiceId: invoice.id, reason, method },
      lines: lines.map((line) => ({ ...line, amount: normalizeTypedNumber(line.amount) })),
      dueOn: method === 'credit' ? dueOn : null,
      shiftId: method === 'cash' ? shiftId : null,
    }),
    async submit(input) {
      const { total } = priceDebitNote(invoice, debitNoteInput.parse(input).lines);
      const message = t.debitQuestion(formatMoney(total), invoiceNumber(invoice));
      if (await confirm({ title: t.issueDebit, message, confirmLabel: common.confirm }))
        await note.send(() => call(commands.issueDebitNote, input));
    },
  });
  const isTyped = form.formState.isDirty;
  useEffect(() => setIsDirty(isTyped), [isTyped]);
  const { lines, method, shiftId } = form.watch();
  const chooseDrawer = useCallback((chosen: string) => form.setValue('shiftId', chosen), [form]);
  const amounts = amountsOf(invoice, lines);
  const obstacle = noteObstacle(invoice);
  const methods = METHODS.filter((value) => value !== 'credit' || invoice.customerId);
  return (
    <Screen
      title={names.types.debit_note}
      subtitle={aboutInvoice(invoice)}
      back={`/documents/${invoice.id}`}
      width="form"
      footer={useSaveNotice(error && note.isUnanswered ? `${error} ${returns.unanswered}` : error)}
      primaryAction={{
        label: t.issueDebit,
        loading: saving || note.isIssued,
        disabled: !isOnline || obstacle !== null || (method === 'cash' && !shiftId),
        onPress: submit,
      }}
    >
      {obstacle && <Notice tone="warning" message={refusalText(obstacle)} />}
      <ChargesSection control={control} isUntaxed={FIXED_TAXES[invoice.ecfType] !== undefined} />
      <Section title={returns.money}>
        {amounts ? (
          <Column gap="xs">
            <SummaryRow label={terms.subtotal} value={formatMoney(amounts.subtotal)} />
            <SummaryRow label={terms.itbis} value={formatMoney(amounts.taxAmount)} />
            <SummaryRow emphasis="total" label={terms.total} value={formatMoney(amounts.total)} />
          </Column>
        ) : (
          <Notice tone="warning" message={refusalText({ code: 'total_too_large' })} />
        )}
        <SelectField
          control={control}
          name="method"
          label={t.howPaid}
          options={methods.map((value) => ({ value, label: terms.methods[value] }))}
        />
        {method === 'cash' && <DrawerSelect value={shiftId} onChange={chooseDrawer} />}
        {method === 'credit' && <DateField control={control} name="dueOn" label={names.dueOn.invoice} />}
        <TextField control={control} name="reason" maxLength={90} label={returns.reason} />
      </Section>
    </Screen>
  );
}

export function DebitNoteScreen() {
  return <WithInvoice title={useText(documentTypesText).types.debit_note} Form={DebitNoteForm} />;
}
