export type ReceivingTables = Record<never, never>;
