import { Unreachable } from '@pos/sync';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { type AddressProblem, chooseServer, readServerAddress, useServerUrl, useSessionStore, useTask } from '@/data';
import { commonText, useText } from '@/i18n';
import { phonesText } from '@/i18n/phones';
import { connection } from '@/platform/connection';
import { Button, goBack, Notice, Text, TextInput } from '@/ui';
import { QrScannerSheet } from '../scanner';
import { Entrance } from './entrance';

export function ServerScreen() {
  const [t, common] = [useText(phonesText), useText(commonText)];
  const [current, task] = [useServerUrl(), useTask()];
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const [text, setText] = useState(current);
  const [problem, setProblem] = useState<AddressProblem | 'not_ours' | 'no_answer'>();
  const [isScanning, setIsScanning] = useState(false);
  if (!connection.setServerUrl) return <Redirect href="/" />;

  const address = readServerAddress(text);
  function type(next: string): void {
    setText(next);
    setProblem(undefined);
  }
  /** Only fills the field: its person sees where a code leads before anything is sent there. */
  function takeCode(code: string): void {
    const scanned = readServerAddress(code);
    setIsScanning(false);
    if (typeof scanned === 'string') setProblem(scanned);
    else type(scanned.origin);
  }
  async function connect(): Promise<void> {
    if (typeof address === 'string') return setProblem(address);
    setProblem(undefined);
    try {
      await chooseServer(address.origin);
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
      return setProblem(error.reason === 'not_the_api' ? 'not_ours' : 'no_answer');
    }
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }
  const submit = (): void => void task.run(connect);

  return (
    <Entrance title={t.connectTitle}>
      <Text color="onSurfaceVariant">{t.connectHelp}</Text>
      <Button variant="secondary" icon="qrcode-scan" label={t.scan} onPress={() => setIsScanning(true)} />
      <TextInput
        kind="code"
        inputMode="url"
        enterKeyHint="go"
        label={t.address}
        helper={t.addressHelp}
        error={problem && t.problems[problem]}
        value={text}
        onChange={type}
        onSubmitEditing={submit}
      />
      {typeof address !== 'string' && !address.isEncrypted && <Notice tone="warning" message={t.unencrypted} />}
      {isSignedIn && <Notice tone="info" message={t.signsOut} />}
      {task.error && <Notice tone="error" message={task.error} />}
      <Button size="large" label={t.connect} loading={task.isRunning} onPress={submit} />
      {current !== '' && <Button variant="text" label={common.cancel} onPress={() => goBack('/')} />}
      {isScanning && (
        <QrScannerSheet title={t.scan} aim={t.aim} onCode={takeCode} onClose={() => setIsScanning(false)} />
      )}
    </Entrance>
  );
}
