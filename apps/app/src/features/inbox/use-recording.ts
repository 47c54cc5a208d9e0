import {
  type CountedMethod,
  commands,
  type InboxItem,
  inboxRecordInput,
  type LineMatch,
  normalizeTypedNumber,
} from '@pos/core';
import { type ApiForm, useApiForm, useCall } from '@/data';

export interface RecordingValues extends Omit<InboxItem['proposal'], 'matches'> {
  matches: LineMatch[];
  warehouseId: string;
  method: CountedMethod | 'owed';
  shiftId: string | null;
}

/** Filled in with the server's proposal, so that an e-CF that needs no change is recorded in one tap. */
export function useRecording({ id, ecf, proposal }: InboxItem): ApiForm<RecordingValues> {
  const call = useCall();
  // Cash comes out of a drawer, which is for a person to say.
  const method = ecf.paidBy && ecf.paidBy !== 'cash' ? ecf.paidBy : 'owed';
  return useApiForm<RecordingValues, typeof inboxRecordInput>({
    schema: inboxRecordInput,
    defaultValues: { ...proposal, warehouseId: '', method, shiftId: null },
    toInput: ({ method: chosen, shiftId, matches, ...values }) => ({
      ...values,
      id,
      matches: matches.map(({ productId, packSize }) => ({
        productId,
        packSize: productId ? normalizeTypedNumber(packSize) : '1',
      })),
      payment: chosen === 'owed' ? null : { method: chosen, shiftId: chosen === 'cash' ? shiftId : null },
    }),
    submit: (input) => call(commands.recordReceived, input),
  });
}
