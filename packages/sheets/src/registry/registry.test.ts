import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { readRegistry } from './read-registry';

const folder = mkdtempSync(join(tmpdir(), 'pos-registry-'));
afterAll(() => rmSync(folder, { recursive: true }));
const sample = (name) => readFileSync(join(import.meta.dirname, '../../samples', name), 'latin1');
const [TXT, CSV] = [sample('DGII_RNC.TXT'), sample('RNC_CONTRIBUYENTES.csv')];
const latin1 = (text) => Buffer.from(text, 'latin1');
const zipped = zipSync({ 'TMP/DGII_RNC.TXT': latin1(TXT), 'LEAME.txt': latin1('Hola') });

async function read(bytes) {
  const path = join(folder, 'registry');
  writeFileSync(path, bytes);
  const found = [];
  return { ...(await readRegistry(path, async (rows) => void found.push(...rows))), found };
}

test.each([
  ['DGII_RNC.TXT', latin1(TXT)],
  ['its zip', zipped],
  ['it in UTF-8, with a mark and line feeds', Buffer.from(`\ufeff${TXT.replaceAll('\r', '').trim()}`)],
  ['it with a quoted name', latin1(TXT.replace('TRANSPORTE "EL FICTICIO" EIRL', '"TRANSPORTE ""EL FICTICIO"" EIRL"'))],
  ['RNC_CONTRIBUYENTES', latin1(CSV)],
  ['it with a title and semicolons', latin1(`Contribuyentes\r\n\r\n${CSV.replaceAll('","', '";"')}`)],
])('%s gives its taxpayers', async (_name, bytes) => {
  const { found, rows, skipped } = await read(bytes);
  expect([rows, skipped]).toEqual([11, 0]);
  expect(found.slice(0, 4).map(({ taxId, legalName, status }) => [taxId, legalName, status])).toEqual([
    ['199990013', 'CONSTRUCTORA PEÑA DEL EJEMPLO SRL', 'ACTIVO'],
    ['199990021', 'ALMACENES LA MUESTRA, S A', 'SUSPENDIDO'],
    ['199990031', 'TRANSPORTE "EL FICTICIO" EIRL', 'DADO DE BAJA'],
    ['00199999012', 'MARÍA INVENTADA NÚÑEZ', 'ACTIVO'],
  ]);
});

test("Windows-1252's own punctuation is kept", async () => {
  expect((await read(latin1(TXT.replace("'", '\x92')))).found[4].legalName).toBe('JOSÉ D’EJEMPLO MUÑOZ');
});

test('a broken row is skipped and named, wherever the reads happen to end', async () => {
  const broken = latin1(TXT.repeat(300) + TXT.replace('LA MUESTRA', 'LA|MUESTRA'));
  expect(await read(broken)).toMatchObject({ rows: 3310, skipped: 1, skippedLines: [3302] });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'holds no taxpayers'],
  ["a web page saved in the download's place", latin1('<p>Acceso denegado</p>\n'.repeat(60)), 'neither DGII_RNC.TXT'],
  ['half a zip', zipped.subarray(0, 300), 'download did not finish'],
  ['a workbook', zipSync({ 'xl/workbook.xml': latin1('<x/>') }), 'no .txt or .csv'],
  ['UTF-16', Buffer.from(TXT, 'utf16le'), 'not text in Windows-1252 or UTF-8'],
  ['a file that lost its leading zeros', latin1(CSV.replace(/^"0+/gm, '"')), 'leading zeros'],
])('%s is refused with its cause', async (_name, bytes, cause) => {
  await expect(read(bytes)).rejects.toThrow(cause);
});
