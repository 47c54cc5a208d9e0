import { type DgiiMessage, foldText } from '@pos/core';
import type { DgiiClient } from './client';
import type { Reply } from './http';
import { dataOf, failureOf, isSuccess, messagesOf } from './reply';
import type { DgiiIssuer } from './sessions';

export interface VoidingAnswer {
  state: 'voided' | 'partial' | 'refused';
  messages: DgiiMessage[];
}

const DONE = /(?<!\bno )fueron anuladas/;
const RESERVATION = /excep|\bno (fue|fueron|se|es)\b|utilizad/;

/** DGII documents this service's messages but not its codes, so the wording decides. */
export function readVoiding(reply: Reply): VoidingAnswer {
  const messages = messagesOf(dataOf(reply));
  const failure = failureOf(reply);
  if (messages.length === 0 || failure.kind === 'unreachable') throw failure;
  const words = foldText(messages.map(({ text }) => text).join(' '));
  if (!DONE.test(words)) return { state: 'refused', messages };
  return { state: RESERVATION.test(words) || !isSuccess(reply) ? 'partial' : 'voided', messages };
}

export async function sendVoiding(dgii: DgiiClient, issuer: DgiiIssuer, xml: string): Promise<VoidingAnswer> {
  const file = { name: `${issuer.rnc}ANECF.xml`, xml };
  return readVoiding(
    await dgii.call(issuer, { host: 'ecf', path: 'anulacionrangos/api/operaciones/anularrango', file }),
  );
}
