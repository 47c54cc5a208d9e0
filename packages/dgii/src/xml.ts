/** An element and its children in the schema's order. A child given by name alone holds text. */
export interface Layout {
  name: string;
  children: readonly (string | Layout)[];
}

/** Values by element name, at whatever depth. An element that repeats takes a list, with one entry for each repeat. */
export interface Fields {
  readonly [name: string]: string | null | readonly Fields[];
}

export const element = (name: string, ...children: Layout['children']): Layout => ({ name, children });

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '©': '&#169;',
  '®': '&#174;',
  '€': '&#8364;',
};
/** A character with no entity is one that XML cannot hold, or that a parser would change. */
const toEntity = (character: string): string => ENTITIES[character] ?? ' ';

const escapeText = (text: string): string => text.replace(/[&<>\p{Cc}\p{Cs}\ufffe\uffff]/gu, toEntity);

/** DGII wants more escapes than the canonical form has. They do not alter the digest. For XML without attributes. */
export const addDgiiEscapes = (xml: string): string => xml.replace(/["'©®€]/g, toEntity);

function writeOnce({ name, children }: Layout, fields: Fields): string {
  let content = '';
  for (const child of children) {
    if (typeof child !== 'string') {
      content += writeCanonicalXml(child, fields);
      continue;
    }
    const text = fields[child];
    if (typeof text === 'string' && text !== '') content += `<${child}>${escapeText(text)}</${child}>`;
  }
  return content === '' ? '' : `<${name}>${content}</${name}>`;
}

/**
 * Writes C14N 1.0 directly, so that signing needs no parser. Elements with no value are left out, since DGII
 * refuses empty ones, and so are fields that the layout does not name.
 */
export function writeCanonicalXml(layout: Layout, fields: Fields): string {
  const repeats = fields[layout.name];
  return Array.isArray(repeats)
    ? repeats.map((repeat) => writeOnce(layout, repeat)).join('')
    : writeOnce(layout, fields);
}
