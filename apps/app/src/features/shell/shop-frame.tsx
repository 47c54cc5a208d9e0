import { router, Stack, useGlobalSearchParams, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLogo } from '@/data';
import { useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { type IconName, NavigationRail, type RailItem, ScreenStatus, useIsWide } from '@/ui';
import { ConnectionBadge, ConnectionStrip } from './connection-status';
import { LockContext, LockScreen, useLockState } from './lock';
import { usePlaces } from './places';

const STATUS = { badge: <ConnectionBadge />, strip: <ConnectionStrip /> };
/** Screens that have no place of their own in the rail. */
const SECTION_OF: Partial<Record<string, string>> = {
  inbox: 'purchases',
  returns: 'documents',
  review: 'settings',
  'my-sales': '',
};
const FROM_TILL = ['documents', 'shifts', 'accounts'];

/** A fresh receipt belongs to the till, as do the lists and reports that a cashier reaches only from it. */
function useSection(): string {
  const [, first = ''] = usePathname().split('/');
  const [{ sold }, places] = [useGlobalSearchParams(), usePlaces()];
  const section = SECTION_OF[first] ?? first;
  const isInRail = ['', 'account', ...places.map(({ name }) => name)].includes(section);
  return sold || (!isInRail && FROM_TILL.includes(section)) ? 'till' : section;
}

function Rail() {
  const [t, section] = [useText(shellText), useSection()];
  const item = (name: string, label: string, icon: IconName): RailItem => ({
    label,
    icon,
    active: section === name,
    onPress: () => router.dismissTo(`/${name}`),
  });
  const places = usePlaces().map(({ name, icon }) => item(name, t.places[name], icon));
  return (
    <NavigationRail
      items={[item('', t.home, 'home-outline'), ...places]}
      footerItems={[item('account', t.account, 'account-circle-outline')]}
    />
  );
}

export function ShopFrame() {
  const isWide = useIsWide();
  const [isLocked, setLocked] = useLockState();
  // Fetched now, so that a document printed later with no connection has it.
  useLogo();
  return (
    <LockContext value={() => setLocked(true)}>
      <ScreenStatus value={STATUS}>
        {isLocked && <LockScreen onUnlock={() => setLocked(false)} />}
        {/* Hidden and not removed, so that unlocking returns to the same screen. */}
        <View style={[styles.frame, isLocked && styles.hidden]}>
          {isWide && <Rail />}
          <Stack screenOptions={{ headerShown: false }} />
        </View>
      </ScreenStatus>
    </LockContext>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' }, hidden: { display: 'none' } });
