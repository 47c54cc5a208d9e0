import type Big from 'big.js';
import { type Message, message } from '../verdict';
import { sum, type XmlElement } from '../xml/element';
import type { FiscalDocument } from './document';

export const ITBIS_RATES = [
  { billing: '1', percent: 18 },
  { billing: '2', percent: 16 },
  { billing: '3', percent: 0 },
];
export const EXTRA_TAXES = 'ImpuestosAdicionales/ImpuestoAdicional';
export const LINE_TAX_CODES = 'TablaImpuestoAdicional/ImpuestoAdicional/TipoImpuesto';

export function exciseOf(totals: XmlElement): Big {
  return totals
    .amount(`${EXTRA_TAXES}/MontoImpuestoSelectivoConsumoEspecifico`)
    .plus(totals.amount(`${EXTRA_TAXES}/MontoImpuestoSelectivoConsumoAdvalorem`));
}

/** Header amounts that are plain sums of other stated amounts must be exact. */
export function* checkSums(document: FiscalDocument): Generator<Message> {
  const { totals, root } = document;
  const add = (...names: string[]): Big => sum(names.map((name) => totals.amount(name)));
  const excise = exciseOf(totals);
  const sums: Record<string, Big> = {
    MontoGravadoTotal: add('MontoGravadoI1', 'MontoGravadoI2', 'MontoGravadoI3'),
    TotalITBIS: add('TotalITBIS1', 'TotalITBIS2', 'TotalITBIS3'),
    MontoImpuestoAdicional: excise.plus(add(`${EXTRA_TAXES}/OtrosImpuestosAdicionales`)),
    MontoTotal: add('MontoGravadoTotal', 'MontoExento', 'TotalITBIS', 'MontoImpuestoAdicional'),
    TotalITBISRetenido: root.amount('DetallesItems/Item/Retencion/MontoITBISRetenido'),
    TotalISRRetencion: root.amount('DetallesItems/Item/Retencion/MontoISRRetenido'),
    ...(totals.has('MontoPeriodo') && { MontoPeriodo: add('MontoTotal', 'MontoNoFacturable') }),
  };
  for (const [name, expected] of Object.entries(sums)) {
    // DGII's own certification case with excise rounds its total a cent away from the sum of its parts.
    const slack = name === 'MontoTotal' && excise.gt(0) ? '0.01' : '0';
    if (totals.amount(name).minus(expected).abs().gt(slack)) {
      yield message('headerSum', `${name} debe sumar ${expected.toFixed(2)}.`);
    }
  }
  if (document.kind === 'ecf') yield* checkTaxesDeclared(document);
}

function* checkTaxesDeclared({ totals, lines }: FiscalDocument): Generator<Message> {
  const used = new Set(lines.map((line) => line.text('IndicadorFacturacion')));
  for (const { billing, percent } of ITBIS_RATES) {
    const trio = [`MontoGravadoI${billing}`, `ITBIS${billing}`, `TotalITBIS${billing}`];
    if (trio.some((name) => totals.has(name) !== used.has(billing))) {
      yield message('content', `${trio.join(', ')} van juntos, y solo si una línea usa esa tasa.`);
    } else if (used.has(billing) && !totals.amount(`ITBIS${billing}`).eq(percent)) {
      yield message('content', `ITBIS${billing} debe ser ${percent}.`);
    }
  }
  const inLines = new Set(lines.flatMap((line) => line.all(LINE_TAX_CODES)).map(({ value }) => value));
  const inHeader = new Set(totals.all(`${EXTRA_TAXES}/TipoImpuesto`).map(({ value }) => value));
  for (const code of new Set([...inLines, ...inHeader])) {
    if (inLines.has(code) !== inHeader.has(code)) {
      yield message('content', `El impuesto adicional ${code} debe figurar en sus líneas y en Totales.`);
    }
  }
}
