import { parseDay, parseTimestamp } from '../dates';
import { Unfit } from '../verdict';
import type { XmlElement } from '../xml/element';

const MAX_LENGTHS = new Map(
  Object.entries({
    RazonSocialEmisor: 150,
    RazonSocialComprador: 150,
    NombreComercial: 150,
    DireccionEmisor: 100,
    DireccionComprador: 100,
    Sucursal: 20,
    NombreItem: 80,
    DescripcionItem: 1000,
    CodigoItem: 35,
    TipoCodigo: 14,
    CorreoEmisor: 80,
    CorreoComprador: 80,
    RazonModificacion: 90,
    NumeroFacturaInterna: 20,
    IdentificadorExtranjero: 20,
    TerminoPago: 15,
  }),
);

const isDay = (value: string): boolean => !Number.isNaN(parseDay(value));
const isTimestamp = (value: string): boolean => !Number.isNaN(parseTimestamp(value));
const AMOUNT_NAMES = /^(Monto|TotalI|OtrosImpuestosAdicionales|DescuentoMonto|RecargoMonto|ValorPagar)/;

/** The first row whose pattern fits an element's name decides what its value may be. */
const FORMATS: [names: RegExp, format: RegExp | ((value: string) => boolean)][] = [
  [/^Version$/, /^1\.0$/],
  [/^eNCF$/, /^E\d{12}$/],
  [/^NCFModificado$/, /^(E\d{12}|\w{11}|\w{19})$/],
  [/^RNC(Emisor|Comprador)$/, /^(\d{9}|\d{11})$/],
  [/^TelefonoEmisor$/, /^\d{3}-\d{3}-\d{4}$/],
  [/^CodigoSeguridadeCF$/, /^[A-Za-z0-9+/]{6}$/],
  [/^FechaHoraFirma$/, isTimestamp],
  [/^Fecha/, isDay],
  [/^CantidadItem$/, /^(?=.*[1-9])\d+(\.\d{1,2})?$/],
  [/^(PrecioUnitarioItem|TipoCambio)$/, /^\d+(\.\d{1,4})?$/],
  [/^(MontoNoFacturable|MontoPeriodo|ValorPagar)$/, /^-?\d+(\.\d{1,2})?$/],
  [AMOUNT_NAMES, /^\d+(\.\d{1,2})?$/],
  [/^(ITBIS[123]|TasaImpuestoAdicional)$/, /^\d+(\.\d{1,2})?$/],
  [/^IndicadorFacturacion$/, /^[0-4]$/],
  [/^Indicador(MontoGravado|NotaCredito)$/, /^[01]$/],
  [/^IndicadorBienoServicio$/, /^[12]$/],
  [/^TipoPago$/, /^[1-3]$/],
  [/^TipoIngresos$/, /^0[1-6]$/],
  [/^TipoImpuesto$/, /^0[0-3]\d$/],
  [/^FormaPago$/, /^[1-8]$/],
  [/^CodigoModificacion$/, /^[1-5]$/],
];

/** The checks on single values that hold with or without the schemas. Later rules rely on them to parse amounts. */
export function checkFormats(root: XmlElement, source: string): void {
  if (/[©€®]/.test(source)) throw new Unfit('structure', 'Los signos © € ® deben ir como referencias numéricas.');
  for (const { name, value, children } of root.descendants()) {
    const format = FORMATS.find(([names]) => names.test(name))?.[1];
    if (children.length > 0 && !format) continue;
    if (value.trim() === '') throw new Unfit('structure', `El elemento ${name} está vacío.`);
    const fits = format instanceof RegExp ? format.test(value) : (format?.(value) ?? true);
    const hasOneDecimalInSummary = root.name === 'RFCE' && AMOUNT_NAMES.test(name) && /\.\d$/.test(value);
    if (!fits || hasOneDecimalInSummary || [...value].length > (MAX_LENGTHS.get(name) ?? Infinity)) {
      throw new Unfit('structure', `El valor de ${name} no es válido: ${value.slice(0, 100)}`);
    }
  }
}
