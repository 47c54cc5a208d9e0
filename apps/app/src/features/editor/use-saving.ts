import {
  type ComposedInput,
  commands,
  type Document,
  type InvoiceInput,
  isEditable,
  type Refusal,
  Refused,
} from '@pos/core';
import { Unreachable } from '@pos/sync';
import { useState } from 'react';
import { useCall, useTask } from '@/data';
import { newId } from '@/platform/ids';
import { type Bill, inFormOrder, type Terms } from './bill';
import { fetchDocument } from './opening';

export interface Attempt extends Pick<ComposedInput, 'type' | 'draft'>, Pick<Bill, 'lines'> {
  terms: Terms;
  /** Given to issue an invoice. */
  payment?: Pick<InvoiceInput, 'payments' | 'shiftId' | 'dueOn' | 'roundChange' | 'paper'>;
}

export interface Conflict {
  attempt: Attempt;
  /** Missing if it was deleted. */
  saved: Document | undefined;
  isReplaceable: boolean;
}

interface Target {
  /** The same through every attempt, so that a lost reply cannot make a second document. */
  id: string;
  revision?: number | undefined;
}

export interface Saving extends Target {
  save(attempt: Attempt): void;
  isSaving: boolean;
  error: string | null;
  /** An attempt got no reply, so the document may exist. */
  isUnanswered: boolean;
  conflict: Conflict | null;
  /** Saves over the version that the person was shown, or else as a new draft. */
  settle(conflict: Conflict): void;
  dismissConflict(): void;
}

const CONFLICTS = ['document_changed', 'document_locked', 'id_reused', 'not_found'];

export function useSaving(
  from: Target | undefined,
  onSaved: (document: Document) => void,
  onRefused: (refusal: Refusal) => void,
): Saving {
  const [call, task] = [useCall(), useTask()];
  const [target, setTarget] = useState(() => ({ id: from?.id ?? newId(), revision: from?.revision }));
  const [isUnanswered, setIsUnanswered] = useState(false);
  const [conflict, setConflict] = useState<Conflict | null>(null);

  async function send(attempt: Attempt, to: typeof target): Promise<void> {
    const { terms, type, draft, payment } = attempt;
    setTarget(to);
    try {
      onSaved(
        await (payment
          ? call(commands.issueInvoice, { ...terms, ...payment, ...to })
          : call(commands.saveDocument, { ...terms, type, draft, ...to })),
      );
    } catch (error) {
      if (error instanceof Unreachable) setIsUnanswered(true);
      if (!(error instanceof Refused)) throw error;
      const { code } = error.problem;
      if (!CONFLICTS.includes(code)) {
        setConflict(null);
        onRefused(error.problem);
        throw new Refused(inFormOrder(error.problem, attempt.lines));
      }
      const saved = await fetchDocument(call, to.id);
      setConflict({ attempt, saved, isReplaceable: Boolean(saved && isEditable(saved)) && code !== 'document_locked' });
    }
  }

  return {
    ...target,
    save: (attempt) => void task.run(() => send(attempt, target)),
    isSaving: task.isRunning,
    error: task.error,
    isUnanswered,
    conflict,
    settle({ attempt, saved, isReplaceable }) {
      const { payment: _payment, ...unpaid } = attempt;
      // A second press after a lost reply must not make a third document.
      const apart = { id: saved?.id === target.id || target.revision ? newId() : target.id, revision: undefined };
      void task.run(() =>
        saved && isReplaceable
          ? send(attempt, { id: saved.id, revision: saved.revision })
          : send({ ...unpaid, draft: true }, apart),
      );
    },
    dismissConflict: () => setConflict(null),
  };
}
