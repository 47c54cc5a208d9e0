/** A run of this many numbers that DGII does not hold ends the search. */
const LONGEST_GAP = 20;

/**
 * DGII lists nothing, and answers about one number at a time. Numbers are used in order, with a few that never reached
 * it, so the search strides ahead while it finds them and then looks past the first gap.
 */
export async function highestUsed(
  first: number,
  last: number,
  isUsed: (number: number) => Promise<boolean>,
): Promise<number | null> {
  let highest = first - 1;
  for (;;) {
    const ahead = Array.from({ length: Math.min(LONGEST_GAP, last - highest) }, (_, index) => highest + 1 + index);
    const found = (await Promise.all(ahead.map(isUsed))).lastIndexOf(true);
    if (found < 0) return highest < first ? null : highest;
    highest += found + 1;
    for (let stride = LONGEST_GAP; stride >= LONGEST_GAP; ) {
      const hit = highest + stride <= last && (await isUsed(highest + stride));
      if (hit) highest += stride;
      stride = hit ? stride * 2 : Math.floor(stride / 2);
    }
  }
}
