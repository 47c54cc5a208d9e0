import type {
  Day,
  DgiiEnvironment,
  DgiiMessage,
  Document,
  DocumentStatus,
  DocumentType,
  FiscalStatus,
  Issuer,
  ItemKind,
  Modification,
  PaymentMethod,
  Tax,
  Unit,
} from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, JsonArray, Owned } from './columns';

export interface DocumentsTables {
  documents: Entity & {
    type: DocumentType;
    status: DocumentStatus;
    revision: number;
    number: number | null;
    position: Generated<number>;
    ecf_type: Document['ecfType'];
    issued_at: Date;
    day: Day;
    due_on: Day | null;
    issuer: Issuer;
    party_id: string | null;
    buyer_tax_id: string | null;
    buyer_foreign_id: string | null;
    reference: Document['reference'];
    ecf_issued_on: Day | null;
    paper_ncf: string | null;
    number_spent: Generated<boolean>;
    buyer_name: string | null;
    seller_id: Generated<string>;
    seller_name: string;
    shift_id: string | null;
    warehouse_id: string;
    prices_include_tax: boolean;
    subtotal_cents: number;
    tax_cents: number;
    tip_cents: number;
    total_cents: number;
    rounding_cents: number;
    public_token: string;
    balance_cents: number;
    environment: DgiiEnvironment;
    encf: string | null;
    fiscal_status: FiscalStatus;
    track_id: string | null;
    fiscal_messages: JsonArray<DgiiMessage>;
    contingency: boolean;
    undelivered: Generated<boolean>;
    note: string | null;
    sources: Document['sources'];
    modifies: Modification | null;
    voided: Document['voided'];
    search_key: string;
  };
  document_lines: Owned & {
    document_id: string;
    position: number;
    id: string;
    day: Day;
    product_id: string | null;
    description: string;
    kind: ItemKind;
    unit: Unit;
    qty_hundredths: number;
    unit_price_cents: number;
    discount_cents: number;
    tax: Tax;
    subtotal_cents: number;
    tax_cents: number;
    itbis_withheld_cents: number | null;
    isr_withheld_cents: number | null;
    source_document_id: string | null;
    source_line_id: string | null;
    taken_hundredths: Generated<number>;
    billed_hundredths: Generated<number>;
  };
  payments: Owned & {
    document_id: string;
    position: number;
    method: PaymentMethod;
    tendered_cents: number;
    change_cents: number;
    reference: string | null;
  };
}
