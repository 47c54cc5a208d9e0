import { type DgiiMessage, foldText } from '@pos/core';
import type { DgiiClient } from './client';
import type { Reply } from './http';
import { dataOf, failureOf, isSuccess, messagesOf, textOf } from './reply';
import type { DgiiIssuer } from './sessions';

interface ApprovalAnswer {
  /** Whether DGII took the ACECF, be that an approval or a refusal. */
  taken: boolean;
  messages: DgiiMessage[];
}

function isTaken(data: unknown, reply: Reply): boolean {
  const code = Number(textOf(data, 'codigo'));
  if (code === 2 || (code === 1 && isSuccess(reply))) return code === 1;
  const state = foldText(textOf(data, 'estado') ?? '');
  if (!/rechazad|aprobad|aceptad/.test(state)) throw failureOf(reply);
  return !state.includes('rechazad');
}

/** Sends a signed ACECF. `buyer` is the business that signed it. */
export async function sendApproval(
  dgii: DgiiClient,
  buyer: DgiiIssuer,
  { encf, xml }: { encf: string; xml: string },
): Promise<ApprovalAnswer> {
  const path = 'aprobacioncomercial/api/aprobacioncomercial';
  const reply = await dgii.call(buyer, { host: 'ecf', path, file: { name: `${buyer.rnc}${encf}.xml`, xml } });
  const data = dataOf(reply);
  return { taken: isTaken(data, reply), messages: messagesOf(data) };
}
