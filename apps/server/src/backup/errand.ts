// The embedded database serves one process, so the command line asks a running server for a backup through its folder.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../store/operator-error';
import type { Backup } from './write-backup';

const LOOK_EVERY_MS = 500;
/** A server that is at work touches the request more often than this. */
const SILENCE_MS = 20_000;
const REQUEST = '.request';

type Answer = { backup: Backup } | { error: string };

const errandFolder = (dataDir: string): string => join(dataDir, 'errands');

function writeWhole(path: string, content: string): void {
  fs.writeFileSync(`${path}.new`, content);
  fs.renameSync(`${path}.new`, path);
}

export async function askServerForBackup(dataDir: string, path: string): Promise<Backup> {
  const request = join(errandFolder(dataDir), randomUUID() + REQUEST);
  const reply = `${request}.answer`;
  const unanswered = new OperatorError(`${dataDir} is in use, and no server answers there. Try again in a moment.`);
  if (!fs.existsSync(errandFolder(dataDir))) throw unanswered;
  writeWhole(request, path);
  try {
    while (!fs.existsSync(reply)) {
      if (Date.now() - fs.statSync(request).mtimeMs > SILENCE_MS) throw unanswered;
      await sleep(LOOK_EVERY_MS / 5);
    }
    const answer: Answer = JSON.parse(fs.readFileSync(reply, 'utf8'));
    if ('error' in answer) throw new OperatorError(answer.error);
    return answer.backup;
  } finally {
    for (const file of [request, reply]) fs.rmSync(file, { force: true });
  }
}

/** Until the returned function is called. */
export function answerErrands(
  dataDir: string,
  backUp: (path: string) => Promise<Backup>,
  onError: (error: unknown) => void,
): () => void {
  const folder = errandFolder(dataDir);
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { mode: 0o700 });
  const taken = new Set<string>();

  async function answer(request: string): Promise<void> {
    const outcome: Answer = await backUp(fs.readFileSync(request, 'utf8')).then(
      (backup) => ({ backup }),
      (error: Error) => ({ error: error.message }),
    );
    writeWhole(`${request}.answer`, JSON.stringify(outcome));
  }

  async function look(): Promise<void> {
    const names = await fs.promises.readdir(folder).catch(() => []);
    for (const request of names.filter((name) => name.endsWith(REQUEST)).map((name) => join(folder, name))) {
      // Its asker may have just removed it.
      await fs.promises.utimes(request, new Date(), new Date()).catch(() => {});
      if (!taken.has(request)) answer(request).catch(onError);
      taken.add(request);
    }
  }
  const timer = setInterval(look, LOOK_EVERY_MS).unref();
  return () => clearInterval(timer);
}
