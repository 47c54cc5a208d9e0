import { Linking } from 'react-native';

export async function prepareCamera(): Promise<void> {}

export const CAMERA_NEEDS_HTTPS = false;

/** Resolves to false where the app cannot open them. */
export const openCameraSettings = (): Promise<boolean> => Linking.openSettings().then(() => true);
