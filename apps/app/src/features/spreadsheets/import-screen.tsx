import { IMPORT_KINDS, type ImportKind } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSaveNotice } from '@/data';
import { useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import {
  type Action,
  Button,
  EmptyState,
  LoadingState,
  Notice,
  Row,
  Screen,
  Section,
  Segmented,
  SwitchInput,
  Text,
  useIsWide,
} from '@/ui';
import { useExport } from './buttons';
import { LISTS } from './calls';
import { Progress } from './progress';
import { Counts, ProblemList } from './report-lists';
import { Review } from './review';
import { type Importing, type Preview, useImport } from './use-import';

interface StepProps {
  kind: ImportKind;
  importing: Importing;
}

function useFrame(kind: ImportKind) {
  const t = useText(spreadsheetsText);
  return { title: t.import, subtitle: t.kinds[kind], back: `/${kind}`, width: 'form' } as const;
}

function PickStep({ kind, importing: { pick, isReading, error } }: StepProps) {
  const t = useText(spreadsheetsText);
  const isWide = useIsWide();
  const template = useExport({ endpoint: LISTS[kind].exporting, title: t.kinds[kind], filters: {} });
  const action: Action = { label: t.pick, icon: 'file-table-outline', onPress: pick, loading: isReading };
  return (
    <Screen {...useFrame(kind)} primaryAction={isWide ? undefined : action} footer={useSaveNotice(null)}>
      <Segmented
        label={t.list}
        disabled={isReading}
        options={IMPORT_KINDS.map((value) => ({ value, label: t.kinds[value] }))}
        value={kind}
        onChange={(value) => router.setParams({ kind: value })}
      />
      {error && <Notice tone="error" title={t.cannotRead} message={error} />}
      <Section padded={false}>
        {isReading ? (
          <LoadingState label={t.reading} />
        ) : (
          <EmptyState
            icon="tray-arrow-up"
            title={t.pickTitle}
            message={t.pickHelp}
            action={isWide ? action : undefined}
          />
        )}
      </Section>
      <Section title={t.whatToBring} gap="md">
        <Text>{t.needs[kind]}</Text>
        <Text>{t.noDuplicates}</Text>
        <Row>
          <Button variant="secondary" {...template} label={t.template} />
        </Row>
      </Section>
    </Screen>
  );
}

function ReviewStep({ kind, importing, preview: { report } }: StepProps & { preview: Preview }) {
  const t = useText(spreadsheetsText);
  const [frame, notice] = [useFrame(kind), useSaveNotice(importing.error)];
  const [skip, setSkip] = useState(false);
  const total = report.created + report.updated;
  const maySkip = report.skipped > 0 && !report.blocked && total > 0;
  if (importing.isSaving) {
    return (
      <Screen {...frame}>
        <Progress kind={kind} total={total} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      primaryAction={{
        label: t.save(report.blocked ? 0 : total),
        disabled: importing.isReading || total === 0 || report.blocked || (report.skipped > 0 && !skip),
        onPress: () => importing.save(skip),
      }}
      footer={
        (notice || maySkip) && (
          <>
            {notice}
            {maySkip && (
              <SwitchInput label={t.skip(report.skipped)} helper={t.skipHelp} value={skip} onChange={setSkip} />
            )}
          </>
        )
      }
    >
      <Review kind={kind} importing={importing} />
    </Screen>
  );
}

function DoneStep({ kind, importing, preview: { file, report } }: StepProps & { preview: Preview }) {
  const t = useText(spreadsheetsText);
  return (
    <Screen {...useFrame(kind)} primaryAction={{ label: t.seeList, onPress: () => router.dismissTo(`/${kind}`) }}>
      <Notice tone="success" message={t.saved} />
      <Section title={file.name} action={<Button variant="text" label={t.pickAgain} onPress={importing.pick} />}>
        <Counts report={report} />
      </Section>
      {report.skipped > 0 && (
        <>
          <Notice tone="warning" message={t.skippedRows} />
          <ProblemList report={report} />
        </>
      )}
    </Screen>
  );
}

function Steps({ kind }: { kind: ImportKind }) {
  const importing = useImport(kind);
  const { preview } = importing;
  if (!preview) return <PickStep kind={kind} importing={importing} />;
  const Step = preview.report.saved ? DoneStep : ReviewStep;
  return <Step kind={kind} importing={importing} preview={preview} />;
}

export function ImportScreen() {
  const params = useLocalSearchParams();
  const kind = IMPORT_KINDS.find((name) => name === params.kind) ?? 'products';
  return <Steps key={kind} kind={kind} />;
}
