import { type Certificate, fieldRefusal, Refused } from '@pos/core';
import { sql } from 'kysely';
import { describeCertificate, readDeviceSignature } from '../../dgii';
import { type CommandContext, type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness } from '../business';
import { PRODUCTION, refuseFailedSignIn } from '../fiscal';
import { endRegisters } from '../number-blocks';
import { activeOwnRegister, termsOf } from './terms';

export const getSigningSeed: QueryHandler<'getSigningSeed'> =
  async (_input, { services }) =>
  async () => ({ seed: await services.dgii.getSeed(PRODUCTION).catch(refuseFailedSignIn) });

/** A device is one register at a time, so any other is one whose key and place in its blocks the device has lost. */
export async function endOthersOfDevice(id: string, { tx, actor, at }: CommandContext): Promise<void> {
  const others = await tx
    .selectFrom('signing_registers')
    .select('id')
    .where('device_id', '=', actor.device.id)
    .where('id', '<>', id)
    .where('ending', 'is', null)
    .execute();
  const ids = others.map((other) => other.id);
  await endRegisters(tx, ids, 'revoked', at);
}

interface Proven {
  certificate: Certificate;
  fingerprint: string;
}

export const saveSigningRegister: CommandHandler<'saveSigningRegister', Proven> = {
  async prepare({ signedSeed }, { services, actor }) {
    if (!isEnrolled(actor)) throw new Refused({ code: 'signing_needs_app' });
    const business = await services.db.transaction((tx) => loadBusiness(tx, actor.businessId));
    if (!business.authorized_at) throw new Refused({ code: 'signing_unauthorized' });
    const signature = readDeviceSignature(signedSeed);
    if (!signature) throw new Refused(fieldRefusal('file', 'certificate_unreadable'));
    const { holderName, holderId, issuerName, validFrom, expiresAt } = describeCertificate(signature.certificate);
    if (expiresAt <= services.now()) throw new Refused(fieldRefusal('file', 'certificate_expired'));
    if (validFrom > services.now()) throw new Refused(fieldRefusal('file', 'certificate_not_yet_valid'));
    await services.dgii.trySeed(PRODUCTION, signedSeed).catch(refuseFailedSignIn);
    return {
      certificate: { holderName, holderId, issuerName, expiresAt: expiresAt.toISOString() },
      fingerprint: signature.certificate.fingerprint256,
    };
  },
  async handle({ id, registerId, reserve }, context, { certificate, fingerprint }) {
    const { tx, actor, services, at } = context;
    found(await tx.selectFrom('registers').select('id').where('id', '=', registerId).executeTakeFirst());
    const exists = await tx.selectFrom('signing_registers').select('id').where('id', '=', id).executeTakeFirst();
    const earlier = exists ? (await activeOwnRegister(id, context)).fingerprints : [];
    const fingerprints = JSON.stringify([...earlier.filter((other) => other !== fingerprint), fingerprint]);
    const values = { register_id: registerId, reserve, certificate, fingerprints };
    if (exists) await tx.updateTable('signing_registers').set(values).where('id', '=', id).execute();
    else {
      await endOthersOfDevice(id, context);
      const device = { device_id: actor.device.id, device_name: sql<string>`device_name(${actor.device.id})` };
      await tx
        .insertInto('signing_registers')
        .values({ id, ...values, ...device, enrolled_at: at, history_id: services.historyId })
        .execute();
    }
    return { certificate, terms: await termsOf(id, context) };
  },
};
