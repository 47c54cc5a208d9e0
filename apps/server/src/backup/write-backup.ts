import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Engine } from '../db/engine';
import { demandRoom } from '../db/faults';
import { syncPath } from '../store/sync-path';
import { ARCHIVE_FORMAT, ARCHIVE_KIND, type Contents, type Part, verifyArchive, writeArchive } from './archive';
import { type Snapshot, withEmbeddedSnapshot, withServerSnapshot } from './snapshot';

/** How long a sale may have to wait for the embedded database. */
const SLICE_MS = 3;
const MAX_SLICE_BLOCKS = 64;
/** A backup gives up rather than fill a disk that the shop may be selling from. */
const ROOM_LEFT_BYTES = 128 * 1024 * 1024;
export const DRAFT_SUFFIX = '.partial';

export interface Source {
  engine: Engine;
  embedded: boolean;
}

export interface Backup extends Contents {
  path: string;
  sizeBytes: number;
}

async function* partsOf(snapshot: Snapshot, madeAt: Date, checkMayGoOn: () => void): AsyncGenerator<Part> {
  const { migrations, keyFingerprint } = snapshot;
  yield {
    header: { kind: ARCHIVE_KIND, format: ARCHIVE_FORMAT, madeAt: madeAt.toISOString(), migrations, keyFingerprint },
  };
  for (const table of snapshot.tables) {
    yield { heading: { table: table.name, columns: table.columns.map(({ name }) => name) } };
    for (let from = 0, size = 1; from < table.blocks; ) {
      checkMayGoOn();
      const started = performance.now();
      const rows = await snapshot.read(table, from, from + size);
      from += size;
      size = performance.now() - started > SLICE_MS ? Math.ceil(size / 2) : Math.min(size + 1, MAX_SLICE_BLOCKS);
      yield { rows };
    }
  }
}

/** The file takes its name only once it is on the disk and has been read back whole. */
export async function writeBackup(
  { engine, embedded }: Source,
  path: string,
  madeAt: Date,
  signal?: AbortSignal,
): Promise<Backup> {
  const draft = `${path}.${randomUUID()}${DRAFT_SUFFIX}`;
  const withSnapshot = embedded ? withEmbeddedSnapshot : withServerSnapshot;
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  function checkMayGoOn(): void {
    signal?.throwIfAborted();
    demandRoom(dirname(path), ROOM_LEFT_BYTES);
  }
  try {
    await withSnapshot(engine, (snapshot) => writeArchive(draft, partsOf(snapshot, madeAt, checkMayGoOn)));
    const contents = await verifyArchive(draft);
    renameSync(draft, path);
    syncPath(dirname(path));
    return { ...contents, path, sizeBytes: statSync(path).size };
  } finally {
    rmSync(draft, { force: true });
  }
}
