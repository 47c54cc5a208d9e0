import fs from 'node:fs';

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncPath(path: string): void {
  const isFolder = fs.statSync(path).isDirectory();
  // Windows cannot open a folder, and journals its names anyway.
  if (isFolder && process.platform === 'win32') return;
  const fd = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(fd);
  } finally {
    fs.closeSync(fd);
  }
}
