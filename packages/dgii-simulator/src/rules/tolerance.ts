import Big from 'big.js';
import { type Message, message } from '../verdict';
import { sum, type XmlElement } from '../xml/element';
import type { FiscalDocument } from './document';
import { EXTRA_TAXES, exciseOf, ITBIS_RATES, LINE_TAX_CODES } from './sums';
import { TAX_INCLUDED } from './types';

const TOLERANCE_PER_LINE = 1;
/** A summary hides its line count. Rounding each of 1,000 lines, the most it can stand for, strays less than this. */
const SUMMARY_TOLERANCE = 6;

type Figure = [name: string, stated: Big, computed: Big, tolerance: number];

/** Redoes the arithmetic from the lines up. What it finds makes an acceptance conditional. */
export function checkTolerance(document: FiscalDocument): Message[] {
  const figures =
    document.kind === 'summary' ? summaryFigures(document) : [...lineFigures(document), ...headerFigures(document)];
  return figures
    .filter(([, stated, computed, tolerance]) => stated.minus(computed.round(2)).abs().gt(tolerance))
    .map(([name, stated, computed]) =>
      message('beyondTolerance', `${name} es ${stated.toFixed(2)} y el cálculo da ${computed.toFixed(2)}.`),
    );
}

function lineFigures({ lines }: FiscalDocument): Figure[] {
  return lines.map((line, index) => {
    const gross = line.amount('CantidadItem').times(line.amount('PrecioUnitarioItem'));
    const computed = gross.minus(line.amount('DescuentoMonto')).plus(line.amount('RecargoMonto'));
    return [`MontoItem de la línea ${index + 1}`, line.amount('MontoItem'), computed, TOLERANCE_PER_LINE];
  });
}

function summaryFigures({ totals }: FiscalDocument): Figure[] {
  return ITBIS_RATES.map(({ billing, percent }) => {
    const name = `TotalITBIS${billing}`;
    const computed = itbisOn(totals.amount(`MontoGravadoI${billing}`), billing, percent, totals);
    return [name, totals.amount(name), computed, SUMMARY_TOLERANCE];
  });
}

function headerFigures(document: FiscalDocument): Figure[] {
  const { totals, lines } = document;
  const tolerance = TOLERANCE_PER_LINE * lines.length;
  const figure = (name: string, computed: Big): Figure => [name, totals.amount(name), computed, tolerance];

  const parts = [figure('MontoExento', baseOf(document, '4'))];
  for (const { billing, percent } of ITBIS_RATES) {
    const base = baseOf(document, billing);
    parts.push(
      figure(`MontoGravadoI${billing}`, base),
      figure(`TotalITBIS${billing}`, itbisOn(base, billing, percent, totals)),
    );
  }
  for (const tax of totals.all(EXTRA_TAXES).filter((tax) => tax.has('OtrosImpuestosAdicionales'))) {
    const code = tax.text('TipoImpuesto');
    const affected = lines.filter((line) => line.all(LINE_TAX_CODES).some(({ value }) => value === code));
    const computed = netAmount(document, affected).times(tax.amount('TasaImpuestoAdicional')).div(100);
    parts.push([`El impuesto adicional ${code}`, tax.amount('OtrosImpuestosAdicionales'), computed, tolerance]);
  }
  const total = sum(parts.map(([, , computed]) => computed.round(2))).plus(exciseOf(totals));
  return [...parts, figure('MontoTotal', total), figure('MontoNoFacturable', baseOf(document, '0'))];
}

function itbisOn(base: Big, billing: string, percent: number, totals: XmlElement): Big {
  return (billing === '1' ? base.plus(exciseOf(totals)) : base).times(percent).div(100);
}

/** Whole-ticket discounts and surcharges apply after the tax is divided out. */
function baseOf(document: FiscalDocument, billing: string): Big {
  const lines = document.lines.filter((line) => line.text('IndicadorFacturacion') === billing);
  const adjustments = document.root
    .all('DescuentosORecargos/DescuentoORecargo')
    .filter((entry) => entry.text('IndicadorFacturacionDescuentooRecargo') === billing)
    .map((entry) => entry.amount('MontoDescuentooRecargo').times(entry.text('TipoAjuste') === 'D' ? -1 : 1));
  return netAmount(document, lines).plus(sum(adjustments)).round(2);
}

function netAmount({ root }: FiscalDocument, lines: XmlElement[]): Big {
  const includesTax = root.text(TAX_INCLUDED) === '1';
  return sum(
    lines.map((line) => {
      const rate = ITBIS_RATES.find(({ billing }) => billing === line.text('IndicadorFacturacion'));
      const amount = line.amount('MontoItem');
      return includesTax && rate ? amount.div(new Big(100 + rate.percent).div(100)) : amount;
    }),
  );
}
