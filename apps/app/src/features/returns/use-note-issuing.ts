import { queries, Refused } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useQuery } from '@/data';
import { newId } from '@/platform/ids';
import { useLeaveGuard } from '@/ui';

interface NoteIssuing {
  /** One through every attempt, so that a lost reply cannot refund or charge twice. */
  id: string;
  isUnanswered: boolean;
  isIssued: boolean;
  send(issue: () => Promise<unknown>): Promise<void>;
}

/** Opens the note once it exists. Its id goes into the address before it is sent, so that it outlives a reload. */
export function useNoteIssuing(isDirty: boolean): NoteIssuing {
  const { note } = useLocalSearchParams<{ note?: string }>();
  const [id] = useState(() => note ?? newId());
  const [progress, setProgress] = useState<'unsent' | 'unanswered' | 'issued'>(note ? 'unanswered' : 'unsent');
  const isUnanswered = progress === 'unanswered';
  const landed = useQuery(queries.getDocument, isUnanswered ? { id } : null).data;
  const isIssued = progress === 'issued' || landed !== undefined;
  const { allowLeaving } = useLeaveGuard(isDirty);
  // biome-ignore lint/correctness/useExhaustiveDependencies: it leaves once
  useEffect(() => {
    if (!isIssued) return;
    allowLeaving();
    router.replace(`/documents/${id}?issued=1`);
  }, [isIssued, id]);

  async function send(issue: () => Promise<unknown>): Promise<void> {
    router.setParams({ note: id });
    try {
      await issue();
    } catch (error) {
      if (error instanceof Unreachable) setProgress('unanswered');
      // An earlier attempt landed, with other figures: that is the note to show.
      if (!(error instanceof Refused && error.problem.code === 'id_reused')) throw error;
    }
    setProgress('issued');
  }
  return { id, isUnanswered, isIssued, send };
}
