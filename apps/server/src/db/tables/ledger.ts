import type { Day, EntryKind, PartyKind } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, Versioned } from './columns';

export interface LedgerTables {
  account_entries: Entity & {
    position: Generated<number>;
    party_id: string | null;
    party_kind: PartyKind;
    kind: EntryKind;
    label: string;
    day: Day;
    due_on: Day | null;
    amount_cents: number;
    /** What no settlement has matched yet, with the sign of the amount. */
    open_cents: number;
  };
  settlements: Versioned & { id: Generated<number>; charge_id: string; credit_id: string; cents: number; day: Day };
}
