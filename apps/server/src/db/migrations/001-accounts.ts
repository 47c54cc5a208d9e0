import { allow, can, OWNED, serverOnly, stampUpdates, synced, VERSIONED } from './rules';

const managedPlace = { select: 'true', insert: can('business.manage'), update: can('business.manage') };

export const accounts = `
-- Roles belong to the whole PostgreSQL server, so another database may have made this one already.
do $$ begin
  if not exists (select from pg_roles where rolname = 'pos_request') then create role pos_request nologin; end if;
exception when duplicate_object or unique_violation then null;
end $$;
do $$ begin
  set local role pos_request;
  reset role;
exception when insufficient_privilege then grant pos_request to current_user;
end $$;
grant usage on schema public to pos_request;

create function app_business() returns uuid language sql stable
  return nullif(current_setting('app.business', true), '')::uuid;
create function app_user() returns uuid language sql stable
  return nullif(current_setting('app.user', true), '')::uuid;
create function app_can(permission text) returns boolean language sql stable
  return strpos(current_setting('app.permissions', true), ',' || permission || ',') > 0;
-- Null unless the transaction holds its business's counter, so a write without that lock fails.
create function app_version() returns bigint language sql stable
  return nullif(current_setting('app.version', true), '')::bigint;
create function stamp_version() returns trigger language plpgsql
  as $$ begin new.version := app_version(); return new; end $$;
create function refuse_change() returns trigger language plpgsql
  as $$ begin raise exception 'Rows of % are permanent: correct them with a further record', tg_table_name; end $$;

${serverOnly('migrations')}

create table installation (
  single boolean primary key default true check (single),
  kind text not null check (kind in ('live', 'simulated', 'demo')),
  history_id uuid not null default gen_random_uuid(),
  key_fingerprint text not null,
  demo_ready boolean not null default false
);
${serverOnly('installation')}

create table users (
  id uuid primary key,
  email text not null constraint users_email unique,
  name text not null,
  password_hash text not null,
  created_at timestamptz not null
);
${serverOnly('users')}

create table devices (
  user_id uuid not null references users,
  id uuid not null,
  name text not null,
  kind text not null check (kind in ('browser', 'phone', 'program')),
  enrolled_at timestamptz not null,
  primary key (user_id, id)
);
${serverOnly('devices')}

create table sessions (
  id uuid primary key,
  user_id uuid not null,
  device_id uuid not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  foreign key (user_id, device_id) references devices
);
${serverOnly('sessions')}

create table failed_attempts (key text primary key, misses integer not null, forgotten_at timestamptz not null);
${serverOnly('failed_attempts')}

create table businesses (
  id uuid primary key,
  rnc text not null,
  rnc_confirmed boolean not null,
  legal_name text not null,
  trade_name text,
  address text not null,
  phone text,
  prices_include_tax boolean not null,
  default_tax text not null check (default_tax in ('18', '16', 'exempt')),
  allow_negative_stock boolean not null,
  receipt_paper text not null,
  round_change boolean not null,
  legal_tip boolean not null,
  cashier_returns boolean not null,
  cashier_discount_cap numeric(5, 2),
  seller_discount_cap numeric(5, 2),
  scale_decimals integer,
  certificate_id uuid,
  certificate_expires_at timestamptz,
  authorized_at timestamptz,
  dgii_unreachable boolean not null default false,
  created_at timestamptz not null,
  ${VERSIONED}
);
${stampUpdates('businesses')}
${allow('businesses', { select: 'true', update: `${can('business.manage')} or ${can('fiscal.manage')}` }, 'id')}

create table business_counters (
  business_id uuid primary key,
  version bigint not null default 0,
  last_numbers jsonb not null default '{}'
) with (fillfactor = 20);
${allow('business_counters', { select: 'true', update: 'true' })}

create table memberships (
  ${OWNED} references businesses,
  user_id uuid not null references users,
  role text not null check (role in ('admin', 'seller', 'cashier', 'accountant')),
  status text not null check (status in ('invited', 'active', 'disabled')),
  pin_hash text,
  ${VERSIONED},
  primary key (business_id, user_id)
);
create index memberships_user on memberships (user_id);
${stampUpdates('memberships')}
${allow('memberships', { select: 'user_id = app_user()', update: `user_id = app_user() and ${can('till.use')}` })}
revoke update on memberships from pos_request;
grant update (pin_hash) on memberships to pos_request;

create table device_syncs (
  ${OWNED} references businesses,
  user_id uuid not null default app_user(),
  device_id uuid not null,
  synced_at timestamptz not null,
  primary key (business_id, user_id, device_id),
  foreign key (user_id, device_id) references devices
);
${allow('device_syncs', { select: 'user_id = app_user()', insert: 'user_id = app_user()', update: 'user_id = app_user()' })}

create table command_receipts (
  ${OWNED},
  id uuid not null,
  author_id uuid not null default app_user(),
  content_hash text not null,
  result json not null,
  ${VERSIONED},
  primary key (business_id, id)
);
${allow('command_receipts', { select: 'author_id = app_user()', insert: 'author_id = app_user()' })}
-- A person cannot read other people's receipts, but must not reuse their ids.
create function command_ran(command uuid) returns boolean language plpgsql stable security definer set search_path = public
  as $$ begin return exists (select from command_receipts where business_id = app_business() and id = command); end $$;

create table warehouses (
  ${OWNED} references businesses,
  id uuid not null,
  name text not null,
  active boolean not null default true,
  main boolean not null default false,
  ${VERSIONED},
  primary key (business_id, id)
);
create unique index warehouses_main on warehouses (business_id) where main;
${synced('warehouses')}
${allow('warehouses', managedPlace)}

create table registers (
  ${OWNED},
  id uuid not null,
  name text not null,
  warehouse_id uuid not null,
  ${VERSIONED},
  primary key (business_id, id),
  foreign key (business_id, warehouse_id) references warehouses
);
${synced('registers')}
${allow('registers', managedPlace)}
`;
