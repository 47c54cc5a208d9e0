export type BackupsTables = Record<never, never>;
