import type {
  CountedMethod,
  Day,
  Email,
  EntryKind,
  IsrType,
  Issuer,
  PartyKind,
  PartyPayment,
  PartyPaymentKind,
  Statement,
} from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, Owned } from './columns';

/** Kept with its e-mail, so that the PDF says what the person saw when they sent it. */
export type Enclosure = { payment: PartyPayment } | { statement: Statement };

export interface PaymentsTables {
  emails: Entity & {
    document_id: string | null;
    record_id: string | null;
    enclosure: Enclosure | null;
    author_id: Generated<string>;
    address: string;
    status: Email['status'];
    requested_at: Date;
    due_at: Date;
  };
  party_payments: Entity & {
    position: Generated<number>;
    kind: PartyPaymentKind;
    number: string;
    issuer: Issuer;
    party_id: string;
    party_kind: PartyKind;
    party_name: string;
    party_tax_id: string | null;
    day: Day;
    method: CountedMethod;
    amount_cents: number;
    withheld_cents: number;
    withholding_id: string | null;
    balance_after_cents: number;
    reference: string | null;
    note: string | null;
    shift_id: string | null;
    reverses_id: string | null;
    author_id: Generated<string>;
    author_name: string;
    recorded_at: Date;
    search_key: string;
  };
  party_payment_parts: Owned & {
    payment_id: string;
    position: number;
    entry_id: string;
    kind: EntryKind;
    label: string;
    day: Day;
    amount_cents: number;
    itbis_withheld_cents: number;
    isr_withheld_cents: number;
    isr_type: IsrType | null;
    left_cents: number;
  };
}
