import { describe, expect, test } from 'vitest';
import { startSimulator } from './index';
import { codes, compact, connect, field, form, NOW, PATHS } from './testing/client';
import { BUYER_RNC, INVOICE, invoice, RNC, SMALL_SALE, summary } from './testing/documents';
import { sign } from './testing/signer';
import { MESSAGE_CODES } from './verdict';

describe('signing in', () => {
  test('a seed works once, and only when signed without its indentation', async () => {
    const dgii = await connect();
    const seed = await dgii.seed();
    expect(seed).toMatch(/xmlns:xsi=.*xmlns:xsd=.*\r\n {2}<valor>/);
    expect((await dgii.redeem(sign(seed))).status).toBe(400);
    expect((await dgii.redeem(sign(compact(seed)))).status).toBe(200);
    expect((await dgii.redeem(sign(compact(seed)))).status).toBe(400);
  });

  test('a token lasts one hour', async () => {
    let now = NOW;
    const dgii = await connect({ now: () => now });
    expect(await dgii.signIn()).toMatchObject({ expedido: '2027-03-10T16:00:00Z', expira: '2027-03-10T17:00:00Z' });
    now = new Date('2027-03-10T17:00:00Z');
    expect((await dgii.send(sign(invoice()))).status).toBe(401);
    expect(dgii.simulator.received()).toEqual([]);
  });

  test('a token is good for its own environment only', async () => {
    const { simulator, headers } = await connect({ environment: 'testecf' });
    const init = { method: 'POST', headers, body: form(sign(summary())) };
    expect((await fetch(`${simulator.hosts.fc}/ecf/${PATHS.summary}`, init)).status).toBe(401);
    expect((await fetch(`${simulator.hosts.fc}/TesteCF/RecepcionFC/api/Recepcion/ECF`, init)).status).toBe(200);
  });
});

describe('sending', () => {
  test('reception gives only a trackId, and the verdict is a second call', async () => {
    const dgii = await connect();
    const xml = sign(invoice());
    const reply = await (await dgii.send(xml)).json();
    expect(reply).toEqual({ trackId: expect.any(String), error: null, mensaje: null });
    expect(await dgii.verdict(reply.trackId)).toEqual({
      trackId: reply.trackId,
      codigo: 1,
      estado: 'Aceptado',
      rnc: RNC,
      eNCF: INVOICE,
      secuenciaUtilizada: true,
      fechaRecepcion: '10-03-2027 12:00:00',
      mensajes: [],
    });
    const securityCode = field(xml, 'SignatureValue').slice(0, 6);
    expect(dgii.simulator.received()).toMatchObject([
      { environment: 'ecf', rnc: RNC, encf: INVOICE, kind: 'ecf', xml, securityCode, trackId: reply.trackId },
    ]);
  });

  test('the file must be the text/xml part named xml, and be named after its issuer and number', async () => {
    const dgii = await connect();
    const xml = sign(invoice());
    expect((await dgii.send(xml, { part: 'file' })).status).toBe(400);
    expect((await dgii.send(xml, { type: 'application/octet-stream' })).status).toBe(400);
    expect((await dgii.post('ecf', PATHS.reception, xml)).status).toBe(400);
    expect(codes(await dgii.submit(xml, { fileName: 'factura.xml' }))).toEqual([MESSAGE_CODES.fileName]);
  });

  test('the summary host needs a Content-Length', async () => {
    const dgii = await connect();
    const stream = new Response(form(sign(summary())));
    const headers = { ...dgii.headers, 'content-type': stream.headers.get('content-type') };
    const reply = await dgii.call('fc', PATHS.summary, { method: 'POST', headers, body: stream.body, duplex: 'half' });
    expect(reply.status).toBe(411);
  });

  test('each host takes only its own documents', async () => {
    const dgii = await connect();
    expect((await dgii.post('ecf', PATHS.summary, form(sign(summary())))).status).toBe(404);
    await dgii.post('ecf', PATHS.reception, form(sign(summary())));
    await dgii.post('fc', PATHS.summary, form(sign(invoice())));
    const refused = { status: 'Rechazado', messages: [{ codigo: MESSAGE_CODES.wrongService }] };
    expect(dgii.simulator.received()).toMatchObject([refused, refused]);
  });

  test('the reply is XML unless JSON is asked for', async () => {
    const dgii = await connect();
    dgii.headers.accept = '*/*';
    expect(await (await dgii.send(sign(summary()))).text()).toContain('<estado>Aceptado</estado>');
  });
});

