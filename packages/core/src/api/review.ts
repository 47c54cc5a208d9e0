import { z } from 'zod';
import { documentSummary } from './documents';
import * as field from './fields';
import { problem } from './sync';

/** A command completed offline that the server would have refused or, if `parked`, could not apply. */
export const reviewFlag = z.object({
  id: z.string(),
  commandName: z.string(),
  authorName: z.string(),
  completedAt: z.string(),
  problems: z.array(problem),
  parked: z.boolean(),
  /** The command as the till sent it. */
  input: z.record(z.string(), z.unknown()),
  /** The sale, if the server has it; otherwise any other that landed under the command's id. */
  document: documentSummary.nullable(),
  /** A parked sale that has since been recorded, by a retry or an administrator: `document` is this very sale. */
  landed: z.boolean(),
  /** The sale has no number until it is given a valid buyer. */
  needsBuyer: z.boolean(),
  resolution: z.object({ at: z.string(), byName: z.string(), note: z.string().nullable() }).nullable(),
});
export type ReviewFlag = z.output<typeof reviewFlag>;

export const reviewListInput = z.strictObject({
  status: z.enum(['open', 'resolved']).default('open'),
  after: field.pageInput.after,
});

export const resolveFlagInput = z.strictObject({
  id: field.id,
  note: field.optional(field.text(500)),
  /** Required when the flag `needsBuyer`. */
  buyer: z.strictObject({ taxId: field.taxId, name: field.text(150) }).optional(),
  /** Records a parked sale as charged, at its own time, in its seller's name. One that has `landed` is left alone. */
  recordSale: z.boolean().optional(),
  /** Required to record it when a different sale has its id: the customer paid both. */
  secondSale: z.boolean().optional(),
});
