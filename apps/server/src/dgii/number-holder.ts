import { readVerdict } from './answer';
import type { DgiiClient } from './client';
import type { Reply } from './http';
import { dataOf, textOf } from './reply';
import type { DgiiIssuer } from './sessions';

function askAbout(dgii: DgiiClient, issuer: DgiiIssuer, encf: string): Promise<Reply> {
  const query = { rncemisor: issuer.rnc, ncfelectronico: encf };
  return dgii.call(issuer, { host: 'ecf', path: 'consultaestado/api/consultas/estado', query });
}

/** The security code of the e-CF that DGII holds under a number. Null if it does not say. */
export async function securityCodeHeld(dgii: DgiiClient, issuer: DgiiIssuer, encf: string): Promise<string | null> {
  return textOf(dataOf(await askAbout(dgii, issuer, encf)), 'codigoseguridad');
}

/** Whether DGII has received anything under a number. Throws `DgiiFailure` rather than take silence for a no. */
export async function isNumberKnown(dgii: DgiiClient, issuer: DgiiIssuer, encf: string): Promise<boolean> {
  return readVerdict(await askAbout(dgii, issuer, encf)).state !== 'not_found';
}
