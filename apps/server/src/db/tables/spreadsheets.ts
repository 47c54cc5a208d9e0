import type { ImportKind } from '@pos/core';
import type { Owned } from './columns';

export interface SpreadsheetsTables {
  imports: Owned & { kind: ImportKind; run_id: string; total: number; done: number };
}
