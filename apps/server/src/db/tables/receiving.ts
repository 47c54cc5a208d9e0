import type {
  DgiiEnvironment,
  ExchangeKind,
  ExchangeStatus,
  InboxSummary,
  ReceivedEcf,
  ReceivedStanding,
  ReceptionFault,
  TestReception,
} from '@pos/core';
import type { ColumnType, Generated } from 'kysely';
import type { Entity, Owned, Versioned } from './columns';

export interface ReceivingTables {
  inbox: Entity & {
    position: Generated<number>;
    issuer_tax_id: string;
    encf: string;
    fingerprint: string;
    security_code: string;
    signer_name: string;
    xml: string;
    content: ColumnType<ReceivedEcf, string, never>;
    uploaded: boolean;
    received_at: Date;
    standing: Generated<ReceivedStanding>;
    decision: InboxSummary['decision'];
    refusal_reason: string | null;
    approval_xml: string | null;
    filed: Generated<boolean>;
    search_key: string;
  };
  supplier_items: Versioned & {
    supplier_id: string;
    item_key: string;
    product_id: string | null;
    pack_hundredths: number;
  };
  exchanges: Versioned & {
    id: Generated<string>;
    kind: ExchangeKind;
    document_id: string | null;
    inbox_id: string | null;
    encf: string;
    party_tax_id: string;
    status: Generated<ExchangeStatus>;
    due_at: Date;
    tried_at: Date | null;
    failures: Generated<number>;
    detail: string | null;
    fault: ReceptionFault | null;
    acknowledgement: string | null;
  };
  buyer_approvals: Versioned & {
    document_id: string;
    encf: string;
    fingerprint: string;
    approved: boolean;
    reason: string | null;
    signer_name: string;
    xml: string;
    received_at: Date;
  };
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