describe('looking up', () => {
  const VALIDITY = 'consultaestado/api/consultas/estado';

  test('every send of a number has its own trackId', async () => {
    const dgii = await connect();
    expect(await dgii.trackIds(RNC, INVOICE)).toMatchObject({ estado: 'No encontrado' });
    const [first, second] = [await dgii.issue(invoice()), await dgii.issue(invoice())];
    expect(await dgii.trackIds(RNC, INVOICE)).toMatchObject([
      { trackId: first.trackId, estado: 'Aceptado' },
      { trackId: second.trackId, estado: 'Rechazado' },
    ]);
  });

  test('a summary sent twice is found as accepted, by its own security code only', async () => {
    const dgii = await connect();
    await dgii.issue(summary());
    await dgii.issue(summary());
    const find = (code) =>
      dgii.ask('fc', 'consultarfce/api/Consultas/Consulta', {
        RNC_Emisor: RNC,
        ENCF: SMALL_SALE,
        Cod_Seguridad_eCF: code,
      });
    expect(await find('a+B/c1')).toMatchObject({ codigo: 1, estado: 'Aceptado' });
    expect(await find('a+b/c1')).toMatchObject({ codigo: 0, estado: 'No encontrado' });
  });

  test("validity tells whose copy DGII holds, for the document's own buyer", async () => {
    const dgii = await connect();
    await dgii.issue(summary());
    const ask = (rnccomprador) =>
      dgii.ask('ecf', VALIDITY, { rncemisor: RNC, ncfelectronico: SMALL_SALE, rnccomprador });
    expect(await ask(BUYER_RNC)).toMatchObject({ codigo: 1, montoTotal: 118, codigoSeguridad: 'a+B/c1' });
    expect(await ask(RNC)).toMatchObject({ codigo: 0, codigoSeguridad: null });
  });

  test('certification has neither validity nor trackIds', async () => {
    const dgii = await connect({ environment: 'certecf' });
    expect((await dgii.call('ecf', VALIDITY)).status).toBe(404);
    expect((await dgii.call('ecf', 'consultatrackids/api/trackids/consulta')).status).toBe(404);
  });
});

describe('scanning a QR', () => {
  test('every value of the link must be the one that was signed', async () => {
    const dgii = await connect();
    await dgii.issue(invoice());
    const link = {
      RncEmisor: RNC,
      RncComprador: BUYER_RNC,
      ENCF: INVOICE,
      FechaEmision: '10-03-2027',
      MontoTotal: '118.00',
      FechaFirma: '10-03-2027 12:00:00',
      CodigoSeguridad: dgii.simulator.received()[0].securityCode,
    };
    expect(await dgii.ask('ecf', 'ConsultaTimbre', link)).toEqual({
      matches: true,
      estado: 'Aceptado',
      mismatches: [],
    });
    for (const name of Object.keys(link)) {
      expect((await dgii.ask('ecf', 'consultatimbre', { ...link, [name]: '1' })).matches, name).toBe(false);
    }
  });

  test("a small sale's page needs no token, but a percent-encoded code and a lower-case environment", async () => {
    const dgii = await connect();
    await dgii.issue(summary());
    const query = `rncemisor=${RNC}&encf=${SMALL_SALE}&montototal=118.00&codigoseguridad=`;
    const open = async (environment, code) =>
      (await fetch(`${dgii.simulator.hosts.fc}/${environment}/consultatimbrefc?${query}${code}`)).text();
    expect(await open('ecf', 'a%2BB%2Fc1')).toContain('<h1>Aceptado</h1>');
    expect(await open('ecf', 'a+B/c1')).toContain('No coincide: codigoseguridad');
    expect(await open('eCF', 'a%2BB%2Fc1')).toContain('<h1>No encontrado</h1>');
  });
});

test('a folder without the schemas stops the start', async () => {
  await expect(startSimulator({ schemaDir: import.meta.dirname })).rejects.toThrow('semilla.xsd');
});
