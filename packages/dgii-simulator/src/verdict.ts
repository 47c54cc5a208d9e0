export type Status = 'Aceptado' | 'Aceptado Condicional' | 'Rechazado';
export type PendingState = 'No encontrado' | 'En Proceso';

export interface Message {
  codigo: number;
  valor: string;
}

export interface Verdict {
  status: Status;
  messages: Message[];
  /** Undefined when the reply leaves the flag out; the number is then spent. */
  secuenciaUtilizada: boolean | undefined;
}

export const STATE_CODES: Record<Status | PendingState, number> = {
  'No encontrado': 0,
  Aceptado: 1,
  Rechazado: 2,
  'En Proceso': 3,
  'Aceptado Condicional': 4,
};

/** DGII publishes no catalogue. Codes under 9000 have been seen in its replies; the rest are the simulator's own. */
export const MESSAGE_CODES = {
  creditNoteIndicator: 156,
  replacesElectronic: 613,
  unknownOriginal: 614,
  noteAgainstOriginal: 615,
  numberUsed: 1209,
  discountTable: 2020,
  surchargeTable: 2030,
  structure: 9001,
  signature: 9002,
  fileName: 9003,
  wrongService: 9004,
  numberNotAuthorised: 9005,
  numberExpired: 9006,
  content: 9010,
  headerSum: 9011,
  beyondTolerance: 9012,
  forced: 9099,
} as const;

type Reason = keyof typeof MESSAGE_CODES;

export function message(reason: Reason, valor: string): Message {
  return { codigo: MESSAGE_CODES[reason], valor };
}

/** Stops the reading of a document that is not fit to be judged. Its number stays free. */
export class Unfit extends Error {
  constructor(
    readonly reason: Reason,
    text: string,
  ) {
    super(text);
  }
}
