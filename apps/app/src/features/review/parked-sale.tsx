import {
  commands,
  type Document,
  type DocumentLine,
  formatDocumentNumber,
  formatMoney,
  fromCents,
  type InvoiceInput,
  priceSale,
  queries,
  Refused,
  type ReviewFlag,
  toCents,
} from '@pos/core';
import type { Shop } from '@pos/sync';
import { Pending, useQuery, useShop } from '@/data';
import { termsText, useText } from '@/i18n';
import { reviewText } from '@/i18n/review';
import { signingText } from '@/i18n/signing';
import { Notice, Section, SummaryRow } from '@/ui';

interface Sale extends Pick<Document, 'buyer'>, Partial<Pick<Document, 'taxTotal' | 'tip' | 'total'>> {
  lines: (Pick<InvoiceInput['lines'][number], 'qty' | 'description' | 'unitPrice' | 'discount'> &
    Partial<Pick<DocumentLine, 'subtotal'>>)[];
  payments: Pick<Document['payments'][number], 'method' | 'tendered'>[];
}

/** As recording it would price it. One that cannot be priced is shown as it was sent. */
function asCharged(shop: Shop, input: InvoiceInput): Sale {
  const sent = { ...input, payments: input.payments.map(({ method, amount }) => ({ method, tendered: amount })) };
  try {
    const { lines, taxAmount, tip, total } = priceSale(input, shop.saleContext(input));
    return { ...sent, lines, taxTotal: fromCents(taxAmount), tip: fromCents(tip), total: fromCents(total) };
  } catch (error) {
    if (error instanceof Refused) return sent;
    throw error;
  }
}

function SaleSummary({ title, sale }: { title: string; sale: Sale }) {
  const terms = useText(termsText);
  const some = (amount: string | undefined): amount is string => toCents(amount ?? '0') > 0;
  return (
    <Section title={title} gap="xs">
      {sale.buyer && <SummaryRow label={terms.customer} detail={sale.buyer.name} value={sale.buyer.taxId ?? ''} />}
      {sale.lines.map(({ qty, description = '', unitPrice, discount, subtotal }, index) => (
        <SummaryRow
          // biome-ignore lint/suspicious/noArrayIndexKey: a line is known by its place
          key={index}
          label={description}
          detail={[
            unitPrice ? `${qty} × ${formatMoney(unitPrice)}` : qty,
            ...(some(discount) ? [`${terms.discount} ${formatMoney(discount)}`] : []),
          ].join('\n')}
          value={subtotal ? formatMoney(subtotal) : ''}
        />
      ))}
      {some(sale.taxTotal) && <SummaryRow label={terms.itbis} value={formatMoney(sale.taxTotal)} />}
      {some(sale.tip) && <SummaryRow label={terms.tip} value={formatMoney(sale.tip)} />}
      {sale.total && <SummaryRow emphasis="total" label={terms.total} value={formatMoney(sale.total)} />}
      {sale.payments.map(({ method, tendered }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: so is a payment
        <SummaryRow key={index} label={terms.methods[method]} value={formatMoney(tendered)} />
      ))}
    </Section>
  );
}

function RecordedSale({ id }: { id: string }) {
  const t = useText(reviewText);
  const { data, error, mutate } = useQuery(queries.getDocument, { id });
  if (!data) return <Pending error={error} onRetry={mutate} />;
  return <SaleSummary title={t.recordedSale(formatDocumentNumber(data.number ?? 0, data.type))} sale={data} />;
}

/** What the till charged, and the sale that the server has under the same id. */
export function ParkedSale({ flag: { input, document, landed } }: { flag: ReviewFlag }) {
  const t = useText(reviewText);
  const { parked } = useText(signingText);
  const shop = useShop();
  const sent = commands.issueInvoice.input.safeParse(input).data;
  return (
    <>
      {sent?.signed && !landed && <Notice tone="warning" message={parked(sent.signed.encf)} />}
      {sent && !landed && <SaleSummary title={t.sentSale} sale={asCharged(shop, sent)} />}
      {document && <RecordedSale id={document.id} />}
    </>
  );
}
