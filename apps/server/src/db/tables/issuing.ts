import type { Day, DgiiEnvironment, DgiiMessage, NumberSpan, VoidingStatus } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, JsonArray, Owned } from './columns';

export interface IssuingTables {
  fiscal_tallies: Owned & { month: Day; status: 'accepted' | 'conditional'; count: number };
  voidings: Entity & {
    position: Generated<number>;
    environment: DgiiEnvironment;
    spans: JsonArray<NumberSpan>;
    xml: string;
    signed_at: Date;
    author_name: string;
    repeats_id: string | null;
    status: Generated<VoidingStatus>;
    messages: JsonArray<DgiiMessage>;
    tries: Generated<number>;
    due_at: Date | null;
  };
}
