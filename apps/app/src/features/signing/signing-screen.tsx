import { queries, type SigningRegister } from '@pos/core';
import { useState } from 'react';
import { Pending, useQuery } from '@/data';
import { useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { ListRow, Screen, Section, StatusChip } from '@/ui';
import { RegisterSheet } from './register-sheet';
import { useRegisterName, useSigningStatus } from './status';
import { ThisDevice } from './this-device';

const TONES = { active: 'success', awaited: 'warning', retired: 'info', revoked: 'error', copied: 'error' } as const;

const stateOf = ({ ending, awaited }: SigningRegister): keyof typeof TONES =>
  ending ?? (awaited ? 'awaited' : 'active');

export function SigningScreen() {
  const [t, nameOf, status] = [useText(signingText), useRegisterName(), useSigningStatus()];
  const { data, error, mutate } = useQuery(queries.listSigningRegisters, {});
  const [openId, setOpenId] = useState<string>();
  const registers = data?.items ?? [];
  const opened = registers.find(({ id }) => id === openId);
  return (
    <Screen title={t.title} back="/settings" width="form">
      <ThisDevice registers={registers} />
      {!data && <Pending error={error} onRetry={mutate} />}
      {registers.length > 0 && (
        <Section title={t.all} description={t.allHelp} padded={false}>
          {registers.map((register) => (
            <ListRow
              key={register.id}
              icon="cash-register"
              title={nameOf(register)}
              subtitle={`${register.id === status?.id ? t.thisDevice : register.deviceName} · ${register.certificate.holderName}`}
              trailing={<StatusChip tone={TONES[stateOf(register)]} label={t.states[stateOf(register)]} />}
              onPress={() => setOpenId(register.id)}
            />
          ))}
        </Section>
      )}
      {opened && <RegisterSheet register={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
