import type { CertificationStep, TestSet, TestSetKind } from '@pos/core';
import { router } from 'expo-router';
import { useBusiness } from '@/data';
import { useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { Button, Notice } from '@/ui';
import { Addresses, Software } from './declarations';
import { PrintList } from './document-lists';
import { ReceivedList } from './received-list';
import { SignXml } from './sign-xml';
import { TestSetPanel } from './test-set-panel';

export type Step = CertificationStep | 'authorization';

const openFiscal = (): void => router.push('/settings/fiscal');

export function StepContent({ step, sets }: { step: Step; sets: TestSet[] }) {
  const t = useText(certificationText);
  const hasCertificate = useBusiness().certStatus !== 'none';
  const setOf = (kind: TestSetKind): TestSet | undefined => sets.find((set) => set.kind === kind);
  const simulation = setOf('simulation');
  return (
    <>
      {!hasCertificate && (
        <Notice
          tone="warning"
          message={t.needsCertificate}
          action={{ label: t.uploadCertificate, onPress: openFiscal }}
        />
      )}
      {step === 'requirements' && hasCertificate && <Notice tone="success" message={t.hasCertificate} />}
      {step === 'application' && <Software />}
      {(step === 'application' || step === 'reception') && <Addresses environment="certecf" />}
      {step === 'statement' && <Addresses environment="ecf" />}
      {(step === 'application' || step === 'statement') && <SignXml />}
      {(step === 'data' || step === 'approvals' || step === 'simulation') && (
        <TestSetPanel kind={step} set={setOf(step)} />
      )}
      {step === 'prints' &&
        (simulation?.status === 'accepted' ? (
          <PrintList documents={simulation.documents} />
        ) : (
          <Notice tone="info" message={t.needsSimulation} />
        ))}
      {step === 'reception' && <ReceivedList />}
      {step === 'authorization' && <Button icon="file-certificate-outline" label={t.openFiscal} onPress={openFiscal} />}
    </>
  );
}
