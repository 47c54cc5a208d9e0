import { accountEndpoints, commands, dayOf, ECF_TYPES, monthBefore, queries, ROLES } from '@pos/core';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../server';
import { createClient, freeTextSale, startTestServer } from '../../testing';

test('the demo is an authorized shop with months of accepted trade, made once, and opens only as a demo', async () => {
  const startedAt = new Date();
  const server = await startTestServer({ demo: true });
  onTestFinished(() => server.close());
  await server.stop();
  await expect(startServer({ ...server.settings, target: { simulator: server.simulator.hosts } })).rejects.toThrow(
    'is a demo',
  );
  await server.start();
  expect(server.running.setUpUrl).toBeNull();

  const people = {};
  for (const role of ROLES) {
    const { token } = await createClient(server.url).call(accountEndpoints.signIn, {
      email: `${role}@demo.test`,
      password: 'demo-password',
    });
    const { businesses } = await createClient(server.url, token).call(accountEndpoints.getSession);
    expect(businesses).toMatchObject([{ role }]);
    people[role] = createClient(server.url, token, businesses[0].id);
  }
  const { changes } = await people.admin.call(queries.pull);
  expect(changes.business).toMatchObject([{ certStatus: 'authorized', simulated: true }]);
  expect(changes.sequences.map(({ ecfType }) => ecfType).sort()).toEqual(ECF_TYPES);
  expect(changes.stock.filter(({ qty }) => Number(qty) <= 0)).toEqual([]);
  const history = () =>
    server.sql(
      "select fiscal_status, count(distinct day) > 60 as months from documents where type in ('invoice', 'credit_note') group by 1",
    );
  await expect.poll(history, { timeout: 60_000 }).toEqual([{ fiscal_status: 'accepted', months: true }]);
  const { call } = people.accountant;
  const lastMonth = monthBefore(dayOf(server.now()).slice(0, 7));
  const sinceStart = await call(queries.getSalesTrend, { from: dayOf(startedAt), to: dayOf(server.now()) });
  expect(sinceStart.totals.count).toBeGreaterThan(3);
  expect(await server.sql('select id from documents where issued_at > $1', [server.now()])).toEqual([]);
  const taxes = await call(queries.getMonthStanding, { month: lastMonth });
  expect(taxes).toMatchObject({ status: 'open', previousCreditFrom: 'closing', records: { 608: 1 } });
  expect(taxes.findings.filter(({ severity }) => severity === 'refused')).toEqual([]);
  const standings = async (tray) => (await call(queries.listInbox, { tray })).items.map(({ standing }) => standing);
  await expect.poll(() => standings('waiting'), { timeout: 60_000 }).toEqual(['valid', 'valid']);
  expect(await standings('unconfirmed')).toEqual(['not_found']);
  const unrecorded = async () =>
    (await call(queries.listFilingEntries, { of: 'unrecordedEcf', from: `${lastMonth}-01`, to: dayOf(server.now()) }))
      .items;
  expect(await unrecorded()).toMatchObject([{ kind: 'inbox' }, { kind: 'inbox' }]);
  for (const { id } of (await call(queries.listInbox, {})).items) {
    expect(await call(commands.recordReceived, { id })).toMatchObject({ tray: 'done', decision: 'approved' });
  }
  expect(await unrecorded()).toEqual([]);
  expect(await people.admin.call(commands.issueInvoice, freeTextSale())).toMatchObject({
    encf: expect.stringMatching(/^E32/),
  });
});
