import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readReception, readTrackIds, readValidity, readVerdict } from './answer';
import { DgiiFailure } from './failure';
import { failureOf } from './reply';

const json = (data, status = 200) => ({ status, text: JSON.stringify(data) });

test.each([
  ['{"title":"Solicitud inválida","status":400}', 'Solicitud inválida'],
  ['{"errors":{"xml":["Falta"]}}', '{"errors":{"xml":["Falta"]}}'],
  ['<Error><Message>No autorizado</Message></Error>', 'No autorizado'],
  ['<string xmlns="urn:x">Sin permiso</string>', 'Sin permiso'],
  ['Firma\u0000 no\r\nválida', 'Firma no válida'],
  [
    '<html><style>p{}</style><script>a<b</script><p>Conexi&oacute;n&nbsp;inv&#225;lida &#xF1;&#0; &amp;<br></html>',
    'Conexión inválida ñ &',
  ],
])('the reason in %j is kept as plain text', (text, reason) => {
  expect(failureOf({ status: 400, text }).message).toBe(`HTTP 400: ${reason}`);
});

test('reasons and remarks are bounded', () => {
  expect(failureOf({ status: 502, text: '<'.repeat(900_000) }).message).toHaveLength(500);
  const { messages } = readVerdict(json({ estado: 'Rechazado', mensajes: Array(300).fill('x'.repeat(2000)) }));
  expect(messages).toEqual(Array(20).fill({ code: null, text: 'x'.repeat(500) }));
});

test("a code alone is a verdict, but an error's own code is not", () => {
  expect(readVerdict(json({ codigo: '04' })).state).toBe('conditional');
  expect(() => readVerdict(json({ codigo: 2, mensaje: 'Error interno' }, 500))).toThrow('Error interno');
  expect(() => readVerdict(json({ codigo: null }))).toThrow(DgiiFailure);
});

test('a used number is known by its wording too', () => {
  const mensajes = [{ codigo: 75, valor: 'Este número de secuencia ya ha sido utilizado' }];
  expect(readVerdict(json({ estado: 'Rechazado', mensajes })).alreadyUsed).toBe(true);
});

test.each([json({}), json([], 503), { status: 200, text: '' }, { status: 200, text: '<html></html>' }])(
  '%o does not say that DGII has nothing',
  (reply) => expect(() => readTrackIds(reply)).toThrow(DgiiFailure),
);

test("DGII's copy is ours only when it shows our security code", () => {
  const withCode = (codigoSeguridad) => readValidity(json({ estado: 'Aceptado', codigoSeguridad }), 'aRE8sx').state;
  expect([withCode('aRE8sx'), withCode('are8sx')]).toEqual(['accepted', 'not_found']);
  expect(() => withCode(null)).toThrow(DgiiFailure);
});

test('any reply is an answer or a failure, with text that a database can hold', () => {
  const key = fc.constantFrom('estado', 'codigo', 'trackId', 'mensajes', 'valor', 'error');
  const anyText = fc.string({ unit: 'binary' });
  const data = fc.anything({ key, values: [anyText, fc.integer(), fc.constantFrom(null, 'Rechazado', '\0')] });
  const text = fc.oneof(
    anyText,
    anyText.map((inner) => `<a>${inner}</a>`),
    data.map((value) => JSON.stringify(value)),
  );
  const wordsOf = (reply) => {
    try {
      const { trackId, messages } = readReception(reply);
      return [trackId, ...messages.flatMap(Object.values)].join();
    } catch (error) {
      expect(error).toBeInstanceOf(DgiiFailure);
      return error.message;
    }
  };
  fc.assert(
    fc.property(text, (body) => !/[\p{Cc}\p{Cs}]/u.test(wordsOf({ status: 200, text: body }))),
    { seed: 7, numRuns: 1000 },
  );
});
