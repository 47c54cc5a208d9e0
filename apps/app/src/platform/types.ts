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
