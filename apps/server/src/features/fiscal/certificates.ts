import { randomUUID } from 'node:crypto';
import { type Certificate, type DgiiEnvironment, dayOf, fieldRefusal, type Refusal, Refused } from '@pos/core';
import type { Tx } from '../../db/database';
import type { Row } from '../../db/tables';
import {
  createSigner,
  DgiiFailure,
  type DgiiIssuer,
  type OpenedCertificate,
  openP12,
  type ServerSigner,
} from '../../dgii';
import type { CommandHandler, QueryHandler } from '../../requests/handlers';
import type { Services } from '../../services';
import { loadBusiness, toBusiness } from '../business';

/** Where a shop's own sales go. */
export const PRODUCTION: DgiiEnvironment = 'ecf';

/** By certificate, which never changes once stored: opening a key costs more than signing with it. */
const signers = new Map<string, ServerSigner>();

/** Why the business cannot sign now, if it cannot. */
export function certificateBlock(business: Row<'businesses'>, now: Date): Refusal | undefined {
  const expiresAt = business.certificate_expires_at;
  if (!expiresAt) return { code: 'certificate_missing' };
  return expiresAt <= now ? { code: 'certificate_expired', expiresOn: dayOf(expiresAt) } : undefined;
}

/** The business as DGII knows it, signing with its current certificate. */
export async function issuerOf(
  tx: Tx,
  services: Services,
  business: Row<'businesses'>,
  environment: DgiiEnvironment,
): Promise<DgiiIssuer<ServerSigner>> {
  const id = business.certificate_id;
  if (!id) throw new Refused({ code: 'certificate_missing' });
  let signer = signers.get(id);
  if (!signer) {
    const { certificate, sealed_private_key } = await tx
      .selectFrom('certificates')
      .select(['certificate', 'sealed_private_key'])
      .where('business_id', '=', business.id)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    signer = createSigner({ certificate, privateKeyPem: services.key.unseal(sealed_private_key, business.id) });
    signers.set(id, signer);
  }
  return { key: business.id, rnc: business.rnc, environment, signer };
}

const toCertificate = (row: Row<'certificates'>): Certificate => ({
  holderName: row.holder_name,
  holderId: row.holder_id,
  issuerName: row.issuer_name,
  expiresAt: row.expires_at.toISOString(),
});

export const saveCertificate: CommandHandler<'saveCertificate', OpenedCertificate> = {
  async prepare({ file, password }, { services }) {
    const opened = openP12(Buffer.from(file, 'base64'), password);
    if ('problem' in opened) {
      throw new Refused(fieldRefusal(opened.problem === 'certificate_password' ? 'password' : 'file', opened.problem));
    }
    if (opened.expiresAt <= services.now()) throw new Refused(fieldRefusal('file', 'certificate_expired'));
    if (opened.validFrom > services.now()) throw new Refused(fieldRefusal('file', 'certificate_not_yet_valid'));
    return opened;
  },
  async handle(_input, { tx, actor, services, at }, opened) {
    const row = await tx
      .insertInto('certificates')
      .values({
        id: randomUUID(),
        certificate: opened.certificate,
        sealed_private_key: services.key.seal(opened.privateKeyPem, actor.businessId),
        holder_name: opened.holderName,
        holder_id: opened.holderId,
        issuer_name: opened.issuerName,
        expires_at: opened.expiresAt,
        uploaded_at: at,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx
      .updateTable('businesses')
      .set({ certificate_id: row.id, certificate_expires_at: row.expires_at })
      .execute();
    return toCertificate(row);
  },
};

export const getCertificate: QueryHandler<'getCertificate'> = async (_input, { tx }) => {
  const row = await tx
    .selectFrom('certificates')
    .innerJoin('businesses', 'businesses.certificate_id', 'certificates.id')
    .selectAll('certificates')
    .executeTakeFirst();
  return { certificate: row ? toCertificate(row) : null };
};

export function refuseFailedSignIn(error: unknown): never {
  if (!(error instanceof DgiiFailure)) throw error;
  const code = error.kind === 'sign_in_refused' ? 'dgii_sign_in_refused' : 'dgii_unreachable';
  throw new Refused({ code, reason: error.message });
}

export const recordAuthorization: CommandHandler<'recordAuthorization', void> = {
  async prepare(_input, { services, actor }) {
    const issuer = await services.db.transaction(async (tx) => {
      const business = await loadBusiness(tx, actor.businessId);
      const block = certificateBlock(business, services.now());
      if (block) throw new Refused(block);
      return issuerOf(tx, services, business, PRODUCTION);
    });
    await services.dgii.signIn(issuer).catch(refuseFailedSignIn);
  },
  async handle(_input, { tx, actor, services, at }) {
    await tx.updateTable('businesses').set({ authorized_at: at }).where('authorized_at', 'is', null).execute();
    return toBusiness(await loadBusiness(tx, actor.businessId), services);
  },
};
