/** Turns 'YYYY-MM-DD' into dd/mm/aaaa, and leaves a half-typed date as it is. */
export function shownDate(value: string): string {
  return value.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1');
}

/** The local day that a 'YYYY-MM-DD' value names, if the calendar has it. */
export function calendarDay(value: string): Date | undefined {
  const day = new Date(`${value}T12:00:00`);
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isoDate(day) === value ? day : undefined;
}

export function isoDate(day: Date): string {
  const twoDigits = (part: number) => String(part).padStart(2, '0');
  return `${day.getFullYear()}-${twoDigits(day.getMonth() + 1)}-${twoDigits(day.getDate())}`;
}

/** Adds the slashes, which a phone's digit keypad lacks. */
export function withSlashes(text: string): string {
  return shownDate(text)
    .replace(/[.-]/g, '/')
    .replace(/[^\d/]/g, '')
    .replace(/^(\d{2})(\d+)$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d+)$/, '$1/$2')
    .slice(0, 10);
}

/** 'YYYY-MM-DD' once the text is a real date; until then the text itself, which no date rule accepts. */
export function typedDate(text: string): string {
  const value = text
    .split('/')
    .map((part) => part.padStart(2, '0'))
    .reverse()
    .join('-');
  return calendarDay(value) ? value : text;
}
