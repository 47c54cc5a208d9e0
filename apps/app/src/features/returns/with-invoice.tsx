import { type Document, dayOf, formatDay, formatDocumentNumber, queries } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { Pending, useQuery } from '@/data';
import { termsText, textOf } from '@/i18n';
import { Screen } from '@/ui';

export const invoiceNumber = ({ number, type }: Document): string => formatDocumentNumber(number ?? 0, type);

/** "F-000012 · Constructora del Este SRL · 06/01/2027". */
export const aboutInvoice = (invoice: Document): string =>
  [invoiceNumber(invoice), invoice.buyer?.name ?? textOf(termsText).anonymous, formatDay(dayOf(invoice.issuedAt))].join(
    ' · ',
  );

/** Shows the form once the invoice that the address names is read. */
export function WithInvoice({ title, Form }: { title: string; Form: ComponentType<{ invoice: Document }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, mutate } = useQuery(queries.getDocument, { id });
  if (data) return <Form key={id} invoice={data} />;
  return (
    <Screen title={title} back="/">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
