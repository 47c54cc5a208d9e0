import { hash } from 'node:crypto';
import { crc32, inflateSync } from 'node:zlib';
import { fieldRefusal, type Logo, MAX_LOGO_SIDE, Refused } from '@pos/core';
import { measureImage } from '@pos/receipts/pdf';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PICTURE_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
/** Its length, its name and its checksum. */
const CHUNK_FRAME = 12;
const MAX_BYTES_PER_PIXEL = 9;
const JPEG = { start: Buffer.from('ffd8', 'hex'), scan: Buffer.from('ffda', 'hex'), end: Buffer.from('ffd9', 'hex') };

const unreadable = (): Refused => new Refused(fieldRefusal('file', 'logo_unreadable'));

function refuseLarge(width: number, height: number): void {
  if (Math.max(width, height) > MAX_LOGO_SIDE) throw new Refused(fieldRefusal('file', 'logo_too_large'));
}

/** The PDF library's decoder can loop for ever on a damaged PNG, so it gets only the picture's chunks, verified. */
function soundPng(file: Buffer): Buffer {
  const chunks: { name: string; whole: Buffer; content: Buffer }[] = [];
  for (let at = PNG_SIGNATURE.length; chunks.at(-1)?.name !== 'IEND'; ) {
    const end = at + CHUNK_FRAME + file.readUInt32BE(at);
    if (crc32(file.subarray(at + 4, end - 4)) !== file.readUInt32BE(end - 4)) throw unreadable();
    const name = file.toString('latin1', at + 4, at + 8);
    if (PICTURE_CHUNKS.includes(name)) {
      chunks.push({ name, whole: file.subarray(at, end), content: file.subarray(at + 8, end - 4) });
    }
    at = end;
  }
  const [header, ...rest] = chunks;
  if (header?.name !== 'IHDR' || rest.some(({ name }) => name === 'IHDR')) throw unreadable();
  const [width, height] = [header.content.readUInt32BE(0), header.content.readUInt32BE(4)];
  refuseLarge(width, height);
  const pixels = Buffer.concat(rest.flatMap(({ name, content }) => (name === 'IDAT' ? [content] : [])));
  inflateSync(pixels, { maxOutputLength: width * height * MAX_BYTES_PER_PIXEL });
  return Buffer.concat([PNG_SIGNATURE, ...chunks.map(({ whole }) => whole)]);
}

function soundImage(file: Buffer): { mediaType: Logo['mediaType']; bytes: Buffer } {
  if (file.indexOf(JPEG.start) === 0 && file.lastIndexOf(JPEG.end) > file.lastIndexOf(JPEG.scan)) {
    return { mediaType: 'image/jpeg', bytes: file };
  }
  if (file.indexOf(PNG_SIGNATURE) !== 0) throw unreadable();
  try {
    return { mediaType: 'image/png', bytes: soundPng(file) };
  } catch (error) {
    throw error instanceof Refused ? error : unreadable();
  }
}

/** Only a picture that has been tried in a PDF becomes a logo. */
export async function toLogo(base64: string): Promise<Logo> {
  const { mediaType, bytes } = soundImage(Buffer.from(base64, 'base64'));
  const data = bytes.toString('base64');
  const size = await measureImage({ mediaType, data });
  if (!size?.width || !size.height) throw unreadable();
  refuseLarge(size.width, size.height);
  return { id: hash('sha256', bytes).slice(0, 16), mediaType, ...size, data };
}
