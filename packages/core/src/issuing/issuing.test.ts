import { expect, test } from 'vitest';
import { fiscalAlerts } from '../fiscal-alerts';
import { causeOf } from './causes';
import { waitAgainstDeadline } from './standing';

test.each([
  ['1209', 'Otro texto', 'number_used'],
  [null, 'Este número de secuencia ya ha sido utilizado', 'number_used'],
  ['614', 'El monto no importa aquí', 'original_unknown'],
  [null, 'HTTP 400: El RNC del certificado no está delegado', 'signer'],
  [null, 'El certificado digital está vencido', 'certificate'],
  ['7', 'El campo RNCComprador no es válido', 'buyer'],
  ['7', 'La secuencia venció el 31-12-2026.', 'number_expired'],
  ['7', 'El eNCF E310000000001 no está autorizado.', 'number_not_granted'],
  [null, 'HTTP 503: Service Unavailable', 'unreachable'],
  [null, 'connect ECONNREFUSED 127.0.0.1:1', 'unreachable'],
  ['7', 'Algo nuevo', 'unknown'],
])('message %s «%s» is about: %s', (code, text, cause) => {
  expect(causeOf({ code, text })).toBe(cause);
});

test.each([
  ['2027-01-02T23:59:00Z', 'in_time'],
  ['2027-01-03T00:00:00Z', 'near'],
  ['2027-01-04T00:00:00Z', 'past'],
])('an e-CF that has waited since 1 January is at %s %s', (now, state) => {
  expect(waitAgainstDeadline('2027-01-01T00:00:00Z', new Date(now)).state).toBe(state);
});

test('a type whose only range was voided whole raises no alert', () => {
  const range = (ecfType, end) => ({ id: ecfType, ecfType, start: 1, next: 1, end, expiresOn: null });
  const business = { certStatus: 'authorized', certificateExpiresAt: '2049-01-01T00:00:00Z' };
  expect(fiscalAlerts(business, [range('E31', 99), range('E32', 99), range('E45', 0)], new Date(0))).toEqual([]);
});
