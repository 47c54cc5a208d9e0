import { formatMoney } from '@pos/core';
import { termsText, useText } from '@/i18n';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { Button, Notice, SegmentedInput, Sheet, SummaryRow, TextInput } from '@/ui';
import { DiscountField } from './discount-field';
import { type RowProps, useTaxOptions } from './line-rows';
import type { LineField } from './read-line';

/** It edits the line itself, so closing it loses nothing. */
export function LineSheet({ actions, onClose, ...view }: RowProps & { onClose(): void }) {
  const [t, names, terms] = [useText(editorText), useText(documentTypesText), useText(termsText)];
  const taxOptions = useTaxOptions();
  const { line, number, value, fixedTax } = view;
  const bound = (field: LineField, text: string) => ({
    value: text,
    error: view.errorField === field ? view.error : undefined,
    onChange: (typed: string) => actions.change(line.key, { [field]: typed }),
  });
  function remove(): void {
    onClose();
    actions.remove(line.key);
  }
  return (
    <Sheet
      visible
      title={line.productId ? line.description : t.line(number)}
      onClose={onClose}
      footer={<SummaryRow emphasis="strong" label={names.value} value={value === null ? '—' : formatMoney(value)} />}
      primaryAction={{ label: t.done, onPress: onClose }}
    >
      {!line.productId && (
        <TextInput
          autoFocus={line.description === ''}
          maxLength={80}
          label={names.description}
          {...bound('description', line.description)}
        />
      )}
      <TextInput kind="quantity" label={names.qty} helper={view.hint} {...bound('qty', line.qty)} />
      <TextInput kind="amount" label={names.price} {...bound('unitPrice', view.unitPrice)} />
      <DiscountField label={terms.discount} {...bound('discount', view.discount)} />
      {fixedTax ? (
        <SummaryRow label={terms.itbis} value={terms.taxes[fixedTax]} />
      ) : (
        <SegmentedInput
          label={terms.itbis}
          options={taxOptions}
          value={line.tax}
          onChange={(tax) => actions.change(line.key, { tax })}
        />
      )}
      {view.error && !view.errorField && <Notice tone="error" message={view.error} />}
      <Button variant="text" icon="delete-outline" label={t.removeLine(number)} onPress={remove} />
    </Sheet>
  );
}
