import { Camera, CameraView } from 'expo-camera';
import { type ComponentProps, useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { scannerText } from '@/i18n/scanner';
import { CAMERA_NEEDS_HTTPS, openCameraSettings, prepareCamera } from '@/platform/camera';
import { LoadingState, Notice, sizes, Text } from '@/ui';

/** The camera reports a code again and again while it is in view; it counts anew only after being out of it this long. */
const OUT_OF_VIEW_MS = 2000;
const SETTINGS: Record<'products' | 'qr', ComponentProps<typeof CameraView>['barcodeScannerSettings']> = {
  products: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39'] },
  qr: { barcodeTypes: ['qr'] },
};

type State = 'asking' | 'ready' | 'denied' | 'failed';

interface CameraPaneProps {
  reads?: keyof typeof SETTINGS;
  /** What to point the camera at. */
  aim?: string;
  onCode(code: string): void;
}

export function CameraPane({ reads = 'products', aim, onCode }: CameraPaneProps) {
  const t = useText(scannerText);
  const [state, setState] = useState<State>('asking');
  const [explainsSettings, setExplainsSettings] = useState(false);
  const lastSeen = useRef({ code: '', at: 0 });

  useEffect(() => {
    if (CAMERA_NEEDS_HTTPS) return;
    Promise.all([Camera.requestCameraPermissionsAsync(), prepareCamera()]).then(
      ([{ granted }]) => setState(granted ? 'ready' : 'denied'),
      () => setState('failed'),
    );
    const onReturn = AppState.addEventListener('change', async () => {
      if ((await Camera.getCameraPermissionsAsync()).granted) setState('ready');
    });
    return () => onReturn.remove();
  }, []);

  function onScanned({ data: code }: { data: string }): void {
    const isNew = code !== lastSeen.current.code || Date.now() - lastSeen.current.at > OUT_OF_VIEW_MS;
    lastSeen.current = { code, at: Date.now() };
    if (isNew) onCode(code);
  }

  if (CAMERA_NEEDS_HTTPS) return <Notice tone="warning" message={t.needsHttps} />;
  if (state === 'asking') return <LoadingState />;
  if (state === 'failed') return <Notice tone="warning" message={reads === 'qr' ? t.qrFailed : t.failed} />;
  if (state === 'denied') {
    const openSettings = async (): Promise<void> => setExplainsSettings(!(await openCameraSettings()));
    return (
      <>
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title={t.denied}
          message={reads === 'qr' ? t.qrDeniedHelp : t.deniedHelp}
          action={{ label: t.settings, onPress: openSettings }}
        />
        {explainsSettings && <Notice tone="info" message={t.browserSettings} />}
      </>
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SETTINGS[reads]}
          onBarcodeScanned={onScanned}
          onMountError={() => setState('failed')}
        />
      </View>
      <Text variant="secondary" align="center">
        {aim ?? t.aim}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: 240, borderRadius: sizes.radius, overflow: 'hidden' } });
