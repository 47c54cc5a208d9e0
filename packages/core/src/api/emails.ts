import { z } from 'zod';
import * as field from './fields';

export const emailInput = z.strictObject({ id: field.id, documentId: field.id, to: field.email });

export const email = z.object({
  id: z.string(),
  to: z.string(),
  /** `saved` means written to the server's outbox folder, because no mail server is set. `undeliverable`: refused or bounced. */
  status: z.enum(['queued', 'sent', 'saved', 'failed', 'undeliverable']),
  requestedAt: z.string(),
});
export type Email = z.output<typeof email>;
