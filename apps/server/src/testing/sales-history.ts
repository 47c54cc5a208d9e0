import { sql } from 'kysely';
import { lockBusiness } from '../db/business-lock';

const BATCH = 1000;

/**
 * Makes history of copies of one real sale, with its lines and payments, spread evenly over the `days` up to `lastDay`.
 * With `productIds`, each line is of one of those at random. Calls for one shop need a different `skip`.
 */
export async function copySale(server, businessId, saleId, { count, lastDay, days, skip = 0, productIds = [] }) {
  for (let made = 0; made < count; made += BATCH) {
    await server.running.services.db.transaction(async (tx) => {
      await lockBusiness(tx, businessId);
      const some = productIds.length
        ? Array.from({ length: BATCH }, () => productIds[Math.floor(Math.random() * productIds.length)])
        : [];
      await sql`
        with copies as materialized (
          select gen_random_uuid() as id, n + ${skip}::int as n, ${lastDay}::date - (${days}::bigint * (${count}::int - n) / ${count}::int)::int as day
          from generate_series(${made + 1}::int, ${Math.min(count, made + BATCH)}::int) n
        ), sales as (
          insert into documents select copy.* from documents d, copies, json_populate_record(d, json_build_object(
            'id', copies.id, 'public_token', copies.id, 'number', 1000000000 + n, 'position', n - 1000000000, 'day', copies.day,
            'search_key', md5(n::text))) copy
          where (d.business_id, d.id) = (${businessId}, ${saleId})
        ), lines as (
          insert into document_lines select copy.* from document_lines l, copies, json_populate_record(l, json_build_object(
            'document_id', copies.id, 'day', copies.day,
            'product_id', coalesce((${some}::uuid[])[1 + (n + 199 * l.position) % ${BATCH}::int], l.product_id))) copy
          where (l.business_id, l.document_id) = (${businessId}, ${saleId})
        )
        insert into payments select copy.* from payments p, copies, json_populate_record(p, json_build_object('document_id', copies.id)) copy
        where (p.business_id, p.document_id) = (${businessId}, ${saleId})`.execute(tx);
    });
  }
}
