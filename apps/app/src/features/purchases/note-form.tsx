import {
  type BilledPart,
  type Cents,
  commands,
  formatMoney,
  fromCents,
  isLateCreditNote,
  type Purchase,
  partLeftToCredit,
  supplierNoteInput,
  toCents,
} from '@pos/core';
import { type ReactNode, useState } from 'react';
import { useApiForm, useCall } from '@/data';
import { termsText, useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { purchasesText } from '@/i18n/purchases';
import { newId } from '@/platform/ids';
import { DateField, FormRow, Notice, Section, SummaryRow, TextField, useLeaveGuard } from '@/ui';
import { ModeField, TaxField } from './amount-fields';
import { FormFrame, showSaved } from './form-frame';
import { NoteLines } from './note-lines';
import { asksAmount, creditableOf, noteValuesOf, priceNote, toNoteInput } from './note-values';
import { NCF_INPUT } from './receipt-section';
import { Totals } from './totals';

interface NoteFormProps {
  purchase: Purchase;
  /** The note being corrected. */
  old?: Purchase;
  conflict?: ReactNode;
}

export function NoteForm({ purchase, old, conflict }: NoteFormProps) {
  const [t, names, terms] = [useText(purchaseFormText), useText(purchasesText), useText(termsText)];
  const call = useCall();
  const [id] = useState(() => old?.id ?? newId());
  const [defaultValues] = useState(() => noteValuesOf(purchase, old));
  const api = useApiForm({
    schema: supplierNoteInput,
    defaultValues,
    toInput: (values) => toNoteInput(id, values, purchase),
    async submit(input) {
      if (old) await call(commands.correctSupplierNote, { ...input, revision: old.revision });
      else await call(commands.recordSupplierNote, input);
      guard.allowLeaving();
      showSaved(id, !old);
    },
  });
  const { control } = api;
  const guard = useLeaveGuard(api.form.formState.isDirty);
  const values = api.form.watch();
  const creditable = creditableOf(purchase, id);
  const { figures } = priceNote(values, creditable);
  const isByLines = values.mode === 'lines';
  const lowered = Math.min(figures.total, toCents(purchase.balance));

  const ofLines = (part: BilledPart): Cents => priceNote({ ...values, [part]: '' }, creditable).figures[part];

  // With no amount at all the error is at the goods, even where the purchase had none.
  const isAsked = (part: BilledPart): boolean =>
    asksAmount(part, values, creditable.purchase) ||
    (part === 'goods' && !isByLines && Boolean(api.form.formState.errors.goods));
  function amountField(part: BilledPart): ReactNode {
    const own = isByLines && (part === 'goods' || part === 'services') ? ofLines(part) : null;
    const left = formatMoney(partLeftToCredit(part, creditable.purchase, creditable.others));
    return (
      isAsked(part) && (
        <TextField
          control={control}
          name={part}
          kind="amount"
          label={names.parts[part]}
          placeholder={fromCents(own ?? 0)}
          helper={own === null ? t.leftToCredit(left) : t.ofLines(formatMoney(own))}
        />
      )
    );
  }
  return (
    <FormFrame
      title={old ? t.correcting(old.label) : t.newNote}
      subtitle={`${names.modifies} ${purchase.label} · ${purchase.supplier.name}`}
      api={api}
      total={figures.total}
      conflict={conflict}
      width="form"
    >
      <Section title={names.receipt}>
        <FormRow>
          {purchase.ncf !== null && (
            <TextField {...NCF_INPUT} control={control} name="ncf" label={names.ncf} helper={t.noteNcfHelp} />
          )}
          <DateField control={control} name="day" label={terms.date} />
        </FormRow>
        <TextField control={control} name="description" label={names.description} maxLength={200} />
      </Section>
      <Section title={t.detail}>
        {purchase.lines.length > 0 && <ModeField mode={values.mode} clears={['goods', 'services', 'tax']} />}
        {isByLines && <NoteLines values={values} creditable={creditable} />}
        {(!isByLines || values.lines.length > 0) && (
          <FormRow>
            {amountField('goods')}
            {amountField('services')}
            {isAsked('tax') && <TaxField figures={figures} ofLines={isByLines ? ofLines('tax') : null} />}
          </FormRow>
        )}
        {figures.tax > 0 && isLateCreditNote(purchase.day, values.day) && (
          <Notice tone="warning" message={t.lateNote} />
        )}
        {amountField('excise')}
        {amountField('otherTaxes')}
        {amountField('tip')}
      </Section>
      <Totals figures={figures}>
        {!old && lowered > 0 && <SummaryRow label={t.lowersDebt} value={formatMoney(lowered)} />}
        {!old && figures.total > lowered && (
          <SummaryRow label={names.unspent} value={formatMoney(figures.total - lowered)} />
        )}
      </Totals>
    </FormFrame>
  );
}
