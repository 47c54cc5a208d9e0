import { type DocumentSummary, formatDateTime, formatDocumentNumber, formatMoney, queries } from '@pos/core';
import { useQuery } from '@/data';
import { termsText, useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { ListRow, Section } from '@/ui';

const SHOWN = 5;

export interface LatestSalesProps {
  offers?(sale: DocumentSummary): boolean;
  onPick(number: string): void;
}

/** The customer has often just paid, so this spares typing the receipt's number. */
export function LatestSales({ offers = () => true, onPick }: LatestSalesProps) {
  const [t, { anonymous }] = [useText(returnsText), useText(termsText)];
  const { data } = useQuery(queries.listDocuments, { type: 'invoice', status: 'confirmed' });
  const sales = (data?.items ?? []).filter(offers).slice(0, SHOWN);
  if (sales.length === 0) return null;
  return (
    <Section padded={false} title={t.latest}>
      {sales.map(({ id, number, buyer, issuedAt, total }) => {
        const name = formatDocumentNumber(number ?? 0, 'invoice');
        return (
          <ListRow
            key={id}
            title={buyer?.name ?? anonymous}
            subtitle={formatDateTime(issuedAt)}
            value={formatMoney(total)}
            trailing={name}
            onPress={() => onPick(name)}
          />
        );
      })}
    </Section>
  );
}
