import { type SaleCustomer, TILL_ECF_TYPES } from '@pos/core';
import { useShop } from '@/data';
import { termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { Notice } from '@/ui';
import { useCartStore } from './cart-store';

const tillTypeOf = (customer: SaleCustomer | null | undefined) =>
  TILL_ECF_TYPES.find((type) => type === customer?.ecfType);

/** A customer brings their usual receipt type, and takes it away again. */
export function useChooseCustomer(): (customer: SaleCustomer | null | undefined) => void {
  const [store, shop] = [useCartStore(), useShop()];
  return (customer) =>
    store.change((cart) => {
      const cameWithCustomer = cart.ecfType === shop.getSnapshot().customers.get(cart.customerId ?? '')?.ecfType;
      const ecfType = tillTypeOf(customer) ?? (cameWithCustomer ? 'E32' : cart.ecfType);
      return { ...cart, customerId: customer?.id ?? null, ecfType };
    });
}

/** For a customer whose usual type the till does not issue. */
export function UsualTypeNotice({ customer }: { customer: SaleCustomer | undefined }) {
  const [t, { ecfTypes }] = [useText(tillText), useText(termsText)];
  if (!customer?.ecfType || tillTypeOf(customer)) return null;
  return <Notice tone="warning" message={t.notAtTill(`${ecfTypes[customer.ecfType]} (${customer.ecfType})`)} />;
}
