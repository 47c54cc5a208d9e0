import { expect, test } from 'vitest';
import { readServerAddress } from './server-address';

test.each([
  [' Tienda.example.com/ ', 'https://tienda.example.com'],
  ['https://tienda.example.com:8443/till?x=1#y', 'https://tienda.example.com:8443'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://10.0.0.5', 'http://10.0.0.5'],
  ['172.31.255.1', 'http://172.31.255.1'],
  ['172.32.0.1', 'https://172.32.0.1'],
  ['Caja.local:3000', 'http://caja.local:3000'],
])('%s is the server at %s', (text, origin) => {
  expect(readServerAddress(text)).toEqual({ origin, isEncrypted: origin.startsWith('https'), isLoopback: false });
});

test.each(['localhost:3000', 'http://127.0.0.1:3000', 'http://[::1]'])('%s is of no use to another device', (text) => {
  expect(readServerAddress(text)).toMatchObject({ isLoopback: true });
});

test.each([
  'http://tienda.example.com',
  'http://203.0.113.7',
  'http://172.15.0.1',
  'http://192.168.1.20.example.com',
  'http://caja.local.example.com',
  'http://010.0.0.5',
  'http://10.0.0.256',
])('a password is not sent in the clear to %s', (text) => {
  expect(readServerAddress(text)).toBe('needs_https');
});

test.each([
  '',
  'https://',
  'mi tienda',
  'ftp://tienda.example.com',
  'http://192.168.1.20@example.com',
  'tienda.example.com:70000',
  'WIFI:S:Tienda;T:WPA;P:secreto;;',
])('"%s" is not an address', (text) => {
  expect(readServerAddress(text)).toBe('not_an_address');
});
