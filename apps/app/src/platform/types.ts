import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
/** What each pair of phone and web twins has in common. */

export interface Preferences {
  get(key: string): string | null;
  set(key: string, value: string): void;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SharedFile extends PickedFile {
  mimeType: string;
}

/** How this installation of the app reaches its server. */
export interface Connection {
  deviceKind: 'browser' | 'phone';
  deviceName: string;
  /** Empty until a phone has been told. */
  serverUrl(): string;
  /** Null in a browser, whose server is the page's own. */
  setServerUrl: ((url: string) => void) | null;
  /** Null in a browser, whose session is a cookie. */
  token(): string | null;
  setToken(token: string | null): Promise<void>;
  createSocket(url: string): WebSocket;
  tabs?: { notify(): void; subscribe(listener: () => void): () => void };
  /** Calls back when the network may have come or gone. Returns a function that stops it. */
  onNetworkChange(listener: () => void): () => void;
}

/** By `KeyboardEvent.key`. `typing` gets any character that no field would. */
export type Hotkeys = Partial<Record<string, () => void>>;

export interface ScannerCatcherProps {
  /** For screens on which a typist taken for a scanner loses less than a short code taken for typing. */
  anyLength?: boolean;
  /** In a browser, keeps digits from the field until they prove to be typed, so that a scan draws nothing but its result. */
  holdsDigits?: boolean;
  onCode(code: string): void;
}

/** The props of a text field that a scanner must not fill. */
export interface GuardedField {
  value: string;
  onChange(text: string): void;
  onSubmitEditing?(): void;
}

export interface ServerFile {
  /** From the server's root. */
  path: string;
  name: string;
  mimeType: string;
}

export type PlainButtonType = ComponentType<Pick<ViewProps, 'style' | 'children'> & { onPress(): void }> | null;
