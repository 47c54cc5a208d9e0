import { type Href, router } from 'expo-router';
import { createContext, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useLanguage, useText } from '@/i18n';
import { SystemBack } from '@/platform/back';
import { usePageTitle } from '@/platform/page';
import { AboveKeyboard } from './above-keyboard';
import { type Action, Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { sizes, spacing, useAppTheme, useIsRoomy, useIsWide } from './theme';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /**
   * Shows the back arrow. A path is where it leads when the screen was opened by a link. A function also answers
   * Android's back button.
   */
  back?: Href | (() => void);
  actions?: ReactNode;
  /** In the header when wide, pinned at the thumb on a phone. */
  primaryAction?: Action;
  /** Stays under the header while the content scrolls: tabs, a search field. */
  toolbar?: ReactNode;
  /** Pinned under the content at every width. */
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  padded?: boolean;
  width?: 'form' | 'page' | 'full';
  children: ReactNode;
}

/** What every screen inside shows of the app's own state: in its header, and right under it. */
export const ScreenStatus = createContext<{ badge?: ReactNode; strip?: ReactNode }>({});

export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  primaryAction,
  toolbar,
  footer,
  scroll = true,
  padded = true,
  width = 'page',
  children,
}: ScreenProps) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const [isRoomy, isWide] = [useIsRoomy(), useIsWide()];
  const insets = useSafeAreaInsets();
  const { badge, strip } = useContext(ScreenStatus);
  usePageTitle(title, useLanguage());

  const gutter = isRoomy ? spacing.xl : spacing.lg;
  const measure = [styles.measure, width !== 'full' && { maxWidth: sizes[width] + 2 * gutter }];
  const pinnedAction = isWide ? undefined : primaryAction;
  const hasFooter = Boolean(footer || pinnedAction);
  const body = [measure, padded && { padding: gutter, gap: spacing.lg }];
  const bar = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        <View style={[styles.header, bar, { paddingTop: insets.top }]}>
          <Row
            style={[
              measure,
              styles.headerRow,
              { minHeight: isWide ? 72 : isRoomy ? 64 : 56, paddingHorizontal: gutter },
            ]}
          >
            {back && (
              <View style={styles.back}>
                <IconButton
                  icon="arrow-left"
                  label={t.back}
                  onPress={typeof back === 'function' ? back : () => goBack(back)}
                />
              </View>
            )}
            <View style={styles.fill}>
              <Text variant={isRoomy ? 'title' : 'barTitle'} role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {badge}
            {actions}
            {isWide && primaryAction && <Button {...primaryAction} />}
          </Row>
        </View>
        {typeof back === 'function' && <SystemBack onBack={back} />}
        {strip}
        <View role="main" style={[styles.fill, !hasFooter && { paddingBottom: insets.bottom }]}>
          {toolbar && (
            <Column gap="md" style={[measure, { paddingHorizontal: gutter, paddingTop: gutter }]}>
              {toolbar}
            </Column>
          )}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              contentContainerStyle={[styles.grow, body]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, body]}>{children}</View>
          )}
        </View>
        {hasFooter && (
          <View style={[styles.footer, bar, { paddingBottom: insets.bottom }]}>
            <Column gap="sm" style={[measure, { paddingHorizontal: gutter, paddingVertical: spacing.md }]}>
              {footer}
              {pinnedAction && <Button size="large" {...pinnedAction} />}
            </Column>
          </View>
        )}
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  measure: { width: '100%', alignSelf: 'center' },
  header: { borderBottomWidth: sizes.rule },
  headerRow: { paddingVertical: spacing.xs },
  back: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  footer: { borderTopWidth: sizes.rule },
});
