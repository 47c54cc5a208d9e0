import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSimulator } from '@pos/dgii-simulator';
import { afterAll, expect, test } from 'vitest';
import { CERTIFICATE_PASSWORD, runProgram, testCertificate } from '../testing';

const simulator = await startSimulator();
const dir = mkdtempSync(join(tmpdir(), 'sandbox-'));
writeFileSync(join(dir, 'firma.p12'), testCertificate());
afterAll(async () => {
  await simulator.close();
  rmSync(dir, { recursive: true });
});

const BUSINESS = ['--rnc', '1-31-88073-8', '--legal-name', 'Ferretería Prueba SRL', '--address', 'El Conde 1'];
const trySandbox = (certificate, ...flags) =>
  runProgram(['try-sandbox', '--certificate', join(dir, certificate), ...BUSINESS, ...flags], {
    POS_CERTIFICATE_PASSWORD: CERTIFICATE_PASSWORD,
  }).ended;

test('sends an invoice, its credit note and a summary to testecf, and prints every answer', async () => {
  simulator.setFaults([{ reject: { code: 77, message: 'No cuadra' }, services: ['summary'] }, { inProcessPolls: 1 }]);
  const { code, output } = await trySandbox('firma.p12', '--to', simulator.url, '--first-number', '500');
  expect(output).toMatch(
    /E310000000501 {2}Aceptado.*E340000000500 {2}Aceptado.*E320000000502 {2}Rechazado.*77: No cuadra.*2 of 3/s,
  );
  expect(code).toBe(1);
  expect(simulator.received().map(({ environment }) => environment)).toEqual(['testecf', 'testecf', 'testecf']);
  expect((await fetch(/http\S+consultatimbre\S+/.exec(output)[0])).status).toBe(200);
});

// With no certificate to open, nothing could be sent even if there were a default.
test('has no target by default', async () => {
  expect(await trySandbox('absent.p12')).toMatchObject({ code: 1, output: expect.stringContaining('--to') });
});
