export type FilingsTables = Record<never, never>;
