import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import FormData from 'form-data';

export interface Message {
  token?: string | undefined;
  accept?: string;
  /** Makes the request a POST. */
  file?: { name: string; xml: string } | undefined;
}

export interface Reply {
  status: number;
  text: string;
}

interface Bounds extends Pick<RequestOptions, 'agent' | 'lookup'> {
  signal: AbortSignal;
  timeoutMs: number;
  maxReplyBytes: number;
}

export class ReplyTooLarge extends Error {}

/** Firewalls often turn away a request that names none. */
const USER_AGENT = 'invoicing-point-sale';
const utf8 = new TextDecoder();

function formOf({ name, xml }: NonNullable<Message['file']>): FormData {
  const form = new FormData();
  form.append('xml', Buffer.from(xml), { filename: name, contentType: 'text/xml' });
  return form;
}

async function readReply(response: IncomingMessage, maxBytes: number): Promise<Reply> {
  const status = response.statusCode ?? 0;
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response) {
    size += chunk.length;
    if (size > maxBytes) throw new ReplyTooLarge(`HTTP ${status}: the reply is too large`);
    chunks.push(chunk);
  }
  return { status, text: utf8.decode(Buffer.concat(chunks)) };
}

/** With the system's code, which the message may lack. */
export function networkReason(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return code && !message.includes(code) ? `${message} (${code})`.trim() : message;
}

/**
 * One request, bounded in time and size, and never repeated. Redirects are not followed, so a token goes only where it
 * was meant to. `fetch` would take several times the CPU, and cannot be told how to look a name up.
 */
export async function sendHttp(
  url: URL,
  { token, file, accept = 'application/json' }: Message,
  { timeoutMs, maxReplyBytes, ...options }: Bounds,
): Promise<Reply> {
  const form = file && formOf(file);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    ...options,
    method: form ? 'POST' : 'GET',
    headers: {
      accept,
      'user-agent': USER_AGENT,
      ...(token && { authorization: `Bearer ${token}` }),
      ...form?.getHeaders(),
    },
  });
  const timer = setTimeout(() => request.destroy(new Error(`No reply in ${timeoutMs / 1000} s`)), timeoutMs);
  return new Promise<Reply>((resolve, reject) => {
    request.on('response', (response) => readReply(response, maxReplyBytes).then(resolve, reject));
    request.on('error', reject).end(form?.getBuffer());
    // Node gives neither a response nor an error for a reply that switches protocols.
    request.on('upgrade', (_response, socket) => {
      socket.destroy();
      reject(new Error('The connection was closed'));
    });
  }).finally(() => {
    clearTimeout(timer);
    // A host may answer, and then never read the rest.
    if (!request.writableFinished) request.destroy();
  });
}
