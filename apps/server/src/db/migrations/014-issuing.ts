import { allow, can, OWNED, permanent, stampUpdates, VERSIONED } from './rules';

const follows = can('fiscal.follow');
const isValid = (row: string): string => `${row}.fiscal_status in ('accepted', 'conditional')`;

export const issuing = `
-- Valid e-CF are nearly all of them, so they are counted as their verdicts come. The rest are counted by their index.
create table fiscal_tallies (
  ${OWNED},
  month date not null,
  status text not null,
  count bigint not null,
  primary key (business_id, month, status)
) with (fillfactor = 20);
${allow('fiscal_tallies', { select: follows })}
insert into fiscal_tallies
select business_id, date_trunc('month', day::timestamp), fiscal_status, count(*) from documents
where environment = 'ecf' and ${isValid('documents')} group by 1, 2, 3;

create function tally_verdict() returns trigger language plpgsql security definer set search_path = public as $$
begin
  insert into fiscal_tallies as tally
  select new.business_id, date_trunc('month', new.day::timestamp), status, step
  from (values (old.fiscal_status, -1), (new.fiscal_status, 1)) as change (status, step)
  where status in ('accepted', 'conditional')
  on conflict (business_id, month, status) do update set count = tally.count + excluded.count;
  return null;
end $$;
create trigger tally_inserted after insert on documents for each row
  when (new.environment = 'ecf' and ${isValid('new')}) execute function tally_verdict();
create trigger tally_updated after update of fiscal_status on documents for each row
  when (new.environment = 'ecf' and old.fiscal_status <> new.fiscal_status and (${isValid('old')} or ${isValid('new')}))
  execute function tally_verdict();

-- The archive pages through a month by this key.
drop index documents_by_day;
create index documents_by_day on documents (business_id, day, position, id);

${allow('outbox', { select: follows, update: follows })}
revoke update on outbox from pos_request;
grant update (due_at) on outbox to pos_request;

-- Rejected with its number free, which its document then did not use again.
alter table ecfs add left_free boolean not null default false;
create index ecfs_left_free on ecfs (business_id, encf) where left_free;
create function mark_left_free() returns trigger language plpgsql as $$
begin
  new.left_free := (select not number_spent from documents where business_id = new.business_id and id = new.document_id);
  return new;
end $$;
create trigger mark_left_free before update of ending on ecfs for each row
  when (old.ending is null and new.ending = 'rejected') execute function mark_left_free();

create table voidings (
  ${OWNED} references businesses,
  id uuid not null,
  position bigint not null default app_version(),
  environment text not null,
  spans jsonb not null,
  xml text not null,
  signed_at timestamptz not null,
  author_name text not null,
  repeats_id uuid,
  status text not null default 'pending' check (status in ('pending', 'voided', 'partial', 'refused', 'unconfirmed')),
  messages json not null default '[]',
  -- Counted before each send, so that a crash counts too.
  tries integer not null default 0,
  due_at timestamptz check ((due_at is not null) = (status = 'pending')),
  ${VERSIONED},
  primary key (business_id, id),
  unique (business_id, repeats_id),
  foreign key (business_id, repeats_id) references voidings
);
create index voidings_in_order on voidings (business_id, position);
create index voidings_due on voidings (business_id, due_at) where due_at is not null;
${stampUpdates('voidings')}
${permanent('voidings', 'business_id, id, environment, spans, xml, signed_at, author_name, repeats_id')}
${allow('voidings', { select: follows, insert: can('fiscal.manage') })}

-- Whoever writes a range, what it has yet to issue holds no voided number. A sale only shortens that, and skips this.
create function refuse_voided_numbers() returns trigger language plpgsql security definer set search_path = public as $$
begin
  perform from voidings, jsonb_to_recordset(spans) as span ("ecfType" text, "from" bigint, "to" bigint)
  where business_id = new.business_id and environment = new.environment and "ecfType" = new.ecf_type
    and greatest("from", new.next_number) <= least("to", new.end_number);
  if found then raise check_violation using message = 'The range holds voided numbers', constraint = 'sequences_voided'; end if;
  return new;
end $$;
create trigger not_voided before insert on sequences for each row execute function refuse_voided_numbers();
create trigger still_not_voided before update on sequences for each row
  when (new.next_number < old.next_number or new.end_number > old.end_number or new.ecf_type <> old.ecf_type)
  execute function refuse_voided_numbers();
`;
