import { setMaxListeners } from 'node:events';
import { DgiiFailure } from './failure';
import { type Message, networkReason, type Reply, ReplyTooLarge, sendHttp } from './http';

/** Room for a remark on each line of the longest invoice. */
const MAX_REPLY_BYTES = 1024 * 1024;

/** HTTP to DGII. */
export class Transport {
  private readonly closing = new AbortController();

  constructor(private readonly timeoutMs: number) {
    setMaxListeners(0, this.closing.signal);
  }

  async send({ url, ...message }: Message & { url: string }): Promise<Reply> {
    const { signal } = this.closing;
    try {
      return await sendHttp(new URL(url), message, {
        signal,
        timeoutMs: this.timeoutMs,
        maxReplyBytes: MAX_REPLY_BYTES,
      });
    } catch (error) {
      if (error instanceof ReplyTooLarge) throw new DgiiFailure('unexpected', error.message);
      throw new DgiiFailure('unreachable', signal.aborted ? 'The server is shutting down' : networkReason(error));
    }
  }

  close(): void {
    this.closing.abort();
  }
}
