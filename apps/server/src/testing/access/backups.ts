import { ADMIN, ALL, NOBODY } from './roles';

export const routes = {
  'GET backups': ADMIN,
  'GET restore': ADMIN,
  'POST restore/report': ALL,
  'POST restore/ask-dgii': ADMIN,
  'POST restore/resume': ADMIN,
  'POST sync/lost': ALL,
  'POST sync/proofs': ALL,
};

export const tables = {
  backup_runs: [NOBODY, NOBODY, NOBODY],
  restores: [ADMIN, NOBODY, ADMIN],
  restored_ranges: [ADMIN, ADMIN, ADMIN],
  restored_devices: [ADMIN, NOBODY, NOBODY],
  number_margins: [ADMIN, ADMIN, NOBODY],
};

export async function fill({ id }, { server }) {
  await server.sql('insert into restores values ($1, now(), now())', [id]);
  await server.sql('insert into restored_ranges select business_id, id, 1 from sequences where business_id = $1', [id]);
  await server.sql("insert into restored_devices values ($1, $1, 'Caja', 'Ana')", [id]);
  await server.sql(
    'insert into number_margins select business_id, id, ecf_type, 0, 0 from sequences where business_id = $1',
    [id],
  );
}
