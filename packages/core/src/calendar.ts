/** A calendar day in Santo Domingo, "2027-01-31". */
export type Day = string;
type Instant = Date | string | number;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Santo Domingo is UTC-4 all year. */
const OFFSET_MS = -4 * HOUR_MS;

const localIso = (instant: Instant): string => new Date(new Date(instant).getTime() + OFFSET_MS).toISOString();

export const dayOf = (instant: Instant): Day => localIso(instant).slice(0, 10);
/** "15:00:00" in Santo Domingo. */
export const timeOf = (instant: Instant): string => localIso(instant).slice(11, 19);
export const startOfDay = (day: Day): Date => new Date(Date.parse(day) - OFFSET_MS);
export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** "2027-01" */
export const monthOf = (day: Day): string => day.slice(0, 7);
export const startOfMonth = (day: Day): Day => `${monthOf(day)}-01`;
export const monthBefore = (month: string): string => monthOf(addDays(`${month}-01`, -1));
export const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));

/** A month's first and last day. */
export function monthRange(month: string): { from: Day; to: Day } {
  return { from: `${month}-01`, to: addDays(`${monthAfter(month)}-01`, -1) };
}

/** "31/01/2027", or with DGII's "-". */
export const formatDay = (day: Day, separator = '/'): string => day.split('-').reverse().join(separator);

/** "31/01/2027 8:30 p. m." */
export function formatDateTime(instant: Instant): string {
  const time = timeOf(instant);
  const hour = Number(time.slice(0, 2));
  return `${formatDay(dayOf(instant))} ${hour % 12 || 12}${time.slice(2, 5)} ${hour < 12 ? 'a. m.' : 'p. m.'}`;
}

/** "31-01-2027 20:30:00", as in an e-CF, its QR and its printed form. */
export const formatFiscalTime = (instant: Instant): string => `${formatDay(dayOf(instant), '-')} ${timeOf(instant)}`;
