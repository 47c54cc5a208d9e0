import { fieldRefusal, Refused, TEAM_LIMITS } from '@pos/core';
import { lockBusiness } from '../../db/business-lock';
import { asOwner } from '../../requests/actor';
import type { CommandHandler } from '../../requests/handlers';
import { grantRole } from '../accounts';
import { createBusiness } from '../business';

export const addBusiness: CommandHandler<'addBusiness'> = {
  handle: ({ business }, { tx, actor, at }) =>
    asOwner(tx, async () => {
      const own = await tx
        .selectFrom('memberships')
        .innerJoin('businesses', 'businesses.id', 'memberships.business_id')
        .select(['rnc', 'role'])
        .where('user_id', '=', actor.userId)
        .where('status', '=', 'active')
        .execute();
      // Two businesses with one RNC would each think that a range's numbers are theirs.
      if (own.some(({ rnc }) => rnc === business.rnc))
        throw new Refused(fieldRefusal('business.rnc', 'business_exists'));
      const limit = TEAM_LIMITS.businessesOfAnAdmin;
      if (own.filter(({ role }) => role === 'admin').length >= limit)
        throw new Refused({ code: 'too_many_businesses', limit });

      const businessId = await createBusiness(tx, business, at, actor.name);
      await grantRole(tx, businessId, actor.userId, 'admin', { by: actor, at });
      // Back to the business whose command this is, which keeps its receipt.
      await lockBusiness(tx, actor.businessId);
      return { businessId };
    }),
};
