import { commands, dayOf, formatDay, groupThousands, type SigningRegister, TILL_ECF_TYPES } from '@pos/core';
import { useState } from 'react';
import { useCall, useTask } from '@/data';
import { useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { Button, Column, ConfirmDialog, Notice, Sheet, SummaryRow, Text } from '@/ui';
import { useRegisterName, useSigningStatus } from './status';

const FATES = ['used', 'held', 'voided', 'setAside'] as const;

export function RegisterSheet({ register, onClose }: { register: SigningRegister; onClose(): void }) {
  const [t, call, task, nameOf] = [useText(signingText), useCall(), useTask(), useRegisterName()];
  const [isAsking, setIsAsking] = useState(false);
  const { id, certificate, numbers, endedAt } = register;
  const status = useSigningStatus();
  const signsHere = status?.id === id && status.state === 'active';
  function revoke(): void {
    setIsAsking(false);
    void task.run(() => call(commands.revokeSigningRegister, { id }));
  }
  return (
    <Sheet visible title={`${nameOf(register)} · ${register.deviceName}`} onClose={onClose}>
      {register.awaited && <Notice tone="warning" message={t.awaited} />}
      <Column gap="xs">
        <SummaryRow label={t.holder} value={certificate.holderName} />
        <SummaryRow label={t.expires} value={formatDay(dayOf(certificate.expiresAt))} />
        <SummaryRow label={t.since} value={formatDay(dayOf(register.enrolledAt))} />
        {endedAt && <SummaryRow label={t.until} value={formatDay(dayOf(endedAt))} />}
      </Column>
      {[...TILL_ECF_TYPES].reverse().map((type) => (
        <Column key={type} gap="xs">
          <Text variant="strong">{type}</Text>
          {FATES.filter((fate) => fate === 'used' || numbers[type][fate] > 0).map((fate) => (
            <SummaryRow key={fate} label={t.account[fate]} value={groupThousands(String(numbers[type][fate]))} />
          ))}
        </Column>
      ))}
      {TILL_ECF_TYPES.some((type) => numbers[type].setAside > 0) && <Text variant="secondary">{t.setAsideHelp}</Text>}
      {task.error && <Notice tone="error" message={task.error} />}
      {!endedAt && !signsHere && (
        <Button variant="danger" label={t.revoke} loading={task.isRunning} onPress={() => setIsAsking(true)} />
      )}
      <ConfirmDialog
        danger
        visible={isAsking}
        title={t.revoke}
        message={t.revokeQuestion}
        confirmLabel={t.revoke}
        onConfirm={revoke}
        onCancel={() => setIsAsking(false)}
      />
    </Sheet>
  );
}
