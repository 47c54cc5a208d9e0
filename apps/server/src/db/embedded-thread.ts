import { dirname } from 'node:path';
import { startWorker } from '../start-worker';
import type { WorkerMessage, WorkerRequest } from './embedded-worker';
import type { Rows, Run } from './engine';
import { demandRoom, lost } from './faults';

/** Recovering from a crash writes a checkpoint, and may start a new file of the log. */
const ROOM_TO_OPEN_BYTES = 64 * 1024 * 1024;

/** One life of the embedded database. */
export interface EmbeddedThread {
  run: Run;
  /** Why it runs nothing any more. */
  crash: Error | undefined;
  close(): Promise<void>;
}

export async function startEmbeddedThread(
  dir: string,
  onNotify: (channel: string, payload: string) => void,
): Promise<EmbeddedThread> {
  demandRoom(dirname(dir), ROOM_TO_OPEN_BYTES);
  const worker = startWorker('embedded-worker', import.meta.url, { workerData: dir });
  const replies: { resolve(rows: Rows): void; reject(error: Error): void }[] = [];
  const nextReply = (): Promise<Rows> => new Promise((resolve, reject) => replies.push({ resolve, reject }));
  const post = (request: WorkerRequest): void => worker.postMessage(request);
  const exited = new Promise<void>((resolve) =>
    worker.once('exit', () => {
      thread.crash ??= lost(new Error('The embedded database has stopped'));
      for (const reply of replies.splice(0)) reply.reject(thread.crash);
      resolve();
    }),
  );
  const thread: EmbeddedThread = {
    crash: undefined,
    run(sql, params) {
      if (thread.crash) return Promise.reject(thread.crash);
      post({ sql, params });
      return nextReply();
    },
    close() {
      if (!thread.crash) post('close');
      return exited;
    },
  };
  worker.on('message', (message: WorkerMessage) => {
    if ('channel' in message) return onNotify(message.channel, message.payload);
    if (!('fault' in message)) return replies.shift()?.resolve(message);
    const error = Object.assign(new Error(), message.fault);
    if (message.isFatal) {
      thread.crash = lost(error);
      void worker.terminate();
    }
    replies.shift()?.reject(error);
  });
  worker.on('error', (error: Error) => {
    thread.crash = lost(error);
  });
  await nextReply();
  return thread;
}
