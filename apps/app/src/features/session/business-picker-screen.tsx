import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { chooseBusiness, lockKey, ownerKey, readLock, refreshSession, useSessionStore } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { preferences } from '@/platform/preferences';
import { ListRow, LoadingState, Notice, Section } from '@/ui';
import { Entrance } from './entrance';
import { InvitationCard } from './invitation-card';
import { SignOutButton } from './sign-out-button';

function choose(id: string): void {
  chooseBusiness(id);
  router.replace('/');
}

/** Every way into a business passes through here, outside the shop's screens, so that none of them stays open. */
export function BusinessPickerScreen() {
  const t = useText(sessionText);
  const { roles } = useText(termsText);
  const { session, businessId, isKnown } = useSessionStore();
  // Or typing this screen's address at a locked till would open its person's other businesses.
  const isLocked = session && businessId && readLock(preferences, lockKey(ownerKey(businessId, session.user.id)));
  const { open } = useLocalSearchParams<{ open?: string }>();
  const wanted = isLocked ? undefined : session?.businesses.find(({ id }) => id === open)?.id;
  useEffect(() => void refreshSession(), []);
  useEffect(() => {
    if (wanted) choose(wanted);
  }, [wanted]);
  if (!session) return isKnown ? <Redirect href="/sign-in" /> : <LoadingState />;
  if (isLocked) return <Redirect href="/" />;
  if (wanted) return <LoadingState />;
  const { businesses, invitations } = session;
  return (
    <Entrance title={t.chooseBusiness}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onAccepted={() => choose(invitation.id)} />
      ))}
      {businesses.length + invitations.length === 0 && <Notice tone="warning" message={t.noBusiness} />}
      {businesses.length > 0 && (
        <Section padded={false}>
          {businesses.map(({ id, name, role }) => (
            <ListRow
              key={id}
              icon="storefront-outline"
              title={name}
              subtitle={roles[role]}
              onPress={() => choose(id)}
            />
          ))}
        </Section>
      )}
      <SignOutButton />
    </Entrance>
  );
}
