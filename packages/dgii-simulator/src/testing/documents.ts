export const RNC = '101000007';
export const BUYER_RNC = '130000001';
export const INVOICE = 'E310000000001';
export const SMALL_SALE = 'E320000000001';

/** Writes nested objects as XML, in key order. A list repeats its element and undefined leaves it out. */
function toXml(fields) {
  return Object.entries(fields)
    .flatMap(([name, value]) => [value ?? []].flat().map((item) => [name, item]))
    .map(([name, item]) => `<${name}>${typeof item === 'object' ? toXml(item) : item}</${name}>`)
    .join('');
}

export const taxed = (base, itbis, total) => ({
  MontoGravadoTotal: base,
  MontoGravadoI1: base,
  ITBIS1: 18,
  TotalITBIS: itbis,
  TotalITBIS1: itbis,
  MontoTotal: total,
});
export const priced = (amount) => ({ PrecioUnitarioItem: amount, MontoItem: amount });

function header({ encf, rnc = RNC, day = '10-03-2027', idDoc = {}, issuer = {}, buyer = {}, totals }) {
  return {
    Version: '1.0',
    IdDoc: { TipoeCF: encf.slice(1, 3), eNCF: encf, TipoIngresos: '01', TipoPago: 1, ...idDoc },
    Emisor: { RNCEmisor: rnc, RazonSocialEmisor: 'Ferretería Peña &amp; Hijos', ...issuer, FechaEmision: day },
    Comprador: { RNCComprador: BUYER_RNC, RazonSocialComprador: 'Constructora del Este', ...buyer },
    Totales: totals,
  };
}

/** An E31 for one hammer at 100.00 plus ITBIS, unless told otherwise. */
export function invoice({ idDoc = {}, lines = [{}], after = {}, ...rest } = {}) {
  const Encabezado = header({
    encf: INVOICE,
    idDoc: { FechaVencimientoSecuencia: '31-12-2028', IndicadorMontoGravado: 0, ...idDoc },
    issuer: { DireccionEmisor: 'Calle Duarte 1' },
    totals: taxed('100.00', '18.00', '118.00'),
    ...rest,
  });
  const hammer = { IndicadorFacturacion: 1, NombreItem: 'Martillo', IndicadorBienoServicio: 1, CantidadItem: 1 };
  const Item = lines.map((line, index) => ({ NumeroLinea: index + 1, ...hammer, ...priced('100.00'), ...line }));
  return toXml({ ECF: { Encabezado, DetallesItems: { Item }, FechaHoraFirma: '10-03-2027 12:00:00', ...after } });
}

/** A credit note for half of the default invoice, unless told otherwise. */
export function creditNote({ sequence = 1, idDoc = {}, reference = {}, ...rest } = {}) {
  const original = { NCFModificado: INVOICE, FechaNCFModificado: '10-03-2027', CodigoModificacion: 3 };
  return invoice({
    encf: `E34000000000${sequence}`,
    idDoc: { FechaVencimientoSecuencia: undefined, IndicadorNotaCredito: 0, ...idDoc },
    lines: [priced('50.00')],
    totals: taxed('50.00', '9.00', '59.00'),
    after: { InformacionReferencia: { ...original, ...reference } },
    ...rest,
  });
}

export function summary({ totals = taxed('100.00', '18.00', '118.00'), ...rest } = {}) {
  const fields = header({ encf: SMALL_SALE, totals: { ...totals, ITBIS1: undefined }, ...rest });
  return toXml({ RFCE: { Encabezado: { ...fields, CodigoSeguridadeCF: 'a+B/c1' } } });
}
