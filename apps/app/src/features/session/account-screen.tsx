import { useEffect, useState } from 'react';
import { leaveBusiness, refreshSession, useCan, useShopState, useWorkplace } from '@/data';
import { setLanguage, termsText, useLanguage, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { shellText } from '@/i18n/shell';
import { shiftsText } from '@/i18n/shifts';
import { ListRow, Screen, Section, SegmentedInput, Text } from '@/ui';
import { PinSheet } from '../shifts';
import { OwnDevices } from '../team';
import { NameSheet } from './name-sheet';
import { PasswordSheet } from './password-sheet';
import { ServerRow } from './server-row';
import { SignOutButton } from './sign-out-button';

export function AccountScreen() {
  const t = useText(sessionText);
  const { roles } = useText(termsText);
  const { session, membership } = useWorkplace();
  const { changePin, choosePin } = useText(shiftsText);
  const usesPin = useCan('till.use');
  const [isChangingName, setIsChangingName] = useState(false);
  const [isChangingPin, setIsChangingPin] = useState(false);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const invitationCount = session.invitations.length;
  useEffect(() => void refreshSession(), []);
  const languages = (['es', 'en'] as const).map((value) => ({ value, label: t.languages[value] }));
  return (
    <Screen title={useText(shellText).account} back="/" width="form">
      <Section padded={false}>
        <ListRow
          icon="account-outline"
          title={session.user.name}
          subtitle={session.user.email}
          onPress={() => setIsChangingName(true)}
        />
        <ListRow icon="storefront-outline" title={membership.name} subtitle={roles[membership.role]} />
        {session.businesses.length + invitationCount > 1 && (
          <ListRow
            icon="swap-horizontal"
            title={t.switchBusiness}
            subtitle={invitationCount > 0 ? t.invitations(invitationCount) : undefined}
            onPress={leaveBusiness}
          />
        )}
        <ListRow
          icon="key-outline"
          title={session.user.hasPassword ? t.changePassword : t.createPassword}
          onPress={() => setIsChangingPassword(true)}
        />
        {usesPin && (
          <ListRow
            icon="dialpad"
            title={membership.hasPin ? changePin : choosePin}
            onPress={() => setIsChangingPin(true)}
          />
        )}
      </Section>
      {isChangingName && <NameSheet onClose={() => setIsChangingName(false)} />}
      {isChangingPin && <PinSheet onClose={() => setIsChangingPin(false)} />}
      {isChangingPassword && <PasswordSheet onClose={() => setIsChangingPassword(false)} />}
      <Section>
        <SegmentedInput label={t.language} options={languages} value={useLanguage()} onChange={setLanguage} />
      </Section>
      <ServerRow />
      <SignOutButton unsentCount={useShopState(({ status }) => status.unsentCount)} />
      {!isChangingPassword && <OwnDevices />}
      <Text variant="secondary">{t.notGovernment}</Text>
    </Screen>
  );
}
