import { type DgiiEnvironment, Refused } from '@pos/core';
import type { Tx } from '../../db/database';
import type { DgiiIssuer } from '../../dgii';
import type { Services } from '../../services';
import { loadBusiness } from '../business';
import { certificateBlock, issuerOf } from '../fiscal';

/** The only place that a test document is ever sent. */
export const CERTIFICATION: DgiiEnvironment = 'certecf';

export async function testIssuer(tx: Tx, services: Services, businessId: string): Promise<DgiiIssuer> {
  const business = await loadBusiness(tx, businessId);
  const block = certificateBlock(business, services.now());
  if (block) throw new Refused(block);
  return issuerOf(tx, services, business, CERTIFICATION);
}
