import { barcodeKey, type Customer, matchesTerms, type Product, searchKey, searchTerms } from '@pos/core';
import type { Table } from './table';

export interface SearchOptions {
  includeInactive?: boolean;
  limit?: number;
}

function oncePer<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}

type Search<Row> = (table: Table<Row>, query: string, options: SearchOptions, keep?: (row: Row) => boolean) => Row[];

interface Keyed<Row> {
  row: Row;
  key: string;
}

const byKey = (a: Keyed<unknown>, b: Keyed<unknown>): number => (a.key < b.key ? -1 : Number(a.key > b.key));

/** The first `limit` in order, in one pass: a till shows a screenful, and need not wait for the rest to be sorted. */
function firstOf<Row>(blocks: Keyed<Row>[][], limit: number, wanted: (entry: Keyed<Row>) => boolean): Keyed<Row>[] {
  const found: Keyed<Row>[] = [];
  let last: string | undefined;
  for (const block of blocks) {
    for (const entry of block) if ((last === undefined || entry.key < last) && wanted(entry)) found.push(entry);
    if (found.length <= 2 * limit) continue;
    found.sort(byKey).length = limit;
    last = found.at(-1)?.key;
  }
  return found.sort(byKey).slice(0, limit);
}

/** Keys are computed once for each block and, for whole lists, sorted once for each table. */
function searchIn<Row extends { name: string; active: boolean }>(
  codesOf: (row: Row) => (string | null)[],
): Search<Row> {
  // A line end sorts before any letter, so the codes only order rows of the same name.
  const keyed = oncePer((block: Table<Row>['blocks'][number]) =>
    Array.from(block.values(), (row) => ({ row, key: searchKey(`${row.name}\n`, ...codesOf(row)) })),
  );
  const sorted = oncePer((table: Table<Row>) => table.blocks.flatMap(keyed).sort(byKey));
  return (table, query, { includeInactive = false, limit }, keep = () => true) => {
    const terms = searchTerms(query);
    const wanted = ({ row, key }: Keyed<Row>): boolean =>
      matchesTerms(key, terms) && (row.active || includeInactive) && keep(row);
    const found = limit === undefined ? sorted(table).filter(wanted) : firstOf(table.blocks.map(keyed), limit, wanted);
    return found.map(({ row }) => row);
  };
}

const productSearch = searchIn<Product>(({ sku, barcode }) => [sku, barcode]);
const customerSearch = searchIn<Customer>(({ taxId, phone }) => [taxId, phone, phone?.replace(/\D/g, '') ?? null]);

/** By name, SKU or barcode, sorted by name. An empty query lists them all. */
export function searchProducts(
  products: Table<Product>,
  query: string,
  options: SearchOptions & { categoryId?: string | null; keep?: ((product: Product) => boolean) | undefined } = {},
): Product[] {
  const { categoryId, keep = () => true } = options;
  return productSearch(
    products,
    query,
    options,
    (product) => (!categoryId || product.categoryId === categoryId) && keep(product),
  );
}

/** By name, tax id or phone, sorted by name. Tax ids and phones may be typed with or without dashes. */
export function searchCustomers(customers: Table<Customer>, query: string, options: SearchOptions = {}): Customer[] {
  return customerSearch(customers, /^[\d\s()-]+$/.test(query) ? query.replace(/[()-]/g, '') : query, options);
}

const barcodesOf = oncePer((block: Table<Product>['blocks'][number]) => {
  const byBarcode = new Map<string, Product>();
  for (const product of block.values()) {
    if (product.barcode && product.active) byBarcode.set(barcodeKey(product.barcode), product);
  }
  return byBarcode;
});

/** The active product with this barcode, as UPC-A or EAN-13. */
export function findByBarcode(products: Table<Product>, barcode: string): Product | undefined {
  const key = barcodeKey(barcode.trim());
  for (const block of products.blocks) {
    const product = barcodesOf(block).get(key);
    if (product) return product;
  }
  return undefined;
}

/** The active product with this barcode or, failing that, this SKU. */
export function findByCode(products: Table<Product>, code: string): Product | undefined {
  const keep = ({ sku }: Product): boolean => sku?.toLowerCase() === code.toLowerCase();
  return findByBarcode(products, code) ?? searchProducts(products, code, { keep, limit: 1 })[0];
}
