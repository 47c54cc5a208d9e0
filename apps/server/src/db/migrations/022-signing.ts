import { allow, can, OWNED, permanent, stampUpdates, VERSIONED } from './rules';

const sells = can('invoices.issue');

export const signing = `
create table signing_registers (
  ${OWNED} references businesses,
  id uuid not null,
  register_id uuid not null,
  device_id uuid not null,
  device_name text not null,
  certificate json not null,
  -- Of every certificate that it has had, the current one last: sales signed with an earlier one may still arrive.
  fingerprints jsonb not null,
  reserve json not null,
  enrolled_at timestamptz not null,
  -- The line of versions in which the server last knew all its blocks. A restore starts another.
  history_id text,
  found_behind_at timestamptz,
  ending text check (ending in ('retired', 'revoked', 'copied')),
  ended_at timestamptz check ((ended_at is null) = (ending is null)),
  ${VERSIONED},
  primary key (business_id, id)
);
${stampUpdates('signing_registers')}
${permanent('signing_registers', 'business_id, id, device_id')}
${allow('signing_registers', { select: sells, insert: sells, update: sells })}

create function audit_signing_register() returns trigger language plpgsql security definer set search_path = public as $$
declare holder text := new.certificate ->> 'holderName';
begin
  insert into audit_events (topic, action, subject, search_key, detail)
  values ('fiscal', case when new.ending is null then 'signing_certificate' else 'signing_ended' end,
    holder, lower(holder || ' ' || new.device_name), new.device_name);
  return null;
end $$;
create trigger audit_insert after insert on signing_registers for each row
  when (current_user = 'pos_request') execute function audit_signing_register();
create trigger audit_update after update on signing_registers for each row
  when (current_user = 'pos_request' and (old.fingerprints <> new.fingerprints or old.ending is distinct from new.ending))
  execute function audit_signing_register();

create table number_blocks (
  ${OWNED},
  id uuid not null,
  signing_register_id uuid not null,
  sequence_id uuid not null,
  ecf_type text not null check (ecf_type in ('E31', 'E32')),
  start_number bigint not null,
  -- After the highest number known to be used. In a voided block, the first that was voided.
  next_number bigint not null,
  end_number bigint not null,
  used_count bigint not null default 0,
  expires_on date,
  ending text check (ending in ('voided', 'set_aside')),
  ${VERSIONED},
  primary key (business_id, id),
  foreign key (business_id, signing_register_id) references signing_registers,
  check (next_number between start_number and end_number + 1)
) with (fillfactor = 50);
create index number_blocks_of_register on number_blocks (business_id, signing_register_id);
${stampUpdates('number_blocks')}
${permanent('number_blocks', 'business_id, id, signing_register_id, ecf_type, start_number, end_number')}
${allow('number_blocks', { select: sells, insert: sells, update: sells })}

-- Whoever writes a range, what it has yet to issue holds no leased number. A sale only shortens that, and skips this.
create function refuse_leased_numbers() returns trigger language plpgsql security definer set search_path = public as $$
begin
  perform from number_blocks
  where business_id = new.business_id and new.environment = 'ecf' and ecf_type = new.ecf_type
    and greatest(start_number, new.next_number) <= least(end_number, new.end_number);
  if found then raise check_violation using message = 'The range holds leased numbers', constraint = 'sequences_leased'; end if;
  return new;
end $$;
create trigger not_leased before insert on sequences for each row execute function refuse_leased_numbers();
create trigger still_not_leased before update on sequences for each row
  when (new.next_number < old.next_number or new.end_number > old.end_number or new.ecf_type <> old.ecf_type)
  execute function refuse_leased_numbers();

create function pass_expiry_to_blocks() returns trigger language plpgsql security definer set search_path = public as $$
begin
  update number_blocks set expires_on = new.expires_on
  where business_id = new.business_id and sequence_id = new.id and ecf_type = new.ecf_type;
  return null;
end $$;
create trigger expiry_corrected after update of expires_on on sequences for each row
  when (new.expires_on is distinct from old.expires_on) execute function pass_expiry_to_blocks();

-- A cashier cannot read other people's e-CF, nor voidings.
create function number_is_taken(number text) returns boolean language sql stable security definer set search_path = public
  return exists (select from ecfs where business_id = app_business() and environment = 'ecf' and encf = number
                   and ending is distinct from 'freed')
    or exists (select from voidings, jsonb_to_recordset(spans) as span ("ecfType" text, "from" bigint, "to" bigint)
               where business_id = app_business() and environment = 'ecf' and "ecfType" = left(number, 3)
                 and substr(number, 4)::bigint between "from" and "to");

create table provisional_slips (${OWNED} primary key references businesses, last_at timestamptz not null)
  with (fillfactor = 20);
${allow('provisional_slips', { select: sells, insert: sells, update: sells })}
`;
