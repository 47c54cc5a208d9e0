import { expect, test, vi } from 'vitest';
import { codes, compact, connect } from './testing/client';
import { creditNote, INVOICE, invoice, RNC, SMALL_SALE, summary } from './testing/documents';
import { sign } from './testing/signer';

const HOUR_MS = 3_600_000;

async function connectWith(faults) {
  const dgii = await connect();
  dgii.simulator.setFaults(faults);
  return dgii;
}

test('nothing is recorded while DGII is down, and it recovers when the fault is cleared', async () => {
  const dgii = await connectWith([{ down: 'drop', times: 1 }, { down: '503' }]);
  await expect(dgii.send(sign(invoice()))).rejects.toThrow('fetch failed');
  const reply = await dgii.send(sign(invoice()));
  expect([reply.status, reply.headers.get('content-type')]).toEqual([503, 'text/html; charset=utf-8']);
  expect(dgii.simulator.received()).toEqual([]);
  dgii.simulator.setFaults({});
  expect((await dgii.issue(invoice())).estado).toBe('Aceptado');
});

test('a lost reply leaves the document on record, and a sign-in does not use the fault up', async () => {
  const dgii = await connectWith({ loseReply: true, times: 1 });
  await dgii.signIn();
  await expect(dgii.send(sign(invoice()))).rejects.toThrow('fetch failed');
  expect(await dgii.trackIds(RNC, INVOICE)).toMatchObject([{ estado: 'Aceptado' }]);
  expect(codes(await dgii.issue(invoice()))).toEqual([1209]);
});

test('a slow reply is still owed after the document is recorded, and closing does not wait for it', async () => {
  const dgii = await connectWith({ delayMs: HOUR_MS });
  const outcome = dgii.send(sign(summary())).catch(() => 'cut off');
  await vi.waitUntil(() => dgii.simulator.received().length === 1, { timeout: 30_000 });
  await dgii.simulator.close();
  expect(await outcome).toBe('cut off');
});

test('a request that arrives late is overtaken by its own retry', async () => {
  const dgii = await connectWith({ lateArrivalMs: HOUR_MS, times: 1 });
  const sends = [dgii.issue(summary()), dgii.issue(summary())].map((send) => send.catch(() => 'cut off'));
  expect(await Promise.race(sends)).toMatchObject({ estado: 'Aceptado' });
  expect(dgii.simulator.received()).toHaveLength(1);
});

test.each([{}, { services: ['verdict'] }])('the verdict comes after the given polls (%j)', async (scope) => {
  const dgii = await connectWith({ notFoundPolls: 1, inProcessPolls: 2, ...scope });
  const { trackId, estado } = await dgii.issue(invoice());
  const states = [estado];
  for (let poll = 0; poll < 3; poll++) states.push((await dgii.verdict(trackId)).estado);
  expect(states).toEqual(['No encontrado', 'En Proceso', 'En Proceso', 'Aceptado']);
});

test('a note sent while its invoice is in process finds no original', async () => {
  const dgii = await connectWith({ inProcessPolls: 1, times: 1 });
  const { trackId } = await (await dgii.send(sign(invoice()))).json();
  expect(codes(await dgii.issue(creditNote()))).toEqual([614]);
  await dgii.verdict(trackId);
  expect((await dgii.issue(creditNote({ sequence: 2 }))).estado).toBe('Aceptado');
});

test.each([
  [true, true, [1209]],
  [false, false, []],
  ['missing', undefined, [1209]],
])('a forced rejection with secuenciaUtilizada %s decides the fate of the number', async (flag, shown, resend) => {
  const dgii = await connectWith({ reject: { code: 7, message: 'RNC inactivo', secuenciaUtilizada: flag }, times: 1 });
  const verdict = await dgii.issue(summary());
  expect([verdict.mensajes, verdict.secuenciaUtilizada]).toEqual([[{ codigo: 7, valor: 'RNC inactivo' }], shown]);
  expect(codes(await dgii.issue(summary()))).toEqual(resend);
});

