import type { Clock } from './ports';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles up to a limit. The jitter keeps a shop's tills from returning all at once after a power cut. */
export const backoffMs = (failures: number, random: () => number): number =>
  Math.round(Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + random() / 2));

export interface RoundResult {
  caughtUp: boolean;
  /** When to run again unasked; never, if left out. */
  againInMs?: number;
}

/** Runs one round at a time. Requests made during a round share the next one. */
export class Scheduler {
  private current: Promise<unknown> = Promise.resolve();
  private next: Promise<boolean> | undefined;
  private cancelTimer: (() => void) | undefined;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly round: () => Promise<RoundResult>,
  ) {}

  /** Resolves after a round that began after this call. */
  request(): Promise<boolean> {
    this.next ??= this.current.then(() => this.run());
    this.current = this.next;
    return this.next;
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private async run(): Promise<boolean> {
    this.next = undefined;
    this.cancelTimer?.();
    if (this.stopped) return false;
    const { caughtUp, againInMs } = await this.round();
    if (againInMs !== undefined && !this.stopped) this.cancelTimer = this.clock.after(againInMs, () => this.request());
    return caughtUp;
  }
}
