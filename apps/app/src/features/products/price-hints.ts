import {
  costOfStock,
  field,
  formatMoney,
  fromCents,
  lineAmounts,
  marginPercent,
  normalizeTypedNumber,
  toCents,
} from '@pos/core';
import { textOf } from '@/i18n';
import { productsText } from '@/i18n/products';
import type { ProductValues } from './product-values';

const ONE = 100;

/** What follows from a typed price and cost: the price in the other mode, and the margin as reports count it. */
export function priceHints(
  { price, cost, tax }: Pick<ProductValues, 'price' | 'cost' | 'tax'>,
  pricesIncludeTax: boolean,
): { price?: string | undefined; cost?: string } {
  const t = textOf(productsText);
  const validPrice = field.amount.safeParse(normalizeTypedNumber(price)).data;
  if (!validPrice) return {};
  const { subtotal, total } = lineAmounts(
    { qty: ONE, unitPrice: toCents(validPrice), discount: 0, tax },
    pricesIncludeTax,
  );
  const other = pricesIncludeTax ? t.withoutTaxIs(formatMoney(subtotal)) : t.withTaxIs(formatMoney(total));
  const hints = { price: tax === 'exempt' ? undefined : other };
  const validCost = field.cost.safeParse(normalizeTypedNumber(cost)).data;
  if (!validCost) return hints;
  const spent = costOfStock(ONE, validCost);
  const margin = subtotal - spent;
  const percent = marginPercent({ margin: fromCents(margin), cost: fromCents(spent) }) ?? 0;
  return { ...hints, cost: margin < 0 ? t.loses(formatMoney(-margin)) : t.earns(formatMoney(margin), percent) };
}
