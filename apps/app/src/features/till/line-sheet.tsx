import { formatMoney, fromCents, fromHundredths, isSoldByMeasure } from '@pos/core';
import { useState } from 'react';
import { useShop } from '@/data';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Button, Notice, SegmentedInput, Sheet, SummaryRow, TextInput } from '@/ui';
import type { BillLine } from './bill';
import { type CartLine, changeLine } from './cart';
import { useCartStore, useKeepsLastLine } from './cart-store';
import { DiscountInput, useDiscountDraft } from './discount-input';
import { readTyped } from './typed';
import { priceCart } from './use-bill';
import { useRemovals } from './use-removals';

export function LineSheet({ billed, onClose }: { billed: BillLine; onClose(): void }) {
  const t = useText(tillText);
  const terms = useText(termsText);
  const [shop, store, { setMeasure, removeLine }] = [useShop(), useCartStore(), useRemovals()];
  const { line, product } = billed;
  const mustStay = useKeepsLastLine();
  const [by, setBy] = useState<'quantity' | 'total'>(line.measure.by === 'total' ? 'total' : 'quantity');
  const [text, setText] = useState(by === 'total' ? fromCents(line.measure.value) : fromHundredths(billed.qty));

  const { value, problem } = readTyped(text, by === 'total' ? 'positiveAmount' : 'positiveQuantity');
  const isSameWeighing = line.measure.by === 'weight' && by === 'quantity' && value === billed.qty;
  const measure = value === null || isSameWeighing ? line.measure : { by, value };
  const preview = (change: Partial<CartLine>): BillLine =>
    priceCart(shop, { ...store.getState(), lines: [{ ...line, ...change }] }).lines[0] ?? billed;
  const draft = useDiscountDraft(line.discount, preview({ measure, discount: null }).value);
  const result = preview({ measure, discount: draft.discount ?? null });

  function apply(): void {
    const { discount } = draft;
    if (problem || discount === undefined) return;
    setMeasure(billed, measure);
    store.change((cart) => changeLine(cart, line.key, { discount }));
    onClose();
  }
  function remove(): void {
    removeLine(billed);
    onClose();
  }
  function switchTo(next: typeof by): void {
    setBy(next);
    setText(next === 'total' ? '' : fromHundredths(result.qty));
  }
  const unit = terms.units[product.unit];
  const look =
    by === 'total'
      ? ({ kind: 'amount', label: t.wanted } as const)
      : ({ kind: 'quantity', label: t.quantity, suffix: unit } as const);
  return (
    <Sheet visible title={product.name} onClose={onClose} primaryAction={{ label: t.apply, onPress: apply }}>
      <TextInput
        {...look}
        size="large"
        autoFocus
        value={text}
        error={problem && text ? fieldErrorText(problem) : undefined}
        onChange={setText}
        onSubmitEditing={apply}
      />
      {isSoldByMeasure(product.unit) && billed.unitPrice > 0 && (
        <SegmentedInput
          hideLabel
          label={t.sellBy}
          options={[
            { value: 'quantity', label: t.quantity },
            { value: 'total', label: t.byAmount },
          ]}
          value={by}
          onChange={switchTo}
        />
      )}
      <DiscountInput draft={draft} onSubmit={apply} />
      <SummaryRow
        emphasis="total"
        label={`${fromHundredths(result.qty)} ${unit}`}
        detail={`× ${formatMoney(result.unitPrice)}`}
        value={formatMoney(result.value)}
      />
      {mustStay ? (
        <Notice tone="info" message={t.lastLinePaid} />
      ) : (
        <Button variant="danger" label={t.removeLine} onPress={remove} />
      )}
    </Sheet>
  );
}
