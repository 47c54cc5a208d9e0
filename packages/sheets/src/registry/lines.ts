import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { decodeText } from '../files/text';

/** Why a file cannot be the registry, in words for the operator. */
export class RegistryFileError extends Error {}

const ZIP_SIGNATURE = 'PK';
/** Many times the longest row, so that a file with no line breaks is not held in memory. */
const MAX_LINE_BYTES = 64 * 1024;

/** Most lines are ASCII, and need no second reading. */
const decode = (latin1: string): string =>
  /[\x80-\xff]/.test(latin1) ? decodeText(Buffer.from(latin1, 'latin1')) : latin1;

async function openText(path: string): Promise<{ stream: Readable; size: number; close(): void }> {
  const file = await open(path);
  const [{ buffer }, { size }] = await Promise.all([
    file.read(Buffer.alloc(ZIP_SIGNATURE.length)),
    file.stat(),
  ]).finally(() => file.close());
  if (buffer.toString() !== ZIP_SIGNATURE) return { stream: createReadStream(path), size, close() {} };

  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    let largest: yauzl.Entry | undefined;
    for await (const entry of zip.eachEntry()) {
      const isText = /\.(txt|csv)$/i.test(entry.fileName);
      if (isText && entry.uncompressedSize > (largest?.uncompressedSize ?? 0)) largest = entry;
    }
    if (!largest) throw new RegistryFileError('It is a zip or a workbook with no .txt or .csv file inside.');
    return {
      stream: await zip.openReadStreamPromise(largest),
      size: largest.uncompressedSize,
      close: () => zip.close(),
    };
  } catch (error) {
    zip.close();
    throw error;
  }
}

function explain(error: unknown): RegistryFileError {
  if (error instanceof RegistryFileError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  const known: Record<string, string> = {
    ENOENT: 'There is no such file.',
    EISDIR: 'It is a folder. Name the .zip, or the .txt or .csv inside it.',
    EACCES: 'This user may not read it.',
  };
  return new RegistryFileError(known[code] ?? `It is damaged, or its download did not finish (${message}).`);
}

/** The lines of a text file, or of the one inside a zip, a few hundred at a time. `share` of it has been read. */
export async function* readLines(path: string): AsyncGenerator<{ lines: string[]; share: number }> {
  let source: Awaited<ReturnType<typeof openText>> | undefined;
  try {
    source = await openText(path);
    let [rest, read] = ['', 0];
    for await (const chunk of source.stream as AsyncIterable<Buffer>) {
      const lines = (rest + chunk.toString('latin1')).split(/\r*\n|\r(?=[^\r\n])/);
      rest = lines.pop() ?? '';
      if (rest.length > MAX_LINE_BYTES || chunk.includes(Buffer.from('\r\0\n\0'))) {
        throw new RegistryFileError('It is not text in Windows-1252 or UTF-8.');
      }
      read += chunk.length;
      yield { lines: lines.map(decode), share: read / source.size };
    }
    yield { lines: [decode(rest)], share: 1 };
  } catch (error) {
    throw explain(error);
  } finally {
    source?.close();
  }
}
