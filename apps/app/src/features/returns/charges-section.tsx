import { type DebitNoteInput, MAX_ECF_LINES, SHOP_TAXES } from '@pos/core';
import { type Control, useFieldArray } from 'react-hook-form';
import { termsText, useText } from '@/i18n';
import { correctionsText } from '@/i18n/corrections';
import { Button, Column, Divider, FormRow, Row, Section, SegmentedField, TextField } from '@/ui';

type Charge = Omit<DebitNoteInput['lines'][number], 'kind'>;

export interface DebitNoteValues extends Pick<DebitNoteInput, 'method' | 'shiftId'> {
  lines: Charge[];
  reason: string;
  dueOn: string;
}

export const blankCharge = (): Charge => ({ description: '', amount: '', tax: '18' });

/** `isUntaxed`: the invoice carries no ITBIS, so neither do its charges. */
export function ChargesSection({ control, isUntaxed }: { control: Control<DebitNoteValues>; isUntaxed: boolean }) {
  const [t, terms] = [useText(correctionsText), useText(termsText)];
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const taxes = SHOP_TAXES.map((value) => ({ value, label: terms.taxes[value] }));
  return (
    <Section title={t.charges} description={isUntaxed ? t.chargesUntaxed : t.chargesHelp}>
      {fields.map(({ id }, index) => (
        <Column key={id} role="group" aria-label={t.charge(index + 1)}>
          <TextField control={control} name={`lines.${index}.description`} maxLength={80} label={t.concept} />
          <FormRow>
            <TextField control={control} name={`lines.${index}.amount`} kind="amount" label={t.amount} />
            {!isUntaxed && (
              <SegmentedField control={control} name={`lines.${index}.tax`} label={terms.itbis} options={taxes} />
            )}
          </FormRow>
          {fields.length > 1 && (
            <Row>
              <Button variant="text" icon="close" label={t.removeCharge(index + 1)} onPress={() => remove(index)} />
            </Row>
          )}
          <Divider />
        </Column>
      ))}
      <Row>
        <Button
          variant="secondary"
          icon="plus"
          label={t.addCharge}
          disabled={fields.length >= MAX_ECF_LINES}
          onPress={() => append(blankCharge())}
        />
      </Row>
    </Section>
  );
}
