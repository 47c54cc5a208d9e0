import { z } from 'zod';
import { email } from '../api/emails';
import * as field from '../api/fields';
import { ROLES } from '../permissions';

export const TEAM_LIMITS = {
  members: 500,
  invitationsADay: 50,
  invitationsToOneAddressAnHour: 10,
  businessesOfAnAdmin: 100,
} as const;

export const MEMBER_STATUSES = ['invited', 'active', 'disabled'] as const;

export const invitationInput = z.strictObject({ name: field.text(80), email: field.email, role: z.enum(ROLES) });

/** What is left out stays as it is. */
export const memberChangeInput = z.strictObject({
  id: field.id,
  role: z.enum(ROLES).optional(),
  active: z.boolean().optional(),
});

/** Its id is the person's. */
export const member = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  hasPin: z.boolean(),
  /** The e-mail of an invitation whose code can still be used. */
  invitationMail: email.shape.status.nullable(),
});
export type Member = z.output<typeof member>;
