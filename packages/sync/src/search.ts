import { barcodeKey, type Customer, foldText, matchesTerms, type Product, searchTerms } from '@pos/core';
import type { Block } from './block';
import type { Table } from './table';

interface SearchOptions<Row> {
  includeInactive?: boolean;
  /** Without one, every row that matches is parsed and merged: seconds, on a phone in a large shop. */
  limit?: number;
  keep?: ((row: Row) => boolean) | undefined;
}

/** A tab ends each part. It sorts before any letter, so codes only order rows of the same name. */
const keyOfParts = (...parts: (string | null | undefined)[]): string => foldText(`${parts.join('\t')}\t`);

export const productSearchKey = ({ name, sku, barcode }: Product): string => keyOfParts(name, sku, barcode);

export const customerSearchKey = ({ name, taxId, phone }: Customer): string =>
  keyOfParts(name, taxId, phone, phone?.replace(/\D/g, ''));

/** A term this long is missing from most blocks. */
const RARE_TERM_LENGTH = 7;

interface Match<Row> {
  block: Block<Row>;
  index: number;
  key: string;
  row: Row;
}

/** Keeps them from the last to the first. */
function insert<Row>(matches: Match<Row>[], match: Match<Row>): void {
  let low = 0;
  for (let high = matches.length; low < high; ) {
    const middle = (low + high) >> 1;
    if ((matches[middle]?.key ?? '') > match.key) low = middle + 1;
    else high = middle;
  }
  matches.splice(low, 0, match);
}

/** Merges the blocks, which are each in order, and reads no further in one than its next match. */
function search<Row extends { active: boolean }>(
  table: Table<Row>,
  terms: readonly string[],
  { includeInactive = false, limit = Number.POSITIVE_INFINITY, keep = () => true }: SearchOptions<Row>,
): Row[] {
  const longest = terms.reduce((a, b) => (b.length > a.length ? b : a), '');
  const waiting: Match<Row>[] = [];
  function advance(block: Block<Row>, from: number): void {
    const keys = block.searchKeys;
    for (let index = from; index < keys.length; index++) {
      const key = keys[index] ?? '';
      const row = key.includes(longest) && matchesTerms(key, terms) && block.at(index);
      if (!row || !(row.active || includeInactive) || !keep(row)) continue;
      insert(waiting, { block, index, key, row });
      return;
    }
  }
  for (const block of table.blocks) if (longest.length < RARE_TERM_LENGTH || block.mentions(longest)) advance(block, 0);
  const found: Row[] = [];
  for (let next = waiting.pop(); next && found.length < limit; next = waiting.pop()) {
    found.push(next.row);
    advance(next.block, next.index + 1);
  }
  return found;
}

/** By name, SKU or barcode, sorted by name. An empty query lists them all. */
export function searchProducts(
  products: Table<Product>,
  query: string,
  { categoryId, keep = () => true, ...options }: SearchOptions<Product> & { categoryId?: string | null } = {},
): Product[] {
  const isWanted = (product: Product): boolean => (!categoryId || product.categoryId === categoryId) && keep(product);
  return search(products, searchTerms(query), { ...options, keep: isWanted });
}

/** By name, tax id or phone, sorted by name. Tax ids and phones may be typed with or without dashes. */
export function searchCustomers(
  customers: Table<Customer>,
  query: string,
  options: SearchOptions<Customer> = {},
): Customer[] {
  return search(customers, searchTerms(/^[\d\s()-]+$/.test(query) ? query.replace(/[()-]/g, '') : query), options);
}

/** The active product with this barcode, as UPC-A or EAN-13. */
export function findByBarcode(products: Table<Product>, barcode: string): Product | undefined {
  const key = barcodeKey(barcode.trim());
  const keep = (product: Product): boolean => product.barcode !== null && barcodeKey(product.barcode) === key;
  return key ? search(products, [keyOfParts(key.replace(/^0{1,2}/, ''))], { keep, limit: 1 })[0] : undefined;
}

/** The active product with this barcode or, failing that, this SKU. */
export function findByCode(products: Table<Product>, code: string): Product | undefined {
  const keep = ({ sku }: Product): boolean => sku?.toLowerCase() === code.toLowerCase();
  return findByBarcode(products, code) ?? search(products, [keyOfParts('', code)], { keep, limit: 1 })[0];
}
