import { SOCKET_ACCESS_ENDED } from '@pos/core';
import { z } from 'zod';
import { parseJson } from './json';
import type { Clock, OpenSocket } from './ports';
import { backoffMs } from './scheduler';

const announcement = z.object({ version: z.number() });

interface FeedOptions {
  path: string;
  openSocket: OpenSocket;
  clock: Clock;
  random: () => number;
  onVersion(version: number): void;
  /** A working socket closed, or access ended. A request tells which of the network and the session is gone. */
  onLost(): void;
}

/** The socket on which the server says that there is something to pull. It reconnects until closed. */
export class ChangeFeed {
  private disconnect: (() => void) | undefined;
  private failures = 0;

  constructor(private readonly options: FeedOptions) {}

  /** Does nothing while connected or waiting to reconnect. */
  open(): void {
    if (this.disconnect) return;
    const { path, openSocket, clock, random, onVersion, onLost } = this.options;
    let listening = true;
    const socket = openSocket(path, {
      onMessage: (text) => {
        const message = parseJson(announcement, text);
        if (!listening || !message) return;
        this.failures = 0;
        onVersion(message.version);
      },
      onClose: (code) => {
        if (!listening) return;
        listening = false;
        if (this.failures === 0 || code === SOCKET_ACCESS_ENDED) onLost();
        this.disconnect = clock.after(backoffMs(this.failures++, random), () => {
          this.disconnect = undefined;
          this.open();
        });
      },
    });
    this.disconnect = () => {
      listening = false;
      socket.close();
    };
  }

  close(): void {
    this.disconnect?.();
    this.disconnect = undefined;
  }
}
