import { lockBusiness } from '../../db/business-lock';
import { DgiiFailure, sendVoiding, type VoidingAnswer } from '../../dgii';
import type { Services } from '../../services';
import { issuerOrFailure } from './deliver';
import { retryDelayMs } from './record';

/**
 * Sends a business's next ANECF that is due. True if DGII answered. It offers no way to look one up, so after a lost
 * reply the same bytes go again.
 */
export async function deliverVoiding(services: Services, businessId: string): Promise<boolean> {
  const { db } = services;
  const due = await db.transaction(async (tx) => {
    const now = services.now();
    const voiding = await tx
      .selectFrom('voidings')
      .select(['id', 'xml', 'tries'])
      .where('business_id', '=', businessId)
      .where('due_at', '<=', now)
      .orderBy('position')
      .limit(1)
      .executeTakeFirst();
    if (!voiding) return undefined;
    await lockBusiness(tx, businessId);
    await tx
      .updateTable('voidings')
      .set({ tries: voiding.tries + 1, due_at: new Date(now.getTime() + retryDelayMs(voiding.tries)) })
      .where('business_id', '=', businessId)
      .where('id', '=', voiding.id)
      .execute();
    return { ...voiding, issuer: await issuerOrFailure(tx, services, businessId) };
  }, 'background');
  if (!due) return false;

  const { issuer } = due;
  const outcome: VoidingAnswer | DgiiFailure =
    issuer instanceof DgiiFailure
      ? issuer
      : await sendVoiding(services.dgii, issuer, due.xml).catch((error: unknown) => {
          if (error instanceof DgiiFailure) return error;
          throw error;
        });
  const result =
    outcome instanceof DgiiFailure
      ? { messages: JSON.stringify([{ code: null, text: outcome.message }]) }
      : {
          messages: JSON.stringify(outcome.messages),
          status: outcome.state === 'refused' && due.tries > 0 ? ('unconfirmed' as const) : outcome.state,
          due_at: null,
        };
  await db.transaction(async (tx) => {
    await lockBusiness(tx, businessId);
    await tx
      .updateTable('voidings')
      .set(result)
      .where('business_id', '=', businessId)
      .where('id', '=', due.id)
      .execute();
  }, 'background');
  return 'status' in result;
}
