import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { openTown, restoresOn } from './day';

const text = (fallback) => ({ type: 'string', default: fallback });
const { values } = parseArgs({
  options: { seeds: text('20'), first: text('1'), jobs: text('1'), 'break-idempotency': { type: 'boolean' } },
});
const [seeds, first, jobs] = [values.seeds, values.first, values.jobs].map(Number);
if (![seeds, first, jobs].every((number) => Number.isInteger(number) && number > 0))
  throw new Error('--seeds, --first and --jobs take whole numbers above 0');
const engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'embedded';
const totals = { 'signed on a register': 0 };
const addUp = (counts) => {
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
};

if (jobs > 1) {
  const share = Math.ceil(seeds / jobs);
  const children = Array.from({ length: Math.ceil(seeds / share) }, (_, index) => {
    const own = [
      '--jobs',
      '1',
      '--first',
      String(first + index * share),
      '--seeds',
      String(Math.min(share, seeds - index * share)),
    ];
    return fork(import.meta.filename, [...process.argv.slice(2), ...own]).on('message', addUp);
  });
  const codes = await Promise.all(children.map(async (child) => (await once(child, 'close'))[0]));
  if (codes.some((code) => code !== 0)) process.exitCode = 1;
} else {
  let town = await openTown(engine);
  for (let seed = first; seed < first + seeds; seed++) {
    // On a server that has been restored, a seed would not go as it does alone.
    if (seed > first && restoresOn(seed - 1)) town = await town.close().then(() => openTown(engine));
    try {
      addUp({ 'seeds passed': 1, ...(await town.liveDay(seed, { breaksIdempotency: values['break-idempotency'] })) });
    } catch (error) {
      console.error(
        `Seed ${seed} failed: ${error.message}\nReplay it with: npm run simulate -- --first ${seed} --seeds 1`,
      );
      addUp({ 'seeds failed': 1 });
      process.exitCode = 1;
    }
  }
  await town.close();
}

if (process.send) process.send(totals, () => process.disconnect());
else
  console.log(
    [
      `database: ${engine}`,
      ...Object.entries(totals)
        .map(([name, count]) => `${name}: ${count}`)
        .sort(),
    ].join('\n'),
  );
