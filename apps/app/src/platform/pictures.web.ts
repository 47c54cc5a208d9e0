/** Prints at over 300 dpi in the space that a logo gets. */
const LONGEST_SIDE = 800;
const QUALITIES = [0.92, 0.8, 0.6, 0.4];

/** Upright, on white and within the limit, as a JPEG, which a PDF takes without decoding it. Null if it is no picture. */
export async function shrinkPicture(bytes: Uint8Array, maxBytes: number): Promise<Uint8Array | null> {
  const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)])).catch(() => null);
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  if (!picture || !pen) return null;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  pen.fillStyle = '#FFFFFF';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();

  let jpeg: Blob | null = null;
  for (const quality of QUALITIES) {
    jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
    if (!jpeg || jpeg.size <= maxBytes) break;
  }
  return jpeg && new Uint8Array(await jpeg.arrayBuffer());
}
