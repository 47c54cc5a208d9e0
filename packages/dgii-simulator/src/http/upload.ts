import type { FastifyRequest } from 'fastify';

export interface Upload {
  fileName: string;
  bytes: Buffer;
}

export const NO_UPLOAD: Upload = { fileName: '', bytes: Buffer.alloc(0) };

/** Undefined unless the request is a form with exactly one part: a `text/xml` file named `xml`. */
export async function readUpload(request: FastifyRequest): Promise<Upload | undefined> {
  if (!request.isMultipart()) return undefined;
  const parts: (Upload | undefined)[] = [];
  for await (const part of request.parts()) {
    const file = part.type === 'file' ? { fileName: part.filename ?? '', bytes: await part.toBuffer() } : undefined;
    parts.push(part.fieldname === 'xml' && part.mimetype === 'text/xml' ? file : undefined);
  }
  return parts.length === 1 ? parts[0] : undefined;
}

/** The issuer and number that a file's name claims; empty when it claims none. */
export function identifyByName(fileName: string): { rnc: string; encf: string } {
  const [, rnc = '', encf = ''] = /^(\d+)(E\d{12})/.exec(fileName) ?? [];
  return { rnc, encf };
}
