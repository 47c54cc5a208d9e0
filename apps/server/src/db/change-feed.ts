import { EventEmitter } from 'node:events';
import { CHANGES_CHANNEL } from './business-lock';
import type { Engine } from './engine';

/** Tells of each committed write, by any server process. After a `gap` some may have been missed. */
export type ChangeFeed = EventEmitter<{ change: [businessId: string, version: number]; gap: []; mail: []; tests: [] }>;

/** The notifications that name no business. */
export const MAIL_QUEUED = 'mail';
export const TESTS_QUEUED = 'tests';

export async function openChangeFeed(engine: Engine): Promise<ChangeFeed> {
  const feed: ChangeFeed = new EventEmitter();
  const onNotify = (payload: string): void => {
    const [businessId = '', version] = payload.split(':');
    if (payload === MAIL_QUEUED || payload === TESTS_QUEUED) feed.emit(payload);
    else feed.emit('change', businessId, Number(version));
  };
  await engine.listen(CHANGES_CHANNEL, onNotify, () => feed.emit('gap'));
  return feed;
}
