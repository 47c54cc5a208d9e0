import { Redirect, router } from 'expo-router';
import { chooseBusiness, useSessionStore } from '@/data';
import { termsText, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { ListRow, LoadingState, Notice, Section } from '@/ui';
import { Entrance } from './entrance';
import { SignOutButton } from './sign-out-button';

export function BusinessPickerScreen() {
  const t = useText(sessionText);
  const { roles } = useText(termsText);
  const { session, isKnown } = useSessionStore();
  if (!session) return isKnown ? <Redirect href="/sign-in" /> : <LoadingState />;
  const choose = (id: string): void => {
    chooseBusiness(id);
    router.replace('/');
  };
  return (
    <Entrance title={t.chooseBusiness}>
      {session.businesses.length === 0 ? (
        <Notice tone="warning" message={t.noBusiness} />
      ) : (
        <Section padded={false}>
          {session.businesses.map(({ id, name, role }) => (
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
