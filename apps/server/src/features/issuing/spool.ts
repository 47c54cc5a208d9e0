import { randomUUID } from 'node:crypto';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

const READ_BYTES = 256 * 1024;

/** Bytes that belong at the end of a long download, kept on disk until then. */
export class Spool {
  size = 0;
  checksum = 0;

  private constructor(
    private readonly path: string,
    private readonly file: FileHandle,
  ) {}

  static async open(): Promise<Spool> {
    const path = join(tmpdir(), `pos-spool-${randomUUID()}`);
    const spool = new Spool(path, await open(path, 'wx+', 0o600));
    // Where an open file can be unlinked, a crash leaves nothing behind.
    await rm(path).catch(() => {});
    return spool;
  }

  async append(bytes: Buffer): Promise<void> {
    if (bytes.length === 0) return;
    await this.file.appendFile(bytes);
    this.size += bytes.length;
    this.checksum = crc32(bytes, this.checksum);
  }

  async *read(): AsyncGenerator<Buffer> {
    for (let position = 0; position < this.size; ) {
      const { buffer, bytesRead } = await this.file.read(Buffer.alloc(READ_BYTES), 0, READ_BYTES, position);
      if (bytesRead === 0) throw new Error('A spooled file was cut short');
      position += bytesRead;
      yield buffer.subarray(0, bytesRead);
    }
  }

  async close(): Promise<void> {
    await this.file.close();
    await rm(this.path, { force: true });
  }
}
