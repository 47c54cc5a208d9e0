import { X509Certificate } from 'node:crypto';
import { dayOf, type NumberAccount, type TillEcfType } from '@pos/core';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { QueryHandler } from '../../requests/handlers';

const MAX_LISTED = 200;

type Account = NumberAccount & { id: string; ecfType: TillEcfType };

async function accounts(tx: Tx, today: string): Promise<Account[]> {
  const { rows } = await sql<Account>`
    select id, "ecfType", sum(used)::bigint as used, sum(voided)::bigint as voided,
      coalesce(sum(size - used - voided) filter (where is_held), 0)::bigint as held,
      coalesce(sum(size - used - voided) filter (where not is_held), 0)::bigint as "setAside"
    from (
      select r.id, ecf_type as "ecfType", end_number - start_number + 1 as size, used_count as used,
        case when b.ending = 'voided' then end_number - next_number + 1 else 0 end as voided,
        b.ending is null and r.ending is null and coalesce(expires_on >= ${today}, true) as is_held
      from number_blocks b join signing_registers r on r.business_id = b.business_id and r.id = signing_register_id
    ) as blocks group by 1, 2`.execute(tx);
  return rows;
}

export const listSigningRegisters: QueryHandler<'listSigningRegisters'> = async (_input, { tx, services }) => {
  const registers = await tx
    .selectFrom('signing_registers')
    .selectAll()
    .orderBy(sql`ended_at desc nulls first, enrolled_at`)
    .limit(MAX_LISTED)
    .execute();
  const own = await tx
    .selectFrom('certificates')
    .innerJoin('businesses', 'businesses.certificate_id', 'certificates.id')
    .select('certificate')
    .executeTakeFirst();
  const ownFingerprint = own && new X509Certificate(Buffer.from(own.certificate, 'base64')).fingerprint256;
  const all = await accounts(tx, dayOf(services.now()));
  function accountOf(id: string, ecfType: TillEcfType): NumberAccount {
    const account = all.find((candidate) => candidate.id === id && candidate.ecfType === ecfType);
    const { used = 0, held = 0, voided = 0, setAside = 0 } = account ?? {};
    return { used, held, voided, setAside };
  }
  const slips = await tx.selectFrom('provisional_slips').select('last_at').executeTakeFirst();
  return {
    items: registers.map((row) => ({
      id: row.id,
      registerId: row.register_id,
      deviceName: row.device_name,
      certificate: row.certificate,
      sharesCertificate: row.fingerprints.at(-1) === ownFingerprint,
      reserve: row.reserve,
      enrolledAt: row.enrolled_at.toISOString(),
      ending: row.ending,
      endedAt: row.ended_at?.toISOString() ?? null,
      awaited: !row.ending && row.history_id !== services.historyId,
      numbers: { E31: accountOf(row.id, 'E31'), E32: accountOf(row.id, 'E32') },
    })),
    lastSlipAt: slips?.last_at.toISOString() ?? null,
  };
};
