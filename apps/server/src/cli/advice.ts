const UNREACHABLE = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ETIMEDOUT', 'EHOSTUNREACH'];
/** PostgreSQL's codes for a wrong user or password, and for a database that does not exist. */
const TURNED_AWAY = ['28000', '28P01', '3D000'];

/** Words for the failures that come from a wrong setting, where a stack would help nobody. */
export function adviceOn(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '', path, message }: NodeJS.ErrnoException = error;
  if (path) return `Cannot use ${path} (${code}). Check that it is the right path, and its permissions.`;
  if (TURNED_AWAY.includes(code)) return `PostgreSQL says: ${message}. Check DATABASE_URL.`;
  if (UNREACHABLE.includes(code) && process.env.DATABASE_URL) {
    return `Cannot reach PostgreSQL (${code}). Check that it is running, and DATABASE_URL.`;
  }
  return undefined;
}
