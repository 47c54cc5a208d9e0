import { expect, test } from 'vitest';
import { readVoiding } from './voiding';

const DONE = 'Las secuencias fueron anuladas correctamente.';
const reply = (status, ...mensajes) => ({ status, text: JSON.stringify({ codigo: '15', mensajes }) });

test.each([
  [reply(200, DONE), 'voided'],
  [reply(200, { codigo: 0, valor: DONE }), 'voided'],
  [reply(200, `${DONE} Con excepción de las secuencias del detalle`), 'partial'],
  [reply(200, DONE, 'No fue posible anular las siguientes secuencias'), 'partial'],
  [reply(200, 'Las secuencias que está intentando anular han sido utilizadas'), 'refused'],
  [reply(200, 'Las secuencias no fueron anuladas'), 'refused'],
  [reply(400, 'La firma del documento no es válida'), 'refused'],
])('the answer %j to a voiding means %s', (answer, state) => {
  expect(readVoiding(answer).state).toBe(state);
});

test.each([reply(200), reply(500, 'Error interno'), { status: 200, text: '<html>Mantenimiento</html>' }])(
  '%j is no answer to a voiding',
  (answer) => {
    expect(() => readVoiding(answer)).toThrow(/^HTTP/);
  },
);
