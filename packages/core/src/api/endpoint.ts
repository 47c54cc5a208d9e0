import type { z } from 'zod';
import type { Permission } from '../permissions';

export const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/**
 * One operation of the API. Its input is a single object: `:name` parts of the path come from it, and the rest
 * travels as the query string of a GET or as the JSON body.
 */
export interface Endpoint {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  summary: string;
  input: z.ZodType<object, object>;
  /** The input's `file` is the body, of at most this many bytes, and the rest travels as the query string. */
  maxFileBytes?: number;
  /** A media type stands for a file. */
  output: z.ZodType | 'application/pdf' | 'application/xml' | 'application/zip' | 'text/plain' | typeof XLSX;
}

/** Its path is under /api/. */
export interface AccountEndpoint extends Endpoint {
  access: 'public' | 'signedIn';
}

/** Its path is under /api/businesses/:businessId/. */
export interface BusinessEndpoint extends Endpoint {
  permission: Permission;
}

/** A write, reached through its own route and through a device's push. */
export interface Command extends BusinessEndpoint {
  output: z.ZodType;
  /** The command makes a record once, and that record's id is the command's. */
  createsOnce?: true;
  /** A till may complete it without the server. */
  worksOffline?: true;
  /** Input fields that are never stored, on the device or the server. */
  secrets?: readonly string[];
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = E['output'] extends z.ZodType ? z.output<E['output']> : Uint8Array;

export function withoutSecrets(command: Command, input: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(input).filter(([field]) => !command.secrets?.includes(field)));
}

export const routeOf = (endpoint: AccountEndpoint | BusinessEndpoint): string =>
  'permission' in endpoint ? `/api/businesses/:businessId/${endpoint.path}` : `/api/${endpoint.path}`;

interface HttpRequest {
  method: Endpoint['method'];
  /** From the server's root, with its query string. */
  url: string;
  body?: Record<string, unknown>;
  file?: Uint8Array<ArrayBuffer>;
}

export function toHttpRequest(
  endpoint: AccountEndpoint | BusinessEndpoint,
  input: object,
  businessId?: string,
): HttpRequest {
  const rest: Record<string, unknown> = 'permission' in endpoint ? { businessId, ...input } : { ...input };
  const path = routeOf(endpoint).replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(rest[name]));
    rest[name] = undefined;
    return value;
  });
  const file = endpoint.maxFileBytes ? (rest.file as HttpRequest['file']) : undefined;
  const fields = Object.entries(rest).filter(([, value]) => value !== undefined && value !== file);
  const { method } = endpoint;
  if (method !== 'GET' && !file) return { method, url: path, body: Object.fromEntries(fields) };
  const query = fields
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { method, url: query.length > 0 ? `${path}?${query.join('&')}` : path, ...(file && { file }) };
}
