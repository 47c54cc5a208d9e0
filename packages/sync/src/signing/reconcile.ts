import type { LeaseTerms, NumberBlock } from '@pos/core';
import { type HeldBlock, hasEnded, liveBlocks, type SigningRecord } from './record';

const KEPT_MS = 30 * 86_400_000;

const giveUp = (block: HeldBlock, now: number): HeldBlock =>
  block.givenUp || block.next > block.end ? block : { ...block, givenUp: true, touchedAt: now };

export const ended = (record: SigningRecord, state: SigningRecord['state'], now: number): SigningRecord => ({
  ...record,
  state,
  blocks: record.blocks.map((block) => giveUp(block, now)),
  asked: [],
});

/**
 * The record in the light of the server's terms. `earlier` was read before they were asked for and `record` after they
 * came, so whatever they know beyond `record` was done by another copy of it: the one that it was restored from.
 */
export function reconcile(
  record: SigningRecord,
  earlier: SigningRecord,
  terms: LeaseTerms,
  now: number,
): SigningRecord {
  const isIn = (blocks: readonly { id: string }[], { id }: { id: string }): boolean =>
    blocks.some((other) => other.id === id);
  const isKept = (block: HeldBlock): boolean =>
    isIn(terms.blocks, block) || isIn(liveBlocks(record), block) || now - block.touchedAt < KEPT_MS;
  const kept = record.blocks.filter(isKept).map((block) => {
    const theirs = terms.blocks.find(({ id }) => id === block.id);
    return theirs ? { ...block, expiresOn: theirs.expiresOn } : block;
  });
  const current = { ...record, hosts: terms.hosts, blocks: kept };
  if (hasEnded(record)) return current;
  if (terms.state !== 'active') return ended(current, terms.state, now);

  const isAhead = (block: NumberBlock): boolean => {
    const held = kept.find(({ id }) => id === block.id);
    return held ? !held.givenUp && held.next < block.next : block.next > block.start || !isIn(record.asked, block);
  };
  const isGone = (block: HeldBlock): boolean => isIn(earlier.blocks, block) && !isIn(terms.blocks, block);
  const isBehind = terms.blocks.some(isAhead) || liveBlocks(record).some(isGone);
  const received = terms.blocks.flatMap((block) =>
    isIn(kept, block) ? [] : { ...block, givenUp: false, touchedAt: now },
  );
  const blocks = [...kept, ...received];
  return {
    ...current,
    blocks: isBehind ? blocks.map((block) => giveUp(block, now)) : blocks,
    asked: record.asked.filter((ask) => !isIn(received, ask)),
  };
}
