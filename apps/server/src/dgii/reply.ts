import type { DgiiMessage } from '@pos/core';
import { DgiiFailure, shortText } from './failure';
import { readXml, xmlToData } from './foreign-xml';
import type { Reply } from './http';

const MAX_MESSAGES = 20;
const MAX_PAGE_LENGTH = 20_000;
const MESSAGE_FIELDS = ['mensajes', 'error', 'mensaje', 'message', 'title', 'detail'];
const HTML_ENTITIES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }));
const HTML_ACCENTS: Record<string, string> = { acute: '\u0301', tilde: '\u0303', uml: '\u0308' };

export const isSuccess = ({ status }: Reply): boolean => status >= 200 && status < 300;

/** The body as data, whether JSON or XML and whatever its declared type. Null for plain text and web pages. */
export function dataOf({ text }: Reply): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return readXml(text, (root) => (root.name.toLowerCase() === 'html' ? null : xmlToData(root)));
  }
}

/** DGII's services disagree on the case of their keys. */
function fieldOf(data: unknown, lowerCaseName: string): unknown {
  if (typeof data !== 'object' || data === null) return undefined;
  return Object.entries(data).find(([name]) => name.toLowerCase() === lowerCaseName)?.[1];
}

/** A field as text, since codes and flags come both bare and quoted. Null when it is absent or blank. */
export function textOf(data: unknown, lowerCaseName: string): string | null {
  const value = fieldOf(data, lowerCaseName) ?? '';
  return typeof value === 'object' ? null : String(value).trim() || null;
}

export function messagesOf(data: unknown): DgiiMessage[] {
  return MESSAGE_FIELDS.flatMap((name) => fieldOf(data, name) ?? [])
    .map((message) => ({
      code: shortText(textOf(message, 'codigo') ?? '') || null,
      text: shortText(typeof message === 'string' ? message : (textOf(message, 'valor') ?? '')),
    }))
    .filter(({ code, text }) => text !== '' || Number(code) !== 0)
    .slice(0, MAX_MESSAGES);
}

function visibleText(page: string): string {
  return page
    .slice(0, MAX_PAGE_LENGTH)
    .replace(/<(script|style)\b.*?(<\/\1>|$)|<[!?/a-z][^<>]*>/gis, ' ')
    .replace(/&#(x[\da-f]{1,4}|\d{1,5});/gi, (_, code: string) => String.fromCodePoint(Number(`0${code}`)))
    .replace(/&([a-z])(acute|tilde|uml);/gi, (_, letter: string, mark: string) => letter + (HTML_ACCENTS[mark] ?? ''))
    .replace(/&(\w+);/g, (entity, name: string) => HTML_ENTITIES.get(name) ?? entity);
}

function reasonOf(reply: Reply): string {
  const data = dataOf(reply);
  if (typeof data === 'string') return data;
  const messages = messagesOf(data).map(({ text }) => text);
  if (messages.length === 0) return visibleText(reply.text);
  return [textOf(data, 'estado') ?? [], messages].flat().join(' · ');
}

/** A reply that is not the answer asked for, with whatever reason it gives. */
export function failureOf(reply: Reply, kind: DgiiFailure['kind'] = 'unexpected'): DgiiFailure {
  const { status } = reply;
  const isOutage = status >= 500 || status === 408 || status === 429;
  const reason = shortText(reasonOf(reply));
  return new DgiiFailure(isOutage ? 'unreachable' : kind, reason ? `HTTP ${status}: ${reason}` : `HTTP ${status}`);
}
