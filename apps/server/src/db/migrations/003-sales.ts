import { allow, can, OWNED, permanent, permanentUnless, stampUpdates, synced, VERSIONED } from './rules';

const ownShift = `cashier_id = app_user() and ${can('till.use')}`;
/** Cash taken away from the till goes into someone's open shift. */
const takesCash = `closed_at is null and ${can('drawers.use')}`;
const composes = can('invoices.compose');
const credits = can('creditNotes.issue');
const ownOrAny = `(seller_id = app_user() or ${can('documents.readAll')})`;
const deletable = (row: string): string => `(${row}.status = 'draft' or ${row}.type in ('quote', 'order'))`;
const partOfDocument = (table: string): Record<'select' | 'insert', string> => ({
  select: `exists (select from documents d where d.business_id = ${table}.business_id and d.id = document_id)`,
  insert: `${can('invoices.issue')} or ${credits}`,
});

export const sales = `
create table shifts (
  ${OWNED},
  id uuid not null,
  register_id uuid not null,
  cashier_id uuid not null default app_user() references users,
  cashier_name text not null,
  opened_at timestamptz not null,
  closed_at timestamptz,
  closed_by_name text,
  opening_cash_cents bigint not null check (opening_cash_cents >= 0),
  totals jsonb not null,
  counted jsonb,
  note text,
  -- Opened offline while another was open: it happened, so it is kept outside the one-open-shift rule.
  overlapping boolean not null,
  ${VERSIONED},
  primary key (business_id, id),
  constraint shifts_register foreign key (business_id, register_id) references registers,
  check ((closed_at is null) = (counted is null))
);
create unique index shifts_open_register on shifts (business_id, register_id) where closed_at is null and not overlapping;
create unique index shifts_open_cashier on shifts (business_id, cashier_id) where closed_at is null and not overlapping;
create index shifts_by_time on shifts (business_id, opened_at, id);
create index shifts_open on shifts (business_id) where closed_at is null;
${synced('shifts')}
${permanent('shifts', 'register_id, cashier_id, opened_at, opening_cash_cents')}
${allow('shifts', {
  select: `${ownShift} or ${takesCash} or ${can('shifts.readAll')}`,
  insert: ownShift,
  update: `${ownShift} or ${takesCash} or ${can('shifts.closeAny')}`,
})}

-- A cashier cannot read other people's shifts, but may learn who has the register.
create function register_holder(register uuid) returns text language sql stable security definer set search_path = public
  return (select cashier_name from shifts
          where business_id = app_business() and register_id = register and closed_at is null limit 1);

create table documents (
  ${OWNED},
  id uuid not null,
  type text not null check (type in ('quote', 'order', 'delivery', 'invoice', 'credit_note')),
  status text not null default 'confirmed' check (status in ('draft', 'confirmed', 'converted', 'void')),
  revision integer not null default 1,
  number bigint check ((number is null) = (status = 'draft')),
  -- Its place in lists.
  position bigint not null default app_version(),
  ecf_type text not null,
  issued_at timestamptz not null,
  day date not null,
  due_on date,
  issuer json not null,
  party_id uuid,
  buyer_tax_id text,
  buyer_name text,
  seller_id uuid not null default app_user(),
  seller_name text not null,
  shift_id uuid,
  warehouse_id uuid not null,
  prices_include_tax boolean not null,
  subtotal_cents bigint not null check (subtotal_cents >= 0),
  tax_cents bigint not null check (tax_cents >= 0),
  tip_cents bigint not null check (tip_cents >= 0),
  total_cents bigint not null check (total_cents = subtotal_cents + tax_cents + tip_cents),
  rounding_cents bigint not null,
  balance_cents bigint not null,
  environment text not null check (environment in ('testecf', 'certecf', 'ecf')),
  encf text,
  fiscal_status text not null
    check (fiscal_status in ('not_fiscal', 'queued', 'sent', 'accepted', 'conditional', 'rejected')),
  track_id text,
  fiscal_messages json not null default '[]',
  contingency boolean not null,
  undelivered boolean not null default false,
  note text,
  sources json not null default '[]',
  modifies json check ((modifies is not null) = (type = 'credit_note')),
  voided json,
  search_key text not null,
  public_token uuid not null,
  ${VERSIONED},
  primary key (business_id, id),
  check (status in ('draft', 'confirmed') or type in ('quote', 'order', 'delivery')),
  unique (business_id, type, number),
  unique (business_id, public_token),
  foreign key (business_id, party_id) references parties,
  foreign key (business_id, shift_id) references shifts
);
create index documents_by_day on documents (business_id, day);
create index documents_in_order on documents (business_id, position);
create index documents_by_shift on documents (business_id, shift_id, position) where shift_id is not null;
create index documents_by_party on documents (business_id, party_id, position) where party_id is not null;
-- Sales outnumber the rest by far, and pay for neither of these.
create index documents_by_type on documents (business_id, type, position) where type <> 'invoice';
create index documents_by_status on documents (business_id, status, position) where status <> 'confirmed';
${stampUpdates('documents')}
${permanentUnless(
  'documents',
  'business_id, id, type, number, issued_at, day, issuer, seller_id, shift_id, warehouse_id, prices_include_tax, subtotal_cents, tax_cents, tip_cents, total_cents, rounding_cents, environment, modifies',
  deletable('old'),
)}
${allow('documents', {
  select: `${can('documents.read')} and ${ownOrAny} or type = 'invoice' and status = 'confirmed' and ${credits}
    and (select cashier_returns from businesses where id = app_business())`,
  insert: `${composes} and ${ownOrAny} and type <> 'credit_note' or seller_id = app_user() and status = 'confirmed'
    and (type = 'invoice' and ${can('invoices.issue')} or type = 'credit_note' and ${credits})`,
  update: `encf is null and ${can('sales.review')} or type in ('quote', 'order', 'delivery') and ${composes} and ${ownOrAny}`,
  delete: `${deletable('documents')} and ${composes} and ${ownOrAny}`,
})}
revoke update on documents from pos_request;
grant update (buyer_tax_id, buyer_name, search_key, status, voided) on documents to pos_request;

create table document_lines (
  ${OWNED},
  document_id uuid not null,
  position integer not null,
  id uuid not null,
  -- The document's day, so that reports by product need no join.
  day date not null,
  product_id uuid,
  description text not null,
  kind text not null,
  unit text not null,
  qty_hundredths bigint not null check (qty_hundredths > 0),
  unit_price_cents bigint not null,
  discount_cents bigint not null,
  tax text not null,
  subtotal_cents bigint not null,
  tax_cents bigint not null,
  source_document_id uuid,
  source_line_id uuid,
  taken_hundredths bigint not null default 0 check (taken_hundredths >= 0),
  billed_hundredths bigint not null default 0,
  primary key (business_id, document_id, position),
  foreign key (business_id, document_id) references documents on delete cascade
);
create index document_lines_by_source on document_lines (business_id, source_document_id) where source_document_id is not null;
${permanentUnless(
  'document_lines',
  'business_id, document_id, position, id, day, product_id, description, kind, unit, qty_hundredths, unit_price_cents, discount_cents, tax, subtotal_cents, tax_cents, source_document_id, source_line_id',
  // Only with their document, whose foreign key deletes them from within a trigger.
  'pg_trigger_depth() > 0',
)}
${allow('document_lines', partOfDocument('document_lines'))}

-- Counts a document's lines against their sources (sign 1), or takes them off again (-1). The counts stand on the source
-- lines because whoever carries a document on may not be able to read the others that were made from it.
create function carry_lines(carrier uuid, sign integer) returns void language plpgsql security definer set search_path = public as $$
declare
  bills boolean := (select type = 'invoice' from documents where business_id = app_business() and id = carrier);
  source_ids uuid[] := array(select distinct source_document_id from document_lines
                          where business_id = app_business() and document_id = carrier);
begin
  if not (app_can('invoices.compose') or app_can('creditNotes.issue')) then raise insufficient_privilege; end if;
  with recursive chain as (
    select source_document_id, source_line_id, qty_hundredths as qty, true as direct from document_lines
    where business_id = app_business() and document_id = carrier
    union all
    select l.source_document_id, l.source_line_id, qty, false from chain join document_lines l
      on l.business_id = app_business() and l.document_id = chain.source_document_id and l.id = chain.source_line_id
    where bills
  )
  update document_lines l
  set taken_hundredths = taken_hundredths + sign * taken, billed_hundredths = billed_hundredths + sign * billed
  from (select source_document_id, source_line_id, sum(qty * direct::int) as taken, sum(qty * bills::int) as billed
        from chain group by 1, 2) as carried
  where l.business_id = app_business() and l.document_id = carried.source_document_id and l.id = carried.source_line_id;

  perform from documents d join document_lines l on l.business_id = d.business_id and l.document_id = d.id
  where d.business_id = app_business() and d.id = any(source_ids) and type <> 'quote' and taken_hundredths > qty_hundredths;
  if found then raise exception 'More was taken from a line than it holds'; end if;

  update documents d set status = (
    select case when (type = 'quote' and bool_or(taken_hundredths > 0)) or bool_and(taken_hundredths >= qty_hundredths)
      then 'converted' else 'confirmed' end
    from document_lines l where l.business_id = d.business_id and l.document_id = d.id)
  where business_id = app_business() and id = any(source_ids) and type <> 'invoice' and status <> 'void';
end $$;

create table payments (
  ${OWNED},
  document_id uuid not null,
  position integer not null,
  method text not null check (method in ('cash', 'card', 'transfer', 'credit', 'storeCredit')),
  tendered_cents bigint not null,
  change_cents bigint not null check (change_cents between 0 and tendered_cents),
  reference text,
  primary key (business_id, document_id, position),
  foreign key (business_id, document_id) references documents
);
${permanent('payments')}
${allow('payments', partOfDocument('payments'))}
`;
