import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { type Tone, tones } from './status';
import { Text } from './text';
import { darkTheme, lightTheme, sizes, spacing, useAppTheme } from './theme';

interface ToastOptions {
  tone?: Tone;
  action?: Action;
}

const BRIEF_MS = 3500;
const LONG_MS = 8000;
const PINNED_ACTION_HEIGHT = 96;

const useToast = create<{ shown?: ToastOptions & { message: string } }>(() => ({}));
export const dismissToast = (): void => useToast.setState({ shown: undefined });

export function toast(message: string, options: ToastOptions = {}): void {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Taps pass through it, so a toast never holds up the next sale. */
export function ToastHost() {
  const shown = useToast((state) => state.shown);
  const inverse = useAppTheme().dark ? lightTheme : darkTheme;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismissToast, shown.action || shown.tone === 'error' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { message, tone = 'success', action } = shown;
  return (
    <ThemeProvider theme={inverse}>
      <View style={[styles.dock, { bottom: insets.bottom + PINNED_ACTION_HEIGHT }]}>
        <Row
          role="alert"
          style={[styles.toast, !action && styles.untouchable, { backgroundColor: inverse.colors.surfaceVariant }]}
        >
          <Icon name={tones[tone].icon} size={20} color={tones[tone].ink} />
          <Text style={styles.message}>{message}</Text>
          {action && (
            <Button
              variant="text"
              label={action.label}
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            />
          )}
        </Row>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: { flexShrink: 1, maxWidth: 560, paddingHorizontal: spacing.lg, borderRadius: sizes.radius },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
