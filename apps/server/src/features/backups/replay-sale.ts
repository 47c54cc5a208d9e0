import {
  buyerOf,
  chargedToAccount,
  type Document,
  fromCents,
  type LostRecord,
  Refused,
  sumOf,
  toCents,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import { nextNumber } from '../../db/series';
import { refuseViolations, together } from '../../db/statements';
import type { CommandContext } from '../../requests/handlers';
import { loadBusiness, mainWarehouseId } from '../business';
import { contactValues, findCustomer } from '../customers';
import { chargeAccount, concernsBuyer, documentSearchKey, fileDocument, withEcf } from '../documents';
import { enqueue, PRODUCTION } from '../fiscal';
import { openEntries } from '../ledger';
import { productsForSale } from '../products';
import { addToShift, findSellingShift } from '../shifts';
import { moveStock } from '../stock';
import type { Deed, KeptEcf } from './proofs';
import { adoptRange } from './resuming';

type Lose = (lost: LostRecord) => void;

/** One made since the backup is made again from the receipt, so that a debt keeps its debtor. */
async function customerIdOf(
  { customerId, buyer }: Document,
  { tx }: CommandContext,
  lose: Lose,
): Promise<string | null> {
  if (!customerId || (await findCustomer(tx, 'id', customerId))) return customerId;
  const same = buyer?.taxId && (await findCustomer(tx, 'tax_id', buyer.taxId));
  if (same) return same.id;
  lose('customer');
  const contact = { name: buyer?.name ?? customerId, taxId: buyer?.taxId ?? null, phone: null, email: null };
  await tx
    .insertInto('parties')
    .values({ id: customerId, ...contactValues('customer', contact), credit_limit_cents: 0, active: true })
    .execute();
  return customerId;
}

/** Credit from a return that the backup lacks cannot be spent, so that part stays owed until the return is entered. */
async function balanceOf(
  sale: Document,
  customerId: string | null,
  { tx }: CommandContext,
  lose: Lose,
): Promise<string> {
  const spent = chargedToAccount(sale.payments) - toCents(sale.balance);
  if (!customerId || spent <= 0) return sale.balance;
  const credit = sumOf(await openEntries(tx, customerId), ({ open_cents }) => Math.max(0, -open_cents));
  if (credit < spent) lose('storeCredit');
  return fromCents(toCents(sale.balance) + Math.max(0, spent - credit));
}

/** Its own, unless the restored server has given that to another. */
async function numberOf({ number }: Document, { tx }: CommandContext): Promise<number> {
  const holder = tx.selectFrom('documents').select('id').where('type', '=', 'invoice').where('number', '=', number);
  if (await holder.executeTakeFirst()) return nextNumber(tx, 'invoice');
  await sql`
    update business_counters set last_numbers = last_numbers || jsonb_build_object('invoice', ${number}::bigint)
    where coalesce((last_numbers ->> 'invoice')::bigint, unused_series_at) < ${number}`.execute(tx);
  return number as number;
}

const signedAs = (sale: Document, ecf: KeptEcf, { services }: CommandContext): Document =>
  withEcf(
    { ...sale, buyer: ecf.buyer && buyerOf({ foreignId: null, ...ecf.buyer }) },
    { ...ecf, signedAt: new Date(ecf.signedAt) },
    services,
  );

/** Stores the sale as the server first answered it. Nothing is priced or judged again. */
export async function refileSale(sale: Document, deed: Deed, context: CommandContext): Promise<Document> {
  const { tx, actor, at } = context;
  const lose: Lose = (lost) => context.object({ code: 'replay_incomplete', lost });
  const shift = sale.shiftId ? await findSellingShift(tx, sale.shiftId) : undefined;
  if (sale.shiftId && !shift) lose('shift');
  const warehouse = await tx
    .selectFrom('warehouses')
    .select('id')
    .where('id', '=', sale.warehouseId)
    .executeTakeFirst();
  const warehouseId = warehouse?.id ?? (await mainWarehouseId(tx));
  const productIds = sale.lines.flatMap(({ productId }) => productId ?? []);
  const products = await productsForSale(tx, productIds, warehouseId);
  if (productIds.some((id) => !products.has(id))) lose('product');
  const lines = sale.lines.map((line) => (products.has(line.productId ?? '') ? line : { ...line, productId: null }));
  const customerId = await customerIdOf(sale, context, lose);
  const balance = await balanceOf(sale, customerId, context, lose);

  const made = { ...sale, lines, customerId, balance, shiftId: shift?.id ?? null };
  const waits = sale.fiscalStatus === 'queued' && !deed.ecf && !deed.problems?.some(concernsBuyer);
  const document = await fileDocument(
    deed.ecf ? signedAs(made, deed.ecf, context) : made,
    {
      warehouseId,
      replaces: {
        ...{ number: await numberOf(sale, context), revision: sale.revision - 1, lines: [] },
        ...{ sellerId: actor.userId, sellerName: sale.sellerName, publicToken: sale.publicPath.slice(-sale.id.length) },
      },
      writes: waits ? [enqueue('number', sale.id, context.services.now())] : [],
    },
    context,
  );
  const moves = lines.flatMap(({ productId, qty }) =>
    productId && products.get(productId)?.product.tracksStock
      ? { productId, warehouseId, qty: -toHundredths(qty) }
      : [],
  );
  await moveStock(tx, moves, { reason: 'sale', documentId: sale.id, at });
  if (shift) await addToShift(tx, shift, document);
  await chargeAccount(tx, document);
  return document;
}

/**
 * As the tables' owner, gives a stored sale the e-CF that it had, unless it has one. DGII probably holds it, so it is
 * asked before anything is sent.
 */
export async function returnEcf(sale: Document, ecf: KeptEcf, context: CommandContext): Promise<void> {
  const { tx, actor, services } = context;
  const { encf, buyer } = ecf;
  const ours = sql`business_id = ${actor.businessId}`;
  const { rows } = await sql<{ number: number }>`
    select number from documents where ${ours} and id = ${sale.id}
      and not exists (select from ecfs where ${ours} and document_id = ${sale.id} and ending is null)`.execute(tx);
  if (!rows[0]) return;
  // Once numbering has resumed, nobody would look at how far such a range had gone.
  if (ecf.range && (await loadBusiness(tx, actor.businessId)).numbering_held)
    await adoptRange(tx, actor.businessId, ecf.range);
  const position = Number(encf.slice(3));
  await together(
    sql`update documents
        set encf = ${encf}, search_key = ${documentSearchKey({ ...sale, ...rows[0], encf, buyer })},
          buyer_tax_id = ${buyer?.taxId}, buyer_foreign_id = ${buyer?.foreignId}, buyer_name = ${buyer?.name}
        where ${ours} and id = ${sale.id}`,
    sql`insert into ecfs (environment, encf, document_id, xml, security_code, signed_at, sequence_expires_on)
        values (${PRODUCTION}, ${encf}, ${sale.id}, ${ecf.xml}, ${ecf.securityCode}, ${ecf.signedAt}, ${ecf.sequenceExpiresOn})`,
    sql`update sequences set last_used = ${position}, next_number = ${position + 1}
        where ${ours} and environment = ${PRODUCTION} and ecf_type = ${sale.ecfType}
          and ${position} between next_number and end_number`,
    sql`delete from outbox where ${ours} and document_id = ${sale.id} and task = 'number'`,
    sql`insert into outbox (document_id, environment, task, due_at, maybe_sent)
        values (${sale.id}, ${PRODUCTION}, 'deliver', ${services.now()}, true)`,
  )
    .execute(tx)
    .catch(refuseViolations({ ecfs_number: { code: 'encf_issued_again', encf } }));
}

/** Only a till's sale can be stored from its answer alone: it carries on no other document. */
export function saleOf({ id, result }: Deed): Document {
  const sale = result as Document;
  if (sale.id !== id || sale.type !== 'invoice' || sale.sources.length > 0)
    throw new Refused({ code: 'replay_unproven' });
  return sale;
}
