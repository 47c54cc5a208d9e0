import { z } from 'zod';

const isoDay = z.iso.date();

export function isRealDay(value: string): boolean {
  return isoDay.safeParse(value).success;
}

/** Turns 'YYYY-MM-DD' into dd/mm/aaaa, and leaves a half-typed date as it is. */
export function shownDate(value: string): string {
  return value.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3/$2/$1');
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
  return isRealDay(value) ? value : text;
}
