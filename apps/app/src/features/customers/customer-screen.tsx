import { useLocalSearchParams } from 'expo-router';
import { NotFound, useCan, useShopState } from '@/data';
import { CustomerCard } from './customer-card';
import { CustomerHistory } from './customer-history';
import { PartyForm } from './party-form';

export function CustomerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useShopState(({ customers }) => customers.get(id));
  if (!useCan('customers.write')) return customer ? <CustomerCard customer={customer} /> : <NotFound />;
  if (!customer && id !== 'new') return <NotFound />;
  return (
    <PartyForm key={id} kind="customer" party={customer}>
      {customer && <CustomerHistory customer={customer} />}
    </PartyForm>
  );
}
