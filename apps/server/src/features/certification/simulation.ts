import { type commands, type Day, dayOf, fieldRefusal, issuerOf, type ParsedInputOf, Refused, textIn } from '@pos/core';
import { simulationCases, type TestCase } from '@pos/dgii';
import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import type { CommandContext } from '../../requests/handlers';
import { loadBusiness, toBusiness } from '../business';

const SAMPLE_SIZE = 12;
/** DGII's data sets use low numbers, and may be sent after a first simulation. */
const LOWEST_NUMBER = 101;

/** Companies first among customers; among suppliers, people, since an E41 is for one who is not registered. */
async function partiesOf(tx: Tx, kind: 'customer' | 'supplier'): Promise<{ taxId: string; name: string }[]> {
  return tx
    .selectFrom('parties')
    .select(['tax_id as taxId', 'name'])
    .where('kind', '=', kind)
    .where('active', '=', true)
    .where('tax_id', 'is not', null)
    .$narrowType<{ taxId: string }>()
    .orderBy(sql`length(tax_id)`, kind === 'customer' ? 'asc' : 'desc')
    .orderBy('search_key')
    .limit(2)
    .execute();
}

async function nextNumber(tx: Tx): Promise<number> {
  const { rows } = await sql<{ highest: number | null }>`
    select max(substr(encf, 4)::bigint) as highest from test_documents
    where format <> 'approval' and xml is not null`.execute(tx);
  return Math.max(LOWEST_NUMBER, Number(rows[0]?.highest ?? 0) + 1);
}

/** That of the latest simulation, or of DGII's data set; failing both, as DGII grants ranges. */
async function defaultExpiry(tx: Tx, today: Day): Promise<Day> {
  const invoice = await tx
    .selectFrom('test_documents as d')
    .innerJoin('test_sets as s', 's.id', 'd.set_id')
    .select('d.fields')
    .where('s.status', '<>', 'replaced')
    .where('d.format', '=', 'E31')
    .orderBy('s.kind', 'desc')
    .executeTakeFirst();
  const given = invoice && textIn(invoice.fields, 'FechaVencimientoSecuencia');
  const day = given
    ?.split('-')
    .reverse()
    .map((part) => part.padStart(2, '0'))
    .join('-');
  return day && day >= today ? day : `${Number(today.slice(0, 4)) + 1}-12-31`;
}

/** It only reads the catalogue and the contacts. */
export async function simulationFor(
  { firstNumber, sequenceExpiresOn }: ParsedInputOf<typeof commands.prepareSimulation>,
  { tx, actor, services, at }: CommandContext,
): Promise<TestCase[]> {
  if (sequenceExpiresOn && sequenceExpiresOn < dayOf(at))
    throw new Refused(fieldRefusal('sequenceExpiresOn', 'date_in_past'));
  const business = toBusiness(await loadBusiness(tx, actor.businessId), services);
  const items = await tx
    .selectFrom('products')
    .select(['name as description', 'price_cents as price', 'tax', 'kind', 'unit'])
    .where('active', '=', true)
    .where('price_cents', '>=', 100)
    .orderBy('search_key')
    .limit(SAMPLE_SIZE)
    .execute();
  if (items.length === 0) throw new Refused({ code: 'simulation_needs', lack: 'products' });
  const [customers, suppliers] = [await partiesOf(tx, 'customer'), await partiesOf(tx, 'supplier')];
  if (customers.length === 0) throw new Refused({ code: 'simulation_needs', lack: 'customers' });
  return simulationCases({
    issuer: issuerOf(business),
    pricesIncludeTax: business.pricesIncludeTax,
    items,
    customers,
    suppliers: suppliers.length > 0 ? suppliers : customers,
    firstNumber: firstNumber ?? (await nextNumber(tx)),
    sequenceExpiresOn: sequenceExpiresOn ?? (await defaultExpiry(tx, dayOf(at))),
    now: at,
  });
}
