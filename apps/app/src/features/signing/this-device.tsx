import { DEFAULT_RESERVE, dayOf, formatDay, groupThousands, type SigningRegister, TILL_ECF_TYPES } from '@pos/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness, useShop, useTask } from '@/data';
import { refusalText, useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { Button, confirm, Notice, Row, Section, StatusChip, SummaryRow, Text, toast } from '@/ui';
import { EnrolSheet } from './enrol-sheet';
import { useSlipReason } from './notices';
import { useRegisterName, useSigningStatus } from './status';

function Steps() {
  const t = useText(signingText);
  return (
    <>
      <Text>{t.pitch}</Text>
      {Object.values(t.steps).map((step, index) => (
        <Row key={step} gap="md" style={styles.step}>
          <Text variant="strong" color="primary">
            {index + 1}
          </Text>
          <Text style={styles.fill}>{step}</Text>
        </Row>
      ))}
    </>
  );
}

export function ThisDevice({ registers }: { registers: SigningRegister[] }) {
  const [t, shop, task, nameOf] = [useText(signingText), useShop(), useTask(), useRegisterName()];
  const [status, reason, { authorizedAt }] = [useSigningStatus(), useSlipReason(), useBusiness()];
  const [isEnrolling, setIsEnrolling] = useState(false);
  const active = status?.state === 'active' ? status : undefined;
  const listed = registers.find(({ id }) => id === active?.id);

  const retire = (): Promise<void> =>
    task.run(async () => {
      const wasSigning = status?.state === 'active' || status?.state === 'retiring';
      const voided = await shop.signing.retire();
      await shop.pull();
      if (wasSigning) toast(t.retired(groupThousands(String(voided))), { tone: 'success' });
    });
  async function askToRetire(): Promise<void> {
    if (await confirm({ title: t.retire, message: t.retireQuestion, confirmLabel: t.retire, danger: true })) {
      await retire();
    }
  }
  const ending = { label: status?.state === 'retiring' ? t.finishRetiring : t.understood, onPress: retire };
  const current = active && {
    registerId: active.registerId,
    reserve: listed?.reserve ?? DEFAULT_RESERVE,
    hasKey: !['key_missing', 'certificate_expired'].includes(active.numbers.E32.obstacle ?? ''),
  };
  return (
    <Section title={t.thisDevice} gap="md" action={active && <StatusChip tone="success" label={t.states.active} />}>
      {reason && <Notice tone="warning" message={reason} action={active ? undefined : ending} />}
      {listed?.sharesCertificate && <Notice tone="warning" message={t.sharesCertificate} />}
      {task.error && <Notice tone="error" message={task.error} />}
      {active ? (
        <>
          <SummaryRow label={t.register} value={nameOf(active)} />
          <SummaryRow
            label={t.holder}
            detail={active.certificate.holderId ?? undefined}
            value={active.certificate.holderName}
          />
          <SummaryRow label={t.expires} value={formatDay(dayOf(active.certificate.expiresAt))} />
          {[...TILL_ECF_TYPES].reverse().map((type) => (
            <SummaryRow
              key={type}
              label={t.numbersOf(type)}
              value={groupThousands(String(active.numbers[type].left))}
            />
          ))}
          <Button variant="secondary" icon="pencil-outline" label={t.change} onPress={() => setIsEnrolling(true)} />
          <Button
            variant="text"
            color="error"
            icon="cancel"
            label={t.retire}
            loading={task.isRunning}
            onPress={askToRetire}
          />
        </>
      ) : (
        <>
          <Steps />
          {!authorizedAt && <Notice tone="info" message={refusalText({ code: 'signing_unauthorized' })} />}
          <Button
            icon="draw-pen"
            label={t.enrol}
            disabled={!authorizedAt || status?.state === 'retiring'}
            onPress={() => setIsEnrolling(true)}
          />
        </>
      )}
      {isEnrolling && <EnrolSheet current={current} onClose={() => setIsEnrolling(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' }, fill: { flex: 1 } });
