import { addDays, dayOf } from '@pos/core';
import { type Entry, entry } from './entry';
import { parseJson } from './json';
import { type Keys, type Owner, QUEUES } from './keys';
import type { Store, StoreRecords } from './ports';

const KEPT_DAYS = 30;
/** Enough for a busy shift, without reading a month of sales. */
const RECENT_COMMANDS = 500;

/** What a sale gives only once: its unmarked receipt, the opening of the cash drawer, and its numbering to the server. */
const CLAIMS = ['original', 'drawer', 'server'] as const;
export type Claim = (typeof CLAIMS)[number];
export const claimKey = (keys: Keys, id: string, claim: Claim): string => `${keys.claims}${id}/${claim}`;

/** Moves a command out of the queue. The dated marker lets it expire without the history being read. */
export const retire = (keys: Keys, retired: Entry, serverNow: number): StoreRecords => ({
  [keys.queue + retired.id]: null,
  [keys.history + retired.id]: JSON.stringify(retired),
  [`${keys.expiry}${dayOf(serverNow)}/${retired.id}`]: '',
  ...(retired.state !== 'parked' && (retired.proof?.awaitsNumber ?? true) && { [keys.unproven + retired.id]: '' }),
});

export async function findRetired(store: Store, keys: Keys, id: string): Promise<Entry | undefined> {
  const key = keys.history + id;
  return parseJson(entry, (await store.read([key])).get(key));
}

/** Newest day first. */
async function markers(store: Store, keys: Keys): Promise<{ key: string; day: string; id: string }[]> {
  return [...(await store.read([keys.expiry])).keys()]
    .sort()
    .reverse()
    .map((key) => {
      const [day = '', id = ''] = key.slice(keys.expiry.length).split('/');
      return { key, day, id };
    });
}

/** The latest days' commands. Days are whole, since a marker has no time. */
export async function recentlyRetired(store: Store, keys: Keys): Promise<Entry[]> {
  const all = await markers(store, keys);
  const firstDay = all[RECENT_COMMANDS - 1]?.day ?? '';
  const recent = all.filter(({ day }) => day >= firstDay).map(({ id }) => keys.history + id);
  const stored = await store.read(recent.length === all.length ? [keys.history] : recent);
  return [...stored.values()].flatMap((text) => parseJson(entry, text) ?? []);
}

export async function dropExpired(store: Store, keys: Keys, serverNow: number): Promise<void> {
  const oldestKept = addDays(dayOf(serverNow), -KEPT_DAYS);
  const removals: Record<string, null> = {};
  for (const { key, day, id } of await markers(store, keys)) {
    if (day >= oldestKept) continue;
    removals[key] = null;
    removals[keys.history + id] = null;
    for (const claim of CLAIMS) removals[claimKey(keys, id, claim)] = null;
  }
  if (Object.keys(removals).length > 0) await store.write(removals);
}

interface WaitingQueue extends Owner {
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
