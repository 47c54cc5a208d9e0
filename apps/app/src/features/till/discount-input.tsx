import { type Cents, fromCents, fromHundredths } from '@pos/core';
import { useState } from 'react';
import { fieldErrorText, termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { SegmentedInput, Sheet, TextInput } from '@/ui';
import type { Discount } from './cart';
import { useCart, useCartStore } from './cart-store';
import { readTyped } from './typed';

type Kind = NonNullable<Discount>['kind'];

interface DiscountDraft {
  kind: Kind;
  text: string;
  setKind(kind: Kind): void;
  setText(text: string): void;
  /** Undefined while the text is not a discount that `worth` can take. */
  discount: Discount | undefined;
  error: string | undefined;
}

export function useDiscountDraft(initial: Discount, worth: Cents): DiscountDraft {
  const [kind, setKind] = useState<Kind>(initial?.kind ?? 'amount');
  const [text, setText] = useState(
    initial ? (initial.kind === 'amount' ? fromCents : fromHundredths)(initial.value) : '',
  );
  const { value, problem: unreadable } = readTyped(text.replace('%', '').trim() || '0', kind);
  const problem = unreadable ?? (kind === 'amount' && value > worth ? 'too_large' : null);
  const discount = problem ? undefined : value ? { kind, value } : null;
  // Typing the sign is the keyboard's way to switch.
  const type = (next: string): void => {
    if (next.includes('%')) setKind('percent');
    setText(next.replace('%', ''));
  };
  return { kind, text, setKind, setText: type, discount, error: problem ? fieldErrorText(problem) : undefined };
}

export function DiscountInput({
  draft,
  autoFocus,
  onSubmit,
}: {
  draft: DiscountDraft;
  autoFocus?: boolean;
  onSubmit(): void;
}) {
  const t = useText(tillText);
  const terms = useText(termsText);
  const kinds = [
    { value: 'amount', label: terms.amount },
    { value: 'percent', label: t.percent },
  ] as const;
  const look = draft.kind === 'amount' ? ({ kind: 'amount' } as const) : ({ kind: 'quantity', suffix: '%' } as const);
  return (
    <>
      <TextInput
        {...look}
        label={terms.discount}
        value={draft.text}
        error={draft.error}
        autoFocus={autoFocus}
        onChange={draft.setText}
        onSubmitEditing={onSubmit}
      />
      <SegmentedInput hideLabel label={t.discountKind} options={kinds} value={draft.kind} onChange={draft.setKind} />
    </>
  );
}

export function TicketDiscountSheet({ worth, onClose }: { worth: Cents; onClose(): void }) {
  const t = useText(tillText);
  const store = useCartStore();
  const draft = useDiscountDraft(
    useCart((cart) => cart.discount),
    worth,
  );
  function apply(): void {
    if (draft.discount === undefined) return;
    store.setState({ discount: draft.discount });
    onClose();
  }
  return (
    <Sheet visible title={t.ticketDiscount} onClose={onClose} primaryAction={{ label: t.apply, onPress: apply }}>
      <DiscountInput autoFocus draft={draft} onSubmit={apply} />
    </Sheet>
  );
}
