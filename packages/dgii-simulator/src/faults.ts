import type { Submission } from './ledger';
import type { PendingState } from './verdict';

export type Service =
  | 'seed'
  | 'approval'
  | 'directory'
  | 'token'
  | 'reception'
  | 'verdict'
  | 'summary'
  | 'findSummary'
  | 'trackIds'
  | 'validity'
  | 'voiding'
  | 'qr';

export interface ForcedMessage {
  code?: number;
  message?: string;
}

interface Scope {
  /** Only requests about this issuer. Sign-in names no issuer, so it is spared. */
  rnc?: string;
  /** Only these services. Without it, sign-in is spared the faults that reshape a reply. */
  services?: Service[];
  /** Each fault in the object strikes only the next so many requests that it can affect. */
  times?: number;
}

interface Effects {
  /** The request is handled at once and answered after this long. */
  delayMs?: number;
  /** The request is handled only after this long, even if its sender has given up. */
  lateArrivalMs?: number;
  /** Nothing is recorded: the connection is dropped, or a 503 HTML page comes back. */
  down?: 'drop' | '503';
  /** The document is judged and recorded, and then the connection is dropped. */
  loseReply?: boolean;
  /** A submission is answered with `{ trackId: null, error, mensaje }` and not recorded. */
  receptionError?: string;

  /** The token presented is revoked and answered with 401. */
  tokenExpired?: boolean;
  tokenLifeSeconds?: number;
  /** `expira` and `expedido` carry fractions of a second. */
  tokenFractions?: boolean;
  /** Sign-in and submissions get 400 with a bare string. */
  signerNotDelegated?: boolean;

  /** Rejects a document that is fit to be judged. The number is spent unless the flag is false. */
  reject?: true | (ForcedMessage & { secuenciaUtilizada?: boolean | 'missing' });
  /** Adds a remark to a document that would be accepted. */
  conditional?: true | ForcedMessage;
  /** So many look-ups of each document answer "No encontrado" first. */
  notFoundPolls?: number;
  /** So many look-ups of each document then answer "En Proceso". */
  inProcessPolls?: number;
  /** Replies name this state, with code 9, instead of the recorded one. */
  unknownState?: true | string;
  /** Reception answers `{ trackId, estado, mensajes }`. */
  verdictInReception?: boolean;
  /** An accepted document carries one empty message with code 0. */
  emptyMessage?: boolean;
  trackIdsAs?: 'object' | 'list';

  replyAs?: 'xml' | 'text' | 'html';
  keyCase?: 'upper' | 'lower' | 'pascal';
  stateCase?: 'upper' | 'lower';
  /** `codigo` as `"1"`, as `"01"`, or left out beside `estado`. */
  codeAs?: 'string' | 'padded' | 'missing';
  /** The usual body under this HTTP status. */
  httpStatus?: number;
}

export interface Faults extends Scope, Effects {}

export type TakeFault = <Name extends keyof Effects>(name: Name) => Effects[Name] | undefined;

const SIGN_IN_EFFECTS = new Set<keyof Effects>([
  'delayMs',
  'lateArrivalMs',
  'down',
  'tokenLifeSeconds',
  'tokenFractions',
  'signerNotDelegated',
]);

export class FaultPlan {
  private readonly rules: { faults: Faults; strikes: Map<keyof Effects, number> }[];
  private readonly waits = new WeakMap<Submission, { notFound: number; inProcess: number }>();

  constructor(faults: Faults | Faults[]) {
    this.rules = [faults].flat().map((rule) => ({ faults: { ...rule }, strikes: new Map() }));
  }

  /** The faults of one request. A fault is counted when it is first asked for, so only where it has an effect. */
  forRequest(service: Service, rnc: string | undefined): TakeFault {
    const taken: Effects = {};
    return (name) => {
      if (!(name in taken)) taken[name] = this.take(name, service, rnc);
      return taken[name];
    };
  }

  /** Starts hiding a document's verdict, if a fault asks for it and has not done so yet. */
  withhold(submission: Submission, fault: TakeFault): void {
    if (this.waits.has(submission)) return;
    const wait = { notFound: fault('notFoundPolls') ?? 0, inProcess: fault('inProcessPolls') ?? 0 };
    if (wait.notFound + wait.inProcess > 0) this.waits.set(submission, wait);
  }

  /** Counts one look-up of a document, and returns the state that hides its verdict, if any. */
  poll(submission: Submission, fault: TakeFault): PendingState | undefined {
    this.withhold(submission, fault);
    const wait = this.waits.get(submission);
    if (!wait) return undefined;
    if (wait.notFound-- > 0) return 'No encontrado';
    return wait.inProcess-- > 0 ? 'En Proceso' : undefined;
  }

  /** True while the next look-up of a document would still hide its verdict. */
  isWithheld(submission: Submission): boolean {
    const wait = this.waits.get(submission);
    return wait !== undefined && (wait.notFound > 0 || wait.inProcess > 0);
  }

  private take<Name extends keyof Effects>(
    name: Name,
    service: Service,
    rnc: string | undefined,
  ): Effects[Name] | undefined {
    const isSpared = (service === 'seed' || service === 'token') && !SIGN_IN_EFFECTS.has(name);
    for (const { faults, strikes } of this.rules) {
      const count = strikes.get(name) ?? 0;
      const isInScope = (faults.services?.includes(service) ?? !isSpared) && (!faults.rnc || faults.rnc === rnc);
      if (faults[name] === undefined || !isInScope || count >= (faults.times ?? Infinity)) continue;
      strikes.set(name, count + 1);
      return faults[name];
    }
    return undefined;
  }
}
