import type { BoundedMap } from './bounded-map';
import type { FaultPlan } from './faults';
import type { Environment, Ledger } from './ledger';
import type { Schemas } from './xml/schemas';

/** Everything that one running simulator knows. */
export interface State {
  readonly now: () => Date;
  readonly schemas: Schemas | undefined;
  readonly trustUnknownOriginals: boolean;
  readonly ledger: Ledger;
  readonly seeds: BoundedMap<string, Environment>;
  readonly tokens: BoundedMap<string, { environment: Environment; expiresAt: Date }>;
  readonly closing: AbortSignal;
  faults: FaultPlan;
}
