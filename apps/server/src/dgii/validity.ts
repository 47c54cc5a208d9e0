import { type Day, formatDay, type ReceivedStanding } from '@pos/core';
import { readValidity } from './answer';
import type { DgiiClient } from './client';
import { dataOf, textOf } from './reply';
import type { DgiiIssuer } from './sessions';

type Claims = Record<'issuerTaxId' | 'encf' | 'securityCode' | 'total' | 'tax', string> & { issuedOn: Day };

/** Asks DGII about a supplier's e-CF. A security code is short and is printed, so the figures must agree too. */
export async function checkReceived(dgii: DgiiClient, buyer: DgiiIssuer, claims: Claims): Promise<ReceivedStanding> {
  const query = {
    rncemisor: claims.issuerTaxId,
    ncfelectronico: claims.encf,
    rnccomprador: buyer.rnc,
    codigoseguridad: claims.securityCode,
  };
  const reply = await dgii.call(buyer, { host: 'ecf', path: 'consultaestado/api/consultas/estado', query });
  const { state } = readValidity(reply, claims.securityCode);
  if (state === 'processing') return 'pending';
  if (state === 'not_found' || state === 'rejected') return state;

  const data = dataOf(reply);
  const day = /^\d\d-\d\d-\d{4}|^\d{4}-\d\d-\d\d/.exec(textOf(data, 'fechaemision') ?? '')?.[0] ?? claims.issuedOn;
  const agrees =
    Number(textOf(data, 'montototal')) === Number(claims.total) &&
    Number(textOf(data, 'totalitbis')) === Number(claims.tax) &&
    [claims.issuedOn, formatDay(claims.issuedOn, '-')].includes(day) &&
    (textOf(data, 'rnccomprador') ?? buyer.rnc) === buyer.rnc;
  return agrees ? 'valid' : 'differs';
}
