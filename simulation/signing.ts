// Signing registers: what administrators do to them during the day, and the account of their numbers afterwards.
import assert from 'node:assert/strict';
import { commands, queries, Refused } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { deviceAlias } from '../apps/server/src/features/accounts';
import { keyOf } from '../apps/server/src/testing/signing';

const SECOND = 1000;
const key = keyOf();

/** Reserves are small, so that a cut uses them up. */
export async function enrol({ dice, count }, device, registerId) {
  const reserve = { E31: dice.below(3), E32: 1 + dice.below(5) };
  await device.withAdministrator((shop) => shop.signing.enrol({ registerId, reserve, key }));
  device.signs = count('signing registers');
}

async function retire({ timeline, count }, device) {
  const failed = (error) => (error instanceof Unreachable || error instanceof Refused ? null : Promise.reject(error));
  while ((await device.withAdministrator((shop) => shop.signing.retire().catch(failed))) === null) {
    await timeline.sleep(10 * SECOND);
  }
  count('signing registers retired');
}

/** It goes missing some time into a cut, so with sales that only it has. */
async function lose(day, device) {
  const { dice, timeline, shop, count } = day;
  device.line.cut(Number.POSITIVE_INFINITY);
  await timeline.sleep(dice.below(60 * SECOND));
  device.isLost = count('devices lost');
  await timeline.sleep(dice.below(30 * SECOND));
  await day.act(async () => {
    const { items } = await shop.admin.call(queries.listSigningRegisters);
    const { id } = items.find((register) => register.id === recordOf(day, device).id);
    if (dice.chance(0.5)) await shop.admin.call(commands.revokeSigningRegister, { id });
    else
      await shop.admin.call(commands.revokeDevice, {
        id: deviceAlias(shop.id, device.id),
        userId: device.person.userId,
      });
  });
}

/** Sometime today a signing register may be retired, or lost. A lost one may turn up at closing time. */
export async function befall(day, device) {
  const fate = day.dice.pick([retire, lose, null, null]);
  await day.timeline.sleep(day.dice.below(100 * SECOND));
  await fate?.(day, device);
}

const recordOf = ({ shop }, { store }) => JSON.parse(store.records.get(`signing/${shop.id}/`));

