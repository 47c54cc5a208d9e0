import { type CommandEnvelope, MAX_BODY_BYTES, MAX_PUSH_COMMANDS } from '@pos/core';

const FRAME_BYTES = '{"commands":[]}'.length;

/** In UTF-8, or slightly more: no UTF-16 unit takes over three bytes. */
const byteBound = (text: string): number => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

/** Splits commands, in order, into pushes that the server accepts. One that is too large by itself goes alone. */
export function toBatches(envelopes: readonly CommandEnvelope[]): CommandEnvelope[][] {
  const batches: CommandEnvelope[][] = [];
  let bytes = 0;
  for (const envelope of envelopes) {
    const size = byteBound(JSON.stringify(envelope)) + 1;
    const open = batches[batches.length - 1];
    if (open && open.length < MAX_PUSH_COMMANDS && bytes + size <= MAX_BODY_BYTES) {
      open.push(envelope);
      bytes += size;
    } else {
      batches.push([envelope]);
      bytes = FRAME_BYTES + size;
    }
  }
  return batches;
}
