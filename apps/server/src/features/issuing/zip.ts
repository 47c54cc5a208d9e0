import { crc32, deflateRawSync } from 'node:zlib';
import { dayOf, timeOf } from '@pos/core';
import type { Spool } from './spool';

const [STORED, DEFLATED] = [0, 8];
const ZIP64_VERSION = 45;
const UTF8_NAMES = 0x800;
const [MAX_16, MAX_32] = [0xffff, 0xffff_ffff];

/** Little-endian fields, each given as its size in bytes and its value. */
function pack(...fields: [size: 2 | 4 | 8, value: number][]): Buffer {
  const bytes = Buffer.alloc(fields.reduce((sum, [size]) => sum + size, 0));
  let at = 0;
  for (const [size, value] of fields) {
    at = size === 8 ? bytes.writeBigUInt64LE(BigInt(value), at) : bytes.writeUIntLE(value, at, size);
  }
  return bytes;
}

function dosTime(at: Date): number {
  const [year = 0, month = 0, day = 0] = dayOf(at).split('-').map(Number);
  const [hour = 0, minute = 0, second = 0] = timeOf(at).split(':').map(Number);
  return (((year - 1980) << 25) | (month << 21) | (day << 16) | (hour << 11) | (minute << 5) | (second >> 1)) >>> 0;
}

export interface ZipFile {
  name: string;
  at: Date;
  text: string;
}

interface Entry extends Omit<ZipFile, 'text'> {
  method: number;
  checksum: number;
  size: number;
  packedSize: number;
}

/**
 * Writes a zip piece by piece. Zip libraries keep a record of every file in memory until the end (zip-stream, 460
 * bytes), and a month may have 200,000; here the directory is spooled. It uses ZIP64 past 65,535 files or 4 GB.
 */
export class ZipWriter {
  private offset = 0;
  private count = 0;

  constructor(private readonly directory: Spool) {}

  /** The next bytes of the archive. */
  async add(files: ZipFile[]): Promise<Buffer> {
    const [parts, records]: [Buffer[], Buffer[]] = [[], []];
    for (const { name, at, text } of files) {
      const plain = Buffer.from(text);
      const packed = deflateRawSync(plain);
      const sizes = { size: plain.length, packedSize: packed.length };
      const { header, record } = this.enter({ name, at, method: DEFLATED, checksum: crc32(plain), ...sizes });
      parts.push(header, packed);
      records.push(record);
    }
    await this.directory.append(Buffer.concat(records));
    return Buffer.concat(parts);
  }

  async *addSpooled(name: string, at: Date, content: Spool): AsyncGenerator<Buffer> {
    const { checksum, size } = content;
    const { header, record } = this.enter({ name, at, method: STORED, checksum, size, packedSize: size });
    await this.directory.append(record);
    yield header;
    yield* content.read();
  }

  async *end(): AsyncGenerator<Buffer> {
    const { count, offset } = this;
    const { size } = this.directory;
    yield* this.directory.read();
    if (count >= MAX_16 || offset + size >= MAX_32) {
      yield pack([4, 0x06064b50], [8, 44], [2, ZIP64_VERSION], [2, ZIP64_VERSION], [8, 0]);
      yield pack([8, count], [8, count], [8, size], [8, offset]);
      yield pack([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]);
    }
    const listed = Math.min(count, MAX_16);
    yield pack([4, 0x06054b50], [4, 0], [2, listed], [2, listed], [4, size], [4, Math.min(offset, MAX_32)], [2, 0]);
  }

  /** What goes before a file's content, and its record in the directory. */
  private enter(entry: Entry): { header: Buffer; record: Buffer } {
    const name = Buffer.from(entry.name);
    const isFar = this.offset >= MAX_32;
    const extra = isFar ? pack([2, 1], [2, 8], [8, this.offset]) : pack();
    const facts = Buffer.concat([
      pack([2, isFar ? ZIP64_VERSION : 20], [2, UTF8_NAMES], [2, entry.method], [4, dosTime(entry.at)]),
      pack([4, entry.checksum], [4, entry.packedSize], [4, entry.size], [2, name.length]),
    ]);
    const header = Buffer.concat([pack([4, 0x04034b50]), facts, pack([2, 0]), name]);
    const place = pack([2, extra.length], [2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(this.offset, MAX_32)]);
    const record = Buffer.concat([pack([4, 0x02014b50], [2, ZIP64_VERSION]), facts, place, name, extra]);
    this.offset += header.length + entry.packedSize;
    this.count++;
    return { header, record };
  }
}
