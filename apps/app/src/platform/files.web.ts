import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, SharedFile } from './types';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File([new Uint8Array(bytes)], name, { type: mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Browsers refuse to share some file types, and any file that took long to prepare after the tap.
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) download(file);
  }
}

/** Some computers have a share sheet too, but it cannot put a file in a folder. */
export async function saveFile(file: SharedFile): Promise<void> {
  if (matchMedia('(pointer: coarse)').matches) return shareFile(file);
  download(new File([new Uint8Array(file.bytes)], file.name, { type: file.mimeType }));
}

/** Resolves to null when the user picks nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
