/** Everything that is chance in a run comes from its seed. */
export function createDice(seed) {
  let state = seed * 2_654_435_761;
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const below = (limit) => Math.floor(next() * limit);
  return {
    next,
    below,
    chance: (probability) => next() < probability,
    pick: (items) => items[below(items.length)],
    id: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
  };
}

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** Virtual time. Events run one at a time, each to its end, real I/O included, so a seed always replays the same. */
export function createTimeline(start) {
  let time = start;
  const events = new Set();
  function after(delayMs, run) {
    const event = { at: time + delayMs, run };
    events.add(event);
    return () => void events.delete(event);
  }
  return {
    now: () => time,
    after,
    sleep: (delayMs) => new Promise((resolve) => after(delayMs, resolve)),
    /** Gives the work's result, or throws if it has not ended within the limit. */
    async run(work, limitMs) {
      const deadline = time + limitMs;
      let ended = false;
      const result = work.finally(() => {
        ended = true;
      });
      result.catch(() => {});
      for (await settle(); !ended; await settle()) {
        const due = [...events].reduce((first, event) => (!first || event.at < first.at ? event : first), undefined);
        if (!due || due.at > deadline) throw new Error('The shop never finished its day');
        events.delete(due);
        time = due.at;
        await due.run();
      }
      return result;
    },
  };
}
