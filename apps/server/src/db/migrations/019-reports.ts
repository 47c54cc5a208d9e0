import { allow, can, OWNED, permanent } from './rules';

const readsDocument = (table: string): string => `
  alter policy ${table}_select on ${table} using (business_id = app_business() and (${can('documents.readAll')}
    or exists (select from documents d where d.business_id = ${table}.business_id and d.id = document_id)));`;

export const reports = `
-- What an invoice's lines cost when it was recorded, or what a credit note gives back of that. It stands apart from the
-- document, which people who never see costs can read. A document with no known cost has no row.
create table sale_costs (
  ${OWNED},
  document_id uuid not null,
  cost_cents bigint not null,
  -- The subtotal of the lines whose cost is known.
  costed_cents bigint not null,
  -- In the order of the lines, with null for an unknown cost.
  line_cents bigint[] not null,
  primary key (business_id, document_id)
);
${permanent('sale_costs')}
${allow('sale_costs', { select: can('costs.read') })}

-- A return takes the difference of two shares of its invoice's cost, so the last takes the remainder. Goods that do not
-- go back on the shelf stay a cost. This runs before the note is counted against its invoice's lines.
create function record_sale_cost() returns trigger language plpgsql security definer set search_path = public as $$
begin
  with costs as materialized (
    select l.position, l.subtotal_cents, case new.type
      when 'invoice' then (
        select round(c.cost_units::numeric * l.qty_hundredths / 10000) from product_costs c
        where c.business_id = new.business_id and c.product_id = l.product_id)
      else (
        select (new.modifies ->> 'restocked')::boolean::int * (
          round(c.line_cents[s.position + 1]::numeric * (s.taken_hundredths + l.qty_hundredths) / s.qty_hundredths)
          - round(c.line_cents[s.position + 1]::numeric * s.taken_hundredths / s.qty_hundredths))
        from document_lines s, sale_costs c
        where (s.business_id, s.document_id, s.id) = (new.business_id, l.source_document_id, l.source_line_id)
          and (c.business_id, c.document_id) = (new.business_id, l.source_document_id))
      end as cents
    from document_lines l where l.business_id = new.business_id and l.document_id = new.id
  )
  insert into sale_costs
  select new.business_id, new.id, sum(cents), sum(subtotal_cents) filter (where cents is not null),
    array_agg(cents order by position)
  -- No sale is refused over a cost too absurd to add up exactly: that counts as unknown.
  from costs having sum(cents) < 1e12;
  return null;
end $$;
create trigger record_sale_cost after insert on documents for each row
  when (new.type in ('invoice', 'credit_note') and new.status = 'confirmed') execute function record_sale_cost();

-- Whoever reads every document needs no look at it for each of its lines and payments.
${readsDocument('document_lines')}
${readsDocument('payments')}

-- A seller's figures are net of notes that others made, and that the seller may not read.
create function own_sales(sold_on date)
returns table (type text, subtotal_cents bigint, tax_cents bigint, tip_cents bigint, environment text, status text)
language sql stable security definer set search_path = public
begin atomic
  select d.type, d.subtotal_cents, d.tax_cents, d.tip_cents, d.environment, d.status from documents d
  where d.business_id = app_business() and d.day = sold_on and (select app_user()) = case
    when d.type in ('credit_note', 'debit_note') then (
      select i.seller_id from documents i where i.business_id = d.business_id and i.id = (d.sources -> 0 ->> 'id')::uuid)
    else d.seller_id end;
end;

-- The documents that bear, bore or refer to a receipt's number. Under row-level security a request cannot use an index
-- on an expression, so this gives their ids, and the request then reads those that it may.
create index documents_by_reference on documents (business_id, (reference ->> 'ncf')) where reference is not null;
create function documents_naming(ncf text) returns setof uuid language sql stable security definer set search_path = public
begin atomic
  select document_id from ecfs
  where business_id = app_business() and environment = 'ecf' and encf = ncf and ending is distinct from 'freed'
  union select id from documents where business_id = app_business() and reference is not null and reference ->> 'ncf' = ncf;
end;
`;
