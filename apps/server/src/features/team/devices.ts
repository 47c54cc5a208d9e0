import { sql } from 'kysely';
import { asOwner } from '../../requests/actor';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { deviceAlias, findMember, recordTeamEvent, signedInDevices } from '../accounts';
import { revokeRegistersOf } from '../number-blocks';
import { changeOf } from './members';

export const listDevices: QueryHandler<'listDevices'> = async (_input, { tx, actor, services }) => {
  const asker = { userId: actor.userId, deviceId: actor.device.id };
  const devices = await asOwner(tx, () => signedInDevices(tx, asker, services.now(), actor.businessId));
  return { items: devices.map((device) => ({ ...device, id: deviceAlias(actor.businessId, device.id) })) };
};

/**
 * Bars this business to every session on the device, whichever member's it is; a program's only to that person's.
 * A session keeps its person's other businesses, and ends if there are none. Signing in there again gives access again.
 */
export const revokeDevice: CommandHandler<'revokeDevice'> = {
  async handle({ id, userId }, context) {
    const { tx } = context;
    const change = changeOf(context);
    const { businessId } = change;
    const deviceId = await asOwner(tx, async () => {
      const member = await findMember(tx, change, userId);
      const owner = found(member?.status === 'invited' ? undefined : member);
      const enrolled = await tx.selectFrom('devices').selectAll().where('user_id', '=', userId).execute();
      const device = found(enrolled.find((each) => deviceAlias(businessId, each.id) === id));
      const people =
        device.kind === 'program'
          ? userId
          : sql`select user_id from memberships where business_id = ${businessId} and status <> 'invited'`;
      const { rows: barred } = await sql<{ id: string }>`
        update sessions set barred_from = barred_from || ${businessId}::uuid
        where device_id = ${device.id} and user_id in (${people}) and ${businessId} <> all(barred_from) returning id`.execute(
        tx,
      );
      if (barred.length === 0) return device.id;
      await sql`
        delete from sessions s where id = any(${barred.map((session) => session.id)}::uuid[]) and not exists (
          select from memberships m
          where m.user_id = s.user_id and status = 'active' and m.business_id <> all(s.barred_from))`.execute(tx);
      await recordTeamEvent(tx, change, 'device_revoked', owner, { detail: device.name });
      return device.id;
    });
    await revokeRegistersOf(deviceId, context);
    return {};
  },
};
