import { type Certificate, fieldRefusal, Refused } from '@pos/core';
import { describeCertificate, readDeviceSignature } from '../../dgii';
import { asOwner } from '../../requests/actor';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { isEnrolled } from '../../requests/offline';
import { loadBusiness } from '../business';
import { PRODUCTION, refuseFailedSignIn } from '../fiscal';
import { revokeRegistersOf } from '../number-blocks';
import { activeOwnRegister, termsOf } from './terms';

export const getSigningSeed: QueryHandler<'getSigningSeed'> =
  async (_input, { services }) =>
  async () => ({ seed: await services.dgii.getSeed(PRODUCTION).catch(refuseFailedSignIn) });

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
    await services.dgii.signInWith(PRODUCTION, signedSeed).catch(refuseFailedSignIn);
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
      // A device is one register at a time, so any other is one whose key and blocks the device has lost.
      await revokeRegistersOf(actor.device.id, context);
      const device = await asOwner(tx, () =>
        tx
          .selectFrom('devices')
          .select(['id as device_id', 'name as device_name'])
          .where('user_id', '=', actor.userId)
          .where('id', '=', actor.device.id)
          .executeTakeFirstOrThrow(),
      );
      await tx
        .insertInto('signing_registers')
        .values({ id, ...values, ...device, enrolled_at: at, history_id: services.historyId })
        .execute();
    }
    return { certificate, terms: await termsOf(id, context) };
  },
};
