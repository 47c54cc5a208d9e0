import { type Message, message } from '../verdict';
import type { XmlElement } from '../xml/element';
import type { FiscalDocument } from './document';

const ADJUSTMENT_TABLES = [
  ['discountTable', 'DescuentoMonto', 'TablaSubDescuento/SubDescuento/MontoSubDescuento'],
  ['surchargeTable', 'RecargoMonto', 'TablaSubRecargo/SubRecargo/MontoSubRecargo'],
] as const;

export function* checkLines(document: FiscalDocument): Generator<Message> {
  for (const [index, line] of document.lines.entries()) {
    for (const { codigo, valor } of checkLine(document, line, index + 1)) {
      yield { codigo, valor: `Línea ${index + 1}: ${valor}` };
    }
  }
}

function* checkLine({ rules, facts }: FiscalDocument, line: XmlElement, position: number): Generator<Message> {
  const billing = line.text('IndicadorFacturacion');
  if (Number(line.text('NumeroLinea')) !== position) yield message('content', 'NumeroLinea no sigue el orden.');
  if (rules.billing && billing !== rules.billing) {
    yield message('content', `IndicadorFacturacion debe ser ${rules.billing} en un e-CF ${facts.type}.`);
  }
  for (const path of rules.requiredInLine ?? []) {
    if (!line.has(path)) yield message('content', `falta ${path}.`);
  }
  for (const [reason, total, parts] of ADJUSTMENT_TABLES) {
    if (line.has(total) !== line.has(parts) || !line.amount(total).eq(line.amount(parts))) {
      yield message(reason, `${total} debe ser la suma de ${parts}.`);
    }
  }

  const isGoods = line.text('IndicadorBienoServicio') === '1';
  if (isGoods && (facts.type === '47' || (facts.type === '41' && line.amount('Retencion/MontoISRRetenido').gt(0)))) {
    yield message('content', 'el ISR solo se retiene en servicios.');
  }
  if (line.has('Retencion') && line.text('Retencion/IndicadorAgenteRetencionoPercepcion') !== '1') {
    yield message('content', 'IndicadorAgenteRetencionoPercepcion debe ser 1.');
  }
  if (billing === '4' && line.amount('Retencion/MontoITBISRetenido').gt(0)) {
    yield message('content', 'una línea exenta no retiene ITBIS.');
  }
}
