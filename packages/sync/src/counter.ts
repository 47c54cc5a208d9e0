import { type CommandName, commands, type Problem, type PushResult, Refused, withoutSecrets } from '@pos/core';
import { toRefused, Unreachable } from './api';
import { type Effect, ENTRY_FORMAT, type Entry, isUndecided, sameContent } from './entry';
import { accessAfter } from './link';
import { type Clock, StoreFailed, within } from './ports';
import type { Revise } from './replica';
import { answered, type Channel, fetchLanded, sendQueue } from './send';

/** How long a cashier waits for the server before the device completes the command itself. */
export const DECISION_MS = 3000;

/** Refusals that an earlier command, still unsent, can be the cause of. */
const OUT_OF_ORDER: readonly Problem['code'][] = [
  'shift_required',
  'shift_already_open',
  'register_in_use',
  'unknown_customer',
  'not_found',
];

export interface Draft {
  input: Record<string, unknown>;
  effect: Effect;
  /** By the server's clock, as far as the device knows it. */
  at: Date;
  /** A check that only the server's absence calls for. Throws `Refused`. */
  checkOffline?: () => Promise<void>;
}

/** The customer may have paid for an undecided sale, so no other content takes its place. */
const isOtherSale = (stored: Entry, next: Entry): boolean =>
  stored.name === 'issueInvoice' && isUndecided(stored) && !sameContent(stored, next);

/** The one path of a till's command: save it, push it, wait a moment, and otherwise complete it here. */
export class Counter {
  /** The commands that a cashier is waiting for in this tab. */
  readonly attempts = new Map<string, Promise<Entry>>();

  constructor(
    private readonly channel: Channel,
    private readonly clock: Clock,
    private readonly onDecided: () => void,
  ) {}

  /** Resolves to the command as decided. Throws `Refused`, or `StoreFailed`. */
  submit(id: string, name: CommandName, draft: () => Draft): Promise<Entry> {
    const attempt =
      this.attempts.get(id) ??
      this.decide(id, name, draft).finally(() => {
        this.attempts.delete(id);
        this.onDecided();
      });
    this.attempts.set(id, attempt);
    return attempt;
  }

  private async decide(id: string, name: CommandName, makeDraft: () => Draft): Promise<Entry> {
    const { link, replica } = this.channel;
    await replica.refresh();
    const earlier = await replica.find(id);
    if (earlier && !isUndecided(earlier)) return earlier;
    if (earlier?.result) return this.record({ ...earlier, state: 'done' });
    if (link.status.access === 'needs_sign_in') throw new Refused({ code: 'unauthenticated' });
    if (link.status.access === 'ended') throw new Refused({ code: 'forbidden', permission: 'member' });

    const draft = makeDraft();
    const savedAt = this.clock.now();
    const entry: Entry = {
      format: ENTRY_FORMAT,
      id,
      name,
      input: withoutSecrets(commands[name], draft.input),
      position: Math.max(savedAt, (replica.queue[replica.queue.length - 1]?.position ?? 0) + 1),
      savedAt,
      state: 'deciding',
      effect: draft.effect,
    };
    const withdraw: Revise = (now) => (now && isUndecided(now) && !isOtherSale(now, entry) ? undefined : now);
    try {
      const decided = link.status.online ? await this.askServer(entry, draft) : undefined;
      if (decided) return decided;
      await draft.checkOffline?.();
    } catch (error) {
      if (error instanceof Refused) await replica.revise([[id, withdraw]]);
      throw error;
    }
    return this.record({ ...entry, state: 'unsent', completedOfflineAt: draft.at.toISOString() });
  }

  /** Undefined if the server gave no verdict in time. A later one is ignored: the push is repeated, marked. */
  private async askServer(entry: Entry, draft: Draft): Promise<Entry | undefined> {
    const saved = await this.record(entry);
    if (saved !== entry) return saved;
    const verdict = await within(this.clock, DECISION_MS, this.verdictOn(entry, draft));
    if (verdict === undefined) this.channel.link.report({ online: false });
    if (!verdict) return undefined;
    // The server has it, so it is done even if the store fails now.
    return this.record(verdict).catch(() => verdict);
  }

  private async verdictOn(entry: Entry, { input }: Draft): Promise<Entry | null> {
    const { id, name } = entry;
    let answers: Map<string, PushResult>;
    try {
      answers = await sendQueue(this.channel, { id, name, input });
    } catch (error) {
      if (error instanceof Refused && accessAfter(error)) throw error;
      if (error instanceof Refused || error instanceof Unreachable || error instanceof StoreFailed) return null;
      throw error;
    }
    const answer = answers.get(id);
    if (!answer || answer.outcome === 'failed') return null;
    if (answer.outcome !== 'refused') return answered(entry, answer);
    const { problem } = answer;
    if (problem.code === 'id_reused' && name === 'issueInvoice') {
      const landed = await fetchLanded(this.channel.link, id).catch(() => undefined);
      return landed ? { ...answered(entry, answer), ...landed } : null;
    }
    const behindFailure = [...answers.values()].some(({ outcome }) => outcome === 'failed');
    if (behindFailure && OUT_OF_ORDER.includes(problem.code)) return null;
    throw toRefused(problem);
  }

  /** Stores the command's next state, unless another tab has already decided it. */
  private async record(next: Entry): Promise<Entry> {
    let stored = next;
    await this.channel.replica.revise([
      [
        next.id,
        (current) => {
          if (current && isOtherSale(current, next)) throw new Refused({ code: 'id_reused' });
          stored = !current || isUndecided(current) ? next : current;
          return stored;
        },
      ],
    ]);
    return stored;
  }
}
