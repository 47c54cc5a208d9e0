import { daysBetween } from '../dates';
import type { Environment } from '../ledger';
import { Unfit } from '../verdict';
import { type FiscalDocument, isSmallConsumerInvoice } from './document';

/** Throws when the document came to the wrong place or under a number that may not be used. */
export function checkAdmission(document: FiscalDocument, environment: Environment, fileName: string): void {
  const { kind, facts, idDoc } = document;
  const expectedName = `${facts.rnc}${facts.encf}.xml`;
  if (fileName !== expectedName) throw new Unfit('fileName', `El archivo debe llamarse ${expectedName}.`);
  if (isSmallConsumerInvoice(facts) !== (kind === 'summary')) {
    throw new Unfit('wrongService', 'Van como resumen las facturas de consumo menores de RD$250,000, y solo ellas.');
  }

  const sequence = Number(facts.encf.slice(3));
  const lastInSandbox = facts.type === '32' ? 50_000_000 : 10_000_000;
  if (sequence === 0 || (environment === 'testecf' && sequence > lastInSandbox)) {
    throw new Unfit('numberNotAuthorised', `El eNCF ${facts.encf} no está autorizado.`);
  }
  const expiresOn = idDoc.text('FechaVencimientoSecuencia');
  if (expiresOn && daysBetween(facts.issuedOn, expiresOn) < 0) {
    throw new Unfit('numberExpired', `La secuencia venció el ${expiresOn}.`);
  }
}
