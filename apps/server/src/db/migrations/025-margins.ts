import { allow, can, OWNED } from './rules';

const manages = can('fiscal.manage');

export const margins = `
-- Cut off a range's end after a restore, because a lost register may hold them. Nobody knows which were used.
create table number_margins (
  ${OWNED},
  sequence_id uuid not null,
  ecf_type text not null,
  start_number bigint not null,
  end_number bigint not null,
  primary key (business_id, sequence_id, start_number, end_number),
  foreign key (business_id, sequence_id) references sequences
);
${allow('number_margins', { select: manages, insert: manages })}
`;
