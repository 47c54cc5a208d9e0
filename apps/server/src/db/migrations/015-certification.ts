import { allow, can, OWNED } from './rules';

const manages = can('fiscal.manage');
const rules = { select: manages, insert: manages, update: manages };

export const certification = `
create table certification_steps (
  ${OWNED} references businesses,
  step text not null,
  done boolean not null,
  primary key (business_id, step)
);
${allow('certification_steps', rules)}

-- One attempt at one of DGII's tests. Starting again makes another, so a late reply cannot land on the wrong one.
create table test_sets (
  ${OWNED} references businesses,
  id uuid not null,
  kind text not null check (kind in ('data', 'approvals', 'simulation')),
  file_name text,
  status text not null
    check (status in ('ready', 'sending', 'paused', 'unconfirmed', 'rejected', 'accepted', 'replaced')),
  trouble text,
  -- Pushed ahead while a process is talking to DGII, so that no other takes the set.
  due_at timestamptz not null,
  primary key (business_id, id)
);
create unique index test_sets_current on test_sets (business_id, kind) where status <> 'replaced';
create index test_sets_due on test_sets (due_at) where status = 'sending';
${allow('test_sets', rules)}

-- Apart from documents and ecfs, so that no stock, balance, report or range can ever see them.
create table test_documents (
  ${OWNED},
  id uuid not null,
  set_id uuid not null,
  position integer not null,
  format text not null,
  encf text not null,
  total text not null,
  fields json not null,
  summary json,
  xml text,
  summary_xml text,
  security_code text,
  status text not null default 'waiting'
    check (status in ('waiting', 'sending', 'sent', 'accepted', 'conditional', 'vouched', 'rejected')),
  track_id text,
  polls integer not null default 0,
  messages jsonb not null default '[]',
  primary key (business_id, id),
  foreign key (business_id, set_id) references test_sets
);
create index test_documents_in_order on test_documents (business_id, set_id, position);
${allow('test_documents', rules)}
`;
