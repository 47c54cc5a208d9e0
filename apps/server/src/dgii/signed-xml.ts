import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { Refused } from '@pos/core';
import { startWorker } from '../start-worker';
import type { SignatureCheck, XmlTree } from './signature-check';

const MAX_TAGS = 100_000;
const MAX_NAMESPACES = 20;
const MAX_WAITING = 20;
const TIME_LIMIT_MS = 20_000;
const MAX_HEAP_MB = 512;

let thread: Promise<Worker> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();
let waiting = 0;

const exceeds = (text: string, mark: string, limit: number): boolean => text.split(mark, limit + 2).length > limit + 1;

async function startThread(): Promise<Worker> {
  const resourceLimits = { maxOldGenerationSizeMb: MAX_HEAP_MB };
  const worker = startWorker('signature-worker', import.meta.url, { resourceLimits });
  await once(worker, 'message');
  return worker;
}

async function checkInThread(text: string): Promise<SignatureCheck> {
  thread ??= startThread().catch((error: unknown) => {
    thread = undefined;
    throw error;
  });
  const worker = await thread;
  try {
    worker.ref();
    worker.postMessage(text);
    return (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) }))[0];
  } catch {
    thread = undefined;
    void worker.terminate();
    throw new Refused({ code: 'receiver_busy' });
  } finally {
    worker.unref();
  }
}

/**
 * Verifies a file from anyone. What is plainly no fiscal document is refused unparsed; the rest waits for a thread of
 * its own, so that no file can hold up a sale.
 */
export async function readSignedXml(bytes: Uint8Array): Promise<SignatureCheck> {
  const text = isUtf8(bytes) ? new TextDecoder().decode(bytes) : '';
  const isUnfit =
    !text.trimStart().startsWith('<') ||
    /<!DOCTYPE|\0/.test(text) ||
    exceeds(text, '<', MAX_TAGS) ||
    exceeds(text, 'xmlns', MAX_NAMESPACES);
  if (isUnfit) return { fault: 'specification' };
  if (waiting >= MAX_WAITING) throw new Refused({ code: 'receiver_busy' });
  waiting++;
  const job = lastJob.then(() => checkInThread(text)).finally(() => waiting--);
  lastJob = job.catch(() => {});
  return job;
}

/** The elements at a path of child names, such as "Encabezado/IdDoc". */
export const allAt = (tree: XmlTree, path: string): XmlTree[] =>
  path
    .split('/')
    .reduce((parents, name) => parents.flatMap(({ children }) => children.filter((at) => at.name === name)), [tree]);

export const textAt = (tree: XmlTree, path: string): string | null => allAt(tree, path)[0]?.text.trim() || null;
