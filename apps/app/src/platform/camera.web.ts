/** By default the decoder would be fetched from a public CDN, which fails offline and in silence. */
export async function prepareCamera(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/${name}` } });
}

export const CAMERA_NEEDS_HTTPS = !window.isSecureContext;

/** A page cannot open the browser's settings. */
export const openCameraSettings = async (): Promise<boolean> => false;
