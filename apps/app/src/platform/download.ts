import { Unreachable } from '@pos/sync';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { connection } from './connection';
import type { ServerFile } from './types';

/** For a file too large for memory: the system writes it to disk, and then offers to share it. */
export async function downloadFile({ path, name, mimeType }: ServerFile): Promise<void> {
  const url = connection.serverUrl().replace(/\/+$/, '') + path;
  const options = { headers: { authorization: `Bearer ${connection.token()}` }, idempotent: true };
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), options).catch((error: unknown) => {
    throw new Unreachable('network', error);
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
