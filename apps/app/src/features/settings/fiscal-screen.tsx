import { commands, dayOf, formatDay } from '@pos/core';
import { useBusiness, useCall, useTask } from '@/data';
import { termsText, useText } from '@/i18n';
import { settingsText } from '@/i18n/settings';
import { Button, confirm, Notice, Screen, Section } from '@/ui';
import { CertificateSection } from './certificate-section';
import { CertificationRow } from './certification-row';
import { useMissingRanges } from './missing-ranges';
import { RangesSection } from './ranges-section';
import { SigningRow } from './signing-row';

function AuthorizationSection() {
  const t = useText(settingsText);
  const [{ certStatus, authorizedAt }, call, task] = [useBusiness(), useCall(), useTask()];
  const { ecfTypes } = useText(termsText);
  const missing = useMissingRanges().map((type) => `${ecfTypes[type]} (${type})`);
  async function authorize(): Promise<void> {
    if (await confirm({ title: t.authorize, message: t.authorizeQuestion, confirmLabel: t.authorize })) {
      await task.run(() => call(commands.recordAuthorization, {}));
    }
  }
  return (
    <Section title={t.authorization} description={authorizedAt ? undefined : t.authorizationHelp} gap="md">
      {authorizedAt && <Notice tone="success" message={t.authorizedSince(formatDay(dayOf(authorizedAt)))} />}
      {certStatus !== 'none' && missing.length > 0 && (
        <Notice tone="warning" message={t.rangesMissing(missing.join(', '))} />
      )}
      {task.error && <Notice tone="error" message={task.error} />}
      {!authorizedAt && (
        <Button
          icon="check-decagram-outline"
          label={t.authorize}
          disabled={certStatus === 'none'}
          loading={task.isRunning}
          onPress={authorize}
        />
      )}
    </Section>
  );
}

export function FiscalScreen() {
  const t = useText(settingsText);
  const { certStatus, simulated } = useBusiness();
  return (
    <Screen title={t.fiscal} subtitle={t.certStatuses[certStatus]} back="/settings" width="form">
      {simulated && <Notice tone="info" icon="flask-outline" message={t.simulated} />}
      <CertificateSection />
      {certStatus !== 'authorized' && (
        <Section padded={false}>
          <CertificationRow />
        </Section>
      )}
      <RangesSection />
      <AuthorizationSection />
      {certStatus === 'authorized' && (
        <Section padded={false}>
          <SigningRow />
        </Section>
      )}
    </Screen>
  );
}
