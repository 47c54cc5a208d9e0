import type { Connection } from './types';

const channel = new BroadcastChannel('shop');

function listen(target: EventTarget, events: string[], listener: () => void): () => void {
  for (const event of events) target.addEventListener(event, listener);
  return () => {
    for (const event of events) target.removeEventListener(event, listener);
  };
}

export const connection: Connection = {
  deviceKind: 'browser',
  deviceName: /\(([^;)]{1,80})/.exec(navigator.userAgent)?.[1] ?? 'Web',
  serverUrl: () => location.origin,
  setServerUrl: null,
  token: () => null,
  setToken: async () => {},
  createSocket: (url) => new WebSocket(url),
  tabs: { notify: () => channel.postMessage(null), subscribe: (listener) => listen(channel, ['message'], listener) },
  onNetworkChange: (listener) => listen(window, ['online', 'offline', 'focus'], listener),
};
