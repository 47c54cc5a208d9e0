import { allow, can, OWNED, permanent, stampUpdates, VERSIONED } from './rules';

const reads = can('reports.read');
const writes = can('filings.write');
const MONTH = "month text not null check (month ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$')";

export const filings = `
-- A month is closed while it has a closing that was not reopened. Every closing stays.
create table month_closings (
  ${OWNED} references businesses,
  id uuid not null,
  position bigint not null default app_version(),
  ${MONTH},
  figures json not null,
  -- The business's version when the month began to be read, and its documents that were then rejected or unnumbered.
  read_version bigint not null,
  unreported_ids uuid[] not null,
  closed_at timestamptz not null,
  closed_by text not null,
  reopened json,
  ${VERSIONED},
  primary key (business_id, id)
);
create index month_closings_by_month on month_closings (business_id, month, position);
create unique index month_closings_in_force on month_closings (business_id, month) where reopened is null;
${stampUpdates('month_closings')}
${permanent('month_closings', 'business_id, id, position, month, figures, read_version, unreported_ids, closed_at, closed_by')}
create trigger reopened_once before update of reopened on month_closings for each row
  when (old.reopened is not null) execute function refuse_change();
${allow('month_closings', { select: reads, insert: writes, update: can('months.reopen') })}

create table month_files (
  ${OWNED},
  closing_id uuid not null,
  file text not null,
  -- Its lines without the header, gzipped, in base64.
  lines text not null,
  primary key (business_id, closing_id, file),
  foreign key (business_id, closing_id) references month_closings
);
${permanent('month_files')}
${allow('month_files', { select: reads, insert: writes })}

create table month_credits (
  ${OWNED} references businesses,
  ${MONTH},
  card_withheld_cents bigint not null check (card_withheld_cents >= 0),
  previous_credit_cents bigint check (previous_credit_cents >= 0),
  ${VERSIONED},
  primary key (business_id, month)
);
${stampUpdates('month_credits')}
${allow('month_credits', { select: reads, insert: writes, update: writes })}

-- A run of paper numbers for the 608.
create table voided_papers (
  ${OWNED} references businesses,
  id uuid not null,
  ncf text collate "C" not null check (ncf ~ '^B[0-9]{10}$'),
  last_ncf text collate "C" not null check (last_ncf >= ncf and left(last_ncf, 3) = left(ncf, 3)),
  day date not null,
  reason text not null check (reason ~ '^(0[1-9]|10)$'),
  author_name text not null,
  withdrawn_by text,
  ${VERSIONED},
  primary key (business_id, id)
);
create index voided_papers_by_day on voided_papers (business_id, day);
${stampUpdates('voided_papers')}
${permanent('voided_papers', 'business_id, id, ncf, last_ncf, day, reason, author_name')}
${allow('voided_papers', { select: reads, insert: writes, update: writes })}

create index party_payments_withholding_by_day on party_payments (business_id, day) where withholding_id is not null;
`;
