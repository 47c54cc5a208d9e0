import type { Customer } from '@pos/core';
import { router } from 'expo-router';
import { useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { ListRow, Section } from '@/ui';
import { AccountSection } from '../accounts';

/** What a stored customer has bought and owes. */
export function CustomerHistory({ customer: { id } }: { customer: Customer }) {
  const t = useText(customersText);
  return (
    <>
      <AccountSection partyId={id} />
      <Section padded={false}>
        <ListRow
          icon="file-document-outline"
          title={t.documents}
          subtitle={t.documentsHelp}
          onPress={() => router.push(`/documents?customer=${id}`)}
        />
      </Section>
    </>
  );
}
