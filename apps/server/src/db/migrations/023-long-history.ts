const SEARCHED = ['documents', 'purchases', 'party_payments', 'stock_entries', 'inbox', 'audit_events'];

// A short pending list keeps the write that empties it short, and the planner needs no statistics to choose this index.
const searchIndex = (table: string): string => `
  create index ${table}_search on ${table} using gin (trigrams(business_id, search_key)) with (gin_pending_list_limit = 64);
  alter index ${table}_search alter 1 set statistics 0;`;

export const longHistory = `
-- Every three bytes in a row of a word, mixed with the business so that none pays for another's matches. The extension
-- pg_trgm cannot do that, and not every host installs it. The cost keeps the planner from running this on each row.
create function trigrams(business uuid, words text) returns integer[] language plpgsql immutable strict cost 1000 as $$
declare
  bytes bytea := convert_to(words, 'UTF8');
  salt integer := uuid_hash(business);
  run integer := 0;
  runs integer[] := '{}';
begin
  for place in 0..length(bytes) - 1 loop
    run := case get_byte(bytes, place) when 32 then 0 else run % 65536 * 256 + get_byte(bytes, place) end;
    if run >= 65536 then runs := array_append(runs, run # salt); end if;
  end loop;
  return runs;
end $$;
${SEARCHED.map(searchIndex).join('')}

-- Filters that few rows meet, which would otherwise be looked for through all the years.
create index documents_by_seller on documents (business_id, seller_id, position);
create index documents_not_fiscal on documents (business_id, position)
  where fiscal_status = 'not_fiscal' and type not in ('quote', 'order', 'delivery');
create index stock_moves_by_reason on stock_moves (business_id, product_id, reason, id) where reason <> 'sale';
create index purchases_by_kind on purchases (business_id, kind, day, number);
create index purchases_voided on purchases (business_id, day, number) where voided;
create index party_payments_by_kind on party_payments (business_id, party_kind, position);
-- Closing a month looks for the latest changes while it holds the business's lock.
create index purchases_version on purchases (business_id, version);
create index party_payments_version on party_payments (business_id, version);
`;
