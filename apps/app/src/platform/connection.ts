import Constants from 'expo-constants';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { preferences } from './preferences';
import type { Connection } from './types';

const TOKEN_KEY = 'session';
const SERVER_KEY = 'server';
const NOT_IN_BACKUPS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** React Native's WebSocket takes headers, which the DOM's types do not know. */
const SocketWithHeaders = WebSocket as unknown as new (
  url: string,
  protocols: null,
  options: { headers: object },
) => WebSocket;

let token: string | null | undefined;

export const connection: Connection = {
  deviceKind: 'phone',
  deviceName: (Constants.deviceName || Platform.OS).slice(0, 80),
  serverUrl: () => preferences.get(SERVER_KEY) ?? '',
  setServerUrl: (url) => preferences.set(SERVER_KEY, url),
  token() {
    if (token === undefined) token = getItem(TOKEN_KEY);
    return token;
  },
  async setToken(next) {
    await (next === null ? deleteItemAsync(TOKEN_KEY) : setItemAsync(TOKEN_KEY, next, NOT_IN_BACKUPS));
    token = next;
  },
  createSocket: (url) =>
    new SocketWithHeaders(url, null, { headers: { authorization: `Bearer ${connection.token()}` } }),
  onNetworkChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
