import { lockBusiness } from '../db/business-lock';
import type { Tx } from '../db/database';
import type { InstallationKind, Row } from '../db/tables';
import { OperatorError } from './operator-error';
import type { SecretKey } from './secret-key';

export const fingerprintOf = (key: SecretKey): string => key.derive('fingerprint').toString('hex');

/** Made on the first start. Later, checks that the key is the one the data was written with. */
export async function loadInstallation(tx: Tx, kind: InstallationKind, key: SecretKey): Promise<Row<'installation'>> {
  const made = { kind, key_fingerprint: fingerprintOf(key) };
  await tx
    .insertInto('installation')
    .values(made)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return tx.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

export function checkKey(installation: Row<'installation'>, key: SecretKey): void {
  if (installation.key_fingerprint === fingerprintOf(key)) return;
  throw new OperatorError(
    'The secret key is not the one this database was written with. Put its secret.key in the data folder, or set ' +
      'POS_SECRET_KEY. If it is lost, run "accept-new-key" and upload each certificate again.',
  );
}

/** Certificates sealed with the lost key are marked as expired, so that issuing stops with a request for a new one. */
export async function acceptNewKey(tx: Tx, key: SecretKey, now: Date): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('installation')
    .set({ key_fingerprint: fingerprintOf(key) })
    .where('key_fingerprint', '<>', fingerprintOf(key))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new OperatorError('The database already uses this key. Nothing was changed.');
  for (const { id } of await tx
    .selectFrom('businesses')
    .select('id')
    .where('certificate_id', 'is not', null)
    .execute()) {
    await lockBusiness(tx, id);
    await tx.updateTable('businesses').set({ certificate_expires_at: now }).where('id', '=', id).execute();
  }
}

/** Demo accounts must never guard real data, and documents made for the simulator must never reach DGII, or the reverse. */
export async function claimKind(tx: Tx, stored: InstallationKind, wanted: InstallationKind): Promise<void> {
  if (stored === wanted) return;
  if (wanted === 'demo') throw new OperatorError('This store was not created as a demo, so --demo will not use it.');
  if (stored === 'demo') throw new OperatorError('This store is a demo. Start it with --demo, or choose another.');
  const authorized = await tx
    .selectFrom('businesses')
    .select('id')
    .where('authorized_at', 'is not', null)
    .executeTakeFirst();
  if (authorized) {
    throw new OperatorError(
      stored === 'live'
        ? 'This store issues e-CF to DGII, so it cannot be pointed at the simulator. Unset POS_DGII_SIMULATOR_URL.'
        : 'This store issued e-CF to the simulator, so it cannot be pointed at DGII. Use a new store to go live.',
    );
  }
  await tx.updateTable('installation').set({ kind: wanted }).execute();
}
