import { type CommandEnvelope, commands, MAX_IDS_ASKED, MAX_PROOFS_ASKED, queries, type Sequence } from '@pos/core';
import { z } from 'zod';
import { toBatches } from './batches';
import { type Entry, entry, envelopeOf, inOrder } from './entry';
import { retire } from './history';
import { parseJson } from './json';
import { EXPIRIES, type Keys, keysOf, type Owner, QUEUES } from './keys';
import type { Link } from './link';
import type { Store } from './ports';
import { pushBatch } from './send';

/** A replay that the server failed on is repeated after this long. Also the longest that a request may be on its way. */
const PATIENCE_MS = 5 * 60_000;

const marker = z.object({ restoreId: z.string(), isUnfinished: z.boolean() });

const chunks = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** A device's own order follows its clock, which may have been set back between a shift's opening and its sales. */
const inServerOrder = (a: Entry, b: Entry): number =>
  (a.proof?.version ?? Number.MAX_SAFE_INTEGER) - (b.proof?.version ?? Number.MAX_SAFE_INTEGER) || inOrder(a, b);

/** Anyone may hand over what the server sealed. The rest goes out only under its author's session. */
function envelopesOf(kept: Entry, isOwn: boolean): CommandEnvelope[] {
  const envelope = envelopeOf(kept);
  const parked = isOwn && kept.state !== 'unsent' && kept.problem && kept.completedOfflineAt ? [envelope] : [];
  if (kept.proof) return [{ ...envelope, proof: kept.proof.sealed }, ...parked];
  // The server parks what it cannot check, since its e-CF may be at DGII already.
  return isOwn && kept.result !== undefined ? [{ ...envelope, proof: '' }] : parked;
}

/** Gives a restored server back what it had acknowledged to this device, whoever was signed in then. */
export class Replayer {
  /** The last restore that this person has answered here. */
  restoreId: string | null = null;
  /** When to offer again a command that the server failed on, which does not hold up the queue. */
  private retryAt = Number.POSITIVE_INFINITY;
  private running: Promise<void> = Promise.resolve();
  private readonly keys: Keys;

  constructor(
    private readonly store: Store,
    private readonly link: Link,
    private readonly owner: Owner,
    private readonly cachedRanges: () => readonly Sequence[],
  ) {
    this.keys = keysOf(owner);
  }

  async load(): Promise<void> {
    const { replayed } = this.keys;
    const stored = parseJson(marker, (await this.store.read([replayed])).get(replayed));
    this.restoreId = stored?.restoreId ?? null;
    if (stored?.isUnfinished) this.retryAt = 0;
  }

  isBehind(restoreId: string | undefined): restoreId is string {
    return restoreId !== undefined && (restoreId !== this.restoreId || this.link.serverNow() >= this.retryAt);
  }

  /** Safe to repeat, and to cut short. It must end before a pull empties the cache, whose ranges it reports. */
  replay(restoreId: string): Promise<void> {
    this.running = this.running
      .catch(() => {})
      .then(async () => {
        if (!this.isBehind(restoreId)) return;
        let isUnfinished = false;
        for (const batch of toBatches(await this.lostCommands())) {
          const answers = await pushBatch(this.link, { commands: batch, restoreId });
          isUnfinished ||= answers.some(([, { outcome }]) => outcome === 'failed');
        }
        await this.link.call(commands.reportReplay, { ranges: [...this.cachedRanges()] });
        await this.store.write({ [this.keys.replayed]: JSON.stringify({ restoreId, isUnfinished }) });
        this.restoreId = restoreId;
        this.retryAt = isUnfinished ? this.link.serverNow() + PATIENCE_MS : Number.POSITIVE_INFINITY;
      });
    return this.running;
  }

  /** Asks by id first, so that a month of sales is neither read nor sent. */
  private async lostCommands(): Promise<CommandEnvelope[]> {
    const { businessId, userId } = this.owner;
    const authors = new Map<string, string>();
    for (const key of (await this.store.read([`${QUEUES}${businessId}/`, `${EXPIRIES}${businessId}/`])).keys()) {
      const parts = key.split('/');
      authors.set(parts[parts.length - 1] as string, parts[2] as string);
    }
    const lost: Entry[] = [];
    for (const asked of chunks([...authors.keys()], MAX_IDS_ASKED)) {
      const { ids } = await this.link.call(queries.findLostCommands, { ids: asked });
      const places = ids.flatMap((id) => {
        const { queue, history } = keysOf({ businessId, userId: authors.get(id) ?? userId });
        return [queue + id, history + id];
      });
      for (const some of chunks(places, MAX_PROOFS_ASKED)) {
        for (const text of (await this.store.read(some)).values()) lost.push(...[parseJson(entry, text) ?? []].flat());
      }
    }
    return lost.sort(inServerOrder).flatMap((kept) => envelopesOf(kept, authors.get(kept.id) === userId));
  }

  /** Keeps a command that a crash left undecided, in case it landed. */
  async keepAbandoned(abandoned: Entry): Promise<void> {
    const { [this.keys.queue + abandoned.id]: _, ...kept } = retire(this.keys, abandoned, this.link.serverNow());
    await this.store.write(kept);
  }

  /** Fetches the proofs that no push brought: of an abandoned command, or a sale that was numbered only later. */
  async completeProofs(now: number): Promise<void> {
    const { store, keys } = this;
    const waiting = [...(await store.read([keys.unproven])).keys()].map((key) => key.slice(keys.unproven.length));
    for (const ids of chunks(waiting, MAX_PROOFS_ASKED)) {
      const { proofs } = await this.link.call(queries.getProofs, { ids });
      const stored = await store.read(ids.map((id) => keys.history + id));
      const changes: Record<string, string | null> = {};
      for (const id of ids) {
        const [kept, proof] = [parseJson(entry, stored.get(keys.history + id)), proofs[id]];
        if (kept && proof && proof.sealed !== kept.proof?.sealed) {
          changes[keys.history + id] = JSON.stringify({ ...kept, proof });
        }
        const mayChange = proof
          ? proof.awaitsNumber
          : kept?.state === 'deciding' && Math.abs(now - kept.savedAt) < PATIENCE_MS;
        if (!kept || !mayChange) changes[keys.unproven + id] = null;
      }
      if (Object.keys(changes).length > 0) await store.write(changes);
    }
  }
}
