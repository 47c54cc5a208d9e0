const FIRST_POLL_MS = 250;
const LONGEST_POLL_MS = 15_000;

/** How long to wait before asking for a test document's verdict again. */
export const pollDelayMs = (polls: number): number => Math.min(FIRST_POLL_MS * 2 ** polls, LONGEST_POLL_MS);
