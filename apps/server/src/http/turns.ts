import { Refused } from '@pos/core';

/** Runs each sender's work one piece at a time, so that nobody fills a queue that all share. */
export function createTurns(
  maxWaiting: number,
): <Result>(sender: string, work: () => Promise<Result>) => Promise<Result> {
  const lines = new Map<string, { last: Promise<unknown>; length: number }>();
  return async (sender, work) => {
    const line = lines.get(sender) ?? { last: Promise.resolve(), length: 0 };
    if (line.length >= maxWaiting) throw new Refused({ code: 'receiver_busy' });
    lines.set(sender, line);
    line.length++;
    const result = line.last.then(work).finally(() => --line.length === 0 && lines.delete(sender));
    line.last = result.catch(() => {});
    return result;
  };
}
