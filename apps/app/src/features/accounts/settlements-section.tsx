import { formatDay, formatMoney, queries } from '@pos/core';
import { router } from 'expo-router';
import { useCan, useQuery } from '@/data';
import { useText } from '@/i18n';
import { accountsText } from '@/i18n/accounts';
import { Button, ListRow, Section } from '@/ui';
import { entryName, useEntryLink } from './entries';

interface SettlementsSectionProps {
  /** An invoice, a purchase or a note. */
  entryId: string;
  /** The customer, while they have some of it left to pay. */
  debtorId?: string | null;
}

/** A document's own part of each payment, withholding and note set against it. Nothing, if it was never owed. */
export function SettlementsSection({ entryId, debtorId }: SettlementsSectionProps) {
  const t = useText(accountsText);
  const [collects, linkOf] = [useCan('debts.collect'), useEntryLink()];
  const parts = useQuery(queries.listSettlements, { id: entryId }).data?.items;
  if (!parts || (parts.length === 0 && !debtorId)) return null;
  const pay = (): void => router.push(`/accounts/${debtorId}/pay?entry=${entryId}`);
  return (
    <Section
      title={t.settlements}
      description={parts.length === 0 ? t.noSettlements : undefined}
      padded={false}
      action={debtorId && collects && <Button variant="text" label={t.pay.customer} onPress={pay} />}
    >
      {parts.map((part) => (
        <ListRow
          key={part.id}
          title={entryName(part)}
          subtitle={formatDay(part.day)}
          value={formatMoney(part.part)}
          onPress={linkOf(part)}
        />
      ))}
    </Section>
  );
}
