import { type Member, Refused, type Role, searchKey, type TeamAction } from '@pos/core';
import { sql } from 'kysely';
import { lockBusiness } from '../../db/business-lock';
import type { Tx } from '../../db/database';

// All of this runs as the tables' owner.

/** Who changes a team. The operator's command line is nobody. */
export interface Change {
  businessId: string;
  by: { userId: string; name: string } | null;
  at: Date;
}

export function loadMembers(tx: Tx, businessId: string, now: Date, userId?: string): Promise<Member[]> {
  const members = tx
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .leftJoin('sign_in_codes as c', (join) =>
      join.onRef('c.user_id', '=', 'u.id').onRef('c.invited_to', '=', 'm.business_id').on('c.expires_at', '>', now),
    )
    .select(['u.id', sql<string>`coalesce(invited_name, u.name)`.as('name'), 'email', 'role', 'status'])
    .select([sql<boolean>`pin_hash is not null`.as('hasPin'), 'mail_status as invitationMail'])
    .where('m.business_id', '=', businessId)
    .orderBy('email');
  return (userId ? members.where('m.user_id', '=', userId) : members).execute();
}

export const findMember = async (tx: Tx, { businessId, at }: Change, userId: string): Promise<Member | undefined> =>
  (await loadMembers(tx, businessId, at, userId))[0];

export async function recordTeamEvent(
  tx: Tx,
  { businessId, by, at }: Change,
  action: TeamAction,
  { name, email }: Pick<Member, 'name' | 'email'>,
  facts: { detail?: string; before?: Role; after?: Role } = {},
): Promise<void> {
  await tx
    .insertInto('audit_events')
    .values({
      ...{ at, action, topic: 'team', subject: name, detail: email, ...facts },
      business_id: businessId,
      author_id: by?.userId ?? null,
      author_name: by?.name ?? null,
      search_key: searchKey(name, email, facts.detail ?? null),
    })
    .execute();
}

export async function dropInvitationCode(tx: Tx, businessId: string, userId: string): Promise<void> {
  await tx.deleteFrom('sign_in_codes').where('user_id', '=', userId).where('invited_to', '=', businessId).execute();
}

/** A new account takes the name given by the first business that it joins, whichever invited it first. */
async function nameNewcomer(tx: Tx, { id, name }: Member): Promise<void> {
  const joined = tx
    .selectFrom('memberships')
    .select('user_id')
    .where('user_id', '=', id)
    .where('status', '<>', 'invited');
  await tx.updateTable('users').set({ name }).where('id', '=', id).where('id', 'not in', joined).execute();
}

/** The one way to change a role or a status. It needs the business's lock, so two administrators cannot both go. */
export async function alterMember(
  tx: Tx,
  change: Change,
  member: Member,
  { role = member.role, status = member.status }: { role?: Role | undefined; status?: Member['status'] | undefined },
): Promise<void> {
  const team = tx.updateTable('memberships').where('business_id', '=', change.businessId);
  const joins = member.status === 'invited' && status === 'active';
  if (joins) await nameNewcomer(tx, member);
  await team
    .set({ role, status, ...(joins && { invited_name: null }) })
    .where('user_id', '=', member.id)
    .execute();
  if (member.role === 'admin' && member.status === 'active') {
    const members = await loadMembers(tx, change.businessId, change.at);
    if (!members.some((other) => other.role === 'admin' && other.status === 'active'))
      throw new Refused({ code: 'last_admin' });
  }
  if (role !== member.role) await recordTeamEvent(tx, change, 'role', member, { before: member.role, after: role });
  if (joins) {
    await dropInvitationCode(tx, change.businessId, member.id);
    await recordTeamEvent(tx, change, 'joined', member, { after: role });
  } else if (status !== member.status) {
    await recordTeamEvent(tx, change, status === 'active' ? 'reactivated' : 'deactivated', member);
  }
}

/** Adds the person to the business with no invitation, or changes their role in it. */
export async function grantRole(
  tx: Tx,
  businessId: string,
  userId: string,
  role: Role,
  { by = null, at = new Date() }: Partial<Omit<Change, 'businessId'>> = {},
): Promise<void> {
  const change = { businessId, by, at };
  await lockBusiness(tx, businessId);
  await tx
    .insertInto('memberships')
    .values({ user_id: userId, role, status: 'invited' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const member = await findMember(tx, change, userId);
  if (member) await alterMember(tx, change, member, { role, status: 'active' });
}

export async function removeInvitation(
  tx: Tx,
  change: Change,
  member: Member | undefined,
  action: 'invitation_cancelled' | 'invitation_declined',
): Promise<void> {
  if (member?.status !== 'invited') throw new Refused({ code: 'invitation_gone' });
  const { businessId } = change;
  await tx.deleteFrom('memberships').where('business_id', '=', businessId).where('user_id', '=', member.id).execute();
  await dropInvitationCode(tx, businessId, member.id);
  await recordTeamEvent(tx, change, action, member);
}

/** Nobody is in a business without having said yes. */
export async function answerInvitation(
  tx: Tx,
  userId: string,
  { businessId, accept }: { businessId: string; accept: boolean },
  at: Date,
): Promise<void> {
  const asked = { businessId, by: null, at };
  if (!(await findMember(tx, asked, userId))) throw new Refused({ code: 'invitation_gone' });
  await lockBusiness(tx, businessId);
  const member = await findMember(tx, asked, userId);
  if (accept && member?.status === 'active') return;
  if (member?.status !== 'invited') throw new Refused({ code: 'invitation_gone' });
  const change = { ...asked, by: { userId, name: member.name } };
  if (accept) await alterMember(tx, change, member, { status: 'active' });
  else await removeInvitation(tx, change, member, 'invitation_declined');
}
