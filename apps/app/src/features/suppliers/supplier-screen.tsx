import { queries } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pending, useQuery } from '@/data';
import { AccountSection } from '@/features/accounts';
import { PartyForm } from '@/features/customers';
import { useText } from '@/i18n';
import { suppliersText } from '@/i18n/suppliers';
import { ListRow, Screen, Section } from '@/ui';

function StoredSupplier({ id }: { id: string }) {
  const t = useText(suppliersText);
  const { data: supplier, error, mutate } = useQuery(queries.getSupplier, { id });
  // The form keeps the values that it starts with, so it must not start from an earlier visit's.
  const [isFresh, setIsFresh] = useState(false);
  useEffect(() => {
    void mutate().finally(() => setIsFresh(true));
  }, [mutate]);
  if (!supplier || !isFresh) {
    return (
      <Screen title={t.supplier} back="/suppliers" width="form">
        <Pending error={error} onRetry={mutate} />
      </Screen>
    );
  }
  return (
    <PartyForm kind="supplier" party={supplier}>
      <AccountSection partyId={id} />
      <Section padded={false}>
        <ListRow
          icon="cart-arrow-down"
          title={t.seePurchases}
          onPress={() => router.push(`/purchases?supplier=${id}`)}
        />
      </Section>
    </PartyForm>
  );
}

export function SupplierScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <PartyForm kind="supplier" party={undefined} /> : <StoredSupplier key={id} id={id} />;
}
