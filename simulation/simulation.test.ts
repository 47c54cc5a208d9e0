import { afterAll, expect, test } from 'vitest';
import { openTown } from './day';

const town = await openTown(process.env.TEST_ENGINE);
afterAll(town.close);

test.each([1, 2])('seed %i loses and doubles nothing', async (seed) => {
  expect(await town.liveDay(seed)).toMatchObject({ sales: 24, 'sales completed offline': expect.any(Number) });
});

test('a day on which the server is restored from a backup, and a signing register goes missing, loses and doubles nothing', async () => {
  const some = expect.any(Number);
  const events = { restores: 1, 'e-CF replayed': some, 'signed on a register': some, 'devices lost': some };
  expect(await town.liveDay(3)).toMatchObject(events);
});

test('a seed replays the same', async () => {
  expect(await town.liveDay(4)).toEqual(await town.liveDay(4));
});

test('with idempotency broken on purpose, the run fails', async () => {
  await expect(town.liveDay(1, { breaksIdempotency: true })).rejects.toThrow('a paid sale is lost or doubled');
});
