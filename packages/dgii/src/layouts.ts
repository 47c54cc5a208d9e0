import { ECF_TYPES, type EcfType } from '@pos/core';
import { element, type Layout } from './xml';

const paymentTable = element('TablaFormasPago', element('FormaDePago', 'FormaPago', 'MontoPago'));
const buyer = element('Comprador', 'RNCComprador', 'IdentificadorExtranjero', 'RazonSocialComprador');
const bases = ['MontoGravadoTotal', 'MontoGravadoI1', 'MontoGravadoI2', 'MontoGravadoI3', 'MontoExento'];
const taxes = ['TotalITBIS', 'TotalITBIS1', 'TotalITBIS2', 'TotalITBIS3', 'MontoImpuestoAdicional'];
const additionalTaxes = (...parts: string[]): Layout =>
  element('ImpuestosAdicionales', element('ImpuestoAdicional', 'TipoImpuesto', ...parts, 'OtrosImpuestosAdicionales'));

/** The schemas of the ten types share this order, and differ in which elements they require or forbid. */
const ECF_LAYOUT = element(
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
      'TotalITBISRetenido',
      'TotalISRRetencion',
    ),
  ),
  element(
    'DetallesItems',
    element(
      'Item',
      'NumeroLinea',
      'IndicadorFacturacion',
      element('Retencion', 'IndicadorAgenteRetencionoPercepcion', 'MontoITBISRetenido', 'MontoISRRetenido'),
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

const allBut = (...types: EcfType[]): EcfType[] => ECF_TYPES.filter((type) => !types.includes(type));

const FORBIDDEN_IN: Record<string, EcfType[]> = {
  FechaVencimientoSecuencia: ['E32', 'E34'],
  IndicadorNotaCredito: allBut('E34'),
  IndicadorMontoGravado: ['E43', 'E44', 'E46', 'E47'],
  TipoIngresos: ['E41', 'E43', 'E47'],
  FechaLimitePago: ['E43'],
  TablaFormasPago: ['E34', 'E43'],
  Comprador: ['E43'],
  RNCComprador: ['E47'],
  IdentificadorExtranjero: ['E31', 'E41', 'E45'],
  TotalITBISRetenido: ['E43', 'E47'],
  TotalISRRetencion: ['E43'],
  Retencion: ['E43'],
  MontoITBISRetenido: ['E47'],
  RazonModificacion: allBut('E33', 'E34'),
};

function narrowed({ name, children }: Layout, type: EcfType): Layout {
  const admitted = children.filter(
    (child) => !FORBIDDEN_IN[typeof child === 'string' ? child : child.name]?.includes(type),
  );
  return { name, children: admitted.map((child) => (typeof child === 'string' ? child : narrowed(child, type))) };
}

export const ECF_LAYOUTS = Object.fromEntries(ECF_TYPES.map((type) => [type, narrowed(ECF_LAYOUT, type)])) as Record<
  EcfType,
  Layout
>;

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
