import { allow, can, OWNED, permanent, stampUpdates, synced, VERSIONED } from './rules';

const ownShift = `cashier_id = app_user() and ${can('till.use')}`;
/** Cash taken away from the till goes into someone's open shift. */
const takesCash = `closed_at is null and ${can('drawers.use')}`;
const partOfDocument = (table: string): Record<'select' | 'insert', string> => ({
  select: `exists (select from documents d where d.business_id = ${table}.business_id and d.id = document_id)`,
  insert: can('invoices.issue'),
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
  type text not null check (type in ('invoice')),
  number bigint not null,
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
  search_key text not null,
  public_token uuid not null,
  ${VERSIONED},
  primary key (business_id, id),
  unique (business_id, type, number),
  unique (business_id, public_token),
  foreign key (business_id, party_id) references parties,
  foreign key (business_id, shift_id) references shifts
);
create index documents_by_day on documents (business_id, day);
create index documents_by_shift on documents (business_id, shift_id, number) where shift_id is not null;
${stampUpdates('documents')}
${permanent(
  'documents',
  'business_id, id, type, number, issued_at, day, issuer, seller_id, shift_id, warehouse_id, prices_include_tax, subtotal_cents, tax_cents, tip_cents, total_cents, rounding_cents, environment',
)}
${allow('documents', {
  select: `${can('documents.readAll')} or seller_id = app_user() and ${can('documents.read')}`,
  insert: `seller_id = app_user() and ${can('invoices.issue')}`,
  update: `encf is null and ${can('sales.review')}`,
})}
revoke update on documents from pos_request;
grant update (buyer_tax_id, buyer_name, search_key) on documents to pos_request;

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
  primary key (business_id, document_id, position),
  foreign key (business_id, document_id) references documents
);
${permanent('document_lines')}
${allow('document_lines', partOfDocument('document_lines'))}

create table payments (
  ${OWNED},
  document_id uuid not null,
  position integer not null,
  method text not null check (method in ('cash', 'card', 'transfer', 'credit')),
  tendered_cents bigint not null,
  change_cents bigint not null check (change_cents between 0 and tendered_cents),
  reference text,
  primary key (business_id, document_id, position),
  foreign key (business_id, document_id) references documents
);
${permanent('payments')}
${allow('payments', partOfDocument('payments'))}
`;
