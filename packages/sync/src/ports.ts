/** Text by key, durable on the device. Keys are ASCII. Several tabs may share one store. */
export interface Store {
  /** Every record whose key starts with one of the prefixes, as of one moment. */
  read(prefixes: readonly string[]): Promise<Map<string, string>>;
  /**
   * Writes all of `changes` or none, and resolves once they are on disk. Null deletes a key, or expects its absence.
   * Resolves to false, writing nothing, unless each key of `expected` holds that value.
   */
  write(changes: StoreRecords, expected?: StoreRecords): Promise<boolean>;
}
export type StoreRecords = Readonly<Record<string, string | null>>;

/** The device's store refused a read or a write, so the command was not shown as saved. */
export class StoreFailed extends Error {
  constructor(cause: unknown) {
    super("The device's storage is full or unavailable", { cause });
    this.name = 'StoreFailed';
  }
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

/** The work's result, or undefined once the time is up. The work itself goes on. */
export function within<T>(clock: Clock, limitMs: number, work: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(limitMs, () => resolve(undefined));
    work.finally(cancel).then(resolve, reject);
  });
}

export interface FetchReply {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export type Fetch = (
  url: string,
  request: {
    method: string;
    headers: Record<string, string>;
    body?: string | Uint8Array<ArrayBuffer>;
    signal: AbortSignal;
  },
) => Promise<FetchReply>;

export interface SocketListener {
  onMessage(text: string): void;
  /** Also when the socket never opened. */
  onClose(code: number): void;
}

/** Opens a WebSocket to a path of the server, with the session's credentials. */
export type OpenSocket = (path: string, listener: SocketListener) => { close(): void };

/** Tells the other tabs that the store changed. It only makes them quicker to show it. */
export interface TabNotifier {
  notify(): void;
  subscribe(listener: () => void): () => void;
}
