import { commands, queries, type TestSet, type TestSetKind, type TestSetReport } from '@pos/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCall, useShop, useTask } from '@/data';
import { useText } from '@/i18n';
import { testSetsText } from '@/i18n/test-sets';
import { pickFile, shareFile } from '@/platform/files';
import { type Action, Button, confirm, Notice, Row } from '@/ui';
import { useLongCall } from '../spreadsheets';
import { DocumentList, UploadList } from './document-lists';
import { ProblemList } from './problem-list';
import { SetStanding } from './set-standing';
import { SimulationSheet } from './simulation-sheet';

export function TestSetPanel({ kind, set }: { kind: TestSetKind; set: TestSet | undefined }) {
  const t = useText(testSetsText);
  const [call, longCall, shop, task] = [useCall(), useLongCall(), useShop(), useTask()];
  const [refused, setRefused] = useState<(TestSetReport & { fileName: string }) | null>(null);
  const [isRenumbering, setIsRenumbering] = useState(false);
  const [pressed, setPressed] = useState('');

  const action = (label: string, icon: Action['icon'], work: () => Promise<unknown>): Action => ({
    label,
    icon,
    loading: task.isRunning && pressed === label,
    disabled: task.isRunning && pressed !== label,
    onPress() {
      setPressed(label);
      void task.run(work);
    },
  });

  async function replace(): Promise<void> {
    const isUnsent = !set || set.status === 'ready' || set.status === 'rejected';
    if (!isUnsent && !(await confirm({ title: t.replace, message: t.replaceQuestion, confirmLabel: t.replace })))
      return;
    if (kind === 'simulation') return set ? setIsRenumbering(true) : void (await call(commands.prepareSimulation, {}));
    const file = await pickFile();
    if (!file) return;
    setRefused(null);
    const report = await longCall(queries.loadTestSet, { kind, fileName: file.name, file: file.bytes });
    if (report.problemCount > 0) setRefused({ ...report, fileName: file.name });
    await shop.pull();
  }

  /** The main one first. */
  function actionsOn({ id, status }: TestSet): Action[] {
    const send = () => call(commands.sendTestSet, { id });
    const resume = (arrived?: boolean) => () => call(commands.resumeTestSet, { id, arrived });
    const other = action(kind === 'simulation' ? t.prepareAgain : t.loadAnother, 'file-replace-outline', replace);
    const restart = action(t.restart, 'restart', async () => {
      const question = { title: t.restart, message: t.restartQuestion, confirmLabel: t.restart };
      if (status === 'rejected' || (await confirm(question))) await send();
    });
    const archive = action(t.downloadAll, 'folder-zip-outline', async () => {
      const bytes = await longCall(queries.getTestArchive, { id });
      await shareFile({ name: `certificacion-${kind}.zip`, mimeType: 'application/zip', bytes });
    });
    return {
      ready: [action(t.send, 'send-outline', send), other],
      sending: [action(t.pause, 'pause', () => call(commands.pauseTestSet, { id }))],
      paused: [action(t.resume, 'play-outline', resume()), restart, other],
      unconfirmed: [
        action(t.arrived, 'check', resume(true)),
        action(t.notArrived, 'send-outline', resume(false)),
        restart,
      ],
      rejected: [restart, other],
      accepted: [archive, restart, other],
    }[status];
  }

  const first =
    kind === 'simulation' ? action(t.prepare, 'flask-outline', replace) : action(t.load, 'file-excel-outline', replace);
  const isChoice = set?.status === 'unconfirmed' || set?.status === 'sending';
  return (
    <>
      {set && <SetStanding set={set} />}
      {task.error && <Notice tone="error" message={task.error} />}
      <Row wrap>
        {(set ? actionsOn(set) : [first]).map((some, index) => (
          <Button
            key={some.label}
            {...some}
            variant={index === 0 && !isChoice ? 'primary' : 'secondary'}
            style={styles.grow}
          />
        ))}
      </Row>
      {refused && <ProblemList {...refused} />}
      {set?.status === 'accepted' && <UploadList documents={set.documents.filter(({ summarized }) => summarized)} />}
      {set && <DocumentList set={set} />}
      {isRenumbering && <SimulationSheet onClose={() => setIsRenumbering(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
