import { fromCents, fromHundredths, type ImportKind, type PartyKind, stockField } from '@pos/core';
import type { PartyRecord, SheetRecord, Shop } from '@pos/sheets';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Slice } from '../../requests/handlers';
import { COST_COLUMN, toProduct } from '../products';

const PAGE_ROWS = 100;
const BEFORE_ALL: Position = { search_key: '', id: '00000000-0000-0000-0000-000000000000' };

interface Position {
  search_key: string;
  id: string;
}

type PageReader<Item> = (tx: Tx, after: Position) => Promise<[Position, Item][]>;

export const PARTY_OF = { customers: 'customer', suppliers: 'supplier' } as const;

export async function readShop(tx: Tx): Promise<Shop> {
  const business = await tx.selectFrom('businesses').select('prices_include_tax').executeTakeFirstOrThrow();
  const warehouses = await tx
    .selectFrom('warehouses')
    .select(['id', 'name'])
    .where('active', '=', true)
    .orderBy('main', 'desc')
    .orderBy('name')
    .execute();
  return { pricesIncludeTax: business.prices_include_tax, warehouses };
}

const follows = ({ search_key, id }: Position) => sql<boolean>`(search_key, id) > (${search_key}, ${id})`;

const CATEGORY_COLUMN = sql<string | null>`(
  select name from categories c where c.business_id = products.business_id and c.id = products.category_id
)`.as('category');

export const LEVELS_COLUMN = sql<Record<string, number> | null>`(
  select json_object_agg(warehouse_id, qty_hundredths) from stock_levels s
  where s.business_id = products.business_id and s.product_id = products.id
)`.as('levels');

const OPENING_COLUMN = sql<number | null>`(
  select amount_cents from account_entries e where e.business_id = parties.business_id and e.id = parties.id
)`.as('opening_cents');

const productPage: PageReader<SheetRecord> = async (tx, after) => {
  const rows = await tx
    .selectFrom('products')
    .selectAll()
    .select([COST_COLUMN, CATEGORY_COLUMN, LEVELS_COLUMN])
    .where(follows(after))
    .orderBy('search_key')
    .orderBy('id')
    .limit(sql.lit(PAGE_ROWS))
    .execute();
  return rows.map((row) => {
    const levels = Object.entries(row.levels ?? {}).map(([id, qty]) => [stockField(id), fromHundredths(qty)]);
    return [row, { ...toProduct(row), category: row.category, ...Object.fromEntries(levels) }];
  });
};

const partyPage =
  (kind: PartyKind): PageReader<PartyRecord> =>
  async (tx, after) => {
    const rows = await tx
      .selectFrom('parties')
      .selectAll()
      .select(OPENING_COLUMN)
      .where('kind', '=', kind)
      .where(follows(after))
      .orderBy('search_key')
      .orderBy('id')
      .limit(sql.lit(PAGE_ROWS))
      .execute();
    return rows.map((row) => [
      row,
      {
        id: row.id,
        name: row.name,
        taxId: row.tax_id,
        phone: row.phone,
        email: row.email,
        creditLimit: row.credit_limit_cents === null ? null : fromCents(row.credit_limit_cents),
        openingBalance: row.opening_cents ? fromCents(row.opening_cents) : null,
        balance: fromCents(row.balance_cents),
        active: row.active,
      },
    ]);
  };

async function* allPages<Item>(slice: Slice, read: PageReader<Item>): AsyncGenerator<Item[]> {
  let after: Position | undefined = BEFORE_ALL;
  while (after) {
    const from: Position = after;
    const page: [Position, Item][] = await slice((tx) => read(tx, from));
    yield page.map(([, item]) => item);
    after = page[PAGE_ROWS - 1]?.[0];
  }
}

export const partyPages = (slice: Slice, kind: PartyKind): AsyncGenerator<PartyRecord[]> =>
  allPages(slice, partyPage(kind));

/** The whole list in alphabetical order, inactive records included. */
export const recordPages = (slice: Slice, kind: ImportKind): AsyncGenerator<SheetRecord[]> =>
  kind === 'products' ? allPages(slice, productPage) : partyPages(slice, PARTY_OF[kind]);
