import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { chooseBusiness, refreshSession, useSessionStore } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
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
  const { session, isKnown } = useSessionStore();
  const { open } = useLocalSearchParams<{ open?: string }>();
  const wanted = session?.businesses.find(({ id }) => id === open)?.id;
  useEffect(() => void refreshSession(), []);
  useEffect(() => {
    if (wanted) choose(wanted);
  }, [wanted]);
  if (!session) return isKnown ? <Redirect href="/sign-in" /> : <LoadingState />;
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
