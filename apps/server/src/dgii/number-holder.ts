import type { DgiiClient } from './client';
import { dataOf, textOf } from './reply';
import type { DgiiIssuer } from './sessions';

/** The security code of the e-CF that DGII holds under a number. Null if it does not say. */
export async function securityCodeHeld(dgii: DgiiClient, issuer: DgiiIssuer, encf: string): Promise<string | null> {
  const query = { rncemisor: issuer.rnc, ncfelectronico: encf };
  const reply = await dgii.call(issuer, { host: 'ecf', path: 'consultaestado/api/consultas/estado', query });
  return textOf(dataOf(reply), 'codigoseguridad');
}
