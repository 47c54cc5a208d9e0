import type { LRUCache } from 'lru-cache';
import type { FaultPlan } from './faults';
import type { Environment, Ledger } from './ledger';
import type { ReceivedApproval } from './services/approval';
import type { DirectoryEntry } from './services/directory';
import type { Schemas } from './xml/schemas';

/** Everything that one running simulator knows. */
export interface State {
  readonly now: () => Date;
  readonly schemas: Schemas | undefined;
  readonly trustUnknownOriginals: boolean;
  readonly ledger: Ledger;
  readonly approvals: LRUCache<string, ReceivedApproval>;
  readonly directory: Map<string, DirectoryEntry>;
  readonly seeds: LRUCache<string, Environment>;
  readonly tokens: LRUCache<string, { environment: Environment; expiresAt: Date }>;
  readonly closing: AbortSignal;
  faults: FaultPlan;
}
