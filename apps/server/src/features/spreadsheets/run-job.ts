import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { type Refusal, Refused } from '@pos/core';
import { startWorker } from '../../start-worker';
import type { SheetJobs, SheetReply } from './sheet-worker';

const MAX_HEAP_MB = 2048;
/** The thread waits for a preview's next request, and then gives its memory back. */
const IDLE_MS = 30_000;
const OUT_OF_MEMORY: Refusal = { code: 'file_unreadable', fault: 'too_big', row: null };

let lastJob: Promise<unknown> = Promise.resolve();
let worker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function dismissWorker(): void {
  void worker?.terminate();
  worker = undefined;
}

async function runInWorker(job: keyof SheetJobs, input: unknown): Promise<unknown> {
  clearTimeout(idleTimer);
  worker ??= startWorker('sheet-worker', import.meta.url, { resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB } });
  worker.ref();
  worker.postMessage({ job, input });
  const [reply] = (await once(worker, 'message').catch((error: NodeJS.ErrnoException) => {
    dismissWorker();
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new Refused(OUT_OF_MEMORY) : error;
  })) as [SheetReply];
  worker.unref();
  idleTimer = setTimeout(dismissWorker, IDLE_MS).unref();
  if ('output' in reply) return reply.output;
  throw 'problem' in reply ? new Refused(reply.problem) : reply.error;
}

/** Reads a file in a thread of its own, so that sales go on; one at a time, which bounds the memory. */
export function runJob<Job extends keyof SheetJobs>(
  job: Job,
  input: SheetJobs[Job]['input'],
): Promise<SheetJobs[Job]['output']> {
  const result = lastJob.then(() => runInWorker(job, input));
  lastJob = result.then(
    () => {},
    () => {},
  );
  return result as Promise<SheetJobs[Job]['output']>;
}
