import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { queries } from '@pos/core';
import { backUp, resumeAsSuggested, wipeAndRestore } from '../apps/server/src/testing/backups';

const SECOND = 1000;

const signedBy = ({ server, shop }) =>
  server.sql(
    `select e.encf, document_id as id, number, xml, security_code
     from ecfs e join documents d on d.business_id = e.business_id and d.id = document_id where e.business_id = $1`,
    [shop.id],
  );

/** A backup; later the database is lost and restored from it; later still, the administrator resumes numbering. */
export async function loseTheServer(day) {
  const { dice, timeline, server, shop, count } = day;
  await timeline.sleep(dice.below(60 * SECOND));
  const [path, inBackup] = await day.act(async () => [await backUp(server), await signedBy(day)]);
  await timeline.sleep(30 * SECOND + dice.below(120 * SECOND));
  await day.act(async () => {
    const atDgii = server.simulator.received().filter(({ rnc }) => rnc === shop.profile.rnc);
    day.beforeRestore = { inBackup, signed: await signedBy(day), atDgii: atDgii.map(({ encf }) => encf) };
    await wipeAndRestore(server, path, [shop.admin]);
    rmSync(path);
  });
  count('restores');
  await timeline.sleep(dice.below(120 * SECOND));
  await day.act(() => resume(day));
}

async function resume({ shop, secondRange, count }) {
  const { items } = await shop.admin.call(queries.listSequences);
  const isLost = secondRange && !items.some(({ id }) => id === secondRange.id);
  if (isLost) await shop.addRange(secondRange);
  const { devices } = await resumeAsSuggested(shop.admin);
  if (devices.some(({ hasReplayed }) => !hasReplayed)) count('resumed before every till had replayed');
}

/** Gives the numbers that DGII holds with no document here: those of sales whose till never learnt their number. */
export async function checkRestore(day, sent) {
  const { beforeRestore, book, shop, count } = day;
  const now = await signedBy(day);
  for (const old of beforeRestore.signed) {
    const { receipt } = book.sales.get(old.id) ?? {};
    const holder = now.find(({ encf }) => encf === old.encf);
    if (receipt?.encf === old.encf && receipt.securityCode === old.security_code) {
      assert.deepEqual(holder, old, `${old.encf} is not as on its receipt`);
    }
    if (holder && beforeRestore.atDgii.includes(old.encf))
      assert.equal(holder.xml, old.xml, `${old.encf} was issued twice`);
    if (holder?.xml === old.xml && !beforeRestore.inBackup.some(({ encf }) => encf === old.encf))
      count('e-CF replayed');
  }
  const { restore } = await shop.admin.call(queries.getRestore);
  const orphans = [...new Set(sent.map(({ encf }) => encf))].filter((encf) => !now.some((row) => row.encf === encf));
  for (const encf of orphans) {
    const number = Number(encf.slice(3));
    const spans = restore.ranges.flatMap(({ ecfType, unrecovered }) => (encf.startsWith(ecfType) ? unrecovered : []));
    assert(
      spans.some(({ from, to }) => from <= number && number <= to),
      `DGII holds ${encf}, and nobody is told`,
    );
    count('e-CF that no till had, listed as unrecovered');
  }
  return orphans;
}
