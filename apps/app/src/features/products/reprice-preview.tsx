import {
  type Cents,
  formatMoney,
  groupThousands,
  matchesTerms,
  type Product,
  searchKey,
  searchTerms,
  toCents,
} from '@pos/core';
import { useState } from 'react';
import { commonText, termsText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { repricingText } from '@/i18n/repricing';
import { Amount, DataList, EmptyState, SearchField, Text } from '@/ui';

const SHOWN = 30;

interface NewPrice {
  product: Product;
  price: Cents;
}

export const formatCount = (count: number): string => groupThousands(String(count));
export const isChanged = ({ product, price }: NewPrice): boolean => price !== toCents(product.price);

export function RepricePreview({ prices }: { prices: NewPrice[] }) {
  const [t, words, common, terms] = [
    useText(repricingText),
    useText(productsText),
    useText(commonText),
    useText(termsText),
  ];
  const [search, setSearch] = useState('');
  const wanted = searchTerms(search);
  const found = search
    ? prices.filter(({ product }) => matchesTerms(searchKey(product.name, product.sku), wanted))
    : prices;
  const changeOf = (row: NewPrice): string => {
    const change = row.price - toCents(row.product.price);
    return change === 0 ? t.same : `${change > 0 ? '+' : ''}${formatMoney(change)}`;
  };
  return (
    <>
      <Text variant="heading" role="heading" aria-level={2}>
        {t.preview}
      </Text>
      <Text variant="secondary">
        {t.changing(formatCount(prices.filter(isChanged).length), formatCount(prices.length))}
      </Text>
      {prices.length > SHOWN && <SearchField value={search} onChange={setSearch} />}
      <DataList
        label={t.preview}
        scroll={false}
        items={found.slice(0, SHOWN)}
        keyOf={({ product }) => product.id}
        columns={[
          { title: words.product, flex: 2.4, cell: ({ product }) => product.name },
          { title: t.before, numeric: true, cell: ({ product }) => formatMoney(product.price) },
          { title: t.change, numeric: true, cell: changeOf },
          {
            title: t.after,
            numeric: true,
            cell: ({ price }) => <Amount variant="strong">{formatMoney(price)}</Amount>,
          },
        ]}
        row={(row) => ({
          title: row.product.name,
          subtitle: t.was(formatMoney(row.product.price)),
          value: formatMoney(row.price),
          trailing: changeOf(row),
        })}
        empty={
          <EmptyState
            icon="magnify"
            title={search ? common.noMatches : words.none}
            message={search && terms.searchHelp}
          />
        }
      />
      {found.length > SHOWN && <Text variant="secondary">{t.shown(SHOWN)}</Text>}
    </>
  );
}
