import type { Certification } from '@pos/core';
import type { Tx } from '../../db/database';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { currentSets } from './records';

async function loadCertification(tx: Tx): Promise<Certification> {
  const steps = await tx.selectFrom('certification_steps').select('step').where('done', '=', true).execute();
  return { done: steps.map(({ step }) => step), sets: await currentSets(tx) };
}

export const getCertification: QueryHandler<'getCertification'> = (_input, { tx }) => loadCertification(tx);

export const markCertificationStep: CommandHandler<'markCertificationStep'> = {
  async handle({ step, done }, { tx }) {
    await tx
      .insertInto('certification_steps')
      .values({ step, done })
      .onConflict((conflict) => conflict.columns(['business_id', 'step']).doUpdateSet({ done }))
      .execute();
    return loadCertification(tx);
  },
};
