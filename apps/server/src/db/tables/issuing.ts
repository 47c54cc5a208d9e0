export type IssuingTables = Record<never, never>;
