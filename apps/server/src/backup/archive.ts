// A backup is gzipped lines of JSON: a header, each table's heading and rows, and a trailer that vouches for the rest.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { OperatorError } from '../store/operator-error';

export const ARCHIVE_KIND = 'invoicing-point-sale backup';
export const ARCHIVE_FORMAT = 1;
const NEWLINE = 10;
/** Far above any row, and keeps a file that is no backup from filling the memory. */
const MAX_LINE_BYTES = 256 * 1024 * 1024;

const stamp = z.object({ kind: z.literal(ARCHIVE_KIND), format: z.number() });
const header = stamp.extend({
  madeAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  keyFingerprint: z.string().nullable(),
});
export type Header = z.output<typeof header>;

const heading = z.object({ table: z.string(), columns: z.array(z.string()) });
export type Heading = z.output<typeof heading>;

const trailer = z.object({ rows: z.number(), sha256: z.string() });

/** Rows are JSON arrays, left as text. */
export type Part = { header: Header } | { heading: Heading } | { rows: string[] };

export async function writeArchive(path: string, parts: AsyncIterable<Part>): Promise<void> {
  async function* lines(): AsyncGenerator<Buffer> {
    const digest = createHash('sha256');
    let rows = 0;
    for await (const part of parts) {
      const texts = 'rows' in part ? part.rows : [JSON.stringify('header' in part ? part.header : part.heading)];
      if (texts.length === 0) continue;
      if ('rows' in part) rows += texts.length;
      const bytes = Buffer.from(`${texts.join('\n')}\n`);
      digest.update(bytes);
      yield bytes;
    }
    yield Buffer.from(`${JSON.stringify({ rows, sha256: digest.digest('hex') })}\n`);
  }
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(path, { mode: 0o600, flush: true }));
}

/** Runs of whole lines. */
async function* linesIn(path: string): AsyncGenerator<string[]> {
  const unzipped = createGunzip({ chunkSize: 64 * 1024 });
  // A failure of either stream ends the loop below.
  pipeline(createReadStream(path), unzipped).catch(() => {});
  let rest: Buffer[] = [];
  let restBytes = 0;
  for await (const chunk of unzipped as AsyncIterable<Buffer>) {
    const end = chunk.lastIndexOf(NEWLINE);
    if (end >= 0) {
      yield Buffer.concat([...rest, chunk.subarray(0, end)])
        .toString()
        .split('\n');
      rest = [];
      restBytes = 0;
    }
    rest.push(chunk.subarray(end + 1));
    restBytes += chunk.length - end - 1;
    if (restBytes > MAX_LINE_BYTES) throw new Error('a line is too long');
  }
  if (restBytes > 0) throw new Error('it ends in the middle of a line');
}

function headerOf(line: string): Header {
  const parsed: unknown = JSON.parse(line);
  if (stamp.parse(parsed).format > ARCHIVE_FORMAT) {
    throw new OperatorError('The backup was made by a newer version. Install that version.');
  }
  return header.parse(parsed);
}

async function* partsIn(path: string): AsyncGenerator<Part> {
  const digest = createHash('sha256');
  let stage: 'header' | 'tables' | 'end' = 'header';
  let count = 0;
  for await (const lines of linesIn(path)) {
    let rows: string[] = [];
    for (const line of lines) {
      if (stage === 'end') throw new Error('it goes on after its end');
      if (stage === 'header') {
        yield { header: headerOf(line) };
        stage = 'tables';
      } else if (line.startsWith('[')) {
        rows.push(line);
        count++;
      } else {
        if (rows.length > 0) yield { rows };
        rows = [];
        const parsed = z.union([heading, trailer]).parse(JSON.parse(line));
        if ('table' in parsed) yield { heading: parsed };
        else if (parsed.rows === count && parsed.sha256 === digest.copy().digest('hex')) stage = 'end';
        else throw new Error('its checksum does not match');
      }
      digest.update(line).update('\n');
    }
    if (rows.length > 0) yield { rows };
  }
  if (stage !== 'end') throw new Error('it is incomplete');
}

/** Throws, at the latest after the last part, if the file is not whole. */
export async function* readArchive(path: string): AsyncGenerator<Part> {
  try {
    yield* partsIn(path);
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    const { syscall, code, message } = error as NodeJS.ErrnoException;
    if (syscall) throw new OperatorError(`Cannot read ${path} (${code}).`);
    const reason = error instanceof z.ZodError || error instanceof SyntaxError ? 'unknown content' : message;
    throw new OperatorError(`${path} is damaged, or is not a backup (${reason}).`);
  }
}

export interface Contents extends Header {
  rows: number;
}

/** Reads the whole file. */
export async function verifyArchive(path: string): Promise<Contents> {
  let found: Header | undefined;
  let rows = 0;
  for await (const part of readArchive(path)) {
    if ('header' in part) found = part.header;
    if ('rows' in part) rows += part.rows.length;
  }
  return { ...(found as Header), rows };
}
