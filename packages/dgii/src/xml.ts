import type { EcfFields } from '@pos/core';

/** An element and its children in the schema's order. A child given by name alone holds text. */
export interface Layout {
  name: string;
  children: readonly (string | Layout)[];
}

export type Fields = EcfFields;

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

/** Printable ASCII bar `&<>`, which most values are. Testing for it costs far less than replacing. */
const PLAIN = /^[ -%'-;=?-~]*$/;

const escapeText = (text: string): string =>
  PLAIN.test(text) ? text : text.replace(/[&<>\p{Cc}\p{Cs}\ufffe\uffff]/gu, toEntity);

/** DGII wants more escapes than the canonical form has. They do not alter the digest. For XML without attributes. */
export const addDgiiEscapes = (xml: string): string => xml.replace(/["'©®€]/g, toEntity);

function writeChildren(children: Layout['children'], fields: Fields): string {
  let content = '';
  for (const child of children) {
    if (typeof child !== 'string') {
      content += writeCanonicalXml(child, fields);
      continue;
    }
    const text = fields[child];
    if (!text) continue;
    if (typeof text === 'string') content += `<${child}>${escapeText(text)}</${child}>`;
    else content += text.map((repeat) => writeChildren([child], repeat)).join('');
  }
  return content;
}

function writeOnce({ name, children }: Layout, fields: Fields): string {
  const content = writeChildren(children, fields);
  return content === '' ? '' : `<${name}>${content}</${name}>`;
}

function namesIn(repeats: readonly Fields[]): Set<string> {
  const names = new Set<string>();
  for (const repeat of repeats) for (const name in repeat) names.add(name);
  return names;
}

/** A line has some sixty elements and a shop uses ten, so the rest are dropped once and not tried on every line. */
function usedPart({ name, children }: Layout, names: Set<string>): Layout {
  const used = children
    .map((child) => (typeof child === 'string' || names.has(child.name) ? child : usedPart(child, names)))
    .filter((child) => (typeof child === 'string' ? names.has(child) : child.children.length > 0));
  return { name, children: used };
}

/**
 * Writes C14N 1.0 directly, so that signing needs no parser. Elements with no value are left out, since DGII
 * refuses empty ones, and so are fields that the layout does not name.
 */
export function writeCanonicalXml(layout: Layout, fields: Fields): string {
  const repeats = fields[layout.name];
  if (!Array.isArray(repeats)) return writeOnce(layout, fields);
  const used = repeats.length > 1 ? usedPart(layout, namesIn(repeats)) : layout;
  return repeats.map((repeat) => writeOnce(used, repeat)).join('');
}
