import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { QueryContext, RequestContext } from '../../requests/handlers';
import { seal, unseal } from '../../requests/seals';
import { PRODUCTION } from '../fiscal';
import type { Block, Register } from './blocks';

interface Lease {
  register: Pick<Register, 'id' | 'register_id' | 'device_id' | 'device_name' | 'certificate' | 'reserve'>;
  enrolledAt: string;
  fingerprint: string | undefined;
  block: Pick<Block, 'id' | 'sequence_id' | 'ecf_type' | 'start_number' | 'end_number' | 'expires_on'>;
}

const ownerOf = ({ actor }: RequestContext): string => `lease ${actor.businessId}`;

/** Devices keep these across upgrades, so a field is never renamed or removed. */
export function sealLease(register: Register, block: Block, context: RequestContext): string {
  const { register_id, device_id, device_name, certificate, reserve } = register;
  const { sequence_id, ecf_type, start_number, end_number, expires_on } = block;
  const lease: Lease = {
    register: { id: register.id, register_id, device_id, device_name, certificate, reserve },
    enrolledAt: register.enrolled_at.toISOString(),
    fingerprint: register.fingerprints.at(-1),
    block: { id: block.id, sequence_id, ecf_type, start_number, end_number, expires_on },
  };
  return seal(context.services, ownerOf(context), JSON.stringify(lease));
}

/** Takes the block's numbers from whoever the restored server took for their owner. True if that was nobody. */
async function reclaim(tx: Tx, { ecf_type, start_number: start, end_number: end }: Lease['block']): Promise<boolean> {
  const overlaps = sql`ecf_type = ${ecf_type} and greatest(start_number, ${start}) <= least(end_number, ${end})`;
  const { rows } = await sql`
    with ranges as (
      update sequences
      set end_number = case when next_number <= ${start} then ${start} - 1 else end_number end,
          next_number = case when next_number <= ${start} then next_number
                        else greatest(next_number, least(end_number, ${end}) + 1) end
      where environment = ${PRODUCTION} and ${overlaps} returning last_used
    ), blocks as (
      update number_blocks set ending = coalesce(ending, 'set_aside') where ${overlaps} returning id
    )
    select 1 from ranges where last_used >= ${start} union all select 1 from blocks`.execute(tx);
  return rows.length === 0;
}

async function learnRegister(tx: Tx, { register, enrolledAt, fingerprint }: Lease): Promise<Register> {
  const fingerprints = JSON.stringify([fingerprint]);
  await tx
    .insertInto('signing_registers')
    .values({ ...register, fingerprints, enrolled_at: new Date(enrolledAt) })
    .onConflict((conflict) =>
      conflict
        .columns(['business_id', 'id'])
        .doUpdateSet({
          certificate: register.certificate,
          fingerprints: sql`signing_registers.fingerprints || excluded.fingerprints`,
        })
        .where(sql<boolean>`not signing_registers.fingerprints @> excluded.fingerprints`),
    )
    .execute();
  return tx.selectFrom('signing_registers').selectAll().where('id', '=', register.id).executeTakeFirstOrThrow();
}

/** A block with its register. What a restore has made the server forget of either, it learns again from the lease. */
export async function findLeased(
  { id, lease: sealed }: { id: string; lease: string },
  context: QueryContext,
): Promise<{ register: Register; block: Block } | undefined> {
  const { tx } = context;
  const lease = unseal<Lease>(context.services, ownerOf(context), sealed);
  const known = await tx.selectFrom('number_blocks').selectAll().where('id', '=', id).executeTakeFirst();
  if (known) {
    const registers = tx.selectFrom('signing_registers').selectAll();
    const register = await registers.where('id', '=', known.signing_register_id).executeTakeFirstOrThrow();
    const hasNews = lease?.block.id === id && !register.fingerprints.includes(lease.fingerprint ?? '');
    return { register: hasNews ? await learnRegister(tx, lease) : register, block: known };
  }
  if (lease?.block.id !== id) return undefined;
  const register = await learnRegister(tx, lease);
  const isUsable = (await reclaim(tx, lease.block)) && !register.ending;
  const block = await tx
    .insertInto('number_blocks')
    .values({
      ...lease.block,
      signing_register_id: register.id,
      next_number: lease.block.start_number,
      ending: isUsable ? null : 'set_aside',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { register, block };
}