export const commandsOn = ({ store }) =>
  [...store.records].flatMap(([name, text]) => (/^(queue|history)\//.test(name) ? JSON.parse(text) : []));

const numbersIn = (type, from, to) =>
  Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => type + String(from + index).padStart(10, '0'));

function assertDistinct(numbers, message) {
  assert.deepEqual(
    numbers.filter((number, index) => numbers.indexOf(number) !== index),
    [],
    message,
  );
}

/** Each sale that a register signed has that number and those bytes on the server, unless its device took it away. */
async function checkSigned({ shop, server, book, count }, signed) {
  const stored = await server.sql('select document_id as id, encf, xml from ecfs where business_id = $1', [shop.id]);
  assertDistinct(
    stored.map(({ id }) => id),
    'a sale has two numbers',
  );
  const onReceipts = [...book.sales, ...book.lostSales].flatMap(([id, { receipt }]) =>
    receipt.encf ? [[id, receipt.encf]] : [],
  );
  const uses = new Set([...onReceipts, ...[...stored, ...signed].map(({ id, encf }) => [id, encf])].map(String));
  const [ids, numbers] = [0, 1].map((part) => [...uses].map((use) => use.split(',')[part]));
  assertDistinct(ids, 'a sale has two numbers');
  assertDistinct(numbers, 'a number is on two sales');

  const flags = await server.sql('select command_id, problems from review_flags where business_id = $1', [shop.id]);
  for (const { id, encf, xml } of signed) {
    count('signed on a register');
    if (book.lostSales.has(id)) continue;
    const problems = flags.flatMap((flag) => (flag.command_id === id ? flag.problems : []));
    const fault = problems.find(({ code }) => code === 'signed_ecf_replaced')?.fault;
    if (fault === 'time') count('signed days ahead, and signed again');
    else
      assert.equal(stored.find((row) => row.id === id)?.xml, xml, `${encf} is not stored as it was signed: ${fault}`);
  }
  return new Set(numbers);
}

/** Gives the leased numbers. */
export async function checkLeases(day, devices) {
  const { shop, server, count } = day;
  const signers = devices.filter(({ signs }) => signs);
  const signed = signers.flatMap(commandsOn).flatMap(({ id, input }) => (input.signed ? { id, ...input.signed } : []));
  const printed = await checkSigned(day, signed);

  const ours = (table) => server.sql(`select * from ${table} where business_id = $1`, [shop.id]);
  const [blocks, ranges, voidings, ecfs] = await Promise.all(
    ['number_blocks', 'sequences', 'voidings', 'ecfs'].map(ours),
  );
  const spanOf = (row, from = row.start_number) => numbersIn(row.ecf_type, from, row.end_number);
  const leased = blocks.flatMap((block) => spanOf(block));
  assertDistinct(leased, 'a number was leased twice');
  const isToBeIssued = (encf) => (range) =>
    encf.startsWith(range.ecf_type) &&
    range.next_number <= Number(encf.slice(3)) &&
    Number(encf.slice(3)) <= range.end_number;
  for (const encf of leased) assert(!ranges.some(isToBeIssued(encf)), `${encf} is leased, and still in a range`);

  const numbersOf = ({ spans }) => spans.flatMap(({ ecfType, from, to }) => numbersIn(ecfType, from, to));
  const voided = voidings.flatMap(numbersOf);
  for (const encf of voided) assert(!printed.has(encf), `${encf} was voided, and is on a receipt`);
  // DGII refuses to void again what the server had voided before it was lost.
  const wasForgotten = (voiding) =>
    day.beforeRestore && numbersOf(voiding).every((encf) => server.simulator.isVoided(shop.profile.rnc, encf));
  assert(
    voidings.every((voiding) => ['voided', 'unconfirmed'].includes(voiding.status) || wasForgotten(voiding)),
    'DGII did not void the numbers of a retired register',
  );

  const { items } = await shop.admin.call(queries.listSigningRegisters);
  for (const device of signers) {
    const record = recordOf(day, device);
    const { numbers, ending } = items.find(({ id }) => id === record.id);
    const own = blocks.filter((block) => block.signing_register_id === record.id);
    const known = new Set(own.flatMap((block) => spanOf(block)));
    const live = ending ? [] : record.blocks.filter(({ givenUp }) => !givenUp);
    const held = live.flatMap(({ ecfType, next, end }) => numbersIn(ecfType, next, end));
    for (const encf of held) assert(known.has(encf) && !printed.has(encf), `${encf} is on a device, and not its own`);
    // Only a loss or a restore leaves numbers that nobody can vouch for.
    const mayBeSetAside = device.isLost || day.beforeRestore;
    const expected = { E31: {}, E32: {} };
    for (const encf of known) {
      const fates = {
        used: ecfs.some((row) => row.encf === encf),
        held: held.includes(encf),
        voided: voided.includes(encf),
      };
      const [fate = mayBeSetAside && 'setAside', second] = Object.keys(fates).filter((name) => fates[name]);
      assert(fate && !second, `leased number ${encf} is not accounted for`);
      expected[encf.slice(0, 3)][fate] = (expected[encf.slice(0, 3)][fate] ?? 0) + 1;
      count(`leased numbers ${fate === 'setAside' ? 'set aside' : fate}`);
    }
    for (const type of ['E31', 'E32']) {
      const account = { used: 0, held: 0, voided: 0, setAside: 0, ...expected[type] };
      assert.deepEqual(numbers[type], account, `the administrator is misinformed of a register's ${type} numbers`);
    }
  }
  return new Set(leased);
}
