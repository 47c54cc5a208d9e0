export type CertificationTables = Record<never, never>;
