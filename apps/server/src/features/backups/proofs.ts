import type { Day, Document, Problem, Proof, Sequence } from '@pos/core';
import { sql } from 'kysely';
import type { Actor } from '../../requests/actor';
import type { QueryHandler } from '../../requests/handlers';
import { seal, unseal } from '../../requests/seals';
import type { Services } from '../../services';

export interface KeptEcf extends Pick<Document, 'buyer'> {
  encf: string;
  xml: string;
  securityCode: string;
  signedAt: string;
  sequenceExpiresOn: Day | null;
  range: Omit<Sequence, 'next'> | null;
}

/** What a proof says. Devices keep proofs across upgrades, so a field is only ever added, as optional. */
export interface Deed {
  id: string;
  authorId: string;
  contentHash: string;
  result: unknown;
  /** What it was flagged for, if that is still to be reviewed. */
  problems: Problem[] | null;
  ecf: KeptEcf | null;
}

export const openProof = (services: Services, businessId: string, sealed: string): Deed | undefined =>
  unseal(services, businessId, sealed);

/** Of those among these commands that the person ran. A sale's holds the e-CF on its receipt, or the one it got later. */
export async function proofsOf(
  services: Services,
  { businessId, userId }: Actor,
  ids: string[],
): Promise<Record<string, Proof>> {
  const query = sql<{ id: string; version: number; text: string; awaits_number: boolean }>`
    select r.id, r.version, coalesce(d.fiscal_status = 'queued' and d.encf is null, false) as awaits_number, json_build_object(
      'id', r.id, 'authorId', author_id, 'contentHash', content_hash, 'result', result,
      'problems', (select problems from review_flags f
        where f.business_id = r.business_id and command_id = r.id and not parked and resolved_at is null limit 1),
      'ecf', (select json_build_object(
          'encf', e.encf, 'xml', xml, 'securityCode', security_code, 'signedAt', signed_at,
          'sequenceExpiresOn', sequence_expires_on, 'range', (
            select json_build_object('id', s.id, 'ecfType', s.ecf_type, 'start', start_number, 'end', end_number, 'expiresOn', expires_on)
            from sequences s where s.business_id = r.business_id and s.environment = e.environment
              and s.ecf_type = left(e.encf, 3) and substr(e.encf, 4)::bigint between start_number and end_number limit 1),
          'buyer', case when d.buyer_name is not null then json_build_object(
            'taxId', d.buyer_tax_id, 'foreignId', d.buyer_foreign_id, 'name', d.buyer_name) end)
        from ecfs e where e.business_id = r.business_id and document_id = r.id and ending is null
          and left(e.encf, 3) = result ->> 'ecfType')
    )::text as text
    from unnest((select ${ids}::uuid[])) as asked (id),
      lateral (select * from command_receipts where business_id = ${businessId} and id = asked.id limit 1) as r
      left join documents d on d.business_id = r.business_id and d.id = r.id
    where author_id = ${userId}`;
  const { rows } = await services.db.statement(query);
  return Object.fromEntries(
    rows.map(({ id, version, text, awaits_number }) => [
      id,
      { sealed: seal(services, businessId, text), version, awaitsNumber: awaits_number },
    ]),
  );
}

export const getProofs: QueryHandler<'getProofs'> =
  async ({ ids }, { services, actor }) =>
  async () => ({ proofs: await proofsOf(services, actor, ids) });

/**
 * Anyone's, since a device replays for everyone who has used it. It tells nothing but whether an id is known. A parked
 * command that an administrator has settled is not lost: run now, it could double what they entered by hand.
 */
export const findLostCommands: QueryHandler<'findLostCommands'> =
  async ({ ids }, { services, actor }) =>
  async () => {
    const query = sql<{ id: string }>`
      select asked.id from unnest(${ids}::uuid[]) as asked (id)
      where (select true from command_receipts where business_id = ${actor.businessId} and id = asked.id) is null
          and not exists (select from review_flags
            where business_id = ${actor.businessId} and command_id = asked.id and parked and resolved_at is not null)
        or (select fiscal_status = 'queued' and encf is null from documents
            where business_id = ${actor.businessId} and id = asked.id)`;
    const { rows } = await services.db.transaction((tx) => query.execute(tx), 'background');
    return { ids: rows.map(({ id }) => id) };
  };
