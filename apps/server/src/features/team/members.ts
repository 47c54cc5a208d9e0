import { DAY_MS, fieldRefusal, type Member, Refused, TEAM_LIMITS } from '@pos/core';
import type { Tx } from '../../db/database';
import { asOwner } from '../../requests/actor';
import { type CommandContext, type CommandHandler, found, type QueryHandler } from '../../requests/handlers';
import {
  alterMember,
  type Change,
  countUse,
  dropUnusedUser,
  ensureUser,
  findMember,
  forgetPin,
  loadMembers,
  queueInvitationCode,
  recordTeamEvent,
  removeInvitation,
} from '../accounts';

export const changeOf = ({ actor, at }: CommandContext): Change => ({ businessId: actor.businessId, by: actor, at });

/** Runs work on one member, as the tables' owner, and answers with the member as they then stand. */
function onMember(
  context: CommandContext,
  id: string,
  work: (member: Member, change: Change) => Promise<void>,
): Promise<Member> {
  const { tx } = context;
  const change = changeOf(context);
  return asOwner(tx, async () => {
    await work(found(await findMember(tx, change, id)), change);
    return found(await findMember(tx, change, id));
  });
}

/** Invitations go to any address, so a business must not be a way to send mail without end. */
async function checkInvitationsLeft(tx: Tx, { businessId, at }: Change): Promise<void> {
  const limit = TEAM_LIMITS.invitationsADay;
  const oldest = await tx
    .selectFrom('audit_events')
    .select('at')
    .where('business_id', '=', businessId)
    .where('topic', '=', 'team')
    .where('action', '=', 'invited')
    .orderBy('id', 'desc')
    .offset(limit - 1)
    .limit(1)
    .executeTakeFirst();
  if (oldest && at.getTime() - oldest.at.getTime() < DAY_MS) throw new Refused({ code: 'too_many_invitations', limit });
}

/** The answer is the same whether or not the address has an account. */
export const inviteMember: CommandHandler<'inviteMember', void> = {
  // Each code brings new tries at the whole account, and an administrator can make more businesses to send them from.
  async prepare({ email }, { services }) {
    const tries = TEAM_LIMITS.invitationsToOneAddressAnHour;
    const { uses, minutesLeft } = await countUse(services, { key: `invitations ${email}`, tries, minutes: 60 });
    if (uses > tries) throw new Refused({ code: 'invited_too_often', minutes: minutesLeft });
  },
  handle: ({ name, email, role }, context) =>
    asOwner(context.tx, async () => {
      const { tx, at } = context;
      const change = changeOf(context);
      const members = await loadMembers(tx, change.businessId, at);
      const earlier = members.find((member) => member.email === email);
      if (earlier && earlier.status !== 'invited') throw new Refused(fieldRefusal('email', 'already_member'));
      if (!earlier && members.length >= TEAM_LIMITS.members)
        throw new Refused({ code: 'too_many_members', limit: TEAM_LIMITS.members });
      await checkInvitationsLeft(tx, change);

      const userId = await ensureUser(tx, { name, email }, at);
      const invitation = { role, invited_name: name };
      await tx
        .insertInto('memberships')
        .values({ user_id: userId, status: 'invited', ...invitation })
        .onConflict((conflict) => conflict.columns(['business_id', 'user_id']).doUpdateSet(invitation))
        .execute();
      await queueInvitationCode(tx, change.businessId, userId, at);
      await recordTeamEvent(tx, change, 'invited', { name, email }, { after: role });
      return found(await findMember(tx, change, userId));
    }),
};

export const cancelInvitation: CommandHandler<'cancelInvitation'> = {
  handle: ({ id }, context) =>
    asOwner(context.tx, async () => {
      const { tx } = context;
      const change = changeOf(context);
      await removeInvitation(tx, change, found(await findMember(tx, change, id)), 'invitation_cancelled');
      await dropUnusedUser(tx, id);
      return {};
    }),
};

export const changeMember: CommandHandler<'changeMember'> = {
  handle: ({ id, role, active }, context) =>
    onMember(context, id, (member, change) => {
      if (active === undefined) return alterMember(context.tx, change, member, { role });
      if (member.status === 'invited') throw new Refused({ code: 'invitation_unanswered' });
      return alterMember(context.tx, change, member, { role, status: active ? 'active' : 'disabled' });
    }),
};

export const resetPin: CommandHandler<'resetPin'> = {
  handle: ({ id }, context) =>
    onMember(context, id, async (member, change) => {
      if (!member.hasPin) return;
      await forgetPin(context.tx, change.businessId, id);
      await recordTeamEvent(context.tx, change, 'pin_reset', member);
    }),
};

export const listMembers: QueryHandler<'listMembers'> = async (_input, { tx, actor, services }) => ({
  items: await asOwner(tx, () => loadMembers(tx, actor.businessId, services.now())),
});
