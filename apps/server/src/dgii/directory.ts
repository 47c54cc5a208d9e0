import type { DgiiClient } from './client';
import { dataOf, failureOf, isSuccess, textOf } from './reply';
import type { DgiiIssuer } from './sessions';

/** The addresses that a taxpayer declared to DGII. Nothing has checked them. */
interface Listing {
  reception: string | null;
  approval: string | null;
  authentication: string | null;
}

/** Null if the taxpayer is not an electronic receiver. DGII does not offer this in `certecf`. */
export async function findListing(dgii: DgiiClient, asker: DgiiIssuer, taxId: string): Promise<Listing | null> {
  const path = 'consultadirectorio/api/consultas/obtenerdirectorioporrnc';
  const reply = await dgii.call(asker, { host: 'ecf', path, query: { RNC: taxId } });
  const data = dataOf(reply);
  const isEmpty = ['', 'null'].includes(reply.text.trim());
  if (!isSuccess(reply) || (data === null && !isEmpty)) throw failureOf(reply);
  const entry = [data].flat().find((listed) => textOf(listed, 'rnc') === taxId);
  if (!entry) return null;
  return {
    reception: textOf(entry, 'urlrecepcion'),
    approval: textOf(entry, 'urlaceptacion'),
    authentication: textOf(entry, 'urlopcional'),
  };
}
