import type { QueryHandler } from '../../requests/handlers';

export const listTestReceptions: QueryHandler<'listTestReceptions'> = async (_input, { tx }) => {
  const rows = await tx.selectFrom('test_receptions').selectAll().orderBy('id', 'desc').execute();
  return {
    items: rows.map(({ id, environment, kind, encf, fault, ...row }) => ({
      id,
      environment,
      kind,
      encf,
      fault,
      issuerTaxId: row.issuer_tax_id,
      receivedAt: row.received_at.toISOString(),
    })),
  };
};
