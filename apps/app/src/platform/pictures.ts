import { base64 } from '@scure/base';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SIDES = [800, 560, 400, 280, 200];

/** Upright and within the limit. A PNG stays one, since a JPEG would turn its clear parts black. Null if it is no picture. */
export async function shrinkPicture(bytes: Uint8Array, maxBytes: number): Promise<Uint8Array | null> {
  const format = bytes[0] === 0x89 ? SaveFormat.PNG : SaveFormat.JPEG;
  const source = ImageManipulator.manipulate(`data:image/${format};base64,${base64.encode(bytes)}`);
  const picture = await source.renderAsync().catch(() => null);
  if (!picture) return null;
  let small = bytes;
  for (const side of SIDES) {
    const width = Math.ceil(picture.width * Math.min(1, side / Math.max(picture.width, picture.height)));
    const resized = await ImageManipulator.manipulate(picture).resize({ width }).renderAsync();
    small = base64.decode((await resized.saveAsync({ format, compress: 0.9, base64: true })).base64 ?? '');
    if (small.length <= maxBytes) break;
  }
  return small;
}
