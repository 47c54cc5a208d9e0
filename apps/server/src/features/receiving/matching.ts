import {
  barcodeKey,
  type ExpenseCode,
  foldText,
  fromHundredths,
  GOODS_FOR_RESALE,
  type InboxItem,
  itemKeyOf,
  type LineMatch,
  MAX_PURCHASE_LINES,
  type ReceivedEcf,
  toHundredths,
} from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';

const SERVICES: ExpenseCode = '02';

/** What was chosen last time for this supplier's item; else the product with its barcode; else the one with its name. */
async function matchLines(tx: Tx, { lines, ecfType }: ReceivedEcf, supplierId: string | null): Promise<LineMatch[]> {
  if (lines.length > MAX_PURCHASE_LINES) return [];
  // A debit note mostly raises the price of goods that have already come in.
  if (ecfType === 'E33') return lines.map(() => ({ productId: null, packSize: '1' }));
  const wanted = lines.map((line, position) => ({
    position,
    key: itemKeyOf(line),
    barcode: line.code && barcodeKey(line.code),
    name: foldText(line.description),
    written: line.description,
  }));
  // A search key is the folded name and then the codes, so the length tells the name from a longer one.
  const { rows } = await sql<{ product_id: string | null; pack: number | null }>`
    select known.pack_hundredths as pack, case
      when known.item_key is not null then (select id from products where id = known.product_id and active)
      else coalesce(
        (select id from products where barcode_key = line.barcode and active),
        (select (array_agg(id))[1] from products
         where search_key between line.name and (line.name || '!') and active
           and length(name) = length(line.written) having count(*) = 1))
      end as product_id
    from json_to_recordset(${JSON.stringify(wanted)})
      as line (position int, key text, barcode text, name text, written text)
    left join supplier_items known on known.supplier_id = ${supplierId} and known.item_key = line.key
    order by line.position`.execute(tx);
  return rows.map(({ product_id, pack }) => ({
    productId: product_id,
    packSize: fromHundredths((product_id && pack) || 100),
  }));
}

export async function propose(tx: Tx, ecf: ReceivedEcf, supplierId: string | null): Promise<InboxItem['proposal']> {
  const last = await tx
    .selectFrom('purchases')
    .select('expense_code')
    .where('supplier_id', '=', supplierId)
    .where('voided', '=', false)
    .orderBy('day', 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  const hasGoods = ecf.lines.some(({ kind }) => kind === 'goods');
  return {
    expenseCode: last?.expense_code ?? (hasGoods ? GOODS_FOR_RESALE : SERVICES),
    matches: await matchLines(tx, ecf, supplierId),
    returnsStock: ecf.reference?.annuls ?? false,
  };
}

/** An item left with no product is remembered only where one was proposed, so that a later product can still match. */
export async function remember(tx: Tx, item: InboxItem, supplierId: string, matches: LineMatch[]): Promise<void> {
  const rows = item.ecf.lines.flatMap((line, index) => {
    const match = matches[index];
    if (!match || !(match.productId ?? item.proposal.matches[index]?.productId)) return [];
    return { item_key: itemKeyOf(line), product_id: match.productId, pack: toHundredths(match.packSize) };
  });
  await sql`
    insert into supplier_items (supplier_id, item_key, product_id, pack_hundredths)
    select distinct on (item_key) ${supplierId}::uuid, item_key, product_id, pack
    from json_to_recordset(${JSON.stringify(rows)}) as chosen (item_key text, product_id uuid, pack bigint)
    on conflict (business_id, supplier_id, item_key)
    do update set product_id = excluded.product_id, pack_hundredths = excluded.pack_hundredths`.execute(tx);
}
