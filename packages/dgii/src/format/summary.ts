import { codes, DATE, decimal, ENCF, oneOf, TAX_ID, text, VERSION, whole } from './forms';
import { group, REQUIRED, ruleOf, value } from './rule';

const AMOUNT = decimal(2, { padded: 'or_none' });
const POSITIVE = decimal(2, { padded: 'or_none', positive: true });
const SIGNED = decimal(2, { padded: 'or_none', signed: true });
const BASES = ['MontoGravadoTotal', 'MontoGravadoI1', 'MontoGravadoI2', 'MontoGravadoI3', 'MontoExento'];
const TAXES = ['TotalITBIS', 'TotalITBIS1', 'TotalITBIS2', 'TotalITBIS3'];

/** The summary of a small consumer invoice: a part of its header, and its security code. */
export const RFCE = group('RFCE', REQUIRED, [
  group('Encabezado', REQUIRED, [
    value('Version', VERSION, REQUIRED),
    group('IdDoc', REQUIRED, [
      value('TipoeCF', oneOf('32'), REQUIRED),
      value('eNCF', ENCF, REQUIRED),
      value('TipoIngresos', codes(1, 6, 2), REQUIRED),
      value('TipoPago', whole(1, 3), REQUIRED),
      group('TablaFormasPago', {}, [
        group('FormaDePago', { repeats: 7 }, [value('FormaPago', whole(1, 8)), value('MontoPago', AMOUNT)]),
      ]),
    ]),
    group('Emisor', REQUIRED, [
      value('RNCEmisor', TAX_ID, REQUIRED),
      value('RazonSocialEmisor', text(150), REQUIRED),
      value('FechaEmision', DATE, REQUIRED),
    ]),
    group('Comprador', REQUIRED, [
      value('RNCComprador', TAX_ID),
      value('IdentificadorExtranjero', text(20)),
      value('RazonSocialComprador', text(150)),
    ]),
    group('Totales', REQUIRED, [
      ...[...BASES, ...TAXES].map((name) => value(name, AMOUNT)),
      value('MontoImpuestoAdicional', POSITIVE),
      group('ImpuestosAdicionales', {}, [
        group('ImpuestoAdicional', { repeats: 20 }, [
          value('TipoImpuesto', codes(1, 39, 3)),
          value('MontoImpuestoSelectivoConsumoEspecifico', POSITIVE),
          value('MontoImpuestoSelectivoConsumoAdvalorem', POSITIVE),
          value('OtrosImpuestosAdicionales', POSITIVE),
        ]),
      ]),
      value('MontoTotal', AMOUNT, REQUIRED),
      value('MontoNoFacturable', SIGNED),
      value('MontoPeriodo', SIGNED),
    ]),
    value('CodigoSeguridadeCF', text(6, 6), REQUIRED),
  ]),
]);

export const RFCE_RULE = ruleOf(RFCE);
