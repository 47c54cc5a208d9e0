import { SAFETY_MARGIN } from '@pos/core';

const ASKED_AT_ONCE = 20;
/** A run of this many numbers that DGII does not hold ends the search. An earlier restore may have skipped the margin. */
const LONGEST_GAP = SAFETY_MARGIN + ASKED_AT_ONCE;

type IsUsed = (number: number) => Promise<boolean>;

async function usedSoonAfter(highest: number, last: number, isUsed: IsUsed): Promise<number | null> {
  const until = Math.min(highest + LONGEST_GAP, last);
  for (let from = highest + 1; from <= until; from += ASKED_AT_ONCE) {
    const numbers = Array.from({ length: Math.min(ASKED_AT_ONCE, until - from + 1) }, (_, index) => from + index);
    const found = (await Promise.all(numbers.map(isUsed))).lastIndexOf(true);
    if (found >= 0) return from + found;
  }
  return null;
}

/**
 * DGII lists nothing, and answers about one number at a time. Numbers are used in order, with a few that never reached
 * it, so the search strides ahead while it finds them and then looks past the first gap.
 */
export async function highestUsed(first: number, last: number, isUsed: IsUsed): Promise<number | null> {
  let highest = first - 1;
  for (;;) {
    const found = await usedSoonAfter(highest, last, isUsed);
    if (found === null) return highest < first ? null : highest;
    highest = found;
    for (let stride = ASKED_AT_ONCE; stride >= ASKED_AT_ONCE; ) {
      const hit = highest + stride <= last && (await isUsed(highest + stride));
      if (hit) highest += stride;
      stride = hit ? stride * 2 : Math.floor(stride / 2);
    }
  }
}
