import { z } from 'zod';
import { proof } from '../backups/schemas';
import { ROLES } from '../permissions';
import type { Problem } from '../refusals';
import { business, register, warehouse } from './business';
import { customer } from './customers';
import * as field from './fields';
import { sequence } from './fiscal';
import { category, product, stockLevel } from './products';
import { shift } from './shifts';

export const MAX_PUSH_COMMANDS = 100;
export const MAX_BODY_BYTES = 2 * 1024 * 1024;

const envelope = z.strictObject({
  /** For a command that creates a record once, that record's id. */
  id: field.id,
  name: z.string().max(60),
  input: z.record(z.string(), z.unknown()),
  /** Present once the device has shown the command as done: when, by the device's clock. Not part of the content. */
  completedOfflineAt: field.instant.optional(),
  /** Present on a replay after a restore: the sealed proof that came with the first answer, or '' for want of it. */
  proof: z.string().optional(),
});
export type CommandEnvelope = z.output<typeof envelope>;

/** The ids of the commands that made the shift and the customer which this one names. */
export const prerequisitesOf = ({ name, input }: CommandEnvelope): string[] =>
  [name === 'closeShift' ? input.id : input.shiftId, input.customerId].flatMap((id) =>
    typeof id === 'string' ? id.toLowerCase() : [],
  );

export const pushInput = z.strictObject({
  commands: z.array(envelope).min(1).max(MAX_PUSH_COMMANDS),
  /** For an administrator who sends what this other person completed offline on this device. */
  authorId: field.id.optional(),
  /** The last restore that the device has answered, or null. After a later one the push is refused until it replays. */
  restoreId: field.id.nullable().optional(),
});

export const problem = z.looseObject({
  code: z.string(),
  status: z.number(),
  detail: z.string(),
}) as unknown as z.ZodType<Problem>;

/** An installed app gets the proof of whatever its person has run under that id. */
const answer = z.object({ id: z.string(), proof: proof.optional() });

const pushResult = z.discriminatedUnion('outcome', [
  /** A pull that reaches `version` includes the command's effects. */
  answer.extend({ outcome: z.literal('done'), version: z.number(), result: z.unknown() }),
  /** Nothing changed and nothing is remembered. */
  answer.extend({ outcome: z.literal('refused'), problem }),
  /** Completed offline but impossible to apply: the server keeps it whole for the administrator. */
  answer.extend({ outcome: z.literal('parked'), problem }),
  /** The server failed on it, or on one of its prerequisites: send it again later. */
  answer.extend({ outcome: z.literal('failed') }),
]);
export type PushResult = z.output<typeof pushResult>;

/** One result for each command, in order. */
export const pushOutput = z.object({ results: z.array(pushResult) });

export const pullInput = z.strictObject({
  /** Both as the last pull returned them; left out on the first. */
  scope: z.string().max(100).optional(),
  since: z.coerce.number<number>().int().min(0).default(0),
  /** The device holds nothing unsent, so no sale that it pushes later can be older than this pull. */
  queue: z.literal('empty').optional(),
});

/** Whole records that replace the cached ones. Nothing is deleted: records are deactivated, and shifts closed. */
export const changes = z.object({
  business: z.array(business),
  warehouses: z.array(warehouse),
  registers: z.array(register),
  sequences: z.array(sequence),
  categories: z.array(category),
  products: z.array(product),
  stock: z.array(stockLevel),
  customers: z.array(customer),
  /** The person's own. A first pull brings only the open one. */
  shifts: z.array(shift),
});
export type Changes = z.output<typeof changes>;

export const pullOutput = z.object({
  scope: z.string(),
  /** The server's latest restore. A device that has not answered it replays before it applies this. */
  restoreId: z.string().optional(),
  version: z.number(),
  /** The cache is of another role or another history: empty it, but never the queue, before applying this. */
  reset: z.boolean(),
  /** Pull again at once. */
  more: z.boolean(),
  role: z.enum(ROLES),
  serverTime: z.string(),
  changes,
});
export type Pull = z.output<typeof pullOutput>;

/** The WebSocket sends `{"version": n}` on connecting and after each write. It closes with this code when access ends. */
export const SOCKET_ACCESS_ENDED = 4401;
export const socketPath = (businessId: string): string => `/api/businesses/${businessId}/sync/socket`;

/** A clock that is off by more than this is wrong, beyond what drift and the network explain. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;
