import { daysBetween, parseTimestamp } from '../dates';
import { type Message, message } from '../verdict';
import { type FiscalDocument, isSmallConsumerInvoice } from './document';
import { TAX_INCLUDED } from './types';

const MAX_PAYMENT_FORMS = 7;

export function* checkHeader(document: FiscalDocument, now: Date): Generator<Message> {
  const { root, rules, facts, idDoc, lines } = document;
  for (const path of rules.required) {
    if (!root.has(path)) yield message('content', `Un e-CF ${facts.type} requiere ${path}.`);
  }
  for (const path of rules.forbidden) {
    if (root.has(path)) yield message('content', `Un e-CF ${facts.type} no admite ${path}.`);
  }
  if (facts.signedAt && parseTimestamp(facts.signedAt) > now.getTime()) {
    yield message('content', 'FechaHoraFirma es posterior a la hora actual.');
  }
  const isTaxed = lines.some((line) => /[123]/.test(line.one('IndicadorFacturacion').value));
  if (isTaxed && !root.has(TAX_INCLUDED) && !rules.forbidden.includes(TAX_INCLUDED)) {
    yield message('content', 'IndicadorMontoGravado es obligatorio cuando hay líneas gravadas.');
  }
  if (idDoc.has('IndicadorEnvioDiferido')) {
    yield message('content', 'El emisor no está autorizado a usar IndicadorEnvioDiferido.');
  }
  yield* checkBuyer(document);
  yield* checkPayment(document);
}

function* checkBuyer({ facts, buyer }: FiscalDocument): Generator<Message> {
  if (facts.buyerRnc && facts.foreignId) {
    yield message('content', 'RNCComprador e IdentificadorExtranjero se excluyen.');
  }
  const needsIdentity = facts.type === '44' || (facts.type === '32' && !isSmallConsumerInvoice(facts));
  const isIdentified = (facts.buyerRnc ?? facts.foreignId) && buyer?.has('RazonSocialComprador');
  if (needsIdentity && !isIdentified) {
    yield message('content', 'Faltan la identificación o el nombre del comprador.');
  }
}

function* checkPayment({ kind, facts, idDoc }: FiscalDocument): Generator<Message> {
  const dueOn = idDoc.text('FechaLimitePago');
  // Neither a summary nor an E43 has a place for the due date.
  if (idDoc.text('TipoPago') === '2' && !dueOn && kind === 'ecf' && facts.type !== '43') {
    yield message('content', 'FechaLimitePago es obligatoria en una venta a crédito.');
  }
  if (dueOn && daysBetween(facts.issuedOn, dueOn) < 0) {
    yield message('content', 'FechaLimitePago es anterior a FechaEmision.');
  }
  const forms = idDoc.all('TablaFormasPago/FormaDePago/FormaPago');
  if (forms.length > MAX_PAYMENT_FORMS) {
    yield message('content', `TablaFormasPago admite hasta ${MAX_PAYMENT_FORMS} formas de pago.`);
  }
  if (facts.type !== '32' && forms.some(({ value }) => value === '5')) {
    yield message('content', 'La FormaPago 5 solo se admite en una factura de consumo.');
  }
}
