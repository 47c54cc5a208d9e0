import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLanguage, useLanguage, useText } from '@/i18n';
import { sessionText } from '@/i18n/session';
import { usePageTitle } from '@/platform/page';
import {
  AboveKeyboard,
  Button,
  Column,
  dismissToast,
  Logo,
  Row,
  sizes,
  spacing,
  Text,
  useAppTheme,
  useIsRoomy,
  useIsWide,
} from '@/ui';

/** The frame of the screens that come before the shop. */
export function Entrance({ title, roomy, children }: { title: string; roomy?: boolean; children: ReactNode }) {
  const t = useText(sessionText);
  const { colors } = useAppTheme();
  const [isRoomy, isWide, language] = [useIsRoomy(), useIsWide(), useLanguage()];
  const otherLanguage = language === 'es' ? 'en' : 'es';
  const insets = useSafeAreaInsets();
  const isInFront = useIsFocused();
  usePageTitle(title, language);
  // What the last business or person was told is not for the next.
  useEffect(dismissToast, []);
  // A dark band stays behind the status bar while the form scrolls.
  const edges = {
    borderTopWidth: insets.top,
    borderTopColor: colors.chrome,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const brand = (
    <Column
      gap="md"
      style={[isWide ? styles.side : styles.top, { backgroundColor: colors.chrome, paddingTop: spacing.xxl }]}
    >
      <Row gap="md">
        <Logo size={isWide ? 56 : 44} />
        <Text variant={isWide ? 'display' : 'title'} color="onChrome">
          {t.appName}
        </Text>
      </Row>
      <Text variant={isWide ? 'heading' : 'body'} color="onChrome">
        {t.tagline}
      </Text>
    </Column>
  );
  return (
    <AboveKeyboard style={[styles.page, edges, { backgroundColor: colors.background }]}>
      {isInFront && <StatusBar style="light" />}
      {isWide && brand}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.grow, { paddingBottom: insets.bottom }]}
      >
        {!isWide && brand}
        <View role="main" style={[styles.grow, isRoomy && styles.centred]}>
          <Column style={[styles.form, roomy && { maxWidth: sizes.form }]}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
          </Column>
        </View>
        <Row justify="center">
          <Button
            variant="text"
            icon="translate"
            label={t.languages[otherLanguage]}
            onPress={() => setLanguage(otherLanguage)}
          />
        </Row>
        <Text variant="secondary" align="center" style={styles.small}>
          {t.notGovernment}
        </Text>
      </ScrollView>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  side: { width: '36%', justifyContent: 'center', padding: 56 },
  top: { padding: spacing.xl },
  grow: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: spacing.xl },
  small: { padding: spacing.lg, paddingTop: spacing.xs },
});
