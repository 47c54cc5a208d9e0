import { expect, test } from 'vitest';
import { DGII_HOSTS, qrUrl } from './index';
import { BUYER, CEMENT, numberingOf, saleOf } from './testing/sales';

const linkOf = (sale, environment = 'ecf' as const) =>
  qrUrl(sale, { ...numberingOf(sale), securityCode: 'S/D+du' }, { hosts: DGII_HOSTS, environment });

test('a small consumer invoice links to the summaries, with + and / encoded', () => {
  expect(linkOf(saleOf({ buyer: BUYER }))).toBe(
    'https://fc.dgii.gov.do/ecf/consultatimbrefc?rncemisor=199999012&encf=E320000000005&montototal=1062.00' +
      '&codigoseguridad=S%2FD%2Bdu',
  );
});

test('a tax-credit invoice links with its buyer and the time in Santo Domingo', () => {
  expect(linkOf(saleOf({ ecfType: 'E31', buyer: BUYER }), 'testecf')).toBe(
    'https://ecf.dgii.gov.do/testecf/consultatimbre?rncemisor=199999012&rnccomprador=101000007&encf=E310000000005' +
      '&fechaemision=06-01-2027&montototal=1062.00&fechafirma=06-01-2027%2015:00:00&codigoseguridad=S%2FD%2Bdu',
  );
});

test.each([
  ['249999.99', '/ecf/consultatimbrefc'],
  ['250000.00', '/ecf/consultatimbre'],
])('a consumer invoice of %s links to %s', (unitPrice, path) => {
  const link = new URL(linkOf(saleOf({ lines: [{ ...CEMENT, qty: '1', unitPrice, tax: 'exempt' }] })));
  expect(link.pathname).toBe(path);
  expect(link.searchParams.has('rnccomprador')).toBe(false);
});
