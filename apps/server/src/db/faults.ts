import type { SqlFault } from './engine';

/** PostgreSQL's code, and the system's. */
const DISK_FULL = ['53100', 'ENOSPC', 'EDQUOT'];

export const isDiskFull = (error: unknown): boolean => DISK_FULL.includes((error as SqlFault | null)?.code ?? '');
