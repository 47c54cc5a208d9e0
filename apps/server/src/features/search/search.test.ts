import { commands, queries } from '@pos/core';
import { afterAll, expect, test } from 'vitest';
import { createTestShop, freeTextSale, startTestServer } from '../../testing';
import { copySale } from '../../testing/sales-history';

const server = await startTestServer({ manualOutbox: true });
afterAll(server.close);

const [shop, neighbour] = [await createTestShop(server), await createTestShop(server)];
const sellTo = (person, name) => person.call(commands.issueInvoice, freeTextSale({ buyer: { name } }));
const first = await sellTo(shop.admin, 'Ramón Núñez 100%');
await copySale(server, shop.id, first.id, { count: 1700, lastDay: '2026-03-31', days: 90 });

async function everyPage(person, filters) {
  const found = [];
  for (let after = null; after !== undefined; ) {
    const { items, next } = await person.call(queries.listDocuments, { ...filters, after });
    found.push(...items.map(({ id }) => id));
    after = next ?? undefined;
  }
  return found;
}

test.each([
  ['a word too short for the index', { search: 'ab' }],
  ['a common word', { search: 'ab1' }],
  ['a word that only the oldest has', { search: 'c4ca42' }],
  ['two words', { search: 'e4d a' }],
  ['a period', { from: '2026-01-10', to: '2026-01-15' }],
  ['a short word in a period', { search: 'ab', from: '2026-01-02', to: '2026-03-30' }],
])('a long history gives each document once, in order, for %s', async (_, filters) => {
  const { search = '', from = '2000-01-01', to = '2099-01-01' } = filters;
  const expected = await server.sql(
    `select id from documents where business_id = $1 and search_key like all($2) and day between $3 and $4
     order by position desc`,
    [shop.id, search.split(' ').map((word) => `%${word}%`), from, to],
  );
  expect(expected).not.toEqual([]);
  expect(await everyPage(shop.admin, filters)).toEqual(expected.map(({ id }) => id));
});

test("the index shows nobody another business's documents, nor a seller a colleague's", async () => {
  await sellTo(neighbour.admin, 'Ramón Núñez');
  const own = await sellTo(shop.seller, 'Ramona Núñez');
  expect(await everyPage(shop.admin, { search: 'UÑEZ ramon' })).toEqual([own.id, first.id]);
  expect(await everyPage(shop.seller, { search: 'nunez' })).toEqual([own.id]);
  expect(await everyPage(shop.admin, { search: '00%' })).toEqual([first.id]);
});
