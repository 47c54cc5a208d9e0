import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { readStored, tryToStore, useOwnerKey } from '@/data';
import { preferences } from '@/platform/preferences';
import { documentForm } from './form';
import { paymentForm } from './payment';

const MAX_KEPT = 20;

const unfinished = z.object({
  /** The one that it is saved under, so that an attempt which did land is found again. */
  id: z.string(),
  revision: z.int().optional(),
  sourceIds: z.array(z.string()),
  form: documentForm,
  /** Without its shift, which may have closed by then. */
  payment: paymentForm.omit({ shiftId: true }).partial(),
  total: z.int(),
  keptAt: z.string(),
});
export type Unfinished = z.output<typeof unfinished>;

const keyOf = (owner: string): string => `unfinished-documents/${owner}`;

/** What one person left in the editor on this device, the latest first. Read afresh, since tabs share it. */
export const unfinishedOf = (owner: string): Unfinished[] =>
  readStored(preferences, keyOf(owner), z.array(unfinished)) ?? [];

const without = (owner: string, id: string): Unfinished[] => unfinishedOf(owner).filter((work) => work.id !== id);

export function forgetUnfinished(owner: string, id: string): void {
  tryToStore(preferences, keyOf(owner), without(owner, id));
}

/** Keeps the work on the device while `isWorthKeeping`, until the function that it returns is called. */
export function useKeeping(work: Omit<Unfinished, 'keptAt'>, isWorthKeeping: boolean): () => void {
  const owner = useOwnerKey();
  const kept = useRef({ id: work.id, isOver: false });
  useEffect(() => {
    if (!isWorthKeeping || kept.current.isOver) return;
    const others = without(owner, kept.current.id);
    kept.current.id = work.id;
    tryToStore(
      preferences,
      keyOf(owner),
      [{ ...work, keptAt: new Date().toISOString() }, ...others].slice(0, MAX_KEPT),
    );
  }, [owner, work, isWorthKeeping]);
  return () => {
    kept.current.isOver = true;
    forgetUnfinished(owner, kept.current.id);
  };
}
