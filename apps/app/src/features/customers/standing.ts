import { type Customer, formatMoney, toCents } from '@pos/core';
import { textOf } from '@/i18n';
import { customersText } from '@/i18n/customers';

/** What the customer owes or has in favour, if anything. */
export function standingOf({ balance }: Pick<Customer, 'balance'>): string | undefined {
  const [t, cents] = [textOf(customersText), toCents(balance)];
  return cents === 0 ? undefined : (cents > 0 ? t.owes : t.inFavour)(formatMoney(Math.abs(cents)));
}
