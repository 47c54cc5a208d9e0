import { BILLED_PARTS, formatMoney, type PurchaseFigures } from '@pos/core';
import type { ReactNode } from 'react';
import { termsText, useText } from '@/i18n';
import { purchasesText } from '@/i18n/purchases';
import { Section, SummaryRow } from '@/ui';

/** To be held against the supplier's paper. `children` say what comes of the total. */
export function Totals({ figures, children }: { figures: PurchaseFigures; children?: ReactNode }) {
  const [t, terms] = [useText(purchasesText), useText(termsText)];
  const taxShares = (['taxToCost', 'taxProrated'] as const)
    .filter((part) => figures[part] > 0)
    .map((part) => `${t.parts[part]}: ${formatMoney(figures[part])}`);
  return (
    <Section title={t.totals} gap="sm">
      {BILLED_PARTS.filter((part) => figures[part] !== 0 || part === 'tax').map((part) => (
        <SummaryRow
          key={part}
          label={part === 'tax' ? terms.itbis : t.parts[part]}
          detail={part === 'tax' ? taxShares.join('\n') : undefined}
          value={formatMoney(figures[part])}
        />
      ))}
      <SummaryRow emphasis="total" label={terms.total} value={formatMoney(figures.total)} />
      {children}
    </Section>
  );
}
