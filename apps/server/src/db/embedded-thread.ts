import { dirname } from 'node:path';
import { startWorker } from '../start-worker';
import { type RowReader, rowReader } from './column-types';
import type { Statement, TextRows } from './embedded-protocol';
import type { Answer, WorkerMessage, WorkerRequest } from './embedded-worker';
import { type Run, statementName } from './engine';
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
  const replies: { resolve(rows: TextRows): void; reject(error: Error): void }[] = [];
  const nextReply = (): Promise<TextRows> => new Promise((resolve, reject) => replies.push({ resolve, reject }));
  const post = (request: WorkerRequest): void => worker.postMessage(request);
  const readers = new Map<string | undefined, RowReader>();
  /** Statements that start together go in one message, since each wakes the other thread. */
  const gathered: Statement[] = [];
  const postGathered = (): void => post(gathered.splice(0));
  const exited = new Promise<void>((resolve) =>
    worker.once('exit', () => {
      thread.crash ??= lost(new Error('The embedded database has stopped'));
      for (const reply of replies.splice(0)) reply.reject(thread.crash);
      resolve();
    }),
  );
  const thread: EmbeddedThread = {
    crash: undefined,
    async run(sql, params) {
      if (thread.crash) throw thread.crash;
      const name = params ? statementName(sql) : undefined;
      const known = readers.get(name);
      if (gathered.push({ sql, params, name, describe: !known }) === 1) process.nextTick(postGathered);
      const { columns = [], rows, count } = await nextReply();
      const read = known ?? rowReader(columns);
      if (name) readers.set(name, read);
      return { rows: rows.map(read), count };
    },
    close() {
      if (!thread.crash) post('close');
      return exited;
    },
  };
  function errorOf({ fault, isFatal }: Exclude<Answer, TextRows>): Error {
    const error = Object.assign(new Error(), fault);
    if (isFatal) {
      thread.crash = lost(error);
      void worker.terminate();
    }
    return error;
  }
  worker.on('message', (message: WorkerMessage) => {
    if (!Array.isArray(message)) return onNotify(message.channel, message.payload);
    for (const answer of message) {
      if ('fault' in answer) replies.shift()?.reject(errorOf(answer));
      else replies.shift()?.resolve(answer);
    }
  });
  worker.on('error', (error: Error) => {
    thread.crash = lost(error);
  });
  await nextReply();
  return thread;
}
