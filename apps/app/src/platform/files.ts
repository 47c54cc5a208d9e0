import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { TurboModuleRegistry } from 'react-native';
import type { PickedFile, SharedFile } from './types';

async function writeToCache(name: string, bytes: Uint8Array): Promise<string> {
  const file = new File(Paths.cache, name.replace(/[^\w.-]/g, '_'));
  // react-native-blob-util throws on import where its native module is absent, as in Expo Go.
  if (TurboModuleRegistry.get('ReactNativeBlobUtil')) {
    const { default: blobUtil }: typeof import('react-native-blob-util') = require('react-native-blob-util');
    await blobUtil.fs.writeFile(decodeURI(file.uri.replace('file://', '')), Array.from(bytes), 'ascii');
  } else {
    file.write(bytes);
  }
  return file.uri;
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  await shareAsync(await writeToCache(name, bytes), { mimeType, dialogTitle: name });
}

/** Resolves to null when the user picks nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  const bytes = await copy.bytes();
  // The picker's copy may be a signing certificate, which must not linger in the cache.
  copy.delete();
  return { name: asset.name, bytes };
}

/** For a file that is to be kept or uploaded somewhere, which on a phone also goes through the share sheet. */
export const saveFile = shareFile;
