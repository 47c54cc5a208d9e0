import { SALE_ECF_TYPES, type SaleEcfType } from '@pos/core';
import { termsText, useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import type { Option } from '@/ui';

const COMMONEST_FIRST = ['E32', ...SALE_ECF_TYPES.filter((type) => type !== 'E32')] as const;

export function useReceiptTypeOptions(): Option<SaleEcfType>[] {
  const [{ typeIsFor }, { ecfTypes }] = [useText(customersText), useText(termsText)];
  return COMMONEST_FIRST.map((value) => ({
    value,
    label: `${ecfTypes[value]} ${value}`,
    description: typeIsFor[value],
  }));
}
