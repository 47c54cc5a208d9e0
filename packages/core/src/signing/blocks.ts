import { z } from 'zod';
import * as field from '../api/fields';
import type { Day } from '../calendar';
import { MAX_SEQUENCE_NUMBER, numbersLeft, sequenceState, TILL_ECF_TYPES } from '../ecf';
import { sumOf } from '../money';

export type TillEcfType = (typeof TILL_ECF_TYPES)[number];
export const isTillType = (type: string): type is TillEcfType => (TILL_ECF_TYPES as readonly string[]).includes(type);

/** About three days of a busy shop, which is as long as DGII waits. */
export const DEFAULT_RESERVE = { E31: 100, E32: 1000 } as const;
export const MAX_RESERVE = 20_000;
/** No register holds more than this share of what a range has left, so that other tills keep theirs. */
const LARGEST_SHARE = 1 / 4;
export const MAX_REPORTED_BLOCKS = 500;

/** The server's sealed record of a block. With it, a server restored from an older backup learns of the block again. */
export const lease = z.string().min(1).max(4000);

/** Consecutive numbers that only one device may use. */
export const numberBlock = z.object({
  id: z.string(),
  ecfType: z.enum(TILL_ECF_TYPES),
  start: z.number(),
  next: z.number(),
  end: z.number(),
  expiresOn: z.string().nullable(),
  lease: z.string(),
});
export type NumberBlock = z.output<typeof numberBlock>;

export const usableBlocks = <Block extends NumberBlock>(
  blocks: readonly Block[],
  ecfType: TillEcfType,
  today: Day,
): Block[] => blocks.filter((block) => block.ecfType === ecfType && sequenceState(block, today) === 'usable');

export const numbersHeld = (blocks: readonly NumberBlock[], ecfType: TillEcfType, today: Day): number =>
  sumOf(usableBlocks(blocks, ecfType, today), numbersLeft);

export const reserveTarget = (reserve: number, leftInRange: number): number =>
  Math.min(reserve, Math.floor(leftInRange * LARGEST_SHARE));

/** Nothing until half is gone, so that blocks are few. */
export const topUpSize = (held: number, target: number): number => (held * 2 <= target ? target - held : 0);

export const leaseInput = z.strictObject({
  id: field.id,
  signingRegisterId: field.id,
  ecfType: z.enum(TILL_ECF_TYPES),
  /** The unused numbers of this type that the device still has. */
  held: z.int32().min(0),
});

/** Where the device stands in each of its blocks. */
export const blockReports = z
  .array(
    z.strictObject({
      id: field.id,
      lease,
      next: z
        .int()
        .min(1)
        .max(MAX_SEQUENCE_NUMBER + 1),
      /** The device will not use it again, and cannot vouch that the rest is unused. */
      givenUp: z.boolean(),
    }),
  )
  .max(MAX_REPORTED_BLOCKS);
export type BlockReport = z.output<typeof blockReports>[number];
