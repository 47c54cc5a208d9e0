import { addDays, dayOf } from '@pos/core';
import { type Entry, entry } from './entry';
import { parseJson } from './json';
import { type Keys, type Owner, QUEUES } from './keys';
import type { Store, StoreRecords } from './ports';

const KEPT_DAYS = 30;

/** Moves a command out of the queue. The dated marker lets it expire without the history being read. */
export const retire = (keys: Keys, retired: Entry, serverNow: number): StoreRecords => ({
  [keys.queue + retired.id]: null,
  [keys.history + retired.id]: JSON.stringify(retired),
  [`${keys.expiry}${dayOf(serverNow)}/${retired.id}`]: '',
});

export async function findRetired(store: Store, keys: Keys, id: string): Promise<Entry | undefined> {
  const key = keys.history + id;
  return parseJson(entry, (await store.read([key])).get(key));
}

export async function dropExpired(store: Store, keys: Keys, serverNow: number): Promise<void> {
  const oldestKept = addDays(dayOf(serverNow), -KEPT_DAYS);
  const removals: Record<string, null> = {};
  for (const marker of (await store.read([keys.expiry])).keys()) {
    const [day = '', id] = marker.slice(keys.expiry.length).split('/');
    if (day >= oldestKept) continue;
    removals[marker] = null;
    removals[keys.history + id] = null;
  }
  if (Object.keys(removals).length > 0) await store.write(removals);
}

export interface WaitingQueue extends Owner {
  count: number;
  /** Known if one of the commands is a sale or opens a shift. */
  authorName: string | undefined;
}

const authorNameOf = ({ effect }: Entry): string | undefined =>
  effect?.type === 'shiftOpened'
    ? effect.shift.cashierName
    : effect?.type === 'sale'
      ? effect.document.sellerName
      : undefined;

/** Who has commands waiting on this device, whoever is signed in. */
export async function unsentOnDevice(store: Store): Promise<WaitingQueue[]> {
  const queues = new Map<string, WaitingQueue>();
  for (const [key, text] of await store.read([QUEUES])) {
    const queued = parseJson(entry, text);
    if (queued && queued.state !== 'unsent') continue;
    const [, businessId = '', userId = ''] = key.split('/');
    const { count = 0, authorName = queued && authorNameOf(queued) } = queues.get(businessId + userId) ?? {};
    queues.set(businessId + userId, { businessId, userId, count: count + 1, authorName });
  }
  return [...queues.values()];
}
