import type { Day, MonthClosing, MonthFigures, MonthFile, VoidingReason } from '@pos/core';
import type { Generated } from 'kysely';
import type { Entity, Owned, Versioned } from './columns';

export interface FilingsTables {
  month_closings: Entity & {
    position: Generated<number>;
    month: string;
    figures: MonthFigures;
    read_version: number;
    unreported_ids: string[];
    closed_at: Date;
    closed_by: string;
    reopened: MonthClosing['reopened'];
  };
  month_files: Owned & { closing_id: string; file: MonthFile; lines: string };
  month_credits: Versioned & { month: string; card_withheld_cents: number; previous_credit_cents: number | null };
  voided_papers: Entity & {
    ncf: string;
    last_ncf: string;
    day: Day;
    reason: VoidingReason;
    author_name: string;
    withdrawn_by: string | null;
  };
}
