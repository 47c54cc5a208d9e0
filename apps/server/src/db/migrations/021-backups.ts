import { allow, can, OWNED, serverOnly } from './rules';

const manages = can('fiscal.manage');

export const backups = `
-- Seals what tills keep. It is in the database so that a restore honours their copies even without the secret key.
alter table installation add proof_key text not null default gen_random_uuid()::text, add restored_at timestamptz;
-- The backup made before this migration must arrive at the same key.
update installation set proof_key = key_fingerprint;

alter table businesses add numbering_held boolean not null default false;
-- Where a series that has given no number yet starts from.
alter table business_counters add unused_series_at bigint not null default 0;

create table backup_runs (
  id uuid primary key default gen_random_uuid(),
  started_at timestamptz not null,
  size_bytes bigint,
  failure text check ((failure is null) <> (size_bytes is null))
);
${serverOnly('backup_runs')}

-- A business's latest restore.
create table restores (
  ${OWNED} primary key references businesses,
  backup_at timestamptz not null,
  restored_at timestamptz not null,
  confirmed_at timestamptz,
  confirmed_by_name text
);
${allow('restores', { select: manages, update: manages })}

create table restored_ranges (
  ${OWNED},
  sequence_id uuid not null,
  -- The first number that the backup knows nothing of.
  first_unknown bigint not null,
  tills_highest bigint,
  dgii_highest bigint,
  dgii_asked boolean not null default false,
  resumed_at bigint,
  primary key (business_id, sequence_id),
  foreign key (business_id, sequence_id) references sequences
);
${allow('restored_ranges', { select: manages, insert: manages, update: manages })}

create table restored_devices (
  ${OWNED} references businesses,
  device_id uuid not null,
  name text not null,
  person_name text not null,
  reported_at timestamptz,
  primary key (business_id, device_id)
);
${allow('restored_devices', { select: manages })}
`;
