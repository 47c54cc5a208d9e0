import { ABANDONED_MS } from './catch-up';
import { chargedDocument, type Entry, entry, isUndecided } from './entry';
import { parseJson } from './json';
import { type Owner, QUEUES } from './keys';
import type { Store } from './ports';
import { type Channel, fetchLanded } from './send';
import { asInterrupted, type InterruptedSale } from './snapshot';

/** Only its author's app marks a sale as interrupted, and that may never run again. */
export async function interruptedOfOthers(store: Store, reader: Owner, now: number): Promise<InterruptedSale[]> {
  const stored = await store.read([`${QUEUES}${reader.businessId}/`]);
  return [...stored].flatMap(([key, text]) => {
    const [authorId, queued] = [key.split('/')[2], parseJson(entry, text)];
    if (authorId === reader.userId || !queued || !isUndecided(queued)) return [];
    if (queued.state === 'deciding' && Math.abs(now - queued.savedAt) < ABANDONED_MS) return [];
    return asInterrupted(queued).map((sale) => ({ ...sale, authorId }));
  });
}

function settle({ replica, authorId }: Channel, id: string, revise: (sale: Entry) => Entry | undefined): Promise<void> {
  const isInterrupted = (sale: Entry): boolean => (authorId ? isUndecided(sale) : sale.state === 'interrupted');
  return replica.revise([[id, (sale) => (sale && isInterrupted(sale) ? revise(sale) : sale)]]);
}

export function keepInterrupted(channel: Channel, id: string, now: Date): Promise<void> {
  return settle(channel, id, (sale) =>
    sale.result
      ? { ...sale, state: 'done' }
      : { ...sale, state: 'unsent', completedOfflineAt: chargedDocument(sale)?.issuedAt ?? now.toISOString() },
  );
}

export async function discardInterrupted(channel: Channel, id: string): Promise<'discarded' | 'landed'> {
  const landed = await fetchLanded(channel.link, id);
  await settle(channel, id, (sale) => landed && { ...sale, ...landed });
  return landed ? 'landed' : 'discarded';
}
