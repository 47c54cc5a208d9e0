import { allow, can, OWNED } from './rules';

const imports = can('imports.run');

export const spreadsheets = `
-- The latest import of each list.
create table imports (
  ${OWNED} references businesses,
  kind text not null check (kind in ('products', 'customers', 'suppliers')),
  run_id uuid not null,
  total integer not null,
  done integer not null,
  primary key (business_id, kind)
);
${allow('imports', { select: imports, insert: imports, update: imports })}
`;
