import { asOwner } from '../../requests/actor';
import { type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import { barDevice, deviceAlias, findMember, recordTeamEvent, signedInDevices } from '../accounts';
import { revokeRegistersOf } from '../number-blocks';
import { changeOf } from './members';

export const listDevices: QueryHandler<'listDevices'> = async (_input, { tx, actor, services }) => {
  const asker = { userId: actor.userId, deviceId: actor.device.id };
  const devices = await asOwner(tx, () => signedInDevices(tx, asker, services.now(), actor.businessId));
  return { items: devices.map((device) => ({ ...device, id: deviceAlias(actor.businessId, device.id) })) };
};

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
      // Everyone's programs have the same device id.
      if (await barDevice(tx, businessId, device.id, device.kind === 'program' ? userId : undefined)) {
        await recordTeamEvent(tx, change, 'device_revoked', owner, { detail: device.name });
      }
      return device.id;
    });
    await revokeRegistersOf(deviceId, context);
    return {};
  },
};
