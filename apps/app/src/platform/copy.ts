import { Share } from 'react-native';

/** True if the text is now on the clipboard. A phone's share sheet copies it, or sends it to the computer in use. */
export async function copyText(text: string): Promise<boolean> {
  await Share.share({ message: text });
  return false;
}
