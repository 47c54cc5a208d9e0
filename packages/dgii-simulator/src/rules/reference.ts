import Big from 'big.js';
import { daysBetween } from '../dates';
import { type Message, message } from '../verdict';
import { type Facts, type FiscalDocument, isSmallConsumerInvoice } from './document';

const ITBIS_REFUND_DAYS = 30;
export const MODIFIED_NUMBER = 'InformacionReferencia/NCFModificado';
const MODIFIED_DATE = 'InformacionReferencia/FechaNCFModificado';

interface Original {
  facts: Facts;
  /** The total of the credit notes accepted against it. */
  credited: Big;
}

/** `original` is 'trusted' when it is not on record and the simulator was told to take the note's word for it. */
export function* checkReference(
  document: FiscalDocument,
  original: Original | 'trusted' | undefined,
): Generator<Message> {
  const { root, rules, facts } = document;
  if (!root.has('InformacionReferencia')) return;
  const number = root.one(MODIFIED_NUMBER).value;
  const issuedOn = root.one(MODIFIED_DATE).value;
  const code = root.one('InformacionReferencia/CodigoModificacion').value;
  const isElectronic = number.length === 13;

  const isCodeAllowed = { 4: true, 5: facts.type === '31' && number.startsWith('E32') }[code] ?? rules.isNote;
  if (!isCodeAllowed) yield message('content', `CodigoModificacion ${code} no aplica a este comprobante.`);
  if (code === '4' && isElectronic) yield message('replacesElectronic', 'Un e-CF no puede reemplazar a otro e-CF.');
  if (code === '2' && Number(facts.total) !== 0) yield message('content', 'Una corrección de texto no lleva montos.');
  if (daysBetween(issuedOn, facts.issuedOn) < 0) {
    yield message('content', 'FechaNCFModificado es posterior a FechaEmision.');
  }
  if (facts.type === '34') yield* checkCreditNoteAge(document, issuedOn);

  if (!isElectronic || original === 'trusted') return;
  if (original) yield* checkAgainstOriginal(document, original);
  else yield message('unknownOriginal', `El eNCF modificado ${number} no está registrado.`);
}

function* checkCreditNoteAge({ facts, idDoc, totals }: FiscalDocument, originalDate: string): Generator<Message> {
  const isLate = daysBetween(originalDate, facts.issuedOn) > ITBIS_REFUND_DAYS;
  const expected = isLate ? '1' : '0';
  if (idDoc.text('IndicadorNotaCredito') !== expected) {
    yield message('creditNoteIndicator', `IndicadorNotaCredito debe ser ${expected}.`);
  }
  if (isLate && totals.amount('TotalITBIS').gt(0)) {
    yield message('content', `Pasados ${ITBIS_REFUND_DAYS} días, una nota de crédito no rebaja el ITBIS.`);
  }
}

function* checkAgainstOriginal({ root, rules, facts }: FiscalDocument, original: Original): Generator<Message> {
  if (root.text(MODIFIED_DATE) !== original.facts.issuedOn) {
    yield message('content', `FechaNCFModificado debe ser ${original.facts.issuedOn}.`);
  }
  const buyerId = facts.buyerRnc ?? facts.foreignId;
  const omitsOptionalBuyer = !buyerId && isSmallConsumerInvoice(original.facts);
  if (rules.isNote && !omitsOptionalBuyer && buyerId !== (original.facts.buyerRnc ?? original.facts.foreignId)) {
    yield message('noteAgainstOriginal', 'El comprador no es el del comprobante modificado.');
  }
  const balance = new Big(original.facts.total).minus(original.credited);
  if (facts.type === '34' && balance.lt(facts.total)) {
    yield message('noteAgainstOriginal', `La nota excede el saldo de ${balance.toFixed(2)} del comprobante.`);
  }
}
