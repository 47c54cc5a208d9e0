import { element, type Layout } from './xml';

const paymentTable = element('TablaFormasPago', element('FormaDePago', 'FormaPago', 'MontoPago'));
const buyer = element('Comprador', 'RNCComprador', 'RazonSocialComprador');
const bases = ['MontoGravadoTotal', 'MontoGravadoI1', 'MontoGravadoI2', 'MontoGravadoI3', 'MontoExento'];
const taxes = ['TotalITBIS', 'TotalITBIS1', 'TotalITBIS2', 'TotalITBIS3', 'MontoImpuestoAdicional'];
const additionalTaxes = (...parts: string[]): Layout =>
  element('ImpuestosAdicionales', element('ImpuestoAdicional', 'TipoImpuesto', ...parts, 'OtrosImpuestosAdicionales'));

/** The schemas of the ten types share this order, and differ in which elements they require or forbid. */
export const ECF_LAYOUT = element(
  'ECF',
  element(
    'Encabezado',
    'Version',
    element(
      'IdDoc',
      'TipoeCF',
      'eNCF',
      'FechaVencimientoSecuencia',
      'IndicadorNotaCredito',
      'IndicadorMontoGravado',
      'TipoIngresos',
      'TipoPago',
      'FechaLimitePago',
      paymentTable,
    ),
    element(
      'Emisor',
      'RNCEmisor',
      'RazonSocialEmisor',
      'NombreComercial',
      'DireccionEmisor',
      element('TablaTelefonoEmisor', 'TelefonoEmisor'),
      'FechaEmision',
    ),
    buyer,
    element(
      'Totales',
      ...bases,
      'ITBIS1',
      'ITBIS2',
      'ITBIS3',
      ...taxes,
      additionalTaxes('TasaImpuestoAdicional'),
      'MontoTotal',
    ),
  ),
  element(
    'DetallesItems',
    element(
      'Item',
      'NumeroLinea',
      'IndicadorFacturacion',
      'NombreItem',
      'IndicadorBienoServicio',
      'CantidadItem',
      'UnidadMedida',
      'PrecioUnitarioItem',
      'DescuentoMonto',
      element('TablaSubDescuento', element('SubDescuento', 'TipoSubDescuento', 'MontoSubDescuento')),
      element('TablaImpuestoAdicional', element('ImpuestoAdicional', 'TipoImpuesto')),
      'MontoItem',
    ),
  ),
  element('InformacionReferencia', 'NCFModificado', 'FechaNCFModificado', 'CodigoModificacion', 'RazonModificacion'),
  'FechaHoraFirma',
);

/** The summary of a small consumer invoice: a part of its header, and its security code. */
export const RFCE_LAYOUT = element(
  'RFCE',
  element(
    'Encabezado',
    'Version',
    element('IdDoc', 'TipoeCF', 'eNCF', 'TipoIngresos', 'TipoPago', paymentTable),
    element('Emisor', 'RNCEmisor', 'RazonSocialEmisor', 'FechaEmision'),
    buyer,
    element('Totales', ...bases, ...taxes, additionalTaxes(), 'MontoTotal'),
    'CodigoSeguridadeCF',
  ),
);
