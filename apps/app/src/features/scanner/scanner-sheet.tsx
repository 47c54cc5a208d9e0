import { type ReactNode, useState } from 'react';
import { commonText, useText } from '@/i18n';
import { scannerText } from '@/i18n/scanner';
import { Button, Sheet, TextInput } from '@/ui';
import { CameraPane } from './camera-pane';

interface ScannerSheetProps {
  onCode(code: string): void;
  onClose(): void;
  /** What came of the last code. */
  children?: ReactNode;
}

/** Reads codes with the camera, one after another. Typing one always works. */
export function ScannerSheet({ onCode, onClose, children }: ScannerSheetProps) {
  const t = useText(scannerText);
  const common = useText(commonText);
  const [typed, setTyped] = useState('');
  const submit = (): void => {
    if (typed.trim()) onCode(typed.trim());
    setTyped('');
  };
  return (
    <Sheet visible title={t.scan} onClose={onClose}>
      <CameraPane onCode={onCode} />
      {children}
      <TextInput
        kind="code"
        label={t.code}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={submit}
        trailing={<Button variant="text" label={common.add} onPress={submit} />}
      />
    </Sheet>
  );
}
