export type SpreadsheetsTables = Record<never, never>;
