import { z } from 'zod';
import * as field from '../api/fields';

export const AUDIT_TOPICS = ['prices', 'stock', 'team', 'fiscal'] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

const TEAM_ACTIONS = [
  'invited',
  'invitation_cancelled',
  'invitation_declined',
  'joined',
  'role',
  'deactivated',
  'reactivated',
  'pin_reset',
  'device_revoked',
] as const;
export type TeamAction = (typeof TEAM_ACTIONS)[number];

const AUDIT_ACTIONS = [
  ...TEAM_ACTIONS,
  'price',
  'tax',
  'agreed_price',
  'price_mode',
  'stock',
  'range',
  'range_expiry',
  'certificate',
  'authorization',
  'signing_certificate',
  'signing_ended',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const auditInput = z.strictObject({
  ...field.pageInput,
  topic: field.optional(z.enum(AUDIT_TOPICS)),
  authorId: field.optional(field.id),
});

/** Names are those of that moment. */
export const auditEvent = z.object({
  id: z.number(),
  at: z.string(),
  /** Null for the operator's command line. */
  authorName: z.string().nullable(),
  topic: z.enum(AUDIT_TOPICS),
  action: z.enum(AUDIT_ACTIONS),
  /** The product, person, type of e-CF or certificate's holder. */
  subject: z.string(),
  /** The customer, warehouse, e-mail address or device. */
  detail: z.string().nullable(),
  /** An amount, quantity, tax, role, range or day, as the action says. */
  before: z.string().nullable(),
  after: z.string().nullable(),
  /** The command that made the change, or `import`. */
  via: z.string().nullable(),
});
export type AuditEvent = z.output<typeof auditEvent>;
