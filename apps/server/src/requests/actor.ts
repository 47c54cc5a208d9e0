import { can, type Permission, permissionsOf, Refused, ROLES, type Role } from '@pos/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../db/database';
import type { DeviceKind } from '../db/tables';
import type { Services } from '../services';

/** Who is asking, of which business. Nothing here has been checked yet. */
export interface Caller {
  sessionId: string;
  businessId: string;
  /** Someone else, whose offline commands an administrator is sending from their device. */
  authorId?: string | undefined;
}

export interface Actor {
  businessId: string;
  userId: string;
  name: string;
  role: Role;
  device: { id: string; kind: DeviceKind; enrolledAt: Date };
}

const PERMISSIONS_BY_ROLE = JSON.stringify(
  Object.fromEntries(ROLES.map((role) => [role, `,${permissionsOf(role).join(',')},`])),
);

interface Entry {
  user_id: string;
  name: string;
  role: Role | null;
  device_id: string;
  kind: DeviceKind;
  enrolled_at: Date;
}

export function demand(actor: Actor, permission: Permission): void {
  if (!can(actor.role, permission)) throw new Refused({ code: 'forbidden', permission });
}

/** An author need not still be active: what they sold before being deactivated was sold. */
const entering = ({ sessionId, businessId, authorId }: Caller, now: Date): RawBuilder<Entry> =>
  sql`
    select u.id as user_id, u.name, m.role, s.device_id, d.kind, d.enrolled_at,
      set_config('app.user', u.id::text, true) as set_user,
      set_config('app.name', u.name, true) as set_name,
      set_config('app.now', ${now.toISOString()}, true) as set_now,
      set_config('app.business', coalesce(m.business_id::text, ''), true) as set_business,
      set_config('app.permissions', coalesce(${PERMISSIONS_BY_ROLE}::json ->> m.role, ''), true) is null as set_grants,
      set_config('role', 'pos_request', true) as set_role
    from sessions s
    join users u on u.id = ${authorId ?? sql`s.user_id`}
    join devices d on d.user_id = u.id and d.id = s.device_id
    left join memberships m
      on m.business_id = ${businessId} and m.user_id = u.id and m.business_id <> all(s.barred_from)
        and m.status ${authorId ? sql`<> 'invited'` : sql`= 'active'`}
    where s.id = ${sessionId} and s.expires_at > ${now}`;

function actorOf(entry: Entry | undefined, { businessId, authorId }: Caller): Actor {
  if (authorId && (!entry?.role || entry.kind === 'program')) throw new Refused({ code: 'author_not_on_device' });
  if (!entry) throw new Refused({ code: 'unauthenticated' });
  if (!entry.role) throw new Refused({ code: 'forbidden', permission: 'member' });
  const device = { id: entry.device_id, kind: entry.kind, enrolledAt: entry.enrolled_at };
  return { businessId, userId: entry.user_id, name: entry.name, role: entry.role, device };
}

const assume = async (tx: Tx, caller: Caller, now: Date): Promise<Actor> =>
  actorOf((await entering(caller, now).execute(tx)).rows[0], caller);

/** Checks the session and the membership in one round trip, for a caller that needs only the business's version. */
export async function identify(
  { db, now }: Services,
  { sessionId, businessId }: Caller,
): Promise<{ actor: Actor; version: number }> {
  const caller = { sessionId, businessId };
  const { rows } = await db.statement(sql<Entry & { version: number }>`
    select *, (select version from business_counters where business_id = ${businessId}) from (${entering(caller, now())}) as entry`);
  return { actor: actorOf(rows[0], caller), version: Number(rows[0]?.version) };
}

/**
 * Checks the session and the membership, and drops the rest of the transaction to the unprivileged role, for which
 * row-level security applies the member's permissions.
 */
export async function enterBusiness(tx: Tx, caller: Caller, permission: Permission, now: Date): Promise<Actor> {
  if (caller.authorId) {
    demand(await assume(tx, { ...caller, authorId: undefined }, now), 'sales.review');
    await sql`set local role none`.execute(tx);
  }
  const actor = await assume(tx, caller, now);
  demand(actor, permission);
  return actor;
}

/**
 * Accounts span businesses, so requests cannot touch their tables. This runs part of a request as the tables' owner,
 * whom nothing confines to one business: `work` must name it in every statement.
 */
export async function asOwner<Result>(tx: Tx, work: () => Promise<Result>): Promise<Result> {
  await sql`set local role none`.execute(tx);
  const result = await work();
  await sql`set local role pos_request`.execute(tx);
  return result;
}
