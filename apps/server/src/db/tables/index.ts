import type {
  CountedMethod,
  Day,
  DgiiEnvironment,
  DgiiMessage,
  EcfType,
  FiscalStatus,
  Issuer,
  Paper,
  PartyKind,
  Problem,
  Role,
  SaleEcfType,
  ScaleDecimals,
  ShiftEventKind,
  ShiftTotals,
  ShopTax,
  TaxIdConfirmation,
} from '@pos/core';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { BackupsTables } from './backups';
import type { CertificationTables } from './certification';
import type { Entity, JsonArray, Owned, Versioned } from './columns';
import type { DocumentsTables } from './documents';
import type { FilingsTables } from './filings';
import type { IssuingTables } from './issuing';
import type { LedgerTables } from './ledger';
import type { PaymentsTables } from './payments';
import type { PurchasesTables } from './purchases';
import type { ReceivingTables } from './receiving';
import type { SpreadsheetsTables } from './spreadsheets';
import type { StockTables } from './stock';
import type { TaxpayersTables } from './taxpayers';
import type { TeamTables } from './team';

export type InstallationKind = 'live' | 'simulated' | 'demo';
export type DeviceKind = 'browser' | 'phone' | 'program';

export interface Tables
  extends IssuingTables,
    CertificationTables,
    ReceivingTables,
    FilingsTables,
    TeamTables,
    BackupsTables,
    DocumentsTables,
    LedgerTables,
    StockTables,
    PurchasesTables,
    PaymentsTables,
    SpreadsheetsTables,
    TaxpayersTables {
  installation: {
    kind: InstallationKind;
    history_id: Generated<string>;
    key_fingerprint: string;
    demo_ready: Generated<boolean>;
    proof_key: Generated<string>;
    restored_at: Date | null;
  };
  users: { id: string; email: string; name: string; password_hash: string | null; created_at: Date };
  devices: { user_id: string; id: string; name: string; kind: DeviceKind; enrolled_at: Date };
  sessions: {
    id: string;
    user_id: string;
    device_id: string;
    created_at: Date;
    expires_at: Date;
    barred_from: Generated<string[]>;
  };
  failed_attempts: { key: string; misses: number; forgotten_at: Date };
  businesses: {
    id: string;
    rnc: string;
    rnc_confirmed: boolean;
    rnc_confirmation: TaxIdConfirmation | null;
    legal_name: string;
    trade_name: string | null;
    address: string;
    phone: string | null;
    prices_include_tax: boolean;
    default_tax: ShopTax;
    allow_negative_stock: boolean;
    receipt_paper: Paper;
    round_change: boolean;
    legal_tip: boolean;
    cashier_returns: boolean;
    cashier_discount_cap: string | null;
    seller_discount_cap: string | null;
    scale_decimals: ScaleDecimals | null;
    logo_id: string | null;
    certificate_id: string | null;
    certificate_expires_at: Date | null;
    authorized_at: Date | null;
    numbering_held: Generated<boolean>;
    dgii_unreachable: Generated<boolean>;
    created_at: Date;
    version: Generated<number>;
  };
  business_counters: {
    business_id: string;
    version: Generated<number>;
    unused_series_at: Generated<number>;
    last_numbers: Generated<Record<string, number>>;
  };
  memberships: Versioned & {
    user_id: string;
    role: Role;
    status: 'invited' | 'active' | 'disabled';
    pin_hash: string | null;
    invited_name: string | null;
  };
  device_syncs: Owned & { user_id: Generated<string>; device_id: string; synced_at: Date };
  command_receipts: Entity & {
    author_id: Generated<string>;
    content_hash: string;
    result: ColumnType<unknown, string>;
  };
  parties: Entity & {
    kind: PartyKind;
    name: string;
    tax_id: string | null;
    tax_id_confirmed_by: string | null;
    tax_id_confirmation: TaxIdConfirmation | null;
    phone: string | null;
    email: string | null;
    foreign_id: string | null;
    ecf_type: SaleEcfType | null;
    bounced_email: string | null;
    search_key: string;
    credit_limit_cents: number | null;
    balance_cents: Generated<number>;
    active: boolean;
  };
  agreed_prices: Versioned & { party_id: string; product_id: string; price_cents: number | null };
  shifts: Entity & {
    register_id: string;
    cashier_id: Generated<string>;
    cashier_name: string;
    opened_at: Date;
    closed_at: Date | null;
    closed_by_name: string | null;
    opening_cash_cents: number;
    totals: ShiftTotals;
    counted: Record<CountedMethod, string> | null;
    note: string | null;
    overlapping: boolean;
  };
  shift_events: Entity & {
    shift_id: string;
    author_id: Generated<string>;
    kind: ShiftEventKind;
    method: Generated<CountedMethod>;
    amount_cents: number;
    description: string;
    happened_at: Date;
  };
  discount_approvals: Versioned & {
    sale_id: string;
    requester_id: Generated<string>;
    approver_id: string;
    discount_cents: number;
    approved_at: Date;
  };
  review_flags: Versioned & {
    id: Generated<string>;
    position: Generated<number>;
    author_name: string;
    resolved_at: Date | null;
    resolved_by_name: string | null;
    note: string | null;
    command_id: string;
    command_name: string;
    author_id: Generated<string>;
    problems: JsonArray<Problem>;
    parked: boolean;
    input: Record<string, unknown>;
    completed_at: Date;
    content_hash: string;
    flagged_at: Date;
  };
  certificates: Entity & {
    certificate: string;
    sealed_private_key: string;
    holder_name: string;
    holder_id: string | null;
    issuer_name: string;
    expires_at: Date;
    uploaded_by: Generated<string>;
    uploaded_at: Date;
  };
  sequences: Entity & {
    environment: DgiiEnvironment;
    ecf_type: EcfType;
    start_number: number;
    next_number: number;
    end_number: number;
    last_used: number | null;
    expires_on: Day | null;
  };
  ecfs: Versioned & {
    environment: DgiiEnvironment;
    encf: string;
    document_id: string;
    xml: string;
    security_code: string;
    signed_at: Date;
    sequence_expires_on: Day | null;
    summary_xml: string | null;
    /** Null while it is in force. `freed`: rejected, and its number given to the next. */
    ending: 'rejected' | 'freed' | 'replaced' | null;
    ended_at: Date | null;
    left_free: Generated<boolean>;
    verdict: { status: FiscalStatus; trackId: string | null; messages: DgiiMessage[] } | null;
    issuer: Issuer | null;
  };
  outbox: Owned & {
    id: Generated<number>;
    document_id: string;
    environment: DgiiEnvironment;
    task: 'number' | 'follow' | 'deliver';
    follows_id: string | null;
    due_at: Date;
    maybe_sent: Generated<boolean>;
    failures: Generated<number>;
    polls: Generated<number>;
    held_by_outage: Generated<boolean>;
  };
  outbox_leases: { business_id: string; holder: string; expires_at: Date };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
