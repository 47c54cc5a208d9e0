import { expect, test } from 'vitest';
import { createTurns } from './turns';

test('a sender waits for its own work, up to a limit, and holds up nobody else', async () => {
  const inTurn = createTurns(2);
  const started = [];
  let fail = () => {};
  const first = inTurn('a', () => new Promise((_resolve, reject) => (fail = reject)));
  const second = inTurn('a', async () => started.push('a'));
  await expect(inTurn('a', async () => {})).rejects.toMatchObject({ problem: { code: 'receiver_busy' } });
  await inTurn('b', async () => started.push('b'));
  fail(new Error('Unreadable'));
  await Promise.all([expect(first).rejects.toThrow('Unreadable'), second]);
  expect(started).toEqual(['b', 'a']);
});
