import type { Taxpayer } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';

export async function lookUpTaxpayer(tx: Tx, taxId: string): Promise<Taxpayer | null> {
  const { rows } = await sql<Omit<Row<'taxpayers'>, 'tax_id'>>`select * from find_taxpayer(${taxId})`.execute(tx);
  if (!rows[0]) return null;
  const { legal_name: legalName, trade_name: tradeName, status, loaded_on: loadedOn } = rows[0];
  return { taxId, legalName, tradeName, status, active: status === 'ACTIVO', loadedOn };
}

export const findTaxpayer: QueryHandler<'findTaxpayer'> = async ({ taxId }, { tx }) => ({
  taxpayer: await lookUpTaxpayer(tx, taxId),
});
