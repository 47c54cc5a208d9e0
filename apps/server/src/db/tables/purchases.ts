import type { CostedLine, Day, ExpenseCode, IsrType, PurchaseAction, PurchaseKind } from '@pos/core';
import type { ColumnType, Generated } from 'kysely';
import type { Entity, JsonArray, Owned, Versioned } from './columns';

export interface PurchasesTables {
  purchases: Entity & {
    number: number;
    kind: PurchaseKind;
    supplier_id: string;
    supplier_name: string;
    supplier_tax_id: string | null;
    ncf: string | null;
    self_issued: boolean;
    reported: boolean;
    modifies_id: string | null;
    day: Day;
    due_on: Day | null;
    expense_code: ExpenseCode;
    description: string | null;
    warehouse_id: string | null;
    lines: JsonArray<CostedLine>;
    costs_include_tax: boolean;
    goods_cents: number;
    services_cents: number;
    tax_cents: number;
    tax_to_cost_cents: number;
    tax_prorated_cents: number;
    excise_cents: number;
    other_taxes_cents: number;
    tip_cents: number;
    total_cents: number;
    payment_id: string | null;
    document_id: string | null;
    annulment_id: string | null;
    itbis_withheld_cents: number;
    isr_withheld_cents: number;
    isr_type: IsrType | null;
    voided: boolean;
    revision: number;
    search_key: string;
  };
  purchase_revisions: Versioned & {
    purchase_id: string;
    revision: number;
    action: PurchaseAction;
    reason: string | null;
    total_cents: number;
    /** The purchase's row as it then was. */
    content: ColumnType<unknown, string, never>;
    author_id: Generated<string>;
    author_name: string;
    made_at: Date;
  };
  cost_layers: Owned & {
    purchase_id: string;
    product_id: string;
    position: Generated<number>;
    stock_before_hundredths: number;
    cost_before_units: number | null;
    qty_hundredths: number;
    value_cents: number;
  };
}
