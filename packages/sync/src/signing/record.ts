import { type BlockReport, certificate, leaseTerms, MAX_REPORTED_BLOCKS, numberBlock, TILL_ECF_TYPES } from '@pos/core';
import { z } from 'zod';
import { parseJson } from '../json';
import type { Store } from '../ports';

const heldBlock = numberBlock.extend({
  /** It is never used again. */
  givenUp: z.boolean(),
  /** When it last changed, by the server's clock. */
  touchedAt: z.number(),
});
export type HeldBlock = z.output<typeof heldBlock>;

/** What makes this installation a signing register of one business, whoever is signed in. */
const signingRecord = leaseTerms.pick({ history: true, hosts: true }).extend({
  format: z.literal(1),
  id: z.string(),
  registerId: z.string(),
  /** `retiring`: it has stopped signing, and the server may or may not have heard. */
  state: z.enum([...leaseTerms.shape.state.options, 'retiring']),
  keyId: z.string(),
  /** DER, in Base64. */
  certificateDer: z.string(),
  certificate,
  /** Oldest first. Finished ones stay for a while, to be reported after a restore. */
  blocks: z.array(heldBlock),
  /** Stored before asking, so that a block whose reply was lost is told from one that another copy received. */
  asked: z.array(z.object({ id: z.string(), ecfType: z.enum(TILL_ECF_TYPES) })),
});
export type SigningRecord = z.output<typeof signingRecord>;

export const hasEnded = ({ state }: SigningRecord): boolean => state !== 'active' && state !== 'retiring';

export const liveBlocks = ({ blocks }: SigningRecord): HeldBlock[] =>
  blocks.filter(({ givenUp, next, end }) => !givenUp && next <= end);

/** As many as one request takes. The oldest of those that were used up are left out. */
export function reportsOf(blocks: readonly HeldBlock[]): BlockReport[] {
  const excess = Math.max(0, blocks.length - MAX_REPORTED_BLOCKS);
  const leftOut = new Set(blocks.filter(({ next, end }) => next > end).slice(0, excess));
  return blocks
    .filter((block) => !leftOut.has(block))
    .slice(-MAX_REPORTED_BLOCKS)
    .map(({ id, lease, next, givenUp }) => ({ id, lease, next, givenUp }));
}

export const parseRecord = (text: string | undefined): SigningRecord | undefined => parseJson(signingRecord, text);

/** The record in the store, and the last seen of it. Every write names the text that it replaces. */
export class RecordFile {
  readonly key: string;
  seen: SigningRecord | undefined;
  private seenText: string | undefined;

  constructor(
    private readonly store: Store,
    businessId: string,
    private readonly onChange: (origin: 'here' | 'store') => void,
  ) {
    this.key = `signing/${businessId}/`;
  }

  async read(): Promise<SigningRecord | undefined> {
    this.note((await this.store.read([this.key])).get(this.key), 'store');
    return this.seen;
  }

  /** `change` runs again if another tab wrote first. */
  async update(
    change: (record: SigningRecord | undefined) => SigningRecord | undefined,
  ): Promise<SigningRecord | undefined> {
    for (;;) {
      const before = (await this.store.read([this.key])).get(this.key);
      const record = parseRecord(before);
      const next = change(record);
      const isSame = !next || JSON.stringify(next) === JSON.stringify(record);
      const text = isSame ? before : JSON.stringify(next);
      if (!isSame && !(await this.store.write({ [this.key]: text ?? null }, { [this.key]: before ?? null }))) continue;
      this.note(text, isSame ? 'store' : 'here');
      return this.seen;
    }
  }

  note(text: string | undefined, origin: 'here' | 'store'): void {
    if (text === this.seenText) return;
    this.seenText = text;
    this.seen = parseRecord(text);
    this.onChange(origin);
  }
}
