import { resolve } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Stands in for the server's `startWorker`: a worker starts in half the time from the build. */
export const startWorker = (name: string, _callerUrl: string, options: WorkerOptions): Worker =>
  new Worker(resolve(import.meta.dirname, '..', process.env.BUILD_DIR ?? 'dist', `${name}.js`), {
    ...options,
    execArgv: [],
  });
