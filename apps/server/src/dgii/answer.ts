import { type DgiiMessage, foldText, saysNumberUsed } from '@pos/core';
import type { Reply } from './http';
import { dataOf, failureOf, isSuccess, messagesOf, textOf } from './reply';

export interface DgiiAnswer {
  state: 'accepted' | 'conditional' | 'rejected' | 'processing' | 'not_found';
  trackId: string | null;
  messages: DgiiMessage[];
  /** False on a rejection only when DGII says that the number may be used again. */
  numberSpent: boolean;
  /** Rejected because DGII already has this number, perhaps from our own earlier send. */
  alreadyUsed: boolean;
}
type State = DgiiAnswer['state'];

const STATES: { code: number; name: string; state: State }[] = [
  { code: 0, name: 'noencontrado', state: 'not_found' },
  { code: 1, name: 'aceptado', state: 'accepted' },
  { code: 2, name: 'rechazado', state: 'rejected' },
  { code: 3, name: 'enproceso', state: 'processing' },
  { code: 4, name: 'aceptadocondicional', state: 'conditional' },
];

export const NOT_FOUND: DgiiAnswer = {
  state: 'not_found',
  trackId: null,
  messages: [],
  numberSpent: false,
  alreadyUsed: false,
};

/** The name decides. A code alone counts only on a successful reply: an error may number its codes otherwise. */
function stateOf(data: unknown, reply: Reply): State | undefined {
  const name = textOf(data, 'estado');
  if (name) return STATES.find((known) => known.name === foldText(name).replace(/[^a-z]/g, ''))?.state;
  const code = textOf(data, 'codigo');
  return code && isSuccess(reply) ? STATES.find((known) => known.code === Number(code))?.state : undefined;
}

function trackIdOf(data: unknown): string | null {
  const trackId = textOf(data, 'trackid');
  return trackId && /^[!-~]{1,100}$/.test(trackId) ? trackId : null;
}

function answerOf(data: unknown, state: State): DgiiAnswer {
  const messages = messagesOf(data);
  return {
    state,
    trackId: trackIdOf(data),
    messages,
    numberSpent: state !== 'not_found' && textOf(data, 'secuenciautilizada')?.toLowerCase() !== 'false',
    alreadyUsed: state === 'rejected' && saysNumberUsed(messages),
  };
}

export function readVerdict(reply: Reply): DgiiAnswer {
  const data = dataOf(reply);
  const state = stateOf(data, reply);
  if (!state) throw failureOf(reply);
  return answerOf(data, state);
}

/** A trackId alone means that the verdict is still to come. */
export function readReception(reply: Reply): DgiiAnswer {
  const data = dataOf(reply);
  return trackIdOf(data) ? answerOf(data, stateOf(data, reply) ?? 'processing') : readVerdict(reply);
}

/** An empty list permits sending again, so it is given only when DGII says that it has nothing. */
export function readTrackIds(reply: Reply): string[] {
  const data = dataOf(reply);
  const entries: unknown[] = [data].flat();
  const found = entries.filter((entry) => stateOf(entry, reply) !== 'not_found').map(trackIdOf);
  if (found.includes(null) || (entries.length === 0 && !isSuccess(reply))) throw failureOf(reply);
  return found.filter((trackId) => trackId !== null);
}

/** The verdict on DGII's copy of a number, if that copy has this security code. */
export function readValidity(reply: Reply, securityCode: string): DgiiAnswer {
  const answer = readVerdict(reply);
  const theirs = textOf(dataOf(reply), 'codigoseguridad');
  if (theirs !== null) return theirs === securityCode ? answer : NOT_FOUND;
  if (answer.state === 'not_found' || answer.state === 'processing') return answer;
  throw failureOf(reply);
}
