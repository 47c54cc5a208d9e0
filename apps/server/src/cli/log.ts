import pino, { type Logger } from 'pino';

export const LOG_LEVELS = ['error', 'info', 'debug'] as const;

/** One JSON object a line, on standard error. Written at once, so that a crash loses none. */
export const log: Logger = pino(
  { timestamp: pino.stdTimeFunctions.isoTime, formatters: { level: (level) => ({ level }) } },
  pino.destination({ dest: 2, sync: true }),
);

const withoutPasswords = (text: string): string => text.replace(/:\/\/[^\s/]*@/g, '://…@');

/** Only the message, the code and the stack: a driver's error also carries the values of the query. */
export function logError(error: unknown, during: string): void {
  const { message, code, stack }: NodeJS.ErrnoException = error instanceof Error ? error : new Error(String(error));
  const frames = stack?.split('\n').flatMap((line) => /^\s+at (.*)/.exec(line)?.[1] ?? []);
  log.error({ during, code, stack: frames }, withoutPasswords(message));
}
