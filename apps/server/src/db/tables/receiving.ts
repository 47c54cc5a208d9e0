import type { DgiiEnvironment, ReceptionFault, TestReception } from '@pos/core';
import type { Generated } from 'kysely';
import type { Owned } from './columns';

export interface ReceivingTables {
  test_receptions: Owned & {
    id: Generated<number>;
    environment: DgiiEnvironment;
    kind: TestReception['kind'];
    issuer_tax_id: string | null;
    encf: string | null;
    fingerprint: string | null;
    fault: ReceptionFault | null;
    received_at: Date;
  };
}
