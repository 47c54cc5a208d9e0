import { allow, can, OWNED, permanent, VERSIONED } from './rules';

const entryRule = { select: can('stock.read'), insert: can('stock.write') };
const reprices = can('products.write');

export const stock = `
alter table registers add column active boolean not null default true;

create table stock_entries (
  ${OWNED},
  id uuid not null,
  kind text not null check (kind in ('transfer', 'adjustment', 'count')),
  number bigint not null,
  warehouse_id uuid not null,
  to_warehouse_id uuid check (to_warehouse_id <> warehouse_id),
  reason text,
  note text,
  author_id uuid not null default app_user(),
  author_name text not null,
  made_at timestamptz not null,
  line_count integer not null,
  search_key text not null,
  ${VERSIONED},
  primary key (business_id, id),
  foreign key (business_id, warehouse_id) references warehouses,
  foreign key (business_id, to_warehouse_id) references warehouses,
  check ((kind = 'transfer') = (to_warehouse_id is not null) and (kind = 'adjustment') = (reason is not null))
);
create unique index stock_entries_number on stock_entries (business_id, kind, number);
create index stock_entries_in_order on stock_entries (business_id, version);
${permanent('stock_entries')}
${allow('stock_entries', entryRule)}

create table stock_entry_lines (
  ${OWNED},
  entry_id uuid not null,
  position integer not null,
  product_id uuid not null,
  name text not null,
  unit text not null,
  qty_hundredths bigint not null,
  counted_hundredths bigint,
  expected_hundredths bigint,
  superseded boolean not null,
  primary key (business_id, entry_id, position),
  foreign key (business_id, entry_id) references stock_entries
);
${permanent('stock_entry_lines')}
${allow('stock_entry_lines', entryRule)}

-- A sale that a till made offline before a count, and sends after it, was already missing from the counted shelf.
-- The count gives back what it took. Its cashier may not adjust stock, so this runs as the owner.
create function absorb_late_sale(sale uuid, sold_at timestamptz, sold uuid[]) returns void
  language sql security definer set search_path = public
begin atomic
  with late as (
    select product_id, warehouse_id, sum(qty_hundredths) as qty from stock_moves
    where business_id = app_business() and product_id = any(sold) and moved_at = sold_at
      and document_id = sale and reason = 'sale' and version = app_version()
    group by 1, 2
  ), restored as (
    update stock_levels l set qty_hundredths = l.qty_hundredths - late.qty from late
    where (l.business_id, l.product_id, l.warehouse_id) = (app_business(), late.product_id, late.warehouse_id)
      and l.counted_at > sold_at
    returning l.product_id, l.warehouse_id, l.qty_hundredths, l.count_id, l.counted_at, late.qty
  )
  insert into stock_moves
    (product_id, warehouse_id, qty_hundredths, level_hundredths, reason, document_id, author_id, moved_at)
  select r.product_id, r.warehouse_id, -r.qty, r.qty_hundredths, 'adjust', e.id, e.author_id, r.counted_at
  from restored r join stock_entries e on e.business_id = app_business() and e.id = r.count_id;
end;

-- Requests cannot read users, but a history names who moved the stock.
create function colleague_name(colleague uuid) returns text language sql stable security definer set search_path = public
  return (select u.name from users u join memberships m on m.user_id = u.id
          where u.id = colleague and m.business_id = app_business());

create table repricings (
  ${OWNED},
  id uuid not null,
  category_id uuid not null,
  direction text not null,
  percent_hundredths integer not null,
  step text not null,
  rounding text not null,
  author_name text not null,
  started_at timestamptz not null,
  total integer not null,
  -- Products are taken in order of id, so none is repriced twice.
  last_product_id uuid not null default '00000000-0000-0000-0000-000000000000',
  seen integer not null default 0,
  changed integer not null default 0,
  done boolean not null default false,
  primary key (business_id, id),
  constraint repricings_category foreign key (business_id, category_id) references categories
);
create unique index repricings_unfinished on repricings (business_id, category_id) where not done;
create index repricings_latest on repricings (business_id, done, started_at desc);
create index products_by_category on products (business_id, category_id, id) where category_id is not null;
${allow('repricings', { select: reprices, insert: reprices, update: reprices })}
`;
