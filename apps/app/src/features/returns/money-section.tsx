import { COUNTED_METHODS, type CreditNoteInput, formatMoney, type PricedCreditNote } from '@pos/core';
import { termsText, useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { Column, type Option, Section, SelectInput, SummaryRow } from '@/ui';
import { DrawerSelect } from '../pickers';

type Refund = NonNullable<CreditNoteInput['refund']>;

interface MoneySectionProps {
  priced: PricedCreditNote;
  /** Only a customer on record can keep credit. */
  mayKeep: boolean;
  refund: Refund;
  shiftId: string | null;
  onRefund(refund: Refund): void;
  onShift(shiftId: string): void;
}

export function MoneySection({ priced, mayKeep, refund, shiftId, onRefund, onShift }: MoneySectionProps) {
  const [t, terms] = [useText(returnsText), useText(termsText)];
  const { subtotal, taxAmount, tip, total, debtLowered } = priced;
  const rest = total - debtLowered;
  const options: Option<Refund>[] = [
    ...(mayKeep ? [{ value: 'keep' as const, label: t.keep }] : []),
    ...COUNTED_METHODS.map((value) => ({ value, label: terms.methods[value] })),
  ];
  return (
    <Section title={t.money}>
      <Column gap="xs">
        <SummaryRow label={terms.subtotal} value={formatMoney(subtotal)} />
        <SummaryRow label={terms.itbis} value={formatMoney(taxAmount)} />
        {tip > 0 && <SummaryRow label={terms.tip} value={formatMoney(tip)} />}
        <SummaryRow emphasis="total" label={terms.total} value={formatMoney(total)} />
        {debtLowered > 0 && <SummaryRow emphasis="strong" label={t.debtLowered} value={formatMoney(debtLowered)} />}
        {rest > 0 && (
          <SummaryRow emphasis="strong" label={refund === 'keep' ? t.kept : t.refunded} value={formatMoney(rest)} />
        )}
      </Column>
      {rest > 0 && (
        <SelectInput
          label={debtLowered > 0 ? t.refund : t.refundAll}
          options={options}
          value={refund}
          onChange={onRefund}
        />
      )}
      {rest > 0 && refund === 'cash' && <DrawerSelect value={shiftId} onChange={onShift} />}
    </Section>
  );
}
