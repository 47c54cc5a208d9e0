import { type CostLayer, type Hundredths, type Intake, intakesOf, replayCosts } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { insertRows, together } from '../../db/statements';
import { isCreditNote, notesOf, type Stored, toCosted } from './rows';

type Layer = CostLayer & { purchaseId: string };

interface Standing {
  id: string;
  tracksStock: boolean;
  /** In all warehouses: a product has one cost. */
  stock: Hundredths;
  cost: number | null;
  /** This purchase's and all the later ones. Null if it did not have the product before. */
  layers: Layer[] | null;
}

async function standingsOf(tx: Tx, purchaseId: string, productIds: string[]): Promise<Standing[]> {
  const { rows } = await sql<Standing>`
    select p.id, p.tracks_stock as "tracksStock",
      (select coalesce(sum(qty_hundredths), 0)::bigint from stock_levels where product_id = p.id) as stock,
      (select cost_units from product_costs where product_id = p.id) as cost,
      (select json_agg(json_build_object('purchaseId', purchase_id, 'stockBefore', stock_before_hundredths,
          'costBefore', cost_before_units, 'qty', qty_hundredths, 'value', value_cents) order by position)
        from cost_layers where product_id = p.id
          and position >= (select position from cost_layers where purchase_id = ${purchaseId} and product_id = p.id)
      ) as layers
    from products p
    where p.id = any(${productIds}::uuid[] || array(select product_id from cost_layers where purchase_id = ${purchaseId}))
  `.execute(tx);
  return rows;
}

const NOTHING: Intake = { qty: 0, value: 0 };

/**
 * Brings average costs into line with a purchase and its credit notes as they are now stored. It weighs new products
 * against their stock, so it runs before the purchase's own stock moves.
 */
export async function followCosts(tx: Tx, purchase: Stored): Promise<void> {
  const notes = (await notesOf(tx, purchase.id)).filter(isCreditNote).map(toCosted);
  const intakes = purchase.voided ? new Map<string, Intake>() : intakesOf(toCosted(purchase), notes);
  const changes = (await standingsOf(tx, purchase.id, [...intakes.keys()])).flatMap((product) => {
    const intake = intakes.get(product.id) ?? NOTHING;
    const [own] = product.layers ?? [];
    if (own?.qty === intake.qty && own.value === intake.value) return [];
    // What keeps no stock has nothing to average: it costs what it last cost.
    const stockBefore = product.tracksStock ? product.stock : 0;
    const layers = product.layers ?? [{ ...NOTHING, purchaseId: purchase.id, stockBefore, costBefore: product.cost }];
    return [{ id: product.id, ...replayCosts(layers, intake, product.cost, product.tracksStock) }];
  });
  if (changes.length === 0) return;
  const layerRows = changes.flatMap(({ id, layers }) =>
    layers.map((layer) => ({
      purchase_id: layer.purchaseId,
      product_id: id,
      stock_before_hundredths: layer.stockBefore,
      cost_before_units: layer.costBefore,
      qty_hundredths: layer.qty,
      value_cents: layer.value,
    })),
  );
  const costRows = changes.map(({ id, cost }) => ({ product_id: id, cost_units: cost }));
  await together(
    sql`${insertRows('cost_layers', layerRows)} on conflict (business_id, purchase_id, product_id) do update set
      stock_before_hundredths = excluded.stock_before_hundredths, cost_before_units = excluded.cost_before_units,
      qty_hundredths = excluded.qty_hundredths, value_cents = excluded.value_cents`,
    sql`${insertRows('product_costs', costRows)}
      on conflict (business_id, product_id) do update set cost_units = excluded.cost_units`,
  ).execute(tx);
}
