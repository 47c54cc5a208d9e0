interface Rounds {
  /** Adds a round after the one in progress. */
  wake(): void;
  /** Waits for the round in progress, and starts no other. */
  stop(): Promise<void>;
}

/** Background work that runs at intervals and when woken, one round at a time. `work` is told when to stop early. */
export function startRounds(
  work: (stopping: AbortSignal) => Promise<void>,
  everyMs: number,
  onError: (error: unknown) => void,
): Rounds {
  const stopping = new AbortController();
  let round = Promise.resolve();
  const wake = (): void => {
    round = round.then(() => (stopping.signal.aborted ? undefined : work(stopping.signal))).catch(onError);
  };
  const timer = setInterval(wake, everyMs).unref();
  return {
    wake,
    stop() {
      stopping.abort();
      clearInterval(timer);
      return round;
    },
  };
}
