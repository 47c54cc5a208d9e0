import {
  type Customer,
  checkSources,
  type Document,
  type DocumentType,
  fieldRefusal,
  type InvoiceInput,
  linksTo,
  MAX_SOURCES,
  Refused,
  type SaleContext,
  sourceFinder,
  toHundredths,
} from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import { demand } from '../../requests/actor';
import type { CommandContext } from '../../requests/handlers';
import { toBusiness } from '../business';
import { findCustomer } from '../customers';
import { productsForSale } from '../products';
import type { StockMove } from '../stock';
import { approvedDiscount } from './approvals';
import { loadDocuments } from './records';

type SaleInput = Pick<InvoiceInput, 'id' | 'customerId' | 'buyer' | 'pricesIncludeTax' | 'note' | 'lines'>;

/** What the rules need to know to price a sale, quote, order or delivery note. */
interface SaleSetting extends SaleContext {
  warehouseId: string;
  sources: Document[];
}

export async function isActiveWarehouse(tx: Tx, id: string): Promise<boolean> {
  const warehouse = await tx.selectFrom('warehouses').select('active').where('id', '=', id).executeTakeFirst();
  return warehouse?.active ?? false;
}

export async function chosenWarehouse(tx: Tx, id: string): Promise<string> {
  if (!(await isActiveWarehouse(tx, id))) throw new Refused(fieldRefusal('warehouseId', 'not_found'));
  return id;
}

/** A customer created offline may have been refused as a duplicate; the sale then belongs to the existing one. */
async function customerOf(
  { customerId, buyer }: SaleInput,
  { tx, offline }: CommandContext,
): Promise<Customer | undefined> {
  if (!customerId) return undefined;
  const customer = await findCustomer(tx, 'id', customerId);
  return !customer && offline && buyer?.taxId ? findCustomer(tx, 'tax_id', buyer.taxId) : customer;
}

async function sourcesOf({ lines }: SaleInput, { tx, services, actor }: CommandContext): Promise<Document[]> {
  const ids = [...new Set(lines.flatMap(({ source }) => source?.documentId ?? []))];
  if (ids.length === 0) return [];
  demand(actor, 'invoices.compose');
  if (ids.length > MAX_SOURCES) throw new Refused(fieldRefusal('lines', 'too_many'));
  const sources = await loadDocuments(tx, services, actor.businessId, ids);
  return sources.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function loadSaleSetting(
  input: SaleInput & { type: DocumentType },
  { business, warehouseId }: { business: Row<'businesses'>; warehouseId: string },
  context: CommandContext,
): Promise<SaleSetting> {
  const { tx, actor, services, at } = context;
  const sources = await sourcesOf(input, context);
  checkSources({ ...input, pricesIncludeTax: input.pricesIncludeTax ?? business.prices_include_tax }, sources);
  const productIds = input.lines.flatMap((line) => line.productId ?? []);
  const hasCap = business.cashier_discount_cap !== null || business.seller_discount_cap !== null;
  const [products, approved, customer] = await Promise.all([
    productsForSale(tx, productIds, warehouseId),
    hasCap ? approvedDiscount(tx, input.id) : undefined,
    customerOf(input, context),
  ]);
  return {
    business: toBusiness(business, services),
    role: actor.role,
    sellerRole: context.sellerRole,
    sellerName: actor.name,
    issuedAt: at,
    approvedDiscount: approved,
    customer,
    product: (id) => products.get(id)?.product,
    stock: (id) => products.get(id)?.stock ?? 0,
    sourceOf: sourceFinder(sources),
    warehouseId,
    sources,
  };
}

/** With the note and the links of its input, whose lines are in the same order. */
export const withSources = (document: Document, input: SaleInput, { sources }: SaleSetting): Document => ({
  ...document,
  note: input.note ?? null,
  sources: linksTo(sources),
  lines: document.lines.map((line, index) => ({ ...line, source: input.lines[index]?.source ?? null })),
});

/** What leaves the warehouse with a document: whatever a delivery note has not already taken. */
export const stockLeaving = ({ lines }: Document, { product, sourceOf, warehouseId }: SaleSetting): StockMove[] =>
  lines.flatMap(({ productId, qty, source }) =>
    productId && product(productId)?.tracksStock && sourceOf?.(source ?? undefined)?.documentType !== 'delivery'
      ? [{ productId, warehouseId, qty: -toHundredths(qty) }]
      : [],
  );
