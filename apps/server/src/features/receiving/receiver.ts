import { DGII_ENVIRONMENTS, field, Refused } from '@pos/core';
import type { DgiiIssuer } from '../../dgii';
import { found } from '../../requests/handlers';
import type { Services } from '../../services';
import { issuerOf } from '../fiscal';

/** A business as its public routes know it. Its `key` is its id. */
export type Receiver = DgiiIssuer;

/** A business with no certificate could sign no answer, so it has no routes yet. */
export async function findReceiver(
  services: Services,
  at: { businessId: string; environment: string },
): Promise<Receiver> {
  const id = found(field.id.safeParse(at.businessId).data);
  const environment = found(DGII_ENVIRONMENTS.find((name) => name === at.environment));
  return services.db.transaction(async (tx) => {
    const business = await tx.selectFrom('businesses').selectAll().where('id', '=', id).executeTakeFirst();
    if (!business?.certificate_id) throw new Refused({ code: 'not_found' });
    return issuerOf(tx, services, business, environment);
  }, 'background');
}
