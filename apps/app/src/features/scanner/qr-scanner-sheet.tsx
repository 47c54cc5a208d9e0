import { Sheet } from '@/ui';
import { CameraPane } from './camera-pane';

interface QrScannerSheetProps {
  title: string;
  aim: string;
  onCode(code: string): void;
  onClose(): void;
}

export function QrScannerSheet({ title, aim, onCode, onClose }: QrScannerSheetProps) {
  return (
    <Sheet visible title={title} onClose={onClose}>
      <CameraPane reads="qr" aim={aim} onCode={onCode} />
    </Sheet>
  );
}
