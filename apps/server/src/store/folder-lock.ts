import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { OperatorError } from './operator-error';

type Unlock = () => void;

export class FolderInUse extends OperatorError {}

/** macOS's O_EXLOCK, which Node passes through but does not name. */
const EXCLUSIVE_LOCK = 0x20;

function lockByFile(dir: string): Unlock {
  const { O_CREAT, O_RDWR, O_NONBLOCK } = fs.constants;
  const fd = fs.openSync(join(dir, 'lock'), O_CREAT | O_RDWR | O_NONBLOCK | EXCLUSIVE_LOCK);
  return () => fs.closeSync(fd);
}

/** The name comes from the folder's inode, so every path to the folder gives the same one. */
function lockByName(dir: string): Promise<Unlock> {
  const { dev, ino } = fs.statSync(dir, { bigint: true });
  const prefix = process.platform === 'win32' ? '\\\\.\\pipe\\' : '\0';
  const holder = createServer((socket) => socket.destroy()).unref();
  return new Promise((resolve, reject) => {
    holder.once('error', reject);
    holder.listen(`${prefix}invoicing-point-sale-${dev}-${ino}`, () => resolve(() => holder.close()));
  });
}

/**
 * A name reaches no further than its container, but flock(2) does. Node cannot call it, so the `flock` program locks
 * a descriptor that this process keeps open. Where that program is missing, the name is the only lock.
 */
async function lockAcrossContainers(dir: string): Promise<Unlock> {
  const releaseName = await lockByName(dir);
  const fd = fs.openSync(dir, 'r');
  let held = true;
  const unlock = (): void => {
    if (held) fs.closeSync(fd);
    held = false;
    releaseName();
  };
  if (spawnSync('flock', ['-n', '3'], { stdio: ['ignore', 'ignore', 'ignore', fd] }).status !== 1) return unlock;
  unlock();
  throw Object.assign(new Error('The folder is locked'), { code: 'EAGAIN' });
}

/**
 * Two processes on one embedded database would issue the same numbers. These locks are the kernel's, so a crash or
 * a power cut leaves nothing stale behind.
 */
export async function lockFolder(dir: string): Promise<Unlock> {
  try {
    if (process.platform === 'darwin') return lockByFile(dir);
    return await (process.platform === 'linux' ? lockAcrossContainers(dir) : lockByName(dir));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'EADDRINUSE' && code !== 'EAGAIN') throw error;
    throw new FolderInUse(
      `The data folder ${dir} is in use by another server. Stop that one and try again, or choose another folder with --data.`,
    );
  }
}
