import { dayOf, formatDay, type TaxIdConfirmation } from '@pos/core';
import { useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { Notice } from '@/ui';

export function ConfirmedBy({ byName, at }: TaxIdConfirmation) {
  const message = useText(customersText).confirmedBy(byName, formatDay(dayOf(at)));
  return <Notice tone="info" icon="account-check-outline" message={message} />;
}
