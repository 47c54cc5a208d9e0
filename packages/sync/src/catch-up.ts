import { type Pull, queries } from '@pos/core';
import { type Cache, isIncomplete } from './cache';
import { type Counter, DECISION_MS } from './counter';
import type { Entry } from './entry';
import type { Clock } from './ports';
import type { Revise } from './replica';
import { type Channel, fetchLanded, sendQueue } from './send';

const PULL_TIMEOUT_MS = 60_000;
/** A command that has been deciding for this long belongs to no living tab. */
export const ABANDONED_MS = DECISION_MS + 2000;

const mayHaveLanded = ({ state, result }: Entry): boolean =>
  state === 'deciding' || state === 'unsent' || (state === 'interrupted' && !result);

/**
 * One round of syncing. A command whose reply was lost may or may not be in the pulled rows, so the rows are held
 * back until the server has said, after sending them, what became of every such command.
 */
export class CatchUp {
  /** Kept across failures, so that a long first pull resumes. A part of a pull is never shown. */
  private staged: { base: Cache; pages: Pull[] } | undefined;

  constructor(
    private readonly channel: Channel,
    private readonly counter: Counter,
    private readonly clock: Clock,
  ) {}

  /** False if the round has to be repeated, because of another tab or a damaged cache. */
  async run(): Promise<boolean> {
    const { link, replica } = this.channel;
    await replica.refresh();
    await this.markAbandoned();
    if (replica.queue.some(({ state, problem }) => state === 'unsent' && !problem)) await sendQueue(this.channel);

    // These are in the pull whatever its version, which after a restore may be lower than theirs.
    const acknowledged = new Set(replica.queue.filter(({ state }) => state === 'done').map(({ id }) => id));
    const { base, pages, version } = await this.fetchPages();
    if (!(await this.settleDoubts())) return false;
    await this.channel.replayer.completeProofs(this.clock.now());

    const reflects = (entry: Entry): boolean =>
      entry.state === 'done'
        ? acknowledged.has(entry.id) || (entry.version ?? 0) <= version
        : entry.state === 'conflict' && !entry.completedOfflineAt;
    const applied = await replica.applyPull(base, pages, reflects, link.serverNow());
    this.staged = undefined;
    return applied;
  }

  /** A sale is the cashier's to settle. Of any other command the next pull tells whether it landed. */
  async markAbandoned(): Promise<void> {
    const { replica, replayer } = this.channel;
    const abandon: Revise = (entry) => {
      if (entry?.state !== 'deciding' || this.counter.attempts.has(entry.id)) return entry;
      if (Math.abs(this.clock.now() - entry.savedAt) < ABANDONED_MS) return entry;
      return entry.name === 'issueInvoice' ? { ...entry, state: 'interrupted' } : undefined;
    };
    for (const entry of replica.queue) if (!abandon(entry)) await replayer.keepAbandoned(entry);
    await replica.revise(replica.queue.map(({ id }) => [id, abandon]));
  }

  private async fetchPages(): Promise<{ base: Cache; pages: Pull[]; version: number }> {
    const { link, replica, replayer } = this.channel;
    if (this.staged?.base !== replica.cache) this.staged = { base: replica.cache, pages: [] };
    const { base, pages } = this.staged;
    for (let hasReplayed = false; ; ) {
      const cursor = pages[pages.length - 1] ?? (isIncomplete(base) ? undefined : base.head);
      const askedAt = this.clock.now();
      const isEmpty = replica.unreadableCount === 0 && !replica.queue.some(mayHaveLanded);
      const asked = { scope: cursor?.scope, since: cursor?.version, queue: isEmpty ? ('empty' as const) : undefined };
      const page = await link.call(queries.pull, asked, PULL_TIMEOUT_MS);
      this.noteContact(page, askedAt);
      if (replayer.isBehind(page.restoreId) && !hasReplayed) {
        await replayer.replay(page.restoreId);
        hasReplayed = true;
        continue;
      }
      pages.push(page);
      if (!page.more) return { base, pages, version: page.version };
    }
  }

  /** The server read its clock between the request and the reply; an offset that agrees with that is left alone. */
  private noteContact({ serverTime }: Pull, askedAt: number): void {
    const { link } = this.channel;
    const now = this.clock.now();
    const [least, most] = [Date.parse(serverTime) - now, Date.parse(serverTime) - askedAt];
    const known = link.status.clockOffsetMs;
    link.report({
      lastContactAt: now,
      clockOffsetMs: known < least || known > most ? Math.round((least + most) / 2) : known,
    });
  }

  private async settleDoubts(): Promise<boolean> {
    const { link, replica } = this.channel;
    await replica.refresh();
    const doubted = replica.queue.filter(mayHaveLanded).map(({ id }) => id);
    await Promise.allSettled(this.counter.attempts.values());
    const settled = new Set((await sendQueue(this.channel)).keys());
    for (const { id, name, state, result } of replica.queue) {
      if (name !== 'issueInvoice' || result || (state !== 'interrupted' && state !== 'conflict')) continue;
      const landed = await fetchLanded(link, id);
      if (landed) await replica.revise([[id, (now) => (now?.state === state ? { ...now, ...landed } : now)]]);
      else settled.add(id);
    }
    return doubted.every((id) => {
      const entry = replica.queued(id);
      return !entry || !mayHaveLanded(entry) || settled.has(id);
    });
  }
}
