import type { Connection } from './types';

const channel = new BroadcastChannel('shop');

function listen(target: EventTarget, events: string[], listener: () => void): () => void {
  for (const event of events) target.addEventListener(event, listener);
  return () => {
    for (const event of events) target.removeEventListener(event, listener);
  };
}

/** In this order, since each browser also claims to be those after it. */
const BROWSERS = {
  Edge: 'Edg',
  Opera: 'OPR',
  Samsung: 'Samsung',
  Firefox: 'Firefox|FxiOS',
  Chrome: 'Chrome|CriOS',
  Safari: 'Safari',
};
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Mac: 'Mac',
  Chromebook: 'CrOS',
  Linux: 'Linux',
};

const firstNamed = (marks: Record<string, string>): string | undefined =>
  Object.entries(marks).find(([, mark]) => new RegExp(mark).test(navigator.userAgent))?.[0];

export const connection: Connection = {
  deviceKind: 'browser',
  deviceName: [firstNamed(BROWSERS), firstNamed(SYSTEMS)].filter(Boolean).join(' · ') || 'Web',
  serverUrl: () => location.origin,
  setServerUrl: null,
  token: () => null,
  setToken: async () => {},
  createSocket: (url) => new WebSocket(url),
  tabs: { notify: () => channel.postMessage(null), subscribe: (listener) => listen(channel, ['message'], listener) },
  onNetworkChange: (listener) => listen(window, ['online', 'offline', 'focus'], listener),
};
