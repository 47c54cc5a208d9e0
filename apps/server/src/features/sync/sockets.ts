import { Refused, SOCKET_ACCESS_ENDED } from '@pos/core';
import type { WebSocket } from 'ws';
import type { ChangeFeed } from '../../db/change-feed';
import { type Caller, identify } from '../../requests/actor';
import type { Services } from '../../services';

/** Also keeps proxies from closing a quiet socket. */
const HEARTBEAT_MS = 25_000;
/** A burst of writes is told once in this time. */
const QUIET_MS = 100;
/** A browser has one for each tab. */
const MAX_SOCKETS_A_SESSION = 20;
const CLOSE_CODES = { takesNoData: 1003, failed: 1011, tryLater: 1013 };

/** Tells devices that there is something to pull, and nothing else. Access is checked before each message. */
export function createSocketHub(services: Services, feed: ChangeFeed): (socket: WebSocket, caller: Caller) => void {
  const pokers = new Map<string, Set<() => void>>();
  const socketCounts = new Map<string, number>();
  const pokeAll = (group: Set<() => void> | undefined): void => {
    for (const poke of group ?? []) poke();
  };
  feed.on('change', (businessId) => pokeAll(pokers.get(businessId)));
  feed.on('gap', () => pokers.forEach(pokeAll));

  return (socket, caller) => {
    const { sessionId } = caller;
    const others = socketCounts.get(sessionId) ?? 0;
    if (others >= MAX_SOCKETS_A_SESSION) return socket.close(CLOSE_CODES.tryLater);
    socketCounts.set(sessionId, others + 1);
    socket.on('message', () => socket.close(CLOSE_CODES.takesNoData));
    let stale = false;
    let telling = false;
    let answered = true;

    async function poke(): Promise<void> {
      stale = true;
      if (telling) return;
      telling = true;
      try {
        while (stale && socket.readyState === socket.OPEN) {
          stale = false;
          const { version } = await identify(services, caller);
          socket.send(JSON.stringify({ version }));
          await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
        }
      } catch (error) {
        if (!(error instanceof Refused)) services.logError(error, 'telling a device of changes');
        socket.close(error instanceof Refused ? SOCKET_ACCESS_ENDED : CLOSE_CODES.failed);
      }
      telling = false;
    }

    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
      void poke();
    }, HEARTBEAT_MS);
    socket.on('pong', () => {
      answered = true;
    });
    const group = pokers.get(caller.businessId) ?? new Set();
    pokers.set(caller.businessId, group.add(poke));
    socket.once('close', () => {
      clearInterval(heartbeat);
      const left = (socketCounts.get(sessionId) ?? 1) - 1;
      if (left > 0) socketCounts.set(sessionId, left);
      else socketCounts.delete(sessionId);
      group.delete(poke);
      if (group.size === 0) pokers.delete(caller.businessId);
    });
    void poke();
  };
}
