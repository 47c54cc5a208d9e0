const SANTO_DOMINGO_OFFSET_MS = -4 * 3_600_000;
const DAY_MS = 86_400_000;

/** `yyyy-MM-ddTHH:mm:ss.SSS` on a clock in Santo Domingo. */
export function localIso(instant: Date): string {
  return new Date(instant.getTime() + SANTO_DOMINGO_OFFSET_MS).toISOString().slice(0, -1);
}

export function formatTimestamp(instant: Date): string {
  return localIso(instant).replace(/^(\d+)-(\d+)-(\d+)T(.{8}).*/, '$3-$2-$1 $4');
}

/** Epoch milliseconds of `dd-MM-yyyy HH:mm:ss`; NaN unless that moment is on the calendar. */
export function parseTimestamp(text: string): number {
  const instant = new Date(text.replace(/^(\d\d)-(\d\d)-(\d{4}) (.{8})$/, '$3-$2-$1T$4-04:00'));
  const isReal = !Number.isNaN(instant.getTime()) && formatTimestamp(instant) === text;
  return isReal ? instant.getTime() : Number.NaN;
}

export function parseDay(text: string): number {
  return parseTimestamp(`${text} 00:00:00`);
}

export function daysBetween(from: string, to: string): number {
  return (parseDay(to) - parseDay(from)) / DAY_MS;
}
