import { availableCredit, type Cents, formatMoney, queries, type SaleCustomer, sumOf, toCents } from '@pos/core';
import { useQuery } from '@/data';
import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { Notice } from '@/ui';

/** A delivery may be paid on arrival, so the limit only warns. Unwarned, the goods would leave and their invoice be refused. */
export function CreditWarning({ customer, total }: { customer: SaleCustomer; total: Cents }) {
  const t = useText(editorText);
  const available = availableCredit(customer);
  const { data } = useQuery(
    queries.listDocuments,
    available === null ? null : { type: 'delivery', status: 'confirmed', customerId: customer.id },
  );
  const unbilled = sumOf(data?.items ?? [], (delivery) => toCents(delivery.total));
  if (available === null || unbilled + total <= available) return null;
  const passes = t.overCreditLimit(formatMoney(available));
  return <Notice tone="warning" message={unbilled > 0 ? `${passes} ${t.unbilled(formatMoney(unbilled))}` : passes} />;
}
