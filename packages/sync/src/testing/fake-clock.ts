import type { Clock } from '../ports';

/** Lets every promise that waits on no timer run to its end. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

export class FakeClock implements Clock {
  private time = Date.parse('2027-01-15T14:00:00Z');
  private readonly timers = new Set<{ at: number; run: () => void }>();

  now() {
    return this.time;
  }

  after(delayMs: number, run: () => void) {
    const timer = { at: this.time + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  sleep(delayMs: number) {
    return new Promise<void>((resolve) => this.after(delayMs, resolve));
  }

  async advance(durationMs: number) {
    const end = this.time + durationMs;
    for (;;) {
      await settle();
      const [due] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!due) break;
      this.timers.delete(due);
      this.time = due.at;
      due.run();
    }
    this.time = end;
  }
}
