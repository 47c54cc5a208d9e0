import { accountEndpoints, type Session } from '@pos/core';
import { callAccount, refreshSession, useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { Button, Notice, Row, Section } from '@/ui';

interface InvitationCardProps {
  invitation: Session['invitations'][number];
  onAccepted(): void;
}

export function InvitationCard({ invitation: { id, name, role }, onAccepted }: InvitationCardProps) {
  const [t, { roles }, task] = [useText(sessionText), useText(termsText), useTask()];
  const answer = (accept: boolean): void =>
    void task.run(async () => {
      await callAccount(accountEndpoints.answerInvitation, { businessId: id, accept }).finally(refreshSession);
      if (accept) onAccepted();
    });
  return (
    <Section title={t.invitedTo(name)} description={roles[role]}>
      {task.error && <Notice tone="error" message={task.error} />}
      <Row justify="flex-end">
        <Button variant="text" label={t.decline} disabled={task.isRunning} onPress={() => answer(false)} />
        <Button label={t.accept} loading={task.isRunning} onPress={() => answer(true)} />
      </Row>
    </Section>
  );
}