test('a fault limited to one issuer spares the others', async () => {
  const dgii = await connectWith({ rnc: RNC, conditional: true });
  expect((await dgii.issue(invoice({ rnc: '101000015' }))).estado).toBe('Aceptado');
  expect((await dgii.issue(invoice())).estado).toBe('Aceptado Condicional');
});

test('an expired token stays refused until the next sign-in', async () => {
  const dgii = await connectWith({ tokenExpired: true, times: 1 });
  expect((await dgii.send(sign(summary()))).status).toBe(401);
  expect((await dgii.send(sign(summary()))).status).toBe(401);
  await dgii.signIn();
  expect((await dgii.send(sign(summary()))).status).toBe(200);
});

test('a signer who is not delegated gets a bare string', async () => {
  const dgii = await connectWith({ signerNotDelegated: true });
  for (const reply of [await dgii.redeem(sign(compact(await dgii.seed()))), await dgii.send(sign(summary()))]) {
    expect([reply.status, await reply.json()]).toEqual([400, 'El firmante no está delegado para este RNC.']);
  }
});

test('sign-in can grant short tokens, and is reshaped only when named', async () => {
  const dgii = await connectWith({ tokenLifeSeconds: 5, tokenFractions: true, keyCase: 'upper' });
  expect((await dgii.signIn()).expira).toBe('2027-03-10T16:00:05.0004321Z');
  dgii.simulator.setFaults({ keyCase: 'upper', services: ['token'] });
  expect(await dgii.signIn()).toHaveProperty('TOKEN');
});

test('reception can hold the verdict', async () => {
  const dgii = await connectWith({ verdictInReception: true });
  const reply = await (await dgii.send(sign(invoice()))).json();
  expect(reply).toEqual({ trackId: dgii.simulator.received()[0].trackId, estado: 'Aceptado', mensajes: [] });
});

test('trackIds come as a list or as one object', async () => {
  const dgii = await connectWith({ trackIdsAs: 'list' });
  expect(await dgii.trackIds(RNC, INVOICE)).toEqual([]);
  const { trackId } = await dgii.issue(invoice());
  await dgii.issue(invoice());
  dgii.simulator.setFaults({ trackIdsAs: 'object' });
  expect(await dgii.trackIds(RNC, INVOICE)).toMatchObject({ trackId, estado: 'Aceptado' });
});

test.each([
  [{ replyAs: 'xml' }, 200, '<Respuesta><codigo>1</codigo><estado>Aceptado</estado>'],
  [{ replyAs: 'text' }, 200, `1 Aceptado true ${SMALL_SALE}`],
  [{ replyAs: 'html' }, 200, '<p>Aceptado</p>'],
  [{ keyCase: 'pascal', stateCase: 'upper' }, 200, '{"Codigo":1,"Estado":"ACEPTADO"'],
  [{ codeAs: 'string' }, 200, '{"codigo":"1"'],
  [{ codeAs: 'padded' }, 200, '{"codigo":"01"'],
  [{ codeAs: 'missing' }, 200, '{"estado":"Aceptado"'],
  [{ emptyMessage: true }, 200, '"mensajes":[{"codigo":0,"valor":""}]'],
  [{ unknownState: true }, 200, '{"codigo":9,"estado":"En Revisión"'],
  [{ httpStatus: 500 }, 500, '"estado":"Aceptado"'],
  [{ reject: true }, 400, '"estado":"Rechazado"'],
  [{ receptionError: 'Intente luego' }, 400, '{"trackId":null,"error":"Error","mensaje":"Intente luego"}'],
])('%j shapes the reply to a summary', async (faults, status, body) => {
  const reply = await (await connectWith(faults)).send(sign(summary()));
  expect([reply.status, await reply.text()]).toEqual([status, expect.stringContaining(body)]);
});
