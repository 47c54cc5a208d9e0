import { fieldRefusal, Refused } from '@pos/core';
import { signerRncOf, signTestCase, type TestCase } from '@pos/dgii';
import { sql } from 'kysely';
import { CHANGES_CHANNEL, lockBusiness } from '../../db/business-lock';
import { TESTS_QUEUED } from '../../db/change-feed';
import type { Tx } from '../../db/database';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import { loadBusiness } from '../business';
import { runJob } from '../spreadsheets';
import { testIssuer } from './issuer';
import { currentSet, documentsOf, setIn, storeSet } from './records';
import { simulationFor } from './simulation';

const wakeRunner = (tx: Tx): Promise<unknown> => sql`select pg_notify(${CHANGES_CHANNEL}, ${TESTS_QUEUED})`.execute(tx);

function demandOwn(cases: TestCase[], rnc: string): void {
  if (cases.some((some) => signerRncOf(some) !== rnc)) throw new Refused({ code: 'test_set_of_other_rnc' });
}

/** Not a command, since its body is a file. Loading one again only replaces it with the same. */
export const loadTestSet: QueryHandler<'loadTestSet'> = async ({ kind, fileName, file }, { tx, actor, services }) => {
  const { rnc } = await loadBusiness(tx, actor.businessId);
  return async (slice) => {
    const { cases, ...report } = await runJob('testSet', { bytes: file, kind, rnc });
    if (report.problemCount > 0) return report;
    await slice(async (write) => {
      await lockBusiness(write, actor.businessId);
      await storeSet(write, { kind, file_name: fileName ?? null, status: 'ready', due_at: services.now() }, cases);
    });
    return report;
  };
};

export const prepareSimulation: CommandHandler<'prepareSimulation'> = {
  async handle(input, context) {
    const { tx, at } = context;
    const cases = await simulationFor(input, context);
    return currentSet(
      tx,
      await storeSet(tx, { kind: 'simulation', file_name: null, status: 'ready', due_at: at }, cases),
    );
  },
};

/** Every document is signed and stored before the first one leaves. */
export const sendTestSet: CommandHandler<'sendTestSet'> = {
  async handle({ id }, context) {
    const { tx, actor, services, at } = context;
    const { kind, file_name, status } = await setIn(tx, id, 'ready', 'paused', 'unconfirmed', 'rejected', 'accepted');
    const { signer, rnc } = await testIssuer(tx, services, actor.businessId);
    // DGII's own sets fix their numbers. A simulation can take fresh ones, which no earlier attempt has spent.
    const cases =
      kind === 'simulation' && status !== 'ready' ? await simulationFor({}, context) : await documentsOf(tx, id);
    demandOwn(cases, rnc);
    const signed = await Promise.all(
      cases.map(async (some) => ({ ...some, ...(await signTestCase(some, signer, at)) })),
    );
    const attempt = await storeSet(tx, { kind, file_name, status: 'sending', due_at: at }, signed);
    await wakeRunner(tx);
    return currentSet(tx, attempt);
  },
};

export const pauseTestSet: CommandHandler<'pauseTestSet'> = {
  async handle({ id }, { tx }) {
    await setIn(tx, id, 'sending');
    await tx.updateTable('test_sets').set({ status: 'paused' }).where('id', '=', id).execute();
    return currentSet(tx, id);
  },
};

export const resumeTestSet: CommandHandler<'resumeTestSet'> = {
  async handle({ id, arrived }, { tx, actor, services }) {
    const { status } = await setIn(tx, id, 'paused', 'unconfirmed');
    demandOwn(await documentsOf(tx, id), (await testIssuer(tx, services, actor.businessId)).rnc);
    if (status === 'unconfirmed') {
      if (arrived === undefined) throw new Refused(fieldRefusal('arrived', 'required'));
      await tx
        .updateTable('test_documents')
        .set({ status: arrived ? 'vouched' : 'waiting' })
        .where('set_id', '=', id)
        .where('status', '=', 'sending')
        .execute();
    }
    await tx.updateTable('test_sets').set({ status: 'sending', trouble: null }).where('id', '=', id).execute();
    await wakeRunner(tx);
    return currentSet(tx, id);
  },
};
