import { dayOf, formatDateTime, formatDay, isExpiringSoon, queries, type SigningOverview } from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';
import { readStored, tryToStore, useBusiness, useCan, useOwnerKey, useQuery, useShop } from '@/data';
import { useText } from '@/i18n';
import { signingText } from '@/i18n/signing';
import { preferences } from '@/platform/preferences';
import { Button, Notice, Row, Section, Text } from '@/ui';
import { useRegisterName } from './status';

const open = (): void => router.push('/settings/signing');

/** Once on becoming authorized, and again after each later sale on a provisional slip. */
function Suggestion({ overview, authorizedAt }: { overview: SigningOverview; authorizedAt: string }) {
  const [t, key] = [useText(signingText), `signing-suggested/${useOwnerKey()}`];
  const [dismissed, setDismissed] = useState(() => readStored(preferences, key, z.string()) ?? '');
  const { items, lastSlipAt } = overview;
  const occasion = lastSlipAt ?? authorizedAt;
  if (occasion <= dismissed || items.some(({ enrolledAt }) => enrolledAt >= occasion)) return null;
  function dismiss(): void {
    tryToStore(preferences, key, occasion);
    setDismissed(occasion);
  }
  return (
    <Section title={t.suggestion} gap="sm">
      {lastSlipAt && <Text variant="strong">{t.afterSlip(formatDateTime(lastSlipAt))}</Text>}
      <Text>{t.pitch}</Text>
      <Row wrap justify="flex-end">
        <Button variant="text" label={t.notNow} onPress={dismiss} />
        <Button variant="secondary" icon="draw-pen" label={t.seeHow} onPress={open} />
      </Row>
    </Section>
  );
}

function useOverview({ live }: { live: boolean }): SigningOverview | undefined {
  const [manages, { authorizedAt }] = [useCan('fiscal.manage'), useBusiness()];
  return useQuery(queries.listSigningRegisters, manages && authorizedAt ? {} : null, { live }).data;
}

/** For the foot of the administrator's Home, where `RegisterNotices` keeps the overview fresh. */
export function SigningSuggestion() {
  const [overview, { authorizedAt }] = [useOverview({ live: false }), useBusiness()];
  return overview && authorizedAt ? <Suggestion overview={overview} authorizedAt={authorizedAt} /> : null;
}

/** The signing registers that need the administrator. */
export function RegisterNotices() {
  const [t, shop, nameOf, overview] = [useText(signingText), useShop(), useRegisterName(), useOverview({ live: true })];
  const action = { label: t.see, onPress: open };
  return overview?.items.map((register) => {
    const { id, ending, awaited, certificate } = register;
    const expiresOn = dayOf(certificate.expiresAt);
    if (awaited) return <Notice key={id} tone="warning" title={nameOf(register)} message={t.awaited} action={action} />;
    if (ending || !isExpiringSoon(expiresOn, dayOf(shop.now()))) return null;
    const message = t.certificateExpiring(nameOf(register), formatDay(expiresOn));
    return <Notice key={id} tone="warning" message={message} action={action} />;
  });
}
