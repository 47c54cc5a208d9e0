import { allow, can, OWNED, serverOnly } from './rules';

const manages = can('business.manage');

export const taxpayers = `
-- A copy of the confirmer's name, which requests cannot read from users, and the time.
alter table parties add tax_id_confirmation jsonb;
alter table businesses add rnc_confirmation jsonb, add logo_id text;

-- Apart from its business's row, which every sale reads and every device pulls.
create table logos (
  ${OWNED} primary key references businesses,
  image jsonb
);
${allow('logos', { select: 'true', insert: manages, update: manages })}

-- DGII's public registry, shared by the installation's businesses. A load replaces the table itself.
create table taxpayers (
  tax_id text collate "C" primary key,
  legal_name text not null,
  trade_name text,
  status text not null,
  loaded_on date not null
);
${serverOnly('taxpayers')}
-- Requests can ask about one number, but not list the registry: its cédulas are personal data.
create function find_taxpayer(wanted text) returns table (legal_name text, trade_name text, status text, loaded_on date)
  language plpgsql stable security definer set search_path = public as $$
begin
  return query select t.legal_name, t.trade_name, t.status, t.loaded_on from taxpayers t where t.tax_id = wanted;
end $$;
`;
