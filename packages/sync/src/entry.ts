import {
  type CommandEnvelope,
  customer,
  type Document,
  document,
  type Problem,
  proof,
  shift,
  shiftCount,
  shiftEvent,
} from '@pos/core';
import { z } from 'zod';

export const ENTRY_FORMAT = 1;

/** What a command does to the till's view until a pull brings the server's own account of it. */
const effect = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('sale'),
    document,
    taken: z.array(z.object({ productId: z.string(), warehouseId: z.string(), qty: z.string() })),
  }),
  z.object({ type: z.literal('customerAdded'), customer }),
  z.object({ type: z.literal('shiftOpened'), shift }),
  z.object({ type: z.literal('shiftEvent'), event: shiftEvent }),
  z.object({
    type: z.literal('shiftClosed'),
    shiftId: z.string(),
    closedAt: z.string(),
    counted: shiftCount,
    note: z.string().nullable(),
  }),
]);
export type Effect = z.output<typeof effect>;

export const entry = z.looseObject({
  format: z.literal(ENTRY_FORMAT),
  id: z.string(),
  name: z.string(),
  /** Without its secrets, and never parsed again: it must reach the server as it first did. */
  input: z.record(z.string(), z.unknown()),
  position: z.number(),
  /** By the device's own clock. */
  savedAt: z.number(),
  /**
   * - `deciding`: the cashier is waiting for the server.
   * - `interrupted`: the app stopped while deciding, and the cashier has yet to say whether it was paid.
   * - `unsent`: shown as done, and not yet acknowledged.
   * - `done`: acknowledged.
   * - `parked`: the server keeps it, unapplied, for the administrator.
   * - `conflict`: its id reached the server with other content.
   */
  state: z.enum(['deciding', 'interrupted', 'unsent', 'done', 'parked', 'conflict']),
  completedOfflineAt: z.string().optional(),
  /** An effect that an updated app cannot read must not keep the command from being sent. */
  effect: effect.nullable().catch(null),
  version: z.number().optional(),
  result: z.unknown().optional(),
  /** What a restored server needs to take it back. */
  proof: proof.optional(),
  /** Why the server last turned it down. */
  problem: z.custom<Problem>().optional(),
});
export type Entry = z.output<typeof entry>;

export const inOrder = (a: Entry, b: Entry): number => a.position - b.position || (a.id < b.id ? -1 : 1);

export const isUndecided = ({ state }: Entry): boolean => state === 'deciding' || state === 'interrupted';

export const sameContent = (a: Pick<Entry, 'input'>, b: Pick<Entry, 'input'>): boolean =>
  JSON.stringify(a.input) === JSON.stringify(b.input);

export const envelopeOf = ({ id, name, input, completedOfflineAt }: Entry): CommandEnvelope => ({
  id,
  name,
  input,
  completedOfflineAt,
});

/** The sale as the till charged it. */
export const chargedDocument = ({ effect }: Entry): Document | undefined =>
  effect?.type === 'sale' ? effect.document : undefined;

/** The sale as the server recorded it. */
export const landedDocument = ({ result }: Entry): Document | undefined =>
  result === undefined ? undefined : document.safeParse(result).data;
