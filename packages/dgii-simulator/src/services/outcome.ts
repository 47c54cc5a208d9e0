import type { Call } from '../http/endpoint';
import type { Submission } from '../ledger';
import { type PendingState, STATE_CODES } from '../verdict';

type Outcome = {
  codigo: number;
  estado: string;
  secuenciaUtilizada: boolean | undefined;
  mensajes: { codigo: number; valor: string }[];
};

const UNKNOWN_STATE_CODE = 9;

/** The fields in which DGII states a verdict. */
export function outcomeOf({ status, messages, secuenciaUtilizada }: Submission, { fault }: Call): Outcome {
  const unknown = fault('unknownState');
  if (unknown) {
    const estado = unknown === true ? 'En Revisión' : unknown;
    return { codigo: UNKNOWN_STATE_CODE, estado, secuenciaUtilizada, mensajes: [] };
  }
  const mensajes = status === 'Aceptado' && fault('emptyMessage') ? [{ codigo: 0, valor: '' }] : messages;
  return { codigo: STATE_CODES[status], estado: status, secuenciaUtilizada, mensajes };
}

/** The outcome that a look-up sees. `found` is undefined when DGII has, or admits to, no such document. */
export function lookUp(
  submission: Submission | undefined,
  call: Call,
): { outcome: Outcome; found: Submission | undefined } {
  if (!submission) return { outcome: pending('No encontrado'), found: undefined };
  const state = call.state.faults.poll(submission, call.fault);
  return {
    outcome: state ? pending(state) : outcomeOf(submission, call),
    found: state === 'No encontrado' ? undefined : submission,
  };
}

function pending(state: PendingState): Outcome {
  return { codigo: STATE_CODES[state], estado: state, secuenciaUtilizada: false, mensajes: [] };
}
