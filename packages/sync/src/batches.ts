import { type CommandEnvelope, MAX_BODY_BYTES, MAX_PUSH_COMMANDS, prerequisitesOf } from '@pos/core';

const FRAME_BYTES = '{"commands":[]}'.length;

/** In UTF-8, or slightly more: no UTF-16 unit takes over three bytes. */
const byteBound = (text: string): number => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

const sizeOf = (envelopes: CommandEnvelope[]): number =>
  envelopes.reduce((sum, envelope) => sum + byteBound(JSON.stringify(envelope)) + 1, 0);

/**
 * Splits commands, in order, into pushes that the server accepts. One that is too large by itself goes alone.
 * A push repeats its commands' prerequisites, since the server cannot know that one failed in an earlier push.
 */
export function toBatches(envelopes: readonly CommandEnvelope[]): CommandEnvelope[][] {
  const batches: CommandEnvelope[][] = [];
  const earlier = new Map<string, CommandEnvelope>();
  let bytes = 0;
  for (const envelope of envelopes) {
    const group = [...prerequisitesOf(envelope).flatMap((id) => earlier.get(id) ?? []), envelope];
    earlier.set(envelope.id, envelope);
    const open = batches[batches.length - 1];
    const missing = group.filter((member) => !open?.includes(member));
    const size = sizeOf(missing);
    if (open && open.length + missing.length <= MAX_PUSH_COMMANDS && bytes + size <= MAX_BODY_BYTES) {
      open.push(...missing);
      bytes += size;
    } else {
      batches.push(group);
      bytes = FRAME_BYTES + sizeOf(group);
    }
  }
  return batches;
}
