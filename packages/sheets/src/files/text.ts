import { isUtf8 } from 'node:buffer';

export const DELIMITERS = [',', ';', '\t', '|'];

const utf8 = new TextDecoder();
const windows1252 = new TextDecoder('windows-1252');
/** By the first two bytes of a byte order mark. */
const MARKED = new Map([
  ['efbb', utf8],
  ['fffe', new TextDecoder('utf-16le')],
  ['feff', new TextDecoder('utf-16be')],
]);

/** Excel and DGII write Windows-1252 unless told otherwise, and Spanish in it is all but never valid UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const unicode = MARKED.get(Buffer.from(bytes.subarray(0, 2)).toString('hex')) ?? (isUtf8(bytes) && utf8);
  // Without `stream`, Node 20 decodes Windows-1252 as Latin-1 and loses its curly quotes.
  return unicode ? unicode.decode(bytes) : windows1252.decode(bytes, { stream: true });
}
