import type { Faults, TakeFault } from '../faults';

export type Json = string | number | boolean | null | undefined | Json[] | { [key: string]: Json };

export interface RawAnswer {
  status: number;
  type: string;
  body: string;
}

/** Data is written as JSON or XML, and reshaped by faults; a raw answer goes out as it is. */
export type Answer = RawAnswer | { status?: number; data: Json };

const KEY_CASES: Record<NonNullable<Faults['keyCase']>, (key: string) => string> = {
  upper: (key) => key.toUpperCase(),
  lower: (key) => key.toLowerCase(),
  pascal: (key) => key.charAt(0).toUpperCase() + key.slice(1),
};

export function plainText(status: number, body: string): RawAnswer {
  return { status, type: 'text/plain', body };
}

export function htmlPage(status: number, title: string, paragraphs: string[] = []): RawAnswer {
  const head = `<head><meta charset="utf-8"><title>${escapeMarkup(title)}</title></head>`;
  const text = paragraphs.map((paragraph) => `<p>${escapeMarkup(paragraph)}</p>`).join('');
  const body = `<!DOCTYPE html><html lang="es">${head}<body><h1>${escapeMarkup(title)}</h1>${text}</body></html>`;
  return { status, type: 'text/html', body };
}

export function render(answer: Answer, acceptsJson: boolean, fault: TakeFault): RawAnswer {
  if (!('data' in answer)) return answer;
  const status = fault('httpStatus') ?? answer.status ?? 200;
  const data = reshape(answer.data, fault);
  switch (fault('replyAs') ?? (acceptsJson ? 'json' : 'xml')) {
    case 'json':
      return { status, type: 'application/json', body: JSON.stringify(data) };
    case 'xml':
      return { status, type: 'application/xml', body: toXml('Respuesta', data) };
    case 'text':
      return plainText(status, leaves(data).join(' '));
    case 'html':
      return htmlPage(status, 'Respuesta', leaves(data));
  }
}

function reshape(data: Json, fault: TakeFault): Json {
  if (Array.isArray(data)) return data.map((item) => reshape(item, fault));
  if (data === null || typeof data !== 'object') return data;
  const keyCase = fault('keyCase');
  const fields = { ...data };
  if (typeof data.estado === 'string') {
    const stateCase = fault('stateCase');
    if (stateCase) fields.estado = KEY_CASES[stateCase](data.estado);
  }
  if (typeof data.codigo === 'number') {
    const codeAs = fault('codeAs');
    if (codeAs === 'missing') fields.codigo = 'estado' in data ? undefined : data.codigo;
    else if (codeAs) fields.codigo = String(data.codigo).padStart(codeAs === 'padded' ? 2 : 1, '0');
  }
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [keyCase ? KEY_CASES[keyCase](key) : key, reshape(value, fault)]),
  );
}

function toXml(name: string, data: Json): string {
  if (data === null || data === undefined) return '';
  if (typeof data !== 'object') return `<${name}>${escapeMarkup(String(data))}</${name}>`;
  const children = Array.isArray(data)
    ? data.map((item) => toXml(/^mensajes$/i.test(name) ? 'Mensaje' : 'Detalle', item))
    : Object.entries(data).map(([key, value]) => toXml(key, value));
  return `<${name}>${children.join('')}</${name}>`;
}

function leaves(data: Json): string[] {
  if (data === null || data === undefined) return [];
  return typeof data === 'object' ? Object.values(data).flatMap(leaves) : [String(data)];
}

function escapeMarkup(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
