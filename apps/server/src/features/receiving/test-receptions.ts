import { MAX_TEST_RECEPTIONS, type ReceptionFault } from '@pos/core';
import { lockBusiness } from '../../db/business-lock';
import type { Row } from '../../db/tables';
import type { QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';
import { PRODUCTION } from '../fiscal';
import type { Receiver } from './receiver';

type Logged = Row<'test_receptions'>;
type TestCall = Pick<Logged, 'kind' | 'fault'> & Partial<Pick<Logged, 'issuer_tax_id' | 'encf' | 'fingerprint'>>;

export const isTest = ({ environment }: Receiver): boolean => environment !== PRODUCTION;

/** Notes a call to a test route, and gives its fault: `duplicate` for a fingerprint that was received before. */
export function logTestCall(services: Services, receiver: Receiver, call: TestCall): Promise<ReceptionFault | null> {
  const { key: businessId, environment } = receiver;
  return services.db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    const log = tx.selectFrom('test_receptions').select('id').where('business_id', '=', businessId);
    const earlier = log.where('environment', '=', environment).where('fingerprint', '=', call.fingerprint ?? '');
    const fault = (await earlier.executeTakeFirst()) ? 'duplicate' : call.fault;
    await tx
      .insertInto('test_receptions')
      .values({ ...call, fault, environment, received_at: services.now() })
      .execute();
    await tx
      .deleteFrom('test_receptions')
      .where('business_id', '=', businessId)
      .where('id', 'in', log.orderBy('id', 'desc').offset(MAX_TEST_RECEPTIONS))
      .execute();
    return fault;
  }, 'background');
}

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
