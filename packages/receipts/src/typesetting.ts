import { cleanText } from '@pos/core';
import { CHARACTERS_BY_WIDTH } from './helvetica';
import type { Weight } from './page';

export interface Font {
  size: number;
  weight: Weight;
}

function widthsOf(weight: Weight): Map<string, number> {
  const widths = new Map<string, number>();
  for (const [width, characters] of Object.entries(CHARACTERS_BY_WIDTH[weight])) {
    for (const character of characters) widths.set(character, Number(width));
  }
  return widths;
}

const WIDTHS = { regular: widthsOf('regular'), bold: widthsOf('bold') };
const PLAIN_WORDS = /^[!-~]+( [!-~]+)*$/;
/** Loose accents, soft hyphens, joiners, direction marks and emoji selectors: they take no room of their own. */
const INVISIBLE = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

const inFont = (character: string): boolean => WIDTHS.regular.has(character);

function nearestInFont(character: string): string {
  if (inFont(character)) return character;
  const bare = character
    .normalize('NFKD')
    .replace(INVISIBLE, '')
    .replace(/[\u2010-\u2012\u2212]/g, '-')
    .replace(/\u2044/g, '/');
  return bare.length <= 3 && Array.from(bare).every(inFont) ? bare : '?';
}

/** One line that Helvetica can show: "Dvořák" loses one accent, and what has no near letter becomes "?". */
export function printable(text: string): string {
  if (PLAIN_WORDS.test(text)) return text;
  return cleanText(Array.from(cleanText(text), nearestInFont).join(''));
}

/** Of text that is already printable. */
export function textWidth(text: string, font: Font): number {
  const widths = WIDTHS[font.weight];
  let thousandths = 0;
  for (let index = 0; index < text.length; index++) thousandths += widths.get(text.charAt(index)) ?? 0;
  return (thousandths * font.size) / 1000;
}

/** Breaks between words, and inside a word only when it is wider than a whole line. */
export function wrap(text: string, font: Font, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of printable(text).split(' ')) {
    const longer = line ? `${line} ${word}` : word;
    if (textWidth(longer, font) <= width) {
      line = longer;
      continue;
    }
    if (line) lines.push(line);
    line = '';
    for (const character of word) {
      if (line && textWidth(line + character, font) > width) {
        lines.push(line);
        line = '';
      }
      line += character;
    }
  }
  return line ? [...lines, line] : lines;
}

/** As few lines as `wrap` gives, but of like length, so that centred text leaves no word stranded. */
export function wrapEvenly(text: string, font: Font, width: number): string[] {
  const words = printable(text).split(' ');
  const widestWord = Math.max(...words.map((word) => textWidth(word, font)));
  let best = wrap(text, font, width);
  for (let narrower = width - font.size; best.length > 1 && narrower >= widestWord; narrower -= font.size) {
    const lines = wrap(text, font, narrower);
    if (lines.length > best.length) break;
    best = lines;
  }
  return best;
}
