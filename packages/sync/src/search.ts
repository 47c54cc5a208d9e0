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

/** Keys are computed once for each block, and sorted once for each table. */
function searchIn<Row extends { name: string; active: boolean }>(
  codesOf: (row: Row) => (string | null)[],
): Search<Row> {
  const keyed = oncePer((block: Table<Row>['blocks'][number]) =>
    [...block.values()].map((row) => ({ row, name: searchKey(row.name), key: searchKey(row.name, ...codesOf(row)) })),
  );
  const sorted = oncePer((table: Table<Row>) =>
    table.blocks.flatMap(keyed).sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name))),
  );
  return (table, query, { includeInactive = false, limit = Number.POSITIVE_INFINITY }, keep = () => true) => {
    const terms = searchTerms(query);
    const found: Row[] = [];
    for (const { row, key } of sorted(table)) {
      if (found.length >= limit) break;
      if ((row.active || includeInactive) && keep(row) && matchesTerms(key, terms)) found.push(row);
    }
    return found;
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
  return (
    findByBarcode(products, code) ??
    searchProducts(products, code).find(({ sku }) => sku?.toLowerCase() === code.toLowerCase())
  );
}
