import { expect, test } from 'vitest';
import { accountEndpoints } from './account-endpoints';
import { commands } from './commands';
import { routeOf, toHttpRequest, withoutSecrets } from './endpoint';
import { queries } from './queries';

test('a write takes its path from the input and sends the rest, nulls included', () => {
  expect(
    toHttpRequest(commands.saveCustomer, { id: 'c1', name: 'Ana', phone: null, email: undefined }, 'b1'),
  ).toStrictEqual({
    method: 'PUT',
    url: '/api/businesses/b1/customers/c1',
    body: { name: 'Ana', phone: null },
  });
});

test('a read sends an encoded query, without what is absent', () => {
  expect(toHttpRequest(queries.listProducts, { search: 'piña & 1/2+', after: null }, 'b1')).toStrictEqual({
    method: 'GET',
    url: '/api/businesses/b1/products?search=pi%C3%B1a%20%26%201%2F2%2B',
  });
});

test('an id cannot add to its path', () => {
  expect(toHttpRequest(queries.getDocument, { id: '../x?y' }, 'b1').url).toBe(
    '/api/businesses/b1/documents/..%2Fx%3Fy',
  );
});

test("an account's request names no business", () => {
  expect(toHttpRequest(accountEndpoints.getSession, {})).toStrictEqual({ method: 'GET', url: '/api/session' });
});

test('no two operations share a route', () => {
  const endpoints = [accountEndpoints, commands, queries].flatMap(Object.values);
  expect(new Set(endpoints.map((endpoint) => `${endpoint.method} ${routeOf(endpoint)}`)).size).toBe(endpoints.length);
});

test('PINs, passwords and certificates are not kept with their commands', () => {
  expect(withoutSecrets(commands.openShift, { id: 's1', pin: '1234' })).toEqual({ id: 's1' });
  expect(withoutSecrets(commands.saveCertificate, { file: 'AAAA', password: 'clave' })).toEqual({});
});
