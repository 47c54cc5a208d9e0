import { expect, test } from 'vitest';
import { publicLink } from './public-link';

const document = { publicPath: '/r/shop/token' };

test.each([
  ...[null, 'http://localhost:3000', 'http://127.0.0.1:3000', 'http://0.0.0.0', 'http://[::1]:3000'],
  ...['https://192.168.1.5', 'http://10.0.0.2', 'http://172.20.0.2', 'http://caja', 'https://Caja.LOCAL'],
])('a customer gets no link to %s', (url) => expect(publicLink(url, document)).toBeUndefined());

test.each(['https://tienda.example.com', 'https://10.example.com:8443', 'http://203.0.113.7'])('%s is linked', (url) =>
  expect(publicLink(url, document)).toBe(`${url}/r/shop/token`),
);
