import { z } from 'zod';
import * as field from '../api/fields';
import { certificate } from '../api/fiscal';
import { TILL_ECF_TYPES } from '../ecf';
import { blockReports, DEFAULT_RESERVE, MAX_RESERVE, numberBlock } from './blocks';

/**
 * - `retired`: ended at the device, which vouched for its unused numbers.
 * - `revoked`: ended from elsewhere, or with its device.
 * - `copied`: found behind its own record twice in a day, as two copies of one installation would be.
 */
const SIGNING_ENDINGS = ['retired', 'revoked', 'copied'] as const;
export type SigningEnding = (typeof SIGNING_ENDINGS)[number];

/** A sale that a device has signed and not delivered is mentioned from then on, well within DGII's 72 hours. */
export const UNSENT_WARNING_HOURS = 24;

const perType = <Value extends z.ZodType>(value: Value) => z.record(z.enum(TILL_ECF_TYPES), value);
const reserveSize = z.int('whole_number').min(0, 'too_small').max(MAX_RESERVE, 'too_large');

/** How many numbers of each type the device keeps at hand. */
const reserveInput = z.strictObject({ E31: reserveSize, E32: reserveSize });
export type Reserve = z.output<typeof reserveInput>;

export const signingRegisterInput = z.strictObject({
  id: field.id,
  registerId: field.id,
  reserve: reserveInput.default(DEFAULT_RESERVE),
  /** DGII's seed, signed on the device. The server never sees the key. */
  signedSeed: z.string().min(1).max(40_000),
});

export const blocksReportInput = z.strictObject({
  id: field.id,
  /** As the server last named it. */
  history: z.string().max(100),
  blocks: blockReports,
  /** The device no longer signs. */
  ended: z.boolean(),
});

export const retirementInput = z.strictObject({
  id: field.id,
  blocks: blockReports,
  /** Blocks that the device asked for and never received. */
  unreceived: z.array(field.id).max(TILL_ECF_TYPES.length),
});

/** What a signing register's own device is told. */
export const leaseTerms = z.object({
  /** Changes when the server is restored. The device then reports its blocks. */
  history: z.string(),
  /** Where a receipt's QR points. */
  hosts: z.object({ ecf: z.string(), fc: z.string() }),
  /** `unknown` too for one of another device. */
  state: z.enum(['active', 'unknown', ...SIGNING_ENDINGS]),
  /** Those with numbers left. `next` follows the highest that the server knows to be used. */
  blocks: z.array(numberBlock),
  /** How many numbers the device may hold now. */
  targets: perType(z.number()),
});
export type LeaseTerms = z.output<typeof leaseTerms>;

/** Every leased number is in exactly one of these. */
const numberAccount = z.object({
  /** On a sale that the server has. */
  used: z.number(),
  /** Still the device's to use, or on sales that it has yet to send. */
  held: z.number(),
  voided: z.number(),
  /** Never used again, and not voided, since a customer may hold a receipt with one. */
  setAside: z.number(),
});
export type NumberAccount = z.output<typeof numberAccount>;

const signingRegister = z.object({
  id: z.string(),
  registerId: z.string(),
  deviceName: z.string(),
  certificate,
  /** Losing the device would then cost the business its own certificate. */
  sharesCertificate: z.boolean(),
  reserve: perType(z.number()),
  enrolledAt: z.string(),
  ending: z.enum(SIGNING_ENDINGS).nullable(),
  endedAt: z.string().nullable(),
  /** It has not reported since the server was restored, and until it does no register gets more numbers. */
  awaited: z.boolean(),
  numbers: perType(numberAccount),
});
export type SigningRegister = z.output<typeof signingRegister>;

export const signingOverview = z.object({
  /** Active ones first, then the latest to end. */
  items: z.array(signingRegister),
  /** The last sale that a till could only give a provisional slip for. */
  lastSlipAt: z.string().nullable(),
});
export type SigningOverview = z.output<typeof signingOverview>;
