import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useText } from '@/i18n';
import { Modal } from '@/platform/modal';
import { AboveKeyboard } from './above-keyboard';
import { type Action, Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { sizes, spacing, useAppTheme, useIsRoomy } from './theme';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Escape and Android's back. */
  onClose: () => void;
  primaryAction?: Action;
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself; the sheet then takes its full height. */
  scroll?: boolean;
  padded?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  primaryAction,
  footer,
  scroll = true,
  padded = true,
  children,
}: SheetProps) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const isRoomy = useIsRoomy();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  const rule = { borderColor: colors.outlineVariant };
  const body = padded && styles.body;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Not a Pressable, which would take the dialog's first focus. */}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <AboveKeyboard style={styles.stage}>
        <View
          style={[
            styles.stage,
            isRoomy ? [styles.centred, { paddingBottom: insets.bottom + spacing.xl }] : styles.docked,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <View
            style={[
              styles.panel,
              isRoomy && [styles.dialog, rule],
              !scroll && styles.tall,
              !isRoomy && { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
              { backgroundColor: colors.surface },
            ]}
          >
            <Row style={[styles.head, rule]}>
              <Text variant="heading" role="heading" aria-level={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t.close} onPress={onClose} />
            </Row>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="interactive"
                contentContainerStyle={body}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, body]}>{children}</View>
            )}
            {(footer || primaryAction) && (
              <Column gap="sm" style={[styles.foot, rule]}>
                {footer}
                {primaryAction && <Button size={isRoomy ? 'regular' : 'large'} {...primaryAction} />}
              </Column>
            )}
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, pointerEvents: 'box-none' },
  docked: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
    overflow: 'hidden',
    boxShadow: '0 8px 32px rgba(18, 12, 10, 0.35)',
  },
  dialog: { width: 520, borderWidth: sizes.rule, borderRadius: sizes.radius },
  tall: { height: 720 },
  head: { paddingLeft: spacing.lg, padding: spacing.xs, borderBottomWidth: sizes.rule },
  body: { padding: spacing.lg, gap: spacing.lg },
  foot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: sizes.rule },
});
