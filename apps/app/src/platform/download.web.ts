import type { ServerFile } from './types';

/** For a file too large for memory: the browser fetches it with the session's cookie, and shows its progress. */
export async function downloadFile({ path, name }: ServerFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: path, download: name }).click();
}
