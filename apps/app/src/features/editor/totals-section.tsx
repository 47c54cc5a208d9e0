import { formatMoney } from '@pos/core';
import { useBusiness } from '@/data';
import { termsText, useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { tillText } from '@/i18n/till';
import { Column, FormRow, Section, SummaryRow, SwitchInput, TextInput } from '@/ui';
import type { Bill } from './bill';
import { DiscountField } from './discount-field';
import type { DocumentForm } from './form';

interface TotalsProps {
  form: DocumentForm;
  bill: Bill;
  errors: Partial<Record<string, string>>;
  onChange(change: Partial<DocumentForm>): void;
}

export function TotalsSection({ form, bill, errors, onChange }: TotalsProps) {
  const [t, till, terms] = [useText(editorText), useText(tillText), useText(termsText)];
  const offersTip = (useBusiness().legalTip && form.ecfType !== 'E46') || form.legalTip;
  const discounts = bill.discounts > 0 ? till.discountsIncluded(formatMoney(bill.discounts)) : undefined;
  return (
    <Section>
      <FormRow>
        <TextInput
          multiline
          maxLength={500}
          label={terms.note}
          helper={t.noteHelp}
          error={errors.note}
          value={form.note}
          onChange={(note) => onChange({ note })}
        />
        <Column gap="sm">
          <DiscountField
            label={t.ticketDiscount}
            helper={t.ticketDiscountHelp}
            error={errors.discount}
            value={form.discount}
            onChange={(discount) => onChange({ discount })}
          />
          {offersTip && (
            <SwitchInput label={till.addTip} value={form.legalTip} onChange={(legalTip) => onChange({ legalTip })} />
          )}
        </Column>
        <Column gap="xs">
          <SummaryRow label={terms.subtotal} detail={discounts} value={formatMoney(bill.subtotal)} />
          <SummaryRow label={terms.itbis} value={formatMoney(bill.taxAmount)} />
          {bill.tip > 0 && <SummaryRow label={terms.tip} value={formatMoney(bill.tip)} />}
          <SummaryRow emphasis="total" label={terms.total} value={formatMoney(bill.total)} />
        </Column>
      </FormRow>
    </Section>
  );
}
