import { sql } from 'kysely';
import { lockBusiness } from '../db/business-lock';

/**
 * Makes history of copies of one real sale, with its lines and payments but not its e-CF, spread evenly over the `days`
 * up to `lastDay`. A copy's search key is the MD5 of its place, from 1.
 */
export function copySale(server, businessId, saleId, { count, lastDay, days }) {
  return server.running.services.db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    await sql`
      with copies as materialized (
        select gen_random_uuid() as id, n, ${lastDay}::date - ${days}::int * (${count}::int - n) / ${count}::int as day
        from generate_series(1, ${count}::int) n
      ), sales as (
        insert into documents select copy.* from documents d, copies, json_populate_record(d, json_build_object(
          'id', copies.id, 'public_token', copies.id, 'number', 1000000000 + n, 'position', n - 1000000000, 'day', copies.day,
          'encf', left(d.encf, 3) || 1000000000 + n, 'search_key', md5(n::text))) copy
        where (d.business_id, d.id) = (${businessId}, ${saleId})
      ), lines as (
        insert into document_lines select copy.* from document_lines l, copies,
          json_populate_record(l, json_build_object('document_id', copies.id, 'day', copies.day)) copy
        where (l.business_id, l.document_id) = (${businessId}, ${saleId})
      )
      insert into payments select copy.* from payments p, copies, json_populate_record(p, json_build_object('document_id', copies.id)) copy
      where (p.business_id, p.document_id) = (${businessId}, ${saleId})`.execute(tx);
  });
}
