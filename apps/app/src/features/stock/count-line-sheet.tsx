import {
  field,
  formatDateTime,
  fromHundredths,
  MAX_COUNT_LINES,
  normalizeTypedNumber,
  type Product,
  toHundredths,
} from '@pos/core';
import { z } from 'zod';
import { useApiForm } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { countsText } from '@/i18n/counts';
import { stockText } from '@/i18n/stock';
import { Button, FormSheet, SegmentedField, TextField } from '@/ui';
import { useCount } from './count-store';

const MOMENTS = ['first', 'now'] as const;
const typedQty = z.object({ qty: field.quantity });

/** A correction describes the shelf as it was first counted; a recount, as it is now. */
export function CountLineSheet({ product, onClose }: { product: Product; onClose(): void }) {
  const [t, stock, common, terms] = [useText(countsText), useText(stockText), useText(commonText), useText(termsText)];
  const { count, record, remove } = useCount();
  const line = count.lines.find(({ productId }) => productId === product.id);
  const { form, control, submit } = useApiForm({
    schema: typedQty,
    defaultValues: { qty: line ? fromHundredths(line.qty) : '', moment: 'first' as (typeof MOMENTS)[number] },
    toInput: ({ qty }) => ({ qty: normalizeTypedNumber(qty) }),
    async submit(input, { moment }): Promise<void> {
      const isTaken = record(product.id, () => toHundredths(typedQty.parse(input).qty), moment === 'now') !== undefined;
      if (isTaken) onClose();
      else form.setError('qty', { message: stock.full(MAX_COUNT_LINES) });
    },
  });
  function drop(): void {
    remove(product.id);
    onClose();
  }
  return (
    <FormSheet
      visible
      isDirty={form.formState.isDirty}
      title={product.name}
      onClose={onClose}
      primaryAction={{ label: common.save, onPress: submit }}
    >
      <TextField
        autoFocus
        control={control}
        name="qty"
        kind="quantity"
        size="large"
        label={t.countedQty}
        suffix={terms.units[product.unit]}
        onSubmitEditing={submit}
      />
      {line && (
        <>
          <SegmentedField
            control={control}
            name="moment"
            label={t.moment}
            helper={
              form.watch('moment') === 'now' ? t.momentHelp.now : t.momentHelp.first(formatDateTime(line.countedAt))
            }
            options={MOMENTS.map((value) => ({ value, label: t.moments[value] }))}
          />
          <Button variant="danger" label={t.removeLine} onPress={drop} />
        </>
      )}
    </FormSheet>
  );
}
