import { Refused, SOCKET_ACCESS_ENDED } from '@pos/core';
import type { WebSocket } from 'ws';
import type { ChangeFeed } from '../../db/change-feed';
import { type Caller, enterBusiness } from '../../requests/actor';
import type { Services } from '../../services';

/** Also keeps proxies from closing a quiet socket. */
const HEARTBEAT_MS = 25_000;
/** A burst of writes is told once in this time. */
const QUIET_MS = 100;

/** Tells devices that there is something to pull, and nothing else. Access is checked before each message. */
export function createSocketHub(services: Services, feed: ChangeFeed): (socket: WebSocket, caller: Caller) => void {
  const pokers = new Map<string, Set<() => void>>();
  const pokeAll = (group: Set<() => void> | undefined): void => {
    for (const poke of group ?? []) poke();
  };
  feed.on('change', (businessId) => pokeAll(pokers.get(businessId)));
  feed.on('gap', () => pokers.forEach(pokeAll));

  const latestVersion = (caller: Caller): Promise<{ version: number }> =>
    services.db.transaction(async (tx) => {
      await enterBusiness(tx, caller, 'member', services.now());
      return tx.selectFrom('business_counters').select('version').executeTakeFirstOrThrow();
    });

  return (socket, caller) => {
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
          socket.send(JSON.stringify(await latestVersion(caller)));
          await new Promise((resolve) => setTimeout(resolve, QUIET_MS));
        }
      } catch (error) {
        if (!(error instanceof Refused)) services.logError(error, 'telling a device of changes');
        socket.close(error instanceof Refused ? SOCKET_ACCESS_ENDED : 1011);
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
      group.delete(poke);
      if (group.size === 0) pokers.delete(caller.businessId);
    });
    void poke();
  };
}
