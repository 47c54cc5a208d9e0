import { type Permission, type QueryName, queries } from '@pos/core';
import type { Services } from '../services';
import { type Caller, enterBusiness } from './actor';
import { parseInput, type QueryHandler, type Slice } from './handlers';

export const slicesFor =
  (services: Services, caller: Caller, permission: Permission): Slice =>
  (work) =>
    services.db.transaction(async (tx) => {
      await enterBusiness(tx, caller, permission, services.now());
      return work(tx);
    }, 'background');

export async function runQuery<Name extends QueryName>(
  services: Services,
  caller: Caller,
  query: { name: Name; handler: QueryHandler<Name>; input: unknown },
): Promise<unknown> {
  const endpoint = queries[query.name];
  const answer: unknown = await services.db.snapshot(async (tx) => {
    const actor = await enterBusiness(tx, caller, endpoint.permission, services.now());
    return query.handler(parseInput(endpoint, query.input), { services, actor, tx });
  });
  return typeof answer === 'function' ? answer(slicesFor(services, caller, endpoint.permission)) : answer;
}
