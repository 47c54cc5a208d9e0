import { CERTIFICATION_STEPS, type Certification, commands, queries } from '@pos/core';
import { useState } from 'react';
import { useBusiness, useCall, useQuery, useTask } from '@/data';
import { errorText, useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { Button, ErrorState, LoadingState, Notice, Row, Screen, Section, Text } from '@/ui';
import { type Step, StepContent } from './step-content';
import { StepRow } from './step-row';

const STEPS: Step[] = [...CERTIFICATION_STEPS, 'authorization'];

function Checklist({ certification, isDone }: { certification: Certification; isDone(step: Step): boolean }) {
  const t = useText(certificationText);
  const [call, task] = [useCall(), useTask()];
  const [opened, setOpened] = useState(() => STEPS.find((step) => !isDone(step)));

  const mark = (step: Exclude<Step, 'authorization'>, done: boolean) =>
    task.run(async () => {
      await call(commands.markCertificationStep, { step, done });
      if (done) setOpened(STEPS.slice(STEPS.indexOf(step) + 1).find((next) => !isDone(next)));
    });

  return (
    <Section padded={false}>
      {STEPS.map((step, index) => (
        <StepRow
          key={step}
          number={index + 1}
          title={t.steps[step].title}
          done={isDone(step)}
          opened={step === opened}
          onPress={() => setOpened(step === opened ? undefined : step)}
        >
          <Text color="onSurfaceVariant">{t.steps[step].help}</Text>
          <StepContent step={step} sets={certification.sets} />
          {task.error && <Notice tone="error" message={task.error} />}
          {step !== 'authorization' && (
            <Row justify="flex-end">
              <Button
                variant={isDone(step) ? 'text' : 'secondary'}
                icon={isDone(step) ? 'undo' : 'check'}
                label={isDone(step) ? t.markPending : t.markDone}
                loading={task.isRunning}
                onPress={() => mark(step, !isDone(step))}
              />
            </Row>
          )}
        </StepRow>
      ))}
    </Section>
  );
}

export function CertificationScreen() {
  const t = useText(certificationText);
  const { authorizedAt, simulated } = useBusiness();
  const { data, error, mutate } = useQuery(queries.getCertification, {});
  const isDone = (step: Step): boolean =>
    step === 'authorization' ? authorizedAt !== null : Boolean(data?.done.includes(step));
  const subtitle = authorizedAt ? undefined : data && t.progress(STEPS.filter(isDone).length, STEPS.length);
  return (
    <Screen title={t.title} subtitle={subtitle} back="/settings" width="form">
      {data ? (
        <>
          {authorizedAt && <Notice tone="success" message={t.alreadyAuthorized} />}
          <Notice tone="info" icon="flask-outline" message={simulated ? t.simulated : t.harmless} />
          <Checklist certification={data} isDone={isDone} />
        </>
      ) : error ? (
        <ErrorState message={errorText(error)} onRetry={() => void mutate()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
