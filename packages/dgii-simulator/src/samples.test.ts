import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { dgiiReferenceDir, lacks } from '../../../testing/prerequisites';
import { codes, connect } from './testing/client';
import { MESSAGE_CODES } from './verdict';

const samplesDir = join(dgiiReferenceDir, 'samples');
const schemaDir = join(dgiiReferenceDir, 'xsd');
const names = (pattern) => readdirSync(samplesDir).filter((name) => pattern.test(name));
const read = (name) => readFileSync(join(samplesDir, name), 'utf8');
const sample = (prefix) => read(names(new RegExp(`^${prefix}`))[0]);
const unsigned = (xml) => xml.replace(/<Signature .*<\/Signature>/s, '');
/** Originals first. The small E32 is left out, since it goes as its summary. */
const sendable = () => [...names(/^(E31|E320000000006|E4|RFCE)/), ...names(/^E3[34]/)];

describe.skipIf(lacks('dgii-reference'))("DGII's certification cases", () => {
  test.each([{ schemaDir }, {}])('are all accepted without remarks (%#)', async (options) => {
    const dgii = await connect(options);
    for (const name of sendable()) {
      expect(await dgii.submit(read(name)), name).toMatchObject({ estado: 'Aceptado', codigo: 1, mensajes: [] });
    }
    expect(new Set(dgii.simulator.received().map(({ encf }) => encf.slice(1, 3))).size).toBe(10);
  });

  test('are refused once a letter is changed, and their numbers stay free', async () => {
    const dgii = await connect({ schemaDir });
    for (const name of sendable()) {
      const verdict = await dgii.submit(read(name).replace(/<RazonSocialEmisor>./, '<RazonSocialEmisor>#'));
      expect([verdict.estado, verdict.secuenciaUtilizada, codes(verdict)], name).toEqual([
        'Rechazado',
        false,
        [MESSAGE_CODES.signature],
      ]);
    }
  });

  test('are refused when signed again with another total', async () => {
    const dgii = await connect({ schemaDir });
    for (const name of sendable()) {
      const verdict = await dgii.issue(unsigned(read(name)).replace(/<MontoTotal>0?/, '<MontoTotal>1'));
      expect(codes(verdict), name).toContain(MESSAGE_CODES.headerSum);
    }
  });

  test('are still accepted when indented after signing', async () => {
    const dgii = await connect({ schemaDir });
    expect((await dgii.submit(sample('E45').replaceAll('><', '>\n  <'))).estado).toBe('Aceptado');
  });

  test('the small consumer invoice is refused in full, and its summary carries its security code', async () => {
    const dgii = await connect({ schemaDir });
    expect(codes(await dgii.submit(sample('E320000000011')))).toEqual([MESSAGE_CODES.wrongService]);
    await dgii.submit(sample('RFCE'));
    expect(dgii.simulator.received()).toMatchObject([
      { kind: 'ecf', status: 'Rechazado', securityCode: 'aRE8sx' },
      { kind: 'summary', status: 'Aceptado', securityCode: 'aRE8sx', trackId: null, xml: sample('RFCE') },
    ]);
  });

  test('elements out of order are refused by the schema', async () => {
    const dgii = await connect({ schemaDir });
    const swapped = unsigned(sample('E45')).replace(/(<TipoIngresos>.*?)(<TipoPago>1<\/TipoPago>)/, '$2$1');
    expect((await dgii.issue(swapped)).mensajes[0].valor).toContain('esquema ecf-45');
  });

  test.each([
    ['E41', /<Retencion>.*<\/Retencion>/, '', 'falta Retencion'],
    ['E41', 'BienoServicio>2', 'BienoServicio>1', 'solo se retiene en servicios'],
    ['E41', 'TotalISRRetencion>1000.00', 'TotalISRRetencion>1000.01', 'TotalISRRetencion debe sumar'],
    ['E43', 'IndicadorFacturacion>4', 'IndicadorFacturacion>1', 'IndicadorFacturacion debe ser 4'],
    ['E44', /<RNCComprador>\d+<\/RNCComprador>/, '', 'identificación'],
    ['E44', '<FormaPago>3', '<FormaPago>5', 'FormaPago 5'],
    ['E46', '<TipoIngresos>', '<IndicadorMontoGravado>0</IndicadorMontoGravado>$&', 'no admite'],
    ['E47', 'BienoServicio>2', 'BienoServicio>1', 'solo se retiene en servicios'],
    ['E320000000006', /<RNCComprador>\d+<\/RNCComprador>/, '', 'identificación'],
  ])('%s is rejected once %s is altered', async (prefix, from, to, reason) => {
    const verdict = await (await connect()).issue(unsigned(sample(prefix)).replace(from, to));
    expect(verdict.estado).toBe('Rechazado');
    expect(JSON.stringify(verdict.mensajes)).toContain(reason);
  });

  test("the sample seed's signature holds, but it is not a seed of this simulator", async () => {
    const reply = await (await connect({ schemaDir })).redeem(sample('Semilla'));
    expect([reply.status, await reply.text()]).toEqual([400, 'La semilla no existe o ya fue utilizada.']);
  });
});
